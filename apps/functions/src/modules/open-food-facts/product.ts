import { canonicalBarcode } from '@meercart/shared';
import { decodeHTMLStrict } from 'entities';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { SECOND } from '../../lib/durations';
import { bestList } from '../catalogue/label-facts';
import {
  MAX_LIST_LENGTH,
  MAX_NAME_LENGTH,
  type SourceRecord,
} from '../catalogue/source-record';
import { frontPhotoUrl } from './photo';
import { readTags } from './tags';

/** The languages that the engine reads. */
export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl'];

export const CATEGORY_ID = /^en:[a-z0-9-]{1,150}$/;

// A malformed warning or list spoils the record: dropping it could earn a false pass.
const strictTags = z
  .array(z.string())
  .nullish()
  .transform((tags) => tags ?? []);
const looseTags = z.array(z.string()).catch([]);
const looseText = z.string().catch('');

const productSchema = z.looseObject({
  code: z.coerce.string().regex(/^\d{1,40}$/),
  lang: z
    .string()
    .regex(/^[a-z]{2,3}$/)
    .catch('en'),
  product_name: looseText,
  generic_name: looseText,
  brands: z
    .union([z.string(), z.array(z.string()).transform(String)])
    .catch(''),
  ingredients_lc: looseText,
  ingredients_text: z.string().nullish(),
  allergens_tags: strictTags,
  traces_tags: strictTags,
  labels_tags: strictTags,
  categories_tags: looseTags,
  image_front_url: z
    .url({ protocol: /^https?$/ })
    .nullable()
    .catch(null),
  last_modified_t: z.coerce
    .number()
    .positive()
    .max(1e10)
    .nullable()
    .catch(null),
  unique_scans_n: z.coerce.number().int().nonnegative().catch(0),
  obsolete: z.union([z.stringbool(), z.coerce.boolean()]).catch(false),
});
const imagesSchema = z.record(z.string(), z.unknown()).catch({});

type OpenProduct = z.output<typeof productSchema>;

export const PRODUCT_FIELDS = [
  ...Object.keys(productSchema.shape),
  ...LANGUAGES.map((language) => `product_name_${language}`),
  ...LANGUAGES.map((language) => `ingredients_text_${language}`),
];

/** Reads a product of the API, a search or the export. Null if it is malformed. */
export function readOpenProduct(raw: unknown): SourceRecord | null {
  const product = productSchema.safeParse(raw).data;
  if (!product) return null;

  const code = canonicalBarcode(product.code);
  const languages = uniq(['en', product.lang, ...LANGUAGES]);
  const [name = ''] = textsOf(product, [
    'product_name_en',
    'product_name',
    ...languages.map((language) => `product_name_${language}`),
    'generic_name',
  ]);
  const [brands = ''] = textsOf(product, ['brands']);
  const brand = brands.split(',').find((part) => part.trim() !== '');
  const changed = product.last_modified_t;

  return {
    code,
    name: name.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
    brand: brand?.trim().slice(0, MAX_NAME_LENGTH) ?? null,
    ingredientsText: listOf(product),
    ...readTags(product),
    categories: product.categories_tags.filter((id) => CATEGORY_ID.test(id)),
    photoUri:
      product.image_front_url ??
      frontPhotoUrl(code, imagesSchema.parse(product.images), languages),
    sourceUpdatedAt: changed ? new Date(changed * SECOND).toISOString() : null,
    popularity: product.unique_scans_n,
    isDiscontinued: product.obsolete,
  };
}

/** English first, then the pack's own language, then any other that the engine reads. */
function listOf(product: OpenProduct): string | null {
  const isOwnRead = LANGUAGES.includes(product.ingredients_lc || product.lang);
  const lists = textsOf(product, [
    'ingredients_text_en',
    ...(isOwnRead ? ['ingredients_text'] : []),
    ...LANGUAGES.map((language) => `ingredients_text_${language}`),
    'ingredients_text',
  ]).map((list) => list.slice(0, MAX_LIST_LENGTH));
  return bestList(lists);
}

/** The fields that hold text, without entities or the underscores that mark allergens. */
function textsOf(product: OpenProduct, fields: string[]): string[] {
  const texts = fields
    .map((field) => product[field])
    .filter((value) => typeof value === 'string')
    .map((text) => decodeHTMLStrict(text).replaceAll('_', '').trim());
  return uniq(compact(texts));
}
