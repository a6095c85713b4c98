import {
  captureDraftSchema,
  newPhoto,
  type CaptureDraft,
} from '../lib/label-capture';
import { pendingPhoto } from '../services/photo-picker';
import { storedCollection } from './storage/stored-records';

const DRAFT_ID = 'draft';
const storedDrafts = storedCollection('capture', captureDraftSchema);

let interrupted: CaptureDraft | undefined;

/** Android may close the app while the camera is open, so the capture is stored for that long. */
export async function keepDraftDuring<Result>(
  draft: CaptureDraft,
  leaveApp: () => Promise<Result>,
): Promise<Result> {
  await storedDrafts.write(DRAFT_ID, draft);
  return leaveApp().finally(() => void storedDrafts.remove(DRAFT_ID));
}

export async function loadInterruptedCapture(): Promise<void> {
  interrupted = await storedDrafts.read(DRAFT_ID);
  if (!interrupted) return;
  void storedDrafts.remove(DRAFT_ID);
  const { photos } = interrupted;
  const uri = await pendingPhoto();
  if (uri) photos.push(newPhoto(uri));
}

export function interruptedCapture(): CaptureDraft | undefined {
  return interrupted;
}

export function forgetInterruptedCapture(): void {
  interrupted = undefined;
}
