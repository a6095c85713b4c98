import { ROLE } from '../../lexicon/entry';
import {
  zoneDenial,
  zoneDeniedSeries,
  zoneSharedFree,
} from '../claims/denials';
import {
  interruptsList,
  isAllergenStatement,
  setZone,
  zoneWarning,
} from '../claims/statements';
import { hasRole, type Clause } from './clause';
import { zonePrint, type PrintKind } from './other-print';
import {
  namesAnAllergen,
  passagesOf,
  readsAsIngredient,
  type Passage,
} from './passages';

/** With this many ingredients, a passage is the list again and no stray line of it. */
const RESUMED_LIST = 3;

/** Decides for each clause whether it is the list, a statement or other print. */
export function assignZones(clauses: readonly Clause[]): void {
  const passages = passagesOf(clauses);
  let print: PrintKind | null = startsWithTitle(passages) ? 'title' : null;
  let followsList = false;

  for (const passage of passages) {
    zoneDeniedSeries(passage.clauses, followsList || print !== null);
    if (followsList) {
      zoneSharedFree(passage);
      print ??= unmarkedPrint(passage);
    }
    print = zonePassage(passage, print);

    const listed = passage.clauses.filter(
      ({ zone, foods }) => zone === 'list' && foods > 0,
    ).length;
    if (listed >= (print === 'title' ? 1 : RESUMED_LIST)) print = null;
    followsList ||= listed > 0;
  }
}

/** Gives the kind of print that holds after the passage, or null while the list goes on. */
function zonePassage(
  passage: Passage,
  print: PrintKind | null,
): PrintKind | null {
  const { opener, first, clauses, previous } = passage;
  switch (opener) {
    case 'heading':
      return null;
    case 'contains':
      if (isAllergenStatement(passage)) setZone(clauses, 'statement');
      return hasRole(first, ROLE.minor) ? null : print;
    case 'mayContain':
    case 'traces':
    case 'warning':
      zoneWarning(passage);
      if (previous && isSubjectOf(passage, previous))
        setZone(previous.clauses, 'traces');
      return print;
    case 'freeFrom':
      zoneDenial(passage);
      if (print) zonePrint(clauses, 'print');
      return print;
    case null:
      if (print) zonePrint(clauses, print);
      return print;
    default:
      // A note in an ingredient's bracket does not end the list.
      if (!print && first.parent) {
        zonePrint([first], 'print');
        return null;
      }
      // The sauce of "rice, salt, served with cheese sauce" may be in the pack.
      if (
        opener === 'serving' &&
        !first.startsLine &&
        readsAsIngredient(first) &&
        interruptsList(passage)
      ) {
        first.zone = 'optional';
        return null;
      }
      zonePrint(clauses, opener);
      return opener;
  }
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
function isSubjectOf(warning: Passage, subject: Passage): boolean {
  return (
    warning.opener === 'mayContain' &&
    warning.clauses.every((clause) => clause.foods === 0) &&
    subject.opener === null &&
    subject.previous !== null &&
    subject.first.startsSentence &&
    subject.clauses.at(-1)?.endedBy === 'opener' &&
    warning.clauses.at(-1)?.endedBy !== 'opener' &&
    subject.clauses.every(namesAnAllergen)
  );
}

/** A sentence with no opening wording is print if it lists nothing, and is prose or an address. */
function unmarkedPrint({ opener, first, clauses }: Passage): PrintKind | null {
  if (
    opener ||
    first.depth > 0 ||
    clauses.every(({ unknowns }) => unknowns === 0) ||
    clauses.some(readsAsIngredient)
  )
    return null;
  if (clauses.some(hasZipCode)) return 'maker';
  return clauses.some((clause) => hasRole(clause, ROLE.prose)) ? 'print' : null;
}

function hasZipCode({ terms }: Clause): boolean {
  return /\b[a-z]{2} \d{5}\b/.test(terms.map(({ text }) => text).join(' '));
}
