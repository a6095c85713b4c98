import { INCLUDING, type Punctuation } from '../../lexicon/entry';
import { isAmong } from '../../lexicon/names';
import type { Term } from '../words/term';

export const OPENERS = [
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
  startsLine: boolean;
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
  /** Its terms' roles, one bit each. */
  roles: number;
  /** One of its terms has a kind, or can change another's. */
  matters: boolean;
  foods: number;
  unknowns: number;
  denials: number;
  zone: Zone;
}

/** Whether one of its terms has a role, given as its bit in `ROLE`. */
export function hasRole({ roles }: Clause, role: number): boolean {
  return (roles & role) !== 0;
}

/** Whether it holds any of a list of English names and `@type`s. */
export function names(clause: Clause | null, entries: string): boolean {
  return clause?.terms.some(({ entry }) => isAmong(entry, entries)) ?? false;
}

export function isListed({ zone }: Clause): boolean {
  return zone === 'list' || zone === 'optional';
}

/** Whether an "including" or the like comes before their first food, or ends them. */
export function isOpenEnded(clauses: readonly Clause[]): boolean {
  if (clauses.at(-1)?.terms.at(-1)?.entry === INCLUDING) return true;
  for (const { terms } of clauses) {
    for (const { entry } of terms)
      if (entry.isFood || entry.role === 'origin' || entry === INCLUDING)
        return entry === INCLUDING;
  }
  return false;
}
