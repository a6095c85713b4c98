import { itemAt } from '../item-at';
import { ROLE } from '../lexicon/entry';
import type { Ingredient, LabelProblem, Span } from '../screening';
import { markHedgedClaims } from './claims/hedges';
import { markDenied, NEGATIONS } from './claims/negation';
import { vagueWarningsOf } from './claims/vague-warnings';
import { problemOf } from './gaps/problems';
import { markRemnant } from './gaps/remnants';
import { markFalseFriends } from './language/false-friends';
import { languagesOf } from './language/languages';
import { markLoneAdjectives } from './language/lone-adjectives';
import { readMilkedAnimals } from './language/milked-animals';
import { termsInLanguages } from './language/mixed-languages';
import { mentionsOf, type Mention } from './meaning/mentions';
import { linkAppositions } from './structure/appositions';
import { hasRole, isListed, type Clause } from './structure/clause';
import { outlineOf } from './structure/clause-tree';
import { assignZones } from './structure/zones';
import { spanOf, unreadSpansOf } from './wording';
import { readBareCodes } from './words/bare-codes';
import { tokenize } from './words/tokens';
import { readVitaminLetters } from './words/vitamin-letters';

export const MAX_LABEL_LENGTH = 20_000;
const MAX_BRACKET_DEPTH = 20;
const NOUNS = ROLE.origin | ROLE.part | ROLE.preparation;

/** What a label says, before any member's requirements are known. */
export interface LabelReading {
  text: string;
  ingredients: Ingredient[];
  /** The exact words that could not be read, in the list or in an allergen statement. */
  unread: Span[];
  /** The warnings that do not say which allergen they mean. */
  vagueWarnings: Span[];
  problem: LabelProblem | null;
  clauses: readonly Clause[];
  mentions: readonly Mention[];
}

export function readLabel(text: string): LabelReading {
  if (text.length > MAX_LABEL_LENGTH) return refusal(text, 'too_long');
  const tokens = tokenize(text);
  const languages = languagesOf(tokens);
  const terms = termsInLanguages(tokens, languages);
  markFalseFriends(terms);
  if (languages.some(({ head }) => head === 'first')) {
    readVitaminLetters(terms);
    readMilkedAnimals(terms);
    markLoneAdjectives(terms);
  }
  const { clauses, depth, roles, isBareList } = outlineOf(terms);
  if (depth > MAX_BRACKET_DEPTH) return refusal(text, 'too_deep');

  const hasNegation = (roles & NEGATIONS) !== 0;
  if (hasNegation) clauses.forEach(markDenied);
  const mayHaveZones = hasNegation || !isBareList;
  if (mayHaveZones) {
    markHedgedClaims(clauses);
    assignZones(clauses);
  }
  if (roles & ROLE.class) linkAppositions(clauses);

  const ingredients: Ingredient[] = [];
  const unread: Span[] = [];
  clauses.forEach((clause, at) => {
    if (isListed(clause)) {
      if (hasRole(clause, ROLE.number))
        readBareCodes(clause, itemAt(clauses, at - 1));
      if (clause.foods === 0)
        markRemnant(clause, itemAt(clauses, at - 1), clauses[at + 1]);
      if (isIngredient(clause)) ingredients.push(ingredientOf(clause, text));
    }
    if (hasUnreadWords(clause)) unread.push(...unreadSpansOf(clause));
  });
  return {
    text,
    ingredients,
    unread,
    vagueWarnings: mayHaveZones ? vagueWarningsOf(clauses, text) : [],
    problem: problemOf(clauses),
    clauses,
    mentions: mentionsOf(clauses),
  };
}

export function hasUnreadWords({ unknowns, zone }: Clause): boolean {
  return (
    unknowns > 0 && zone !== 'print' && zone !== 'aside' && zone !== 'denial'
  );
}

/** A percentage or a footnote is read, but is no ingredient. */
function isIngredient({ foods, unknowns, roles }: Clause): boolean {
  return foods + unknowns > 0 || (roles & NOUNS) !== 0;
}

function ingredientOf(clause: Clause, text: string): Ingredient {
  const { start, end } = spanOf(clause);
  return {
    text: text.slice(start, end),
    recognised: clause.unknowns === 0,
    start,
    end,
  };
}

function refusal(text: string, problem: LabelProblem): LabelReading {
  return {
    text,
    ingredients: [],
    unread: [],
    vagueWarnings: [],
    problem,
    clauses: [],
    mentions: [],
  };
}
