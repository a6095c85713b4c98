import {
  ROADMAP_ITEMS,
  voteRequestSchema,
  type VoteRequest,
  type VoteResult,
} from '@meercart/shared';
import { difference, uniq } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Write } from '../../lib/firestore';
import {
  optimisticTransaction,
  replacing,
} from '../../lib/optimistic-transaction';
import { clientAddress } from '../../middleware/client-address';
import { endpoint } from '../../middleware/endpoint';
import { parseBody } from '../../middleware/parse-body';
import { admitVoter } from './new-voters';

const BALLOTS = 'roadmapBallots';
const COUNTS = 'roadmapCounts';

const ballotSchema = z
  .object({ itemIds: z.array(z.string()) })
  .default({ itemIds: [] });
const countSchema = z.object({ votes: z.int() }).default({ votes: 0 });

export function createVoteOnRoadmap({
  firestore,
  dailyVotersPerAddress,
}: Pick<Dependencies, 'firestore' | 'dailyVotersPerAddress'>) {
  return endpoint(async (request): Promise<VoteResult> => {
    const body = parseBody(request, voteRequestSchema);
    const countedIds = await castVotes(firestore, body, () =>
      admitVoter(firestore, clientAddress(request), dailyVotersPerAddress),
    );
    return { counts: await readCounts(firestore), countedIds };
  });
}

/** Counts are raised without being read, so that voters do not wait for each other. */
function castVotes(
  firestore: Firestore,
  { installationId, itemIds }: VoteRequest,
  admit: () => Promise<Write>,
): Promise<string[]> {
  const ballot = firestore.collection(BALLOTS).doc(installationId);
  const raise =
    (id: string): Write =>
    (batch) =>
      batch.set(
        firestore.collection(COUNTS).doc(id),
        { votes: FieldValue.increment(1) },
        { merge: true },
      );

  return optimisticTransaction(firestore, async () => {
    const snapshot = await ballot.get();
    const counted = ballotSchema.parse(snapshot.data()).itemIds;
    const added = difference(uniq(itemIds), counted);
    if (added.length === 0) return { result: counted, writes: [] };

    const result = [...counted, ...added];
    const writes = [
      replacing(snapshot, { itemIds: result }),
      ...added.map(raise),
    ];
    if (!snapshot.exists) writes.push(await admit());
    return { result, writes };
  });
}

async function readCounts(firestore: Firestore): Promise<VoteResult['counts']> {
  const counts = await firestore.getAll(
    ...ROADMAP_ITEMS.map((id) => firestore.collection(COUNTS).doc(id)),
  );
  return Object.fromEntries(
    counts.map((count) => [count.id, countSchema.parse(count.data()).votes]),
  );
}
