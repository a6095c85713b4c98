import { STRICTNESS_LEVELS } from '@meercart/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { storedValue } from './storage/stored-records';

const settingsSchema = z.object({
  animations: z.boolean(),
  onboarded: z.boolean(),
  defaultStrictness: z.enum(STRICTNESS_LEVELS).default('moderate'),
  votedRoadmapIds: z.array(z.string()),
});
type Settings = z.infer<typeof settingsSchema>;

const FRESH_SETTINGS: Settings = {
  animations: true,
  onboarded: false,
  defaultStrictness: 'moderate',
  votedRoadmapIds: [],
};

const storedSettings = storedValue('settings', settingsSchema);

export const useSettingsStore = create(() => FRESH_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettingsStore.setState((await storedSettings.read()) ?? FRESH_SETTINGS);
}

export async function changeSettings(change: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(change);
  await storedSettings.write(useSettingsStore.getState());
}
