import { compact, deburr } from 'es-toolkit';
import { z } from 'zod';
import { categoryKey } from '../catalogue/search-keys';
import { newestOfEach, type SourceRecord } from '../catalogue/source-record';
import { fetchJson } from '../upstream/fetch-json';
import { plainWords } from '../upstream/plain-words';
import { SourceFailure } from '../upstream/source-failure';
import { readUsdaFood } from './food';

export interface UsdaSettings {
  url: string;
  apiKey: string;
}

const MAX_GTIN_LENGTH = 14;
/** Room for a barcode's duplicates among near matches. */
const HITS_PER_BARCODE = 25;

const replySchema = z.object({ foods: z.array(z.unknown()) });

export type Usda = ReturnType<typeof createUsda>;

export function createUsda({ url, apiKey }: UsdaSettings) {
  async function hitsFor(query: string, pageSize: number) {
    const { foods } = await fetchJson({
      url: `${url}/fdc/v1/foods/search`,
      // A header stays out of logged addresses.
      headers: { 'X-Api-Key': apiKey },
      body: { query, dataType: ['Branded'], pageSize },
      schema: replySchema,
    });
    return foods;
  }

  return {
    /** Null when USDA has no such food. It is a text search, so a hit may be another product. */
    async product(code: string): Promise<SourceRecord | null> {
      const digits = code.replace(/^0+(?=\d)/, '');
      const query = paddingsOf(digits).map((form) => `gtinUpc:${form}`);
      const hits = await hitsFor(query.join(' OR '), HITS_PER_BARCODE);
      const record = recordsOf(hits).find((hit) => hit.code === code);
      if (record) return record;
      const isOursMalformed = hits.some(
        (hit) => !readUsdaFood(hit) && JSON.stringify(hit).includes(digits),
      );
      if (isOursMalformed) throw new SourceFailure('bad_reply');
      return null;
    },

    /** Every word is required. While the shopper types, the last may be unfinished. */
    async search(
      text: string,
      isTyping: boolean,
      limit: number,
    ): Promise<SourceRecord[]> {
      const required = plainWords(deburr(text)).map((word) => `+${word}`);
      const query = required.join(' ') + (isTyping ? '*' : '');
      return recordsOf(await hitsFor(query, limit));
    },

    async inCategory(category: string, limit: number): Promise<SourceRecord[]> {
      const query = `foodCategory:"${plainWords(category).join(' ')}"`;
      // The phrase also matches longer category names.
      return recordsOf(await hitsFor(query, limit)).filter(({ categories }) =>
        categories.map(categoryKey).includes(categoryKey(category)),
      );
    },
  };
}

function recordsOf(hits: unknown[]): SourceRecord[] {
  return newestOfEach(compact(hits.map(readUsdaFood)));
}

/** `gtinUpc` is free text, and a search has to match its leading zeros. */
function paddingsOf(digits: string): string[] {
  return Array.from(
    { length: MAX_GTIN_LENGTH - digits.length + 1 },
    (_, zeros) => '0'.repeat(zeros) + digits,
  );
}
