import { parseBarcode } from '@meercart/shared';
import { uniq } from 'es-toolkit';

/** The barcode that a source's code stands for, or null if no scan could lead to it. */
export function barcodeOf(code: string): string | null {
  const parsed = parseBarcode(code);
  return parsed.valid && !parsed.isShopCode ? parsed.canonical : null;
}

/**
 * Every code that a source may keep this barcode under. Neither database
 * expands UPC-E, so a small pack can be filed under its eight digits.
 */
export function codesOf(barcode: string): string[] {
  const upc = barcode.padStart(12, '0').slice(-12);
  const shortForms = [
    upc.slice(0, 3) + upc.slice(8, 11) + upc.charAt(3),
    upc.slice(0, 4) + upc.slice(9, 11) + '3',
    upc.slice(0, 5) + upc.charAt(10) + '4',
    upc.slice(0, 6) + upc.charAt(10),
  ].map((body) => body + upc.charAt(11));
  return uniq([
    barcode,
    ...shortForms.filter((form) => barcodeOf(form) === barcode),
  ]);
}
