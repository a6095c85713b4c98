import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  ALLERGENS,
  DIETS,
  FAITHS,
  MAX_AVOID_TERM_LENGTH,
  MAX_AVOID_TERMS,
  MAX_MEMBER_NAME_LENGTH,
  MAX_MEMBERS,
  POLLENS,
  STRICTNESS_LEVELS,
} from '@meercart/shared';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, describe, expect, test } from 'vitest';
import { profile } from '@meercart/shared/testing';

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules: await readFile('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

const CLIENTS = {
  'the owner': environment.authenticatedContext('maya').firestore(),
  'another user': environment.authenticatedContext('sam').firestore(),
  'a signed-out client': environment.unauthenticatedContext().firestore(),
};
const owner = CLIENTS['the owner'];

const MEMBER = { ...profile(), updatedAt: new Date('2026-01-01') };

/** What the owner may do. Nobody else may do anything. */
const OWNER_MAY = {
  'accounts/maya': ['get'],
  'accounts/maya/members/0': ['create', 'get', 'list', 'update', 'delete'],
  'accounts/maya/entitlements/0': [],
  'accounts/maya/members/0/roles/0': [],
  'entitlements/maya': [],
  'roles/maya': [],
  'roadmapAddresses/maya': [],
  'roadmapBallots/maya': [],
  'roadmapCounts/maya': [],
  'reviewedProducts/maya': [],
  'openProducts/maya': [],
  'usdaProducts/maya': [],
  'reviewedIndex/maya': [],
  'openIndex/maya': [],
  'usdaIndex/maya': [],
  'upstreamCalls/maya': [],
  'upstreamBudgets/maya': [],
  'anythingElse/maya': [],
};

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function allowedOperations(client, path) {
  const asServer = (change) =>
    environment.withSecurityRulesDisabled((server) =>
      change(server.firestore().doc(path)),
    );
  const document = client.doc(path);

  await asServer((stored) => stored.delete());
  const create = await isAllowed(document.set(MEMBER));
  await asServer((stored) => stored.set(MEMBER));
  const outcomes = {
    create,
    get: await isAllowed(document.get()),
    list: await isAllowed(document.parent.get()),
    update: await isAllowed(document.update({ name: 'Renamed' })),
    delete: await isAllowed(document.delete()),
  };
  return Object.keys(outcomes).filter((operation) => outcomes[operation]);
}

describe.each(Object.entries(OWNER_MAY))(
  'get, list, create, update and delete on %s',
  (path, ownerMay) => {
    test.each(Object.keys(CLIENTS))('as %s', async (name) => {
      const client = CLIENTS[name];
      expect(await allowedOperations(client, path)).toEqual(
        client === owner ? ownerMay : [],
      );
    });
  },
);

test('nobody can list every account’s members', async () => {
  expect(await isAllowed(owner.collectionGroup('members').get())).toBe(false);
});

describe('the shape of a member', () => {
  const at = (position) => owner.doc(`accounts/maya/members/${position}`);
  const terms = (count, length) => Array(count).fill('x'.repeat(length));

  test.each([
    ['every choice', { allergens: ALLERGENS, faith: FAITHS, oas: POLLENS }],
    ...DIETS.map((diet) => [diet, { diet }]),
    ...STRICTNESS_LEVELS.map((strictness) => [strictness, { strictness }]),
    ['the longest name', { name: '名'.repeat(MAX_MEMBER_NAME_LENGTH) }],
    [
      'the longest avoid list',
      { avoidList: terms(MAX_AVOID_TERMS, MAX_AVOID_TERM_LENGTH) },
    ],
  ])('allows %s', async (_, fields) => {
    expect(await isAllowed(at(0).set({ ...MEMBER, ...fields }))).toBe(true);
  });

  test.each([
    ['a premium flag', { premium: true }],
    ['a role', { role: 'admin' }],
    ...Object.keys(MEMBER).map((field) => [
      `a map as ${field}`,
      { [field]: { premium: true } },
    ]),
    ...Object.keys(MEMBER).map((field) => [
      `a list of maps as ${field}`,
      { [field]: [{ role: 'admin' }] },
    ]),
    ['a number in the avoid list', { avoidList: ['palm oil', 1] }],
    ['an unknown allergen', { allergens: ['kale'] }],
    ['a blank name', { name: '  ' }],
    ['too long a name', { name: 'x'.repeat(MAX_MEMBER_NAME_LENGTH + 1) }],
    ['too many avoid terms', { avoidList: terms(MAX_AVOID_TERMS + 1, 1) }],
    [
      'too long an avoid term',
      { avoidList: terms(1, MAX_AVOID_TERM_LENGTH + 1) },
    ],
    ['a date far in the future', { updatedAt: new Date('2999-01-01') }],
  ])('refuses %s, on create and on update', async (_, fields) => {
    await at(0).delete();
    expect(await isAllowed(at(0).set({ ...MEMBER, ...fields }))).toBe(false);
    await at(0).set(MEMBER);
    expect(await isAllowed(at(0).update(fields))).toBe(false);
  });

  test.each(Object.keys(MEMBER))('requires %s', async (field) => {
    const { [field]: _, ...rest } = MEMBER;
    expect(await isAllowed(at(0).set(rest))).toBe(false);
  });

  test.each([
    [MAX_MEMBERS - 1, true],
    [MAX_MEMBERS, false],
    ['007', false],
    ['premium', false],
  ])('at position %s is allowed: %s', async (position, expected) => {
    expect(await isAllowed(at(position).set(MEMBER))).toBe(expected);
  });
});
