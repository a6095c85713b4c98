import { ROLE, type Role } from '../../lexicon/entry';
import { startsLongerNoun } from '../../lexicon/slips';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { hasRole, isOpenEnded, names, type Clause } from '../structure/clause';
import { isConjunction, isFiller, type Term } from '../words/term';

const EXPECTS_MORE: readonly Role[] = [
  'and',
  'or',
  'of',
  'with',
  'but',
  'minor',
];
const SMALL_WORDS: readonly Role[] = [
  'qualifier',
  'article',
  'prose',
  'unit',
  'origin',
];
const STARTS_OF_SALTS = 'sodium, disodium, potassium, ammonium';
const STARTS_OF_ALLERGENS =
  /(?:^|\b(?:and|or) )(?:pea|tree|shell|pine|brazil)$/;
const START_OF_A_WARNING = /^may(?: also)?(?: c\w*)?$/;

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

/** "And salt", "including rice and sugar", or a lone boast: "Made with whole grain oats". */
function lacksStart(clauses: readonly Clause[]): boolean {
  const [first] = clauses;
  if (first?.zone !== 'list') return false;
  const [term] = first.terms;
  return (
    (term && isConjunction(term) && /^\w/.test(term.text)) ||
    (clauses.length === 1 && term?.text === 'made') ||
    isOpenEnded(clauses)
  );
}

/** Whether the text shows that it holds only part of the list. */
export function isCutOff(clauses: readonly Clause[]): boolean {
  if (
    lacksStart(clauses) ||
    lacksLastLine(clauses) ||
    endsInsideWarning(clauses.at(-1)) ||
    endsAsSentenceStarts(clauses.at(-1))
  )
    return true;
  return clauses.some((clause, at) => {
    if (!isRead(clause)) return false;
    if (clause.endedBy === 'ellipsis') return true;
    if (clause.zone === 'list' && clause.isUnbalanced) return true;
    if (clause.zone !== 'traces' && hasRole(clause, ROLE.placeholder))
      return true;
    if (isHalfASalt(clause)) return true;
    const next = clauses[at + 1];
    if (!next) return endsTextEarly(clause, clauses);
    return (
      clause.zone === 'list' &&
      (next.zone !== 'list' || clause.endedBy === 'stop') &&
      endsListEarly(clause)
    );
  });
}

/** "Sodium" may have been sodium caseinate, except among a bracket's minerals. */
function isHalfASalt(clause: Clause): boolean {
  const { terms, zone, parent, children } = clause;
  return (
    terms.length === 1 &&
    terms[0]?.entry.role === 'additive' &&
    zone === 'list' &&
    !parent &&
    children.length === 0 &&
    names(clause, STARTS_OF_SALTS)
  );
}

/** "Keep cool. May con", "May contain milk, pea". */
function endsInsideWarning(last: Clause | undefined): boolean {
  if (last?.endedBy !== 'end' || last.zone === 'list') return false;
  const words = last.terms.map(({ text }) => text).join(' ');
  return (isRead(last) ? STARTS_OF_ALLERGENS : START_OF_A_WARNING).test(words);
}

/** "Made in a" and "This product" may have gone on to a warning. */
function endsAsSentenceStarts(last: Clause | undefined): boolean {
  if (last?.endedBy !== 'end' || last.foods + last.unknowns > 0) return false;
  const { terms, opener, zone, startsSentence } = last;
  if (terms.length === 0 || !startsSentence) return false;
  const endsWithArticle = terms.at(-1)?.entry.role === 'article';
  if (opener) return endsWithArticle && terms.length === 1;
  return endsWithArticle
    ? terms.at(-2)?.entry.role === 'with'
    : zone === 'list' &&
        hasRole(last, ROLE.prose) &&
        terms.every((term) => term.entry.role === 'prose' || isFiller(term));
}

/** The list stops at "and" or at "2% or less of:", and something else follows. */
function endsListEarly(clause: Clause): boolean {
  if (clause.endedBy === 'colon') return hasRole(clause, ROLE.minor);
  const last = clause.terms.at(-1);
  const isConjunction =
    last?.entry.role === 'and' || (last?.entry.role === 'or' && !last.sign);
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
  if (endedBy !== 'end') return false;
  // "Cinnamon ground" is a food's name, and no list.
  if (previous && isHalfAWord(last, terms.at(-2)))
    return last.text.length > 1 || !clauses.some(namesVitamin);
  if (zone !== 'list' || previous?.endedBy !== 'comma') return false;
  return (
    (clause.foods === 0 && hasRole(clause, ROLE.minor)) ||
    (previous.foods > 0 && lacksNoun(terms))
  );
}

/** A word that was cut can leave a shorter one: "vegetable short", "corn s". */
function isHalfAWord(
  { entry, text, rest, gap, language }: Term,
  before: Term | undefined,
): boolean {
  if (
    !SMALL_WORDS.includes(entry.role) ||
    rest.length > 0 ||
    gap === 'footnote' ||
    before?.entry.role === 'number' ||
    before?.entry.role === 'unit'
  )
    return false;
  // In other languages, an adjective can come last.
  const mayEndList = language.code !== 'en' && text.length > 2;
  return !mayEndList && startsLongerNoun(text, vocabularyOf(language));
}

function namesVitamin({ terms }: Clause): boolean {
  return terms.some(({ text }) => text.startsWith('vit'));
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
function precedesNoun({ language, text, sense }: Term): boolean {
  if (!language.compounding) return language.head === 'last';
  return !sense?.english || /e[rs]?$/.test(text);
}
