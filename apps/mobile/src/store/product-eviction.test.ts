import { expect, it, vi } from 'vitest';
import { capturedLabel } from '../test/product-fixtures';
import {
  barcodeNumber,
  check,
  checkMany,
  isOnDisk,
  newPhone,
  restart,
} from '../test/shopper';
import { finishCheck } from './checks';
import {
  addToHistory,
  removeFromHistory,
  useHistoryStore,
} from './history-store';
import { MOST_LOOSE_PRODUCTS } from './product-eviction';
import { confirmLabel, correctLabel } from './product-store';
import { setSaved } from './saved-store';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

it('evicts only the oldest products that are neither saved, captured, corrected nor in History', async () => {
  const unlisted = { allergensOnly: true };
  await newPhone({ premium: true });
  vi.useFakeTimers();

  const kept = ['saved', 'corrected', 'confirmed', 'in old History'];
  for (const id of [...kept, 'unsaved']) check(id, unlisted);
  await finishCheck(capturedLabel({ id: 'captured' }), unlisted);
  setSaved('saved', true);
  setSaved('unsaved', true);
  setSaved('unsaved', false);
  await correctLabel('corrected', {
    ingredientsText: 'Oats.',
    labelConfirmed: false,
  });
  await confirmLabel('confirmed');
  check('in old History');
  check('removed from History');
  removeFromHistory(useHistoryStore.getState().entries[0].id);
  for (let later = 0; later < 100; later += 1)
    addToHistory(`later ${later}`, 'likely_ok');
  await restart();

  await checkMany(MOST_LOOSE_PRODUCTS, unlisted);
  await vi.runAllTimersAsync();
  await restart();

  const named = [...kept, 'captured', 'unsaved', 'removed from History'];
  expect(named.filter(isOnDisk)).toEqual([...kept, 'captured']);
  const lookedAt = Array.from({ length: MOST_LOOSE_PRODUCTS }, (_, at) =>
    barcodeNumber(at),
  );
  expect(lookedAt.filter(isOnDisk)).toEqual(lookedAt.slice(100));
});
