import { KEPT_PER_KEY } from '@meercart/functions/src/modules/catalogue/search-index';
import { blankRecord } from '@meercart/functions/src/modules/catalogue/source-record';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { barcode, listing, startService } from './support/product-service';

const record = (serial, name, fields) => ({
  ...blankRecord(barcode(serial)),
  name,
  ...fields,
});
const namesIn = ({ products }) => products.map(({ name }) => name);

describe('the catalogue', () => {
  test('matches word beginnings in any order, case or accents, popular products first', async () => {
    const { type, catalogue } = await startService([]);
    await catalogue.add('open', [
      record(1, 'Crème Brûlée', { brand: 'Baker’s Row', popularity: 3 }),
      record(2, 'Vanilla Creme Wafers', { popularity: 90 }),
      record(3, 'Süße Œufs, Vitamin C'),
    ]);
    expect(namesIn(await type('CREM'))).toEqual([
      'Vanilla Creme Wafers',
      'Crème Brûlée',
    ]);
    expect(namesIn(await type("brul crème baker's"))).toEqual(['Crème Brûlée']);
    expect(namesIn(await type('bakers c'))).toEqual(['Crème Brûlée']);
    expect(namesIn(await type('oeufs susse'))).toEqual([
      'Süße Œufs, Vitamin C',
    ]);
    expect(namesIn(await type('reme'))).toEqual([]);
    expect(namesIn(await type('../ * __'))).toEqual([]);
  });

  test('keeps a common word’s most popular products, and finds the others by a rarer word', async () => {
    const { type, catalogue, calls, firestore } = await startService([]);
    const teas = range(1500).map((serial) =>
      record(serial, 'Tea', { popularity: serial + 1 }),
    );
    await catalogue.add('open', teas.slice(0, 700));
    await catalogue.add('open', teas.slice(700));
    await catalogue.add('open', [
      record(2000, 'Nettle Tea'),
      record(2001, 'Top Tea', { popularity: 9000 }),
    ]);

    const { products } = await type('tea');
    expect(products.map(({ id }) => id)).toEqual(
      [2001, ...range(1499, 1480, -1)].map(barcode),
    );
    expect(calls()).toEqual({ off: 0, usda: 0 });
    expect(namesIn(await type('tea net'))).toEqual(['Nettle Tea']);
    const page = await firestore.doc('openIndex/word:tea').get();
    expect(Object.keys(page.get('lines'))).toHaveLength(KEPT_PER_KEY + 1);
  });

  test('finds a name however it is spaced or joined', async () => {
    const { type, catalogue } = await startService([]);
    await catalogue.add('open', [
      record(1, 'Oatmilk'),
      record(2, 'Oat-Milk'),
      record(3, 'Mac & Cheese'),
    ]);
    expect(namesIn(await type('oatmilk'))).toEqual(['Oatmilk', 'Oat-Milk']);
    expect(namesIn(await type('oat mi'))).toEqual(['Oat-Milk', 'Oatmilk']);
    expect(namesIn(await type('mac and ch'))).toEqual(['Mac & Cheese']);
  });

  test('follows a change of name', async () => {
    const { type, catalogue } = await startService([]);
    await catalogue.add('open', [record(1, 'Plain Crisps')]);
    await catalogue.add('open', [
      record(1, 'Salted Crisps', { sourceUpdatedAt: '2026-01-01T00:00:00Z' }),
    ]);
    expect(namesIn(await type('plain'))).toEqual([]);
    expect(namesIn(await type('crisps salt'))).toEqual(['Salted Crisps']);
  });
});

describe('the public sources', () => {
  const stock = [
    listing(1, { name: 'Oat Bars', traceTags: ['en:peanuts'] }),
    listing(2, { name: 'Oat Rings', origin: 'usda' }),
  ];

  test('typing asks USDA once and never Open Food Facts, so its rows are partial', async () => {
    const { type, calls } = await startService(stock);
    await type('oat rin');
    expect((await type('Oat  RIN')).products).toMatchObject([
      { name: 'Oat Rings', isPartial: true },
    ]);
    expect(calls()).toEqual({ off: 0, usda: 1 });
  });

  test('submitting asks both, and reads the hits in full', async () => {
    const { submit } = await startService(stock);
    expect(await submit('oat')).toMatchObject({
      products: [
        {
          name: 'Oat Bars',
          ingredientsText: 'Oats, sugar, salt.',
          traceTags: ['peanut'],
          isPartial: false,
        },
        { name: 'Oat Rings', isPartial: false },
      ],
      failedSources: [],
    });
  });

  test('a hit that cannot be read in full is partial, and stays out of the catalogue', async () => {
    const { submit, scan, databases } = await startService(stock);
    databases.behave('off', { mode: 'down' });
    expect(await submit('bars')).toMatchObject({
      products: [{ name: 'Oat Bars', ingredientsText: null, isPartial: true }],
      failedSources: ['open'],
    });
    databases.reset();
    expect((await scan(barcode(1))).products).toMatchObject([
      { ingredientsText: 'Oats, sugar, salt.' },
    ]);
  });

  test('partly failed, failed and empty are distinct', async () => {
    const { submit, databases } = await startService(stock);
    expect(await submit('quince')).toEqual({ products: [], failedSources: [] });

    databases.behave('usda', { mode: 'down' });
    expect(await submit('oat')).toMatchObject({
      products: [{ name: 'Oat Bars' }],
      failedSources: ['usda'],
    });
    await expect(submit('rings')).rejects.toMatchObject({
      code: 'source_unavailable',
    });
  });
});
