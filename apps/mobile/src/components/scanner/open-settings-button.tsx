import { openSettings } from 'expo-linking';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { LiveText } from '../ui/live-text';

/** Leads to where a refused camera can be allowed. */
export function OpenSettingsButton(
  look: Pick<ComponentProps<typeof AppButton>, 'size' | 'variant'>,
) {
  const { t } = useTranslation();
  const [hasNoSettings, setHasNoSettings] = useState(false);
  return (
    <>
      <AppButton
        label={t('scanner.permission.openSettings')}
        onPress={() => openSettings().catch(() => setHasNoSettings(true))}
        {...look}
      />
      {hasNoSettings && (
        <LiveText role="alert" variant="detail" className="text-center">
          {t('scanner.permission.noSettings')}
        </LiveText>
      )}
    </>
  );
}
