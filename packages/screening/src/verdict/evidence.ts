import type { Confidence, Product, Requirement } from '@meercart/shared';
import { quote } from '../label/markup';
import type { Mention } from '../label/mentions';
import { hasUnreadWords, type LabelReading } from '../label/read-label';
import { unreadSpansOf } from '../label/wording';
import { setOf, type RequirementSet } from '../lexicon/effects';
import type { Kind } from '../lexicon/kinds';
import type { Finding } from '../screening';
import {
  clueOf,
  gapFinding,
  isQuotedWhole,
  quotationOf,
  type Clue,
} from './findings';
import { marksOf, type Marks } from './marks';
import { readTags } from './tags';

/** All that is known of a product, gathered once for the whole household. */
export interface Evidence {
  reading: LabelReading;
  product: Product;
  clues: Clue[];
  /** The requirements that any clue bears on. */
  affected: RequirementSet;
  marks: Marks;
  /** Unread words of the list or of a "Contains" statement. */
  unread: Finding[];
  /** What else keeps any allergen from being cleared. */
  allergenGaps: Finding[];
  hasAllergenData: boolean;
  isMostlyRead: boolean;
  confidence: Confidence;
}

const MOSTLY_READ = 0.8;

/** A tag or a statement sums the list up, so it says no more than the ingredient behind it. */
const EXPLAINED: Partial<Record<Kind, { by: Kind[]; settles: Requirement[] }>> =
  {
    milk: { by: ['milk', 'low_lactose_milk'], settles: ['lactose'] },
    wheat: { by: ['wheat_starch'], settles: ['gluten'] },
    gluten: { by: ['wheat', 'barley_or_rye', 'oats'], settles: ['wheat'] },
    unnamed_species: { by: ['fish'], settles: ['kosher'] },
    unnamed_nut: { by: ['tree_nut'], settles: ['tree_nut', 'peanut'] },
  };

export function gatherEvidence(
  reading: LabelReading,
  product: Product,
): Evidence {
  const { text, clauses, ingredients } = reading;
  const tags = readTags(product);
  const unread: Finding[] = [];
  const allergenGaps = tags.unread.map((words) =>
    gapFinding('unread_tag', words),
  );
  if (product.isPartial) allergenGaps.push(gapFinding('partial_record'));
  for (const clause of clauses) {
    if (!hasUnreadWords(clause)) continue;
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
    marks: marksOf(product),
    unread,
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

function cluesOf({ text, mentions }: LabelReading, tagClues: Clue[]): Clue[] {
  const clues: Clue[] = [];
  const summaries = tagClues.filter((clue) => clue.cause === 'tag');
  mentions.forEach((mention, at) => {
    const { clause, term } = mention;
    const known =
      at > 0 &&
      (mentions[at - 1]?.term === term ||
        (mentions[at - 1]?.clause === clause && isQuotedWhole(clause)))
        ? clues[at - 1]?.quotation
        : undefined;
    const clue = clueOf(mention, known ?? quotationOf(text, clause, term));
    clues.push(clue);
    if (
      clue.cause === 'statement' ||
      (clue.cause === 'ingredient' && isCallOut(mention))
    )
      summaries.push(clue);
  });
  if (summaries.length > 0) explain(summaries, clues);
  return tagClues.length > 0 ? clues.concat(tagClues) : clues;
}

/** The "(gluten)" of "oats (gluten)". */
function isCallOut({ kind, clause: { terms, parent } }: Mention): boolean {
  if (terms.length > 1 || parent?.children.length !== 1 || kind === 'milk')
    return false;
  return parent.terms.some(({ entry }) =>
    entry.traits.is.some((own) => EXPLAINED[kind]?.by.includes(own)),
  );
}

function explain(summaries: Clue[], clues: Clue[]): void {
  const listed = new Set<Kind>();
  for (const clue of clues)
    if (clue.cause === 'ingredient' && !clue.weakness) listed.add(clue.kind);
  for (const summary of summaries) {
    const explained = EXPLAINED[summary.kind];
    if (explained?.by.some((kind) => listed.has(kind)))
      summary.affects &= ~setOf(explained.settles);
  }
}
