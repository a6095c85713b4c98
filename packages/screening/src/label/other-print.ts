import { isAmong } from '../lexicon/names';
import { hasRole, type Clause } from './clauses';
import { readsAsIngredient } from './passages';
import { setZone } from './statements';
import type { Term } from './terms';

/** What kind of print a passage is. A title is whatever stands before the list's heading. */
export type PrintKind = 'title' | 'nutrition' | 'maker' | 'serving' | 'print';

export const NUTRIENTS =
  '@additive, fat, protein, protein or egg white, sugar, salt, starch, fiber, fatty acid, carbohydrate, cholesterol';
/** Directions name a food or two as a matter of course. */
const FOODS_IN_DIRECTIONS = 2;

function isNutrient({ entry }: Term): boolean {
  return (
    isAmong(entry, NUTRIENTS) &&
    (entry.role !== 'additive' || entry.traits.is.length === 0)
  );
}

function isPanelLine(clause: Clause): boolean {
  return (
    clause.terms.every((term) => !term.entry.isFood || isNutrient(term)) &&
    (hasRole(clause, 'number') ||
      (clause.endedBy !== 'comma' &&
        clause.endedBy !== 'stop' &&
        clause.endedBy !== 'end'))
  );
}

/** A panel's column "with 1/2 cup skim milk". */
function isPanelColumn(clause: Clause): boolean {
  return hasRole(clause, 'number') || clause.terms[0]?.entry.role === 'with';
}

/** The "Orange" of "Orange, CA 92866". */
function isTown(next: Clause | undefined): boolean {
  return (
    next !== undefined &&
    next.foods === 0 &&
    next.terms.length > 0 &&
    (next.terms[0]?.token.text.length === 2 || hasRole(next, 'number'))
  );
}

/** Sets print aside, but only up to where ingredients resume in it. */
export function zonePrint(passage: readonly Clause[], kind: PrintKind): void {
  const clauses = passage.filter((clause) => clause.zone !== 'denial');
  const ingredients = clauses.filter(
    (clause, at) =>
      readsAsIngredient(clause) &&
      !clause.opener &&
      !hasRole(clause, 'prose') &&
      !isPanelLine(clause) &&
      !(
        kind === 'nutrition' &&
        hasRole(clause, 'with') &&
        isPanelColumn(clause)
      ) &&
      !(
        kind === 'maker' &&
        clause.endedBy === 'comma' &&
        isTown(clauses[at + 1])
      ),
  );
  const hasOpener = Boolean(clauses[0]?.opener);
  const isAddress =
    kind === 'maker' &&
    (hasOpener || clauses.some((clause) => hasRole(clause, 'number')));
  for (const clause of clauses) {
    const isExcused =
      kind === 'title' ||
      kind === 'serving' ||
      isAddress ||
      (kind === 'nutrition' && hasRole(clause, 'with'));
    clause.zone = isExcused ? 'aside' : 'print';
  }
  setZone(ingredients, 'print');

  const first = ingredients[0];
  const needed = kind === 'serving' && hasOpener ? FOODS_IN_DIRECTIONS + 1 : 1;
  if (!first || ingredients.length < needed) return;
  if (
    kind === 'title' &&
    !ingredients.some((clause) => clause.endedBy === 'comma')
  )
    return;
  const resumesAt = hasOpener ? clauses.indexOf(first) : 0;
  setZone(clauses.slice(resumesAt), 'list');
  // The first ingredient may have run into the print before it.
  const before = clauses[resumesAt - 1];
  if (before) before.zone = 'print';
}
