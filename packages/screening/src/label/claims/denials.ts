import { ROLE } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, names, type Clause } from '../structure/clause';
import {
  namesAnAllergen,
  readsAsIngredient,
  type Passage,
} from '../structure/passages';
import { isConjunction, isFiller } from '../words/term';
import { deny } from './negation';
import { interruptsList, setZone } from './statements';

const TURNS = ROLE.but | ROLE.with | ROLE.prose | ROLE.minor;
/** These are said of what a food has, and never of what it lacks. */
const BOASTS = '@number, only, just, real, fresh, pure, free range';
/** Only a panel's "not a significant source of" denies these, and it speaks of nutrients alone. */
const NEVER_BOASTED = 'fiber, calcium, iron, potassium';

/** "Free from a, b and c" covers its sentence. Inside a list, it ends at the comma. */
export function zoneDenial(passage: Passage): void {
  const { first, clauses } = passage;
  const isClosedSeries = clauses.slice(-1).some(hasConjunction);
  const runsIntoList =
    !isClosedSeries &&
    clauses.slice(1).some((clause) => hasRole(clause, ROLE.pantry));
  const isClaim =
    !runsIntoList &&
    (first.parent?.children[0] === first || !interruptsList(passage));

  const isNutritionNote = clauses.some((clause) =>
    names(clause, NEVER_BOASTED),
  );
  const hasCommas = clauses.some(({ endedBy }) => endedBy === 'comma');

  for (const clause of isClaim ? clauses : [first]) {
    if (isNutritionNote && namesAnAllergen(clause)) return;
    const runsOn =
      clause.foods > 1 &&
      (isClaim
        ? !hasConjunction(clause) &&
          clause.terms.some(({ gap }, at) => at > 0 && gap === 'wrap')
        : !hasRole(clause, ROLE.or));
    if (
      runsOn ||
      clause.roles & TURNS ||
      (clause !== first && isDish(clause)) ||
      turnsAtFiller(clause, clause === first)
    ) {
      // Where the sentence turns, only the food before the turn is denied.
      if (clause.terms[0]) deny(clause, clause.terms[0]);
      return;
    }
    clause.zone = 'denial';
    // "Free from gluten; milk, egg": beside commas, a semicolon is the stronger sign.
    if (
      clause.endedBy === 'break' ||
      (clause.endedBy === 'semicolon' && hasCommas)
    )
      return;
  }
}

/** "Free from nuts, handling milk", "no nuts only milk", "no preservatives and real egg". */
function turnsAtFiller({ terms }: Clause, opensClaim: boolean): boolean {
  let followsFood = !opensClaim;
  let hasTurned = false;
  return terms.some((term, at) => {
    const { isFood, role } = term.entry;
    if (isFood && hasTurned) return true;
    if (isConjunction(term)) hasTurned = false;
    // The "any other" of "milk or any other animal product" goes on with the claim.
    const isStray =
      (isFiller(term) || role === 'unknown') &&
      (at === 0 || terms[at - 1]?.entry.isFood === true);
    hasTurned ||= followsFood && (isStray || isAmong(term.entry, BOASTS));
    followsFood ||= isFood;
    return false;
  });
}

/** No claim denies a "milk chocolate coating". */
function isDish(clause: Clause): boolean {
  return (
    clause.foods > 1 && !hasConjunction(clause) && names(clause, '@compound')
  );
}

function hasConjunction(clause: Clause): boolean {
  return hasRole(clause, ROLE.and) || hasRole(clause, ROLE.or);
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
      rest.findIndex((next) => hasRole(next, ROLE.or)) + 1,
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

/** After the list, a whole sentence such as "Gluten, dairy and soy free" is one claim. */
export function zoneSharedFree({ opener, first, clauses }: Passage): void {
  const last = clauses.at(-1);
  const isClaim =
    !opener &&
    first.startsSentence &&
    last?.terms.length === 4 &&
    last.terms[1]?.entry.role === 'and' &&
    last.terms[3]?.entry.role === 'free' &&
    clauses.every(
      (clause) =>
        clause === last ||
        (clause.terms.length === 1 && namesAnAllergen(clause)),
    );
  if (isClaim) setZone(clauses, 'denial');
}
