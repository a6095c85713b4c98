import { itemAt } from '../../item-at';
import { ROLE } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, names, type Clause } from '../structure/clause';
import type { Term } from '../words/term';

const CROPS = '@fruit, @vegetable, @nut, @pulse, @herb, @seed';
const KEEPING_COLOR =
  'protect, preserve, maintain, retain, promote, stabilize, prevent, vary';

/** Whether the words round a term show that it has its other, harmless meaning. */
export function isHarmlessHomonym(
  clause: Clause,
  at: number,
  { entry }: Term,
): boolean {
  if (entry.id === 'caramel') return isColor(clause);
  if (entry.id === 'color')
    return clause.terms.length > 1 && isNoCarmine(clause);
  if (entry.id === 'fat') return isFatContent(clause, at);
  if (entry.id === 'turkey') return isCountry(clause, at);
  return entry.role === 'meat' && namesDairyAnimals(clause);
}

/** "Color (caramel, annatto)", "color: caramel". */
function isColor(clause: Clause): boolean {
  const { parent, depth, foods } = clause;
  return (
    parent !== null &&
    (parent.depth < depth || parent.children[0] === clause) &&
    foods === 1 &&
    names(parent, 'color, natural color')
  );
}

/** "To protect color" adds none, and an "artificial color" comes from no animal. */
function isNoCarmine(clause: Clause): boolean {
  return (
    names(clause, KEEPING_COLOR) ||
    (names(clause, 'artificial') && !names(clause, 'natural'))
  );
}

/** "Product of Turkey", "hazelnuts (Turkey)", "figs from Turkey". */
function isCountry(clause: Clause, at: number): boolean {
  const { terms, parent, opener, foods } = clause;
  if (terms[at]?.text !== 'turkey' || at < terms.length - 1) return false;
  if (opener === 'print' || opener === 'maker') return true;
  if (itemAt(terms, at - 1)?.entry.role === 'of' && names(clause, CROPS))
    return foods === 2;
  return (
    foods === 1 &&
    parent?.foods === 1 &&
    names(parent, CROPS) &&
    parent.children.every((child) => child === clause || child.foods === 0)
  );
}

/** "Milk (sheep, goat)". */
function namesDairyAnimals({ parent }: Clause): boolean {
  return (
    parent !== null &&
    parent.children.length <= 3 &&
    names(parent, 'milk, cheese, @dairy') &&
    parent.children.every(({ terms }) =>
      terms.every(
        ({ entry }) =>
          !entry.isFood || isAmong(entry, 'goat, sheep, buffalo, milk'),
      ),
    )
  );
}

/** "Crème à 30% de matière grasse", "cream (30% fat)". */
function isFatContent(clause: Clause, at: number): boolean {
  const { terms, parent, foods } = clause;
  const amount = itemAt(
    terms,
    itemAt(terms, at - 1)?.entry.role === 'of' ? at - 2 : at - 1,
  );
  const food = foods === 1 && parent?.children.length === 1 ? parent : clause;
  return (
    amount?.entry.role === 'unit' &&
    at === terms.length - 1 &&
    names(food, 'milk, cream, cheese, yogurt, fromage frais, quark, @dairy') &&
    !hasRole(clause, ROLE.and)
  );
}
