import { remembered } from '../remembered';
import type { Role } from './entry';
import type { Language } from './language';
import { entriesOfWord, isRiskyWord } from './names';
import { findMisread } from './slips';
import type { Vocabulary, Word } from './vocabulary';

const SHORTEST_PART = 4;
const LONGEST_WORD = 60;
const RECENT_SPLITS = 1000;
/** Small words that would turn up by chance inside longer ones. */
const NEVER_A_PART = new Set<Role>([
  'and',
  'or',
  'of',
  'with',
  'article',
  'but',
  'no',
  'freeFrom',
  'prose',
  'unit',
  'number',
  'maker',
  'serving',
  'print',
  'nutrition',
  'mayContain',
]);

interface Search {
  text: string;
  vocabulary: Vocabulary;
  rules: NonNullable<Language['compounding']>;
  mayBeMisread: boolean;
  /** The best split of the rest, for each place that has been tried. */
  found: (Split | null)[];
}

interface Split {
  parts: Word[];
  /** How many of the parts have a kind. */
  risks: number;
}

/** A word is split to tell its language, and then again to read it. */
const recentSplitsIn = remembered<Vocabulary, Map<string, Word[] | null>>(
  () => new Map(),
);

/** Splits "magermilchpulver" into its words: as few as possible, and then the riskier reading. */
export function splitCompound(
  text: string,
  vocabulary: Vocabulary,
): Word[] | null {
  if (!vocabulary.language.compounding) return null;
  const recent = recentSplitsIn(vocabulary);
  let parts = recent.get(text);
  if (parts === undefined) {
    if (recent.size === RECENT_SPLITS) recent.clear();
    parts = split(text, vocabulary, false);
    recent.set(text, parts);
  }
  return parts;
}

/** The compound that an unknown word looks like on camera: "magermilchpuiver". */
export function splitMisreadCompound(
  text: string,
  vocabulary: Vocabulary,
): Word[] | null {
  return split(text, vocabulary, true);
}

function split(
  spelling: string,
  vocabulary: Vocabulary,
  mayBeMisread: boolean,
): Word[] | null {
  const rules = vocabulary.language.compounding;
  if (!rules || spelling.length > LONGEST_WORD) return null;
  const text = vocabulary.respell(spelling);
  return (
    splitFrom(0, { text, vocabulary, rules, mayBeMisread, found: [] })?.parts ??
    null
  );
}

function splitFrom(start: number, search: Search): Split | null {
  const { text, found } = search;
  if (start === text.length) return { parts: [], risks: 0 };
  let best = found[start];
  if (best !== undefined) return best;
  best = null;
  for (const end of endsFrom(start, search)) {
    const part = partAt(start, end, search);
    if (!part) continue;
    const risk = isRiskyWord(part) ? 1 : 0;
    for (const joint of ['', ...jointsAfter(start, end, search)]) {
      const rest = splitFrom(end + joint.length, search);
      const whole = rest && {
        parts: [part, ...rest.parts],
        risks: risk + rest.risks,
      };
      if (whole && (!best || isBetter(whole, best))) best = whole;
    }
  }
  found[start] = best;
  return best;
}

/** For the first letters of a word, the lengths of the listed words that start so, longest first. */
const lengthsByStart = remembered((vocabulary: Vocabulary) => {
  const lengths = new Map<string, number[]>();
  for (const text of vocabulary.listed.keys()) {
    const start = text.slice(0, SHORTEST_PART);
    const known = lengths.get(start) ?? [];
    if (!known.includes(text.length))
      lengths.set(
        start,
        [...known, text.length].sort((a, b) => b - a),
      );
  }
  return lengths;
});

/** Where a part could end. A misread first part may start unlike any listed word. */
function endsFrom(
  start: number,
  { text, vocabulary, mayBeMisread }: Search,
): number[] {
  const lengths =
    mayBeMisread && start === 0
      ? Array.from(text, (_, at) => text.length - at).filter(
          (length) => length >= SHORTEST_PART,
        )
      : lengthsByStart(vocabulary).get(
          text.slice(start, start + SHORTEST_PART),
        );
  const ends = [text.length];
  for (const length of [...(lengths ?? []), 3, 2]) {
    if (start + length < text.length) ends.push(start + length);
  }
  return ends;
}

const shortPartsOf = remembered(
  ({ shortParts }: Search['rules']) => new Set(shortParts),
);

function partAt(
  start: number,
  end: number,
  { text, vocabulary, rules, mayBeMisread }: Search,
): Word | null {
  const letters = text.slice(start, end);
  if (end - start < SHORTEST_PART && !shortPartsOf(rules).has(letters))
    return null;
  // Only the last part can be inflected.
  let word =
    end === text.length || vocabulary.listed.has(letters)
      ? vocabulary.find(letters)
      : null;
  if (mayBeMisread) word ??= findMisread(letters, vocabulary);
  return entriesOfWord(word).some((entry) => !NEVER_A_PART.has(entry.role))
    ? word
    : null;
}

/** A listed word is never a shorter one and a joint: "Eisen" is iron, and holds no "Eis". */
function jointsAfter(
  start: number,
  end: number,
  { text, vocabulary, rules }: Search,
): string[] {
  return rules.joints.filter(
    (joint) =>
      text.startsWith(joint, end) &&
      end + joint.length < text.length &&
      !vocabulary.listed.get(text.slice(start, end) + joint)?.sense,
  );
}

function isBetter(split: Split, other: Split): boolean {
  return split.parts.length === other.parts.length
    ? split.risks > other.risks
    : split.parts.length < other.parts.length;
}
