import { FirebaseAuthError } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { authenticate } from './authenticate';

test.each([
  ['argument-error', 'Error fetching public keys for Google certs: 503'],
  ['argument-error', 'Error while making request: socket hang up.'],
  ['internal-error', 'An internal error has occurred.'],
])('our own outage (%s: %s) signs nobody out', async (code, message) => {
  const outage = new FirebaseAuthError({ code, message });
  const auth = { verifyIdToken: () => Promise.reject(outage) };
  const request = { get: () => 'Bearer token' };
  await expect(authenticate(request, auth)).rejects.toBe(outage);
});
