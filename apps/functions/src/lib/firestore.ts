import { chunk } from 'es-toolkit';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  ReadOptions,
  WriteBatch,
} from 'firebase-admin/firestore';

export type Write = (batch: WriteBatch) => unknown;

/** Keeps a commit of our largest documents under Firestore's 10 MiB a request. */
const WRITES_PER_COMMIT = 150;

export async function readAll(
  firestore: Firestore,
  references: DocumentReference[],
  options: ReadOptions = {},
): Promise<DocumentSnapshot[]> {
  return references.length > 0 ? firestore.getAll(...references, options) : [];
}

export async function writeAll(
  firestore: Firestore,
  writes: Write[],
): Promise<void> {
  for (const part of chunk(writes, WRITES_PER_COMMIT)) {
    const batch = firestore.batch();
    for (const write of part) write(batch);
    await batch.commit();
  }
}
