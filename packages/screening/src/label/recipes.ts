import { namesAllergen } from '../lexicon/effects';
import type { Clause } from './clauses';
import type { Term } from './terms';

function isBaseFood({ entry }: Term): boolean {
  return entry.isFood && entry.role !== 'additive' && entry.role !== 'class';
}

/** "Chocolate (milk, soy)" calls out allergens, and says nothing of what else is in it. */
function isCallOut({ terms }: Clause): boolean {
  const foods = terms.filter((term) => term.entry.isFood);
  return (
    foods.every((term) => namesAllergen(term.entry)) &&
    !(
      foods.length > 1 &&
      foods.some(
        (term) => term.entry.id === 'flour' || term.entry.id === 'semolina',
      )
    )
  );
}

/** Whether a compound's bracket lists what it is made of, so that no guess is needed. */
export function hasSubList({ children }: Clause): boolean {
  if (children.length === 0) return false;
  const parts = children.filter(
    (child) => child.zone === 'list' && child.foods + child.unknowns > 0,
  );
  const first = parts[0];
  if (!first || first.terms[0]?.entry.role === 'with') return false;
  const count =
    parts.length +
    (first.foods > 1 && first.terms.some((term) => term.entry.role === 'and')
      ? 1
      : 0);
  return (
    count >= (first.opener === 'contains' ? 3 : 2) &&
    (parts.some((part) => part.terms.some(isBaseFood) && !isCallOut(part)) ||
      (count > 2 && first.terms.some(isBaseFood) && !parts.every(isCallOut)))
  );
}

/** Whether the additive behind a class name is given: beside it, in its bracket, or as its parent. */
export function namesItsAdditive({ terms, children, parent }: Clause): boolean {
  const isNamed = (term: Term) =>
    term.entry.isFood && term.entry.role !== 'class' && !term.denied;
  const isListed = terms.some(
    ({ entry }, at) =>
      entry.role === 'and' &&
      terms[at + 1]?.entry.role === 'class' &&
      at + 2 === terms.length,
  );
  return (
    (terms.some(isNamed) && !isListed) ||
    children.some(
      (child) => child.foods + child.unknowns > 0 && !child.opener,
    ) ||
    (parent !== null &&
      parent.foods > 0 &&
      parent.children.length <= 2 &&
      parent.children.every((child) => !child.terms.some(isNamed)))
  );
}
