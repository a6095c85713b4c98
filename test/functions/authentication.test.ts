import { describe, expect, test } from 'vitest';
import { profile } from '@meercart/shared/testing';
import { admin, callFunction, newUser, withClaims } from './support/accounts';

const REFUSED = { status: 401, error: { code: 'unauthenticated' } };
const secondsAgo = (seconds) => Math.floor(Date.now() / 1000) - seconds;

const BAD_TOKENS = {
  'a missing token': () => undefined,
  'an empty token': () => '',
  'a malformed token': () => 'not-a-token',
  'a cut-off token': ({ token }) => token.slice(0, 90),
  'an expired token': ({ token }) => withClaims(token, { exp: secondsAgo(60) }),
  'another project’s token': ({ token }) =>
    withClaims(token, { aud: 'demo-other' }),
  'a deleted user’s token': ({ uid, token }) =>
    admin.auth.deleteUser(uid).then(() => token),
  'a disabled user’s token': ({ uid, token }) =>
    admin.auth.updateUser(uid, { disabled: true }).then(() => token),
  'a revoked token': ({ uid, token }) =>
    admin.auth
      .revokeRefreshTokens(uid)
      .then(() => withClaims(token, { auth_time: secondsAgo(60) })),
};

describe.each([
  ['syncProfiles', { profiles: [profile({ id: 'sam' })] }],
  ['deleteAccount', {}],
])('%s', (name, body) => {
  test.each(Object.entries(BAD_TOKENS))(
    'refuses %s and changes nothing',
    async (_, tokenOf) => {
      const user = await newUser();
      await user.sync({ profiles: [profile()] });
      const before = await user.stored();

      expect(await callFunction(name, body, await tokenOf(user))).toMatchObject(
        REFUSED,
      );
      expect(await user.stored()).toEqual(before);
    },
  );
});

describe('deleteAccount', () => {
  test('deletes the user and all their documents, and nobody else’s', async () => {
    const [user, other] = [await newUser(), await newUser()];
    await user.sync({ profiles: [profile(), profile({ id: 'sam' })] });
    await other.sync({ profiles: [profile()] });

    expect(await callFunction('deleteAccount', {}, user.token)).toEqual({
      status: 200,
      ok: true,
      data: null,
    });

    await expect(admin.auth.getUser(user.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect(await user.stored()).toEqual({});
    expect(Object.keys(await other.stored())).toEqual(['', '/members/0']);
  });

  test('leaves nothing behind when a sync runs at the same time', async () => {
    for (let round = 0; round < 5; round += 1) {
      const user = await newUser();
      await Promise.all([
        user.sync({ profiles: [profile()] }),
        callFunction('deleteAccount', {}, user.token),
      ]);
      expect(await user.stored()).toEqual({});
    }
  });

  test('wants a recent sign-in', async () => {
    const { uid, token } = await newUser();
    const stale = withClaims(token, { auth_time: secondsAgo(600) });

    expect(await callFunction('deleteAccount', {}, stale)).toMatchObject(
      REFUSED,
    );
    expect(await admin.auth.getUser(uid)).toMatchObject({ uid });
  });

  test('takes the user from the token alone', async () => {
    const [user, other] = [await newUser(), await newUser()];
    const reply = await callFunction(
      'deleteAccount',
      { uid: other.uid },
      user.token,
    );

    expect(reply.error.code).toBe('invalid_request');
    expect(await admin.auth.getUser(other.uid)).toMatchObject({
      uid: other.uid,
    });
  });
});
