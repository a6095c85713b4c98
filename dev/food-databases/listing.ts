import { z } from 'zod';

const tagsSchema = z.array(z.string()).default([]);
const textSchema = z.string().nullable().default(null);

const PACK_SHAPES = ['box', 'bag', 'jar', 'can', 'bottle'] as const;
export type PackShape = (typeof PACK_SHAPES)[number];

/** One database's record of one product, and one row of a `--products` file. */
export const listingSchema = z.object({
  origin: z.enum(['off', 'usda']).default('off'),
  barcode: z.string().regex(/^\d+$/, 'expected digits'),
  name: textSchema,
  brand: textSchema,
  lang: z.string().default('en'),
  /** A tag such as `en:biscuits` for Open Food Facts, a title for USDA. */
  category: textSchema,
  ingredientsText: textSchema,
  allergenTags: tagsSchema,
  traceTags: tagsSchema,
  labelTags: tagsSchema,
  /** The category's ancestors, broadest first. */
  parentCategories: tagsSchema,
  pack: z.enum(PACK_SHAPES).nullable().default(null),
  scans: z.int().default(1),
  updatedOn: z.iso.date().default('2026-09-14'),
});
export type Listing = z.infer<typeof listingSchema>;
