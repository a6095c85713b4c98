import { itemAt } from '../../item-at';
import { ROLE } from '../../lexicon/entry';
import type { Span } from '../../screening';
import { hasRole, names, type Clause } from '../structure/clause';
import { namesAnAllergen } from '../structure/passages';

/** The word starts so in every language that is read. */
const ALLERGEN = /^all?ergen/;

/** The warnings that leave open what they warn of: "May contain traces", "and other allergens". */
export function vagueWarningsOf(
  clauses: readonly Clause[],
  text: string,
): Span[] {
  const spans: Span[] = [];
  let hasWarned = false;
  for (let at = 0; at < clauses.length; at++) {
    const first = clauses[at];
    if (first?.zone !== 'traces' && first?.opener !== 'contains') continue;
    let end = at + 1;
    while (clauses[end]?.startsSentence === false) end++;
    const sentence = clauses.slice(at, end);
    const warns = sentence.some(
      ({ zone, parent }) => zone === 'traces' && !parent,
    );
    // After "May contain milk", a "Made on shared equipment" only gives the reason.
    const isEmpty =
      warns &&
      !hasWarned &&
      !sentence.some(namesSomething) &&
      !isOnlyAPlace(first, itemAt(clauses, at - 1));
    if (isEmpty || sentence.some(endsWithUnnamedAllergens)) {
      const { length } = text.slice(first.start, clauses[end]?.start).trimEnd();
      spans.push({ start: first.start, end: first.start + length });
    }
    hasWarned ||= warns && sentence.some(namesAnAllergen);
    at = end - 1;
  }
  return spans;
}

/** "A nut-free facility", "a cool, dry environment", "made by the Snack Factory". */
function isOnlyAPlace(place: Clause, before: Clause | undefined): boolean {
  return (
    before?.endedBy === 'opener' &&
    place.opener === 'traces' &&
    (hasRole(before, ROLE.free) ||
      before.opener === 'maker' ||
      [before, place].some((clause) => names(clause, 'cool, cold, dry, fresh')))
  );
}

function namesSomething(clause: Clause): boolean {
  return (
    clause.foods + clause.unknowns + clause.denials > 0 ||
    clause.zone === 'denial' ||
    names(clause, 'none, @part, @origin, @free, halal, kosher')
  );
}

function endsWithUnnamedAllergens(
  clause: Clause,
  at: number,
  warning: readonly Clause[],
): boolean {
  const { zone, opener, terms } = clause;
  if (zone === 'traces' && hasRole(clause, ROLE.placeholder)) return true;
  if (at < warning.length - 1) return false;
  if (zone === 'traces') {
    // The word right after a food is about that food: "milk and soy allergens".
    const lastFood = terms.findLastIndex(({ entry }) => entry.isFood);
    return terms
      .slice(lastFood < 0 ? 0 : lastFood + 2)
      .some(({ text, rest }) => ALLERGEN.test(rest.at(-1)?.text ?? text));
  }
  // A bare "allergens" is read as opening a statement, which is then empty.
  const before = itemAt(warning, at - 1);
  return (
    opener === 'contains' &&
    !namesSomething(clause) &&
    before?.endedBy === 'opener' &&
    (before.zone === 'traces' || before.opener === 'contains') &&
    !before.terms.at(-1)?.entry.isFood
  );
}
