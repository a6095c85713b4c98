import {
  FirebaseAuthError,
  type Auth,
  type DecodedIdToken,
} from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { ServiceError } from '../lib/service-error';

const REFUSED_TOKEN_CODES = [
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Verifies the bearer ID token, and that its user still exists and has not been signed out. */
export async function authenticate(
  request: Request,
  auth: Auth,
): Promise<DecodedIdToken> {
  const token = /^Bearer +(\S+)$/i.exec(
    request.get('Authorization') ?? '',
  )?.[1];
  if (!token) {
    throw new ServiceError(
      'unauthenticated',
      'Send an ID token as a bearer token.',
    );
  }
  try {
    return await auth.verifyIdToken(token, true);
  } catch (error) {
    if (isRefusedToken(error)) {
      throw new ServiceError(
        'unauthenticated',
        'The ID token is not valid. Sign in again.',
      );
    }
    throw error;
  }
}

/** Any other error is an outage of ours, which must not sign the caller out. */
function isRefusedToken(error: unknown): boolean {
  if (!(error instanceof FirebaseAuthError)) return false;
  // A failure to fetch Google's signing keys has the same code as a malformed token.
  return error.code === 'auth/argument-error'
    ? error.message.includes('ID token')
    : REFUSED_TOKEN_CODES.includes(error.code);
}
