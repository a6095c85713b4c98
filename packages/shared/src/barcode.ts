export type BarcodeProblem = 'not_digits' | 'wrong_length' | 'check_digit';

export interface Barcode {
  /** The digits as they were scanned or typed. */
  digits: string;
  /** The one form in which a product's code is stored and compared: 8, 13 or 14 digits. */
  canonical: string;
  /** Every product the digits can mean, `canonical` first: eight digits can be UPC-E or EAN-8. */
  candidates: string[];
  /** Assigned by a shop, so the same digits mean something else in every other shop. */
  isShopCode: boolean;
}

export type ParsedBarcode =
  ({ valid: true } & Barcode) | { valid: false; problem: BarcodeProblem };

const GTIN_LENGTHS = [8, 12, 13, 14];
const DIGITAL_LINK = /^https?:\/\/[^?#]*\/01\/(\d{8,14})(?:[/?#]|$)/i;
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u2212-]/g;
/** Arabic and Persian keypads type these. Each one's value is its code's last hex digit. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SHOP_PREFIX = /^(?:02|04|2)/;

/** Reads a scanned or typed code: any GTIN, UPC-E, or a GS1 Digital Link. */
export function parseBarcode(input: string): ParsedBarcode {
  const text = input
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
  const digits = DIGITAL_LINK.exec(text)?.[1] ?? text.replace(SEPARATORS, '');
  if (!/^\d*$/.test(digits)) return { valid: false, problem: 'not_digits' };
  if (!GTIN_LENGTHS.includes(digits.length)) {
    return { valid: false, problem: 'wrong_length' };
  }

  const expanded = expandUpcE(digits);
  if (expanded === null && !hasCheckDigit(digits)) {
    return { valid: false, problem: 'check_digit' };
  }
  const canonical = canonicalBarcode(expanded ?? digits);
  return {
    valid: true,
    digits,
    canonical,
    candidates: expanded === null ? [canonical] : [canonical, digits],
    isShopCode: canonical.length === 13 && SHOP_PREFIX.test(canonical),
  };
}

/** Pads a database's digits to the form that `parseBarcode` gives, without checking them. */
export function canonicalBarcode(digits: string): string {
  const significant = digits.replace(/^0+/, '');
  return significant.padStart(significant.length <= 8 ? 8 : 13, '0');
}

export function checkDigitFor(body: string): number {
  const sum = [...body]
    .reverse()
    .reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0);
  return (10 - (sum % 10)) % 10;
}

function hasCheckDigit(digits: string): boolean {
  return checkDigitFor(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** UPC-E drops a run of zeros from a UPC-A; its seventh digit says where. */
function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const layout = Number(digits[6]);
  const kept = Math.min(Math.max(layout, 2), 5) + 1;
  const [head, tail] = [digits.slice(0, kept), digits.slice(kept, 6)];
  let body = `${head}00000${tail}`;
  if (layout <= 2) body = `${head}${layout}0000${tail}`;
  if (layout >= 5) body = `${head}0000${layout}`;
  const expanded = body + digits.slice(7);
  return hasCheckDigit(expanded) ? expanded : null;
}
