import { createSyncProfiles } from '@meercart/functions/src/modules/profiles/sync-profiles';
import { describe, expect, test } from 'vitest';
import { household, minute, profile, removal } from '@meercart/shared/testing';
import { admin, newUser } from './support/accounts';
import { startInstance } from './support/one-instance';

const NOTHING = { profiles: [] };
const terms = (count, length = 10) =>
  Array.from({ length: count }, (_, at) => String(at).padEnd(length, 'x'));

async function updatesFrom(user, request = NOTHING) {
  const reply = await user.sync(request);
  expect(reply).toMatchObject({ ok: true });
  return reply.data.updates;
}

describe('merging', () => {
  test('a profile reaches the user’s second phone as it was sent, and nobody else', async () => {
    const [user, other] = [await newUser(), await newUser()];
    const maya = profile({
      id: '../__a/b__',
      name: 'مايا 🥜',
      allergens: ['peanut'],
      avoidList: ['E 120'],
    });

    expect(await updatesFrom(user, { profiles: [maya] })).toEqual([]);
    expect(await updatesFrom(user)).toEqual([maya]);
    expect(await updatesFrom(other)).toEqual([]);
  });

  test('the newer record wins, member by member', async () => {
    const user = await newUser();
    const newMaya = profile({ diet: 'vegan', updatedAt: minute(2) });
    const newSam = profile({ id: 'sam', lactose: true, updatedAt: minute(2) });
    await user.sync({ profiles: [newMaya, profile({ id: 'sam' })] });

    expect(await updatesFrom(user, { profiles: [profile(), newSam] })).toEqual([
      newMaya,
    ]);
    expect(await updatesFrom(user)).toEqual([newMaya, newSam]);
  });

  test('a removed member stays removed, and only their id is kept', async () => {
    const user = await newUser();
    const sam = profile({ id: 'sam', name: 'Sam' });
    const removed = removal('maya', minute(1));
    await user.sync({ profiles: [profile(), sam] });
    await user.sync({ profiles: [sam], removals: [removed] });

    expect(await updatesFrom(user, { profiles: [profile(), sam] })).toEqual([
      removed,
    ]);
    expect(JSON.stringify(await user.stored())).not.toContain('Maya');
  });

  test('20 syncs at once lose no update', async () => {
    const sync = await startInstance(createSyncProfiles(admin));
    const user = await newUser();
    const members = household(20);
    const edits = members.map(({ name }, at) =>
      profile({ name, updatedAt: minute(at) }),
    );

    const replies = await Promise.all(
      members.map((member, at) =>
        sync(
          { profiles: [member, edits[at]] },
          { Authorization: `Bearer ${user.token}` },
        ),
      ),
    );

    expect(replies.filter(({ ok }) => !ok)).toEqual([]);
    expect(new Set(await updatesFrom(user))).toEqual(
      new Set([...members, edits[19]]),
    );
  });

  test.each(['9999-12-31T23:59:59.999-12:00', '0000-01-01T00:00:00Z'])(
    'an edit dated %s counts as made now',
    async (updatedAt) => {
      const user = await newUser();
      const before = Date.now();
      const [stored] = await updatesFrom(user, {
        profiles: [profile({ updatedAt })],
      });
      expect(Date.parse(stored.updatedAt)).toBeGreaterThanOrEqual(before);

      const later = profile({
        name: 'Later',
        updatedAt: new Date(Date.now() + 1).toISOString(),
      });
      await user.sync({ profiles: [later] });
      expect(await updatesFrom(user)).toEqual([later]);
    },
  );

  test('the largest household fits', async () => {
    const user = await newUser();
    await updatesFrom(user, {
      profiles: household(50, { avoidList: terms(500, 80) }),
    });
    expect(await updatesFrom(user)).toHaveLength(50);
  });
});

describe('a refused request stores nothing', () => {
  const edit = profile({ name: 'Edited', updatedAt: minute(5) });
  const withSam = (fields) => ({
    profiles: [edit, profile({ id: 'sam', ...fields })],
  });

  test.each([
    ['51 members', { profiles: household(51) }, 400, /at most 50 members/],
    [
      '51 members with the account’s',
      { profiles: household(50) },
      413,
      /at most 50 members/,
    ],
    [
      '501 avoid terms',
      withSam({ avoidList: terms(501) }),
      400,
      /500.*avoidList/s,
    ],
    [
      'an oversized body',
      withSam({ avoidList: terms(400, 8000) }),
      413,
      /larger than/,
    ],
    ['an unknown allergen', withSam({ allergens: ['kale'] }), 400, /allergens/],
    ['a date that is none', withSam({ updatedAt: 'today' }), 400, /updatedAt/],
    ['a premium flag', withSam({ premium: true }), 400, /premium/],
    ['a role', { profiles: [edit], role: 'admin' }, 400, /role/],
    ['a user id', { profiles: [edit], uid: 'someone' }, 400, /uid/],
    ['no profiles', {}, 400, /profiles/],
  ])('%s', async (_, request, status, message) => {
    const user = await newUser();
    await user.sync({ profiles: [profile()] });
    const before = await user.stored();

    expect(await user.sync(request)).toMatchObject({
      status,
      error: { message: expect.stringMatching(message) },
    });
    expect(await user.stored()).toEqual(before);
  });
});

test('documents that the owner wrote directly cannot break their sync', async () => {
  const user = await newUser();
  const write = (position, fields) => {
    const data = profile(fields);
    return admin.firestore
      .doc(`${user.account.path}/members/${position}`)
      .set({ ...data, updatedAt: new Date(data.updatedAt) });
  };
  const ancient = { id: 'old', updatedAt: '0001-01-01T00:00:00.000Z' };
  await write(49, { allergens: ['egg'], updatedAt: minute(2) });
  await write(7, { updatedAt: minute(1) });
  await write(3, { id: 'blank', name: '\u00a0' });
  await write(4, ancient);

  const received = await updatesFrom(user);

  expect(new Set(received)).toEqual(
    new Set([
      profile({ allergens: ['egg'], updatedAt: minute(2) }),
      profile(ancient),
    ]),
  );
  expect(await updatesFrom(user, { profiles: received })).toEqual([]);
  expect(Object.keys(await user.stored())).toEqual([
    '',
    '/members/0',
    '/members/1',
  ]);
});
