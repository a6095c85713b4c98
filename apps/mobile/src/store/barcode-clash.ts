import { shoppersPhoto } from '../lib/product-record';
import { warningsOf } from '../lib/source-warnings';
import type { MediaStore } from '../services/media-store';
import { loadWholeHistory, moveHistory } from './history-store';
import {
  keepRecord,
  openedRecord,
  openRecords,
  removeRecord,
} from './product-records';
import { isProductSaved, setSaved } from './saved-store';

interface Clash {
  barcode: string;
  keptId: string;
  droppedId: string;
}

/** The kept product takes the barcode, and the other's History and saved status. */
export async function settleClash(
  { barcode, keptId, droppedId }: Clash,
  mediaStore: MediaStore | null,
): Promise<void> {
  await Promise.all([openRecords([keptId, droppedId]), loadWholeHistory()]);
  const kept = openedRecord(keptId);
  const dropped = openedRecord(droppedId);
  if (!kept || !dropped || kept === dropped) return;

  keepRecord({
    ...kept,
    product: { ...kept.product, barcode },
    wasChecked: kept.wasChecked || dropped.wasChecked,
    // Or the next refresh would bring back what the shopper has just turned down.
    ...(dropped.product.source !== 'label' && {
      overruledWarnings: warningsOf(dropped.product),
    }),
  });
  moveHistory(droppedId, keptId);
  if (isProductSaved(droppedId)) {
    setSaved(keptId, true);
    setSaved(droppedId, false);
  }

  const photo = shoppersPhoto(dropped);
  // Last, when nothing points at it any more.
  if ((await removeRecord(droppedId)) && photo !== null) {
    await mediaStore?.remove(photo);
  }
}
