import { holdsShoppersWork } from '../lib/product-record';
import { loadWholeHistory, useHistoryStore } from './history-store';
import { forgetLooseProducts, looseProducts } from './loose-products';
import { openedRecord, openRecords, removeRecord } from './product-records';
import { isProductSaved } from './saved-store';

/** Evicting reads all of History, so it waits for the most and then halves them. */
export const MOST_LOOSE_PRODUCTS = 200;
const KEPT_LOOSE_PRODUCTS = MOST_LOOSE_PRODUCTS / 2;
/** Long enough for the Result to have painted. */
const EVICTION_DELAY_MS = 2_000;

export function scheduleEviction(): void {
  if (looseProducts().length <= MOST_LOOSE_PRODUCTS) return;
  setTimeout(() => {
    // If storage does not answer, nothing is evicted and the next check tries again.
    evictOldest().catch(() => undefined);
  }, EVICTION_DELAY_MS);
}

async function evictOldest(): Promise<void> {
  const oldest = () => looseProducts().slice(0, -KEPT_LOOSE_PRODUCTS);
  const opened = new Set(oldest());
  await Promise.all([openRecords([...opened]), loadWholeHistory()]);

  // The shopper may have opened one of them again during the read.
  const ids = oldest().filter((id) => opened.has(id));
  const inHistory = new Set(
    useHistoryStore.getState().entries.map((entry) => entry.productId),
  );
  for (const id of ids) {
    const record = openedRecord(id);
    if (!record || holdsShoppersWork(record)) continue;
    if (!inHistory.has(id) && !isProductSaved(id)) void removeRecord(id);
  }
  forgetLooseProducts(ids);
}
