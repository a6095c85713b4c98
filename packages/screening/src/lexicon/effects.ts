import { ALERT_CODES, DIETS, FAITHS, type Requirement } from '@meercart/shared';
import type { Entry } from './entry';
import { KINDS, type Kind, type KindExplanation, type Ruling } from './kinds';

/** A set of requirements, one bit each: judging tests every ingredient against every requirement. */
export type RequirementSet = number;

const REQUIREMENTS: readonly Requirement[] = [
  ...ALERT_CODES,
  ...FAITHS,
  ...DIETS,
  'lactose',
  'avoid',
];
const BITS = new Map(
  REQUIREMENTS.map((requirement, at) => [requirement, 1 << at]),
);

export function bitOf(requirement: Requirement): RequirementSet {
  return BITS.get(requirement) ?? 0;
}

export function setOf(requirements: readonly Requirement[]): RequirementSet {
  return requirements.reduce((set, requirement) => set | bitOf(requirement), 0);
}

export const ALERTS = setOf(ALERT_CODES);

/** A kind's rulings, with their requirements as sets. */
export interface Effects {
  fails: RequirementSet;
  /** Those that it fails or puts in doubt. */
  touches: RequirementSet;
  reasons: { why: KindExplanation; requirements: RequirementSet }[];
}

function effectsOf(rulings: readonly Ruling<KindExplanation>[]): Effects {
  const failing = rulings.filter(({ status }) => status === 'fails');
  return {
    fails: setOf(failing.flatMap(({ requirements }) => requirements)),
    touches: setOf(rulings.flatMap(({ requirements }) => requirements)),
    reasons: rulings.map(({ why, requirements }) => ({
      why,
      requirements: setOf(requirements),
    })),
  };
}

export const EFFECTS = Object.fromEntries(
  Object.entries(KINDS).map(([kind, rulings]) => [kind, effectsOf(rulings)]),
) as Record<Kind, Effects>;

const VAGUE_ALLERGENS: readonly Kind[] = ['unnamed_nut', 'minor_nut', 'oats'];

/** Whether an allergen statement could name this kind. */
export function isAllergenKind(kind: Kind): boolean {
  return (EFFECTS[kind].fails & ALERTS) !== 0 || VAGUE_ALLERGENS.includes(kind);
}

export function namesAllergen({ traits }: Entry): boolean {
  return traits.is.some(isAllergenKind) || traits.usually.some(isAllergenKind);
}
