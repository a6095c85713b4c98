import { z } from 'zod';
import { FAITHS } from './requirements';

export const PRODUCT_SOURCES = ['open', 'usda', 'reviewed', 'label'] as const;
export type ProductSource = (typeof PRODUCT_SOURCES)[number];

export const productSchema = z.object({
  id: z.string().min(1),
  /** In the one form that `parseBarcode` gives. */
  barcode: z.string().nullable(),
  /** Empty when the source has no name for it. */
  name: z.string(),
  brand: z.string().nullable(),
  ingredientsText: z.string().nullable(),
  /** Allergen codes, `gluten`, `none`, or the source's free text. */
  allergenTags: z.array(z.string()),
  /** "May contain" warnings, in the same vocabulary. */
  traceTags: z.array(z.string()).default([]),
  /** `halal`, `kosher`, `vegan`, `vegetarian`, `gluten_free`, `lactose_free` or `<allergen>_free`. */
  certificationTags: z.array(z.string()),
  /** Who issued each faith mark, where the record says. */
  certifiers: z.partialRecord(z.enum(FAITHS), z.string()).default({}),
  category: z.string().nullable(),
  photoUri: z.string().nullable(),
  source: z.enum(PRODUCT_SOURCES),
  /** Other sources whose warnings or photo the record carries, and which are owed credit too. */
  alsoFrom: z.array(z.enum(PRODUCT_SOURCES)).optional(),
  isSaved: z.boolean(),
  /** When the source last answered for this product. */
  fetchedAt: z.iso.datetime({ offset: true }),
  /** When the source last changed its record. */
  sourceUpdatedAt: z.iso.datetime({ offset: true }).nullable().default(null),
  /** Trace warnings may be missing, so the record clears no allergen. */
  isPartial: z.boolean().default(false),
  /** The shopper says that the pack reads the same, allergen warnings included. */
  labelConfirmed: z.boolean().default(false),
});
export type Product = z.infer<typeof productSchema>;
