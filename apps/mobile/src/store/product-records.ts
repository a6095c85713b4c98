import { z } from 'zod';
import { create } from 'zustand';
import { productRecordSchema, type ProductRecord } from '../lib/product-record';
import { storedCollection } from './storage/stored-records';

const storedProducts = storedCollection('product', productRecordSchema);
/** A looked-up product's id is its barcode. These lead from a barcode to any other product. */
const storedLinks = storedCollection('barcode', z.string());

/** Null once storage has said that it has none, or only a damaged one. */
type Opened = Map<string, ProductRecord | null>;

/** The records opened so far. The map is changed in place, since it can hold thousands. */
export const useProductRecords = create<{ opened: Opened }>(() => ({
  opened: new Map(),
}));

function show(id: string, record: ProductRecord | null): void {
  useProductRecords.setState(({ opened }) => ({
    opened: opened.set(id, record),
  }));
}

/** Products are read one by one as they are needed, so start-up reads none. */
export function closeRecords(): void {
  useProductRecords.setState({ opened: new Map() });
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

/** The records that have these barcodes, in the barcodes' order. */
export async function openByBarcode(
  barcodes: string[],
): Promise<Map<string, ProductRecord>> {
  const [links] = await Promise.all([
    storedLinks.readMany(barcodes),
    openRecords(barcodes),
  ]);
  await openRecords([...links.values()]);
  const records = new Map<string, ProductRecord>();
  for (const barcode of barcodes) {
    // A link counts only once its product has been written too.
    const record = [links.get(barcode) ?? barcode, barcode]
      .map(openedRecord)
      .find((candidate) => candidate?.product.barcode === barcode);
    if (record) records.set(barcode, record);
  }
  return records;
}

/** Shows the record at once; the write follows. */
export function keepRecord(record: ProductRecord): void {
  const { id, barcode } = record.product;
  const hadBarcode = openedRecord(id)?.product.barcode === barcode;
  if (barcode !== null && barcode !== id && !hadBarcode) {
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
