import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { SourceRecord } from '../catalogue/source-record';
import { fetchJson } from '../upstream/fetch-json';
import { plainWords } from '../upstream/plain-words';
import { SourceFailure } from '../upstream/source-failure';
import { version } from '../../../package.json';
import { LANGUAGES, PRODUCT_FIELDS, readOpenProduct } from './product';

export interface OpenFoodFactsSettings {
  url: string;
  /** Search-a-licious, which has a host of its own. */
  searchUrl: string;
  /** Sent with every call, as Open Food Facts requires. */
  contactEmail: string;
}

// `status` is no guide: every 12-digit code is a "success_with_warnings".
const productReplySchema = z.union([
  z.object({
    result: z.object({ id: z.literal('product_found') }),
    product: z.looseObject({}),
  }),
  z
    .object({
      result: z.object({
        id: z.enum([
          'product_not_found',
          'product_found_with_a_different_product_type',
        ]),
      }),
    })
    .transform(() => null),
]);
// A database error comes as a 200 with no products and no count.
const filterReplySchema = z.object({
  count: z.union([z.number(), z.string()]),
  products: z.array(z.unknown()),
});
const searchReplySchema = z.object({
  hits: z.array(z.unknown()),
  timed_out: z.literal(false).optional(),
});

export type OpenFoodFacts = ReturnType<typeof createOpenFoodFacts>;

export function createOpenFoodFacts({
  url,
  searchUrl,
  contactEmail,
}: OpenFoodFactsSettings) {
  const headers = { 'User-Agent': `Meercart/${version} (${contactEmail})` };
  const fields = PRODUCT_FIELDS.join(',');

  async function filter(filters: Record<string, string>, limit: number) {
    const query = new URLSearchParams({
      ...filters,
      page_size: String(limit),
      fields,
    });
    const { products } = await fetchJson({
      url: `${url}/api/v2/search?${query.toString()}`,
      headers,
      schema: filterReplySchema,
    });
    return products.map(readOpenProduct);
  }

  return {
    /** Null when Open Food Facts says that it has no such food. */
    async product(code: string): Promise<SourceRecord | null> {
      const reply = await fetchJson({
        url: `${url}/api/v3.6/product/${code}?fields=${fields}`,
        headers,
        schema: productReplySchema,
        statuses: [200, 404],
      });
      if (!reply) return null;
      const record = readOpenProduct({ ...reply.product, code });
      if (!record) throw new SourceFailure('bad_reply');
      return record;
    },

    /** Several products in one call, and the codes that it says it does not have. */
    async products(codes: string[]) {
      const read = await filter({ code: codes.join(',') }, codes.length);
      const records = compact(read);
      const unanswered = codes.filter((code) =>
        records.every((record) => record.code !== code),
      );
      // A malformed record could be any of them.
      return { records, absent: read.includes(null) ? [] : unanswered };
    },

    async inCategory(id: string, limit: number): Promise<SourceRecord[]> {
      const filters = {
        categories_tags: id,
        states_tags: 'en:ingredients-completed',
        sort_by: 'unique_scans_n',
      };
      return compact(await filter(filters, limit));
    },

    /** Candidates only: the search index lags, and may lack lists and warnings. */
    async search(text: string, limit: number): Promise<SourceRecord[]> {
      const { hits } = await fetchJson({
        url: `${searchUrl}/search`,
        headers,
        body: {
          q: plainWords(text).join(' '),
          langs: LANGUAGES,
          page_size: limit,
          fields: [
            'code',
            'lang',
            'product_name',
            'product_name_en',
            'brands',
            'allergens_tags',
            'traces_tags',
            'categories_tags',
            'image_front_url',
          ],
        },
        schema: searchReplySchema,
      });
      return compact(hits.map(readOpenProduct));
    },
  };
}
