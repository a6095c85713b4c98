import type { PackShape } from '../listing';

/** An invented product. Its tags are Open Food Facts' ids, without the `en:`. */
export interface ShelfProduct {
  barcode: string;
  name: string;
  brand: string;
  list: string | null;
  lang?: 'fr' | 'de' | 'pl';
  allergens?: string[];
  traces?: string[];
  labels?: string[];
  /** Which databases know it. Open Food Facts alone by default. */
  knownTo?: 'usda' | 'both';
}

export interface Shelf {
  /** Open Food Facts' categories, broadest first. */
  categories: string[];
  usdaCategory: string | null;
  /** The shape in which its packs are drawn, or `null` for no pictures. */
  pack: PackShape | null;
  /** The most scanned first. */
  products: ShelfProduct[];
}
