import { canonicalBarcode } from '@meercart/shared';
import { z } from 'zod';
import type { Listing } from './listing';

export type OffProduct = Record<string, unknown> & { code: string };

const COUNTRY_BY_LANGUAGE: Record<string, string> = {
  de: 'en:germany',
  es: 'en:spain',
  fr: 'en:france',
  it: 'en:italy',
  nl: 'en:netherlands',
};

/** A record as Open Food Facts' API and its export give it: an unset field is left out. */
export function toOffProduct(
  listing: Listing,
  picturesUrl?: string,
): OffProduct {
  const { lang, category } = listing;
  const code = canonicalBarcode(listing.barcode);
  const list = listing.ingredientsText
    ?.replaceAll('"', '&quot;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  const picture = (size: number) =>
    listing.pack &&
    picturesUrl &&
    `${picturesUrl}/${code}/front_${lang}.1.${size}.jpg`;

  const optionalFields = {
    product_name: listing.name,
    [`product_name_${lang}`]: listing.name,
    brands: listing.brand,
    ingredients_text: list,
    [`ingredients_text_${lang}`]: list,
    ingredients_lc: list && lang,
    categories_tags: category && [...listing.parentCategories, tagOf(category)],
    image_front_url: picture(400),
    image_front_small_url: picture(200),
  };
  return {
    code,
    lang,
    allergens_tags: listing.allergenTags,
    traces_tags: listing.traceTags,
    labels_tags: listing.labelTags,
    countries_tags: [COUNTRY_BY_LANGUAGE[lang] ?? 'en:united-states'],
    states_tags: [
      list ? 'en:ingredients-completed' : 'en:ingredients-to-be-completed',
    ],
    unique_scans_n: listing.scans,
    popularity_key: listing.scans,
    last_modified_t: Date.parse(listing.updatedOn) / 1000,
    ...Object.fromEntries(
      Object.entries(optionalFields).filter(([, value]) => value),
    ),
  };
}

const tagOf = (category: string): string =>
  /^[a-z]{2}:/.test(category)
    ? category
    : `en:${category.toLowerCase().replaceAll(' ', '-')}`;

export const fieldsSchema = z
  .union([z.array(z.string()), z.string().transform((list) => list.split(','))])
  .optional();

export function withFields(
  product: Record<string, unknown>,
  fields: string[] | undefined,
) {
  if (!fields) return product;
  return Object.fromEntries(fields.map((field) => [field, product[field]]));
}
