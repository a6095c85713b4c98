import { canonicalBarcode } from '@meercart/shared';
import { z } from 'zod';
import {
  blankRecord,
  MAX_LIST_LENGTH,
  MAX_NAME_LENGTH,
  type SourceRecord,
} from '../catalogue/source-record';

const shortText = z
  .string()
  .trim()
  .transform((text) => text.slice(0, MAX_NAME_LENGTH))
  .catch('');
const date = z.iso.date().nullable().catch(null);

const foodSchema = z.object({
  gtinUpc: z.coerce
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{1,40}$/)),
  description: shortText,
  brandName: shortText,
  brandOwner: shortText,
  foodCategory: shortText,
  ingredients: z.string().trim().nullish(),
  publishedDate: date,
  modifiedDate: date,
});

/** Reads a branded hit of FoodData Central's search. Null if it is malformed. */
export function readUsdaFood(raw: unknown): SourceRecord | null {
  const food = foodSchema.safeParse(raw).data;
  if (!food) return null;
  const changed = food.publishedDate ?? food.modifiedDate;
  return {
    ...blankRecord(canonicalBarcode(food.gtinUpc)),
    name: withoutShouting(food.description),
    brand: withoutShouting(food.brandName || food.brandOwner) || null,
    ingredientsText: food.ingredients?.slice(0, MAX_LIST_LENGTH) || null,
    categories: food.foodCategory ? [food.foodCategory] : [],
    sourceUpdatedAt: changed && new Date(changed).toISOString(),
  };
}

/** Most of USDA's names are in capitals. */
function withoutShouting(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/(?<=\p{L})[\p{L}'’]+/gu, (rest) => rest.toLowerCase());
}
