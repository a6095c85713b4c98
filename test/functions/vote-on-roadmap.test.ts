import { randomUUID } from 'node:crypto';
import { DAY } from '@meercart/functions/src/lib/durations';
import { createVoteOnRoadmap } from '@meercart/functions/src/modules/roadmap/vote-on-roadmap';
import { ROADMAP_ITEMS } from '@meercart/shared';
import { expect, test } from 'vitest';
import { callFunction } from './support/accounts';
import { startInstance } from './support/one-instance';
import { letTimePass, startService } from './support/product-service';

const vote = (installationId, itemIds, more = {}) =>
  callFunction('voteOnRoadmap', { installationId, itemIds, ...more });
const counts = async () => (await vote(randomUUID(), [])).data.counts;

test('every item has a count, and reading them casts no vote', async () => {
  const before = await counts();
  expect(Object.keys(before)).toEqual(ROADMAP_ITEMS);
  expect(await counts()).toEqual(before);
});

test('each installation counts once for an item, with no account', async () => {
  const before = await counts();
  const [first, second] = [randomUUID(), randomUUID()];
  await vote(first, ['more_diets', 'more_diets']);
  await vote(first.toUpperCase(), ['more_diets']);
  await vote(second, ['more_diets']);

  expect((await vote(first, ['shopping_list'])).data).toEqual({
    counts: {
      ...before,
      more_diets: before.more_diets + 2,
      shopping_list: before.shopping_list + 1,
    },
    countedIds: ['more_diets', 'shopping_list'],
  });
});

async function startPoll(dailyVotersPerAddress) {
  // Stops the clock, so that no test runs across midnight.
  letTimePass(0);
  const { firestore } = await startService([]);
  const send = await startInstance(
    createVoteOnRoadmap({ firestore, dailyVotersPerAddress }),
  );
  return (installationId, itemIds, address = '192.0.2.1') =>
    send({ installationId, itemIds }, { 'X-Forwarded-For': address });
}

test('votes that arrive at once are each counted once, up to their address’s limit', async () => {
  const cast = await startPoll(3);
  const voters = Array.from({ length: 5 }, () => randomUUID());
  await Promise.all(
    [...voters, ...voters].map((id) => cast(id, ['more_diets'])),
  );

  expect((await cast(randomUUID(), [])).data.counts.more_diets).toBe(3);
});

test('an address’s limit holds back only its new voters, and only for the day', async () => {
  const cast = await startPoll(1);
  const [early, late] = [randomUUID(), randomUUID()];
  await cast(early, ['more_diets']);

  expect((await cast(late, ['more_diets'])).status).toBe(429);
  expect((await cast(late, [])).data.countedIds).toEqual([]);
  expect((await cast(early, ['shopping_list'])).status).toBe(200);
  await cast(randomUUID(), ['more_diets'], '192.0.2.2');

  letTimePass(DAY);
  expect((await cast(late, ['more_diets'])).data.counts.more_diets).toBe(3);
});

test.each([
  ['an unknown item', randomUUID(), ['more_diets', 'time_travel'], {}],
  ['an id that is no UUID', 'my-phone', ['more_diets'], {}],
  ['a count of its own', randomUUID(), ['more_diets'], { votes: 100 }],
])('a request with %s is refused whole', async (_, ...request) => {
  const before = await counts();
  expect((await vote(...request)).error.code).toBe('invalid_request');
  expect(await counts()).toEqual(before);
});
