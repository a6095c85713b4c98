import {
  MAX_MEMBERS,
  MAX_SYNC_BYTES,
  mergeIntoAccount,
  syncRequestSchema,
  TOO_MANY_MEMBERS,
  type SyncRequest,
  type SyncResult,
} from '@meercart/shared';
import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { FirebaseServices } from '../../dependencies';
import { optimisticTransaction } from '../../lib/optimistic-transaction';
import { ServiceError } from '../../lib/service-error';
import { authenticate } from '../../middleware/authenticate';
import { endpoint } from '../../middleware/endpoint';
import { parseBody } from '../../middleware/parse-body';
import { accountDocument, openAccount } from './account-documents';

export function createSyncProfiles({ auth, firestore }: FirebaseServices) {
  return endpoint(async (request): Promise<SyncResult> => {
    const { uid } = await authenticate(request, auth);
    const body = parseBody(request, syncRequestSchema, MAX_SYNC_BYTES);
    const account = accountDocument(firestore, uid);
    const { updates, hasWritten } = await merge(account, body);
    if (hasWritten) await eraseIfOrphaned(account, auth);
    return { updates };
  });
}

function merge(account: DocumentReference, request: SyncRequest) {
  return optimisticTransaction(account.firestore, async () => {
    const { copy, writesFor } = await openAccount(account);
    const merged = mergeIntoAccount(copy, request, Date.now());
    if (merged.account.profiles.length > MAX_MEMBERS) {
      throw new ServiceError('too_large', TOO_MANY_MEMBERS);
    }
    const writes = writesFor(merged.account);
    const result = { updates: merged.updates, hasWritten: writes.length > 0 };
    return { result, writes };
  });
}

/** The account may have been deleted since the token was checked. */
async function eraseIfOrphaned(account: DocumentReference, auth: Auth) {
  const { notFound } = await auth.getUsers([{ uid: account.id }]);
  if (notFound.length === 0) return;
  await account.firestore.recursiveDelete(account);
  throw new ServiceError('unauthenticated', 'The account has been deleted.');
}
