import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { APP_PREFIX, prefixOf, type Subject } from './storage-keys';

/** Null removes the key. */
type Change = [key: string, text: string | null];

/** What the phone has not taken yet, oldest first. Reads see these over what is stored. */
let unsaved: Change[] = [];
const inTurn = pLimit(1);

export const useWriteFailure = create(() => ({ hasFailed: false }));

let listing: Promise<readonly string[]> | null = null;

/** Stores that open side by side share one listing. */
function storedKeys(): Promise<readonly string[]> {
  listing ??= AsyncStorage.getAllKeys().finally(() => (listing = null));
  return listing;
}

export async function keysUnder(prefix: string): Promise<string[]> {
  const changes = new Map(unsaved);
  const keys = [...(await storedKeys()), ...changes.keys()].filter(
    (key) => key.startsWith(prefix) && changes.get(key) !== null,
  );
  return [...new Set(keys)];
}

export async function readTexts(keys: string[]): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  if (keys.length === 0) return texts;
  const unsavedBefore = [...unsaved];
  const stored = await AsyncStorage.multiGet(keys);
  const latest = new Map([...stored, ...unsavedBefore, ...unsaved]);
  for (const key of keys) {
    const text = latest.get(key);
    if (typeof text === 'string') texts.set(key, text);
  }
  return texts;
}

/** Never rejects: a change that fails is kept for a retry and shown. Says whether it was stored. */
export async function writeText(...change: Change): Promise<boolean> {
  unsaved.push(change);
  listing = null;
  await saveChanges();
  return !unsaved.includes(change);
}

/** In order, and no further than a failure, since a later change may point at an earlier one. */
export function saveChanges(): Promise<void> {
  return inTurn(async () => {
    try {
      for (const [key, text] of [...unsaved]) {
        if (text === null) await AsyncStorage.removeItem(key);
        else await AsyncStorage.setItem(key, text);
        unsaved.shift();
      }
      useWriteFailure.setState({ hasFailed: false });
    } catch {
      useWriteFailure.setState({ hasFailed: true });
    }
  });
}

/** Removes all that the app has stored, but for these subjects. Rejects if the phone refuses. */
export function eraseStorageExcept(...kept: Subject[]): Promise<void> {
  const isKept = (key: string) =>
    kept.some((subject) => key.startsWith(prefixOf(subject)));
  return inTurn(async () => {
    const erased = (await AsyncStorage.getAllKeys()).filter(
      (key) => key.startsWith(APP_PREFIX) && !isKept(key),
    );
    if (erased.length > 0) await AsyncStorage.multiRemove(erased);
    unsaved = unsaved.filter(([key]) => isKept(key));
  }).then(saveChanges);
}
