import type { Role } from '../lexicon/entry';
import { hasRole, type Clause, type Zone } from './clause';
import { namesAnAllergen, readsAsIngredient, type Passage } from './passages';

/** A warning may name coconut or corn, but sugar, oil or an additive shows a list. */
const STAPLES: readonly Role[] = ['pantry', 'additive', 'class', 'form'];

export function setZone(clauses: readonly Clause[], zone: Zone): void {
  for (const clause of clauses) clause.zone = zone;
}

function isPlainFood(clause: Clause): boolean {
  return readsAsIngredient(clause) && !namesAnAllergen(clause);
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
    !hasRole(first, 'minor') &&
    !hasRole(first, 'unit') &&
    clauses.some(namesAnAllergen) &&
    !clauses.some((clause) => clause.depth === first.depth && isStaple(clause))
  );
}

/** Tells a warning of traces from optional ingredients: "oil (may contain palm, lard)". */
export function zoneWarning({ opener, first, clauses }: Passage): void {
  const isInList = opener === 'mayContain' && first.parent !== null;
  const listsIngredients = clauses.some((clause) =>
    isInList
      ? isPlainFood(clause)
      : clause.depth === first.depth && isStaple(clause),
  );
  setZone(clauses, listsIngredients ? 'optional' : 'traces');
  for (const clause of clauses) {
    if (opener === 'mayContain' && isPlainFood(clause))
      clause.zone = 'optional';
    if (opener === 'warning')
      for (const term of clause.terms) term.denied = false;
  }
}

/** "Free from a, b and c" covers its sentence. Inside a list, it ends at the comma. */
export function zoneDenial(
  { first, clauses }: Passage,
  isClaim: boolean,
): Clause[] {
  const reach = isClaim ? clauses : [first];
  const exception = reach.findIndex(
    (clause) =>
      hasRole(clause, 'but') ||
      hasRole(clause, 'with') ||
      (!isClaim && clause.foods > 1),
  );
  const denied = exception < 0 ? reach : reach.slice(0, exception);
  setZone(denied, 'denial');
  // Where the sentence turns, only the food before the turn is denied.
  const turning = reach[exception]?.terms[0];
  if (turning) turning.denied = true;
  return clauses.slice(denied.length);
}

/** "Flavors or preservatives": the words of a claim, more often than of a list. */
export function namesOnlyClasses({ children, terms }: Clause): boolean {
  return (
    children.length === 0 &&
    terms.every(
      ({ entry }) =>
        entry.role === 'class' || entry.traits.imitates || !entry.isFood,
    )
  );
}

const LONGEST_DENIED_SERIES = 6;

/** "No colors, flavors or preservatives" denies all three; "no added sugar, pork" denies one. */
export function zoneDeniedSeries(
  clauses: readonly Clause[],
  followsList: boolean,
): void {
  clauses.forEach((clause, at) => {
    if (clause.terms[0]?.entry.role !== 'no' || clause.foods > 0) return;
    const rest = clauses.slice(at + 1, at + LONGEST_DENIED_SERIES);
    const series = rest.slice(
      0,
      rest.findIndex((next) => hasRole(next, 'or')) + 1,
    );
    const isWholeSentence =
      followsList && clause.startsSentence && series.at(-1) === clauses.at(-1);
    if (
      isWholeSentence ||
      series.every((next) => readsAsIngredient(next) && namesOnlyClasses(next))
    )
      setZone(series, 'denial');
  });
}
