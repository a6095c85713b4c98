import { isDeepStrictEqual } from 'node:util';
import {
  compareRecords,
  profileSchema,
  removalSchema,
  type AccountCopy,
  type Profile,
} from '@meercart/shared';
import {
  FieldValue,
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Write } from '../../lib/firestore';
import { replacing } from '../../lib/optimistic-transaction';

const FORMAT_VERSION = 1;

const headSchema = z
  .object({
    version: z.literal(FORMAT_VERSION),
    removals: z.array(removalSchema),
    forgottenUntil: removalSchema.shape.updatedAt.nullable(),
  })
  .default({ version: FORMAT_VERSION, removals: [], forgottenUntil: null });

const memberSchema = profileSchema.extend({
  updatedAt: z
    .instanceof(Timestamp)
    .transform((timestamp) => timestamp.toDate().toISOString()),
});

interface StoredMember {
  snapshot: DocumentSnapshot;
  /** The owner may write these too. One that does not open is passed over, and a phone restores it. */
  profile: Profile | undefined;
}

interface OpenAccount {
  copy: AccountCopy;
  /** None when nothing differs. */
  writesFor: (next: AccountCopy) => Write[];
}

/** Everything of a user's is in this document or under it. */
export function accountDocument(
  firestore: Firestore,
  uid: string,
): DocumentReference {
  return firestore.collection('accounts').doc(uid);
}

export async function openAccount(
  account: DocumentReference,
): Promise<OpenAccount> {
  const members = account.collection('members');
  const [headSnapshot, { docs }] = await account.firestore.runTransaction(
    (reader) => Promise.all([reader.get(account), reader.get(members)]),
    { readOnly: true },
  );
  const { version, ...head } = headSchema.parse(headSnapshot.data());
  const stored = docs.map((snapshot) => ({
    snapshot,
    profile: memberSchema.safeParse(snapshot.data()).data,
  }));

  return {
    copy: { ...head, profiles: stored.flatMap(({ profile }) => profile ?? []) },
    writesFor({ profiles, ...nextHead }) {
      const writes = memberWrites(members, stored, profiles);
      if (writes.length === 0 && isDeepStrictEqual(nextHead, head)) return [];
      // Every change touches this document, so of two syncs that overlap only one commits.
      const revision = FieldValue.increment(1);
      return [
        replacing(headSnapshot, { version, revision, ...nextHead }),
        ...writes,
      ];
    },
  };
}

/** Members are stored by position, 0 to 49, which is how the rules limit their number. */
function memberWrites(
  members: CollectionReference,
  stored: StoredMember[],
  profiles: Profile[],
): Write[] {
  const byPosition = new Map(
    stored.map((member) => [member.snapshot.id, member]),
  );
  const ordered = [...profiles].sort((a, b) => (a.id < b.id ? -1 : 1));

  const filled = ordered.flatMap((profile, position) => {
    const ref = members.doc(String(position));
    const before = byPosition.get(ref.id);
    if (before?.profile && compareRecords(before.profile, profile) === 0)
      return [];
    const data = { ...profile, updatedAt: new Date(profile.updatedAt) };
    return replacing(before?.snapshot ?? { ref }, data);
  });
  const emptied = stored
    .filter(({ snapshot }) => Number(snapshot.id) >= ordered.length)
    .map(({ snapshot }) => replacing(snapshot, null));
  return [...filled, ...emptied];
}
