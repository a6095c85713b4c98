import type { Punctuation, Role } from '../lexicon/entry';
import type { Term } from './terms';

const OPENERS = [
  'heading',
  'contains',
  'mayContain',
  'traces',
  'warning',
  'freeFrom',
  'nutrition',
  'maker',
  'serving',
  'print',
] as const;
export type Opener = (typeof OPENERS)[number];

/** What part of the label a clause belongs to. */
export type Zone =
  | 'list'
  /** Ingredients that the maker may or may not have used. */
  | 'optional'
  | 'statement'
  | 'traces'
  | 'denial'
  /** Print in which a food word is worth a doubt. */
  | 'print'
  /** Print whose food words are places, brands or serving ideas. */
  | 'aside';

/** The words between two signs. In a list, that is one ingredient. */
export interface Clause {
  /** Where it starts in the text, with its opening wording. */
  start: number;
  terms: Term[];
  /** The wording that it starts with, which is not among its terms. */
  opener: Opener | null;
  startsSentence: boolean;
  endedBy: Punctuation | 'break' | 'opener' | 'end';
  /** How many brackets are open round it. */
  depth: number;
  /** Where the innermost of them opens. */
  bracket: number;
  /** The clause whose bracket or colon it follows. */
  parent: Clause | null;
  children: Clause[];
  /** A bracket that opens after it never closes, or one that never opened closes. */
  isUnbalanced: boolean;
  foods: number;
  unknowns: number;
  zone: Zone;
}

interface Level {
  bracket: number;
  bracketParent: Clause | null;
  colonParent: Clause | null;
  last: Clause | null;
}

const openers: ReadonlySet<Role> = new Set(OPENERS);

function isOpener(role: Role): role is Opener {
  return openers.has(role);
}

/** The deepest nesting of brackets, and those that never close. */
export function surveyBrackets(terms: readonly Term[]): {
  depth: number;
  unclosed: Term[];
} {
  const unclosed: Term[] = [];
  let depth = 0;
  for (const term of terms) {
    if (term.entry.role === 'open')
      depth = Math.max(depth, unclosed.push(term));
    else if (term.entry.role === 'close') unclosed.pop();
  }
  return { depth, unclosed };
}

/** "Ingredients" is a heading before a colon or a list, and not in "imported ingredients". */
function isHeading(terms: readonly Term[], at: number): boolean {
  if (at === 0) return true;
  for (const next of terms.slice(at + 1, at + 5)) {
    const { role, isFood } = next.entry;
    if (role === 'colon' || isFood) return true;
    if (
      role !== 'qualifier' &&
      role !== 'number' &&
      role !== 'unit' &&
      role !== 'semicolon'
    )
      return false;
  }
  return false;
}

/** Groups terms into clauses, in the label's order, each linked to the one that it details. */
export function clausesOf(
  terms: readonly Term[],
  unclosed: readonly Term[],
): Clause[] {
  const clauses: Clause[] = [];
  const outer: Level[] = [];
  let level: Level = {
    bracket: -1,
    bracketParent: null,
    colonParent: null,
    last: null,
  };
  let current: Clause | null = null;
  let startsSentence = true;
  let hasOpened = false;

  const begin = ({ start }: Term, opener: Opener | null = null): Clause => {
    if (opener) level.colonParent = null;
    const parent = level.colonParent ?? level.bracketParent;
    const clause: Clause = {
      start,
      terms: [],
      opener,
      startsSentence,
      endedBy: 'end',
      depth: outer.length,
      bracket: level.bracket,
      parent,
      children: [],
      isUnbalanced: false,
      foods: 0,
      unknowns: 0,
      zone: 'list',
    };
    parent?.children.push(clause);
    clauses.push(clause);
    level.last = clause;
    startsSentence = false;
    return clause;
  };

  const punctuate = (sign: Punctuation, term: Term) => {
    const latest = clauses.at(-1);
    // After a bracket, the next sign is the one that tells how the list goes on.
    if (
      latest &&
      (current || latest.endedBy === 'close' || sign === 'ellipsis')
    )
      latest.endedBy = sign;
    current = null;
    startsSentence =
      sign === 'stop' ||
      sign === 'ellipsis' ||
      (startsSentence && sign !== 'comma');

    if (sign === 'open' && unclosed.includes(term)) {
      level.colonParent = null;
      (level.last ?? begin(term)).isUnbalanced = true;
    } else if (sign === 'open') {
      outer.push(level);
      level = {
        bracket: term.start,
        bracketParent: startsSentence ? null : level.last,
        colonParent: null,
        last: null,
      };
      hasOpened = true;
    } else if (sign === 'close') {
      if (latest && !hasOpened && latest.foods > 0) latest.isUnbalanced = true;
      level = outer.pop() ?? level;
    } else if (sign !== 'comma') {
      level.colonParent =
        sign === 'colon' && level.last?.foods ? level.last : null;
    }
  };

  terms.forEach((term, at) => {
    const { role, isFood } = term.entry;
    if (term.token.sign && role !== 'or' && role !== 'unit') {
      punctuate(role as Punctuation, term);
    } else if (
      !isFood &&
      isOpener(role) &&
      (role !== 'heading' || isHeading(terms, at))
    ) {
      if (current) current.endedBy = 'opener';
      if (term.gap === 'break') startsSentence = true;
      if (role === 'heading') hasOpened = true;
      current = begin(term, role);
    } else {
      if (current && term.gap === 'break' && current.terms.length > 0) {
        current.endedBy = 'break';
        current = null;
      }
      current ??= begin(term);
      current.terms.push(term);
      if (isFood) current.foods++;
      else if (role === 'unknown') current.unknowns++;
    }
  });
  return clauses;
}

export function hasRole(clause: Clause, role: Role): boolean {
  return clause.terms.some((term) => term.entry.role === role);
}
