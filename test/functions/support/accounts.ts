import { randomUUID } from 'node:crypto';
import { connectToFirebase } from '@meercart/functions/src/dependencies';
import type { Reply } from '@meercart/shared';
import { authUrl, functionsUrl } from '../../../dev/addresses';

export const admin = connectToFirebase();

export async function post<Answer>(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...((await response.json()) as Answer) };
}

export function callFunction(name: string, body: unknown, token?: string) {
  const headers =
    token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return post<Reply<unknown>>(`${functionsUrl()}/${name}`, body, headers);
}

export async function newUser() {
  const { localId: uid, idToken: token } = await post<
    Record<'localId' | 'idToken', string>
  >(
    `${authUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    {
      email: `${randomUUID()}@example.com`,
      password: randomUUID(),
      returnSecureToken: true,
    },
  );
  const account = admin.firestore.doc(`accounts/${uid}`);
  return {
    uid,
    token,
    account,
    sync: (body: unknown) => callFunction('syncProfiles', body, token),
    /** Every document of the user's, by its path under theirs. */
    async stored() {
      const { docs } = await account.collection('members').get();
      return Object.fromEntries(
        [await account.get(), ...docs]
          .filter((doc) => doc.exists)
          .map((doc) => [doc.ref.path.slice(account.path.length), doc.data()]),
      );
    },
  };
}

/** The emulator's tokens are unsigned, so a test can age one instead of waiting. */
export function withClaims(token: string, claims: object): string {
  const [header, payload = ''] = token.split('.');
  const before = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const after = JSON.stringify({ ...before, ...claims });
  return `${header}.${Buffer.from(after).toString('base64url')}.`;
}
