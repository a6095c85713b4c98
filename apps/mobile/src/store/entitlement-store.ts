import { z } from 'zod';
import { create } from 'zustand';
import type { Billing, Entitlement } from '../services/billing';
import { storedValue } from './storage/stored-records';

/** Why a purchase or a restore did not bring Premium. */
export type Setback =
  'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

const lastKnown = storedValue(
  'entitlement',
  z.object({
    premium: z.boolean(),
    checkedAt: z.iso.datetime({ offset: true }),
  }),
);

let answersKept = 0;

export const useEntitlementStore = create(() => ({ isPremium: false }));

export async function loadEntitlement(): Promise<void> {
  const entitlement = await lastKnown.read();
  useEntitlementStore.setState({ isPremium: entitlement?.premium ?? false });
}

/** An unreachable store leaves the entitlement as last known. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  const answersBefore = answersKept;
  const entitlement = await billing.getEntitlement().catch(() => null);
  // A slow answer must not undo a purchase that was made while it was on its way.
  if (entitlement && answersKept === answersBefore) await keep(entitlement);
}

export async function purchasePremium(
  billing: Billing,
  planId: string,
): Promise<Setback | null> {
  const purchase = await billing.purchase(planId).catch(() => null);
  if (!purchase) return 'purchaseFailed';
  if (purchase.outcome === 'cancelled') return 'cancelled';
  await keep(purchase.entitlement);
  return purchase.entitlement.premium ? null : 'purchaseFailed';
}

export async function restorePremium(
  billing: Billing,
): Promise<Setback | null> {
  const entitlement = await billing.restore().catch(() => null);
  if (!entitlement) return 'restoreFailed';
  await keep(entitlement);
  return entitlement.premium ? null : 'nothingToRestore';
}

async function keep(entitlement: Entitlement): Promise<void> {
  answersKept += 1;
  // Any change of state has every verdict on screen computed again.
  if (entitlement.premium !== useEntitlementStore.getState().isPremium) {
    useEntitlementStore.setState({ isPremium: entitlement.premium });
    await lastKnown.write(entitlement);
  }
}
