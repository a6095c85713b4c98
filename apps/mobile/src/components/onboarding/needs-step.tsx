import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NEEDS, toggled } from '../../lib/member-draft';
import { stepAfter, type OnboardingAnswers } from '../../lib/onboarding-steps';
import { NEED_ICONS } from '../household/need-labels';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Choices } from '../ui/choices';
import { StepScreen } from './step-screen';

export function NeedsStep() {
  const { t } = useTranslation();
  const { value: needs, onChange } = useController<OnboardingAnswers, 'needs'>({
    name: 'needs',
  }).field;
  return (
    <StepScreen
      step="needs"
      trailing={
        <AppButton
          size="small"
          variant="secondary"
          label={t('onboarding.skip')}
          onPress={() => router.navigate('/onboarding/household')}
        />
      }
      footer={
        <>
          <AppText variant="caption" tone="muted" className="pb-2 text-center">
            {t('onboarding.privacy')}
          </AppText>
          <AppButton
            label={t('common.continue')}
            disabled={needs.length === 0}
            onPress={() =>
              router.navigate(`/onboarding/${stepAfter('needs', needs)}`)
            }
          />
        </>
      }
    >
      <Choices
        role="checkbox"
        look="cards"
        label={t('onboarding.steps.needs.question')}
        choices={NEEDS.map((need) => ({
          label: t(`needs.${need}.name`),
          detail: t(`needs.${need}.examples`),
          icon: NEED_ICONS[need],
          isChosen: needs.includes(need),
          onPress: () => onChange(toggled(NEEDS, needs, need)),
        }))}
      />
    </StepScreen>
  );
}
