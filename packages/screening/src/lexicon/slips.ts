import { remembered } from '../remembered';
import type { Role } from './entry';
import { entriesOfWord } from './names';
import type { Vocabulary, Word } from './vocabulary';

/** Characters that a camera mistakes for one another, each with the one that stands for them all. */
const SHAPES = Object.entries({
  0: 'o',
  1: 'i',
  l: 'i',
  5: 's',
  8: 'b',
  q: 'g',
  rn: 'm',
  vv: 'w',
  v: 'u',
});
const SHORTEST_MISREAD = 3;
/** In a shorter word, one letter's difference is too often another real word. */
const SHORTEST_MISSPELT = 8;
const LONGEST_EDGE = 3;
/** What a wrong encoding leaves of a letter with an accent. */
const LOST_LETTER = /[?\ufffd]/;
const ACCENTED_LETTERS = ['a', 'c', 'e', 'i', 'n', 'o', 'u', 'oe', 'ss'];
const MOST_LOST_LETTERS = 3;
/** A guess must never be what sets words aside. */
const NEVER_GUESSED = new Set<Role>([
  'no',
  'not',
  'free',
  'freeFrom',
  'maker',
  'serving',
  'print',
  'prose',
]);

function shapeOf(text: string): string {
  let shape = text;
  for (const pair of SHAPES)
    if (shape.includes(pair[0])) shape = shape.replaceAll(pair[0], pair[1]);
  return shape;
}

/**
 * One slip leaves either a word's first or its last letters as they were. Each key packs the
 * letters of one edge with a length.
 */
function edgeKeys(text: string, length: number): [number, number] {
  const edge = Math.min(Math.max(Math.floor(length / 2) - 1, 1), LONGEST_EDGE);
  let start = length;
  let end = -length;
  for (let at = 0; at < edge; at++) {
    start = start * 128 + text.charCodeAt(at);
    end = end * 128 - text.charCodeAt(text.length - 1 - at);
  }
  return [start, end];
}

function file<Key>(index: Map<Key, string[]>, key: Key, text: string): void {
  const texts = index.get(key);
  if (texts) texts.push(text);
  else index.set(key, [text]);
}

const wordsByShape = remembered((vocabulary: Vocabulary) => {
  const texts = [...vocabulary.listed.keys()].filter(
    (text) => !/\d/.test(text),
  );
  const shapes = shapeOf(texts.join(' ')).split(' ');
  const index = new Map<string, string[]>();
  texts.forEach((text, at) => file(index, shapes[at] ?? '', text));
  return index;
});

const wordsByEdge = remembered((vocabulary: Vocabulary) => {
  const index = new Map<number, string[]>();
  for (const text of vocabulary.listed.keys()) {
    for (const key of edgeKeys(text, text.length)) file(index, key, text);
  }
  return index;
});

const wordsByInitial = remembered((vocabulary: Vocabulary) => {
  const index = new Map<string, string[]>();
  for (const text of vocabulary.listed.keys())
    file(index, text.charAt(0), text);
  return index;
});

/** Whether one letter added, dropped, changed or swapped with the next makes the two the same. */
export function differByOneSlip(a: string, b: string): boolean {
  let endA = a.length;
  let endB = b.length;
  if (Math.abs(endA - endB) > 1) return false;
  let start = 0;
  while (
    start < endA &&
    start < endB &&
    a.charCodeAt(start) === b.charCodeAt(start)
  )
    start++;
  while (
    endA > start &&
    endB > start &&
    a.charCodeAt(endA - 1) === b.charCodeAt(endB - 1)
  ) {
    endA--;
    endB--;
  }
  if (endA - start <= 1 && endB - start <= 1) return true;
  return (
    endA - start === 2 &&
    endB === endA &&
    a[start] === b[start + 1] &&
    a[start + 1] === b[start]
  );
}

/** The word that the candidates agree on. "Sulfote" could be two things, so it stays unread. */
function onlyMeaning(
  candidates: string[],
  vocabulary: Vocabulary,
): Word | null {
  if (candidates.length === 0) return null;
  const words = candidates.map((text) => vocabulary.find(text));
  const first = words[0] ?? null;
  return words.every(
    (word) => word === first || (word?.sense && word.sense === first?.sense),
  )
    ? first
    : null;
}

export function onlyGuess(
  candidates: string[],
  vocabulary: Vocabulary,
): Word | null {
  const word = onlyMeaning(candidates, vocabulary);
  return entriesOfWord(word).some((entry) => NEVER_GUESSED.has(entry.role))
    ? null
    : word;
}

/** The word that an unknown one looks like on camera: "m1lk", "lodised". */
export function findMisread(text: string, vocabulary: Vocabulary): Word | null {
  if (text.length < SHORTEST_MISREAD) return null;
  const byShape = wordsByShape(vocabulary);
  for (const stem of vocabulary.stemsOf(text)) {
    const candidates = byShape.get(shapeOf(stem));
    if (candidates) return onlyMeaning(candidates, vocabulary);
  }
  return null;
}

/** The one long word that an unknown one is a single letter away from. */
export function findMisspelt(
  text: string,
  vocabulary: Vocabulary,
): Word | null {
  if (text.length < SHORTEST_MISSPELT - 1) return null;
  const candidates = wordsOneSlipFrom(text, vocabulary, SHORTEST_MISSPELT);
  return onlyGuess(candidates, vocabulary);
}

/** The listed words that an unknown one is a single letter away from. */
export function wordsOneSlipFrom(
  text: string,
  vocabulary: Vocabulary,
  shortest = 0,
): string[] {
  const byEdge = wordsByEdge(vocabulary);
  const near: string[] = [];
  for (const stem of vocabulary.stemsOf(text)) {
    for (let length = stem.length - 1; length <= stem.length + 1; length++) {
      if (Math.max(stem.length, length) < shortest) continue;
      for (const key of edgeKeys(stem, length)) {
        for (const listed of byEdge.get(key) ?? [])
          if (differByOneSlip(stem, listed)) near.push(listed);
      }
    }
  }
  return near;
}

/** The word whose accented letters were lost: "cr?me". */
export function findMisencoded(
  text: string,
  vocabulary: Vocabulary,
): Word | null {
  const [start = '', ...rest] = text.split(LOST_LETTER);
  if (
    rest.length === 0 ||
    rest.length > Math.min(MOST_LOST_LETTERS, text.length / 2)
  )
    return null;
  const spellings = rest.reduce(
    (starts, part) =>
      starts.flatMap((letters) =>
        ACCENTED_LETTERS.map((lost) => letters + lost + part),
      ),
    [start],
  );
  return onlyGuess(
    spellings.filter((spelling) => vocabulary.find(spelling)),
    vocabulary,
  );
}

/** Whether a word is also how the name of a food or its form starts: "sun", "extra". */
export function startsLongerNoun(
  text: string,
  vocabulary: Vocabulary,
): boolean {
  return (wordsByInitial(vocabulary).get(text.charAt(0)) ?? []).some(
    (listed) =>
      listed.startsWith(text) &&
      listed !== text &&
      entriesOfWord(vocabulary.find(listed)).some(
        ({ id, role }) => id !== '' && role !== 'qualifier',
      ),
  );
}
