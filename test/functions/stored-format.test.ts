import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { profile } from '@meercart/shared/testing';
import v1 from './fixtures/firestore-v1.json';
import { admin, callFunction, newUser } from './support/accounts';

test('an account stored by version 1 opens, and is left as it was', async () => {
  const user = await newUser();
  await user.account.set(v1.account);
  await user.account
    .collection('members')
    .doc('0')
    .set({ ...v1.member, updatedAt: new Date(v1.member.updatedAt) });
  const before = await user.stored();

  const { data } = await user.sync({ profiles: [profile({ id: 'm2-guest' })] });

  expect(data.updates).toEqual([v1.member, ...v1.account.removals]);
  expect(await user.stored()).toEqual(before);
});

test('votes stored by version 1 open', async () => {
  const installationId = randomUUID();
  const count = admin.firestore.doc('roadmapCounts/recall_alerts');
  onTestFinished(() => count.delete());
  await count.set(v1.roadmapCount);
  await admin.firestore
    .doc(`roadmapBallots/${installationId}`)
    .set(v1.roadmapBallot);

  const { data } = await callFunction('voteOnRoadmap', {
    installationId,
    itemIds: ['recall_alerts'],
  });

  expect(data).toMatchObject({
    counts: { recall_alerts: 12 },
    countedIds: ['recall_alerts'],
  });
});
