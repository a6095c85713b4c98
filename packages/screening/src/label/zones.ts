import { hasRole, type Clause } from './clause';
import { zonePrint, type PrintKind } from './other-print';
import {
  namesAnAllergen,
  passagesOf,
  readsAsIngredient,
  type Passage,
} from './passages';
import {
  isAllergenStatement,
  setZone,
  zoneDenial,
  zoneDeniedSeries,
  zoneWarning,
} from './statements';

/** Decides for each clause whether it is the list, a statement or other print. */
export function assignZones(clauses: readonly Clause[]): void {
  const passages = passagesOf(clauses);
  let print: PrintKind | null = startsWithTitle(passages) ? 'title' : null;
  let followsList = false;

  passages.forEach((passage, at) => {
    const { opener, first } = passage;
    const previous = passages[at - 1];
    zoneDeniedSeries(passage.clauses, followsList || print !== null);
    switch (opener) {
      case 'heading':
        print = null;
        break;
      case 'contains':
        if (isAllergenStatement(passage)) setZone(passage.clauses, 'statement');
        else if (hasRole(first, 'minor')) print = null;
        else if (print && !passage.clauses.some(readsAsIngredient))
          (setZone(passage.clauses.slice(0, 1), 'traces'),
            zonePrint(passage.clauses.slice(1), 'print'));
        break;
      case 'mayContain':
      case 'traces':
      case 'warning':
        zoneWarning(passage);
        if (previous && at > 1 && isSubjectOf(passage, previous))
          setZone(previous.clauses, 'traces');
        break;
      case 'freeFrom': {
        const rest = zoneDenial(
          passage,
          print !== null || startsClaim(passage, previous),
        );
        if (print) zonePrint(rest, 'print');
        break;
      }
      case null:
        if (!print && followsList && isProse(passage)) print = 'print';
        if (print) zonePrint(passage.clauses, print);
        break;
      default:
        // A note in an ingredient's bracket does not end the list.
        if (!print && first.parent) zonePrint([first], 'print');
        else zonePrint(passage.clauses, (print = opener));
    }
    followsList ||= passage.clauses.some(
      (clause) => clause.zone === 'list' && clause.foods > 0,
    );
  });
}

/** Whether a heading comes later, and what stands before it does not start as a list does. */
function startsWithTitle(passages: readonly Passage[]): boolean {
  const start = passages[0]?.first;
  if (!start || (readsAsIngredient(start) && start.endedBy === 'comma'))
    return false;
  return passages.some(
    ({ opener, first, clauses }) =>
      opener === 'heading' &&
      first.depth === 0 &&
      clauses.some((clause) => clause.foods > 0),
  );
}

/** The "Milk and nuts" of "Milk and nuts may be present." */
function isSubjectOf(warning: Passage, previous: Passage): boolean {
  return (
    warning.opener === 'mayContain' &&
    warning.clauses.every((clause) => clause.foods === 0) &&
    previous.opener === null &&
    previous.first.startsSentence &&
    previous.clauses.at(-1)?.endedBy === 'opener' &&
    previous.clauses.every(namesAnAllergen)
  );
}

/** No ingredient stands before it in its sentence. */
function startsClaim(
  { first }: Passage,
  previous: Passage | undefined,
): boolean {
  return (
    first.startsSentence ||
    first.parent?.children[0] === first ||
    !previous ||
    previous.clauses.every((clause) => clause.foods === 0)
  );
}

function isProse({ first, clauses }: Passage): boolean {
  return (
    first.depth === 0 &&
    clauses.some((clause) => clause.unknowns > 0) &&
    clauses.some((clause) => hasRole(clause, 'prose')) &&
    !clauses.some(readsAsIngredient)
  );
}
