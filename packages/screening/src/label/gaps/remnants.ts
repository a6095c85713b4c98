import { ROLE, UNKNOWN } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import { hasRole, names, type Clause } from '../structure/clause';

const DAIRY = '@dairy, milk, cream, butter, cheese, yogurt';
/** Words that are mostly said of animal foods, with all the foods that they are said of. */
const TREATMENTS = [
  {
    words: 'pasteurized, unpasteurized, cultured, churned',
    foods: `${DAIRY}, @egg, @fruit, @nut, @microbe, juice, honey`,
  },
  {
    words: 'unsalted, salted, cured, uncured, smoked',
    foods: `${DAIRY}, @meat, @seafood, @nut, @seed, nut, peanut, paprika, tofu`,
  },
];

/** Known words can add up to no ingredient: "proprietary blend", "E G G", "other". Those count as unread. */
export function markRemnant(
  clause: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): void {
  const { terms, parent, children, opener, endedBy } = clause;
  if (
    (opener && opener !== 'heading') ||
    children.length > 0 ||
    endedBy === 'colon' ||
    endedBy === 'opener'
  )
    return;
  if (
    lacksAnimalFood(clause, previous, next) ||
    (!parent && isRemnant(clause, previous, next))
  ) {
    for (const term of terms) term.entry = UNKNOWN;
    clause.unknowns = terms.length;
  }
}

/** "Rice, unsalted, salt" has lost its butter. "Milk, pasteurized" and "cured, sliced ham" have lost nothing. */
function lacksAnimalFood(
  clause: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const { terms, parent, endedBy } = clause;
  if (previous?.endedBy !== 'comma' || previous.foods === 0) return false;
  // In other languages it can be a noun: "fumée" is smoke.
  const isAdjective = terms.every(
    ({ entry, language }) =>
      language.code === 'en' && isAmong(entry, '@qualifier, @article'),
  );
  if (!isAdjective) return false;
  const sharesNoun =
    endedBy === 'comma' && next?.terms[0]?.entry.role === 'qualifier';
  const food = previous.depth > clause.depth ? previous.parent : previous;
  const neighbours = [food, parent, sharesNoun ? next : null];
  return TREATMENTS.some(
    ({ words, foods }) =>
      names(clause, words) && !neighbours.some((one) => names(one, foods)),
  );
}

function isRemnant(
  clause: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const { terms, endedBy } = clause;
  const lacksFood =
    hasRole(clause, ROLE.preparation) &&
    // A stray comma: "purée, de fraises".
    next?.terms[0]?.entry.role !== 'of' &&
    terms.every(
      ({ entry }) => entry.role === 'preparation' || entry.role === 'qualifier',
    );
  const isSpacedOut =
    terms.every(({ text }) => /^[a-z]$/.test(text)) &&
    terms.reduce((letters, { rest }) => letters + 1 + rest.length, 0) > 2;
  const isStrayWord =
    terms.length === 1 &&
    previous?.endedBy === 'comma' &&
    endedBy === 'comma' &&
    terms[0]?.sense?.english === '' &&
    terms[0].language.code === 'en';
  // "E 471 g" is an additive or an amount of vitamin E.
  const isCodeOrAmount =
    terms[0]?.text === 'e' &&
    terms[1]?.text.length === 3 &&
    terms[2]?.text === 'g';
  return (
    lacksFood ||
    isSpacedOut ||
    isStrayWord ||
    isCodeOrAmount ||
    isLoneAdjective(clause, previous, next)
  );
}

/**
 * "Minced, onion" and "rice, white, salt" have lost a noun. "Onion, minced" has it before, and
 * "red, green and yellow peppers" after.
 */
function isLoneAdjective(
  { startsSentence, endedBy, terms }: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): boolean {
  const isAdjective =
    terms.length > 0 &&
    terms.every(
      ({ entry, gap, language }) =>
        entry.role === 'qualifier' &&
        !entry.hasKinds &&
        entry.id.length > 2 &&
        gap !== 'footnote' &&
        !language.compounding,
    );
  if (!isAdjective) return false;
  const precedesFood =
    endedBy === 'comma' && next?.terms[0]?.entry.isFood === true;
  if (startsSentence) return precedesFood && terms[0]?.language.code === 'en';
  const sort = terms.find(({ entry }) => entry.traits.needsNoun)?.entry.traits;
  const sharesNoun =
    endedBy === 'comma' && next?.terms[0]?.entry.traits === sort;
  return (
    sort !== undefined &&
    !sharesNoun &&
    previous?.endedBy === 'comma' &&
    previous.foods > 0
  );
}
