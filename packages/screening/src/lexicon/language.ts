type LanguageCode = 'en' | 'fr' | 'de' | 'es' | 'it' | 'nl';

/**
 * The words that give a label its structure, parted by commas or line ends. Here and in every
 * name, "made/packed" offers a choice of words and "also?" may be left out.
 */
export interface Wordings {
  /** Opens the list: "ingredients". */
  heading: string;
  /** Shows that a "contains" goes on with the list: "less than", "one or more of". */
  minor: string;
  /** Stands in for ingredients that are not given: "etc", "other ingredients not listed". */
  placeholder: string;

  contains: string;
  /** Could offer either traces or optional ingredients: "may contain". */
  mayContain: string;
  /** Can only be about cross-contact: "traces", "facility", "equipment". */
  traces: string;
  /** A warning in which even "nut free" warns of nuts: "cannot guarantee". */
  warning: string;

  /** Denies the rest of its sentence: "free from", "does not contain". */
  freeFrom: string;
  /** Denies the food right after it: "no", "no added", "without". */
  no: string;
  /** Denies only the word right after it, and never opens a claim: "non", "not". */
  not: string;
  /** Denies the food right before it: "free". */
  free: string;
  /** Ends a denial: "but", "except". */
  but: string;

  /** Opens a nutrition panel. */
  nutrition: string;
  /** Opens a name and address, where a food word is a place or a brand. */
  maker: string;
  /** Opens directions, whose foods are not in the pack. */
  serving: string;
  /** Opens any other print: storage, dates, weights, claims, disclaimers. */
  print: string;
  /** Words of sentences that no list uses: "is", "our", "please". */
  prose: string;

  and: string;
  or: string;
  /** Leads to what something is made from, and never to what it is mixed with. */
  of: string;
  /** Every other connective: "with", "in", "for". */
  with: string;
  /** Leads to some of the ingredients only: "including", "such as". */
  including: string;
  /** Articles, and other small words that mean nothing alone. */
  article: string;
  /** Follows an amount: "g", "ml", "percent". */
  unit: string;
}

/** All that the reader needs to know of a language. Its words stay strings until a label needs them. */
export interface Language {
  code: LanguageCode;
  /** Common label words, parted by spaces, that tell this language from English and the others. */
  cues: string;
  /** "first" for "lait d'amande", "last" for "almond milk" and "Mandelmilch". */
  head: 'first' | 'last';
  /** An inflected ending and what it stands for: `['ies', 'y']`. Written without accents. */
  endings: readonly (readonly [string, string])[];
  /** Letters that are written in two ways, anywhere in a word: `['sulph', 'sulf']`. */
  respellings: readonly (readonly [string, string])[];
  /** Accents are ignored, except in these words: "pâté" is not "pâte". */
  keepsAccents?: readonly string[];
  /** Adjectives that name a food where they have no noun: Italian "cotto" is then ham. */
  nounsWhenAlone?: readonly string[];
  /** Its foods whose spelling is a milder food in English: Spanish "rape" is monkfish. */
  falseFriends?: readonly string[];
  /**
   * Pairs of words that labels often have, and a few single words, parted by commas or line ends.
   * A slip is mended in these, though they are too short for it to be mended elsewhere.
   */
  everyday?: string;
  /** Given for a language that writes several words as one. */
  compounding?: {
    /** Letters that may join two parts. */
    joints: readonly string[];
    /** The only parts of under four letters, without accents. */
    shortParts: readonly string[];
  };
  /**
   * Lines of "English wording: name, name", parted by semicolons or line ends. The wording is
   * anything that the English lexicon reads in full. Names without one are spelt as in English.
   */
  names: readonly string[];
  /** Harmless words that need no translation, parted by commas or line ends. */
  qualifiers: string;
  wordings: Wordings;
}
