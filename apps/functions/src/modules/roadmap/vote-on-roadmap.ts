import {
  ROADMAP_ITEMS,
  voteRequestSchema,
  type VoteRequest,
  type VoteResult,
} from '@meercart/shared';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { FirebaseServices } from '../../dependencies';
import { endpoint } from '../../middleware/endpoint';
import { parseBody } from '../../middleware/parse-body';

const BALLOTS = 'roadmapBallots';
const COUNTS = 'roadmapCounts';

const ballotSchema = z
  .object({ itemIds: z.array(z.string()) })
  .default({ itemIds: [] });
const countSchema = z.object({ votes: z.int() }).default({ votes: 0 });

export function createVoteOnRoadmap({ firestore }: FirebaseServices) {
  return endpoint(async (request): Promise<VoteResult> => {
    const body = parseBody(request, voteRequestSchema);
    const countedIds = await castVotes(firestore, body);
    return { counts: await readCounts(firestore), countedIds };
  });
}

/** Counts are raised without being read, so that voters do not wait for each other. */
function castVotes(
  firestore: Firestore,
  { installationId, itemIds }: VoteRequest,
): Promise<string[]> {
  const ballot = firestore.collection(BALLOTS).doc(installationId);
  return firestore.runTransaction(async (transaction) => {
    const before = ballotSchema.parse((await transaction.get(ballot)).data());
    const added = [...new Set(itemIds)].filter(
      (id) => !before.itemIds.includes(id),
    );
    const countedIds = [...before.itemIds, ...added];
    if (added.length > 0) transaction.set(ballot, { itemIds: countedIds });
    for (const id of added) {
      transaction.set(
        firestore.collection(COUNTS).doc(id),
        { votes: FieldValue.increment(1) },
        { merge: true },
      );
    }
    return countedIds;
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
