import type {
  Billing,
  Entitlement,
  Plan,
} from '@meercart/mobile/src/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORE_MODES = [
  'succeed',
  'cancel',
  'fail',
  'offline',
  'stall',
] as const;
export type StoreMode = (typeof STORE_MODES)[number];

// Outside the app's own keys, as a real store's records would be.
const ENTITLEMENT_KEY = 'dev-store:entitlement';
const MODE_KEY = 'dev-store:mode';
const STALL_POLL_MS = 200;

const PLANS: Plan[] = [
  { id: 'premium.yearly', period: 'year', price: '$24.99' },
  { id: 'premium.monthly', period: 'month', price: '$3.99' },
];

export async function readStoreMode(): Promise<StoreMode> {
  const stored = await AsyncStorage.getItem(MODE_KEY);
  return STORE_MODES.find((mode) => mode === stored) ?? 'succeed';
}

export function setStoreMode(mode: StoreMode): Promise<void> {
  return AsyncStorage.setItem(MODE_KEY, mode);
}

export async function readSubscription(): Promise<Entitlement> {
  const stored = await AsyncStorage.getItem(ENTITLEMENT_KEY);
  const premium =
    stored !== null && (JSON.parse(stored) as Entitlement).premium;
  return { premium, checkedAt: new Date().toISOString() };
}

export async function setSubscribed(premium: boolean): Promise<Entitlement> {
  const entitlement = { premium, checkedAt: new Date().toISOString() };
  await AsyncStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
  return entitlement;
}

async function reachStore(): Promise<StoreMode> {
  const mode = await readStoreMode();
  if (mode === 'offline') throw new Error('The test store is set to offline.');
  if (mode !== 'stall') return mode;
  await new Promise((resolve) => setTimeout(resolve, STALL_POLL_MS));
  return reachStore();
}

/** An app store that charges nothing, and answers as its panel is set. */
export const localBilling: Billing = {
  getPlans: () => reachStore().then(() => PLANS),
  getEntitlement: () => reachStore().then(readSubscription),
  restore: () => localBilling.getEntitlement(),
  async purchase() {
    const mode = await reachStore();
    if (mode === 'fail') throw new Error('The test store is set to fail.');
    if (mode === 'cancel') return { outcome: 'cancelled' };
    return { outcome: 'purchased', entitlement: await setSubscribed(true) };
  },
};
