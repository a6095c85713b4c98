import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { canonicalBarcode, checkDigitFor, parseBarcode } from './barcode';

describe('parseBarcode', () => {
  it.each([
    '071234567898',
    '0071234567898',
    '00071234567898',
    '0 71234 56789 8',
    '0-71234-56789-8',
    ' 071234567898\n',
    '0\u00a071234\u201356789\u200b8',
    '０７１２３４５６７８９８',
    '٠٧١٢٣٤٥٦٧٨٩٨',
    '۰۷۱۲۳۴۵۶۷۸۹۸',
    'https://id.gs1.org/01/00071234567898',
    'https://brand.example/p/01/00071234567898/10/LOT7?17=271231',
    'HTTPS://BRAND.EXAMPLE/01/071234567898',
  ])('reads %j as the one product that it names', (input) => {
    expect(parseBarcode(input)).toMatchObject({
      valid: true,
      canonical: '0071234567898',
      candidates: ['0071234567898'],
      isShopCode: false,
    });
  });

  it.each([
    ['06543217', '065100004327'],
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234640', '012340000060'],
    ['01234565', '012345000065'],
  ])('expands UPC-E %s to %s, and keeps both as candidates', (upcE, upcA) => {
    expect(parseBarcode(upcE)).toMatchObject({
      canonical: `0${upcA}`,
      candidates: [`0${upcA}`, upcE],
      isShopCode: false,
    });
  });

  it('keeps an EAN-8 at eight digits, however it is padded', () => {
    for (const input of ['96385074', '0000096385074', '00000096385074']) {
      expect(parseBarcode(input)).toMatchObject({ candidates: ['96385074'] });
    }
  });

  it('takes a case code for a product of its own', () => {
    expect(parseBarcode('10071234567895')).toMatchObject({
      canonical: '10071234567895',
    });
  });

  it.each([
    ['212345003992', true],
    ['412345678903', true],
    ['2001234567893', true],
    ['00212345003992', true],
    ['4006381333931', false],
    ['20071234567892', false],
  ])('knows whether a shop assigned %s: %s', (input, isShopCode) => {
    expect(parseBarcode(input)).toMatchObject({ valid: true, isShopCode });
  });

  it.each([
    ['071234567890', 'check_digit'],
    ['06543210', 'check_digit'],
    ['', 'wrong_length'],
    ['7123456789', 'wrong_length'],
    ['0'.repeat(100_000), 'wrong_length'],
    ['07123456789B', 'not_digits'],
    ['https://brand.example/win?code=/01/00071234567898', 'not_digits'],
  ])('refuses bad input %#, and names the cause', (input, problem) => {
    expect(parseBarcode(input)).toEqual({ valid: false, problem });
  });

  it('catches any one mistyped digit', () => {
    const bodies = fc.stringMatching(/^\d{11,13}$/);
    const slips = fc.integer({ min: 1, max: 9 });
    fc.assert(
      fc.property(bodies, fc.nat(11), slips, (body, at, slip) => {
        const digits = [...body, checkDigitFor(body)].map(Number);
        expect(parseBarcode(digits.join('')).valid).toBe(true);
        const mistyped = digits.map((digit, place) =>
          place === at ? (digit + slip) % 10 : digit,
        );
        expect(parseBarcode(mistyped.join('')).valid).toBe(false);
      }),
    );
  });
});

describe('canonicalBarcode', () => {
  it.each([
    ['34000470693', '0034000470693'],
    ['00034000470693', '0034000470693'],
    ['0000012345670', '12345670'],
  ])('pads %s to %s', (digits, canonical) => {
    expect(canonicalBarcode(digits)).toBe(canonical);
  });
});
