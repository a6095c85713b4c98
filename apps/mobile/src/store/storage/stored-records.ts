import { z } from 'zod';
import { setAside } from './damaged-records';
import { keysUnder, readTexts, writeText } from './device-storage';
import { prefixOf, type Subject } from './storage-keys';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

/** Writes resolve to whether the phone took them; a failure is shown and can be retried. */
export interface StoredCollection<Value> {
  ids(): Promise<string[]>;
  /** Leaves out what is missing, and what is damaged, which it sets aside and reports. */
  readMany(ids: string[]): Promise<Map<string, Value>>;
  read(id: string): Promise<Value | undefined>;
  write(id: string, value: Value): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

/** One key a record and no index, so that a damaged record or a cut-off write takes no other with it. */
export function storedCollection<Value>(
  subject: Subject,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  const prefix = prefixOf(subject);

  async function readMany(ids: string[]) {
    const values = new Map<string, Value>();
    const moves: Promise<void>[] = [];
    for (const [key, text] of await readTexts(ids.map((id) => prefix + id))) {
      try {
        const { data } = envelopeSchema.parse(JSON.parse(text));
        values.set(key.slice(prefix.length), schema.parse(data));
      } catch {
        moves.push(setAside(key, text));
      }
    }
    await Promise.all(moves);
    return values;
  }

  return {
    ids: async () =>
      (await keysUnder(prefix)).map((key) => key.slice(prefix.length)),
    readMany,
    read: async (id) => (await readMany([id])).get(id),
    write: (id, data) =>
      writeText(prefix + id, JSON.stringify({ version: FORMAT_VERSION, data })),
    remove: (id) => writeText(prefix + id, null),
  };
}

export interface StoredValue<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<boolean>;
}

/** A subject that has a single record. */
export function storedValue<Value>(
  subject: Subject,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const records = storedCollection(subject, schema);
  return {
    read: () => records.read('current'),
    write: (value) => records.write('current', value),
  };
}
