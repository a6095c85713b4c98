import { isPass } from '@meercart/shared';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { checkForHousehold } from '../lib/household-check';
import { currentProduct } from '../lib/product-record';
import { disk } from '../test/memory-storage';
// Written by version 1 of the app. Phones hold these very texts, so never edit the file.
import PHONE_V1 from '../test/phone-v1.json';
import { newPhone, restart } from '../test/shopper';
import { useAccountStore } from './account-store';
import { interruptedCapture, loadInterruptedCapture } from './capture-draft';
import { useEntitlementStore } from './entitlement-store';
import { useHistoryStore } from './history-store';
import { useHousehold } from './household-store';
import { looseProducts } from './loose-products';
import { useMemberStore } from './member-store';
import {
  openByBarcode,
  openedRecord,
  openRecords,
  recordWithBarcode,
} from './product-records';
import { useQuotaStore } from './quota-store';
import { refreshTally, useRoadmapStore } from './roadmap-store';
import { isProductSaved } from './saved-store';
import { useSettingsStore } from './settings-store';
import { useDamagedRecords } from './storage/damaged-records';
import { SUBJECTS } from './storage/storage-keys';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('../services/photo-picker', () => ({ pendingPhoto: async () => {} }));

const RECORDS = Object.entries(PHONE_V1).flatMap(([key, text]) => {
  const [, subject, ...ids] = key.split(':');
  return SUBJECTS.includes(subject)
    ? { key, text, subject, id: ids.at(-1) }
    : [];
});
const idsOf = (wanted) =>
  RECORDS.filter(({ subject }) => subject === wanted).map(({ id }) => id);

/** Starts the app, and gives what it makes of each record, by key. */
async function openEverything() {
  const functions = { call: vi.fn(async () => ({ outcome: 'failed' })) };
  await restart();
  await loadInterruptedCapture();
  await openRecords(idsOf('product'));
  await openByBarcode(idsOf('barcode'));
  await refreshTally(functions);
  const readers = {
    member: (id) => useMemberStore.getState().records.get(id),
    product: openedRecord,
    barcode: (id) => recordWithBarcode(id)?.product.id,
    cache: looseProducts,
    capture: interruptedCapture,
    history: () => useHistoryStore.getState().entries,
    saved: isProductSaved,
    settings: useSettingsStore.getState,
    quota: useQuotaStore.getState,
    entitlement: useEntitlementStore.getState,
    account: useAccountStore.getState,
    roadmap: () => useRoadmapStore.getState().tally,
    installation: () => functions.call.mock.lastCall[1].body.installationId,
  };
  return Object.fromEntries(
    RECORDS.map(({ key, subject, id }) => [key, readers[subject](id)]),
  );
}

const WHOLE = {
  ...Object.fromEntries(
    RECORDS.map(({ key, text }) => [key, JSON.parse(text).data]),
  ),
  'meercart:quota:current': { checksLeft: 1 },
  'meercart:entitlement:current': { isPremium: true },
};

function passesWithNoAlert() {
  return idsOf('product')
    .flatMap((id) => openedRecord(id) ?? [])
    .map(currentProduct)
    .filter((product) => {
      const check = checkForHousehold(product, useHousehold.getState());
      return isPass(check.overall) && check.alerts.length === 0;
    })
    .map(({ name }) => name);
}

beforeEach(async () => {
  await newPhone({ premium: false });
  vi.setSystemTime('2027-01-05T12:00');
  disk.texts = new Map(Object.entries(PHONE_V1));
});

describe('all that version 1 stores', () => {
  test('opens whole', async () => {
    expect(new Set(RECORDS.map(({ subject }) => subject))).toEqual(
      new Set(SUBJECTS),
    );
    expect(await openEverything()).toMatchObject(WHOLE);
    expect(useDamagedRecords.getState().keys).toEqual([
      'meercart:damaged:product:5000000000067',
    ]);
    expect(disk.changes).toEqual([['meercart:capture:draft', null]]);
  });

  test('still screens for held allergies and later warnings', async () => {
    await openEverything();
    expect(useMemberStore.getState().members).toMatchObject([
      { allergens: ['peanut'] },
      { allergens: ['egg', 'sesame'] },
      { glutenCeliac: true },
    ]);
    expect(passesWithNoAlert()).toEqual(['Rice Cakes']);
  });
});

describe.each([
  ['cut off', (text) => text.slice(0, text.length / 2)],
  ['of another shape', () => '{"version":1,"data":7}'],
])('a record that is %s', (_, damage) => {
  test.each(RECORDS)(
    'harms no other, and earns no pass: $key',
    async ({ key, text, subject, id }) => {
      disk.texts.set(key, damage(text));
      const opened = await openEverything();

      // An attached barcode leads nowhere without its product.
      const others = Object.entries(WHOLE).filter(
        ([other, value]) => other !== key && value !== id,
      );
      expect(opened).toMatchObject(Object.fromEntries(others));
      expect(['Rice Cakes']).toEqual(
        expect.arrayContaining(passesWithNoAlert()),
      );
      if (subject === 'saved') {
        // Its key says all.
        expect(opened[key]).toBe(true);
      } else {
        const setAside = key.replace(':', ':damaged:');
        expect(useDamagedRecords.getState().keys).toContain(setAside);
        expect(disk.texts.get(setAside)).toBe(damage(text));
      }
    },
  );
});
