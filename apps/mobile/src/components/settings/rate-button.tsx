import { hasAction, requestReview } from 'expo-store-review';
import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';

export function RateButton() {
  const { t } = useTranslation();
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function rate() {
    try {
      const isAvailable = await hasAction();
      setIsUnavailable(!isAvailable);
      if (isAvailable) await requestReview();
    } catch {
      setIsUnavailable(true);
    }
  }

  return (
    <View className="gap-2">
      <AppButton
        variant="secondary"
        icon={Star}
        label={t('about.rate')}
        onPress={rate}
      />
      {isUnavailable && (
        <Notice isError icon={Info} body={t('about.rateUnavailable')} />
      )}
    </View>
  );
}
