import { productSchema, type Product } from '@meercart/shared';
import { z } from 'zod';
import {
  joinWarnings,
  NO_WARNINGS,
  warningsBeyond,
  warningsOf,
  warningsSchema,
} from './source-warnings';

/** All that the phone knows of one product. */
export const productRecordSchema = z.object({
  /** As its source gave it, or as it was captured. */
  product: productSchema,
  /** A full check was spent on it. */
  wasChecked: z.boolean(),
  correction: z
    .object({
      ingredientsText: z.string().optional(),
      name: z.string().optional(),
      photoUri: z.string().optional(),
    })
    .optional(),
  /** The text that the shopper found on the pack. */
  confirmedText: z.string().optional(),
  /** What the source warned of when the shopper put their own text in its place. */
  overruledWarnings: warningsSchema.optional(),
  /** From an answer whose text is not the one shown. */
  laterWarnings: warningsSchema.optional(),
});
export type ProductRecord = z.infer<typeof productRecordSchema>;

export interface LabelCorrection {
  ingredientsText: string;
  labelConfirmed: boolean;
  name?: string | undefined;
  photoUri?: string | null | undefined;
}

const currentProducts = new WeakMap<ProductRecord, Product>();

/** The product to judge and show. A record always gives the same object, so its verdict can be shared. */
export function currentProduct(record: ProductRecord): Product {
  const product = currentProducts.get(record) ?? assembleProduct(record);
  currentProducts.set(record, product);
  return product;
}

function assembleProduct(record: ProductRecord): Product {
  const { product, correction, laterWarnings = NO_WARNINGS } = record;
  const ingredientsText = textOf(record);
  const labelConfirmed = record.confirmedText === ingredientsText;
  // Tags count as allergen data, which a stray warning must not pass for.
  const hasOnlyStrayTags =
    laterWarnings.allergenTags.length > 0 && product.allergenTags.length === 0;
  // A whole label of the shopper's own has the pack's warnings, whatever the source left out.
  const isOwnWholeLabel = labelConfirmed && isCorrected(record);
  return {
    ...product,
    ...joinWarnings(product, laterWarnings),
    name: correction?.name ?? product.name,
    photoUri: correction?.photoUri ?? product.photoUri,
    ingredientsText,
    labelConfirmed,
    isPartial:
      (product.isPartial && !isOwnWholeLabel) ||
      (hasOnlyStrayTags && !labelConfirmed),
  };
}

function textOf({ product, correction }: ProductRecord): string | null {
  return correction?.ingredientsText ?? product.ingredientsText;
}

export function isCorrected(record: ProductRecord): boolean {
  return record.correction?.ingredientsText !== undefined;
}

/** Holds something of the shopper's own, which no lookup could bring back. */
export function holdsShoppersWork(record: ProductRecord): boolean {
  return (
    record.product.source === 'label' ||
    record.correction !== undefined ||
    record.confirmedText !== undefined
  );
}

export function shoppersPhoto({
  product,
  correction,
}: ProductRecord): string | null {
  if (product.source === 'label') return product.photoUri;
  return correction?.photoUri ?? null;
}

export function newRecord(product: Product): ProductRecord {
  const record = { product, wasChecked: false };
  return product.labelConfirmed ? withConfirmation(record) : record;
}

export function withConfirmation(record: ProductRecord): ProductRecord {
  return { ...record, confirmedText: textOf(record) ?? undefined };
}

export function withCorrection(
  record: ProductRecord,
  { ingredientsText, labelConfirmed, ...edit }: LabelCorrection,
): ProductRecord {
  const { product } = record;
  const shown = currentProduct(record);
  const name = edit.name || shown.name;
  const photoUri = edit.photoUri ?? shown.photoUri;
  const confirmedText = labelConfirmed ? ingredientsText : undefined;

  if (product.source === 'label') {
    const label = { ...product, ingredientsText, name, photoUri };
    return { ...record, product: label, confirmedText };
  }
  // What the shopper left as it was goes on following the source.
  const isOwnText = ingredientsText !== product.ingredientsText;
  return {
    ...record,
    confirmedText,
    correction: {
      ...(isOwnText && { ingredientsText }),
      ...(name !== product.name && { name }),
      ...(photoUri !== null && photoUri !== product.photoUri && { photoUri }),
    },
    overruledWarnings: isOwnText
      ? (record.overruledWarnings ?? warningsOf(product))
      : undefined,
  };
}

/**
 * Takes in what the databases now say. `isWhole` means that all of them answered for this
 * barcode; anything less, such as a search hit, can add a warning but never take one away.
 */
export function withListing(
  record: ProductRecord,
  listing: Product,
  { isWhole }: { isWhole: boolean },
): ProductRecord {
  const product = bestOf(record.product, listing, isWhole);
  const { laterWarnings: earlier = NO_WARNINGS, ...rest } = record;
  const next = { ...rest, product };
  const added = warningsLeftOut(next, listing);
  const later = isWhole
    ? added
    : joinWarnings(added, earlier, warningsLeftOut(next, record.product));
  const hasAny = later.allergenTags.length + later.traceTags.length > 0;
  if (!hasAny) return next;
  return {
    ...next,
    product: crediting(product, listing),
    laterWarnings: later,
  };
}

function bestOf(kept: Product, listing: Product, isWhole: boolean): Product {
  if (kept.source === 'label') {
    return {
      ...crediting(kept, listing),
      brand: kept.brand ?? listing.brand,
      category: kept.category ?? listing.category,
    };
  }
  const gain = fullness(listing) - fullness(kept);
  const isNewer =
    listing.source === kept.source &&
    Date.parse(listing.fetchedAt) > Date.parse(kept.fetchedAt);
  if (gain < 0 || (gain === 0 && !isWhole && !isNewer)) return kept;
  return { ...listing, id: kept.id };
}

/** A source must be credited wherever something of its record is shown. */
function crediting(product: Product, listing: Product): Product {
  const sources = new Set(
    [product, listing].flatMap(({ source, alsoFrom = [] }) => [
      source,
      ...alsoFrom,
    ]),
  );
  sources.delete(product.source);
  return { ...product, alsoFrom: [...sources] };
}

function fullness({ ingredientsText, isPartial }: Product): number {
  return (ingredientsText ? 2 : 0) + (isPartial ? 0 : 1);
}

function warningsLeftOut(record: ProductRecord, listing: Product) {
  const shown = currentProduct(record);
  // Reading is the costly part, and equal texts need none.
  const isSameText = shown.ingredientsText === listing.ingredientsText;
  const warningsIn = (product: Product) =>
    warningsOf(isSameText ? { ...product, ingredientsText: null } : product);
  return warningsBeyond(
    warningsIn(listing),
    joinWarnings(warningsIn(shown), record.overruledWarnings ?? NO_WARNINGS),
  );
}
