import type { MemberDraft, Need } from './member-draft';

/** The first member, and which needs they were asked about. */
export interface OnboardingAnswers extends MemberDraft {
  needs: Need[];
}

export type OnboardingStep = 'needs' | Need | 'first-check' | 'household';

/** Fixed, so that the bar does not shrink while needs are being picked. */
const FIRST_STEP_PERCENT = 33;

function stepsFor(needs: readonly Need[]): OnboardingStep[] {
  return ['needs', ...needs, 'first-check', 'household'];
}

export function stepAfter(
  step: OnboardingStep,
  needs: readonly Need[],
): OnboardingStep {
  const steps = stepsFor(needs);
  return steps[steps.indexOf(step) + 1] ?? step;
}

export function percentDone(
  step: OnboardingStep,
  needs: readonly Need[],
): number {
  const steps = stepsFor(needs);
  const share = steps.indexOf(step) / (steps.length - 1);
  return Math.round(FIRST_STEP_PERCENT + share * (100 - FIRST_STEP_PERCENT));
}
