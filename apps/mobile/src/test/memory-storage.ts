/** What the phone holds, and each change that it has taken. */
export const disk = {
  texts: new Map(),
  changes: [],
  keysRead: [],
  /** Says which writes fail. */
  refuses: () => false,
};

export function wipeDisk() {
  Object.assign(disk, {
    texts: new Map(),
    changes: [],
    keysRead: [],
    refuses: () => false,
  });
}

export function applyChange(texts, [key, text]) {
  if (text === null) texts.delete(key);
  else texts.set(key, text);
  return texts;
}

async function change(key, text) {
  if (disk.refuses(key, text)) throw new Error('database or disk is full');
  disk.changes.push([key, text]);
  applyChange(disk.texts, [key, text]);
}

/** Stands in for AsyncStorage under Vitest. */
export default {
  getAllKeys: async () => [...disk.texts.keys()],
  async multiGet(keys) {
    disk.keysRead.push(...keys);
    return keys.map((key) => [key, disk.texts.get(key) ?? null]);
  },
  setItem: change,
  removeItem: (key) => change(key, null),
  multiRemove: (keys) => Promise.all(keys.map((key) => change(key, null))),
};
