import { z } from 'zod';
import type { AuthFailure } from './auth';

const FAILURES: Record<string, AuthFailure> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'disabled',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/invalid-refresh-token': 'signedOut',
};

const refusalSchema = z.object({ code: z.string().startsWith('auth/') });

/** An error without one of Firebase's codes, such as a timeout, means that it never answered. */
export function failureOf(error: unknown): AuthFailure {
  const { data } = refusalSchema.safeParse(error);
  return data ? (FAILURES[data.code] ?? 'refused') : 'unreachable';
}
