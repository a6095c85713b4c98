import { checkDigitFor } from '@meercart/shared';
import { vi } from 'vitest';
import { newRecord } from '../lib/product-record';
import { checkRecord } from '../store/checks';
import { loadWholeHistory, useHistoryStore } from '../store/history-store';
import { loadStores } from '../store/load-stores';
import { newestSavedFirst, useSavedStore } from '../store/saved-store';
import { saveChanges } from '../store/storage/device-storage';
import { applyChange, disk, wipeDisk } from './memory-storage';
import { listing } from './product-fixtures';

export const FULL_CHECK = { allergensOnly: false };

export async function restart() {
  await saveChanges();
  await loadStores();
}

export async function newPhone({ premium }) {
  vi.useRealTimers();
  disk.refuses = () => false;
  await saveChanges();
  wipeDisk();
  const data = { premium, checkedAt: new Date().toISOString() };
  disk.texts.set(
    'meercart:entitlement:current',
    JSON.stringify({ version: 1, data }),
  );
  await restart();
}

export function barcodeNumber(number) {
  const body = String(500_000_000_000 + number);
  return body + checkDigitFor(body);
}

export function check(barcode, scope = FULL_CHECK) {
  return checkRecord(newRecord(listing({ barcode })), scope);
}

/** Checks `barcodeNumber(0)` and on. */
export async function checkMany(count, scope = FULL_CHECK) {
  for (let number = 0; number < count; number += 1) {
    check(barcodeNumber(number), scope);
    await saveChanges();
  }
}

export async function historyProducts() {
  await loadWholeHistory();
  return useHistoryStore.getState().entries.map((entry) => entry.productId);
}

export function savedProducts() {
  return newestSavedFirst(useSavedStore.getState().places);
}

export function isOnDisk(productId) {
  return disk.texts.has(`meercart:product:${productId}`);
}

export async function changesMadeBy(action) {
  await saveChanges();
  disk.changes = [];
  await action();
  await saveChanges();
  return [...disk.changes];
}

/** Runs an action, then restarts the app as if it had been closed after each of its writes. */
export async function afterEachWriteOf(action, inspect) {
  await saveChanges();
  const texts = new Map(disk.texts);
  for (const change of await changesMadeBy(action)) {
    disk.texts = new Map(applyChange(texts, change));
    await restart();
    await inspect();
  }
}
