import type { Confidence, Product } from '@meercart/shared';
import type { LabelReading } from '../label/read-label';
import type { RequirementSet } from '../lexicon/effects';
import { cluesOf } from './clues';
import { conflictsOf, type Clue } from './findings';
import { gapsOf, type Gaps } from './gaps';
import { marksOf, type Marks } from './marks';
import { readTags } from './tags';

/** All that is known of a product, gathered once for the whole household. */
export interface Evidence {
  reading: LabelReading;
  product: Product;
  clues: Clue[];
  /** The requirements that any clue bears on. */
  affected: RequirementSet;
  /** Those that a clue conflicts with. */
  conflicts: RequirementSet;
  marks: Marks;
  gaps: Gaps;
  hasAllergenData: boolean;
  isMostlyRead: boolean;
  confidence: Confidence;
}

const MOSTLY_READ = 0.8;

export function gatherEvidence(
  reading: LabelReading,
  product: Product,
): Evidence {
  const { clauses, ingredients } = reading;
  const tags = readTags(product);
  const readShare =
    ingredients.reduce(
      (count, { recognised }) => count + Number(recognised),
      0,
    ) / Math.max(ingredients.length, 1);
  const clues = cluesOf(reading, tags.clues);
  return {
    reading,
    product,
    clues,
    affected: clues.reduce((set, clue) => set | clue.affects, 0),
    conflicts: clues.reduce((set, clue) => set | conflictsOf(clue), 0),
    marks: marksOf(product),
    gaps: gapsOf(reading, product, tags.unread),
    hasAllergenData:
      product.allergenTags.length > 0 ||
      product.source === 'reviewed' ||
      product.labelConfirmed ||
      clauses.some(({ zone }) => zone === 'statement'),
    isMostlyRead: readShare >= MOSTLY_READ,
    confidence: confidenceOf(
      readShare,
      product.source === 'reviewed' && ingredients.length > 0,
    ),
  };
}

function confidenceOf(readShare: number, isReviewed: boolean): Confidence {
  if (isReviewed || readShare === 1) return 'high';
  return readShare >= MOSTLY_READ ? 'medium' : 'low';
}
