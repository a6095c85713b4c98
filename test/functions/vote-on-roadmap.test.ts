import { randomUUID } from 'node:crypto';
import { ROADMAP_ITEMS } from '@meercart/shared';
import { expect, test } from 'vitest';
import { callFunction } from './support/accounts';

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

test('votes that arrive at once are each counted once', async () => {
  const before = await counts();
  const voters = [randomUUID(), randomUUID()];
  await Promise.all(
    [...voters, ...voters].map((id) => vote(id, ['more_diets'])),
  );

  expect((await counts()).more_diets).toBe(before.more_diets + 2);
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
