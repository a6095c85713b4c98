import { uniq } from 'es-toolkit';
import { prefixKeys, searchWords } from './search-keys';

const MAX_WORDS_READ = 4;

export interface IndexQuery {
  keys: string[];
  /** Takes a product's search words, each after a space. */
  matches: (line: string) => boolean;
}

/** The ways to look for what a shopper typed, the likelier first. None if it has no words. */
export function queriesFor(text: string): IndexQuery[] {
  // Packs say "Mac & Cheese" as often as "Mac and Cheese".
  const words = searchWords(text).filter(
    (word, at) => at === 0 || word !== 'and',
  );
  return words.length > 0 ? [everyWord(words), otherwiseSpaced(words)] : [];
}

function everyWord(words: string[]): IndexQuery {
  const beginnings = words.map((word) => ` ${word}`);
  return {
    // Longer words are rarer, so their pages are the likeliest to hold every match.
    keys: words
      .toSorted((a, b) => b.length - a.length)
      .slice(0, MAX_WORDS_READ)
      .flatMap((word) => prefixKeys(word).slice(-1)),
    matches: (line) => beginnings.every((start) => line.includes(start)),
  };
}

/** Finds "Oatmilk" from "oat milk", and "Oat Milk" from "oatmilk". */
function otherwiseSpaced(words: string[]): IndexQuery {
  const joined = words.join('');
  const pattern = new RegExp(` ${[...joined].join(' ?')}`);
  const keys = prefixKeys(joined);
  return {
    keys: uniq([...keys.slice(1, 2), ...keys.slice(-1)]),
    matches: (line) => pattern.test(line),
  };
}
