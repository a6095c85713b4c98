import { hasRole, type Clause } from './clause';

/** A claim that is itself denied is a warning: "not entirely free from milk", "may not be nut free". */
export function markHedgedClaims(clauses: readonly Clause[]): void {
  let previous: Clause | undefined;
  for (const clause of clauses) {
    const isHedged =
      clause.opener === 'freeFrom'
        ? previous?.endedBy === 'opener' &&
          (previous.opener === 'warning' || hasLooseNot(previous))
        : clause.denials > 0 && hasLooseNot(clause);
    if (isHedged) clause.opener = 'warning';
    previous = clause;
  }
}

/** A "not" that belongs to no food, nor to a set phrase such as "non-GMO". */
function hasLooseNot(clause: Clause): boolean {
  if (clause.foods > 0 || !hasRole(clause, 'not')) return false;
  return clause.terms.some(({ entry }, at, terms) => {
    const next = terms[at + 1];
    return (
      entry.role === 'not' &&
      !next?.denied &&
      next?.gap !== 'hyphen' &&
      next?.entry.id !== 'gmo'
    );
  });
}
