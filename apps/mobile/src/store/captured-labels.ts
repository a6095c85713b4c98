import { productSchema, type Product } from '@meercart/shared';
import { randomUUID } from 'expo-crypto';
import type { Href } from 'expo-router';
import { resultRoute } from '../lib/check-scope';
import type { CaptureTarget } from '../lib/label-capture';
import { shoppersPhoto } from '../lib/product-record';
import type { MediaStore } from '../services/media-store';
import { finishCheck } from './checks';
import { openByBarcode, openedRecord } from './product-records';
import { correctLabel } from './product-store';
import { saveChanges, useWriteFailure } from './storage/device-storage';

interface CapturedLabel {
  ingredientsText: string;
  name: string;
  labelConfirmed: boolean;
  photoUri: string | null;
}

/**
 * Checks a new label or corrects a known one, and gives its Result's route. The photo enters the
 * MediaStore only here, so an abandoned one never does. Rejects if storage does not answer.
 */
export async function submitLabel(
  target: CaptureTarget,
  captured: CapturedLabel,
  mediaStore: MediaStore | null,
): Promise<{ route: Href; isPhotoLost: boolean }> {
  const earlierPhoto = await earlierPhotoOf(target);
  const photoUri =
    mediaStore && captured.photoUri
      ? await mediaStore.save(captured.photoUri).catch(() => null)
      : captured.photoUri;
  const route = await keepLabel(target, { ...captured, photoUri });
  if (mediaStore && photoUri && earlierPhoto) {
    void removeReplacedPhoto(earlierPhoto, mediaStore);
  }
  return { route, isPhotoLost: captured.photoUri !== null && !photoUri };
}

async function earlierPhotoOf({ productId, barcode }: CaptureTarget) {
  const [record] = productId
    ? [openedRecord(productId)]
    : (await openByBarcode(barcode ? [barcode] : [])).values();
  return record ? shoppersPhoto(record) : null;
}

async function keepLabel(
  { productId: id, barcode, ...scope }: CaptureTarget,
  label: CapturedLabel,
): Promise<Href> {
  if (id === undefined) return finishCheck(labelProduct(label, barcode), scope);
  await correctLabel(id, label);
  return resultRoute(id, scope);
}

function labelProduct(
  label: CapturedLabel,
  barcode: string | null = null,
): Product {
  return productSchema.parse({
    ...label,
    id: `label-${randomUUID()}`,
    barcode,
    brand: null,
    allergenTags: [],
    certificationTags: [],
    category: null,
    source: 'label',
    isSaved: false,
    fetchedAt: new Date().toISOString(),
  });
}

async function removeReplacedPhoto(uri: string, mediaStore: MediaStore) {
  await saveChanges();
  // After a failed write, the stored record still points at it.
  if (useWriteFailure.getState().hasFailed) return;
  await mediaStore.remove(uri).catch(() => undefined);
}
