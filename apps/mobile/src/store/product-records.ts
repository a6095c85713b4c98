import { z } from 'zod';
import { create } from 'zustand';
import { productRecordSchema, type ProductRecord } from '../lib/product-record';
import { storedCollection } from './storage/stored-records';

const storedProducts = storedCollection('product', productRecordSchema);
/** A looked-up product's id is its barcode. These lead from a barcode to any other product. */
const storedLinks = storedCollection('barcode', z.string());

/** What has been opened so far. The maps are changed in place, since they can hold thousands. */
const nothingOpened = () => ({
  /** Null once storage has said that it has no such record, or only a damaged one. */
  opened: new Map<string, ProductRecord | null>(),
  links: new Map<string, string>(),
});

export const useProductRecords = create(nothingOpened);

function show(id: string, record: ProductRecord | null): void {
  useProductRecords.setState(({ opened }) => ({
    opened: opened.set(id, record),
  }));
}

/** Products are read one by one as they are needed, so start-up reads none. */
export function closeRecords(): void {
  useProductRecords.setState(nothingOpened());
}

/** Brings records into memory for `openedRecord`. Rejects if storage does not answer. */
export async function openRecords(ids: readonly string[]): Promise<void> {
  const { opened } = useProductRecords.getState();
  const unopened = ids.filter((id) => !opened.has(id));
  if (unopened.length === 0) return;
  const stored = await storedProducts.readMany(unopened);
  for (const id of unopened) {
    // One that was kept during the read is the newer.
    if (!opened.has(id)) opened.set(id, stored.get(id) ?? null);
  }
  useProductRecords.setState((state) => ({ ...state }));
}

export function openedRecord(id: string): ProductRecord | undefined {
  return useProductRecords.getState().opened.get(id) ?? undefined;
}

/** Brings records into memory for `recordWithBarcode`, and gives those that it finds. */
export async function openByBarcode(
  barcodes: string[],
): Promise<ProductRecord[]> {
  const { links } = useProductRecords.getState();
  const [stored] = await Promise.all([
    storedLinks.readMany(barcodes),
    openRecords(barcodes),
  ]);
  for (const [barcode, id] of stored) links.set(barcode, id);
  await openRecords([...stored.values()]);
  return barcodes.flatMap((barcode) => recordWithBarcode(barcode) ?? []);
}

export function recordWithBarcode(
  barcode: string | null,
): ProductRecord | undefined {
  if (barcode === null) return undefined;
  const linkedId = useProductRecords.getState().links.get(barcode);
  // A link counts only while its product has the barcode too.
  return [linkedId ?? barcode, barcode]
    .map(openedRecord)
    .find((record) => record?.product.barcode === barcode);
}

/** Shows the record at once; the write follows. */
export function keepRecord(record: ProductRecord): void {
  const { id, barcode } = record.product;
  const { links } = useProductRecords.getState();
  if (barcode !== null && barcode !== id && links.get(barcode) !== id) {
    links.set(barcode, id);
    void storedLinks.write(barcode, id);
  }
  void storedProducts.write(id, record);
  show(id, record);
}

export async function changeRecord(
  id: string,
  change: (record: ProductRecord) => ProductRecord,
): Promise<void> {
  await openRecords([id]);
  const record = openedRecord(id);
  if (record) keepRecord(change(record));
}

/** Resolves to whether the phone took the change. */
export function removeRecord(id: string): Promise<boolean> {
  show(id, null);
  return storedProducts.remove(id);
}
