import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  changesMadeBy,
  newPhone,
  restart,
  savedProducts,
} from '../test/shopper';
import { removeSaved, setSaved } from './saved-store';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const TWELVE = Array.from({ length: 12 }, (_, at) => `label:${at}`);

beforeEach(async () => {
  await newPhone({ premium: false });
  for (const id of [...TWELVE].reverse()) setSaved(id, true);
  await restart();
});

describe('Saved', () => {
  it('lists the newest first, across restarts', async () => {
    setSaved('new', true);
    await restart();
    expect(savedProducts()).toEqual(['new', ...TWELVE]);
  });

  it('writes one mark however often a product is saved', async () => {
    const changes = await changesMadeBy(() => {
      setSaved('new', true);
      setSaved('new', true);
    });
    expect(changes.map(([key]) => key)).toEqual(['meercart:saved:13:new']);
  });

  it('forgets a removed product', async () => {
    setSaved(TWELVE[0], false);
    await restart();
    expect(savedProducts()).toEqual(TWELVE.slice(1));
  });

  it('puts a removed product back in its place', async () => {
    const undo = removeSaved(TWELVE[5]);
    undo();
    await restart();
    expect(savedProducts()).toEqual(TWELVE);
  });
});
