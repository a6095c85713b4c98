import { productSchema } from '@meercart/shared';
import { expect, test } from 'vitest';
import { DAY } from '../../lib/durations';
import { productOf } from './merge-records';
import { blankRecord } from './source-record';

const code = '0071234567898';
const entry = (source, fields, fetchedAt = new Date()) => ({
  source,
  code,
  fetchedAt,
  record: fields && { ...blankRecord(code), name: 'Oat Bars', ...fields },
});
const merged = (...entries) =>
  productSchema.parse(productOf({ barcode: code, entries }));
const older = {
  sourceUpdatedAt: '2022-01-01T00:00:00.000Z',
  ingredientsText: 'Oats, honey',
};
const newer = {
  sourceUpdatedAt: '2026-01-01T00:00:00.000Z',
  ingredientsText: 'Oats, sugar',
};

test('a reviewed record wins outright', () => {
  expect(
    merged(
      entry('open', { ...newer, allergenTags: ['fish'] }),
      entry('reviewed', older),
    ),
  ).toMatchObject({
    source: 'reviewed',
    ingredientsText: 'Oats, honey',
    allergenTags: [],
  });
});

test('the newer list wins and keeps the other record’s warnings, but not its marks', () => {
  const open = {
    ...older,
    allergenTags: ['gluten'],
    traceTags: ['peanut'],
    certificationTags: ['kosher'],
    categories: ['en:bars'],
    photoUri: 'https://images.example/1.jpg',
  };
  expect(
    merged(
      entry('open', open),
      entry('usda', { ...newer, categories: ['Snacks'] }),
    ),
  ).toMatchObject({
    id: code,
    source: 'usda',
    alsoFrom: ['open'],
    ingredientsText: 'Oats, sugar',
    allergenTags: ['gluten'],
    traceTags: ['peanut'],
    certificationTags: [],
    category: 'en:bars',
    photoUri: 'https://images.example/1.jpg',
    isPartial: false,
  });
});

test('warnings stated in the losing record’s text are kept', () => {
  const usda = {
    ...older,
    ingredientsText: 'OATS, BUTTER. CONTAINS: MILK. MAY CONTAIN PEANUTS.',
  };
  expect(
    merged(
      entry('open', { ...newer, allergenTags: ['none'] }),
      entry('usda', usda),
    ),
  ).toMatchObject({
    source: 'open',
    allergenTags: ['milk'],
    traceTags: ['peanut'],
  });
});

test('an allergen in the losing list is never cleared, and is no allergen data either', () => {
  const usda = entry('usda', { ...older, ingredientsText: 'OATS, PEANUTS.' });
  const tagsBeside = (allergenTags) =>
    merged(entry('open', { ...newer, allergenTags }), usda).allergenTags;
  expect(tagsBeside(['gluten'])).toEqual(['gluten', 'peanut']);
  expect(tagsBeside(['none'])).toEqual(['peanut']);
  expect(tagsBeside([])).toEqual([]);
});

test('a whole list beats a newer stub of it', () => {
  const ingredientsText = 'SUGAR, CORN SYRUP, WATER, GELATIN, CITRIC ACID.';
  expect(
    merged(
      entry('open', { ...newer, ingredientsText: 'Sugar, corn syrup' }),
      entry('usda', { ...older, ingredientsText }),
    ),
  ).toMatchObject({ source: 'usda', ingredientsText });
});

test('the losing record’s "none" does not vouch for the winning list', () => {
  const open = entry('open', { ...older, allergenTags: ['none'] });
  expect(merged(open, entry('usda', newer)).allergenTags).toEqual([]);
});

test.each([null, 'See pack', 'Oats, sugar,', 'xqzv, wkkpt, rrtyu'])(
  'a usable list beats a newer record whose list is %j',
  (ingredientsText) => {
    const open = entry('open', { ...newer, ingredientsText });
    expect(merged(open, entry('usda', older)).source).toBe('usda');
  },
);

test('a USDA record is partial unless Open Food Facts has lately said that it has none', () => {
  const usda = entry('usda', newer);
  const yesterday = new Date(Date.now() - DAY);
  expect(merged(usda).isPartial).toBe(true);
  expect(merged(usda, entry('open', null, yesterday)).isPartial).toBe(true);
  expect(merged(usda, entry('open', null)).isPartial).toBe(false);
});
