import { itemAt } from '../../item-at';
import {
  everydayWordsAlone,
  everydayWordsBeside,
} from '../../lexicon/everyday-words';
import { english } from '../../lexicon/languages/en';
import { OTHER_LANGUAGE_CUES } from '../../lexicon/languages/other';
import { isRiskyWord, wordHasRole } from '../../lexicon/names';
import {
  differByOneSlip,
  onlyGuess,
  wordsOneSlipFrom,
} from '../../lexicon/slips';
import {
  vocabularyOf,
  type Vocabulary,
  type Word,
} from '../../lexicon/vocabulary';
import type { Token } from './term';

const MENDABLE = /^[a-z][a-z\d]{1,15}$/;
/** With no neighbour to vouch for it, a shorter word could be anything. */
const SHORTEST_ALONE = 5;

/** Mends a slip in a short word, where it makes an everyday phrase: "onion powdr", "citric acio". */
export function guessEveryday(
  tokens: readonly Token[],
  at: number,
  vocabulary: Vocabulary,
): Word[] | null {
  const token = tokens[at];
  if (!vocabulary.language.everyday || !token || token.word) return null;
  const { text } = token;
  if (!MENDABLE.test(text) || OTHER_LANGUAGE_CUES.has(text)) return null;
  const [before, after] = [itemAt(tokens, at - 1), tokens[at + 1]];
  const stems = vocabulary.stemsOf(text);
  const isNear = (word: string) =>
    stems.some((stem) => differByOneSlip(stem, word));

  const following = everydayWordsBeside(
    neighbourOf(tokens, at, -1),
    'after',
    vocabulary,
  ).filter(isNear);
  const leading = everydayWordsBeside(
    neighbourOf(tokens, at, 1),
    'before',
    vocabulary,
  ).filter(isNear);
  const alone =
    text.length >= SHORTEST_ALONE
      ? everydayWordsAlone(vocabulary).filter(isNear)
      : [];
  const paired = [...following, ...leading];
  const word = onlyGuess(paired.length > 0 ? paired : alone, vocabulary);
  if (!word) return null;

  // A photo's edge can take whole ingredients with a word's first or last letter.
  const lacksEnd =
    word.text.startsWith(text) && leading.length === 0 && !after?.sign;
  const lacksStart =
    word.text.endsWith(text) && following.length === 0 && !before?.sign;
  return lacksEnd ||
    lacksStart ||
    isRiskyInEnglish(text) ||
    hasRiskyRival(text, word, vocabulary)
    ? null
    : [word];
}

/** The word on one side, past the link of "farine de blé". */
function neighbourOf(
  tokens: readonly Token[],
  at: number,
  step: 1 | -1,
): Word | null | undefined {
  const word = itemAt(tokens, at + step)?.word;
  return tokens[at]?.language.head === 'first' &&
    wordHasRole(word, 'of', 'with', 'article')
    ? itemAt(tokens, at + 2 * step)?.word
    : word;
}

/** "Rie flour" is no nearer to rice than to rye. */
function hasRiskyRival(
  text: string,
  word: Word,
  vocabulary: Vocabulary,
): boolean {
  return wordsOneSlipFrom(text, vocabulary).some((listed) => {
    const rival = vocabulary.find(listed);
    return rival?.sense !== word.sense && isRiskyWord(rival);
  });
}

/** The "ham" of a French list is no slip of a French word. */
function isRiskyInEnglish(text: string): boolean {
  return isRiskyWord(vocabularyOf(english).find(text));
}
