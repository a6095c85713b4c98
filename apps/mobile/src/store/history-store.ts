import { OVERALL_VERDICTS, type OverallVerdict } from '@meercart/shared';
import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';
import { create } from 'zustand';
import { noteLooseProduct } from './loose-products';
import { storedCollection } from './storage/stored-records';

const historyEntrySchema = z.object({
  /** Counts up from 0, so it orders the entries whatever the clock says, and names their chunk. */
  id: z.string().regex(/^\d+$/),
  productId: z.string(),
  /** The verdict on that day. No screen shows it: rows are judged again for today's household. */
  overall: z.enum(OVERALL_VERDICTS),
  checkedAt: z.iso.datetime({ offset: true }),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** A check rewrites one chunk, so it costs the same however long History is. */
export const HISTORY_CHUNK_SIZE = 20;
const CHUNKS_PER_PAGE = 2;
const CHUNKS_PER_BULK_READ = 25;

const storedChunks = storedCollection('history', z.array(historyEntrySchema));

interface HistoryState {
  /** Those read so far, newest first. */
  entries: HistoryEntry[];
  /** Newest first. */
  unreadChunks: string[];
}

export const useHistoryStore = create<HistoryState>(() => ({
  entries: [],
  unreadChunks: [],
}));

let nextId = 0;

const newestFirst = (a: HistoryEntry, b: HistoryEntry) =>
  Number(b.id) - Number(a.id);
const chunkOf = ({ id }: HistoryEntry) =>
  Math.floor(Number(id) / HISTORY_CHUNK_SIZE);

export async function loadHistory(): Promise<void> {
  const chunks = await storedChunks.ids();
  chunks.sort((a, b) => Number(b) - Number(a));
  const page = await readPage(chunks, CHUNKS_PER_PAGE);
  nextId = Number(page.entries[0]?.id ?? -1) + 1;
  useHistoryStore.setState(page);
}

export async function loadOlderHistory(
  chunksAtOnce = CHUNKS_PER_PAGE,
): Promise<void> {
  const { unreadChunks } = useHistoryStore.getState();
  if (unreadChunks.length === 0) return;
  const page = await readPage(unreadChunks, chunksAtOnce);
  useHistoryStore.setState((state) =>
    // Otherwise another read was first, or all data was cleared meanwhile.
    state.unreadChunks === unreadChunks
      ? { ...page, entries: [...state.entries, ...page.entries] }
      : state,
  );
}

export async function loadWholeHistory(): Promise<void> {
  while (useHistoryStore.getState().unreadChunks.length > 0) {
    await loadOlderHistory(CHUNKS_PER_BULK_READ);
  }
}

/** Reads on past chunks that removals or damage have thinned. */
async function readPage(
  chunks: string[],
  chunksAtOnce: number,
): Promise<HistoryState> {
  const unreadChunks = [...chunks];
  const entries: HistoryEntry[] = [];
  while (entries.length < HISTORY_CHUNK_SIZE && unreadChunks.length > 0) {
    const next = unreadChunks.splice(0, chunksAtOnce);
    const read = await storedChunks.readMany(next);
    entries.push(...[...read.values()].flat());
  }
  return { entries: entries.sort(newestFirst), unreadChunks };
}

/** The same product again on the same day moves its row to the top. */
export function addToHistory(productId: string, overall: OverallVerdict): void {
  const checkedAt = new Date().toISOString();
  const entry = { id: String(nextId++), productId, overall, checkedAt };
  const { entries } = useHistoryStore.getState();
  const earlierToday = entries.filter(
    (other) =>
      other.productId === productId && isSameDay(other.checkedAt, checkedAt),
  );
  const others = entries.filter((other) => !earlierToday.includes(other));
  keepEntries([entry, ...others], [entry, ...earlierToday]);
}

/** Returns a function that puts the entry back where it was. */
export function removeFromHistory(id: string): () => void {
  const entries = () => useHistoryStore.getState().entries;
  const others = () => entries().filter((entry) => entry.id !== id);
  const removed = entries().filter((entry) => entry.id === id);
  for (const { productId } of removed) noteLooseProduct(productId);
  keepEntries(others(), removed);
  return () =>
    keepEntries([...others(), ...removed].sort(newestFirst), removed);
}

/** Covers the entries read so far, so read the whole History first. */
export function moveHistory(fromId: string, toId: string): void {
  const { entries } = useHistoryStore.getState();
  keepEntries(
    entries.map((entry) =>
      entry.productId === fromId ? { ...entry, productId: toId } : entry,
    ),
    entries.filter((entry) => entry.productId === fromId),
  );
}

function keepEntries(entries: HistoryEntry[], changed: HistoryEntry[]): void {
  useHistoryStore.setState({ entries });
  for (const chunk of new Set(changed.map(chunkOf))) {
    const kept = entries.filter((entry) => chunkOf(entry) === chunk);
    void (kept.length > 0
      ? storedChunks.write(String(chunk), kept)
      : storedChunks.remove(String(chunk)));
  }
}
