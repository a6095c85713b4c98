import { beforeEach, describe, expect, it, vi } from 'vitest';
import { disk } from '../test/memory-storage';
import { OAT_BAR } from '../test/product-fixtures';
import {
  barcodeNumber,
  changesMadeBy,
  check,
  checkMany,
  historyProducts,
  newPhone,
  restart,
} from '../test/shopper';
import {
  HISTORY_CHUNK_SIZE,
  loadOlderHistory,
  removeFromHistory,
  useHistoryStore,
} from './history-store';
import { useDamagedRecords } from './storage/damaged-records';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const entries = () => useHistoryStore.getState().entries;
const newestFirst = (count) =>
  Array.from({ length: count }, (_, at) => barcodeNumber(count - 1 - at));

beforeEach(() => newPhone({ premium: true }));

describe('History', () => {
  it('with 5,000 entries opens by two reads, and a check writes under 4 KB', async () => {
    for (let number = 0; number < 4_999; number += 1) {
      check(barcodeNumber(number));
      if (number % 50 === 0) await restart();
    }
    const changes = await changesMadeBy(() => check(OAT_BAR));
    expect(changes.flat().join('').length).toBeLessThan(4_000);

    disk.keysRead = [];
    await restart();
    expect(disk.keysRead.filter((key) => /history|product/.test(key))).toEqual([
      'meercart:history:249',
      'meercart:history:248',
    ]);
    expect(await historyProducts()).toEqual([OAT_BAR, ...newestFirst(4_999)]);
  });

  it('adds each older page once, however often it is asked for', async () => {
    await checkMany(200);
    await restart();
    await Promise.all([loadOlderHistory(), loadOlderHistory()]);
    expect(entries().map((entry) => entry.productId)).toEqual(
      newestFirst(200).slice(0, 80),
    );
  });

  it('keeps its order when the clock is set back', async () => {
    vi.setSystemTime('2027-03-02T12:00');
    check(barcodeNumber(0));
    vi.setSystemTime('2027-03-01T12:00');
    check(barcodeNumber(1));
    await restart();
    expect(await historyProducts()).toEqual(newestFirst(2));
  });

  it('lists a product again on another day', async () => {
    for (const day of ['2027-03-01T12:00', '2027-03-02T12:00']) {
      vi.setSystemTime(day);
      check(OAT_BAR);
    }
    expect(await historyProducts()).toEqual([OAT_BAR, OAT_BAR]);
  });

  it('puts a removed entry back in its place, after a later check too', async () => {
    await checkMany(3);
    const undo = removeFromHistory(entries()[0].id);
    expect(await historyProducts()).toEqual(newestFirst(2));
    check(barcodeNumber(3));
    undo();
    undo();
    await restart();
    expect(await historyProducts()).toEqual(newestFirst(4));
  });

  it('fills its first page when removals have thinned the newest chunks', async () => {
    await checkMany(100);
    for (const { id } of entries().slice(0, 60)) {
      if (Number(id) % HISTORY_CHUNK_SIZE !== 0) removeFromHistory(id);
    }
    await restart();
    expect(entries().length).toBeGreaterThanOrEqual(HISTORY_CHUNK_SIZE);
  });

  it('reports a damaged chunk and keeps the others', async () => {
    await checkMany(50);
    disk.texts.set('meercart:history:1', '{"version":1,"data":[{');
    await restart();
    const all = newestFirst(50);
    expect(await historyProducts()).toEqual([
      ...all.slice(0, 10),
      ...all.slice(30),
    ]);
    expect(useDamagedRecords.getState().keys).toEqual([
      'meercart:damaged:history:1',
    ]);
  });
});
