import { useWatch } from 'react-hook-form';
import type { OnboardingAnswers } from '../../lib/onboarding-steps';

export function useAnswers(): OnboardingAnswers {
  return useWatch({
    compute: (answers: OnboardingAnswers) => ({ ...answers }),
  });
}
