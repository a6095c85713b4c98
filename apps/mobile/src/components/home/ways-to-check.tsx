import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startCheckAt } from '../product/start-check';
import { AppButton } from '../ui/app-button';

export function WaysToCheck() {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <AppButton
        size="large"
        icon={ScanBarcode}
        label={t('home.scan')}
        onPress={() => startCheckAt('/scan')}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <AppButton
          className="grow"
          variant="secondary"
          icon={Search}
          label={t('home.search')}
          onPress={() => router.navigate('/search')}
        />
        <AppButton
          className="grow"
          variant="secondary"
          icon={Camera}
          label={t('home.photograph')}
          onPress={() => startCheckAt('/capture')}
        />
      </View>
    </View>
  );
}
