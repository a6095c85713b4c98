import { itemAt } from '../../item-at';
import { namesAllergen } from '../../lexicon/effects';
import { ROLE, type Role } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, type Clause } from '../structure/clause';
import { isConjunction, type Sourcing, type Term } from '../words/term';
import { isPluralWord } from '../words/terms';
import { lookAtClass, lookInBracket } from './bracket-sources';
import { accepts, isTwin } from './source-fit';

/** With this many foods in a row, a clause is a list without commas. */
const RUN_ON_FOODS = 4;
const BETWEEN_SOURCE_AND_FORM: readonly Role[] = ['qualifier', 'part', 'class'];
const AFTER_FORM: readonly Role[] = [
  'qualifier',
  'part',
  'preparation',
  'article',
  'number',
  'unit',
];
const CONJUNCTIONS = ROLE.and | ROLE.or;
const LINKS: readonly Role[] = ['and', 'or', 'of', 'with', 'part'];

/** Links each of a clause's forms with its stated source. */
export function linkSources(clause: Clause): void {
  const { terms, children, parent } = clause;
  if (
    terms.length === 1 &&
    children.length === 0 &&
    !(parent && (hasRole(parent, ROLE.origin) || isCode(terms[0])))
  )
    return;
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at];
    if (term !== undefined && term.entry.traits.from !== '')
      term.sourcing = findSourcing(clause, at, term);
  }
}

/** In "grape, apple and pear juice", the grape is a juice too. */
export function linkSeries(clauses: readonly Clause[]): void {
  clauses.forEach(({ roles, terms }, last) => {
    const form =
      roles & CONJUNCTIONS &&
      terms.find(({ entry }) => isAmong(entry, 'juice, oil'));
    for (let at = last - 1; form && at >= 0; at--) {
      const clause = clauses[at];
      const source =
        clause?.foods === 1 &&
        clause.endedBy === 'comma' &&
        clause.terms.at(-1);
      if (
        !source ||
        source.language.head === 'first' ||
        !accepts(form, source) ||
        isPlural(source)
      )
        return;
      // It may be an ingredient of its own, so it must not lose an allergen to the form.
      if (!namesAllergen(source.entry)) source.form = form;
    }
  });
}

function isCode(term: Term | undefined): boolean {
  return term?.entry.traits.from !== '' && /\d/.test(term?.text ?? '');
}

/** The name that a code only repeats: the lecithin of "soy lecithin (E322)". */
function restatedBy(
  { terms, parent, depth }: Clause,
  at: number,
  code: Term,
): Term | undefined {
  const isNote =
    at === 0 && parent?.children.length === 1 && parent.depth < depth;
  const name = isNote
    ? parent.terms.find(({ entry }) => entry === code.entry)
    : itemAt(terms, at - 1);
  return name?.entry === code.entry && isCode(code) ? name : undefined;
}

function findSourcing(clause: Clause, at: number, form: Term): Sourcing {
  const stated = restatedBy(clause, at, form)?.sourcing;
  if (stated && (stated.source ?? stated.origin)) return stated;
  const sourcing: Sourcing = { source: null, origin: null, isShaky: false };
  lookBefore(clause, at, form, sourcing);
  if (!sourcing.source) lookAfter(clause, at, form, sourcing);
  if (sourcing.source) {
    sourcing.isShaky ||= isRunOn(clause) || isAllergenPair(clause, form);
    if (!sourcing.isShaky) sourcing.source.form = form;
  } else if (form.entry.role !== 'lookalike') {
    lookInBracket(clause, at, form, sourcing);
    lookAtClass(clause, form, sourcing);
  }
  return sourcing;
}

/** "Contains: soy milk" is more likely two allergens than one drink. */
function isAllergenPair(
  { zone }: Clause,
  { entry, gap, language }: Term,
): boolean {
  return (
    (zone === 'statement' || zone === 'traces') &&
    entry.id === 'milk' &&
    gap !== 'joined' &&
    language.head === 'last'
  );
}

function isRunOn({ terms, foods }: Clause): boolean {
  if (foods < RUN_ON_FOODS) return false;
  const links = terms.filter(
    ({ entry, gap }) => gap === 'joined' || LINKS.includes(entry.role),
  );
  return foods - links.length >= RUN_ON_FOODS;
}

/** "Rice flour", "Reismehl", "palm kernel oil", "vegetable glycerin". */
function lookBefore(
  { terms }: Clause,
  at: number,
  form: Term,
  sourcing: Sourcing,
): void {
  let isApart = false;
  for (let index = at - 1; index >= 0; index--) {
    const term = terms[index];
    const isJoined = terms[index + 1]?.gap === 'joined';
    if (!term || (form.language.head === 'first' && !isJoined)) return;
    const { role } = term.entry;
    if (accepts(form, term) && role === 'origin') {
      if (isJoined || !isPlural(term) || form.language.compounding)
        sourcing.origin = term;
    } else if (
      accepts(form, term) &&
      !(role === 'part' && itemAt(terms, index - 1)?.entry.isFood)
    ) {
      sourcing.source = term;
      // German and Dutch join a source to its form, so "Mandeln Eiweiß" has lost a comma.
      const mayBeTwo = form.language.compounding
        ? terms[index + 1]?.gap !== 'hyphen'
        : isPlural(term);
      sourcing.isShaky =
        isApart ||
        (!isJoined && mayBeTwo) ||
        isPairedWithSort(terms, index, -1);
      linkAlternatives(terms, index, form);
      return;
    } else if (isConjunction(term) && isTwin(form, itemAt(terms, index - 1))) {
      index--;
    } else if (
      form.entry.role === 'lookalike'
        ? role !== 'part'
        : !BETWEEN_SOURCE_AND_FORM.includes(role)
    ) {
      return;
    } else if (role !== 'part' && !isJoined) {
      isApart = true;
    }
  }
}

/** "White and rice flour" and "farine de riz et complète" each hold a second flour, of no stated source. */
function isPairedWithSort(
  terms: readonly Term[],
  sourceAt: number,
  step: 1 | -1,
): boolean {
  if (!isConjunction(itemAt(terms, sourceAt + step))) return false;
  const rest =
    step > 0 ? terms.slice(sourceAt + 2) : terms.slice(0, sourceAt - 1);
  return (
    rest.some(({ entry }) => entry.role === 'qualifier') &&
    rest.every(({ entry }) => isAmong(entry, '@qualifier, @of'))
  );
}

/** A source is named in the singular: "almonds milk" is two ingredients. */
function isPlural(term: Term): boolean {
  return isPluralWord(term.rest.at(-1) ?? term);
}

/** In "soybean and/or canola oil", the soybean is an oil too. */
function linkAlternatives(
  terms: readonly Term[],
  sourceAt: number,
  form: Term,
): void {
  for (let at = sourceAt - 1; at >= 0; at--) {
    const term = terms[at];
    if (isConjunction(term)) continue;
    if (!term || !isConjunction(terms[at + 1]) || !accepts(form, term)) return;
    // The rum of "rum and cider vinegar" is still rum.
    if (term.entry.role !== 'pantry') term.form = form;
  }
}

/** "Farine de riz", "lecithin from sunflowers", "E471 of vegetable origin". */
function lookAfter(
  { terms }: Clause,
  at: number,
  form: Term,
  sourcing: Sourcing,
): void {
  const isHeadFirst = form.language.head === 'first';
  const isLookalike = form.entry.role === 'lookalike';
  if (isLookalike && !isHeadFirst) return;
  let isLinked = false;
  for (let index = at + 1; index < terms.length; index++) {
    const term = terms[index];
    if (!term) return;
    const { role } = term.entry;
    if (role === 'of') {
      isLinked = true;
    } else if (accepts(form, term) && role === 'origin') {
      if (isLinked || isHeadFirst || !terms[index + 1]?.entry.isFood)
        sourcing.origin = term;
    } else if (
      accepts(form, term) &&
      !(role === 'part' && terms[index + 1]?.entry.role === 'of')
    ) {
      if (!isLinked && (isLookalike || !isHeadFirst)) return;
      sourcing.source = term;
      sourcing.isShaky = !isLinked || isPairedWithSort(terms, index, 1);
      return;
    } else if (isConjunction(term) && isTwin(form, terms[index + 1])) {
      index++;
    } else if ((isLookalike && !isLinked) || !AFTER_FORM.includes(role)) {
      return;
    }
  }
}
