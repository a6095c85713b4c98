import { ROLE } from '../../lexicon/entry';
import { hasRole, type Clause } from './clause';

/** "Lecithin, an emulsifier" and "annatto, for color" say what a bracket would. */
export function linkAppositions(clauses: readonly Clause[]): void {
  for (let at = 1; at < clauses.length; at++) {
    const clause = clauses[at];
    if (clause?.foods !== 1 || !hasRole(clause, ROLE.class)) continue;
    const opening = clause.terms[0];
    const before = clauses[at - 1];
    const isApposition =
      opening?.entry.role === 'with' ||
      (opening?.entry.role === 'article' && opening.language.code === 'en');
    if (
      isApposition &&
      before?.endedBy === 'comma' &&
      before.depth >= clause.depth
    )
      clause.parent = before.depth > clause.depth ? before.parent : before;
  }
}
