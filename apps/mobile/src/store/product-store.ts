import type { Barcode, Product } from '@meercart/shared';
import { useEffect, useMemo, useState } from 'react';
import {
  currentProduct,
  isCorrected,
  withConfirmation,
  withCorrection,
  type LabelCorrection,
} from '../lib/product-record';
import {
  changeRecord,
  openByBarcode,
  openRecords,
  useProductRecords,
} from './product-records';
import { isProductSaved } from './saved-store';

export interface FoundProduct {
  state: 'found';
  /** With the shopper's corrections applied: this is what to judge and show. Saving leaves it as it is: see `useIsSaved`. */
  product: Product;
  wasChecked: boolean;
  isCorrected: boolean;
}

export type StoredProduct =
  | { state: 'loading' }
  | { state: 'missing' }
  | { state: 'failed'; retry: () => void }
  | FoundProduct;

/** Found on the first render when the product is in memory; read from storage otherwise. */
export function useProduct(id: string): StoredProduct {
  const record = useProductRecords(({ opened }) => opened.get(id));
  const [failedId, setFailedId] = useState<string | null>(null);
  const hasFailed = failedId === id;

  useEffect(() => {
    if (record !== undefined || hasFailed) return;
    openRecords([id]).catch(() => setFailedId(id));
  }, [id, record, hasFailed]);

  return useMemo(() => {
    if (record === null) return { state: 'missing' };
    if (record) {
      return {
        state: 'found',
        product: currentProduct(record),
        wasChecked: record.wasChecked,
        isCorrected: isCorrected(record),
      };
    }
    if (hasFailed) return { state: 'failed', retry: () => setFailedId(null) };
    return { state: 'loading' };
  }, [record, hasFailed]);
}

export async function findProductByBarcode({
  candidates,
}: Barcode): Promise<Product | undefined> {
  const [record] = await openByBarcode(candidates);
  if (!record) return undefined;
  const product = currentProduct(record);
  return { ...product, isSaved: isProductSaved(product.id) };
}

/** The pack reads the same as our text. This holds until the text changes. */
export function confirmLabel(id: string): Promise<void> {
  return changeRecord(id, withConfirmation);
}

export function correctLabel(
  id: string,
  correction: LabelCorrection,
): Promise<void> {
  return changeRecord(id, (record) => withCorrection(record, correction));
}

/** For a barcode that no other product has; `settleClash` is for one that another does. */
export function attachBarcode(id: string, barcode: string): Promise<void> {
  return changeRecord(id, (record) => ({
    ...record,
    product: { ...record.product, barcode },
  }));
}
