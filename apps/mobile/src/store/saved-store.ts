import { z } from 'zod';
import { create } from 'zustand';
import { noteLooseProduct } from './loose-products';
import { storedCollection } from './storage/stored-records';

/** A mark's key says all, `<place>:<product id>`, so a thousand of them open without a read. */
const storedMarks = storedCollection('saved', z.literal(true));
const MARK_KEY = /^(\d+):(.+)$/;

/** Each saved product's place in the list: the highest is the newest. */
export const useSavedStore = create<{ places: ReadonlyMap<string, number> }>(
  () => ({ places: new Map() }),
);

let lastPlace = 0;

export async function loadSaved(): Promise<void> {
  const places = new Map<string, number>();
  lastPlace = 0;
  for (const key of await storedMarks.ids()) {
    const [, place, id] = MARK_KEY.exec(key) ?? [];
    if (id === undefined) continue;
    places.set(id, Number(place));
    lastPlace = Math.max(lastPlace, Number(place));
  }
  useSavedStore.setState({ places });
}

export function isProductSaved(id: string): boolean {
  return useSavedStore.getState().places.has(id);
}

export function useIsSaved(id: string): boolean {
  return useSavedStore(({ places }) => places.has(id));
}

export function newestSavedFirst(
  places: ReadonlyMap<string, number>,
): string[] {
  return [...places].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}

export function setSaved(id: string, isSaved: boolean): void {
  if (isSaved) saveAt((lastPlace += 1), id);
  else removeSaved(id);
}

/** Returns a function that puts the product back where it was. */
export function removeSaved(id: string): () => void {
  const places = new Map(useSavedStore.getState().places);
  const place = places.get(id);
  if (place === undefined) return () => setSaved(id, true);
  places.delete(id);
  useSavedStore.setState({ places });
  noteLooseProduct(id);
  void storedMarks.remove(`${place}:${id}`);
  return () => saveAt(place, id);
}

function saveAt(place: number, id: string): void {
  if (isProductSaved(id)) return;
  useSavedStore.setState(({ places }) => ({
    places: new Map(places).set(id, place),
  }));
  void storedMarks.write(`${place}:${id}`, true);
}
