import { UNKNOWN } from '../lexicon/entry';
import { hasRole, type Clause } from './clause';

/** Known words can add up to no ingredient: "proprietary blend", "E G G". Those count as unread. */
export function markRemnant(clause: Clause, next: Clause | undefined): void {
  const { terms, parent, children, opener, endedBy } = clause;
  if (
    parent ||
    (opener && opener !== 'heading') ||
    children.length > 0 ||
    endedBy === 'colon' ||
    endedBy === 'opener'
  )
    return;
  const lacksFood =
    hasRole(clause, 'preparation') &&
    // A stray comma: "purée, de fraises".
    next?.terms[0]?.entry.role !== 'of' &&
    terms.every(
      ({ entry }) => entry.role === 'preparation' || entry.role === 'qualifier',
    );
  const isSpacedOut =
    terms.length > 2 && terms.every(({ token }) => /^[a-z]$/.test(token.text));
  if (!lacksFood && !isSpacedOut && !isLoneAdjective(clause, next)) return;
  for (const term of terms) term.entry = UNKNOWN;
  clause.unknowns = terms.length;
}

/** "Minced, onion" opens a list that has lost a noun, but "boneless, skinless chicken" does not. */
function isLoneAdjective(
  { startsSentence, endedBy, terms }: Clause,
  next: Clause | undefined,
): boolean {
  return (
    startsSentence &&
    endedBy === 'comma' &&
    next?.terms[0]?.entry.isFood === true &&
    terms.every(
      ({ entry, language }) =>
        language.code === 'en' &&
        entry.role === 'qualifier' &&
        entry.id.length > 2,
    )
  );
}
