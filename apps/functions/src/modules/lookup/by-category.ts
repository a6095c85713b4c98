import type { LookupResult } from '@meercart/shared';
import { categoryKey, searchWords } from '../catalogue/search-keys';
import { collectAnswers } from '../upstream/collect-answers';
import { productsOf } from './candidates';
import { lookupResult } from './lookup-result';
import type { LookupContext } from './sources';

/** The phone keeps only what passes for its household, so it needs plenty to choose from. */
const PAGE_SIZE = 50;
/** With this many in hand, a slow source is not worth waiting for. */
const WORTH_SHOWING = 10;

export async function lookupByCategory(
  category: string,
  context: LookupContext,
): Promise<LookupResult> {
  const { catalogue, sources } = context;
  if (searchWords(category).length === 0) return lookupResult([], []);

  const listed = await catalogue.find(
    [{ keys: [categoryKey(category)], matches: () => true }],
    PAGE_SIZE,
  );
  const found = await collectAnswers(
    listed.length < PAGE_SIZE ? [sources.category(category, PAGE_SIZE)] : [],
    () => listed.length >= WORTH_SHOWING,
  );
  const { products, failures } = await productsOf(
    [...listed.map((barcode) => ({ barcode })), ...found.values.flat()],
    'always',
    context,
  );
  return lookupResult(
    products.filter(({ ingredientsText }) => ingredientsText !== null),
    [...found.failures, ...failures],
  );
}
