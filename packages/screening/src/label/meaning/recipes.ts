import { namesAllergen } from '../../lexicon/effects';
import { ROLE } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, isOpenEnded, names, type Clause } from '../structure/clause';
import type { Term } from '../words/term';

const BODIES =
  '@grain, @pulse, @root, @nut, @seed, @meat, @seafood, @egg, @dairy, @lookalike, flour, semolina, starch, oil, fat, protein, coconut';

const BASES = `${BODIES}, @form, @compound, @vegetable, water, sugar, cocoa, cocoa mass, tomato, chili`;

function isBaseFood({ entry }: Term): boolean {
  return entry.isFood && entry.role !== 'additive' && entry.role !== 'class';
}

/** "Chocolate (milk, soy)" calls out allergens, and says nothing of what else is in it. */
function isCallOut({ terms }: Clause): boolean {
  const foods = terms.filter(isFood);
  return (
    foods.every((term) => namesAllergen(term.entry)) &&
    !(
      foods.length > 1 &&
      foods.some((term) => isAmong(term.entry, 'flour, semolina'))
    )
  );
}

function isFood(term: Term): boolean {
  return term.entry.isFood && !term.denied;
}

/** "(Coated in rice flour, salt)" lists what was added to it. */
function listsAdditions({ terms }: Clause): boolean {
  return (
    terms.find((term) => isFood(term) || term.entry.role === 'with')?.entry
      .role === 'with'
  );
}

/**
 * The bracket of "sausage with tomato sauce (...)" is the sauce's alone. That of "chocolate with
 * almonds (sugar, cocoa, almonds)" is for the whole, as it lists the almonds among the rest.
 */
function reachesBackTo(
  at: number,
  { terms }: Clause,
  parts: readonly Clause[],
): boolean {
  const link = terms.findIndex(
    ({ entry }, index) =>
      index > at && (entry.role === 'with' || entry.role === 'and'),
  );
  if (link < 0) return true;
  return terms
    .slice(link)
    .filter(isFood)
    .every(
      ({ entry }) =>
        parts.findIndex((part) =>
          part.terms.some((term) => term.entry === entry),
        ) > 0,
    );
}

/** Whether the bracket lists what the compound at `at` is made of, so that no guess is needed. */
export function hasSubList(clause: Clause, at: number): boolean {
  if (clause.children.length === 0 || isOpenEnded(clause.children))
    return false;
  const parts = clause.children.filter(
    (child) => child.zone === 'list' && child.foods + child.unknowns > 0,
  );
  const first = parts[0];
  if (!first || listsAdditions(first) || !reachesBackTo(at, clause, parts))
    return false;
  const count =
    parts.length + (first.foods > 1 && hasRole(first, ROLE.and) ? 1 : 0);
  if (count < (first.opener === 'contains' ? 3 : 2)) return false;
  return (
    parts.some((part) => part.terms.some(isBaseFood) && !isCallOut(part)) ||
    (count > 2 && first.terms.some(isBaseFood) && !parts.every(isCallOut))
  );
}

/** "Pasta (spinach, tomato)" names nothing that could be the pasta itself. */
export function subListHasBody({ children }: Clause): boolean {
  return children.some((child) => names(child, BODIES));
}

/** "Chocolate (orange, mint)" names flavors, which say nothing of its milk or egg. */
export function namesVarieties({ children }: Clause): boolean {
  return children.length <= 2 && !children.some((child) => names(child, BASES));
}

/** "Sweetened condensed" hides something only where it has lost its noun. */
export function hasItsNoun({ foods, children, parent }: Clause): boolean {
  const isNote =
    parent !== null &&
    parent.children.length <= 3 &&
    parent.children.every((child) => child.foods === 0);
  return foods > 0 || isNote || children.some((child) => child.foods > 0);
}
