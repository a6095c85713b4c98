import { itemAt } from '../../item-at';
import { ROLE } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, isOpenEnded, names, type Clause } from '../structure/clause';
import type { Term } from '../words/term';

/** What can do an additive's job: "maize thickener", but not "salt emulsifier". */
const AGENTS =
  '@additive, @form, @grain, @egg, @microbe, soy, sunflower, rosemary, celery, acerola, alcohol';
const DYES = `${AGENTS}, @origin, @fruit, @vegetable, @root, @herb, @seed, caramel`;
const EMULSIFIERS = '@additive, @egg, lecithin, soy, sunflower';
/** Unlike the "as" and "for" that share their role, these lead to something else. */
const ADDING_WORDS = /^(?:with|containing|avec|contenant|mit|con|met)$/;
const STAPLES = 'water, sugar, salt';

function isClass({ entry, denied }: Term): boolean {
  return entry.role === 'class' && !denied;
}

/** In "turmeric (spice and color)", the spice is one more job. */
function isSubstance({ entry, denied }: Term): boolean {
  return entry.isFood && !denied && !isAmong(entry, '@class, spice');
}

function holdsAgentOf(
  terms: readonly Term[],
  { entry: { id } }: Term,
): boolean {
  let agents = AGENTS;
  if (id === 'emulsifier') agents = EMULSIFIERS;
  else if (id.endsWith('color')) agents = DYES;
  return terms.some((term) => !term.denied && isAmong(term.entry, agents));
}

/** Whether the additive behind the class name at `at` is given: in its bracket, beside it, or as its parent. */
export function namesItsAdditive(
  clause: Clause,
  at: number,
  term: Term,
): boolean {
  if (isNamedInBracket(clause, at, term)) return true;
  const { terms } = clause;
  // Nothing before the "with" of "cherries with color" is the color.
  const added = terms.findLastIndex(
    ({ entry, text }, index) =>
      index < at && entry.role === 'with' && ADDING_WORDS.test(text),
  );
  if (added >= 0) return holdsAgentOf(terms.slice(added), term);
  return (
    (!isListedApart(clause, at) && holdsAgentOf(terms, term)) ||
    describesParent(clause, term)
  );
}

/** The pectin of "emulsifier and thickener (pectin)" is the thickener alone. */
function isNamedInBracket(
  clause: Clause,
  at: number,
  { entry }: Term,
): boolean {
  const { terms, children } = clause;
  if (children.length === 0) return false;
  // "Coloring (includes red 40)" is US wording, and a US label has to name its carmine.
  if (isOpenEnded(children) && entry.id !== 'color') return false;
  let needed = 1;
  if (hasRole(clause, ROLE.and))
    needed += terms.slice(at + 1).filter(isClass).length;
  for (const child of children) {
    if (child.opener || (child.foods === 1 && names(child, STAPLES))) continue;
    needed -= child.foods + child.unknowns;
    if (needed <= 0) return true;
  }
  return false;
}

/** "Starch and emulsifier", "emulsifier and starch". */
function isListedApart({ terms }: Clause, at: number): boolean {
  return at === 0
    ? terms[1]?.entry.role === 'and' && terms[2]?.entry.role !== 'class'
    : at === terms.length - 1 && itemAt(terms, at - 1)?.entry.role === 'and';
}

/** "Lecithin (emulsifier)", but not "apples (glazing agent)". */
function describesParent(clause: Clause, term: Term): boolean {
  const { parent, bracket } = clause;
  if (!parent || !holdsAgentOf(parent.terms, term)) return false;
  return (
    parent.children.length <= 3 &&
    parent.children.every(
      (child) => child.bracket !== bracket || !child.terms.some(isSubstance),
    )
  );
}
