import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { PremiumFeature } from '../../lib/plan';
import { i18n } from '../../locales/i18n';
import { useEntitlementStore } from '../../store/entitlement-store';
import { canCheck } from '../../store/quota-store';

/** A way on without paying, which the paywall offers beside the plans. */
export interface FreeWay {
  label: string;
  action: () => void;
}

interface PaywallRequest {
  reason: PremiumFeature;
  /** Goes on after a purchase. */
  action: () => void;
  freeWay: FreeWay | undefined;
}

/** Held here and not in the address, so that no link can ask for an action. */
let waiting: PaywallRequest | undefined;

function openPaywall(request: PaywallRequest): void {
  waiting = request;
  router.navigate('/paywall');
}

/** Runs the action now with Premium, and otherwise after a purchase. */
export function withPremium(
  reason: Exclude<PremiumFeature, 'checks'>,
  action: () => void,
  freeWay?: FreeWay,
): void {
  if (useEntitlementStore.getState().isPremium) action();
  else openPaywall({ reason, action, freeWay });
}

/** Starts a check now if one is left, and otherwise after a purchase or for allergens only. */
export function withCheck(
  action: (allergensOnly: boolean) => void,
  productId?: string,
): void {
  if (canCheck(productId)) return action(false);
  openPaywall({
    reason: 'checks',
    action: () => action(false),
    freeWay: {
      label: i18n.t('paywall.allergensOnly'),
      action: () => action(true),
    },
  });
}

/** What opened the paywall, if a gate did. Leaving the paywall withdraws it. */
export function usePaywallRequest(): PaywallRequest | undefined {
  const [request] = useState(waiting);
  useFocusEffect(useCallback(() => withdrawRequest, []));
  return request;
}

function withdrawRequest(): void {
  waiting = undefined;
}
