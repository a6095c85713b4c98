import type { Role } from '../lexicon/entry';
import { NOT_LATIN } from '../lexicon/languages/other';
import type { LabelProblem } from '../screening';
import { hasRole, type Clause } from './clause';
import { isCue, isNeighbourLanguage } from './neighbour-languages';
import { isPanel } from './other-print';
import type { Term } from './terms';

const EXPECTS_MORE: readonly Role[] = [
  'and',
  'or',
  'of',
  'with',
  'but',
  'minor',
];
/** Below this share of unknown words, a foreign word or two is just an unread ingredient. */
const FOREIGN_SHARE = 0.3;
/** Camera noise can look foreign here and there, but not as often as this. */
const CUED_SHARE = 0.025;

export function problemOf(clauses: readonly Clause[]): LabelProblem | null {
  let foods = 0;
  let unknowns = 0;
  for (const clause of clauses) {
    if (clause.zone !== 'list') continue;
    foods += clause.foods;
    unknowns += clause.unknowns;
  }
  if (foods + unknowns === 0 || isPanel(clauses)) return 'no_list';
  if (unknowns > (unknowns + foods) * FOREIGN_SHARE) {
    const foreign = clauses.reduce(
      (count, { terms }) => count + terms.filter(isForeign).length,
      0,
    );
    if (foreign > unknowns * CUED_SHARE) return 'unsupported_language';
  }
  if (isNeighbourLanguage(clauses)) return 'unsupported_language';
  return isCutOff(clauses) ? 'cut_off' : null;
}

function isForeign(term: Term): boolean {
  return (
    isCue(term) ||
    (term.entry.role === 'unknown' && NOT_LATIN.test(term.token.text))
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

/** The list's last line ends in a comma, so its next line was lost. */
function lacksLastLine(clauses: readonly Clause[]): boolean {
  let at = clauses.length - 1;
  while (at > 0 && !(clauses[at]?.zone === 'list' && clauses[at]?.foods)) at--;
  const next = clauses[at + 1];
  return (
    clauses[at]?.endedBy === 'comma' &&
    next !== undefined &&
    next.startsLine &&
    next.zone !== 'list'
  );
}

function isCutOff(clauses: readonly Clause[]): boolean {
  if (lacksLastLine(clauses)) return true;
  return clauses.some((clause, at) => {
    if (!isRead(clause)) return false;
    if (clause.endedBy === 'ellipsis') return true;
    if (
      clause.zone === 'list' &&
      (clause.isUnbalanced || hasRole(clause, 'placeholder'))
    )
      return true;
    const next = clauses[at + 1];
    if (next && warnsOfNothing(clause, next)) return true;
    if (!next) return endsTextEarly(clause, clauses);
    return (
      clause.zone === 'list' &&
      (next.zone !== 'list' || clause.endedBy === 'stop') &&
      endsListEarly(clause)
    );
  });
}

/** "May contain traces." */
function warnsOfNothing(clause: Clause, next: Clause): boolean {
  return (
    clause.opener === 'mayContain' &&
    clause.foods === 0 &&
    next.opener === 'traces' &&
    (next.endedBy === 'stop' || next.endedBy === 'end') &&
    next.terms.every(({ entry }) => entry.role === 'of')
  );
}

/** The list stops at "and" or at "2% or less of:", and something else follows. */
function endsListEarly(clause: Clause): boolean {
  if (clause.endedBy === 'colon') return hasRole(clause, 'minor');
  const last = clause.terms.at(-1);
  const isConjunction =
    last?.entry.role === 'and' ||
    (last?.entry.role === 'or' && !last.token.sign);
  return clause.foods > 0 && isConjunction;
}

function endsTextEarly(clause: Clause, clauses: readonly Clause[]): boolean {
  const { endedBy, terms, opener, zone } = clause;
  const previous = clauses.at(-2);
  const last = terms.at(-1);
  if (endedBy === 'comma' || endedBy === 'colon') return true;
  if (!last) {
    const isStatement = opener === 'contains' || opener === 'mayContain';
    return (
      endedBy === 'end' &&
      (opener === 'heading' || (isStatement && previous?.zone !== 'traces'))
    );
  }
  if (EXPECTS_MORE.includes(last.entry.role)) return endedBy !== 'close';
  if (endedBy !== 'end' || zone !== 'list' || previous?.endedBy !== 'comma')
    return false;
  if (
    terms.length === 1 &&
    /^[a-z]$/.test(last.token.text) &&
    last.rest.length === 0
  )
    return !clauses.some(namesVitamin);
  return previous.foods > 0 && lacksNoun(terms);
}

function namesVitamin({ terms }: Clause): boolean {
  return terms.some(({ token }) => token.text.startsWith('vit'));
}

/** "Salt, natural" lacks its noun, but "salt, *organic" is a footnote. */
function lacksNoun(terms: readonly Term[]): boolean {
  return terms.every(
    (term) =>
      term.entry.role === 'qualifier' &&
      term.gap !== 'footnote' &&
      precedesNoun(term),
  );
}

/** German and Dutch inflect an adjective before its noun, and not in "Äpfel, getrocknet". */
function precedesNoun({ language, token, sense }: Term): boolean {
  if (!language.compounding) return language.head === 'last';
  return !sense?.english || /e[rs]?$/.test(token.text);
}
