import { parseBarcode } from '@meercart/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { currentProduct } from '../lib/product-record';
import { disk } from '../test/memory-storage';
import { capturedLabel, listing, OAT_BAR } from '../test/product-fixtures';
import {
  check,
  FULL_CHECK,
  isOnDisk,
  newPhone,
  restart,
} from '../test/shopper';
import { checkRecord, finishCheck } from './checks';
import {
  findByBarcode,
  findListings,
  refreshProduct,
  wantsRefresh,
} from './listings';
import { openedRecord, recordWithBarcode } from './product-records';
import { eraseStorageExcept } from './storage/device-storage';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const found = (...products) => ({
  outcome: 'answered',
  data: { products, failedSources: [] },
});
const answering = (result) => ({ call: vi.fn(async () => result) });
const scan = (functions, code) =>
  findByBarcode(functions, parseBarcode(code), {});

beforeEach(() => newPhone({ premium: true }));

describe('a scan', () => {
  it.each([
    [{ outcome: 'refused', code: 'not_found' }, 'not_found'],
    [{ outcome: 'refused', code: 'invalid_request' }, 'failed'],
    [{ outcome: 'failed' }, 'failed'],
    [found(), 'failed'],
  ])('answered %j ends as %s', async (result, outcome) => {
    expect(await scan(answering(result), OAT_BAR)).toEqual({ outcome });
  });

  it.each(['06543217', '065100004327', '00065100004327'])(
    'of %s opens the cached product with no request',
    async (code) => {
      check('0065100004327');
      await restart();
      const functions = answering({ outcome: 'failed' });
      const { record } = await scan(functions, code);
      expect(record.product.id).toBe('0065100004327');
      expect(functions.call).not.toHaveBeenCalled();
    },
  );

  it('looks a damaged product up afresh', async () => {
    disk.texts.set(`meercart:product:${OAT_BAR}`, '{"version":1,"data":{}}');
    const { record } = await scan(answering(found(listing())), OAT_BAR);
    expect(record.product).toEqual(listing());
  });

  it('is not refreshed by its own Result, but is by the next', async () => {
    const { record } = await scan(answering(found(listing())), OAT_BAR);
    checkRecord(record, FULL_CHECK);
    expect([wantsRefresh(OAT_BAR), wantsRefresh(OAT_BAR)]).toEqual([
      false,
      true,
    ]);
  });
});

describe('a search', () => {
  it('knows a captured product by its barcode, and stores none of its hits', async () => {
    await finishCheck(capturedLabel({ barcode: OAT_BAR }), FULL_CHECK);
    await restart();
    const other = listing({ barcode: '96385074' });
    const { products } = await findListings(
      answering(found(listing(), other)),
      { by: 'words', words: 'oat', submitted: false },
      {},
    );
    expect(products).toEqual([listing(), other]);
    expect(recordWithBarcode(OAT_BAR).product.id).toBe('label-1');
    await restart();
    expect(isOnDisk(other.id)).toBe(false);
  });
});

describe('a refresh', () => {
  beforeEach(() => void check(OAT_BAR));
  const shown = () => currentProduct(openedRecord(OAT_BAR));

  it('shows a warning that the source has added', async () => {
    await refreshProduct(
      answering(found(listing({ traceTags: ['peanut'] }))),
      OAT_BAR,
    );
    expect(shown().traceTags).toEqual(['peanut']);
    expect(openedRecord(OAT_BAR).wasChecked).toBe(true);
  });

  it.each([
    ['fails', { outcome: 'failed' }, false],
    ['finds nothing', { outcome: 'refused', code: 'not_found' }, true],
    ['finds another product', found(listing({ barcode: '96385074' })), true],
  ])('changes nothing when it %s', async (_, result, wasAnswered) => {
    expect(await refreshProduct(answering(result), OAT_BAR)).toBe(wasAnswered);
    expect(shown()).toEqual(listing());
  });

  it('stores nothing once all data has been cleared', async () => {
    const call = async () => {
      await eraseStorageExcept('entitlement');
      await restart();
      return found(listing());
    };
    await refreshProduct({ call }, OAT_BAR);
    await restart();
    expect(isOnDisk(OAT_BAR)).toBe(false);
  });
});
