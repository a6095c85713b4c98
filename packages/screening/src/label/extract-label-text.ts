import type { Span } from '../screening';
import { readLabel, type LabelReading } from './read-label';
import type { Term } from './words/term';

const BLANKS = /(-?)\s+/g;

/**
 * Trims what a camera read off a pack to the list and its allergen statements, with wrapped lines
 * rejoined. The text comes back whole if it has no list, or if trimming could sway a verdict.
 */
export function extractLabelText(rawText: string): string {
  const reading = readLabel(rawText);
  if (reading.problem && reading.problem !== 'cut_off') return rawText;
  const trimmed = keptSpans(reading)
    .map((span) => unwrap(reading, span))
    .map((part, at, parts) =>
      at === parts.length - 1 ? part : part.replace(/[.,;]?$/, '.'),
    )
    .join('\n');
  return gistOf(readLabel(trimmed)) === gistOf(reading) ? trimmed : rawText;
}

function keptSpans({ text, clauses, mentions }: LabelReading): Span[] {
  const mentioning = new Set(mentions.map(({ clause }) => clause));
  const isKept = clauses.map(
    ({ zone }) => zone !== 'print' && zone !== 'aside',
  );
  // Print that names a food is kept from its opening words, which are what mark it as print.
  let isNeeded = false;
  for (const [at, clause] of [...clauses.entries()].reverse()) {
    isNeeded = !isKept[at] && (isNeeded || mentioning.has(clause));
    const next = clauses[at + 1];
    const leadsIn = clause.endedBy === 'opener' && next?.opener === 'traces';
    if (isNeeded || leadsIn) isKept[at] = true;
    if (clause.opener) isNeeded = false;
  }

  const spans: Span[] = [];
  clauses.forEach(({ start }, at) => {
    if (!isKept[at]) return;
    const end = clauses[at + 1]?.start ?? text.length;
    const previous = spans.at(-1);
    if (previous?.end === start) previous.end = end;
    else spans.push({ start, end });
  });
  return spans;
}

function unwrap({ text, clauses }: LabelReading, { start, end }: Span): string {
  const inSpan = clauses.filter(
    (clause) => clause.start >= start && clause.start < end,
  );
  const itemStarts = new Set(
    inSpan
      .filter((_, at) => inSpan[at - 1]?.endedBy === 'break')
      .map((clause) => clause.start),
  );
  const splitWords = inSpan
    .flatMap(({ terms }) => terms.map((term) => firstWordOf(term, text)))
    .filter((word) => text.slice(word.start, word.end).includes('\n'));
  return text
    .slice(start, end)
    .trimEnd()
    .replace(BLANKS, (blanks, hyphen: string, offset: number) => {
      if (!blanks.includes('\n')) return blanks;
      const at = start + offset;
      if (itemStarts.has(at + blanks.length)) return ', ';
      return splitWords.some((word) => word.start < at && at < word.end)
        ? ''
        : hyphen || ' ';
    });
}

function firstWordOf({ start, end, rest }: Term, text: string): Span {
  const word = text.slice(start, rest[0]?.start ?? end).replace(/[\s-]+$/, '');
  return { start, end: start + word.length };
}

/** All that a reading gives a verdict to go on. */
function gistOf({
  problem,
  mentions,
  unread,
  ingredients,
}: LabelReading): string {
  const meanings = mentions.map(({ kind, certainty, affects, clause }) => [
    kind,
    certainty,
    affects,
    clause.zone,
  ]);
  return JSON.stringify([problem, meanings, unread.length, ingredients.length]);
}
