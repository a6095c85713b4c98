import {
  parseBarcode,
  type BarcodeProblem,
  type LookupResult,
} from '@meercart/shared';
import { compact, uniqBy } from 'es-toolkit';
import { ServiceError } from '../../lib/service-error';
import type { Holding } from '../catalogue/catalogue';
import { codesOf } from '../catalogue/codes';
import { isFresh } from '../catalogue/freshness';
import { isUsableList } from '../catalogue/label-facts';
import { productOf, rankedHits } from '../catalogue/merge-records';
import {
  PUBLIC_SOURCES,
  type PublicSource,
  type Slot,
} from '../catalogue/source-record';
import { collectAnswers } from '../upstream/collect-answers';
import { lookupResult } from './lookup-result';
import type { LookupContext, Statement } from './sources';

const PROBLEMS: Record<BarcodeProblem, string> = {
  not_digits: 'A barcode has digits only.',
  wrong_length: 'A barcode has 8, 12, 13 or 14 digits.',
  check_digit: 'The barcode’s check digit is wrong.',
};

export async function lookupByBarcode(
  input: string,
  { catalogue, sources }: LookupContext,
): Promise<LookupResult> {
  const barcode = acceptBarcode(input);
  const [held = { barcode, entries: [] }] = await catalogue.read([barcode]);
  const { values, failures } = await collectAnswers(
    slotsToAsk(held).map((slot) => sources.product(slot)),
    (statements) => updated(held, statements).entries.some(hasUsableList),
  );

  const product = productOf(updated(held, values));
  if (!product && failures.length === 0) {
    throw new ServiceError('not_found', 'No database has this barcode.');
  }
  return lookupResult(compact([product]), failures);
}

function acceptBarcode(input: string): string {
  const parsed = parseBarcode(input);
  if (!parsed.valid) {
    throw new ServiceError('invalid_request', PROBLEMS[parsed.problem]);
  }
  if (parsed.isShopCode) {
    throw new ServiceError(
      'invalid_request',
      'This is a shop’s own code, which means something else in every shop.',
    );
  }
  return parsed.canonical;
}

function slotsToAsk(held: Holding): Slot<PublicSource>[] {
  const [best] = rankedHits(held);
  if (best?.source === 'reviewed') return [];
  // USDA has no warnings to add, so an imported record spends no call on it.
  if (best?.source === 'open' && isFresh(best) && hasUsableList(best))
    return [];

  const fresh = held.entries.filter(isFresh).map(slotName);
  return codesOf(held.barcode)
    .flatMap((code) => PUBLIC_SOURCES.map((source) => ({ source, code })))
    .filter((slot) => !fresh.includes(slotName(slot)));
}

function updated(
  { barcode, entries }: Holding,
  statements: Statement[],
): Holding {
  const fetchedAt = new Date();
  const answered = statements.map((statement) => ({ ...statement, fetchedAt }));
  return { barcode, entries: uniqBy([...answered, ...entries], slotName) };
}

function hasUsableList({ record }: Statement): boolean {
  return isUsableList(record?.ingredientsText ?? null);
}

function slotName({ source, code }: Slot): string {
  return `${source} ${code}`;
}
