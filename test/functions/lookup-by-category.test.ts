import { blankRecord } from '@meercart/functions/src/modules/catalogue/source-record';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { barcode, listing, startService } from './support/product-service';

test('alternatives are full records from the category and those below it', async () => {
  const { alternatives, calls } = await startService([
    listing(1, { category: 'en:biscuits', traceTags: ['en:nuts'], scans: 9 }),
    listing(2, {
      category: 'en:shortbread',
      parentCategories: ['en:biscuits'],
    }),
    listing(3, { category: 'en:biscuits', ingredientsText: null }),
    listing(4, { category: 'en:soups' }),
  ]);
  const products = [
    {
      id: barcode(1),
      ingredientsText: 'Oats, sugar, salt.',
      traceTags: ['tree_nut'],
      isPartial: false,
    },
    { id: barcode(2) },
  ];
  expect(await alternatives('en:biscuits')).toMatchObject({ products });
  expect(await alternatives('en:biscuits')).toMatchObject({ products });
  expect(calls()).toEqual({ off: 1, usda: 0 });
});

test('a USDA category’s products get Open Food Facts’ warnings, so they can pass', async () => {
  const { alternatives } = await startService([
    listing(1, { origin: 'usda', category: 'Snack, Energy & Granola Bars' }),
    listing(2, { origin: 'usda', category: 'Snack, Energy & Granola Bars' }),
    listing(2, { traceTags: ['en:peanuts'] }),
  ]);
  expect(
    (await alternatives('Snack, Energy & Granola Bars')).products,
  ).toMatchObject([
    { id: barcode(1), traceTags: [], isPartial: false },
    { id: barcode(2), traceTags: ['peanut'], isPartial: false },
  ]);
});

test('a well-stocked category is answered from the catalogue, popular products first', async () => {
  const { alternatives, catalogue, calls } = await startService([]);
  const soup = {
    name: 'Soup',
    ingredientsText: 'Leeks',
    categories: ['en:soups'],
  };
  await catalogue.add(
    'open',
    range(60).map((serial) => ({
      ...blankRecord(barcode(serial)),
      ...soup,
      popularity: serial,
    })),
  );
  const { products } = await alternatives('en:soups');
  expect(products.map(({ id }) => id)).toEqual(range(59, 9, -1).map(barcode));
  expect(calls()).toEqual({ off: 0, usda: 0 });
});

test('a failed search is a failure and never an empty category', async () => {
  const { alternatives, databases } = await startService([
    listing(1, { category: 'en:biscuits' }),
  ]);
  databases.behave('off', { mode: 'down' });
  await expect(alternatives('en:biscuits')).rejects.toMatchObject({
    code: 'source_unavailable',
  });

  databases.reset();
  expect((await alternatives('en:biscuits')).products).toHaveLength(1);
  expect(await alternatives('en:soups')).toEqual({
    products: [],
    failedSources: [],
  });
});
