import type {
  Barcode,
  LookupRequest,
  LookupResult,
  Product,
} from '@meercart/shared';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  newRecord,
  withListing,
  type ProductRecord,
} from '../lib/product-record';
import type { FunctionsClient } from '../services/functions-client';
import {
  lookUpProducts,
  type Lookup,
  type LookupControls,
} from '../services/product-lookup';
import {
  keepRecord,
  openByBarcode,
  openedRecord,
  recordWithBarcode,
  useProductRecords,
} from './product-records';

/**
 * A lookup stops when the phone's own records can't be read. They may hold a correction or a
 * warning, which the databases' record would hide from the verdict and then overwrite.
 */
export type ListingLookup<Found> =
  Lookup<Found> | { outcome: 'storage_failed' };

/** The product whose Result is about to open straight from its lookup, and so needs no refresh. */
let justLookedUp: string | undefined;

/** Answers from the phone when it can, and asks the databases only for a new barcode. */
export async function findByBarcode(
  functions: FunctionsClient,
  { digits, candidates }: Barcode,
  controls: LookupControls,
): Promise<ListingLookup<{ record: ProductRecord }>> {
  const kept = await openByBarcode(candidates).catch(() => null);
  if (!kept) return { outcome: 'storage_failed' };
  const [cached] = kept;
  if (cached) return { outcome: 'found', record: cached };

  const request = { by: 'barcode', barcode: digits } as const;
  const lookup = await findListings(functions, request, controls);
  if (lookup.outcome !== 'found') return lookup;
  const [listing] = lookup.products;
  if (!listing) return { outcome: 'failed' };
  justLookedUp = listing.id;
  return { outcome: 'found', record: recordFor(listing) };
}

/** The databases' products, with the phone's own records of them opened. Stores nothing. */
export async function findListings(
  functions: FunctionsClient,
  request: LookupRequest,
  controls: LookupControls,
): Promise<ListingLookup<LookupResult>> {
  const lookup = await lookUpProducts(functions, request, controls);
  if (lookup.outcome !== 'found') return lookup;
  const barcodes = lookup.products.flatMap(({ barcode }) => barcode ?? []);
  const kept = await openByBarcode(barcodes).catch(() => null);
  return kept ? lookup : { outcome: 'storage_failed' };
}

/** What keeping a listing would store, with all that the phone already knows of its product. */
function recordFor(listing: Product): ProductRecord {
  const kept = recordWithBarcode(listing.barcode);
  return kept
    ? withListing(kept, listing, { isWhole: false })
    : newRecord(listing);
}

/** Listings as checking them would store them, so that a row agrees with its Result. */
export function useListedRecords(listings: Product[]): ProductRecord[] {
  const kept = useProductRecords(
    useShallow(() => listings.map(({ barcode }) => recordWithBarcode(barcode))),
  );
  const unknown = useMemo(() => listings.map(newRecord), [listings]);
  return useMemo(
    () =>
      unknown.map((record, at) =>
        kept[at] ? recordFor(record.product) : record,
      ),
    [unknown, kept],
  );
}

/** Asked once each time a Result opens. */
export function wantsRefresh(id: string): boolean {
  const isFresh = justLookedUp === id;
  justLookedUp = undefined;
  return !isFresh && Boolean(openedRecord(id)?.product.barcode);
}

/** Brings an opened product up to date. Resolves to false if the service could not be reached. */
export async function refreshProduct(
  functions: FunctionsClient,
  id: string,
): Promise<boolean> {
  const barcode = openedRecord(id)?.product.barcode;
  if (!barcode) return true;
  const request = { by: 'barcode', barcode } as const;
  const lookup = await lookUpProducts(functions, request, {});
  if (lookup.outcome !== 'found') return lookup.outcome === 'not_found';

  const record = openedRecord(id);
  const [listing] = lookup.products;
  // Eight digits can also be another product's UPC-E.
  if (record && listing?.barcode === record.product.barcode) {
    const isWhole = lookup.failedSources.length === 0 && !listing.isPartial;
    keepRecord(withListing(record, listing, { isWhole }));
  }
  return true;
}
