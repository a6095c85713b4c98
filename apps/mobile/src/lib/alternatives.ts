import { isPass } from '@meercart/shared';
import type { Household } from './household';
import {
  checkForHousehold,
  hasAlertOutsideVerdict,
  type HouseholdCheck,
} from './household-check';
import { currentProduct, type ProductRecord } from './product-record';

/** The other products that pass for this household, the best first and otherwise as they came. */
export function alternativesTo(
  productId: string,
  listings: readonly ProductRecord[],
  household: Household,
): ProductRecord[] {
  return listings
    .filter(({ product }) => product.id !== productId)
    .map((record) => ({
      record,
      check: checkForHousehold(currentProduct(record), household),
    }))
    .filter(({ check }) => isPass(check.overall))
    .sort((a, b) => merit(b.check) - merit(a.check))
    .map(({ record }) => record);
}

function merit(check: HouseholdCheck): number {
  if (hasAlertOutsideVerdict(check)) return 0;
  return check.overall === 'certified' ? 2 : 1;
}
