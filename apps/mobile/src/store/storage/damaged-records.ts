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

export async function loadDamagedRecords(): Promise<void> {
  useDamagedRecords.setState({ keys: await keysUnder(DAMAGED_PREFIX) });
}

export async function setAside(key: string, text: string): Promise<void> {
  const damagedKey = key.replace(APP_PREFIX, DAMAGED_PREFIX);
  useDamagedRecords.setState(({ keys }) => ({
    keys: [...new Set([...keys, damagedKey])],
  }));
  await move(key, damagedKey, text);
}

export async function dismissDamagedRecords(): Promise<void> {
  const texts = await readTexts(useDamagedRecords.getState().keys);
  for (const [key, text] of texts) {
    await move(key, key.replace(DAMAGED_PREFIX, DISMISSED_PREFIX), text);
  }
  useDamagedRecords.setState({ keys: [] });
}

async function move(from: string, to: string, text: string): Promise<void> {
  if (await writeText(to, text)) await writeText(from, null);
}
