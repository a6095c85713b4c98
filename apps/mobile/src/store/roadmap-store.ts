import {
  ROADMAP_ITEMS,
  voteResultSchema,
  type RoadmapItem,
  type VoteResult,
} from '@meercart/shared';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import type { FunctionsClient } from '../services/functions-client';
import { coalesced } from '../lib/coalesced';
import { changeSettings, useSettingsStore } from './settings-store';
import { storedValue } from './storage/stored-records';

interface RoadmapState {
  /** The server's last answer. A vote that it does not list is still to be sent. */
  tally: VoteResult | null;
  hasFailed: boolean;
}

const storedTally = storedValue('roadmap', voteResultSchema);
/** Random, used for votes alone, and kept by Clear all data so that clearing buys no second vote. */
const storedInstallationId = storedValue('installation', z.uuid());

export const useRoadmapStore = create<RoadmapState>(() => ({
  tally: null,
  hasFailed: false,
}));

export async function loadRoadmap(): Promise<void> {
  const tally = (await storedTally.read()) ?? null;
  useRoadmapStore.setState({ tally, hasFailed: false });
}

async function installationId(): Promise<string> {
  const stored = await storedInstallationId.read();
  if (stored) return stored;
  const id = randomUUID();
  await storedInstallationId.write(id);
  return id;
}

function unsentVotes(): RoadmapItem[] {
  const { votedRoadmapIds } = useSettingsStore.getState();
  const { tally } = useRoadmapStore.getState();
  return ROADMAP_ITEMS.filter(
    (id) => votedRoadmapIds.includes(id) && !tally?.countedIds.includes(id),
  );
}

/** Rejects if storage does not answer. */
async function sendBallot(functions: FunctionsClient) {
  return functions.call('voteOnRoadmap', {
    body: { installationId: await installationId(), itemIds: unsentVotes() },
    replySchema: voteResultSchema,
  });
}

/** Sends the votes that are waiting, if any, and brings the counts. */
export const refreshTally = coalesced(async (functions: FunctionsClient) => {
  const reply = await sendBallot(functions).catch(() => null);
  if (reply?.outcome !== 'answered') {
    useRoadmapStore.setState({ hasFailed: true });
    return;
  }
  useRoadmapStore.setState({ tally: reply.data, hasFailed: false });
  await storedTally.write(reply.data);
});

export async function sendWaitingVotes(
  functions: FunctionsClient,
): Promise<void> {
  if (unsentVotes().length > 0) await refreshTally(functions);
}

export async function vote(
  functions: FunctionsClient,
  itemId: RoadmapItem,
): Promise<void> {
  const { votedRoadmapIds } = useSettingsStore.getState();
  await changeSettings({
    votedRoadmapIds: [...new Set([...votedRoadmapIds, itemId])],
  });
  await sendWaitingVotes(functions);
}
