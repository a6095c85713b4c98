import { itemAt } from '../../item-at';
import { namesAllergen } from '../../lexicon/effects';
import { ROLE, type Role } from '../../lexicon/entry';
import { hasRole, names, type Clause, type Zone } from '../structure/clause';

import {
  namesAnAllergen,
  readsAsIngredient,
  type Passage,
} from '../structure/passages';

/** A warning may name coconut or corn, but sugar, oil or an additive shows a list. */
const STAPLES: readonly Role[] = ['pantry', 'additive', 'class', 'form'];

const DETAILS = ROLE.preparation | ROLE.unit;

export function setZone(clauses: readonly Clause[], zone: Zone): void {
  for (const clause of clauses) clause.zone = zone;
}

/** Warnings name these beside the allergens proper. */
const WARNED_OF = 'coconut, seed, cereal, corn, fruit, shell';
const MADE_OF_MILK = 'butter, cream, cheese, yogurt, whey';

function isPlainFood(clause: Clause): boolean {
  return (
    readsAsIngredient(clause) &&
    !namesAnAllergen(clause) &&
    (clause.foods > 1 || !names(clause, WARNED_OF))
  );
}

/** A warning names "milk", and a list "butter", "milk powder" or "milk 10%". */
function resumesList(clause: Clause): boolean {
  return (
    isPlainFood(clause) ||
    (clause.foods === 1 && names(clause, MADE_OF_MILK)) ||
    (!clause.opener &&
      readsAsIngredient(clause) &&
      (clause.roles & DETAILS) !== 0)
  );
}

/** The "Milk chocolate:" of a next part, after a warning that lacks its full stop. */
function headsSubList(clause: Clause): boolean {
  return (
    clause.children.length > 1 && clause.terms.at(-1)?.entry.role === 'compound'
  );
}

/** A line ends between two foods with no sign, so the next may be the list again. */
function runsIntoNextLine({ terms }: Clause): boolean {
  return terms.some(({ gap, entry }, at) => {
    const before = gap === 'wrap' && itemAt(terms, at - 1)?.entry;
    return (
      before &&
      entry.role !== 'form' &&
      namesAllergen(entry) &&
      namesAllergen(before)
    );
  });
}

/** An ingredient stands before it in the same sentence. */
export function interruptsList({ first, previous }: Passage): boolean {
  const before = previous?.clauses.at(-1);
  return (
    first.parent !== null ||
    (!first.startsSentence &&
      before?.zone === 'list' &&
      previous?.clauses.some(({ foods }) => foods > 0) === true)
  );
}

function isStaple(clause: Clause): boolean {
  return (
    isPlainFood(clause) &&
    clause.terms.some(
      (term) => !term.denied && STAPLES.includes(term.entry.role),
    )
  );
}

/** "Contains: milk" declares allergens, and "contains 2% or less of: milk" goes on with the list. */
export function isAllergenStatement({ first, clauses }: Passage): boolean {
  return (
    first.parent === null &&
    !hasRole(first, ROLE.minor) &&
    !hasRole(first, ROLE.unit) &&
    clauses.some(namesAnAllergen) &&
    !clauses.some((clause) => clause.depth === first.depth && isStaple(clause))
  );
}

/** Tells a warning of traces from optional ingredients: "oil (may contain palm, lard)". */
export function zoneWarning(passage: Passage): void {
  const { opener, first, clauses } = passage;
  const showsList = interruptsList(passage) ? resumesList : isStaple;
  const isList = clauses.some(
    (clause) =>
      clause.depth === first.depth &&
      (showsList(clause) || headsSubList(clause) || runsIntoNextLine(clause)),
  );
  for (const clause of clauses) {
    // "May contain carmine" is about the recipe: no one warns of its traces.
    const isOptional =
      isList || (opener === 'mayContain' && isPlainFood(clause));
    clause.zone = isOptional ? 'optional' : 'traces';
    if (opener === 'warning')
      for (const term of clause.terms) term.denied = false;
  }
}
