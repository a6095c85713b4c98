import type { Product } from '@meercart/shared';
import { compact, intersection, orderBy, partition, uniq } from 'es-toolkit';
import type { Holding } from './catalogue';
import { codesOf } from './codes';
import { isFresh } from './freshness';
import { allergensAt, bestList, statedWarnings } from './label-facts';
import {
  changedAt,
  warningTags,
  type Entry,
  type SourceRecord,
} from './source-record';

type Hit = Entry & { record: SourceRecord };

/** Best first: a reviewed record, then a usable list, then the newer one. */
export function rankedHits({ entries }: Holding): Hit[] {
  const hits = entries.filter((entry): entry is Hit => entry.record !== null);
  const reviewed = hits.find(({ source }) => source === 'reviewed');
  if (reviewed) return [reviewed];
  const newestFirst = orderBy(
    hits,
    [({ record }) => changedAt(record)],
    ['desc'],
  );
  const list = bestList(
    compact(newestFirst.map(({ record }) => record.ingredientsText)),
  );
  return partition(
    newestFirst,
    ({ record }) => record.ingredientsText === list,
  ).flat();
}

/** Open Food Facts is the only public source of trace warnings, so USDA's word is not enough. */
export function awaitsOpenFoodFacts({ barcode, entries }: Holding): boolean {
  const others = entries.filter(({ source }) => source !== 'usda');
  if (others.some(({ record }) => record !== null)) return false;
  return others.filter(isFresh).length < codesOf(barcode).length;
}

/** The best record, with the allergen and trace warnings of every other. */
export function productOf(holding: Holding): Product | null {
  const hits = rankedHits(holding);
  const [best, ...rest] = hits;
  if (!best) return null;

  const records = hits.map(({ record }) => record);
  const first = (field: 'name' | 'brand' | 'photoUri') =>
    records.find((record) => record[field])?.[field] ?? null;
  const alsoFrom = uniq(rest.map(({ source }) => source)).filter(
    (source) => source !== best.source,
  );
  const oldest = Math.min(...hits.map(({ fetchedAt }) => fetchedAt.getTime()));

  const product: Product = {
    id: holding.barcode,
    barcode: holding.barcode,
    name: first('name') ?? '',
    brand: first('brand'),
    ingredientsText: best.record.ingredientsText,
    allergenTags: best.record.allergenTags,
    traceTags: best.record.traceTags,
    certificationTags: best.record.certificationTags,
    certifiers: best.record.certifiers,
    category: categoryOf(hits),
    photoUri: first('photoUri'),
    source: best.source,
    ...(alsoFrom.length > 0 && { alsoFrom }),
    isSaved: false,
    fetchedAt: new Date(oldest).toISOString(),
    sourceUpdatedAt: best.record.sourceUpdatedAt,
    isPartial: awaitsOpenFoodFacts(holding),
    labelConfirmed: false,
  };
  return rest.reduce(withWarningsOf, product);
}

/** USDA has no tags, so the statements in a record's text count as warnings too. */
function withWarningsOf(product: Product, { record }: Hit): Product {
  const other = {
    ...product,
    ingredientsText: record.ingredientsText,
    allergenTags: [],
    traceTags: [],
    certificationTags: [],
  };
  const stated = statedWarnings(other);
  const joined = (field: keyof typeof stated) =>
    warningTags([
      ...product[field],
      // That record's "none" was said of another list.
      ...record[field].filter((tag) => tag !== 'none'),
      ...stated[field],
    ]);
  const warned = {
    ...product,
    allergenTags: joined('allergenTags'),
    traceTags: joined('traceTags'),
  };
  // Only these of its ingredients: any tag counts as allergen data, which a bare list is not.
  const disputed = intersection(
    allergensAt('conflict', other),
    allergensAt('clear', warned),
  );
  return {
    ...warned,
    allergenTags: warningTags([...warned.allergenTags, ...disputed]),
  };
}

/** USDA's categories are broad, so they serve only when there is no other. */
function categoryOf(hits: Hit[]): string | null {
  const filed = hits.filter(({ record }) => record.categories.length > 0);
  const hit = filed.find(({ source }) => source !== 'usda') ?? filed[0];
  return hit?.record.categories.at(-1) ?? null;
}
