import type { Ingredient, LabelProblem, Span } from '../screening';
import { readBareCodes } from './bare-codes';
import { hasRole, type Clause } from './clause';
import { clausesOf, surveyBrackets } from './clause-tree';
import { languagesOf, termsInLanguages } from './languages';
import { mentionsOf, type Mention } from './mentions';
import { markDenied } from './negation';
import { problemOf } from './problems';
import { tokenize } from './tokens';
import { spanOf, unreadSpansOf } from './wording';
import { assignZones } from './zones';

export const MAX_LABEL_LENGTH = 20_000;
const MAX_BRACKET_DEPTH = 20;

/** What a label says, before any member's requirements are known. */
export interface LabelReading {
  text: string;
  ingredients: Ingredient[];
  /** The exact words that could not be read, in the list or in an allergen statement. */
  unread: Span[];
  problem: LabelProblem | null;
  clauses: readonly Clause[];
  mentions: readonly Mention[];
}

export function readLabel(text: string): LabelReading {
  if (text.length > MAX_LABEL_LENGTH) return refusal(text, 'too_long');
  const tokens = tokenize(text);
  const terms = termsInLanguages(tokens, languagesOf(tokens));
  const brackets = surveyBrackets(terms);
  if (brackets.depth > MAX_BRACKET_DEPTH) return refusal(text, 'too_deep');

  const clauses = clausesOf(terms, brackets.unclosed);
  clauses.forEach(markDenied);
  assignZones(clauses);
  const list = clauses.filter(
    ({ zone }) => zone === 'list' || zone === 'optional',
  );
  for (const clause of list)
    if (hasRole(clause, 'number')) readBareCodes(clause);

  return {
    text,
    ingredients: list.filter(isIngredient).map((clause) => {
      const { start, end } = spanOf(clause);
      return {
        text: text.slice(start, end),
        recognised: clause.unknowns === 0,
        start,
        end,
      };
    }),
    unread: clauses.filter(hasUnreadWords).flatMap(unreadSpansOf),
    problem: problemOf(clauses, list),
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
function isIngredient(clause: Clause): boolean {
  return (
    clause.foods + clause.unknowns > 0 ||
    clause.terms.some(
      ({ entry }) =>
        entry.role === 'origin' ||
        entry.role === 'part' ||
        entry.role === 'preparation',
    )
  );
}

function refusal(text: string, problem: LabelProblem): LabelReading {
  return {
    text,
    ingredients: [],
    unread: [],
    problem,
    clauses: [],
    mentions: [],
  };
}
