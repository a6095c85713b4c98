import { MAX_AVOID_TERM_LENGTH, MAX_AVOID_TERMS } from '@meercart/shared';

/** Lines, tabs, and commas and semicolons of any script, but not the comma in "1,2-propanediol". */
const SEPARATOR = /[\n\r\t\u2028\u2029;，、；،؛•]|,(?!\d-)/;
const LIST_MARKER = /^(?:[-*–]|\d+[.)]) /;
const QUOTES = /["“”]/g;
const ONLY_PUNCTUATION = /^[\s!-/:-@[-`{-~\u2000-\u206f]*$/;

export type AvoidListEdit =
  | { outcome: 'added'; terms: string[] }
  | { outcome: 'tooLong'; term: string }
  | { outcome: 'tooMany'; total: number };

/** Adds typed or pasted terms ahead of a list, each once. Past a limit it adds none. */
export function addAvoidTerms(
  list: readonly string[],
  text: string,
): AvoidListEdit {
  const typed = text
    .split(SEPARATOR)
    .map(tidyTerm)
    .filter((term) => !ONLY_PUNCTUATION.test(term));
  const term = typed.find(({ length }) => length > MAX_AVOID_TERM_LENGTH);
  if (term) return { outcome: 'tooLong', term };

  const bySpelling = new Map(
    [...typed, ...list].map((one) => [one.toLowerCase(), one]),
  );
  return bySpelling.size > MAX_AVOID_TERMS
    ? { outcome: 'tooMany', total: bySpelling.size }
    : { outcome: 'added', terms: [...bySpelling.values()] };
}

function tidyTerm(text: string): string {
  const words = text.normalize().replace(QUOTES, '').replace(/\s+/g, ' ');
  return words.trim().replace(LIST_MARKER, '').replace(/ ?\.$/, '');
}
