import { expect, test } from 'vitest';
import { extractLabelText } from './extract-label-text';

test('keeps the list and its statements, and rejoins wrapped lines', () => {
  const pack = `TRAIL CRUNCH
Nutrition Facts
Calories 150
INGREDIENTS: OATS, COCOA
BUTTER, HAZEL-
NUTS, AIR-
DRIED RAISINS.
CONTAINS: HAZELNUTS.
Distributed by Fieldstone, Dayton, OH 45402
Made in a facility that also
handles peanuts.`;
  expect(extractLabelText(pack)).toBe(
    'INGREDIENTS: OATS, COCOA BUTTER, HAZELNUTS, AIR-DRIED RAISINS. CONTAINS: HAZELNUTS.\nMade in a facility that also handles peanuts.',
  );
});

test('puts commas where lines parted the ingredients', () => {
  expect(extractLabelText('Coconut\nMilk\nSugar')).toBe('Coconut, Milk, Sugar');
});

test('keeps print that names an allergen', () => {
  expect(
    extractLabelText('Rice, salt. Store away from peanuts. Best before 2030.'),
  ).toBe('Rice, salt. Store away from peanuts.');
});

test('leaves a cut-off list cut off', () => {
  expect(extractLabelText('Net wt 2 oz\nIngredients: rice,\nsalt,')).toBe(
    'Ingredients: rice, salt,',
  );
});

test('returns a text with no list whole', () => {
  const text = 'Nutrition Facts\nCalories 150';
  expect(extractLabelText(text)).toBe(text);
});
