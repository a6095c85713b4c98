import { parseBarcode } from '@meercart/shared';
import { expect, test } from 'vitest';
import { BARCODES } from './barcodes';
import { STOCK } from './stock';

const stocked = new Set(STOCK.map(({ barcode }) => barcode));

test('every invented barcode can be scanned and looked up', () => {
  for (const barcode of [...stocked, ...Object.values(BARCODES)]) {
    expect(parseBarcode(barcode), barcode).toMatchObject({
      valid: true,
      isShopCode: false,
    });
  }
});

test('no database lists a barcode twice', () => {
  const keys = STOCK.map(({ origin, barcode }) => origin + barcode);
  expect(new Set(keys).size).toBe(STOCK.length);
});

test('the named barcodes are in stock, but for the two that must not be', () => {
  expect(Object.values(BARCODES).filter((code) => !stocked.has(code))).toEqual([
    BARCODES.reviewed,
    BARCODES.notFound,
  ]);
});
