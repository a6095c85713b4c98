import {
  isAlertCode,
  isFaith,
  requirementsOf,
  type OverallVerdict,
  type Product,
  type Profile,
  type Verdict,
} from '@meercart/shared';
import { readLabel, type LabelReading } from '../label/read-label';
import { bitOf } from '../lexicon/effects';
import type { MemberResult, Screening } from '../screening';
import { gatherEvidence, type Evidence } from './evidence';
import { pollenFoodsOf, pollenNotesFor } from './pollen';
import { judgeRequirement } from './requirement';

export function screenProduct(
  product: Product,
  profiles: readonly Profile[],
): Screening {
  return judgeReading(
    readLabel(product.ingredientsText ?? ''),
    product,
    profiles,
  );
}

/** Judges a reading of the product's label for the active profiles. */
export function judgeReading(
  reading: LabelReading,
  product: Product,
  profiles: readonly Profile[],
): Screening {
  const evidence = gatherEvidence(reading, product);
  const active = profiles.filter((profile) => profile.isActive);
  const pollenFoods = active.some(({ oas }) => oas.length > 0)
    ? pollenFoodsOf(reading)
    : [];
  const members = active.map((profile) => ({
    profileId: profile.id,
    requirements: requirementsOf(profile).map((requirement) =>
      judgeRequirement(evidence, profile, requirement),
    ),
    pollenNotes: pollenNotesFor(pollenFoods, profile),
  }));
  const nothingToCheck =
    active.length === 0 ||
    active.some(
      (profile, at) =>
        profile.oas.length === 0 && members[at]?.requirements.length === 0,
    );
  return {
    verdict: verdictOf(evidence, members, nothingToCheck),
    members,
    ingredients: reading.ingredients,
    nothingToCheck,
  };
}

function verdictOf(
  { product, reading, confidence }: Evidence,
  members: MemberResult[],
  nothingToCheck: boolean,
): Verdict {
  const hasList =
    reading.ingredients.length > 0 && reading.problem !== 'no_list';
  const verdict: Verdict = {
    productId: product.id,
    overall: overallOf(members, nothingToCheck || !hasList),
    confidence,
    reasons: [],
    allergenUnconfirmed: [],
    oasNotes: [],
  };
  let unconfirmed = 0;
  for (const { profileId, requirements, pollenNotes } of members) {
    for (const { requirement, status, findings } of requirements) {
      for (const { ingredient, effect, confidence } of findings) {
        verdict.reasons.push({
          ingredient,
          profileId,
          requirement,
          effect,
          confidence,
        });
      }
      if (status !== 'doubt' || !isAlertCode(requirement)) continue;
      const bit = bitOf(requirement);
      if (!(unconfirmed & bit)) verdict.allergenUnconfirmed.push(requirement);
      unconfirmed |= bit;
    }
    for (const { pollen, foods } of pollenNotes) {
      const note = `${pollen}: ${foods.join(', ')}`;
      if (!verdict.oasNotes.includes(note)) verdict.oasNotes.push(note);
    }
  }
  return verdict;
}

function overallOf(
  members: MemberResult[],
  lacksData: boolean,
): OverallVerdict {
  let hasDoubt = lacksData;
  let hasMark = false;
  let lacksMark = false;
  for (const { requirements } of members) {
    for (const { requirement, status } of requirements) {
      if (status === 'conflict') return 'concerns';
      hasDoubt ||= status === 'doubt';
      hasMark ||= status === 'certified';
      lacksMark ||= status === 'clear' && isFaith(requirement);
    }
  }
  if (hasDoubt) return 'insufficient';
  return hasMark && !lacksMark ? 'certified' : 'likely_ok';
}
