import type { Word } from '../../lexicon/vocabulary';

const SLOT_BITS = 13;
const SCATTER = 0x9e3779b1;

// The English word that each slot last held, with its key.
const keys = new Float64Array(2 ** SLOT_BITS);
const words = Array.from(keys, (): Word | null => null);

function slotOf(key: number): number {
  return Math.imul(key, SCATTER) >>> (32 - SLOT_BITS);
}

/**
 * A word of plain letters, by its key: those letters read as the digits of one number. That
 * spares cutting each word from its text and hashing it.
 */
export function recallWord(key: number): Word | null {
  const slot = slotOf(key);
  return keys[slot] === key ? (words[slot] ?? null) : null;
}

export function keepWord(key: number, word: Word | null): void {
  // Beyond eleven letters a number is rounded, and two words could share it.
  if (word === null || !Number.isSafeInteger(key)) return;
  const slot = slotOf(key);
  keys[slot] = key;
  words[slot] = word;
}
