import type { Kind } from './kinds';

/** Plain foods. A `from` list can accept a whole type as a source. */
export const SOURCE_TYPES = [
  'grain',
  'pulse',
  'nut',
  'seed',
  'root',
  'fruit',
  'vegetable',
  'herb',
  'microbe',
  'dairy',
  'egg',
  'meat',
  'seafood',
] as const;

export type EntryType =
  | (typeof SOURCE_TYPES)[number]
  /** Any other plain food: water, salt, sugar, honey, rum. */
  | 'pantry'
  /** E numbers, vitamins, minerals, enzymes, flavorings. */
  | 'additive'
  /** Made to a recipe, so its own sub-list replaces `usually` and `may`. */
  | 'compound'
  /** Is whatever it was made from: flour, oil, starch. */
  | 'form'
  /** A form that only the word right beside it can change: "almond milk". */
  | 'lookalike'
  /** An additive's job. `usually` counts only when no additive is named. */
  | 'class'
  /** Says where something comes from: "vegetable", "microbial". */
  | 'origin'
  /** Part of a plant, which may stand between source and form: "palm kernel oil". */
  | 'part'
  /** A harmless noun for what was done to a food: powder, puree, slice. */
  | 'preparation'
  /** Any other word that changes nothing: organic, roasted, Spanish. */
  | 'qualifier';

/** Entries that mean the same for every requirement. */
export interface Group {
  type: EntryType;
  /** What these always are. Empty says that they are harmless. */
  is: readonly Kind[];
  /** What they are taken for, unless a source in `from` or a compound's sub-list says otherwise. */
  usually?: readonly Kind[];
  /** What a recipe may hold: a doubt at most, until its sub-list is given. */
  may?: readonly Kind[];
  /** The sources that replace `usually`: entry names, and `@type` for a whole type. */
  from?: string;
  /** What this form makes of its source: oil turns `soy` into `soy_oil`. Null leaves nothing. */
  turns?: Partial<Record<Kind, Kind | null>>;
  /** For an origin: it settles the guesses that trouble this diet, and no others. */
  suits?: 'vegan' | 'vegetarian';
  /** The food named beside it may only be imitated, so is a doubt: "butter flavor". */
  imitates?: true;
  /** For a qualifier that stands for an unknown food where it has no noun: "white", "Greek". */
  needsNoun?: true;
  /** Spelt the same on every language's labels, as Latin names are. */
  international?: true;
  /**
   * Entries are parted by semicolons or line ends, and an entry's synonyms by commas. The first
   * name is its id. "polenta < corn" says what it is made of, for avoid lists and pollen notes.
   */
  entries: string;
}

export type Family = readonly Group[];
