import { z } from 'zod';
import type { FirebaseServices } from '../../dependencies';
import { MINUTE, SECOND } from '../../lib/durations';
import { ServiceError } from '../../lib/service-error';
import { authenticate } from '../../middleware/authenticate';
import { endpoint } from '../../middleware/endpoint';
import { parseBody } from '../../middleware/parse-body';
import { accountDocument } from '../profiles/account-documents';

const RECENT_SIGN_IN_MS = 5 * MINUTE;

export function createDeleteAccount({ auth, firestore }: FirebaseServices) {
  return endpoint(async (request) => {
    const token = await authenticate(request, auth);
    parseBody(request, z.strictObject({}));
    if (Date.now() - token.auth_time * SECOND > RECENT_SIGN_IN_MS) {
      throw new ServiceError(
        'unauthenticated',
        'Sign in again to delete the account.',
      );
    }

    const account = accountDocument(firestore, token.uid);
    // First, so that after a failure the user can still sign in and try again.
    await firestore.recursiveDelete(account);
    await auth.deleteUser(token.uid);
    // Again, for a sync that landed in between.
    await firestore.recursiveDelete(account);
    return null;
  });
}
