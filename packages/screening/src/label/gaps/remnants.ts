import { UNKNOWN } from '../../lexicon/entry';
import { hasRole, type Clause } from '../structure/clause';

/** Known words can add up to no ingredient: "proprietary blend", "E G G", "other". Those count as unread. */
export function markRemnant(
  clause: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): void {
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
    terms.every(({ token }) => /^[a-z]$/.test(token.text)) &&
    terms.reduce((letters, { rest }) => letters + 1 + rest.length, 0) > 2;
  const isStrayWord =
    terms.length === 1 &&
    previous?.endedBy === 'comma' &&
    endedBy === 'comma' &&
    terms[0]?.sense?.english === '' &&
    terms[0].language.code === 'en';
  if (
    !lacksFood &&
    !isSpacedOut &&
    !isStrayWord &&
    !isLoneAdjective(clause, previous, next)
  )
    return;
  for (const term of terms) term.entry = UNKNOWN;
  clause.unknowns = terms.length;
}

/**
 * "Minced, onion" and "rice, white, salt" have lost a noun. "Onion, minced" has it before, and
 * "red, green and yellow peppers" after.
 */
function isLoneAdjective(
  { startsSentence, endedBy, terms }: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const isAdjective =
    terms.length > 0 &&
    terms.every(
      ({ entry, gap, language }) =>
        entry.role === 'qualifier' &&
        !entry.hasKinds &&
        entry.id.length > 2 &&
        gap !== 'footnote' &&
        !language.compounding,
    );
  if (!isAdjective) return false;
  const precedesFood =
    endedBy === 'comma' && next?.terms[0]?.entry.isFood === true;
  if (startsSentence) return precedesFood && terms[0]?.language.code === 'en';
  const sort = terms.find(({ entry }) => entry.traits.needsNoun)?.entry.traits;
  const sharesNoun =
    endedBy === 'comma' && next?.terms[0]?.entry.traits === sort;
  return (
    sort !== undefined &&
    !sharesNoun &&
    previous?.endedBy === 'comma' &&
    previous.foods > 0
  );
}
