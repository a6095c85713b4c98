import { splitMisreadCompound } from '../../lexicon/compounds';
import { entriesOfWord, longestName, wordHasRole } from '../../lexicon/names';
import { findMisread, findMisspelt } from '../../lexicon/slips';
import type { Vocabulary, Word } from '../../lexicon/vocabulary';
import type { Token } from './term';

const WORD_WITH_AMOUNT = /^[\d.,]*([a-z]{3,}|kj)\d*$/;
const MENDABLE = /^[ -~]{3,30}$/;

/** The words that an unknown one was meant to be. */
export function guess(
  { text, word }: Token,
  vocabulary: Vocabulary,
  isLast: boolean,
): Word[] | null {
  if (word || !MENDABLE.test(text)) return null;
  const numbered = splitNumberedName(text, vocabulary);
  if (numbered) return numbered;
  const misread =
    findMisread(text, vocabulary) ?? findBesideAmount(text, vocabulary);
  const mended = misread ? [misread] : splitRunTogether(text, vocabulary);
  if (mended) return mended;
  const misspelt = findMisspelt(text, vocabulary);
  if (!misspelt) return splitMisreadCompound(text, vocabulary);
  // A last word that lacks its last letter shows a cut-off text, not a slip.
  return isLast && misspelt.text.startsWith(text) ? null : [misspelt];
}

/** "Red40". */
function splitNumberedName(
  text: string,
  vocabulary: Vocabulary,
): Word[] | null {
  const cut = text.search(/\d+$/);
  const name = cut > 0 ? vocabulary.find(text.slice(0, cut)) : null;
  const number = name && vocabulary.find(text.slice(cut));
  return name && number && longestName([{ word: name }, { word: number }], 0, 2)
    ? [name, number]
    : null;
}

function findBesideAmount(text: string, vocabulary: Vocabulary): Word | null {
  const letters = WORD_WITH_AMOUNT.exec(text)?.[1];
  return letters && letters !== text ? vocabulary.find(letters) : null;
}

/**
 * Parts two words that lost their space: "citricacid", "wheatflour", "dolive". Any two words
 * would not do, since a yellowtail is neither yellow nor a tail.
 */
function splitRunTogether(text: string, vocabulary: Vocabulary): Word[] | null {
  for (let cut = text.length - 3; cut > 0; cut--) {
    const first = vocabulary.listed.has(text.slice(0, cut))
      ? vocabulary.find(text.slice(0, cut))
      : null;
    const second = first && vocabulary.find(text.slice(cut));
    if (!first || !second) continue;
    if (
      longestName([{ word: first }, { word: second }], 0, 2) ||
      (cut > 2 &&
        first.sense &&
        wordHasRole(
          second,
          'form',
          'preparation',
          'additive',
          'pantry',
          'class',
        )) ||
      (text.length - cut > 3 &&
        wordHasRole(first, 'of', 'and') &&
        entriesOfWord(second).some((entry) => entry.isFood))
    ) {
      return [first, second];
    }
  }
  return null;
}
