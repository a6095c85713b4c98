import { itemAt } from '../../item-at';
import { ROLE } from '../../lexicon/entry';
import { isRiskyWord, isAmong } from '../../lexicon/names';
import type { Clause } from '../structure/clause';
import { isConjunction, type Term } from '../words/term';

export const NEGATIONS = ROLE.no | ROLE.not | ROLE.free;

/** Marks the foods that "no", "non" and "-free" deny. Each reaches only the word beside it. */
export function markDenied(clause: Clause): void {
  if (!(clause.roles & NEGATIONS)) return;
  const { terms } = clause;
  let isReversed = false;
  for (let at = 0; at < terms.length; at++) {
    const role = terms[at]?.entry.role;
    if (role === 'free' && !isReversed) denyBefore(clause, at);
    if (role !== 'no' && role !== 'not') continue;
    isReversed = reversesClaim(terms, at);
    // "Not without milk".
    if (!isReversed && itemAt(terms, at - 1)?.entry.role !== 'not')
      denyAfter(clause, at);
  }
}

/** "Not nut free", "not gluten or dairy free" and "kein nussfreies Produkt" deny nothing. */
export function reversesClaim(terms: readonly Term[], at: number): boolean {
  const role = terms[at]?.entry.role;
  if (role === 'no')
    return (
      terms[at + 2]?.entry.role === 'free' && terms[at + 2]?.gap === 'joined'
    );
  if (role !== 'not' || terms[at + 1]?.gap === 'hyphen') return false;
  let after = afterAmount(terms, at + 1) + 1;
  if (isConjunction(terms[after]) && terms[after - 1]?.entry.isFood) after += 2;
  return terms[after]?.entry.role === 'free';
}

/** Passes over the "100%" of "not 100% nut free", and the "zu 100%" that German has for it. */
function afterAmount(terms: readonly Term[], from: number): number {
  const at = terms[from]?.entry.role === 'with' ? from + 1 : from;
  return terms[at + 1]?.entry.role === 'unit' ? at + 2 : from;
}

export function deny(clause: Clause, term: Term): void {
  if (term.entry.isFood && !term.denied) clause.foods--;
  clause.denials++;
  term.denied = true;
}

/** The word that the "no" or "not" at `at` is said of: the "milk" of "not from milk". */
export function negatedBy(
  terms: readonly Term[],
  at: number,
): Term | undefined {
  const isLinked =
    terms[at]?.entry.role === 'not' && terms[at + 1]?.entry.role === 'of';
  return terms[at + (isLinked ? 2 : 1)];
}

function denyAfter(clause: Clause, at: number): void {
  const { terms } = clause;
  const term = negatedBy(terms, at);
  if (!term || term.gap === 'footnote') return;
  if (!term.entry.isFood && !isAmong(term.entry, '@origin, halal, kosher'))
    return;
  deny(clause, term);
  if (terms[at]?.entry.role === 'not') return;

  let next = at + 2;
  const form = terms[next];
  if (
    form?.entry.role === 'form' &&
    form.entry.traits.turns &&
    isAmong(term.entry, form.entry.traits.from)
  ) {
    deny(clause, form);
    next++;
  }
  const source = terms[next + 1];
  if (
    terms[next]?.entry.role === 'of' &&
    source &&
    isAmong(source.entry, term.entry.traits.from)
  ) {
    deny(clause, source);
    next += 2;
  }
  if (terms[next]?.entry.role === 'or' && !terms[next]?.sign)
    denyAfter(clause, next);
}

function denyBefore(clause: Clause, at: number): void {
  const { terms } = clause;
  const term = itemAt(terms, at - 1);
  const gap = terms[at]?.gap;
  if (!term || gap === 'footnote' || hidesAnotherFood(term)) return;
  if (isOnlyMostlyFree(clause, at)) return;
  // "Peanuts free phone" is an ingredient that ran into other print.
  if (
    gap !== 'hyphen' &&
    gap !== 'joined' &&
    terms[at + 1]?.entry.role === 'unknown'
  )
    return;
  deny(clause, term);
  // "Gluten and dairy free" is one claim, but "milk and sugar free syrup" lists milk.
  const partner = itemAt(terms, at - 3);
  const isWholeClause =
    at === 3 &&
    !terms
      .slice(at)
      .some(({ entry }) => entry.id !== '' && entry.role !== 'qualifier');
  const link = itemAt(terms, at - 2);
  // The hyphen of "gluten- und laktosefrei" stands for the same ending.
  if (
    partner &&
    link?.entry.role === 'and' &&
    (link.gap === 'hyphen' || (isWholeClause && clause.startsSentence))
  )
    deny(clause, partner);
}

/** "99% dairy free" admits to some dairy, but "99% gluten free oats" counts the oats. */
function isOnlyMostlyFree({ terms, foods }: Clause, at: number): boolean {
  return (
    foods === 1 &&
    (itemAt(terms, at - 1)?.entry.traits.is.length ?? 0) > 0 &&
    itemAt(terms, at - 2)?.sign === 'unit' &&
    parseFloat(itemAt(terms, at - 3)?.text ?? '') < 100
  );
}

/** "Milk fat free" may be fat-free milk. */
function hidesAnotherFood(term: Term): boolean {
  return term.rest.length > 0 && isRiskyWord(term.word);
}

function claimAt({ terms, denials }: Clause, name: string): number {
  if (denials === 0) return -1;
  return terms.findIndex((term) => term.denied && isAmong(term.entry, name));
}

/** Whether a "gluten-free" or the like is said of the term at `at`. */
export function isDeclaredFreeOf(
  name: string,
  clause: Clause,
  at: number,
): boolean {
  const { terms, children, parent } = clause;
  const claim = claimAt(clause, name);
  if (claim >= 0) {
    const between = terms.slice(Math.min(claim, at), Math.max(claim, at));
    const isOfNextFood =
      claim > at && terms.slice(claim + 1).some((term) => term.entry.isFood);
    return (
      !isOfNextFood &&
      !between.some(
        ({ entry }) =>
          entry.role === 'and' ||
          entry.role === 'or' ||
          (entry.role === 'with' && claim < at),
      )
    );
  }
  if (
    clause.foods <= 2 &&
    children.some((child) => child.foods === 0 && claimAt(child, name) >= 0)
  )
    return true;
  return (
    parent !== null && parent.depth < clause.depth && claimAt(parent, name) >= 0
  );
}
