import type { Product } from '@meercart/shared';
import type { Href } from 'expo-router';
import { resultRoute, type CheckScope } from '../lib/check-scope';
import { checkForHousehold } from '../lib/household-check';
import {
  currentProduct,
  newRecord,
  withCorrection,
  type ProductRecord,
} from '../lib/product-record';
import { addToHistory } from './history-store';
import { useHousehold } from './household-store';
import { noteLooseProduct } from './loose-products';
import { scheduleEviction } from './product-eviction';
import { keepRecord, openByBarcode } from './product-records';
import { spendCheck } from './quota-store';

/** Keeps the product, spends a check on it, and gives its Result's route. No write is waited for. */
export function checkRecord(record: ProductRecord, scope: CheckScope): Href {
  const { id } = record.product;
  const isFull = !scope.allergensOnly && spendCheck(id);
  if (isFull) {
    const checked = { ...record, wasChecked: true };
    // The product goes first, so that no row can point at nothing.
    keepRecord(checked);
    const household = useHousehold.getState();
    const { overall } = checkForHousehold(currentProduct(checked), household);
    addToHistory(id, overall);
  } else {
    noteLooseProduct(id);
    keepRecord(record);
  }
  scheduleEviction();
  return resultRoute(id, { allergensOnly: !isFull });
}

/** Checks a captured label. If its barcode is already known, it corrects that product. */
export async function finishCheck(
  label: Product,
  scope: CheckScope,
): Promise<Href> {
  const barcodes = label.barcode === null ? [] : [label.barcode];
  const [known] = await openByBarcode(barcodes);
  const ingredientsText = label.ingredientsText ?? '';
  return checkRecord(
    known
      ? withCorrection(known, { ...label, ingredientsText })
      : newRecord(label),
    scope,
  );
}

/** The sample gets a whole Result, with no check spent and no place in History. */
export function keepSample(sample: Product): void {
  keepRecord({ ...newRecord(sample), wasChecked: true });
}
