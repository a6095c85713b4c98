import { readLabel } from '@meercart/screening';
import { parseBarcode } from '@meercart/shared';
import { z } from 'zod';
import { checkScopeIn } from './check-scope';

/** With more unread words than this, another photo is quicker than the keyboard. */
const MOST_WORTH_CORRECTING = 12;

/** What a capture is for: a new product, perhaps with a scanned barcode, or correcting a known one. */
const captureTargetSchema = z.object({
  barcode: z.string().optional(),
  productId: z.string().optional(),
  allergensOnly: z.boolean(),
});
export type CaptureTarget = z.infer<typeof captureTargetSchema>;

const labelPhotoSchema = z.object({
  uri: z.string(),
  state: z.enum(['reading', 'read', 'patchy', 'blank', 'unreadable']),
  /** All that was read, before any trimming. */
  text: z.string(),
});
export type LabelPhoto = z.infer<typeof labelPhotoSchema>;

export const captureDraftSchema = z.object({
  target: captureTargetSchema,
  ingredientsText: z.string(),
  name: z.string(),
  photos: z.array(labelPhotoSchema),
});
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

export function captureTargetIn(
  params: Record<string, unknown>,
): CaptureTarget {
  const { barcode, productId } = params;
  const scope = checkScopeIn(params);
  if (typeof productId === 'string') return { ...scope, productId };
  const code = parseBarcode(typeof barcode === 'string' ? barcode : '');
  return code.valid && !code.isShopCode
    ? { ...scope, barcode: code.canonical }
    : scope;
}

export function newPhoto(uri: string): LabelPhoto {
  return { uri, state: 'reading', text: '' };
}

export function readPhoto(uri: string, reading: string): LabelPhoto {
  const text = reading.trim();
  if (!text) return { uri, state: 'blank', text };
  const isPatchy = readLabel(text).unread.length > MOST_WORTH_CORRECTING;
  return { uri, state: isPatchy ? 'patchy' : 'read', text };
}

export function readingsOf(photos: readonly LabelPhoto[]): string[] {
  return photos.map(({ text }) => text).filter(Boolean);
}

/** A product has one picture. */
export function photoToKeep(photos: readonly LabelPhoto[]): string | null {
  return (
    (photos.find(({ state }) => state === 'read') ?? photos[0])?.uri ?? null
  );
}
