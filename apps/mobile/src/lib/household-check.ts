import {
  judgeReading,
  readLabel,
  type LabelReading,
  type PollenNote,
  type RequirementResult,
  type RequirementStatus,
  type Screening,
} from '@meercart/screening';
import {
  isAlertCode,
  isPass,
  type Confidence,
  type OverallVerdict,
  type Product,
  type Profile,
} from '@meercart/shared';
import QuickLRU from 'quick-lru';
import type { Household } from './household';

/** One member's one requirement. */
export interface CheckedNeed extends RequirementResult {
  member: Profile;
  isInVerdict: boolean;
}

export interface HouseholdCheck {
  household: Household;
  reading: LabelReading;
  overall: OverallVerdict;
  confidence: Confidence;
  nothingToCheck: boolean;
  /** Worst first. */
  needs: CheckedNeed[];
  /** What must be said above the verdict, because the verdict alone does not say it. */
  alerts: CheckedNeed[];
  pollenNotes: (PollenNote & { member: Profile })[];
}

const SEVERITY: Record<RequirementStatus, number> = {
  conflict: 3,
  doubt: 2,
  certified: 1,
  clear: 0,
};

/** Enough for the rows of every mounted list, which each change to the household judges again. */
const recentReadings = new QuickLRU<string, LabelReading>({ maxSize: 100 });

function readingOf(text: string): LabelReading {
  const reading = recentReadings.get(text) ?? readLabel(text);
  recentReadings.set(text, reading);
  return reading;
}

/** A new check's History entry, Result and rows all ask for the same one. */
const recentChecks = new QuickLRU<Product, HouseholdCheck>({ maxSize: 20 });

/** Any change to a product or a household makes a new object, which is judged afresh. */
export function checkForHousehold(
  product: Product,
  household: Household,
): HouseholdCheck {
  const recent = recentChecks.get(product);
  if (recent?.household === household) return recent;
  const check = judge(product, household);
  recentChecks.set(product, check);
  return check;
}

function judge(product: Product, household: Household): HouseholdCheck {
  const reading = readingOf(product.ingredientsText ?? '');
  const judged = judgeReading(reading, product, household.covered);
  const covered = withMembers(judged, household.covered);
  const watched =
    household.watched.length === 0
      ? []
      : withMembers(
          judgeReading(reading, product, household.watched),
          household.watched,
        );

  const needs = [...needsOf(covered, true), ...needsOf(watched, false)].sort(
    (a, b) => SEVERITY[b.status] - SEVERITY[a.status],
  );
  const { overall, confidence } = judged.verdict;
  const isUnearned = household.hasUnreadableMember && isPass(overall);
  return {
    household,
    reading,
    overall: isUnearned ? 'insufficient' : overall,
    confidence,
    nothingToCheck: judged.nothingToCheck,
    needs,
    alerts: needs.filter(raisesAlert),
    pollenNotes: covered.flatMap(({ member, pollenNotes }) =>
      pollenNotes.map((note) => ({ ...note, member })),
    ),
  };
}

/** An alert for someone or something that the verdict leaves out. */
export function hasAlertOutsideVerdict(check: HouseholdCheck): boolean {
  return check.alerts.some((need) => !need.isInVerdict);
}

function withMembers(screening: Screening, members: Profile[]) {
  return members.flatMap((member) =>
    screening.members
      .filter(({ profileId }) => profileId === member.id)
      .map((result) => ({ ...result, member })),
  );
}

function needsOf(
  results: ReturnType<typeof withMembers>,
  isInVerdict: boolean,
): CheckedNeed[] {
  return results.flatMap(({ member, requirements }) =>
    requirements
      .map((result) => ({ ...result, member, isInVerdict }))
      // Outside the verdict, an avoid list speaks only when it finds something.
      .filter(
        (need) =>
          isInVerdict || isAlertCode(need.requirement) || raisesAlert(need),
      ),
  );
}

function raisesAlert({ requirement, status, isInVerdict }: CheckedNeed) {
  if (status === 'conflict') return !isInVerdict;
  return status === 'doubt' && isAlertCode(requirement);
}
