import { readLabel } from '@meercart/screening';
import {
  ALERT_CODES,
  DIETS,
  FAITHS,
  isAlertCode,
  parseBarcode,
} from '@meercart/shared';
import { compact, snakeCase, uniq } from 'es-toolkit';
import { InputError } from '../../lib/input-error';

const MARKS: string[] = [
  ...FAITHS,
  ...DIETS.filter((diet) => diet !== 'pescatarian'),
  ...['lactose', ...ALERT_CODES].map((code) => `${code}_free`),
];
const SAYS_NONE = /^(?:none|[-–—])?\.?$/i;
const RETYPE = 'Format the column as Text and type it again.';

/** What spreadsheets do to a long number, by the look of the result. */
const MANGLINGS: [look: RegExp, cause: string][] = [
  [
    /^[\d.,]+e\+?\d+$/i,
    'was turned into scientific notation, and digits are lost',
  ],
  [/^\d{1,7}0{6,}$/, 'was rounded, and digits are lost'],
  [/^\d[\d ]*[.,'’][\d.,'’]*$/, 'was formatted as a number'],
  [
    /^(?:\d{6,7}|\d{9,11})$/,
    'is too short, and has probably lost its leading zeros',
  ],
];

export function readBarcode(cell: string): string {
  // Both are ways to make a spreadsheet keep digits as text: '0712 and ="0712".
  const text = cell.replace(/^'|^="(.*)"$/, '$1');
  if (text === '') throw new InputError('is empty.');
  const mangling = MANGLINGS.find(([look]) => look.test(text));
  if (mangling) throw new InputError(`"${text}" ${mangling[1]}. ${RETYPE}`);

  const parsed = parseBarcode(text);
  if (!parsed.valid) {
    const isMistyped = parsed.problem === 'check_digit';
    throw new InputError(
      `"${text}" ${isMistyped ? 'has a wrong check digit' : 'is not 8, 12, 13 or 14 digits'}.`,
    );
  }
  if (parsed.isShopCode) {
    throw new InputError(
      `"${text}" is a shop’s own code, which is never looked up.`,
    );
  }
  return parsed.canonical;
}

export function readText(cell: string, maxLength: number): string {
  if (cell === '') throw new InputError('is empty.');
  if (/^#[A-Z/0]+[!?]$|^#N\/A$/.test(cell)) {
    throw new InputError(`holds the spreadsheet error ${cell}`);
  }
  if (cell.length > maxLength) {
    throw new InputError(`is longer than ${maxLength} characters.`);
  }
  return cell;
}

/** Our codes, or any wording that the engine reads, such as "almonds". */
export function readAllergens(cell: string): string[] {
  return itemsOf(cell).map((item) => {
    const code = snakeCase(item).replace(/s$/, '');
    if (isAlertCode(code)) return code;
    const { unread, mentions } = readLabel(item);
    if (unread.length === 0 && mentions.length > 0) return item;
    throw new InputError(
      `has "${item}", which is no allergen we know. Use ${ALERT_CODES.join(', ')}.`,
    );
  });
}

export function readMarks(cell: string): string[] {
  return itemsOf(cell).map((item) => {
    const mark = snakeCase(item);
    if (MARKS.includes(mark)) return mark;
    throw new InputError(
      `has "${item}", which is no mark we know. Use ${MARKS.join(', ')}.`,
    );
  });
}

function itemsOf(cell: string): string[] {
  if (SAYS_NONE.test(cell)) return [];
  const items = cell.toLowerCase().split(/[,;|&.\n]|\band\b/);
  return uniq(compact(items.map((item) => item.trim())));
}
