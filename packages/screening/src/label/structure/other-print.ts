import { ROLE } from '../../lexicon/entry';
import {
  NOT_LATIN,
  OTHER_LANGUAGE_WARNINGS,
} from '../../lexicon/languages/other';
import { isAmong } from '../../lexicon/names';
import { namesOnlyClasses } from '../claims/denials';
import { setZone } from '../claims/statements';
import { isFiller, type Term } from '../words/term';
import { hasRole, names, type Clause } from './clause';
import { namesAnAllergen, readsAsIngredient } from './passages';

/** What kind of print a passage is. A title is whatever stands before the list's heading. */
export type PrintKind = 'title' | 'nutrition' | 'maker' | 'serving' | 'print';

const NUTRIENTS =
  '@additive, fat, protein, protein or egg white, sugar, salt, starch, fiber, fatty acid, carbohydrate, cholesterol';
/** Directions name a food or two as a matter of course. */
const FOODS_IN_DIRECTIONS = 2;

function isNutrient({ entry }: Term): boolean {
  return (
    isAmong(entry, NUTRIENTS) &&
    (entry.role !== 'additive' || entry.traits.is.length === 0)
  );
}

/** In print, neither a panel's "fat" nor its "per biscuit" says what the food holds. */
export function isDefinite(term: Term): boolean {
  const { role, isFood, traits } = term.entry;
  return (
    traits.is.length > 0 ||
    (isFood &&
      traits.usually.length > 0 &&
      role !== 'compound' &&
      !isNutrient(term))
  );
}

/** Print that cannot even be sounded out could be an allergen statement. A lone character is camera noise. */
function isInOtherScript({ entry, text }: Term): boolean {
  return entry.role === 'unknown' && text.length > 2 && NOT_LATIN.test(text);
}

function isForeignWarning({ entry, text }: Term): boolean {
  return entry.role === 'unknown' && OTHER_LANGUAGE_WARNINGS.has(text);
}

function isPanelLine(clause: Clause): boolean {
  return (
    clause.terms.every((term) => !term.entry.isFood || isNutrient(term)) &&
    (hasRole(clause, ROLE.number) ||
      (clause.endedBy !== 'comma' &&
        clause.endedBy !== 'stop' &&
        clause.endedBy !== 'end'))
  );
}

/** A nutrition panel that was saved in place of the list: "Fat 3 g, sugars 9 g". */
export function isPanel(clauses: readonly Clause[]): boolean {
  return (
    clauses.every(
      (clause) =>
        clause.foods === 0 ||
        (hasRole(clause, ROLE.number) && isPanelLine(clause)),
    ) &&
    clauses.some((clause) =>
      names(clause, 'fat, protein, protein or egg white'),
    )
  );
}

/** A panel's column "with 1/2 cup skim milk", but not the boast "made with milk". */
function isPanelColumn(clause: Clause): boolean {
  const { terms } = clause;
  if (terms[0]?.text === 'made' && !hasRole(clause, ROLE.number)) return false;
  const added = terms.findIndex(({ entry }) => entry.role === 'with');
  return (
    added >= 0 &&
    terms.every(
      (term, at) =>
        !isDefinite(term) || (at > added && term.entry.id === 'milk'),
    )
  );
}

/** A place is "Walnut Creek", so a food that no name follows is an ingredient that ran into the address. */
function namesBareFood({ terms }: Clause): boolean {
  return terms.some((term, at) => {
    const next = terms[at + 1]?.entry.role;
    return next
      ? (next === 'of' || next === 'with') && isDefinite(term)
      : term.entry.isFood || term.entry.role === 'preparation';
  });
}

/** The "CA 92866" that shows the "Orange" before it to be a town. */
function isRegion(clause: Clause | undefined): boolean {
  return (
    clause?.foods === 0 &&
    (clause.terms[0]?.text.length === 2 || hasRole(clause, ROLE.number))
  );
}

/** Sets print aside, except for the ingredients that resume in it. */
export function zonePrint(passage: readonly Clause[], kind: PrintKind): void {
  const clauses = passage.filter((clause) => clause.zone !== 'denial');
  const hasOpener = Boolean(clauses[0]?.opener);
  // Only a postcode or the like shows that a later sentence is still the address.
  const hasLeftAddress =
    kind === 'maker' &&
    !hasOpener &&
    !clauses.some((clause) => hasRole(clause, ROLE.number));
  const needed = kind === 'serving' && hasOpener ? FOODS_IN_DIRECTIONS + 1 : 1;

  for (const run of runsOf(clauses)) {
    const ingredients = run.filter((clause, at) =>
      isIngredient(clause, run[at + 1], kind),
    );
    const isList =
      kind === 'title'
        ? ingredients.some(
            ({ endedBy }) => endedBy === 'comma' || endedBy === 'stop',
          )
        : ingredients.length >= needed;
    run.forEach((clause, at) => {
      // Whatever commas tie to an ingredient is an ingredient too, read or not.
      if (isList) clause.zone = clause.opener ? 'print' : 'list';
      else if (kind !== 'title' && clause.terms.some(isInOtherScript))
        clause.zone = 'statement';
      else if (clause.terms.some(isForeignWarning)) clause.zone = 'traces';
      else
        clause.zone =
          !hasLeftAddress && isAside(clause, run[at + 1], kind)
            ? 'aside'
            : 'print';
    });
    if (!isList) setZone(ingredients, 'print');
  }
}

function isAside(
  clause: Clause,
  next: Clause | undefined,
  kind: PrintKind,
): boolean {
  // "Acme, who also pack peanuts" is a warning in words of its own.
  if (
    kind !== 'nutrition' &&
    namesAnAllergen(clause) &&
    clause.terms.some(isFiller)
  )
    return false;
  if (kind === 'maker') return !namesBareFood(clause) || isRegion(next);
  if (kind === 'nutrition') return isPanelColumn(clause);
  // A title's "with real butter" is no brand.
  return (
    kind === 'serving' || (kind === 'title' && !hasRole(clause, ROLE.with))
  );
}

/** Parts clauses at the line ends that no comma carries over. */
function runsOf(clauses: readonly Clause[]): Clause[][] {
  const runs: Clause[][] = [[]];
  for (const clause of clauses) {
    runs.at(-1)?.push(clause);
    if (clause.endedBy === 'break') runs.push([]);
  }
  return runs;
}

function isIngredient(
  clause: Clause,
  next: Clause | undefined,
  kind: PrintKind,
): boolean {
  if (
    !readsAsIngredient(clause) ||
    clause.opener ||
    hasRole(clause, ROLE.prose)
  )
    return false;
  if (isPanelLine(clause) || namesOnlyClasses(clause)) return false;
  if (kind === 'nutrition') return !isPanelColumn(clause);
  if (kind === 'serving') return clause.terms[0]?.entry.role !== 'number';
  return kind !== 'maker' || clause.endedBy !== 'comma' || !isRegion(next);
}
