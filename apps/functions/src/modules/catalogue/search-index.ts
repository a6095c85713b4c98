import { isEqual, partition } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { readAll, writeAll, type Write } from '../../lib/firestore';
import type { Listing } from './search-keys';
import { CATALOGUE_SOURCES, type CatalogueSource } from './source-record';
import type { IndexQuery } from './word-query';

/** A key keeps this many of its most popular products. */
export const KEPT_PER_KEY = 1000;
/** The slack lets most writes add to a page without reading it. */
const TRIM_ABOVE = 1250;

/** One document for each key, so a search is a few reads whatever the catalogue's size. */
interface Page {
  /** By code: "popularity word word ...". */
  lines: Record<string, string>;
  /** At least the number of lines. */
  size: number;
  /** On a trimmed page, the popularity that a newcomer has to beat. */
  floor?: number;
}

/** A null line takes the code off the page. */
type Edit = [code: string, line: string | null];

export interface Relisting {
  code: string;
  before: Listing | null;
  after: Listing | null;
}

export function createSearchIndex(firestore: Firestore) {
  const pageAt = (source: CatalogueSource, key: string) =>
    firestore.collection(`${source}Index`).doc(key);

  /** The matching codes under any of the keys, best first. */
  async function find({ keys, matches }: IndexQuery): Promise<string[]> {
    const pages = await readAll(
      firestore,
      CATALOGUE_SOURCES.flatMap((source) =>
        keys.map((key) => pageAt(source, key)),
      ),
    );

    return pages
      .flatMap((page) => Object.entries(pageOf(page).lines))
      .filter(([, line]) => matches(line))
      .sort(bestFirst)
      .map(([code]) => code);
  }

  async function update(source: CatalogueSource, relistings: Relisting[]) {
    const editsByKey = editsFor(relistings);
    const heads = await readAll(
      firestore,
      // In one order, so that two writers cannot each hold a page that the other waits for.
      [...editsByKey.keys()].sort().map((key) => pageAt(source, key)),
      { fieldMask: ['size', 'floor'] },
    );
    const updates = heads
      .map((head) => {
        const { size, floor = -1 } = pageOf(head);
        const edits = (editsByKey.get(head.id) ?? []).filter(
          ([, line]) => line === null || popularityOf(line) > floor,
        );
        return { page: head.ref, edits, size: size + edits.length };
      })
      .filter(({ edits }) => edits.length > 0);

    const [full, roomy] = partition(updates, ({ size }) => size > TRIM_ABOVE);
    await writeAll(
      firestore,
      roomy.map(({ page, edits }) => applyUnread(page, edits)),
    );
    for (const { page, edits } of full) await applyAndTrim(page, edits);
  }

  return { find, update };
}

function editsFor(relistings: Relisting[]): Map<string, Edit[]> {
  const editsByKey = new Map<string, Edit[]>();
  for (const { code, before, after } of relistings) {
    if (isEqual(before, after)) continue;
    const line = after && [after.popularity, ...after.words].join(' ');
    const keysAfter = new Set(after?.keys);
    for (const key of new Set([...(before?.keys ?? []), ...keysAfter])) {
      const edits = editsByKey.get(key) ?? [];
      edits.push([code, keysAfter.has(key) ? line : null]);
      editsByKey.set(key, edits);
    }
  }
  return editsByKey;
}

function applyUnread(page: DocumentReference, edits: Edit[]): Write {
  const lines = Object.fromEntries(
    edits.map(([code, line]) => [code, line ?? FieldValue.delete()]),
  );
  const size = FieldValue.increment(edits.length);
  return (batch) => batch.set(page, { lines, size }, { merge: true });
}

function applyAndTrim(page: DocumentReference, edits: Edit[]): Promise<void> {
  return page.firestore.runTransaction(async (transaction) => {
    const { lines } = pageOf(await transaction.get(page));
    const ranked = [...new Map([...Object.entries(lines), ...edits])]
      .filter((edit): edit is [string, string] => edit[1] !== null)
      .sort(bestFirst);
    const kept = ranked.slice(0, KEPT_PER_KEY);
    const firstDropped = ranked[KEPT_PER_KEY];
    transaction.set(page, {
      lines: Object.fromEntries(kept),
      size: kept.length,
      ...(firstDropped && { floor: popularityOf(firstDropped[1]) }),
    } satisfies Page);
  });
}

function pageOf(snapshot: DocumentSnapshot): Page {
  return { lines: {}, size: 0, ...snapshot.data() };
}

function popularityOf(line: string): number {
  return Number.parseInt(line, 10);
}

/** Among equally popular products, the shorter name is the closer match. */
function bestFirst([, a]: [string, string], [, b]: [string, string]): number {
  return popularityOf(b) - popularityOf(a) || a.length - b.length;
}
