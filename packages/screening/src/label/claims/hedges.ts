import { ROLE } from '../../lexicon/entry';
import { hasRole, names, type Clause } from '../structure/clause';
import { negatedBy, reversesClaim } from './negation';

/** A claim that is itself denied is a warning: "not entirely free from milk", "may not be nut free". */
export function markHedgedClaims(clauses: readonly Clause[]): void {
  let previous: Clause | undefined;
  let followsClaim = false;
  let followsReversal = false;
  for (const clause of clauses) {
    if (clause.startsSentence) followsClaim = followsReversal = false;
    if (previous?.endedBy === 'colon' && isRefusedClaim(previous, clause))
      previous.opener = 'warning';
    if (clause.opener === 'freeFrom') {
      followsClaim = true;
      if (
        previous?.endedBy === 'opener' &&
        (previous.opener === 'warning' || hasLooseNot(previous))
      )
        clause.opener = 'warning';
    }
    const hasNot = hasRole(clause, ROLE.not);
    // "Free from dairy but not sesame", and the dairy of "not gluten free, dairy free or nut free".
    if (
      clause.denials > 0 &&
      ((followsClaim && hasNot) || followsReversal || hasLooseNot(clause))
    )
      clause.opener = 'warning';
    followsReversal ||=
      hasNot && clause.terms.some((_, at, terms) => reversesClaim(terms, at));
    previous = clause;
  }
}

/** "Dairy free: no", "Suitable for vegans: no". */
function isRefusedClaim(claim: Clause, answer: Clause): boolean {
  return (
    claim.foods === 0 &&
    answer.terms.length === 1 &&
    hasRole(answer, ROLE.no) &&
    (claim.denials > 0 || names(claim, '@origin, halal, kosher'))
  );
}

/** A "not" that belongs to no food, nor to a set phrase such as "non-GMO". */
function hasLooseNot(clause: Clause): boolean {
  if (clause.foods > 0 || !hasRole(clause, ROLE.not)) return false;
  return clause.terms.some(({ entry }, at, terms) => {
    const next = negatedBy(terms, at);
    return (
      entry.role === 'not' &&
      !next?.denied &&
      next?.gap !== 'hyphen' &&
      next?.entry.id !== 'gmo'
    );
  });
}
