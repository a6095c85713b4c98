import { groupBy } from 'es-toolkit';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { readAll, writeAll } from '../../lib/firestore';
import { barcodeOf, codesOf } from './codes';
import { NOT_FOUND_LIFE } from './freshness';
import { createSearchIndex } from './search-index';
import { listingOf } from './search-keys';
import {
  CATALOGUE_SOURCES,
  changedAt,
  newestOfEach,
  type CatalogueSource,
  type Entry,
  type Slot,
  type SourceRecord,
} from './source-record';
import type { IndexQuery } from './word-query';

/** All that the catalogue holds on one product. */
export interface Holding {
  barcode: string;
  entries: Entry[];
}

interface StoredEntry {
  record: SourceRecord | null;
  fetchedAt: Timestamp;
}

interface Change {
  code: string;
  before: SourceRecord | null;
  after: SourceRecord | null;
}

export type Catalogue = ReturnType<typeof createCatalogue>;

export function createCatalogue(firestore: Firestore) {
  const index = createSearchIndex(firestore);
  // A collection for each source, as Open Food Facts' licence asks.
  const documentAt = ({ source, code }: Slot) =>
    firestore.collection(`${source}Products`).doc(code);

  async function readSlots(slots: Slot[]): Promise<Entry[]> {
    const snapshots = await readAll(firestore, slots.map(documentAt));
    return slots.flatMap((slot, at) => {
      const stored = snapshots[at]?.data() as StoredEntry | undefined;
      if (!stored) return [];
      const { record, fetchedAt } = stored;
      return { ...slot, record, fetchedAt: fetchedAt.toDate() };
    });
  }

  async function apply(
    source: CatalogueSource,
    changes: Change[],
    fetchedAt: Date,
  ) {
    // The index goes first: if the records are not written, the next try repeats both.
    await index.update(
      source,
      changes.map(({ code, before, after }) => ({
        code,
        before: listingOf(before),
        after: listingOf(after),
      })),
    );
    const expiresAt = new Date(fetchedAt.getTime() + NOT_FOUND_LIFE);
    await writeAll(
      firestore,
      changes.map(({ code, after }) => (batch) => {
        const entry = {
          record: after,
          fetchedAt,
          ...(!after && { expiresAt }),
        };
        batch.set(documentAt({ source, code }), entry);
      }),
    );
  }

  return {
    /** One round trip, however many barcodes. */
    async read(barcodes: string[]): Promise<Holding[]> {
      const entries = await readSlots(
        barcodes
          .flatMap(codesOf)
          .flatMap((code) =>
            CATALOGUE_SOURCES.map((source) => ({ source, code })),
          ),
      );
      const byCode = groupBy(entries, ({ code }) => code);
      return barcodes.map((barcode) => ({
        barcode,
        entries: codesOf(barcode).flatMap((code) => byCode[code] ?? []),
      }));
    },

    /** Records a source's direct answer for one code, whatever was held. */
    async replace({ source, code, record, fetchedAt }: Entry): Promise<void> {
      const [held] = await readSlots([{ source, code }]);
      const change = { code, before: held?.record ?? null, after: record };
      await apply(source, [change], fetchedAt);
    },

    /** Adds records that are newer than those held, and says how many were. */
    async add(
      source: CatalogueSource,
      records: SourceRecord[],
      fetchedAt = new Date(),
    ): Promise<number> {
      const distinct = newestOfEach(records);
      const held = await readSlots(
        distinct.map(({ code }) => ({ source, code })),
      );
      const heldByCode = new Map(held.map((entry) => [entry.code, entry]));
      const changes = distinct.flatMap((after) => {
        const entry = heldByCode.get(after.code);
        if (entry && !supersedes(after, fetchedAt, entry)) return [];
        return { code: after.code, before: entry?.record ?? null, after };
      });
      await apply(source, changes, fetchedAt);
      return changes.length;
    },

    /** Barcodes, best first. A later query is run only if the earlier ones leave room. */
    async find(queries: IndexQuery[], limit: number): Promise<string[]> {
      const barcodes = new Set<string>();
      for (const query of queries) {
        for (const code of await index.find(query)) {
          const barcode = barcodeOf(code);
          if (barcode) barcodes.add(barcode);
          if (barcodes.size === limit) return [...barcodes];
        }
      }
      return [...barcodes];
    },
  };
}

function supersedes(record: SourceRecord, fetchedAt: Date, held: Entry) {
  const lead = held.record ? changedAt(record) - changedAt(held.record) : 1;
  return lead === 0 ? fetchedAt > held.fetchedAt : lead > 0;
}
