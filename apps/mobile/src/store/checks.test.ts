import { parseBarcode } from '@meercart/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { disk } from '../test/memory-storage';
import { capturedLabel, listing, OAT_BAR } from '../test/product-fixtures';
import {
  afterEachWriteOf,
  check,
  checkMany,
  FULL_CHECK,
  historyProducts,
  isOnDisk,
  newPhone,
  restart,
  savedProducts,
} from '../test/shopper';
import { finishCheck, keepSample } from './checks';
import { openedRecord } from './product-records';
import { findProductByBarcode } from './product-store';
import { useQuotaStore } from './quota-store';
import { setSaved } from './saved-store';
import { saveChanges, useWriteFailure } from './storage/device-storage';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const checksLeft = () => useQuotaStore.getState().checksLeft;

beforeEach(() => newPhone({ premium: false }));

describe('a check', () => {
  it('has its product in memory before anything is written', () => {
    expect(check(OAT_BAR).params).toEqual({ id: OAT_BAR });
    expect(openedRecord(OAT_BAR)).toMatchObject({ wasChecked: true });
    expect(isOnDisk(OAT_BAR)).toBe(false);
  });

  it('is counted and listed once when repeated on the same day', async () => {
    check(OAT_BAR);
    check(OAT_BAR);
    await restart();
    expect(checksLeft()).toBe(4);
    expect(await historyProducts()).toEqual([OAT_BAR]);
  });

  it('shows allergens only, outside History, when none is left', async () => {
    await checkMany(5);
    expect(check(OAT_BAR).params).toEqual({ id: OAT_BAR, allergensOnly: '1' });
    expect(openedRecord(OAT_BAR)).toMatchObject({ wasChecked: false });
    expect(await historyProducts()).not.toContain(OAT_BAR);
  });

  it('costs nothing for allergens only, or for the sample', async () => {
    check(OAT_BAR, { allergensOnly: true });
    keepSample(listing({ id: 'sample', barcode: null }));
    expect(openedRecord('sample')).toMatchObject({ wasChecked: true });
    expect(checksLeft()).toBe(5);
    expect(await historyProducts()).toEqual([]);
  });

  it('leaves no row pointing at nothing, wherever the app is closed', async () => {
    await afterEachWriteOf(
      () => {
        check(OAT_BAR);
        setSaved(OAT_BAR, true);
      },
      async () => {
        const rows = [...(await historyProducts()), ...savedProducts()];
        expect(rows.filter((id) => !isOnDisk(id))).toEqual([]);
      },
    );
    expect(savedProducts()).toEqual([OAT_BAR]);
  });

  it('holds its row back while the product cannot be written, and loses neither', async () => {
    disk.refuses = (key) => key.includes(':product:');
    check(OAT_BAR);
    await saveChanges();
    expect(useWriteFailure.getState().hasFailed).toBe(true);
    expect(disk.texts.has('meercart:history:0')).toBe(false);

    disk.refuses = () => false;
    await restart();
    expect(await historyProducts()).toEqual([OAT_BAR]);
    expect(isOnDisk(OAT_BAR)).toBe(true);
  });
});

describe('a captured label with a barcode', () => {
  const label = capturedLabel({ barcode: OAT_BAR });
  const scanned = () => findProductByBarcode(parseBarcode('071234567898'));

  it('is found by that barcode after a restart', async () => {
    await finishCheck(label, FULL_CHECK);
    await restart();
    expect(await scanned()).toEqual(label);
  });

  it('corrects the product that already has it', async () => {
    check(OAT_BAR);
    await finishCheck(label, FULL_CHECK);
    expect(await historyProducts()).toEqual([OAT_BAR]);
    expect(await scanned()).toMatchObject({
      id: OAT_BAR,
      ingredientsText: label.ingredientsText,
    });
  });
});
