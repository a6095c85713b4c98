import { Redirect, router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resultRoute } from '../../lib/check-scope';
import { withOnlyNeeds } from '../../lib/member-draft';
import { SAMPLE_PRODUCT_ID, sampleProduct } from '../../lib/sample-product';
import { keepSample } from '../../store/checks';
import { saveMember } from '../../store/member-store';
import { Mascot } from '../mascot/mascot';
import { startCheckAt } from '../product/start-check';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { StepScreen } from './step-screen';
import { useAnswers } from './use-answers';

export function FirstCheckStep() {
  const { t } = useTranslation();
  const { needs, ...member } = useAnswers();
  if (needs.length === 0) return <Redirect href="/onboarding" />;

  const keepAnswers = () => void saveMember(withOnlyNeeds(member, needs));

  function scan() {
    keepAnswers();
    startCheckAt('/scan');
  }

  function trySample() {
    keepAnswers();
    keepSample(sampleProduct(new Date()));
    router.navigate(resultRoute(SAMPLE_PRODUCT_ID));
  }

  return (
    <StepScreen
      step="first-check"
      needs={needs}
      footer={
        <>
          <AppButton
            variant="secondary"
            icon={ScanBarcode}
            label={t('home.scan')}
            onPress={scan}
          />
          <AppButton label={t('onboarding.sample')} onPress={trySample} />
        </>
      }
    >
      <View className="grow items-center justify-center gap-6">
        <Mascot pose="lookout" height={180} />
        <AppText variant="detail" tone="muted" className="text-center">
          {t('common.disclaimer')}
        </AppText>
      </View>
    </StepScreen>
  );
}
