import type { Product } from '@meercart/shared';
import { useDeferredValue, useMemo } from 'react';
import { create } from 'zustand';
import type { CheckScope } from '../lib/check-scope';
import {
  arrangeHousehold,
  forAlertsOnly,
  type Household,
} from '../lib/household';
import { checkForHousehold, type HouseholdCheck } from '../lib/household-check';
import { useEntitlementStore } from './entitlement-store';
import { useMemberStore } from './member-store';
import { damagedSubjects, useDamagedRecords } from './storage/damaged-records';

function currentHousehold(): Household {
  return arrangeHousehold(
    useMemberStore.getState().members,
    useEntitlementStore.getState().isPremium,
    damagedSubjects(useDamagedRecords.getState().keys).includes('member'),
  );
}

/** Derived once for every row and screen, and never stored. */
export const useHousehold = create(currentHousehold);

for (const source of [useMemberStore, useEntitlementStore, useDamagedRecords]) {
  source.subscribe(() => useHousehold.setState(currentHousehold(), true));
}

/** For tabs and lists, which stay mounted behind other screens. They catch up between frames, so pass it to a `memo`. */
export function useDeferredHousehold(): Household {
  return useDeferredValue(useHousehold());
}

/** A product's verdict for today's household, so that no verdict outlives a new allergy. */
export function useHouseholdCheck(
  product: Product,
  { allergensOnly }: CheckScope = { allergensOnly: false },
): HouseholdCheck {
  const household = useHousehold();
  return useMemo(
    () =>
      checkForHousehold(
        product,
        allergensOnly ? forAlertsOnly(household) : household,
      ),
    [product, household, allergensOnly],
  );
}
