import { isAlertCode, type Product, type Requirement } from '@meercart/shared';
import type { Finding } from '../screening';
import type { Clue } from './findings';

/** The marks that speak for how a food was made. Vegan does not mean free of milk. */
const SOURCE_MARKS: Partial<Record<Requirement, readonly string[]>> = {
  halal: ['halal'],
  kosher: ['kosher'],
  vegan: ['vegan'],
  vegetarian: ['vegan', 'vegetarian'],
  pescatarian: ['vegan', 'vegetarian'],
  gluten: ['gluten_free'],
  lactose: ['lactose_free'],
};

export function hasSourceMark(
  { certificationTags }: Product,
  requirement: Requirement,
): boolean {
  return certificationTags.some((tag) =>
    SOURCE_MARKS[requirement]?.includes(tag),
  );
}

export function hasFreeFromMark(
  { certificationTags }: Product,
  requirement: Requirement,
): boolean {
  return certificationTags.some((tag) => tag === `${requirement}_free`);
}

/** Whether a requirement's own mark answers a finding. */
export function markSettles(
  clue: Clue,
  finding: Finding,
  requirement: Requirement,
): boolean {
  if (requirement === 'lactose') return true;
  if (clue.cause === 'may_contain') return false;
  if (requirement === 'gluten' && clue.kind === 'wheat_starch') return true;
  const mayBeWarning =
    clue.weakness === 'optional' || clue.weakness === 'elsewhere';
  return (
    finding.effect === 'unknown' && !(mayBeWarning && isAlertCode(requirement))
  );
}
