import {
  compareRecords,
  profileSchema,
  removalSchema,
  type AccountCopy,
  type Profile,
} from '@meercart/shared';
import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

const FORMAT_VERSION = 1;

const headSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  removals: z.array(removalSchema),
  forgottenUntil: removalSchema.shape.updatedAt.nullable(),
});

const memberSchema = profileSchema.extend({
  updatedAt: z
    .custom<Timestamp>((value) => value instanceof Timestamp)
    .transform((timestamp) => timestamp.toDate().toISOString()),
});

/** Everything of a user's is in this document or under it. */
export function accountDocument(
  firestore: Firestore,
  uid: string,
): DocumentReference {
  return firestore.collection('accounts').doc(uid);
}

interface OpenAccount {
  copy: AccountCopy;
  /** Writes what differs, and says whether anything did. */
  save: (next: AccountCopy) => boolean;
}

/** Members are stored by position, 0 to 49, which is how the rules limit their number. */
export async function openAccount(
  transaction: Transaction,
  account: DocumentReference,
): Promise<OpenAccount> {
  const members = account.collection('members');
  const [headSnapshot, { docs }] = await Promise.all([
    transaction.get(account),
    transaction.get(members),
  ]);
  const head = headSchema.optional().parse(headSnapshot.data());
  // The owner may write these too. One that does not open is passed over, and a phone restores it.
  const stored = new Map(
    docs.map((doc) => [doc.id, memberSchema.safeParse(doc.data()).data]),
  );

  function save({ profiles, ...rest }: AccountCopy): boolean {
    const writes = [...memberChanges(stored, profiles)].map(
      ([position, data]) => ({ document: members.doc(position), data }),
    );
    const nextHead = { version: FORMAT_VERSION, ...rest };
    if (!isDeepStrictEqual(nextHead, head)) {
      writes.push({ document: account, data: nextHead });
    }
    for (const { document, data } of writes) {
      if (data) transaction.set(document, data);
      else transaction.delete(document);
    }
    return writes.length > 0;
  }

  return {
    copy: {
      profiles: [...stored.values()].filter((profile) => profile !== undefined),
      removals: head?.removals ?? [],
      forgottenUntil: head?.forgottenUntil ?? null,
    },
    save,
  };
}

/** By position; null empties it. */
function memberChanges(
  stored: Map<string, Profile | undefined>,
  profiles: Profile[],
): Map<string, DocumentData | null> {
  const changes = new Map<string, DocumentData | null>(
    [...stored.keys()].map((position) => [position, null]),
  );
  const ordered = [...profiles].sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const [at, profile] of ordered.entries()) {
    const position = String(at);
    const before = stored.get(position);
    if (before && compareRecords(before, profile) === 0) {
      changes.delete(position);
    } else {
      changes.set(position, {
        ...profile,
        updatedAt: new Date(profile.updatedAt),
      });
    }
  }
  return changes;
}
