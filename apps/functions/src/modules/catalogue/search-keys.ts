import { deburr, uniq } from 'es-toolkit';
import type { SourceRecord } from './source-record';

const MAX_PREFIX_LENGTH = 10;
const MAX_WORDS_INDEXED = 16;
const MAX_CATEGORIES_INDEXED = 5;

/** How the index knows a record. */
export interface Listing {
  keys: string[];
  words: string[];
  popularity: number;
}

/** Words without case or accents. "Hunt's" is one word, and "l'olive" two. */
export function searchWords(text: string): string[] {
  const folded = deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’](?=[st]\b)/g, '');
  return uniq(folded.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []);
}

export function nameWords({
  brand,
  name,
}: Pick<SourceRecord, 'brand' | 'name'>): string[] {
  return searchWords(`${brand ?? ''} ${name}`);
}

export function categoryKey(category: string): string {
  return `category:${searchWords(category).join('-').slice(0, 200)}`;
}

export function listingOf(record: SourceRecord | null): Listing | null {
  if (!record || record.isDiscontinued || record.name === '') return null;
  const words = nameWords(record).slice(0, MAX_WORDS_INDEXED);
  // Without a list a product cannot pass, so it is nobody's alternative.
  const categories = record.ingredientsText
    ? record.categories.slice(-MAX_CATEGORIES_INDEXED)
    : [];
  return {
    keys: uniq([...words.flatMap(prefixKeys), ...categories.map(categoryKey)]),
    words,
    popularity: record.popularity,
  };
}

/** Shortest first. A single letter is a key only as a whole word. */
export function prefixKeys(word: string): string[] {
  const letters = [...word].slice(0, MAX_PREFIX_LENGTH);
  const keys = letters.map(
    (_, at) => `word:${letters.slice(0, at + 1).join('')}`,
  );
  return keys.length > 1 ? keys.slice(1) : keys;
}
