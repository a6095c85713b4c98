import { profile } from '@meercart/shared/testing';
import { expect, test, vi } from 'vitest';
import { disk } from '../test/memory-storage';
import { capturedLabel } from '../test/product-fixtures';
import {
  afterEachWriteOf,
  barcodeNumber,
  changesMadeBy,
  check,
  FULL_CHECK,
  historyProducts,
  isOnDisk,
  newPhone,
  savedProducts,
} from '../test/shopper';
import { settleClash } from './barcode-clash';
import { finishCheck } from './checks';
import { clearAllData } from './clear-all-data';
import { restorePremium } from './entitlement-store';
import { removeFromHistory } from './history-store';
import { removeMember, saveMember, useMemberStore } from './member-store';
import { openRecords } from './product-records';
import { attachBarcode, confirmLabel } from './product-store';
import { removeSaved, setSaved } from './saved-store';
import { changeSettings } from './settings-store';
import { useDamagedRecords } from './storage/damaged-records';
import { saveChanges, useWriteFailure } from './storage/device-storage';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('../services/picked-photos', () => ({ removePickedPhotos() {} }));

const NOW = '2027-03-10T12:00:00.000Z';
const [FIRST, SECOND, THIRD] = [0, 1, 2].map(barcodeNumber);

async function freshPhone() {
  await newPhone({ premium: false });
  vi.setSystemTime(NOW);
}

async function shoppingTrip() {
  await saveMember(profile({ allergens: ['peanut'] }));
  await saveMember(profile({ id: 'guest' }));
  await changeSettings({ onboarded: true });
  check(FIRST);
  check(SECOND);
  check(FIRST);
  setSaved(FIRST, true);
  await confirmLabel(SECOND);
  await finishCheck(capturedLabel(), FULL_CHECK);
  await attachBarcode('label-1', THIRD);
  await settleClash(
    { barcode: FIRST, keptId: 'label-1', droppedId: FIRST },
    null,
  );
  const undo = removeSaved('label-1');
  undo();
  removeFromHistory('1');
  await restorePremium({
    restore: async () => ({ premium: true, checkedAt: NOW }),
  });
  await saveMember(profile({ allergens: ['peanut', 'egg'] }));
  await removeMember('guest');
}

test('wherever the app is closed, it opens with its allergies and every row’s product', async () => {
  await freshPhone();
  await afterEachWriteOf(shoppingTrip, async () => {
    const listed = [...(await historyProducts()), ...savedProducts()];
    await openRecords(listed);

    expect(listed.filter(isOnDisk)).toEqual(listed);
    expect(useDamagedRecords.getState().keys).toEqual([]);
    expect(useMemberStore.getState().members.at(-1).allergens).toContain(
      'peanut',
    );
  });
  expect(savedProducts()).toEqual(['label-1']);
});

test('wherever the storage fills up, it says so, and a retry stores everything', async () => {
  await freshPhone();
  const writes = await changesMadeBy(shoppingTrip);
  const unhindered = disk.texts;

  for (const room of writes.keys()) {
    await freshPhone();
    disk.refuses = () => disk.changes.length >= room;
    await changesMadeBy(shoppingTrip);
    expect(useWriteFailure.getState().hasFailed).toBe(true);

    disk.refuses = () => false;
    await saveChanges();
    expect(disk.texts).toEqual(unhindered);
  }
});

test('Clear all data works on a full phone, and what was unsaved stays away', async () => {
  await freshPhone();
  await changesMadeBy(shoppingTrip);
  disk.refuses = (_, text) => text !== null;
  await saveMember(profile({ id: 'sam' }));

  await clearAllData({ auth: { signOut: async () => {} }, mediaStore: null });

  expect([...disk.texts.keys()]).toEqual(['meercart:entitlement:current']);
  expect(useMemberStore.getState().members).toEqual([]);
  expect(useWriteFailure.getState().hasFailed).toBe(false);
});
