import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { disk, wipeDisk } from '../test/memory-storage';
import { useEntitlementStore } from './entitlement-store';
import { canCheck, loadQuota, spendCheck, useQuotaStore } from './quota-store';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);

const NEW_YORK = 'America/New_York';
const NOON = '2027-03-10T12:00-05:00';

/** Starts the app at a moment and in a time zone, and gives the counter. */
async function leftAt(moment, zone = NEW_YORK) {
  vi.stubEnv('TZ', zone);
  vi.setSystemTime(moment);
  await loadQuota();
  return useQuotaStore.getState().checksLeft;
}

function spend(count) {
  return Array.from({ length: count }, () => spendCheck(crypto.randomUUID()));
}

beforeEach(async () => {
  wipeDisk();
  useEntitlementStore.setState({ isPremium: false });
  await leftAt(NOON);
});
afterEach(async () => {
  await loadQuota();
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('free checks', () => {
  it('are five a day, across a restart', async () => {
    expect(spend(2)).toEqual([true, true]);
    expect(await leftAt(NOON)).toBe(3);
    expect(spend(4)).toEqual([true, true, true, false]);
    expect(canCheck()).toBe(false);
  });

  it('count a product once a day, and allow it again with none left', async () => {
    spendCheck('oats');
    spendCheck('oats');
    expect(await leftAt(NOON)).toBe(4);
    spend(4);
    expect(spendCheck('oats')).toBe(true);

    await leftAt('2027-03-11T09:00-05:00');
    spendCheck('oats');
    expect(useQuotaStore.getState().checksLeft).toBe(4);
  });

  it('are not counted with Premium', async () => {
    useEntitlementStore.setState({ isPremium: true });
    expect(spend(8)).not.toContain(false);
    expect(await leftAt(NOON)).toBe(5);
  });

  it('open from a record with only a date and a count', async () => {
    const data = { date: '2027-03-10', count: 4 };
    disk.texts.set(
      'meercart:quota:current',
      JSON.stringify({ version: 1, data }),
    );
    expect(await leftAt(NOON)).toBe(1);
    expect(await leftAt('2027-03-11T00:00-05:00')).toBe(5);
  });

  it.each([
    [
      'an ordinary day',
      NOON,
      '2027-03-10T23:59:59-05:00',
      '2027-03-11T00:00-05:00',
    ],
    [
      'a 23-hour day',
      '2027-03-14T01:00-05:00',
      '2027-03-14T23:59:59-04:00',
      '2027-03-15T00:00-04:00',
    ],
    [
      'a 25-hour day',
      '2027-11-07T00:30-04:00',
      '2027-11-07T23:59:59-05:00',
      '2027-11-08T00:00-05:00',
    ],
  ])(
    'come back at local midnight after %s',
    async (_, start, lastSecond, midnight) => {
      await leftAt(start);
      spend(5);
      expect(await leftAt(lastSecond)).toBe(0);
      expect(await leftAt(midnight)).toBe(5);
    },
  );
});

describe('a change of time zone', () => {
  it('refills nothing, whichever way the date jumps', async () => {
    const dawn = '2027-03-10T05:30-05:00';
    await leftAt(dawn);
    spend(5);
    const hops = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', NEW_YORK];
    for (const zone of [...hops, ...hops.toReversed()]) {
      expect(await leftAt(dawn, zone), zone).toBe(0);
    }
  });

  it('eastward lets the old day run out, and then follows the new midnight', async () => {
    spend(5);
    expect(await leftAt('2027-03-11T05:59+01:00', 'Europe/Paris')).toBe(0);
    expect(await leftAt('2027-03-11T06:00+01:00', 'Europe/Paris')).toBe(5);
    spend(5);
    expect(await leftAt('2027-03-12T00:00+01:00', 'Europe/Paris')).toBe(5);
  });

  it('westward waits for the new midnight', async () => {
    spend(5);
    expect(await leftAt('2027-03-10T23:00-08:00', 'America/Los_Angeles')).toBe(
      0,
    );
    expect(await leftAt('2027-03-11T00:00-08:00', 'America/Los_Angeles')).toBe(
      5,
    );
  });
});

describe('a change of date', () => {
  const noonOn = (day) => leftAt(`2027-03-${day}T12:00-05:00`);

  it('back and forth shares one day’s checks', async () => {
    spend(2);
    expect(await noonOn('03')).toBe(3);
    spend(3);
    for (const day of ['10', '09', '10', '03', '09']) {
      expect(await noonOn(day), day).toBe(0);
    }
    expect(await noonOn('11')).toBe(5);
  });

  it('forth and back only borrows tomorrow’s', async () => {
    spend(5);
    await noonOn('11');
    expect(await noonOn('10')).toBe(0);
    await noonOn('11');
    spend(5);
    expect(await noonOn('10')).toBe(0);
    expect(await noonOn('11')).toBe(0);
    expect(await noonOn('12')).toBe(5);
  });

  it('from years ahead locks nobody out past the next midnight', async () => {
    await leftAt('2037-03-10T12:00-04:00');
    spend(5);
    expect(await leftAt(NOON)).toBe(0);
    expect(await leftAt('2027-03-11T00:00-05:00')).toBe(5);
  });
});
