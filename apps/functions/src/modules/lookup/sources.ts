import { DAY } from '../../lib/durations';
import type { Catalogue } from '../catalogue/catalogue';
import { barcodeOf } from '../catalogue/codes';
import { NOT_FOUND_LIFE } from '../catalogue/freshness';
import type {
  PublicSource,
  Slot,
  SourceRecord,
} from '../catalogue/source-record';
import type { OpenFoodFacts } from '../open-food-facts/client';
import { CATEGORY_ID } from '../open-food-facts/product';
import { CALL_DEADLINE } from '../upstream/limits';
import { plainWords } from '../upstream/plain-words';
import type { Ask, Question } from '../upstream/upstream';
import type { Usda } from '../usda/client';

export interface Providers {
  open: OpenFoodFacts;
  usda: Usda;
}

/** What a source said of one code. */
export interface Statement extends Slot {
  record: SourceRecord | null;
}

/** A product that a search turned up. */
export interface Candidate {
  barcode: string;
  /** A hit that is too thin for the catalogue, to show if nothing better is found. */
  preview?: SourceRecord;
}

/** What a lookup works with. */
export interface LookupContext {
  catalogue: Catalogue;
  sources: ReturnType<typeof createSources>;
}

const SEARCH_LIFE = DAY;

/** The questions that a lookup can put to the public sources. Their answers fill the catalogue. */
export function createSources(
  providers: Providers,
  catalogue: Catalogue,
  ask: Ask,
) {
  const searchInFull = (
    source: PublicSource,
    key: string,
    request: () => Promise<SourceRecord[]>,
  ): Question<Candidate[]> =>
    ask({
      source,
      kind: 'search',
      key,
      keepMs: SEARCH_LIFE,
      request,
      store: async (records) => {
        const found = scannable(records);
        await catalogue.add(
          source,
          found.map(({ preview }) => preview),
        );
        return found.map(({ barcode }) => ({ barcode }));
      },
    });

  return {
    product: ({ source, code }: Slot<PublicSource>): Question<Statement> =>
      ask({
        source,
        kind: 'product',
        key: code,
        // Just for those who wait on it: the catalogue answers from then on.
        keepMs: CALL_DEADLINE,
        request: () => providers[source].product(code),
        store: async (record) => {
          const statement = { source, code, record };
          await catalogue.replace({ ...statement, fetchedAt: new Date() });
          return statement;
        },
      }),

    /** Reads many products in one call, and answers with the codes that are not there. */
    openProducts: (codes: string[]): Question<string[]> =>
      ask({
        source: 'open',
        kind: 'search',
        key: `codes ${codes.toSorted().join()}`,
        keepMs: NOT_FOUND_LIFE,
        request: () => providers.open.products(codes),
        store: async ({ records, absent }) => {
          await catalogue.add('open', records);
          return absent;
        },
      }),

    openWords: (text: string, limit: number): Question<Candidate[]> =>
      ask({
        source: 'open',
        kind: 'search',
        key: wordsKey(text),
        keepMs: SEARCH_LIFE,
        request: () => providers.open.search(text, limit),
        store: scannable,
      }),

    usdaWords(text: string, isTyping: boolean, limit: number) {
      const key = `${isTyping ? 'typed' : 'submitted'} ${wordsKey(text)}`;
      return searchInFull('usda', key, () =>
        providers.usda.search(text, isTyping, limit),
      );
    },

    /** The two sources have different categories, so only the category's own is asked. */
    category(category: string, limit: number) {
      const source = CATEGORY_ID.test(category) ? 'open' : 'usda';
      return searchInFull(source, `category ${category}`, () =>
        providers[source].inCategory(category, limit),
      );
    },
  };
}

function wordsKey(text: string): string {
  return `words ${plainWords(text).join(' ')}`;
}

function scannable(records: SourceRecord[]): Required<Candidate>[] {
  return records.flatMap((preview) => {
    const barcode = barcodeOf(preview.code);
    return barcode ? { barcode, preview } : [];
  });
}
