import { z } from 'zod';
import { storedValue } from './storage/stored-records';

const storedIds = storedValue('cache', z.array(z.string()));

/** Products that nothing may need any more, oldest first. Eviction looks at these alone. */
let looseIds: string[] = [];

export async function loadLooseProducts(): Promise<void> {
  looseIds = (await storedIds.read()) ?? [];
}

export function looseProducts(): readonly string[] {
  return looseIds;
}

export function noteLooseProduct(id: string): void {
  keepIds([...looseIds.filter((other) => other !== id), id]);
}

export function forgetLooseProducts(ids: readonly string[]): void {
  const forgotten = new Set(ids);
  keepIds(looseIds.filter((id) => !forgotten.has(id)));
}

function keepIds(ids: string[]): void {
  looseIds = ids;
  void storedIds.write(ids);
}
