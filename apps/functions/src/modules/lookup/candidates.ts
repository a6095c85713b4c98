import type { Product } from '@meercart/shared';
import { compact, uniq } from 'es-toolkit';
import type { Holding } from '../catalogue/catalogue';
import { codesOf } from '../catalogue/codes';
import { awaitsOpenFoodFacts, productOf } from '../catalogue/merge-records';
import type { Entry, SourceRecord } from '../catalogue/source-record';
import { collectAnswers, type Failure } from '../upstream/collect-answers';
import type { Candidate, LookupContext } from './sources';

/** The most that Open Food Facts puts on a page. */
const MAX_CODES_PER_CALL = 100;

/** How hard to try for the Open Food Facts records that the catalogue lacks. */
export type Completion = 'never' | 'if_quick' | 'always';

/** Turns the barcodes that a search found into products, in the same order. */
export async function productsOf(
  candidates: Candidate[],
  completion: Completion,
  context: LookupContext,
): Promise<{ products: Product[]; failures: Failure[] }> {
  const barcodes = uniq(candidates.map(({ barcode }) => barcode));
  const held = await context.catalogue.read(barcodes);
  const { holdings, failures } = await completed(held, completion, context);
  const products = holdings.map(
    (holding) => productOf(holding) ?? previewOf(holding, candidates),
  );
  return { products: compact(products), failures };
}

async function completed(
  held: Holding[],
  completion: Completion,
  { catalogue, sources }: LookupContext,
): Promise<{ holdings: Holding[]; failures: Failure[] }> {
  const partial = held
    .filter(awaitsOpenFoodFacts)
    .map(({ barcode }) => barcode);
  if (completion === 'never' || partial.length === 0) {
    return { holdings: held, failures: [] };
  }

  const codes = partial.flatMap(codesOf).slice(0, MAX_CODES_PER_CALL);
  const { values, failures } = await collectAnswers(
    [sources.openProducts(codes)],
    () => completion === 'if_quick',
  );
  const [absent] = values;
  if (!absent) return { holdings: held, failures };

  const holdings = new Map(held.map((holding) => [holding.barcode, holding]));
  for (const { barcode, entries } of await catalogue.read(partial)) {
    // Not stored: a search leaves out discontinued products, which a scan still finds.
    const misses = codesOf(barcode)
      .filter((code) => absent.includes(code))
      .map((code) => openEntry(code, null));
    holdings.set(barcode, { barcode, entries: [...entries, ...misses] });
  }
  return { holdings: [...holdings.values()], failures };
}

function previewOf(holding: Holding, candidates: Candidate[]): Product | null {
  const { barcode } = holding;
  const record = candidates.find(
    (candidate) => candidate.barcode === barcode && candidate.preview,
  )?.preview;
  if (!record || !awaitsOpenFoodFacts(holding)) return null;
  const product = productOf({
    barcode,
    entries: [openEntry(record.code, record)],
  });
  return product && { ...product, isPartial: true };
}

function openEntry(code: string, record: SourceRecord | null): Entry {
  return { source: 'open', code, record, fetchedAt: new Date() };
}
