import type { Span } from '../screening';
import type { Clause } from './clause';
import type { Term } from './terms';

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
  const phrases: Term[][] = [[]];
  for (const term of terms) {
    if (term.entry.role === 'and' || term.entry.role === 'or') phrases.push([]);
    else if (term.sense?.english && !term.denied) phrases.at(-1)?.push(term);
  }
  return phrases
    .filter((phrase) => phrase.length > 0)
    .map((phrase) =>
      (language.head === 'first' ? headLast(phrase) : phrase)
        .map((term) => term.sense?.english)
        .join(' '),
    )
    .join(', ');
}

function headLast(phrase: readonly Term[]): Term[] {
  const isAdjective = ({ entry }: Term) =>
    entry.role === 'qualifier' || entry.role === 'origin';
  const isPreparation = ({ entry }: Term) => entry.role === 'preparation';
  return [
    ...phrase.filter(isAdjective),
    ...phrase
      .filter((term) => !isAdjective(term) && !isPreparation(term))
      .reverse(),
    ...phrase.filter(isPreparation),
  ];
}
