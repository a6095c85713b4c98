import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { PageMessage } from '../ui/page-message';
import type { Action } from '../ui/use-single-flight';

interface CameraRefusedProps {
  /** The shopper said no, rather than not answering. */
  isDenied: boolean;
  onAsk: Action;
  children?: ReactNode;
}

export function CameraRefused({
  isDenied,
  onAsk,
  children,
}: CameraRefusedProps) {
  const { t } = useTranslation();
  const [hasNoSettings, setHasNoSettings] = useState(false);
  return (
    <PageMessage
      icon={CameraOff}
      title={t('scanner.permission.title')}
      body={t('scanner.permission.body')}
    >
      {isDenied ? (
        <AppButton
          label={t('scanner.permission.openSettings')}
          onPress={() => openSettings().catch(() => setHasNoSettings(true))}
        />
      ) : (
        <AppButton label={t('scanner.permission.allow')} onPress={onAsk} />
      )}
      {hasNoSettings && (
        <AppText role="alert" variant="detail" className="text-center">
          {t('scanner.permission.noSettings')}
        </AppText>
      )}
      {children}
    </PageMessage>
  );
}
