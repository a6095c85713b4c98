import { create } from 'zustand';
import { costOfCheck, FREE_CHECKS_A_DAY, freeChecksLeft } from '../lib/plan';
import { countCheck, quotaAt, quotaSchema, type Quota } from '../lib/quota';
import { useEntitlementStore } from './entitlement-store';
import { storedValue } from './storage/stored-records';

const storedQuota = storedValue('quota', quotaSchema);

/** An unused day never replaces this, or a look at tomorrow would refill today. */
let lastUsed: Quota | undefined;

export const useQuotaStore = create(() => ({ checksLeft: FREE_CHECKS_A_DAY }));

export async function loadQuota(): Promise<void> {
  lastUsed = await storedQuota.read();
  refreshQuota();
}

/** Brings the count up to date with the clock. */
export function refreshQuota(): void {
  keepQuota(todaysQuota());
}

export function canCheck(productId?: string): boolean {
  return costToday(productId) !== 'unaffordable';
}

/** Whether the check is allowed. It is counted unless Premium or an earlier check today covers it. */
export function spendCheck(productId: string): boolean {
  const cost = costToday(productId);
  if (cost === 'one') keepQuota(countCheck(todaysQuota(), productId));
  return cost !== 'unaffordable';
}

function todaysQuota(): Quota {
  return quotaAt(new Date(), lastUsed);
}

function costToday(productId: string | undefined) {
  const { isPremium } = useEntitlementStore.getState();
  return costOfCheck(todaysQuota(), isPremium, productId);
}

function keepQuota(quota: Quota): void {
  useQuotaStore.setState({ checksLeft: freeChecksLeft(quota) });
  if (quota === lastUsed || quota.count === 0) return;
  lastUsed = quota;
  void storedQuota.write(quota);
}
