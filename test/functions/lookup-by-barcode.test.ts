import { DAY, HOUR } from '@meercart/functions/src/lib/durations';
import { blankRecord } from '@meercart/functions/src/modules/catalogue/source-record';
import { describe, expect, test } from 'vitest';
import {
  barcode,
  letTimePass,
  listing,
  startService,
} from './support/product-service';

const NOT_FOUND = { code: 'not_found' };
const FAILED = { code: 'source_unavailable' };

test('both sources are asked once, and the catalogue answers from then on', async () => {
  const { scan, calls } = await startService([
    listing(1, { traceTags: ['en:peanuts'], updatedOn: '2024-01-01' }),
    listing(1, { origin: 'usda', ingredientsText: 'OATS, HONEY.' }),
  ]);
  const product = {
    id: barcode(1),
    source: 'usda',
    ingredientsText: 'OATS, HONEY.',
    traceTags: ['peanut'],
    isPartial: false,
  };
  expect(await scan(barcode(1))).toMatchObject({
    products: [product],
    failedSources: [],
  });
  expect(await scan(`0${barcode(1)}`)).toMatchObject({ products: [product] });
  expect(calls()).toEqual({ off: 1, usda: 1 });
});

test('a reviewed record answers without any source being asked', async () => {
  const { scan, calls, catalogue } = await startService([listing(1)]);
  await catalogue.add('reviewed', [
    { ...blankRecord(barcode(1)), ingredientsText: 'Oats' },
  ]);
  letTimePass(400 * DAY);
  expect((await scan(barcode(1))).products).toMatchObject([
    { source: 'reviewed' },
  ]);
  expect(calls()).toEqual({ off: 0, usda: 0 });
});

test.each(['06543217', '065100004327'])(
  'a small pack filed under %s is one product, however it is scanned',
  async (filedAs) => {
    const { scan, type } = await startService([
      listing(1, { barcode: filedAs }),
    ]);
    const products = [{ id: '0065100004327', barcode: '0065100004327' }];
    expect(await scan('0065100004327')).toMatchObject({ products });
    expect(await scan('06543217')).toMatchObject({ products });
    expect(await type('oat')).toMatchObject({ products });
  },
);

test('a catalogued record with only a name does not end the lookup', async () => {
  const { scan, catalogue } = await startService([
    listing(1, { origin: 'usda' }),
  ]);
  await catalogue.add('open', [{ ...blankRecord(barcode(1)), name: 'Bars' }]);
  expect((await scan(barcode(1))).products).toMatchObject([
    { source: 'usda', ingredientsText: 'Oats, sugar, salt.' },
  ]);
});

test('"not found" is remembered for an hour', async () => {
  const { scan, calls } = await startService([]);
  await expect(scan(barcode(1))).rejects.toMatchObject(NOT_FOUND);
  await expect(scan(barcode(1))).rejects.toMatchObject(NOT_FOUND);
  expect(calls()).toEqual({ off: 1, usda: 1 });

  letTimePass(HOUR);
  await expect(scan(barcode(1))).rejects.toMatchObject(NOT_FOUND);
  expect(calls()).toEqual({ off: 2, usda: 2 });
});

test('an old record is refreshed, and one that its source has dropped goes', async () => {
  const { scan, type, catalogue } = await startService([
    listing(1, { traceTags: ['en:nuts'] }),
  ]);
  const old = (serial) => ({
    ...blankRecord(barcode(serial)),
    name: 'Flapjack',
    ingredientsText: 'Oats',
  });
  await catalogue.add('open', [old(1), old(2)]);
  letTimePass(15 * DAY);

  expect((await scan(barcode(1))).products).toMatchObject([
    { traceTags: ['tree_nut'] },
  ]);
  await expect(scan(barcode(2))).rejects.toMatchObject(NOT_FOUND);
  expect((await type('flapjack')).products).toEqual([]);
});

describe.each(['down', 'rate-limited', 'slow'])(
  'while a source is %s',
  (mode) => {
    test.each(['off', 'usda'])(
      'what only %s has is a failure, which is not remembered',
      async (origin) => {
        const { scan, databases } = await startService([
          listing(1, { origin }),
        ]);
        databases.behave(origin, { mode });
        await expect(scan(barcode(1))).rejects.toMatchObject(FAILED);

        databases.behave(origin, { mode: 'healthy' });
        expect((await scan(barcode(1))).products).toHaveLength(1);
      },
    );

    test('its stale record is served, with its age', async () => {
      const { scan, databases, catalogue } = await startService([]);
      const lastMonth = new Date(Date.now() - 30 * DAY);
      await catalogue.add(
        'open',
        [{ ...blankRecord(barcode(1)), ingredientsText: 'Oats' }],
        lastMonth,
      );
      databases.behave('off', { mode });
      expect(await scan(barcode(1))).toMatchObject({
        products: [{ fetchedAt: lastMonth.toISOString(), isPartial: false }],
        failedSources: ['open'],
      });
    });

    test('USDA’s record is partial without Open Food Facts’ trace warnings', async () => {
      const { scan, databases } = await startService([
        listing(1),
        listing(1, { origin: 'usda' }),
      ]);
      databases.behave('off', { mode });
      expect(await scan(barcode(1))).toMatchObject({
        products: [{ source: 'usda', isPartial: true }],
        failedSources: ['open'],
      });
    });
  },
);

test('a source that was too slow for one answer completes the next', async () => {
  const { scan, databases, calls } = await startService([
    listing(1, { traceTags: ['en:peanuts'] }),
    listing(1, { origin: 'usda' }),
  ]);
  databases.behave('off', { mode: 'slow', delayMs: 3500 });
  const product = async () => (await scan(barcode(1))).products[0];

  expect(await product()).toMatchObject({ isPartial: true });
  await expect
    .poll(product, { timeout: 20_000 })
    .toMatchObject({ isPartial: false, traceTags: ['peanut'] });
  expect(calls().off).toBe(1);
});
