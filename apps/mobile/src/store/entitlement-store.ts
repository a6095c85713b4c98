import { z } from 'zod';
import { create } from 'zustand';
import type { Entitlement } from '../services/billing';
import { storedValue } from './storage/stored-records';

const lastKnown = storedValue(
  'entitlement',
  z.object({ premium: z.boolean(), checkedAt: z.iso.datetime() }),
);

export const useEntitlementStore = create(() => ({ isPremium: false }));

export async function loadEntitlement(): Promise<void> {
  const entitlement = await lastKnown.read();
  useEntitlementStore.setState({ isPremium: entitlement?.premium ?? false });
}

/** Only an answer from `Billing` comes here. */
export async function keepEntitlement(entitlement: Entitlement): Promise<void> {
  useEntitlementStore.setState({ isPremium: entitlement.premium });
  await lastKnown.write(entitlement);
}
