import { remembered } from '../remembered';
import { namesOf } from './notation';
import type { Vocabulary, Word } from './vocabulary';

const companyIn = remembered((vocabulary: Vocabulary) => {
  const alone: string[] = [];
  const after = new Map<string, string[]>();
  const before = new Map<string, string[]>();
  for (const phrase of namesOf(vocabulary.language.everyday ?? '')) {
    const [firsts = [], seconds] = phrase
      .split(' ')
      .map((slot) => slot.split('/'));
    if (seconds) {
      pair(after, firsts, seconds);
      pair(before, seconds, firsts);
    } else alone.push(...firsts);
  }
  return { alone, after, before };
});

function pair(
  company: Map<string, string[]>,
  words: string[],
  partners: string[],
): void {
  for (const word of words)
    company.set(word, company.get(word)?.concat(partners) ?? partners);
}

export function everydayWordsAlone(vocabulary: Vocabulary): string[] {
  return companyIn(vocabulary).alone;
}

/** The words that labels commonly have on one side of a word. */
export function everydayWordsBeside(
  word: Word | null | undefined,
  side: 'before' | 'after',
  vocabulary: Vocabulary,
): string[] {
  if (!word) return [];
  const company = companyIn(vocabulary)[side];
  for (const stem of vocabulary.stemsOf(word.text)) {
    const partners = company.get(stem);
    if (partners) return partners;
  }
  return [];
}
