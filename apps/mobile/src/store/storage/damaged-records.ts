import { create } from 'zustand';
import { keysUnder, readTexts, writeText } from './device-storage';
import {
  APP_PREFIX,
  DAMAGED_PREFIX,
  DISMISSED_PREFIX,
  SUBJECTS,
  type Subject,
} from './storage-keys';

export const useDamagedRecords = create<{ keys: string[] }>(() => ({
  keys: [],
}));

export function damagedSubjects(keys: string[]): Subject[] {
  return SUBJECTS.filter((subject) =>
    keys.some((key) => key.startsWith(`${DAMAGED_PREFIX}${subject}:`)),
  );
}

function report(damagedKeys: string[]): void {
  useDamagedRecords.setState(({ keys }) => ({
    keys: [...new Set([...keys, ...damagedKeys])],
  }));
}

/** Keeps whatever the stores that open beside it find. */
export async function loadDamagedRecords(): Promise<void> {
  useDamagedRecords.setState({ keys: [] });
  report(await keysUnder(DAMAGED_PREFIX));
}

export async function setAside(key: string, text: string): Promise<void> {
  const damagedKey = key.replace(APP_PREFIX, DAMAGED_PREFIX);
  report([damagedKey]);
  await move(key, damagedKey, text);
}

export async function dismissDamagedRecords(): Promise<void> {
  const texts = await readTexts(useDamagedRecords.getState().keys);
  for (const [key, text] of texts) {
    await move(key, key.replace(DAMAGED_PREFIX, DISMISSED_PREFIX), text);
  }
  useDamagedRecords.setState({ keys: [] });
}

/** Queued as a pair, so that the removal waits for the copy and never takes a newer record. */
async function move(from: string, to: string, text: string): Promise<void> {
  await Promise.all([writeText(to, text), writeText(from, null)]);
}
