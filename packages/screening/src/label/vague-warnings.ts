import type { Span } from '../screening';
import { hasRole, names, type Clause } from './clause';

/** The word starts so in every language that is read. */
const ALLERGEN = /^all?ergen/;

/** The warnings that leave open what they warn of: "May contain traces", "and other allergens". */
export function vagueWarningsOf(
  clauses: readonly Clause[],
  text: string,
): Span[] {
  const spans: Span[] = [];
  for (let at = 0; at < clauses.length; at++) {
    const first = clauses[at];
    if (first?.zone !== 'traces' && first?.opener !== 'contains') continue;
    let end = at + 1;
    while (clauses[end]?.startsSentence === false) end++;
    const next = clauses[end];
    if (isVague(clauses.slice(at, end), clauses[at - 1])) {
      const { length } = text.slice(first.start, next?.start).trimEnd();
      spans.push({ start: first.start, end: first.start + length });
    }
    at = end - 1;
  }
  return spans;
}

function isVague(
  warning: readonly Clause[],
  before: Clause | undefined,
): boolean {
  if (warning.some(endsWithUnnamedAllergens)) return true;
  // "A nut-free facility" and "milk may be present" have their food before the opening wording.
  const followsItsFood =
    before?.zone === 'traces' ||
    (before?.endedBy === 'opener' && hasRole(before, 'free'));
  return (
    !followsItsFood &&
    !warning.some(namesSomething) &&
    warning.some(({ zone, parent }) => zone === 'traces' && !parent)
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
  if (zone === 'traces' && hasRole(clause, 'placeholder')) return true;
  if (at < warning.length - 1) return false;
  if (zone === 'traces') {
    // The word right after a food is about that food: "milk and soy allergens".
    const lastFood = terms.findLastIndex(({ entry }) => entry.isFood);
    return terms
      .slice(lastFood < 0 ? 0 : lastFood + 2)
      .some(({ token, rest }) => ALLERGEN.test((rest.at(-1) ?? token).text));
  }
  // A bare "allergens" is read as opening a statement, which is then empty.
  const before = warning[at - 1];
  return (
    opener === 'contains' &&
    !namesSomething(clause) &&
    before?.endedBy === 'opener' &&
    (before.zone === 'traces' || before.opener === 'contains') &&
    !before.terms.at(-1)?.entry.isFood
  );
}
