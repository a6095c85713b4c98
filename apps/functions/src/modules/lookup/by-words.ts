import type { LookupResult, Product } from '@meercart/shared';
import { partition } from 'es-toolkit';
import { nameWords } from '../catalogue/search-keys';
import { queriesFor, type IndexQuery } from '../catalogue/word-query';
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
  const queries = queriesFor(text);
  if (queries.length === 0) return lookupResult([], []);

  const listed = await catalogue.find(queries, PAGE_SIZE);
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
    isNamedBy(queries, product),
  );
  return lookupResult([...close, ...loose], [...found.failures, ...failures]);
}

function isNamedBy(queries: IndexQuery[], product: Product): boolean {
  const line = ` ${nameWords(product).join(' ')}`;
  return queries.some(({ matches }) => matches(line));
}
