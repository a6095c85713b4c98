import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { digest } from '../../lib/digest';
import { writeAll } from '../../lib/firestore';
import { isLostRace, replacing } from '../../lib/optimistic-transaction';
import { CALL_DEADLINE } from './limits';
import { SourceFailure } from './source-failure';

/** After this long, the instance that claimed a call is taken to have died. */
const CLAIM_LIFE = 2 * CALL_DEADLINE;
const POLL_INTERVAL = 150;

interface StoredCall<Value> {
  /** Null while the call is under way. */
  answer: { value: Value } | null;
  isSlow?: boolean;
  expiresAt: Timestamp;
}

export interface SharedCall<Value> {
  /** Calls with the same key are the same call. Only its digest is stored. */
  key: string;
  /** How long its answer serves later requests. A failure is never kept. */
  keepMs: number;
  /** Runs before a new call is claimed, and throws to refuse it. */
  admit: () => Promise<unknown>;
  run: (reportSlow: () => void) => Promise<Value>;
  /** Hears `reportSlow`, whichever request is running the call. */
  onSlow: () => void;
}

/** Runs a call once for every request that wants it, on whichever instance. */
export async function shareCall<Value>(
  firestore: Firestore,
  { key, keepMs, admit, run, onSlow }: SharedCall<Value>,
): Promise<Value> {
  const document = firestore.collection('upstreamCalls').doc(digest(key));
  const snapshot = await document.get();
  const current = liveCall<Value>(snapshot);
  if (current?.answer) return current.answer.value;
  if (current) return join(document, onSlow);

  await admit();
  if (!(await claim(snapshot))) return join(document, onSlow);
  try {
    const value = await run(() => {
      onSlow();
      // Only a hint, and the call may be over before it lands.
      document.update({ isSlow: true }).catch(noop);
    });
    await document.set({ answer: { value }, expiresAt: fromNow(keepMs) });
    return value;
  } catch (error) {
    await document.delete();
    throw error;
  }
}

/** False if another request has claimed the call since `snapshot` was read. */
async function claim(snapshot: DocumentSnapshot): Promise<boolean> {
  const call = { answer: null, isSlow: false, expiresAt: fromNow(CLAIM_LIFE) };
  try {
    await writeAll(snapshot.ref.firestore, [replacing(snapshot, call)]);
    return true;
  } catch (error) {
    if (isLostRace(error)) return false;
    throw error;
  }
}

async function join<Value>(
  document: DocumentReference,
  onSlow: () => void,
): Promise<Value> {
  for (;;) {
    await sleep(POLL_INTERVAL);
    const call = liveCall<Value>(await document.get());
    if (!call) throw new SourceFailure('shared_call_failed');
    if (call.answer) return call.answer.value;
    if (call.isSlow) onSlow();
  }
}

/** Firestore deletes expired documents up to a day late. */
function liveCall<Value>(snapshot: DocumentSnapshot) {
  const call = snapshot.data() as StoredCall<Value> | undefined;
  return call && call.expiresAt.toMillis() > Date.now() ? call : null;
}

function fromNow(ms: number): Date {
  return new Date(Date.now() + ms);
}
