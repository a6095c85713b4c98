import { rolesOf, type Role } from '../lexicon/entry';
import { hasRole, names, type Clause, type Zone } from './clause';
import { deny } from './negation';
import { namesAnAllergen, readsAsIngredient, type Passage } from './passages';

/** A warning may name coconut or corn, but sugar, oil or an additive shows a list. */
const STAPLES: readonly Role[] = ['pantry', 'additive', 'class', 'form'];

const TURNS = rolesOf('but', 'with', 'prose', 'minor');

export function setZone(clauses: readonly Clause[], zone: Zone): void {
  for (const clause of clauses) clause.zone = zone;
}

/** Warnings name these beside the allergens proper. */
const WARNED_OF = 'coconut, seed, cereal, corn, fruit, shell';

function isPlainFood(clause: Clause): boolean {
  return (
    readsAsIngredient(clause) &&
    !namesAnAllergen(clause) &&
    (clause.foods > 1 || !names(clause, WARNED_OF))
  );
}

/** An ingredient stands before it in the same sentence. */
function interruptsList({ first, previous }: Passage): boolean {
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
    !hasRole(first, 'minor') &&
    !hasRole(first, 'unit') &&
    clauses.some(namesAnAllergen) &&
    !clauses.some((clause) => clause.depth === first.depth && isStaple(clause))
  );
}

/** Tells a warning of traces from optional ingredients: "oil (may contain palm, lard)". */
export function zoneWarning(passage: Passage): void {
  const { opener, first, clauses } = passage;
  const showsList = interruptsList(passage) ? isPlainFood : isStaple;
  const isList = clauses.some(
    (clause) => clause.depth === first.depth && showsList(clause),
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

/** "Free from a, b and c" covers its sentence. Inside a list, it ends at the comma. */
export function zoneDenial(passage: Passage): void {
  const { first, clauses } = passage;
  const isClosedSeries = clauses.slice(-1).some(hasConjunction);
  const runsIntoList =
    !isClosedSeries &&
    clauses.slice(1).some((clause) => hasRole(clause, 'pantry'));
  const isClaim =
    !runsIntoList &&
    (first.parent?.children[0] === first || !interruptsList(passage));

  for (const clause of isClaim ? clauses : [first]) {
    const runsOn =
      clause.foods > 1 &&
      (isClaim
        ? !hasConjunction(clause) &&
          clause.terms.some(({ gap }, at) => at > 0 && gap === 'wrap')
        : !hasRole(clause, 'or'));
    if (
      runsOn ||
      clause.roles & TURNS ||
      (clause !== first && startsWithFiller(clause))
    ) {
      // Where the sentence turns, only the food before the turn is denied.
      if (clause.terms[0]) deny(clause, clause.terms[0]);
      return;
    }
    clause.zone = 'denial';
    if (clause.endedBy === 'break') return;
  }
}

/** The "handling" of "free from nuts, handling milk". */
function startsWithFiller({ terms: [first], foods }: Clause): boolean {
  return (
    foods > 0 &&
    first?.entry.id === '' &&
    (first.entry.role === 'qualifier' || first.entry.role === 'unknown')
  );
}

function hasConjunction(clause: Clause): boolean {
  return hasRole(clause, 'and') || hasRole(clause, 'or');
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
