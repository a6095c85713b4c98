import { namesAllergen } from '../../lexicon/effects';
import type { Clause, Opener } from './clause';

/** A sentence, or the part of one from an opening wording to the next. */
export interface Passage {
  opener: Opener | null;
  first: Clause;
  clauses: Clause[];
  previous: Passage | null;
}

export function namesAnAllergen(clause: Clause): boolean {
  return clause.terms.some((term) => !term.denied && namesAllergen(term.entry));
}

/** Every word is known, and one is a food. */
export function readsAsIngredient(clause: Clause): boolean {
  return clause.foods > 0 && clause.unknowns === 0;
}

/** "Filling:" starts a list of its own, even where the statement before it lacks a full stop. */
function isPartHeading(clause: Clause): boolean {
  return (
    clause.endedBy === 'colon' &&
    readsAsIngredient(clause) &&
    !namesAnAllergen(clause)
  );
}

const STATEMENTS: readonly (Opener | null)[] = [
  'mayContain',
  'traces',
  'warning',
  'freeFrom',
];

export function passagesOf(clauses: readonly Clause[]): Passage[] {
  const passages: Passage[] = [];
  // A passage that starts inside a bracket ends with it, and the one outside goes on.
  const open: Passage[] = [];
  for (const clause of clauses) {
    while (open.length > 1 && !isInside(clause, open.at(-1))) open.pop();
    const current = open.at(-1);
    const isNewSentence =
      clause.startsSentence && clause.depth <= (current?.first.depth ?? 0);
    if (
      current &&
      !clause.opener &&
      !isNewSentence &&
      isInside(clause, current) &&
      !(STATEMENTS.includes(current.opener) && isPartHeading(clause))
    ) {
      current.clauses.push(clause);
      continue;
    }
    const passage = {
      opener: clause.opener,
      first: clause,
      clauses: [clause],
      previous: passages.at(-1) ?? null,
    };
    if (current && current.first.depth >= clause.depth) open.pop();
    open.push(passage);
    passages.push(passage);
  }
  return passages;
}

function isInside(clause: Clause, passage: Passage | undefined): boolean {
  if (!passage || passage.first.depth === 0) return true;
  const { first } = passage;
  return (
    clause.depth > first.depth ||
    (clause.depth === first.depth && clause.bracket === first.bracket)
  );
}
