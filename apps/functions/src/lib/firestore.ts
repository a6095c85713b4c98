import { chunk } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type ReadOptions,
  type WriteBatch,
} from 'firebase-admin/firestore';

export type Write = (batch: WriteBatch) => unknown;

/** Keeps a commit of our largest documents under Firestore's 10 MiB a request. */
const WRITES_PER_COMMIT = 150;
const LOST_RACE: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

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

/**
 * Writes unless the document has changed since it was read. Unlike a
 * transaction it takes no lock, so a crowd on one document never waits.
 */
export async function writeIfUnchanged(
  { ref, updateTime }: DocumentSnapshot,
  data: DocumentData,
): Promise<boolean> {
  try {
    await (updateTime
      ? ref.update(data, { lastUpdateTime: updateTime })
      : ref.create(data));
    return true;
  } catch (error) {
    const code = error instanceof Error && 'code' in error && error.code;
    if (LOST_RACE.includes(code)) return false;
    throw error;
  }
}
