import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './dialog';
import { useBrowserBack } from './use-browser-back';
import { useGoBack } from './use-go-back';

/**
 * Asks before a screen with unsaved work is left, by a button, a gesture or Android's back button.
 * The screen renders `question`, and calls `allowLeaving` once the work is saved.
 */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [held, setHeld] = useState<{ leave: () => void }>();

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isAllowed.current) leave();
    else setHeld({ leave });
  });
  useBrowserBack(hasUnsavedWork, useGoBack());

  return {
    allowLeaving: () => void (isAllowed.current = true),
    question: held && (
      <ConfirmDialog
        title={t('common.unsaved.title')}
        body={t('common.unsaved.body')}
        confirmLabel={t('common.unsaved.discard')}
        cancelLabel={t('common.unsaved.keep')}
        onCancel={() => setHeld(undefined)}
        onConfirm={() => {
          setHeld(undefined);
          held.leave();
        }}
      />
    ),
  };
}
