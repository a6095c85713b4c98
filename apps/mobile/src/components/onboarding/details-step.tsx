import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { answeredNeeds } from '../../lib/member-draft';
import { stepAfter } from '../../lib/onboarding-steps';
import { NeedFields } from '../household/need-fields';
import { AppButton } from '../ui/app-button';
import { StepScreen } from './step-screen';
import { useAnswers } from './use-answers';

export function DetailsStep({ step }: { step: string }) {
  const { t } = useTranslation();
  const { needs, ...member } = useAnswers();
  const need = needs.find((picked) => picked === step);
  if (!need) return <Redirect href="/onboarding" />;
  return (
    <StepScreen
      step={need}
      needs={needs}
      footer={
        <AppButton
          label={t('common.continue')}
          disabled={!answeredNeeds(member).includes(need)}
          onPress={() =>
            router.navigate(`/onboarding/${stepAfter(need, needs)}`)
          }
        />
      }
    >
      <NeedFields need={need} look="cards" />
    </StepScreen>
  );
}
