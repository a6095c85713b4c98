import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppButton } from './app-button';
import { AppText } from './app-text';
import { Overlay } from './overlay';
import { useIsCramped } from './use-is-cramped';
import type { Action } from './use-single-flight';

interface DialogProps {
  title: string;
  body: string;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

/** A question that must be answered. It shows for as long as it is mounted. */
export function Dialog({
  title,
  body,
  onCancel,
  children,
}: DialogProps & { children: ReactNode }) {
  const variant = useIsCramped() ? 'lead' : 'heading';
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-5 py-16"
      >
        <View className="w-full max-w-96 gap-2 rounded-banner bg-raised p-6">
          <AppText role="heading" variant={variant}>
            {title}
          </AppText>
          <AppText tone="muted" className="mb-4">
            {body}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </Overlay>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: Action;
}

/** Asks before something is lost. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...dialog
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      <AppButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <AppButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={dialog.onCancel}
      />
    </Dialog>
  );
}
