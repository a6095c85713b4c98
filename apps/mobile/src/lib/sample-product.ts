import { productSchema, type Product } from '@meercart/shared';

export const SAMPLE_PRODUCT_ID = 'sample';

/** A made-up product for the first verdict. It needs no signal, and is judged like any other. */
export function sampleProduct(now: Date): Product {
  return productSchema.parse({
    id: SAMPLE_PRODUCT_ID,
    barcode: null,
    name: 'Honey Oat Crunch Bars',
    brand: null,
    ingredientsText:
      'Whole grain oats, honey, crisp rice (rice flour, sugar), dried apple, milk, sunflower oil, salt. Contains: milk. May contain peanuts.',
    allergenTags: ['milk'],
    traceTags: ['peanut'],
    certificationTags: [],
    category: null,
    photoUri: null,
    source: 'reviewed',
    isSaved: false,
    fetchedAt: now.toISOString(),
  });
}
