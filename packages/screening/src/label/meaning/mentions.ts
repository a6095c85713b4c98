import {
  ALERTS,
  bitOf,
  EFFECTS,
  isAllergenKind,
  type Effects,
  type RequirementSet,
} from '../../lexicon/effects';
import type { Kind } from '../../lexicon/kinds';
import { isDeclaredFreeOf } from '../claims/negation';
import type { Clause, Zone } from '../structure/clause';
import { isDefinite } from '../structure/other-print';
import type { Term } from '../words/term';
import { meaningsOf, type Certainty } from './meanings';
import { linkSeries, linkSources } from './sources';

/** One kind of thing that the label names, with all that its neighbours settle taken away. */
export interface Mention {
  kind: Kind;
  effects: Effects;
  certainty: Certainty;
  affects: RequirementSet;
  clause: Clause;
  term: Term;
}

const GLUTEN = bitOf('gluten');
const LACTOSE = bitOf('lactose');
const UNSUITED = new Map<string, Kind>([
  ['vegan', 'not_vegan'],
  ['vegetarian', 'not_vegetarian'],
  ['halal', 'not_halal'],
  ['kosher', 'not_kosher'],
]);

export function mentionsOf(clauses: readonly Clause[]): Mention[] {
  const mentions: Mention[] = [];
  const hasClaims = clauses.some((clause) => clause.denials > 0);
  linkSeries(clauses);
  for (const clause of clauses) {
    if (clause.opener === 'warning' || clause.denials > 0)
      addUnsuitedDiets(mentions, clause);
    if (!clause.matters || clause.zone === 'aside' || clause.zone === 'denial')
      continue;
    // Every form finds its source first, since a form can change what its source means.
    linkSources(clause);
    addMentions(mentions, clause, hasClaims);
  }
  return mentions;
}

function addMentions(
  mentions: Mention[],
  clause: Clause,
  hasClaims: boolean,
): void {
  for (let at = 0; at < clause.terms.length; at++) {
    const term = clause.terms[at];
    if (!term?.entry.hasKinds || term.denied) continue;
    for (const { kind, certainty, isGuess } of meaningsOf(clause, at, term)) {
      const effects = EFFECTS[kind];
      let affects =
        clause.zone === 'list'
          ? effects.touches
          : affectedIn(clause.zone, kind, term);
      if (hasClaims) affects &= ~declaredFree(kind, clause, at, isGuess);
      if (affects)
        mentions.push({ kind, effects, certainty, affects, clause, term });
    }
  }
}

/** "Not suitable for vegetarians", "not halal". */
function addUnsuitedDiets(mentions: Mention[], clause: Clause): void {
  for (const term of clause.terms) {
    const isRuledOut = term.denied || clause.opener === 'warning';
    const kind = isRuledOut && UNSUITED.get(term.entry.id);
    if (!kind) continue;
    mentions.push({
      kind,
      effects: EFFECTS[kind],
      certainty: 'named',
      affects: EFFECTS[kind].touches,
      clause: { ...clause, zone: 'statement' },
      term,
    });
  }
}

function affectedIn(zone: Zone, kind: Kind, term: Term): RequirementSet {
  const { fails, touches } = EFFECTS[kind];
  if (zone === 'traces')
    return kind === 'natural_flavor' ? 0 : touches & ALERTS;
  if (zone !== 'print') return touches;
  return isDefinite(term) && (fails || isAllergenKind(kind)) ? touches : 0;
}

/** "Gluten-free" speaks for oats or a bread, but never for a listed wheat. */
function declaredFree(
  kind: Kind,
  clause: Clause,
  at: number,
  isGuess: boolean,
): RequirementSet {
  const { fails, touches } = EFFECTS[kind];
  const mayLackGluten = touches & GLUTEN && (isGuess || !(fails & GLUTEN));
  return (
    (touches & LACTOSE && isDeclaredFreeOf('lactose', clause, at)
      ? LACTOSE
      : 0) |
    (mayLackGluten && isDeclaredFreeOf('gluten', clause, at) ? GLUTEN : 0)
  );
}
