import type { Requirement } from '@meercart/shared';
import type { Mention } from '../label/meaning/mentions';
import type { LabelReading } from '../label/read-label';
import { setOf } from '../lexicon/effects';
import type { Kind } from '../lexicon/kinds';
import {
  clueOf,
  isQuotedWhole,
  quotationOf,
  type Clue,
  type Quotation,
} from './findings';

/** A tag or a statement sums the list up, so it says no more than the ingredient behind it. */
const EXPLAINED: Partial<Record<Kind, { by: Kind[]; settles: Requirement[] }>> =
  {
    milk: { by: ['milk', 'low_lactose_milk'], settles: ['lactose'] },
    wheat: { by: ['wheat_starch'], settles: ['gluten'] },
    gluten: { by: ['wheat', 'barley_or_rye', 'oats'], settles: ['wheat'] },
    unnamed_species: { by: ['fish'], settles: ['kosher'] },
    unnamed_nut: { by: ['tree_nut'], settles: ['tree_nut', 'peanut'] },
  };

export function cluesOf(
  { text, mentions }: LabelReading,
  tagClues: Clue[],
): Clue[] {
  const clues: Clue[] = [];
  const summaries = tagClues.filter((clue) => clue.cause === 'tag');
  let quoted: { words: object; quotation: Quotation } | undefined;
  for (const mention of mentions) {
    const { clause, term } = mention;
    const words = isQuotedWhole(clause) ? clause : term;
    if (quoted?.words !== words)
      quoted = { words, quotation: quotationOf(text, clause, term) };
    const clue = clueOf(mention, quoted.quotation);
    clues.push(clue);
    if (
      clue.cause === 'statement' ||
      (clue.cause === 'ingredient' && isCallOut(mention))
    )
      summaries.push(clue);
  }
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
