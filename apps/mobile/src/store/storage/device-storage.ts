import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { APP_PREFIX, prefixOf, type Subject } from './storage-keys';

/** Changes that the phone has not taken yet; null removes the key. Reads see them first. */
const unsaved = new Map<string, string | null>();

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
  for (const [key, stored] of await AsyncStorage.multiGet(keys)) {
    const text = unsaved.has(key) ? unsaved.get(key) : stored;
    if (typeof text === 'string') texts.set(key, text);
  }
  return texts;
}

/** Never rejects: a change that fails is kept for a retry and shown. Says whether it was stored. */
export async function writeText(
  key: string,
  text: string | null,
): Promise<boolean> {
  unsaved.set(key, text);
  listing = null;
  try {
    await (text === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, text));
  } catch {
    useWriteFailure.setState({ hasFailed: true });
    return false;
  }
  if (unsaved.get(key) === text) unsaved.delete(key);
  if (unsaved.size === 0) useWriteFailure.setState({ hasFailed: false });
  return true;
}

export async function retryUnsaved(): Promise<void> {
  for (const [key, text] of unsaved) {
    // In order, and no further than a failure: a later change may rely on an earlier one.
    if (!(await writeText(key, text))) return;
  }
}

/** Removes all that the app has stored, but for one subject. Rejects if the phone refuses. */
export async function eraseStorageExcept(kept: Subject): Promise<void> {
  const keys = (await keysUnder(APP_PREFIX)).filter(
    (key) => !key.startsWith(prefixOf(kept)),
  );
  const removals = [...unsaved.keys()].filter((key) => !unsaved.get(key));
  const erased = [...keys, ...removals];
  if (erased.length > 0) await AsyncStorage.multiRemove(erased);
  for (const key of erased) unsaved.delete(key);
  useWriteFailure.setState({ hasFailed: unsaved.size > 0 });
}
