import { UNKNOWN } from '../lexicon/entry';
import { hasRole, type Clause } from './clause';

/** Known words can add up to no ingredient: "proprietary blend", "E G G". Those count as unread. */
export function markRemnant(clause: Clause, next: Clause | undefined): void {
  const { terms, parent, children, opener, endedBy } = clause;
  if (
    parent ||
    opener ||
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
  if (!lacksFood && !isSpacedOut) return;
  for (const term of terms) term.entry = UNKNOWN;
  clause.unknowns = terms.length;
}
