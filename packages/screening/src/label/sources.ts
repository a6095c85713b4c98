import type { Role } from '../lexicon/entry';
import { isAmong } from '../lexicon/names';
import { vocabularyOf } from '../lexicon/vocabulary';
import type { Clause } from './clause';
import type { Sourcing, Term } from './terms';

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
const LINKS: readonly Role[] = ['and', 'or', 'of', 'with', 'part'];

/** Finds the stated source of the form at `at`, and links that source to it. */
export function findSourcing(clause: Clause, at: number, form: Term): Sourcing {
  const sourcing: Sourcing = { source: null, origin: null, isShaky: false };
  lookBefore(clause, at, form, sourcing);
  if (!sourcing.source) lookAfter(clause, at, form, sourcing);
  if (sourcing.source) {
    sourcing.isShaky ||= isRunOn(clause);
    if (!sourcing.isShaky) sourcing.source.form = form;
  } else if (form.entry.role !== 'lookalike') {
    lookInBracket(clause, at, form, sourcing);
    lookAtClass(clause, form, sourcing);
  }
  return sourcing;
}

function accepts(form: Term, term: Term): boolean {
  return (
    !term.denied &&
    term.entry !== form.entry &&
    isAmong(term.entry, form.entry.traits.from)
  );
}

function isConjunction(term: Term | undefined): boolean {
  return term?.entry.role === 'and' || term?.entry.role === 'or';
}

/** "Oils and fats" share what is said of either. */
function isTwin(form: Term, term: Term | undefined): boolean {
  return (
    form.entry.traits.turns !== undefined &&
    term?.entry.traits === form.entry.traits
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
      !(role === 'part' && terms[index - 1]?.entry.isFood)
    ) {
      sourcing.source = term;
      // German and Dutch join a source to its form, so "Mandeln Eiweiß" has lost a comma.
      const mayBeTwo = form.language.compounding
        ? terms[index + 1]?.gap !== 'hyphen'
        : isPlural(term);
      sourcing.isShaky = isApart || (!isJoined && mayBeTwo);
      linkAlternatives(terms, index, form);
      return;
    } else if (isConjunction(term) && isTwin(form, terms[index - 1])) {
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

/** A source is named in the singular: "almonds milk" is two ingredients. */
function isPlural({ token, rest, language }: Term): boolean {
  const { text } = rest.at(-1) ?? token;
  return text.endsWith('s') && !vocabularyOf(language).listed.get(text)?.sense;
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
    term.form = form;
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
      sourcing.isShaky = !isLinked;
      return;
    } else if (isConjunction(term) && isTwin(form, terms[index + 1])) {
      index++;
    } else if ((isLookalike && !isLinked) || !AFTER_FORM.includes(role)) {
      return;
    }
  }
}

/** The source that a clause names, if it names nothing else: "from palm oil", "non-GMO soy". */
function soleSource({ opener, unknowns, terms }: Clause, form: Term): Term[] {
  const isCallOut =
    opener !== null && !terms.some(({ entry }) => entry.role === 'minor');
  if (isCallOut || unknowns > 0 || terms[0]?.entry.role === 'with') return [];
  const sources = terms.filter((term) => accepts(form, term));
  const namesMore = terms.some((term) => {
    const { isFood, role, traits } = term.entry;
    return (
      isFood &&
      role !== 'form' &&
      role !== 'part' &&
      traits !== form.entry.traits &&
      !sources.includes(term)
    );
  });
  return namesMore ? [] : sources;
}

/** "Lecithin (sunflower)", "oil (contains one or more of: corn, soybean)". */
function lookInBracket(
  { terms, children }: Clause,
  at: number,
  form: Term,
  sourcing: Sourcing,
): void {
  if (children.length === 0) return;
  if (
    terms
      .slice(at + 1)
      .some(
        (term) =>
          term.entry.isFood &&
          term.entry.role !== 'class' &&
          !isTwin(form, term),
      )
  )
    return;
  const named = children.filter(
    (child) =>
      child.foods > 0 ||
      child.terms.some((term) => term.entry.role === 'origin'),
  );
  for (const child of named) {
    const sources = soleSource(child, form);
    if (sources.length === 0) {
      // "Flour (malted barley, niacin)" lists what was added to a wheat flour.
      sourcing.isShaky =
        sourcing.source?.entry.traits.is.includes('barley_or_rye') ?? false;
      return;
    }
    for (const source of sources) {
      if (source.entry.role === 'origin') sourcing.origin = source;
      else sourcing.source ??= source;
      if (child.foods <= sources.length) source.form = form;
    }
  }
}

/** "Vegetable emulsifier (E471)". */
function lookAtClass(
  { parent, depth }: Clause,
  form: Term,
  sourcing: Sourcing,
): void {
  if (!parent || parent.depth === depth || parent.foods !== 1) return;
  if (
    !parent.terms.some(
      (term) => term.entry.role === 'class' || term.entry === form.entry,
    )
  )
    return;
  sourcing.origin ??=
    parent.terms.find(
      (term) => term.entry.role === 'origin' && accepts(form, term),
    ) ?? null;
}
