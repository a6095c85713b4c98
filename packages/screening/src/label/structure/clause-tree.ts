import type { Punctuation, Role } from '../../lexicon/entry';
import type { Term } from '../words/term';
import { OPENERS, type Clause, type Opener } from './clause';

interface Level {
  bracket: number;
  bracketParent: Clause | null;
  colonParent: Clause | null;
  last: Clause | null;
}

/** Rules look about within a clause, so a bound on its length keeps reading time linear. */
const LONGEST_CLAUSE = 60;

const openers: ReadonlySet<Role> = new Set(OPENERS);

function isOpener(role: Role): role is Opener {
  return openers.has(role);
}

/** A label's clauses, with what lets a step pass over a label that it has no work in. */
interface Outline {
  clauses: Clause[];
  /** The deepest nesting of brackets. */
  depth: number;
  /** The roles of all its terms. */
  roles: number;
  /** It is one sentence, with no opening wording. */
  isBareList: boolean;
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
export function outlineOf(terms: readonly Term[]): Outline {
  const hoped = treeOf(terms, new Set());
  const unclosed = hoped.openBrackets();
  // Only the text's end shows that a bracket never closes, and that changes what follows it.
  const tree = unclosed.length === 0 ? hoped : treeOf(terms, new Set(unclosed));
  const { clauses, roles, isBareList } = tree;
  return { clauses, depth: hoped.depth, roles, isBareList };
}

function treeOf(
  terms: readonly Term[],
  unclosed: ReadonlySet<number>,
): ClauseTree {
  const tree = new ClauseTree();
  terms.forEach((term, at) => {
    const { id, role } = term.entry;
    const { sign } = term;
    if (sign !== null && sign !== 'or' && sign !== 'unit') {
      // What stood before an opening ellipsis was lost, like the rest of an unclosed bracket.
      if (at === 0 && sign === 'ellipsis') tree.openBracket(term, false);
      tree.punctuate(sign);
      if (sign === 'open') tree.openBracket(term, !unclosed.has(term.start));
      else if (sign === 'close') tree.closeBracket();
    } else if (
      id === '' &&
      isOpener(role) &&
      (role !== 'heading' || isHeading(terms, at))
    ) {
      tree.addOpener(term, role);
    } else {
      tree.add(term);
    }
  });
  return tree;
}

/** A line of other print does not run on into the next, where the list may resume. */
function endsBefore({ gap, entry }: Term, { terms, opener }: Clause): boolean {
  if (terms.length >= LONGEST_CLAUSE) return true;
  if (gap === 'space' || terms.length === 0) return false;
  const isPrint =
    opener === 'nutrition' || opener === 'maker' || opener === 'print';
  return (
    gap === 'break' ||
    (gap === 'wrap' &&
      isPrint &&
      entry.id !== '' &&
      terms.at(-1)?.entry.role !== 'with')
  );
}

class ClauseTree {
  readonly clauses: Clause[] = [];
  depth = 0;
  roles = 0;
  isBareList = true;
  private readonly outer: Level[] = [];
  private level: Level = {
    bracket: -1,
    bracketParent: null,
    colonParent: null,
    last: null,
  };
  private current: Clause | null = null;
  private latest: Clause | null = null;
  private startsSentence = true;
  /** A heading or an opening bracket has shown that the text does not start in mid-list. */
  private hasStarted = false;

  add(term: Term): void {
    if (this.current !== null && endsBefore(term, this.current)) {
      this.current.endedBy = 'break';
      this.current = null;
    }
    const clause = (this.current ??= this.begin(term, null));
    // A first push would reserve room for many terms, and most clauses have one.
    if (clause.terms.length === 0) clause.terms = [term];
    else clause.terms.push(term);
    const { role, roleBit, isFood, hasKinds } = term.entry;
    clause.roles |= roleBit;
    this.roles |= roleBit;
    clause.matters ||= hasKinds || role === 'form';
    if (isFood) clause.foods++;
    else if (role === 'unknown') clause.unknowns++;
  }

  addOpener(term: Term, opener: Opener): void {
    if (this.current) this.current.endedBy = 'opener';
    if (term.gap === 'break') this.startsSentence = true;
    if (opener === 'heading') this.hasStarted = true;
    this.level.colonParent = null;
    this.current = this.begin(term, opener);
  }

  punctuate(sign: Punctuation): void {
    const { latest, level } = this;
    if (sign === 'colon' && this.current?.terms.length === 0) return;
    // After a bracket, the next sign is the one that tells how the list goes on.
    if (
      latest &&
      (this.current || latest.endedBy === 'close' || sign === 'ellipsis')
    ) {
      latest.endedBy = sign;
    }
    this.current = null;
    if (sign === 'comma') this.startsSentence = false;
    else if (sign === 'stop' || sign === 'ellipsis') this.startsSentence = true;
    if (sign === 'colon' || sign === 'semicolon' || sign === 'stop') {
      level.colonParent =
        sign === 'colon' && level.last?.foods ? level.last : null;
    }
  }

  openBracket(term: Term, isEverClosed: boolean): void {
    const { level } = this;
    if (!isEverClosed) {
      level.colonParent = null;
      (level.last ?? this.begin(term, null)).isUnbalanced = true;
      return;
    }
    this.depth = Math.max(this.depth, this.outer.push(level));
    this.level = {
      bracket: term.start,
      bracketParent: this.startsSentence ? null : level.last,
      colonParent: null,
      last: null,
    };
    this.hasStarted = true;
  }

  closeBracket(): void {
    const { latest } = this;
    const isItemNumber = latest?.terms.at(-1)?.entry.role === 'number';
    if (latest?.foods && !this.hasStarted && !isItemNumber)
      latest.isUnbalanced = true;
    this.level = this.outer.pop() ?? this.level;
  }

  /** Where each bracket that is still open starts. */
  openBrackets(): number[] {
    return [...this.outer, this.level].slice(1).map(({ bracket }) => bracket);
  }

  private begin({ start, gap }: Term, opener: Opener | null): Clause {
    const { level } = this;
    const clause: Clause = {
      start,
      terms: [],
      opener,
      startsSentence: this.startsSentence,
      startsLine: gap === 'wrap' || gap === 'break',
      endedBy: 'end',
      depth: this.outer.length,
      bracket: level.bracket,
      parent: level.colonParent ?? level.bracketParent,
      children: [],
      isUnbalanced: false,
      roles: 0,
      matters: false,
      foods: 0,
      unknowns: 0,
      denials: 0,
      zone: 'list',
    };
    if (opener !== null || (this.startsSentence && this.latest !== null))
      this.isBareList = false;
    clause.parent?.children.push(clause);
    this.clauses.push(clause);
    level.last = this.latest = clause;
    this.startsSentence = false;
    return clause;
  }
}
