import {
  ALERTS,
  bitOf,
  EFFECTS,
  isAllergenKind,
  type RequirementSet,
} from '../lexicon/effects';
import type { Kind } from '../lexicon/kinds';
import { isAmong } from '../lexicon/names';
import type { Clause } from './clauses';
import { isDeclaredFreeOf } from './negation';
import { NUTRIENTS } from './other-print';
import { hasSubList, namesItsAdditive } from './recipes';
import { findSourcing, type Sourcing } from './sources';
import type { Term } from './terms';

/** How sure it is that the food holds a kind. Anything but `named` is a doubt at most. */
export type Certainty = 'named' | 'recipe' | 'imitated' | 'ambiguous';

/** One kind of thing that the label names, with all that its neighbours settle taken away. */
export interface Mention {
  kind: Kind;
  certainty: Certainty;
  affects: RequirementSet;
  clause: Clause;
  term: Term;
}

const UNSOURCED: Sourcing = { source: null, origin: null, isShaky: false };

export function mentionsOf(clauses: readonly Clause[]): Mention[] {
  const mentions: Mention[] = [];
  for (const clause of clauses) {
    if (clause.zone === 'aside' || clause.zone === 'denial') continue;
    if (clause.opener === 'warning') addUnsuitedDiets(mentions, clause);
    if (!clause.terms.some(({ entry }) => entry.hasKinds || entry.traits.turns))
      continue;
    // Every form finds its source first, since a form can change what its source means.
    const sourcings = clause.terms.map((term, at) =>
      term.entry.traits.from ? findSourcing(clause, at, term) : UNSOURCED,
    );
    clause.terms.forEach((term, at) => {
      if (term.entry.hasKinds && !term.denied)
        addMentions(mentions, clause, at, term, sourcings[at] ?? UNSOURCED);
    });
  }
  return mentions;
}

/** "Not suitable for vegetarians". */
function addUnsuitedDiets(mentions: Mention[], clause: Clause): void {
  for (const term of clause.terms) {
    if (!isAmong(term.entry, 'vegan, vegetarian')) continue;
    const kind =
      term.entry.traits.suits === 'vegan' ? 'not_vegan' : 'not_vegetarian';
    mentions.push({
      kind,
      certainty: 'named',
      affects: EFFECTS[kind].touches,
      clause: { ...clause, zone: 'statement' },
      term,
    });
  }
}

function addMentions(
  mentions: Mention[],
  clause: Clause,
  at: number,
  term: Term,
  { source, origin, isShaky }: Sourcing,
): void {
  const { role, traits } = term.entry;
  const named = isImitated(clause, at, term) ? 'imitated' : 'named';
  const add = (kind: Kind, certainty: Certainty, isGuess: boolean) => {
    const affects = affected(kind, clause, at, isGuess);
    if (affects) mentions.push({ kind, certainty, affects, clause, term });
  };

  for (const kind of traits.is) {
    const turned = turn(kind, clause, term);
    if (turned) add(turned, named, false);
  }
  if (
    role === 'compound'
      ? hasSubList(clause)
      : role === 'class' && namesItsAdditive(clause)
  )
    return;

  const suits = origin?.entry.traits.suits;
  const isOpen = (kind: Kind) =>
    !suits || !(EFFECTS[kind].touches & bitOf(suits));
  for (const kind of traits.usually) {
    if (!isOpen(kind)) continue;
    if (!source) add(kind, named, true);
    else if (isShaky && EFFECTS[kind].fails) add(kind, 'ambiguous', true);
  }
  if (clause.zone === 'print') return;
  for (const kind of traits.may) if (isOpen(kind)) add(kind, 'recipe', true);
}

/** What a form makes of its source: soy becomes soy oil, unless the oil is unrefined. */
function turn(kind: Kind, clause: Clause, { form }: Term): Kind | null {
  const turned = form?.entry.traits.turns?.[kind];
  if (turned === undefined || clause.zone === 'statement') return kind;
  const isUnrefined = (said: Clause | null) =>
    said?.terms.some((term) => isAmong(term.entry, 'unrefined, roasted'));
  return isUnrefined(clause) || isUnrefined(clause.parent) ? kind : turned;
}

/** "Butter flavor", "arôme de beurre". */
function isImitated({ terms }: Clause, at: number, term: Term): boolean {
  const next = terms[at + 1];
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

function affected(
  kind: Kind,
  clause: Clause,
  at: number,
  isGuess: boolean,
): RequirementSet {
  const { fails, touches } = EFFECTS[kind];
  if (clause.zone === 'traces')
    return kind === 'natural_flavor' ? 0 : touches & ALERTS;
  if (clause.zone === 'print') {
    const entry = clause.terms[at]?.entry;
    const isPanelWord = isGuess && entry && isAmong(entry, NUTRIENTS);
    if (isPanelWord || !(fails || isAllergenKind(kind))) return 0;
  }
  let affects = touches;
  const lactose = bitOf('lactose');
  const gluten = bitOf('gluten');
  if (affects & lactose && isDeclaredFreeOf('lactose', clause, at))
    affects &= ~lactose;
  // "Gluten-free" speaks for oats or a bread, but never for a listed wheat.
  if (
    affects & gluten &&
    (isGuess || !(fails & gluten)) &&
    isDeclaredFreeOf('gluten', clause, at)
  )
    affects &= ~gluten;
  return affects;
}
