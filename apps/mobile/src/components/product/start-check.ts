import { router } from 'expo-router';
import { checkParams } from '../../lib/check-scope';
import { currentProduct, type ProductRecord } from '../../lib/product-record';
import { checkRecord } from '../../store/checks';
import { requestLookup } from '../lookup/lookup-request';
import { withCheck } from '../paywall/gates';

/** Like every way to start a check, this opens the paywall first when none is left. */
export function startCheckAt(pathname: '/scan' | '/capture'): void {
  withCheck((allergensOnly) =>
    router.navigate({ pathname, params: checkParams({ allergensOnly }) }),
  );
}

export function startLookup(barcode: string, productId: string): void {
  withCheck(
    (allergensOnly) =>
      router.navigate(requestLookup(barcode, { allergensOnly })),
    productId,
  );
}

/** Checks a row of Search or Alternatives. */
export function checkListing(record: ProductRecord): void {
  const { id, barcode, ingredientsText, isPartial } = currentProduct(record);
  if (isPartial && !ingredientsText && barcode !== null) {
    // There is nothing to show yet, and a failed lookup must not cost a check.
    startLookup(barcode, id);
    return;
  }
  withCheck(
    (allergensOnly) => router.navigate(checkRecord(record, { allergensOnly })),
    id,
  );
}
