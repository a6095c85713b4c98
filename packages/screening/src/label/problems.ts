import type { Role } from '../lexicon/entry';
import { OTHER_LANGUAGE_CUES } from '../lexicon/languages/other';
import type { LabelProblem } from '../screening';
import { hasRole, type Clause } from './clause';
import type { Term } from './terms';

const EXPECTS_MORE: readonly Role[] = [
  'and',
  'or',
  'of',
  'with',
  'but',
  'minor',
];
const NOT_LATIN = /[\u0370-\u1dff\u2e80-\ud7ff]/;
/** Below this share of unknown words, a foreign word or two is just an unread ingredient. */
const FOREIGN_SHARE = 0.3;
/** Camera noise can look foreign here and there, but not as often as this. */
const CUED_SHARE = 0.025;

export function problemOf(
  clauses: readonly Clause[],
  list: readonly Clause[],
): LabelProblem | null {
  if (isInOtherLanguage(list)) return 'unsupported_language';
  if (
    !list.some(
      (clause) => clause.zone === 'list' && clause.foods + clause.unknowns > 0,
    )
  )
    return 'no_list';
  return isCutOff(clauses) ? 'cut_off' : null;
}

function isInOtherLanguage(list: readonly Clause[]): boolean {
  const unknown = list.reduce((count, clause) => count + clause.unknowns, 0);
  const foods = list.reduce((count, clause) => count + clause.foods, 0);
  if (unknown <= (unknown + foods) * FOREIGN_SHARE) return false;
  const foreign = list.reduce(
    (count, clause) => count + clause.terms.filter(isForeign).length,
    0,
  );
  return foreign > unknown * CUED_SHARE;
}

function isForeign({ entry, token }: Term): boolean {
  return (
    entry.role === 'unknown' &&
    (OTHER_LANGUAGE_CUES.has(token.text) || NOT_LATIN.test(token.text))
  );
}

function isRead({ zone }: Clause): boolean {
  return (
    zone === 'list' ||
    zone === 'optional' ||
    zone === 'statement' ||
    zone === 'traces'
  );
}

function isCutOff(clauses: readonly Clause[]): boolean {
  return clauses.some((clause, at) => {
    if (!isRead(clause)) return false;
    if (clause.endedBy === 'ellipsis') return true;
    if (
      clause.zone === 'list' &&
      (clause.isUnbalanced || hasRole(clause, 'placeholder'))
    )
      return true;
    const next = clauses[at + 1];
    if (!next) return endsTextEarly(clause, clauses[at - 1]);
    return (
      clause.zone === 'list' &&
      (next.zone !== 'list' || clause.endedBy === 'stop') &&
      endsListEarly(clause)
    );
  });
}

/** The list stops at "and" or at a colon, and something else follows. */
function endsListEarly(clause: Clause): boolean {
  const last = clause.terms.at(-1)?.entry.role;
  if (clause.endedBy === 'colon') return hasRole(clause, 'minor');
  return (
    clause.foods > 0 &&
    (last === 'and' || last === 'or') &&
    clause.terms.at(-1)?.token.text !== '&' &&
    !clause.terms.at(-1)?.token.sign
  );
}

function endsTextEarly(clause: Clause, previous: Clause | undefined): boolean {
  const { endedBy, terms, opener } = clause;
  if (endedBy === 'comma' || endedBy === 'colon') return true;
  if (opener === 'heading' && terms.length === 0) return true;
  const last = terms.at(-1);
  if (!last)
    return (
      (opener === 'contains' || opener === 'mayContain') &&
      endedBy === 'end' &&
      previous?.zone !== 'traces'
    );
  if (EXPECTS_MORE.includes(last.entry.role)) return endedBy !== 'close';
  // "Salt, natural" lacks its noun, but "salt, *organic" is a footnote.
  return (
    endedBy === 'end' &&
    clause.zone === 'list' &&
    previous?.endedBy === 'comma' &&
    previous.foods > 0 &&
    terms[0]?.gap !== 'footnote' &&
    terms.every(
      (term) => term.entry.role === 'qualifier' && term.token.text.length > 3,
    )
  );
}
