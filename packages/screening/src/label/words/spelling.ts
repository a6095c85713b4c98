import { itemAt } from '../../item-at';
import { findAdditive } from '../../lexicon/additive-codes';
import { splitCompound } from '../../lexicon/compounds';
import { wordHasRole } from '../../lexicon/names';
import type { Vocabulary, Word } from '../../lexicon/vocabulary';
import { isNeighbourWord } from '../language/neighbour-languages';
import { guessEveryday } from './everyday-slips';
import { guess } from './guesses';
import { guessRomance, withoutStraySigns } from './romance-slips';
import { isWord, mendedTerm, type Term, type Token } from './term';

const CODE_PREFIXES = new Set(['e', 'ins', 'sin', 'el']);
const AMOUNT = /^[\d.,]+([a-z]*)$/;
const FEW_UNREAD = 6;
const FOREIGN_SHARE = 0.3;

/** Gives a token the vocabulary's word for it, or none. */
export function lookUp(token: Token, vocabulary: Vocabulary): Word | null {
  const { language } = vocabulary;
  if (token.language === language) return token.word;
  token.language = language;
  if (token.sign === null)
    token.word = vocabulary.findAccented(token.text, token.accented);
  return token.word;
}

/** Looks the tokens up, and mends what print and cameras break. */
export function spell(
  printed: readonly Term[],
  vocabulary: Vocabulary,
): readonly Term[] {
  printed.forEach((token) => lookUp(token, vocabulary));
  const tokens = withoutStraySigns(printed, vocabulary);
  const spelt: Term[] = [];
  const damage = { unread: 0, lastUnread: 0 };
  let copied = 0;
  for (let at = 0; at < tokens.length; at++) {
    const first = tokens[at];
    if (first === undefined || first.sign !== null) continue;
    if (!mayBeBroken(first) && !mayBeBroken(tokens[at + 1] ?? first)) continue;
    const start = at;
    const whole = rejoin(first, tokens, at, vocabulary);
    if (whole) at++;
    const token = whole ?? first;
    const words = isSettled(token, vocabulary)
      ? null
      : wordsMeantBy(token, tokens, at, vocabulary, damage);
    if (!whole && !words) continue;
    spelt.push(
      ...tokens.slice(copied, start),
      ...(words ? partsFor(token, words) : [token]),
    );
    copied = at + 1;
  }
  return copied === 0 ? tokens : spelt.concat(tokens.slice(copied));
}

/** How many words of a text could not be read so far, and where the last of them is. */
interface Damage {
  unread: number;
  lastUnread: number;
}

function wordsMeantBy(
  token: Token,
  tokens: readonly Token[],
  at: number,
  vocabulary: Vocabulary,
  damage: Damage,
): Word[] | null {
  const { unread, lastUnread } = damage;
  // Among so many unknown words, a near miss is chance and no slip.
  const mayGuess =
    unread < FEW_UNREAD || (unread < at * FOREIGN_SHARE && at - lastUnread > 2);
  const isRejoined = token !== tokens[at];
  const words =
    partsOf(token, vocabulary) ??
    (mayGuess && !isRejoined && !isNeighbourWord(token, vocabulary.language)
      ? (guess(token, vocabulary, at === tokens.length - 1) ??
        guessRomance(tokens, at, vocabulary) ??
        guessEveryday(tokens, at, vocabulary))
      : null);
  if (!words) {
    damage.unread++;
    damage.lastUnread = at;
  }
  return words;
}

function partsFor(token: Token, words: readonly Word[]): Term[] {
  return words.map((word, at) => {
    const part = mendedTerm(token.text, word, token);
    if (at > 0) part.gap = 'joined';
    return part;
  });
}

function mayBeBroken({ sign, word, gap, isNumeric }: Token): boolean {
  return (
    sign === null &&
    (word === null || word.sense === null || gap === 'hyphen' || isNumeric)
  );
}

/** A word that is listed only inside a longer name may still be a compound. */
function isSettled(token: Token, vocabulary: Vocabulary): boolean {
  if (token.word === null) return isAmount(token, vocabulary);
  return (
    token.word.sense !== null ||
    token.word.nextBits !== 0 ||
    !vocabulary.language.compounding
  );
}

/** "12", "7,4" or "30g". */
export function isAmount(
  { text, isNumeric }: Token,
  vocabulary: Vocabulary,
): boolean {
  if (!isNumeric) return false;
  const unit = text.length === 1 ? '' : AMOUNT.exec(text)?.[1];
  return (
    unit === '' ||
    (unit !== undefined && wordHasRole(vocabulary.find(unit), 'unit'))
  );
}

/** Makes one word of two tokens: "E 471", "pea-nuts", "malto dextrin". */
function rejoin(
  first: Token,
  tokens: readonly Token[],
  at: number,
  vocabulary: Vocabulary,
): Term | null {
  const second = tokens[at + 1];
  if (second === undefined || second.sign !== null) return null;
  const isCode = second.isNumeric && first.text.length <= 3;
  if (isCode ? !isSpacedCode(tokens, at) : !mayBeOneWord(first, second))
    return null;

  const text = first.text + second.text;
  const word = isCode ? findAdditive(text, vocabulary) : vocabulary.find(text);
  const whole = mendedTerm(text, word, first, second);
  if (whole.word?.sense) return whole;
  // "E 999" must stay whole even though no such additive exists, or it would pass as a number.
  if (isCode) return /^\d{3,4}$/.test(second.text) ? whole : null;
  return isBrokenCompound(first, second, vocabulary) ? whole : null;
}

/** "Sonnenblu-menöl": a line's end can fall inside one of a compound's words. */
function isBrokenCompound(
  first: Token,
  second: Token,
  vocabulary: Vocabulary,
): boolean {
  return (
    vocabulary.language.compounding !== undefined &&
    [first, second].some(
      ({ word, text }) => !word && !splitCompound(text, vocabulary),
    ) &&
    splitCompound(first.text + second.text, vocabulary) !== null
  );
}

function mayBeOneWord(first: Token, second: Token): boolean {
  // The "en" of Dutch "kokos- en melkpoeder" is no ending.
  if (second.gap === 'hyphen' && !wordHasRole(second.word, 'and')) return true;
  return (
    (first.word === null || second.word === null) &&
    isWord(first) &&
    isWord(second)
  );
}

/** "Vitamin E 120 mg" holds no E number. */
function isSpacedCode(tokens: readonly Token[], at: number): boolean {
  if (!CODE_PREFIXES.has(tokens[at]?.text ?? '')) return false;
  const after = tokens[at + 2];
  return (
    after?.sign !== 'unit' &&
    !wordHasRole(after?.word, 'unit') &&
    !itemAt(tokens, at - 1)?.text.startsWith('vit')
  );
}

function partsOf({ text }: Token, vocabulary: Vocabulary): Word[] | null {
  const additive = findAdditive(text, vocabulary);
  return additive ? [additive] : splitCompound(text, vocabulary);
}
