import { z } from 'zod';
import { PRODUCT_SOURCES, productSchema } from './product';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

export const lookupRequestSchema = z.discriminatedUnion('by', [
  z.strictObject({
    by: z.literal('barcode'),
    /** The digits as scanned or typed: eight of them can mean two products. */
    barcode: z.string().max(40),
  }),
  z.strictObject({
    by: z.literal('words'),
    words: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
    /** Open Food Facts forbids search-as-you-type, so only a submitted search asks it. */
    submitted: z.boolean().default(false),
  }),
  z.strictObject({
    by: z.literal('category'),
    category: z.string().min(1).max(200),
  }),
]);
export type LookupRequest = z.infer<typeof lookupRequestSchema>;

export const lookupResultSchema = z.object({
  /** A barcode gives exactly one; an unknown barcode is the `not_found` error. */
  products: z.array(productSchema),
  failedSources: z.array(z.enum(PRODUCT_SOURCES)),
});
export type LookupResult = z.infer<typeof lookupResultSchema>;
