import type { Barcode } from '@meercart/shared';
import { PermissionStatus } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../ui/app-button';
import { PageMessage } from '../ui/page-message';
import { OpenSettingsButton } from './open-settings-button';
import { useCameraAccess } from './use-camera-access';
import { Viewfinder } from './viewfinder';

interface BarcodeCameraProps {
  /** Called once, for the first valid code. Mount the camera again to read another. */
  onBarcode: (barcode: Barcode) => void;
  /** Buttons for other ways on, shown when the camera cannot be used. */
  children?: ReactNode;
}

/** Fills the height that its screen leaves. */
export function BarcodeCamera({ onBarcode, children }: BarcodeCameraProps) {
  const { t } = useTranslation();
  const { permission, ask } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  // A screen further down the stack must let go of the camera.
  const isFocused = useIsFocused();

  if (permission?.granted === false) {
    return (
      <PageMessage
        icon={CameraOff}
        title={t('scanner.permission.title')}
        body={t('scanner.permission.body')}
      >
        {permission.status === PermissionStatus.DENIED ? (
          <OpenSettingsButton />
        ) : (
          <AppButton label={t('scanner.permission.allow')} onPress={ask} />
        )}
        {children}
      </PageMessage>
    );
  }
  if (hasFailed) {
    return (
      <PageMessage
        icon={CameraOff}
        title={t('scanner.unavailable.title')}
        body={t('scanner.unavailable.body')}
      >
        <AppButton
          label={t('common.retry')}
          onPress={() => setHasFailed(false)}
        />
        {children}
      </PageMessage>
    );
  }
  return (
    <View className="min-h-72 flex-1 overflow-hidden rounded-banner bg-black">
      {permission && isFocused && (
        <Viewfinder
          onBarcode={onBarcode}
          onMountError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}
