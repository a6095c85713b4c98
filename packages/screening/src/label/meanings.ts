import { bitOf, EFFECTS } from '../lexicon/effects';
import type { Kind } from '../lexicon/kinds';
import { isAmong } from '../lexicon/names';
import type { Clause } from './clause';
import { hasSubList, namesItsAdditive, subListHasBody } from './recipes';
import type { Sourcing } from './sources';
import type { Term } from './terms';

/** How sure it is that the food holds a kind. Anything but `named` is a doubt at most. */
export type Certainty = 'named' | 'recipe' | 'imitated' | 'ambiguous';

interface Meaning {
  kind: Kind;
  certainty: Certainty;
  /** The lexicon assumes it, for want of a source or a sub-list. */
  isGuess: boolean;
}

/** The kinds of the term at `at`, less those that its neighbours settle. */
export function meaningsOf(
  clause: Clause,
  at: number,
  term: Term,
  { source, origin, isShaky }: Sourcing,
): Meaning[] {
  const { role, traits } = term.entry;
  const certainty = isImitated(clause, at, term) ? 'imitated' : 'named';
  const meanings: Meaning[] = [];
  for (const own of traits.is) {
    const kind = term.form ? turn(own, clause, term.form) : own;
    if (kind) meanings.push({ kind, certainty, isGuess: false });
  }
  if (role === 'class' && namesItsAdditive(clause, at)) return meanings;
  if (role === 'compound' && hasSubList(clause, at)) {
    for (const kind of traits.usually) {
      if (EFFECTS[kind].fails && !source && !origin && !subListHasBody(clause))
        meanings.push({ kind, certainty: 'recipe', isGuess: true });
    }
    return meanings;
  }

  const suits = origin?.entry.traits.suits;
  const settled = suits ? bitOf(suits) : 0;
  for (const kind of traits.usually) {
    if (source && !(isShaky && EFFECTS[kind].fails)) continue;
    if (EFFECTS[kind].touches & settled) continue;
    meanings.push({
      kind,
      certainty: source ? 'ambiguous' : certainty,
      isGuess: true,
    });
  }
  for (const kind of traits.may) {
    if (clause.zone === 'print' || EFFECTS[kind].touches & settled) continue;
    meanings.push({ kind, certainty: 'recipe', isGuess: true });
  }
  return meanings;
}

/** What a form makes of its source: soy becomes soy oil, unless the oil is unrefined. */
function turn(kind: Kind, clause: Clause, form: Term): Kind | null {
  const turned = form.entry.traits.turns?.[kind];
  if (turned === undefined || clause.zone === 'statement') return kind;
  // "(Wheat)" is how a label declares an allergen, and a declaration is never cleared.
  if (turned === 'wheat_sugar' && form.start < clause.start)
    return 'declared_wheat_sugar';
  const isOil = turned === 'soy_oil' || turned === 'peanut_oil';
  return isOil && (saysUnrefined(clause) || saysUnrefined(clause.parent))
    ? kind
    : turned;
}

function saysUnrefined(clause: Clause | null): boolean {
  return (
    clause?.terms.some(({ entry }) => isAmong(entry, 'unrefined, roasted')) ??
    false
  );
}

/** "Butter flavor", "arôme de beurre". */
function isImitated({ terms }: Clause, at: number, term: Term): boolean {
  const next = terms.at(at + 1);
  if (term.language.head === 'last' || next?.gap === 'joined') {
    return (
      next !== undefined &&
      next.entry.traits.imitates &&
      !term.entry.traits.imitates
    );
  }
  const before = terms[terms[at - 1]?.entry.role === 'of' ? at - 2 : at - 1];
  return before?.entry.traits.imitates ?? false;
}
