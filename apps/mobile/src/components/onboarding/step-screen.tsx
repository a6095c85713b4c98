import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Need } from '../../lib/member-draft';
import { percentDone, type OnboardingStep } from '../../lib/onboarding-steps';
import { AppScreen } from '../ui/app-screen';
import { IconButton } from '../ui/icon-button';
import { PageTitle } from '../ui/page-title';
import { useGoBack } from '../ui/use-go-back';

interface StepScreenProps {
  step: OnboardingStep;
  needs?: readonly Need[];
  /** A button at the end of the progress bar. */
  trailing?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** One question: a slim progress bar, the question, its choices and a fixed button. */
export function StepScreen({
  step,
  needs = [],
  trailing,
  footer,
  children,
}: StepScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasWayBack = useNavigation().canGoBack() && step !== 'needs';
  const percent = percentDone(step, needs);
  return (
    <AppScreen
      header={
        <View className="min-h-11 flex-row items-center gap-3">
          {hasWayBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <View
            accessible
            role="progressbar"
            aria-label={t('onboarding.progress')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1 flex-1 rounded-full bg-divider"
          >
            <View
              className="h-1 rounded-full bg-ink"
              style={{ width: `${percent}%` }}
            />
          </View>
          {trailing}
        </View>
      }
      footer={footer}
    >
      <PageTitle
        title={t(`onboarding.steps.${step}.question`)}
        detail={t(`onboarding.steps.${step}.help`)}
      />
      {children}
    </AppScreen>
  );
}
