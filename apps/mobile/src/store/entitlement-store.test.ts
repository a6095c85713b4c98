import { beforeEach, expect, it, vi } from 'vitest';
import { wipeDisk } from '../test/memory-storage';
import {
  loadEntitlement,
  purchasePremium,
  refreshEntitlement,
  restorePremium,
  useEntitlementStore,
} from './entitlement-store';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);

const PREMIUM = { premium: true, checkedAt: '2027-01-01T00:00:00+01:00' };
const FREE = { ...PREMIUM, premium: false };

const unreachable = () => Promise.reject(new Error('No connection'));
const buy = (entitlement = PREMIUM) =>
  purchasePremium(
    { purchase: async () => ({ outcome: 'purchased', entitlement }) },
    'yearly',
  );

async function isPremiumAfterRestart() {
  await loadEntitlement();
  return useEntitlementStore.getState().isPremium;
}

beforeEach(async () => {
  wipeDisk();
  await loadEntitlement();
});

it('stays as last known while the store is unreachable', async () => {
  expect(await buy()).toBeNull();
  await refreshEntitlement({ getEntitlement: unreachable });
  expect(await restorePremium({ restore: unreachable })).toBe('restoreFailed');
  expect(await isPremiumAfterRestart()).toBe(true);
});

it('ends when the store says so', async () => {
  await buy();
  await refreshEntitlement({ getEntitlement: async () => FREE });
  expect(await isPremiumAfterRestart()).toBe(false);
});

it('is not undone by an answer that set out before the purchase', async () => {
  await refreshEntitlement({ getEntitlement: () => buy().then(() => FREE) });
  expect(await isPremiumAfterRestart()).toBe(true);
});

it('calls a purchase that brings no Premium a failure', async () => {
  expect(await buy(FREE)).toBe('purchaseFailed');
  expect(await isPremiumAfterRestart()).toBe(false);
});
