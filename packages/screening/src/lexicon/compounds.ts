import type { Role } from './entry';
import { entriesOfWord } from './names';
import { findMisread } from './slips';
import type { Vocabulary, Word } from './vocabulary';

const SHORTEST_PART = 4;
const LONGEST_WORD = 60;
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

interface Split {
  parts: Word[];
  /** How many of the parts have a kind. */
  risks: number;
}

/** Splits "magermilchpulver" into its words: as few as possible, and then the riskier reading. */
export function splitCompound(
  text: string,
  vocabulary: Vocabulary,
): Word[] | null {
  return splitWith(text, vocabulary, (letters, isLast) =>
    isLast || vocabulary.listed.has(letters) ? vocabulary.find(letters) : null,
  );
}

/** The compound that an unknown word looks like on camera: "magermilchpuiver". */
export function splitMisreadCompound(
  text: string,
  vocabulary: Vocabulary,
): Word[] | null {
  return splitWith(
    text,
    vocabulary,
    (letters) => vocabulary.find(letters) ?? findMisread(letters, vocabulary),
  );
}

function splitWith(
  spelling: string,
  vocabulary: Vocabulary,
  findPart: (letters: string, isLast: boolean) => Word | null,
): Word[] | null {
  const rules = vocabulary.language.compounding;
  if (!rules || spelling.length > LONGEST_WORD) return null;
  const text = vocabulary.respell(spelling);
  const splitsFrom = new Map<number, Split | null>([
    [text.length, { parts: [], risks: 0 }],
  ]);

  const partAt = (start: number, end: number): Word | null => {
    const letters = text.slice(start, end);
    if (letters.length < SHORTEST_PART && !rules.shortParts.includes(letters))
      return null;
    const word = findPart(letters, end === text.length);
    const entries = entriesOfWord(word);
    return entries.some((entry) => !NEVER_A_PART.has(entry.role)) ? word : null;
  };

  // A listed word is never a shorter one and a joint: "Eisen" is iron, and holds no "Eis".
  const jointsAfter = (start: number, end: number): string[] =>
    rules.joints.filter(
      (joint) =>
        text.startsWith(joint, end) &&
        end + joint.length < text.length &&
        !vocabulary.listed.get(text.slice(start, end) + joint)?.sense,
    );

  const splitFrom = (start: number): Split | null => {
    let best = splitsFrom.get(start);
    if (best !== undefined) return best;
    best = null;
    for (let end = text.length; end > start + 1; end--) {
      const part = partAt(start, end);
      if (!part) continue;
      const risk = entriesOfWord(part).some((entry) => entry.hasKinds) ? 1 : 0;
      for (const joint of ['', ...jointsAfter(start, end)]) {
        const rest = splitFrom(end + joint.length);
        const split = rest && {
          parts: [part, ...rest.parts],
          risks: risk + rest.risks,
        };
        if (split && (!best || isBetter(split, best))) best = split;
      }
    }
    splitsFrom.set(start, best);
    return best;
  };

  return splitFrom(0)?.parts ?? null;
}

function isBetter(split: Split, other: Split): boolean {
  return split.parts.length === other.parts.length
    ? split.risks > other.risks
    : split.parts.length < other.parts.length;
}
