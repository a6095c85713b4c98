import { MAX_LABEL_LENGTH } from '@meercart/screening';
import type { Product, ProductSource } from '@meercart/shared';

export const PUBLIC_SOURCES = ['open', 'usda'] as const;
export type PublicSource = (typeof PUBLIC_SOURCES)[number];

export const CATALOGUE_SOURCES = [
  'reviewed',
  ...PUBLIC_SOURCES,
] as const satisfies ProductSource[];
export type CatalogueSource = (typeof CATALOGUE_SOURCES)[number];

export const MAX_NAME_LENGTH = 200;
/** Longer than the engine reads, so a list cut to this length still earns no pass. */
export const MAX_LIST_LENGTH = MAX_LABEL_LENGTH + 1;

/** What one source says about one product. */
export interface SourceRecord extends Pick<
  Product,
  | 'name'
  | 'brand'
  | 'ingredientsText'
  | 'allergenTags'
  | 'traceTags'
  | 'certificationTags'
  | 'certifiers'
  | 'photoUri'
  | 'sourceUpdatedAt'
> {
  /** The source's digits, padded. A UPC-E stays as the source has it. */
  code: string;
  /** Broadest first. */
  categories: string[];
  popularity: number;
  isDiscontinued: boolean;
}

/** A place in the catalogue. */
export interface Slot<Source = CatalogueSource> {
  source: Source;
  code: string;
}

/** A source's last answer for a code. */
export interface Entry extends Slot {
  /** Null when the source said that it has no such product. */
  record: SourceRecord | null;
  fetchedAt: Date;
}

export function blankRecord(code: string): SourceRecord {
  return {
    code,
    name: '',
    brand: null,
    ingredientsText: null,
    allergenTags: [],
    traceTags: [],
    certificationTags: [],
    certifiers: {},
    categories: [],
    photoUri: null,
    sourceUpdatedAt: null,
    popularity: 0,
    isDiscontinued: false,
  };
}

export function changedAt({ sourceUpdatedAt }: SourceRecord): number {
  return sourceUpdatedAt === null ? 0 : Date.parse(sourceUpdatedAt);
}

/** One record for each code: the one changed last. */
export function newestOfEach(records: SourceRecord[]): SourceRecord[] {
  const newest = new Map<string, SourceRecord>();
  for (const record of records) {
    const rival = newest.get(record.code);
    if (!rival || changedAt(record) >= changedAt(rival)) {
      newest.set(record.code, record);
    }
  }
  return [...newest.values()];
}

/** "None" is a claim that any named allergen overrides. */
export function warningTags(tags: string[]): string[] {
  const distinct = [...new Set(tags)];
  return distinct.length > 1
    ? distinct.filter((tag) => tag !== 'none')
    : distinct;
}
