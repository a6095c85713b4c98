import { itemAt } from '../../item-at';
import { ROLE } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, isOpenEnded, type Clause } from '../structure/clause';
import {
  isConjunction,
  isFiller,
  type Sourcing,
  type Term,
} from '../words/term';
import { accepts, isTwin } from './source-fit';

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
  return namesMore || isHedged(terms, sources[0]) ? [] : sources;
}

/** "Partly vegetable", "may be vegetable", "vegetable or other". */
function isHedged(terms: readonly Term[], source: Term | undefined): boolean {
  if (!source) return false;
  const before = itemAt(terms, terms.indexOf(source) - 1)?.entry;
  const last = terms.at(-1);
  return (
    (before !== undefined && isAmong(before, '@prose, partly')) ||
    (last !== undefined && isFiller(last) && isConjunction(terms.at(-2)))
  );
}

/** "Lecithin (sunflower)", "oil (contains one or more of: corn, soybean)". */
export function lookInBracket(
  { terms, children, endedBy }: Clause,
  at: number,
  form: Term,
  sourcing: Sourcing,
): void {
  if (children.length === 0 || isOpenEnded(children)) return;
  const isOfLaterFood = terms.some(
    (term, index) =>
      index > at &&
      term.entry.isFood &&
      term.entry.role !== 'class' &&
      !isTwin(form, term),
  );
  if (isOfLaterFood) return;

  sourcing.isShaky = endedBy === 'comma';
  for (const child of children) {
    if (child.foods === 0 && !hasRole(child, ROLE.origin)) {
      // The white of "flour (rice, white)" may be a flour of its own.
      sourcing.isShaky ||= child.terms.some(
        ({ entry }) => entry.traits.needsNoun,
      );
      continue;
    }
    const sources = soleSource(child, form);
    if (sources.length === 0) {
      // "Flour (malted barley, niacin)" lists what was added to a wheat flour.
      sourcing.isShaky ||=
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
export function lookAtClass(
  { parent, depth }: Clause,
  form: Term,
  sourcing: Sourcing,
): void {
  if (!parent || parent.depth === depth || parent.foods !== 1) return;
  const isSameThing = parent.terms.some(
    ({ entry }) => entry.role === 'class' || entry === form.entry,
  );
  if (!isSameThing) return;
  sourcing.origin ??=
    parent.terms.find(
      (term) => term.entry.role === 'origin' && accepts(form, term),
    ) ?? null;
}
