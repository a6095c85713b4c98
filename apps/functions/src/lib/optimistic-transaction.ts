import { random, retry } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type { Write } from './firestore';

/** Each lost race means that another request went through. */
const MAX_RACES = 40;
const PAUSE_PER_RACE_MS = 50;
const LOST_RACE: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export function isLostRace(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && LOST_RACE.includes(error.code)
  );
}

/**
 * Commits all of an attempt's writes or none, and starts it again if a document that it replaces
 * has changed. `runTransaction` locks what it reads, so a crowd on one document times out.
 */
export function optimisticTransaction<Result>(
  firestore: Firestore,
  attempt: () => Promise<{ result: Result; writes: Write[] }>,
): Promise<Result> {
  return retry(
    async () => {
      const { result, writes } = await attempt();
      const batch = firestore.batch();
      for (const write of writes) write(batch);
      if (writes.length > 0) await batch.commit();
      return result;
    },
    {
      retries: MAX_RACES,
      shouldRetry: isLostRace,
      delay: (races) => random((races + 1) * PAUSE_PER_RACE_MS),
    },
  );
}

/** A write that holds only while the document is as it was read. Null deletes it. */
export function replacing(
  { ref, updateTime }: Pick<DocumentSnapshot, 'ref' | 'updateTime'>,
  data: DocumentData | null,
): Write {
  if (!updateTime) return (batch) => data && batch.create(ref, data);
  const unchanged = { lastUpdateTime: updateTime };
  return (batch) =>
    data ? batch.update(ref, data, unchanged) : batch.delete(ref, unchanged);
}
