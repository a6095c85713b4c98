import type { Barcode } from '@meercart/shared';
import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckScope } from '../../lib/check-scope';
import { useSettingsStore } from '../../store/settings-store';
import { requestLookup } from '../lookup/lookup-request';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { ScreenHeader } from '../ui/screen-header';
import { BarcodeCamera } from './barcode-camera';
import { BarcodeField, useBarcodeForm } from './barcode-field';

export function ScannerScreen({ scope }: { scope: CheckScope }) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  // The tabs, Search among them, open only after onboarding.
  const canSearch = useSettingsStore((settings) => settings.onboarded);
  const lookUp = ({ digits }: Barcode) =>
    router.replace(requestLookup(digits, scope));
  const form = useBarcodeForm(lookUp);

  if (isTyping) {
    return (
      <AppScreen
        header={<ScreenHeader title={t('scanner.type')} />}
        footer={<AppButton label={t('scanner.lookUp')} onPress={form.submit} />}
      >
        <BarcodeField form={form} autoFocus />
        <AppButton
          variant="secondary"
          size="small"
          icon={ScanBarcode}
          label={t('scanner.useCamera')}
          onPress={() => setIsTyping(false)}
          className="self-start"
        />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      header={<ScreenHeader title={t('scanner.title')} />}
      footer={
        <AppButton
          variant="secondary"
          icon={Keyboard}
          label={t('scanner.type')}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      <BarcodeCamera onBarcode={lookUp}>
        {canSearch && (
          <AppButton
            variant="quiet"
            icon={Search}
            label={t('scanner.search')}
            onPress={() => router.dismissTo('/search')}
          />
        )}
      </BarcodeCamera>
    </AppScreen>
  );
}
