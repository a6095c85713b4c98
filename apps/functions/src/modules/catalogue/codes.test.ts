import { parseBarcode } from '@meercart/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { barcodeOf, codesOf } from './codes';

test('an ordinary barcode has one code', () => {
  expect(codesOf('0071234567898')).toEqual(['0071234567898']);
  expect(codesOf('40111445')).toEqual(['40111445']);
});

test('every UPC-E is among the codes of the barcode that it stands for', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[01]\d{6}$/), (body) => {
      const { digits, canonical } = [...'0123456789']
        .map((check) => parseBarcode(body + check))
        .find(({ candidates }) => candidates?.length === 2);
      expect(codesOf(canonical)).toContain(digits);
    }),
    { numRuns: 2000 },
  );
});

test.each(['0212345003992', '0071234567890', '123456789012345678'])(
  'no scan leads to %s',
  (code) => {
    expect(barcodeOf(code)).toBeNull();
  },
);
