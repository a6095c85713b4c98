import type { LookupResult, Product } from '@meercart/shared';
import { partition } from 'es-toolkit';
import { searchWords } from '../catalogue/search-keys';
import { collectAnswers } from '../upstream/collect-answers';
import { productsOf } from './candidates';
import { lookupResult } from './lookup-result';
import type { LookupContext } from './sources';

/** From the catalogue, and from each source that is asked. */
const PAGE_SIZE = 20;
/** While the shopper types, this many catalogued matches spare USDA a call. */
const ENOUGH_WHILE_TYPING = 5;

export async function lookupByWords(
  text: string,
  submitted: boolean,
  context: LookupContext,
): Promise<LookupResult> {
  const { catalogue, sources } = context;
  const words = searchWords(text);
  if (words.length === 0) return lookupResult([], []);

  const listed = await catalogue.findByWords(words, PAGE_SIZE);
  const isShort = listed.length < (submitted ? PAGE_SIZE : ENOUGH_WHILE_TYPING);
  const found = await collectAnswers(
    [
      // Open Food Facts forbids search-as-you-type.
      ...(isShort && submitted ? [sources.openWords(text, PAGE_SIZE)] : []),
      ...(isShort ? [sources.usdaWords(text, !submitted, PAGE_SIZE)] : []),
    ],
    (pages) => listed.length + pages.flat().length > 0,
  );

  const { products, failures } = await productsOf(
    [...listed.map((barcode) => ({ barcode })), ...found.values.flat()],
    isShort && submitted ? 'if_quick' : 'never',
    context,
  );
  // The sources also match on ingredients, or on just one of the words.
  const [close, loose] = partition(products, (product) =>
    isNamedBy(words, product),
  );
  return lookupResult([...close, ...loose], [...found.failures, ...failures]);
}

function isNamedBy(words: string[], { name, brand }: Product): boolean {
  const own = searchWords(`${name} ${brand ?? ''}`);
  return words.every((word) => own.some((other) => other.startsWith(word)));
}
