import type { Confidence, Product } from '@meercart/shared';
import { quote } from '../label/words/markup';

import { hasUnreadWords, type LabelReading } from '../label/read-label';
import { unreadSpansOf } from '../label/wording';
import type { RequirementSet } from '../lexicon/effects';

import type { Finding } from '../screening';
import { cluesOf } from './clues';
import { conflictsOf, gapFinding, type Clue } from './findings';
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
  /** What is wrong with the text as a whole. */
  problems: Finding[];
  /** Unread words of the list or of a "Contains" statement. */
  unread: Finding[];
  /** What else keeps any allergen from being cleared. */
  allergenGaps: Finding[];
  hasAllergenData: boolean;
  isMostlyRead: boolean;
  confidence: Confidence;
}

const MOSTLY_READ = 0.8;

export function gatherEvidence(
  reading: LabelReading,
  product: Product,
): Evidence {
  const { text, clauses, ingredients, problem } = reading;
  const tags = readTags(product);
  const unread: Finding[] = [];
  const allergenGaps = tags.unread.map((words) =>
    gapFinding('unread_tag', words),
  );
  if (product.isPartial) allergenGaps.push(gapFinding('partial_record'));
  for (const span of reading.vagueWarnings) {
    allergenGaps.push({
      ...gapFinding(
        'may_contain',
        quote(text.slice(span.start, span.end)),
        span,
      ),
      explanation: 'unnamed_allergen',
    });
  }
  const unreadClauses =
    reading.unread.length > 0 ? clauses.filter(hasUnreadWords) : [];
  for (const clause of unreadClauses) {
    for (const span of unreadSpansOf(clause)) {
      (clause.zone === 'traces' ? allergenGaps : unread).push(
        gapFinding('unread', quote(text.slice(span.start, span.end)), span),
      );
    }
  }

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
    problems: problem ? [gapFinding(problem)] : [],
    unread: problem === 'unsupported_language' ? [] : unread,
    allergenGaps,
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
