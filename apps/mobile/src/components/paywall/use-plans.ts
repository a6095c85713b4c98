import { useCallback, useEffect, useState } from 'react';
import type { Billing, Plan } from '../../services/billing';

export interface PlanOffer {
  /** Undefined while the store is asked, and empty when it is unavailable. */
  plans: Plan[] | undefined;
  chosen: Plan | undefined;
  choose: (planId: string) => void;
  retry: (() => Promise<void>) | undefined;
}

export function usePlans(billing: Billing | null): PlanOffer {
  const [plans, setPlans] = useState<Plan[]>();
  const [chosenId, choose] = useState<string>();

  const load = useCallback(async () => {
    setPlans((await billing?.getPlans().catch(() => null)) ?? []);
  }, [billing]);
  useEffect(() => void load(), [load]);

  return {
    plans,
    chosen: plans?.find(({ id }) => id === chosenId) ?? plans?.[0],
    choose,
    retry: billing ? load : undefined,
  };
}
