import { itemAt } from '../item-at';
import type { Role } from '../lexicon/entry';
import { entriesOf } from '../lexicon/names';
import type { Span } from '../screening';
import type { Clause } from './structure/clause';
import type { Term } from './words/term';

function isNamePart({ entry }: Term): boolean {
  return (
    entry.id !== '' ||
    entry.role === 'unknown' ||
    entry.role === 'qualifier' ||
    entry.role === 'no' ||
    entry.role === 'not' ||
    entry.role === 'free'
  );
}

/** A clause without the amounts and connectives at its edges. */
export function spanOf({ terms }: Clause): Span {
  const span = { start: 0, end: 0 };
  for (const term of terms) {
    if (!isNamePart(term)) continue;
    if (span.end === 0) span.start = term.start;
    span.end = term.end;
  }
  return span;
}

/** Each run of unknown words in a clause. */
export function unreadSpansOf({ terms }: Clause): Span[] {
  const spans: Span[] = [];
  let run: Span | null = null;
  for (const { entry, start, end } of terms) {
    if (entry.role !== 'unknown') run = null;
    else if (run) run.end = end;
    else spans.push((run = { start, end }));
  }
  return spans;
}

/** Foreign terms in English words and order: "lait écrémé en poudre" is "skimmed milk powder". */
export function inEnglish(terms: readonly Term[]): string | null {
  const language = terms[0]?.language;
  if (!language || language.code === 'en') return null;
  return language.head === 'last' ? wordForWord(terms) : phraseByPhrase(terms);
}

function phraseByPhrase(terms: readonly Term[]): string {
  const end = terms.findIndex(
    ({ entry }) => entry.role === 'and' || entry.role === 'or',
  );
  if (end < 0) return headLast(terms);
  return [headLast(terms.slice(0, end)), phraseByPhrase(terms.slice(end + 1))]
    .filter(Boolean)
    .join(` ${terms[end]?.entry.role} `);
}

/** Whether all of a term's English is of these roles. "Cow's milk" only starts with an adjective. */
function isOnly({ sense }: Term, ...roles: Role[]): boolean {
  return (
    sense !== null &&
    entriesOf(sense).every(({ id, role }) => id === '' || roles.includes(role))
  );
}

/** Both languages put the closest word next to the head, so each order mirrors the other. */
function headLast(phrase: readonly Term[]): string {
  const adjectives: string[] = [];
  const nouns: string[] = [];
  const preparations: string[] = [];
  phrase.forEach((term, at) => {
    const { role, id, traits } = term.entry;
    const english = term.sense?.english.replace(/ of$| or a .*/, '');
    const before = itemAt(phrase, at - 1)?.entry.role;
    if (!english || before === 'no') return;
    if (before === 'not') adjectives.unshift(`non-${english}`);
    else if (isOnly(term, 'qualifier', 'origin') && !traits.imitates)
      adjectives.unshift(english);
    else if (isOnly(term, 'preparation')) preparations.unshift(english);
    else if (role === 'qualifier' && english.startsWith(`${id} `)) {
      // "Vanilla" goes inside "natural flavor".
      adjectives.unshift(id);
      nouns.unshift(english.slice(id.length + 1));
    } else nouns.unshift(english);
  });
  return [...new Set([...adjectives, ...nouns, ...preparations])].join(' ');
}

const LINKS: Partial<Record<Role, string>> = {
  and: 'and',
  or: 'or',
  of: 'from',
  with: 'with',
};

/** German and Dutch have the English order, but for a late adjective: "Mandeln geröstet". */
function wordForWord(terms: readonly Term[]): string {
  const words: string[] = [];
  let link: string | undefined;
  let adjectivesEnd = 0;
  for (const term of terms) {
    const { sense, entry, sourcing, denied } = term;
    if (!sense || denied) continue;
    if (!sense.english) {
      link = LINKS[entry.role] ?? link;
      continue;
    }
    if (link && words.length > 0) adjectivesEnd = words.push(link);
    link = undefined;
    // A stated source settles "protein or egg white".
    const english = sourcing.source
      ? sense.english.replace(/ or .*/, '')
      : sense.english;
    if (
      isOnly(term, 'qualifier') &&
      !entry.traits.imitates &&
      english.length > 1
    )
      words.splice(adjectivesEnd++, 0, english);
    else words.push(english);
  }
  return words.join(' ');
}
