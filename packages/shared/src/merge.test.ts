import { describe, expect, test } from 'vitest';
import { mergeIntoAccount } from './merge';
import { profileSchema } from './profile';
import { stampAfter } from './record-order';
import { isProfile, isRemoval, MAX_REMOVALS } from './sync';
import { minute, profile, removal, START } from './test/profiles';

const EMPTY = { profiles: [], removals: [], forgottenUntil: null };
const NOW = minute(1000);

function merge(account, records, syncedIds = []) {
  const request = {
    profiles: records.filter(isProfile),
    removals: records.filter(isRemoval),
    syncedIds,
  };
  return mergeIntoAccount(account, request, Date.parse(NOW));
}

const accountAfter = (...records) =>
  records.reduce((account, record) => merge(account, [record]).account, EMPTY);

test.each([
  [
    'the later edit',
    profile({ updatedAt: minute(1) }),
    profile({ allergens: ['egg'] }),
  ],
  [
    'the later instant, whatever its time zone',
    profile({ name: 'A', updatedAt: '2026-01-01T01:00:00-05:00' }),
    profile({ name: 'B', updatedAt: '2026-01-01T05:00:00Z' }),
  ],
  ['a later removal', removal('maya', minute(1)), profile()],
  [
    'an edit made after a removal',
    profile({ updatedAt: minute(2) }),
    removal('maya', minute(1)),
  ],
  [
    'on a tie, the member over a removal',
    profile(),
    removal('maya', minute(0)),
  ],
  [
    'on a tie, more allergies',
    profile({ name: 'A', glutenCeliac: true }),
    profile({ name: 'B' }),
  ],
  [
    'on a tie, always the same one',
    profile({ name: 'B' }),
    profile({ name: 'A' }),
  ],
])('%s wins, whichever arrives first', (_, winner, loser) => {
  expect(accountAfter(winner, loser)).toEqual(accountAfter(winner));
  expect(accountAfter(loser, winner)).toEqual(accountAfter(winner));
});

test('an edit from the far future wins, is dated now, and its phone is told', () => {
  const edit = profile({ name: 'Future', updatedAt: '2999-01-01T00:00:00Z' });
  const { account, updates } = merge(accountAfter(profile()), [edit]);

  expect(account.profiles).toEqual([{ ...edit, updatedAt: NOW }]);
  expect(updates).toEqual(account.profiles);
});

describe('an account that has forgotten its oldest removals', () => {
  const account = accountAfter(
    removal('maya', minute(5)),
    ...Array.from({ length: MAX_REMOVALS + 1 }, (_, at) =>
      removal(`guest-${at}`, minute(10 + at)),
    ),
  );

  test('keeps a bounded number', () => {
    expect(account.removals).toHaveLength(MAX_REMOVALS);
    expect(account.forgottenUntil).toBe(minute(10));
  });

  test('still tells a phone that slept through them that the member is gone', () => {
    const merged = merge(account, [profile()], ['maya']);
    expect(merged.updates).toEqual([removal('maya', minute(10))]);
    expect(merged.account).toEqual(account);
  });

  test('still takes an old member that it never held', () => {
    const sam = profile({ id: 'sam' });
    expect(merge(account, [sam]).account.profiles).toEqual([sam]);
  });

  test('still takes an edit made since', () => {
    const edit = profile({ updatedAt: minute(11) });
    expect(merge(account, [edit], ['maya']).account.profiles).toEqual([edit]);
  });
});

describe('stampAfter', () => {
  test('is the clock’s time when that is later', () => {
    expect(stampAfter(profile(), START + 60_000)).toBe(minute(1));
  });

  test('is later than the record it replaces when the clock is behind', () => {
    expect(stampAfter(profile(), 0)).toBe('2026-01-01T00:00:00.001Z');
  });

  test('stays a valid time at the end of the calendar', () => {
    const updatedAt = stampAfter(
      profile({ updatedAt: '9999-12-31T23:59:59.999Z' }),
      START,
    );
    expect(profileSchema.safeParse(profile({ updatedAt })).success).toBe(true);
  });
});
