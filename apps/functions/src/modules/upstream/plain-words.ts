/**
 * A shopper's words with nothing left that a search engine takes for an
 * operator: no punctuation, and no upper-case AND, OR or NOT.
 */
export function plainWords(text: string): string[] {
  const lower = text.normalize('NFKC').toLowerCase().replaceAll('’', "'");
  return lower.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}']*/gu) ?? [];
}
