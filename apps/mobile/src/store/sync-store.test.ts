import { mergeIntoAccount } from '@meercart/shared';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { minute, profile, removal } from '@meercart/shared/testing';
import { disk } from '../test/memory-storage';
import { afterEachWriteOf, newPhone, restart } from '../test/shopper';
import { signIn, signOut, useAccountStore } from './account-store';
import {
  dropHeldAllergies,
  keepHeldAllergies,
  removeMember,
  saveMember,
  useMemberStore,
} from './member-store';
import { joinAccount, syncNow, useSyncStore } from './sync-store';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const accounts = new Map();
let whileInFlight = null;

const givenAccount = (uid, copy) =>
  accounts.set(uid, {
    profiles: [],
    removals: [],
    forgottenUntil: null,
    ...copy,
  });

const services = {
  auth: {
    signIn: async ({ email }) => ({ ok: true, value: { uid: email, email } }),
    idToken: async (uid) => ({ ok: true, value: uid }),
    signOut: async () => {},
  },
  functions: {
    async call(_, { body, idToken }) {
      if (!accounts.has(idToken))
        return { outcome: 'refused', code: 'unauthenticated' };
      const { account, updates } = mergeIntoAccount(
        accounts.get(idToken),
        body,
        Date.now(),
      );
      accounts.set(idToken, account);
      const interruption = whileInFlight;
      whileInFlight = null;
      return (
        (await interruption?.()) ?? { outcome: 'answered', data: { updates } }
      );
    },
  },
};

const sync = () => syncNow(services);
const status = () => useSyncStore.getState();
const enter = (email) => signIn(services.auth, { email }).then(sync);
const members = () => useMemberStore.getState().members;
const allergies = () => members().flatMap((member) => member.allergens);

const MAYA = profile({ allergens: ['sesame'] });
const SAM = profile({ id: 'sam', name: 'Sam', allergens: ['egg'] });
const RENAMED = profile({ name: 'Mimi', updatedAt: minute(3) });

beforeEach(async () => {
  await newPhone({ premium: false });
  vi.setSystemTime(minute(0));
  givenAccount('ana');
  await saveMember(MAYA);
  await saveMember(SAM);
  await enter('ana');
});

test('a phone’s first account takes its members unasked', () => {
  expect(accounts.get('ana').profiles).toEqual([MAYA, SAM]);
});

describe('when another phone has dropped an allergy and a member who has one', () => {
  beforeEach(() => {
    givenAccount('ana', {
      profiles: [RENAMED],
      removals: [removal('sam', minute(3))],
    });
  });

  test('closing the app after any write loses neither', async () => {
    expect.assertions(3);
    await afterEachWriteOf(sync, () =>
      expect(allergies()).toEqual(['sesame', 'egg']),
    );
  });

  test('later syncs go on holding them, and leave the account alone', async () => {
    await sync();
    await sync();
    expect(allergies()).toEqual(['sesame', 'egg']);
    expect(accounts.get('ana').profiles).toEqual([RENAMED]);
  });

  test('keeping them is a new edit', async () => {
    await sync();
    await Promise.all(['maya', 'sam'].map(keepHeldAllergies));
    await sync();
    expect(accounts.get('ana').profiles).toMatchObject([
      { name: 'Mimi', allergens: ['sesame'] },
      { name: 'Sam', allergens: ['egg'] },
    ]);
  });

  test('letting them go leaves what the account has', async () => {
    await sync();
    await Promise.all(['maya', 'sam'].map(dropHeldAllergies));
    await restart();
    expect(members()).toEqual([RENAMED]);
  });

  test('an edit made while the sync is in flight is kept, on a slower clock too', async () => {
    whileInFlight = () => saveMember({ ...MAYA, allergens: ['sesame', 'soy'] });
    await sync();
    await sync();
    expect(accounts.get('ana').profiles).toMatchObject([
      { allergens: ['sesame', 'soy'] },
    ]);
  });

  test('a reply that arrives after signing out writes nothing', async () => {
    whileInFlight = async () => {
      await signOut(services.auth);
      disk.changes = [];
    };
    await sync();
    expect(disk.changes).toEqual([]);
    expect(members()).toEqual([MAYA, SAM]);
  });
});

test('a damaged member is not synced as a removal, and comes back from the account', async () => {
  disk.texts.set('meercart:member:maya', '{"version":1,"da');
  await restart();
  expect(allergies()).toEqual(['egg']);

  await sync();
  expect(accounts.get('ana').profiles).toEqual([MAYA, SAM]);
  expect(allergies()).toEqual(['sesame', 'egg']);
});

test('a removal made while signed out survives a restart and a lost reply', async () => {
  await signOut(services.auth);
  await removeMember('sam');
  await restart();

  whileInFlight = () => ({ outcome: 'failed' });
  await enter('ana');
  expect(status()).toEqual({ state: 'failed', failure: 'unreachable' });

  await sync();
  expect(accounts.get('ana').profiles).toEqual([MAYA]);
  expect(disk.texts.has('meercart:member:sam')).toBe(false);
});

test('a sync that loses its reply loses neither side’s edit, across a restart', async () => {
  const fishy = { ...SAM, allergens: ['egg', 'fish'], updatedAt: minute(3) };
  givenAccount('ana', { profiles: [MAYA, fishy] });
  await saveMember({ ...MAYA, allergens: ['sesame', 'soy'] });
  whileInFlight = () => ({ outcome: 'failed' });
  await sync();
  await restart();
  expect(allergies()).toEqual(['sesame', 'soy', 'egg']);

  await sync();
  expect(allergies()).toEqual(['sesame', 'soy', 'egg', 'fish']);
  expect(accounts.get('ana').profiles).toEqual(members());
});

test('an account deleted elsewhere signs the phone out and keeps its members', async () => {
  accounts.delete('ana');
  await sync();
  expect(useAccountStore.getState()).toMatchObject({
    user: null,
    hasExpired: true,
  });
  expect(allergies()).toEqual(['sesame', 'egg']);
});

describe('signing in to a different account', () => {
  const TWIN = { ...MAYA, id: 'twin' };

  beforeEach(async () => {
    givenAccount('ben', { profiles: [TWIN] });
    await signOut(services.auth);
  });

  test('asks first, even if it is empty, and declining changes nothing', async () => {
    givenAccount('ben');
    await enter('ben');
    await sync();
    expect(status().state).toBe('asking');

    await signOut(services.auth);
    expect(accounts.get('ben').profiles).toEqual([]);
    expect(allergies()).toEqual(['sesame', 'egg']);
  });

  test('swaps a duplicate for the account’s member with no moment unscreened', async () => {
    await enter('ben');
    await afterEachWriteOf(
      () => joinAccount(services, ['maya']),
      () => expect(allergies()).toContain('sesame'),
    );
    expect(accounts.get('ben')).toMatchObject({
      profiles: [TWIN, SAM],
      removals: [],
    });
  });

  test('takes nobody off a phone that cannot store the account’s members', async () => {
    await enter('ben');
    disk.refuses = (key) => key.endsWith('twin');
    await joinAccount(services, ['maya']);

    expect(status()).toEqual({ state: 'failed', failure: 'storage' });
    expect(members()).toContainEqual(MAYA);
    expect(disk.texts.has('meercart:member:maya')).toBe(true);
  });
});
