export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the store words it, in the shopper's currency. */
  price: string;
}

export interface Entitlement {
  premium: boolean;
  checkedAt: string;
}

type PurchaseOutcome =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' };

/** The app store's own billing. Every call rejects when the store fails or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
