import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { addressDigest } from '../../lib/digest';
import { DAY } from '../../lib/durations';
import type { Write } from '../../lib/firestore';
import { replacing } from '../../lib/optimistic-transaction';
import { ServiceError } from '../../lib/service-error';

/** Carriers share addresses, but the app keeps a refused vote and sends it again later. */
export const DAILY_VOTERS_PER_ADDRESS = 10;

const tallySchema = z.object({ voters: z.int() }).default({ voters: 0 });

/** Installation ids cost nothing to make up, so each new one counts against its address. */
export async function admitVoter(
  firestore: Firestore,
  address: string,
  dailyLimit: number,
): Promise<Write> {
  const day = Math.floor(Date.now() / DAY);
  const snapshot = await firestore
    .collection('roadmapAddresses')
    .doc(`${day}-${addressDigest(address)}`)
    .get();
  const { voters } = tallySchema.parse(snapshot.data());
  if (voters >= dailyLimit) {
    throw new ServiceError(
      'rate_limited',
      'Too many installations have voted from this address. Try again tomorrow.',
    );
  }
  const expiresAt = new Date((day + 1) * DAY);
  return replacing(snapshot, { voters: voters + 1, expiresAt });
}
