import {
  ALERTS,
  bitOf,
  EFFECTS,
  isAllergenKind,
  type RequirementSet,
} from '../lexicon/effects';
import type { Kind } from '../lexicon/kinds';
import { isAmong } from '../lexicon/names';
import type { Clause } from './clause';
import { meaningsOf, type Certainty } from './meanings';
import { isDeclaredFreeOf } from './negation';
import { NUTRIENTS } from './other-print';
import { findSourcing, type Sourcing } from './sources';
import type { Term } from './terms';

/** One kind of thing that the label names, with all that its neighbours settle taken away. */
export interface Mention {
  kind: Kind;
  certainty: Certainty;
  affects: RequirementSet;
  clause: Clause;
  term: Term;
}

const UNSOURCED: Sourcing = { source: null, origin: null, isShaky: false };

const GLUTEN = bitOf('gluten');
const LACTOSE = bitOf('lactose');

export function mentionsOf(clauses: readonly Clause[]): Mention[] {
  const mentions: Mention[] = [];
  for (const clause of clauses) {
    if (clause.zone === 'aside' || clause.zone === 'denial') continue;
    if (clause.opener === 'warning') addUnsuitedDiets(mentions, clause);
    if (!clause.terms.some(hasMeaning)) continue;
    // Every form finds its source first, since a form can change what its source means.
    const sourcings = clause.terms.map((term, at) =>
      term.entry.traits.from ? findSourcing(clause, at, term) : UNSOURCED,
    );
    clause.terms.forEach((term, at) => {
      if (!term.entry.hasKinds || term.denied) return;
      for (const { kind, certainty, isGuess } of meaningsOf(
        clause,
        at,
        term,
        sourcings[at] ?? UNSOURCED,
      )) {
        if (certainty === 'named') term.kinds = [...term.kinds, kind];
        const affects = affected(kind, clause, at, isGuess);
        if (affects) mentions.push({ kind, certainty, affects, clause, term });
      }
    });
  }
  return mentions;
}

function hasMeaning({ entry }: Term): boolean {
  return entry.hasKinds || entry.traits.turns !== undefined;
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
  if (affects & LACTOSE && isDeclaredFreeOf('lactose', clause, at))
    affects &= ~LACTOSE;
  // "Gluten-free" speaks for oats or a bread, but never for a listed wheat.
  if (
    affects & GLUTEN &&
    (isGuess || !(fails & GLUTEN)) &&
    isDeclaredFreeOf('gluten', clause, at)
  )
    affects &= ~GLUTEN;
  return affects;
}
