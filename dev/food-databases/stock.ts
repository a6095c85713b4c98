import { listingSchema, type Listing } from './listing';
import { candy } from './shelves/candy';
import { cereals } from './shelves/cereals';
import { chips } from './shelves/chips';
import { chocolate } from './shelves/chocolate';
import { cookies } from './shelves/cookies';
import { drinks } from './shelves/drinks';
import { sauces } from './shelves/sauces';
import type { Shelf, ShelfProduct } from './shelves/shelf';
import { soups } from './shelves/soups';
import { spreads } from './shelves/spreads';
import { uncategorised } from './shelves/uncategorised';

const SHELVES = [
  candy,
  cereals,
  chips,
  chocolate,
  cookies,
  drinks,
  sauces,
  soups,
  spreads,
  uncategorised,
];

/** Before Open Food Facts' date, so that its record leads where both have one. */
const USDA_PUBLISHED_ON = '2025-03-20';

const tagged = (ids: string[] = []) => ids.map((id) => `en:${id}`);

function offListing(shelf: Shelf, product: ShelfProduct): Listing {
  const categories = tagged(shelf.categories);
  return listingSchema.parse({
    ...product,
    origin: 'off',
    ingredientsText: product.list,
    allergenTags: tagged(product.allergens),
    traceTags: tagged(product.traces),
    labelTags: tagged(product.labels),
    category: categories.at(-1),
    parentCategories: categories.slice(0, -1),
    pack: shelf.pack,
    scans: 500 - 40 * shelf.products.indexOf(product),
  });
}

/** USDA prints in capitals, and has no tags, markup or pictures. */
function usdaListing(shelf: Shelf, product: ShelfProduct): Listing {
  return listingSchema.parse({
    ...product,
    origin: 'usda',
    name: product.name.toUpperCase(),
    ingredientsText: product.list?.replaceAll('_', '').toUpperCase(),
    category: shelf.usdaCategory,
    updatedOn: USDA_PUBLISHED_ON,
  });
}

/** What the stand-in serves unless it is given other listings. */
export const STOCK: Listing[] = SHELVES.flatMap((shelf) =>
  shelf.products.flatMap((product) => [
    ...(product.knownTo === 'usda' ? [] : [offListing(shelf, product)]),
    ...(product.knownTo ? [usdaListing(shelf, product)] : []),
  ]),
);
