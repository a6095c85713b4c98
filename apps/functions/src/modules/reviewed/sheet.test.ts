import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readSheet } from './sheet';

const HEADER = readFileSync(
  'apps/functions/templates/reviewed-products.csv',
  'utf8',
).trim();
const ROW =
  '071234567898,Sésame Halva,Mill Lane,en:halva,"Tahini, sugar.",sesame,"tree nuts, peanuts","halal, gluten free",IFANCA,';
const read = (...lines) => readSheet(Buffer.from(lines.join('\n')));

test('reads the template with a row filled in', () => {
  expect(read(HEADER, ROW)).toMatchObject({
    problems: [],
    notes: [],
    records: [
      {
        code: '0071234567898',
        name: 'Sésame Halva',
        brand: 'Mill Lane',
        categories: ['en:halva'],
        ingredientsText: 'Tahini, sugar.',
        allergenTags: ['sesame'],
        traceTags: ['tree_nut', 'peanut'],
        certificationTags: ['halal', 'gluten_free'],
        certifiers: { halal: 'IFANCA' },
      },
    ],
  });
});

describe('gives the same records for a file with', () => {
  const delimited = (delimiter) =>
    [HEADER, ROW].map((line) => line.replace(/,(?! )/g, delimiter));

  test.each([
    [
      'semicolons under a title',
      ['Reviewed products, week 2', '', ...delimited(';')],
    ],
    ['tabs', delimited('\t')],
    [
      'a byte-order mark and Windows line ends',
      [`\uFEFF${HEADER}\r`, `${ROW}\r`],
    ],
    [
      'headers as people write them',
      [HEADER.toUpperCase().replaceAll('_', ' '), ROW],
    ],
    ['blank rows', [HEADER, ',,,,,,,,,', ROW, '  ', '']],
    ['decomposed accents', [HEADER, ROW.normalize('NFD')]],
    ['a barcode kept as text', [HEADER, `'${ROW}`]],
    [
      'a barcode with spaces',
      [HEADER, ROW.replace('071234567898', '0 71234 56789 8')],
    ],
    [
      'lists as people write them',
      [HEADER, ROW.replace('tree nuts, peanuts', 'Tree-Nuts and Peanut.')],
    ],
  ])('%s', (_, lines) => {
    expect(read(...lines)).toEqual(read(HEADER, ROW));
  });
});

describe('names the row and the cause of', () => {
  test.each([
    ['071234567898', '7.12346E+10', 'scientific notation'],
    ['071234567898', '71234567898', 'lost its leading zeros'],
    ['071234567898', '5000110000000', 'was rounded'],
    ['071234567898', '71234567898.0', 'formatted as a number'],
    ['071234567898', '071234567890', 'wrong check digit'],
    ['071234567898', '212345003992', 'shop’s own code'],
    ['Sésame Halva', '#REF!', 'name holds the spreadsheet error'],
    ['"Tahini, sugar."', '', 'ingredients is empty'],
    ['"Tahini, sugar."', 'Tahini, sugar.', 'needs quotation marks'],
    [
      'gluten free"',
      'gluten free',
      'quotation mark is out of place or not closed',
    ],
    [',sesame,', ',qwzx,', 'allergens has "qwzx"'],
    [',sesame,', ',n/a,', 'allergens has "n/a"'],
    ['gluten free', 'organic', 'marks has "organic"'],
    ['halal, ', '', 'marks lacks "halal"'],
  ])('%s saved as "%s"', (clean, damaged, cause) => {
    const { records, problems } = read(
      'Title',
      HEADER,
      ROW.replace(clean, damaged),
    );
    expect(records).toEqual([]);
    expect(problems[0]).toMatch(/^Row 3: /);
    expect(problems[0]).toContain(cause);
  });

  test('a barcode that is there twice, however it is padded', () => {
    expect(read(HEADER, ROW, `0${ROW}`).problems).toEqual([
      'Row 3: row 2 has the same barcode.',
    ]);
  });

  test('a row that ends before its warnings', () => {
    expect(read(HEADER, ROW.split(',sesame')[0]).problems[0]).toContain(
      'Row 2: it has fewer cells',
    );
  });
});

test('refuses a file that lacks a warning column, or is not UTF-8', () => {
  expect(() => read(HEADER.replace('may_contain', 'traces'), ROW)).toThrow(
    'no "may_contain" column',
  );
  expect(() => readSheet(Buffer.from(`${HEADER}\n${ROW}`, 'latin1'))).toThrow(
    'CSV UTF-8',
  );
});

test('lists the words that the engine cannot read, and keeps the record', () => {
  const { records, notes } = read(HEADER, ROW.replace('sugar', 'zorbium'));
  expect(notes).toEqual(['Row 2: the engine cannot read "zorbium".']);
  expect(records).toHaveLength(1);
});
