import { MINUTE } from '@meercart/functions/src/lib/durations';
import { PROVIDER_LIMITS } from '@meercart/functions/src/modules/upstream/limits';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  barcode,
  letTimePass,
  listing,
  startService,
} from './support/product-service';

const start = () =>
  startService(
    range(40).map((serial) => listing(serial)),
    PROVIDER_LIMITS,
  );
const outcomeOf = (lookup) =>
  lookup.then(
    () => 'found',
    ({ code }) => code,
  );
const tally = async (lookups) =>
  countBy(await Promise.all(lookups.map(outcomeOf)), String);

test('identical requests at one time share one call to each source', async () => {
  const { scan, calls, databases } = await start();
  databases.behave('off', { mode: 'slow', delayMs: 500 });
  const crowd = range(20).map((shopper) =>
    scan(barcode(1), `shopper ${shopper}`),
  );
  expect(await tally(crowd)).toEqual({ found: 20 });
  expect(calls()).toEqual({ off: 1, usda: 1 });
});

test('a crowd gets exactly the budget, and the rest a failure rather than "not found"', async () => {
  const { scan, calls } = await start();
  const crowd = range(25).map((serial) =>
    scan(barcode(serial), `shopper ${serial}`),
  );
  expect(await tally(crowd)).toEqual({ found: 15, source_unavailable: 10 });
  expect(calls().off).toBe(15);

  letTimePass(2 * MINUTE);
  expect(await outcomeOf(scan(barcode(30)))).toBe('found');
});

test('one address is limited alone, and still gets answers from the catalogue', async () => {
  const { scan } = await start();
  for (const serial of range(6)) await scan(barcode(serial), 'eager');

  expect(await outcomeOf(scan(barcode(6), 'eager'))).toBe('rate_limited');
  expect(await outcomeOf(scan(barcode(6), 'neighbour'))).toBe('found');
  expect(
    await tally(range(7).map((serial) => scan(barcode(serial), 'eager'))),
  ).toEqual({ found: 7 });
});

test('a source that answers 429 is left alone for a while', async () => {
  const { scan, calls, databases } = await start();
  databases.behave('off', { mode: 'rate-limited' });
  expect(await outcomeOf(scan(barcode(1)))).toBe('source_unavailable');
  databases.behave('off', { mode: 'healthy' });
  expect(await outcomeOf(scan(barcode(2)))).toBe('source_unavailable');
  expect(calls().off).toBe(1);

  letTimePass(2 * MINUTE);
  expect(await outcomeOf(scan(barcode(2)))).toBe('found');
});

test('neither a shopper’s words nor their address is stored', async () => {
  const { submit, firestore } = await start();
  await submit('matzo');
  const collections = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const stored = collections
    .flatMap(({ docs }) => docs)
    .map((doc) => [doc.ref.path, doc.data()]);
  expect(stored).not.toEqual([]);
  expect(JSON.stringify(stored)).not.toMatch(/matzo|home/);
});
