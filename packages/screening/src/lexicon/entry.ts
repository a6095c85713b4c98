import { SOURCE_TYPES, type EntryType, type Group } from './family';
import type { Kind } from './kinds';
import type { Wordings } from './language';

export type Punctuation =
  'comma' | 'semicolon' | 'colon' | 'stop' | 'ellipsis' | 'open' | 'close';

export type Role =
  | EntryType
  | Exclude<keyof Wordings, 'including'>
  | Punctuation
  | 'number'
  | 'unknown';

/** One meaning, shared by all of its names in every language. */
export interface Entry {
  id: string;
  role: Role;
  /** Its bit in a set of roles, if a clause is ever asked about that role. */
  roleBit: number;
  /** The name of what it is made of. */
  madeOf: string | null;
  /** Can be an ingredient by itself. */
  isFood: boolean;
  /** Has a kind, certain or guessed. */
  hasKinds: boolean;
  traits: Traits;
}

/** A group's settings with nothing left out, so that every entry has one shape. */
export interface Traits extends Required<
  Pick<Group, 'is' | 'usually' | 'may' | 'from'>
> {
  turns: Group['turns'];
  suits: Group['suits'];
  imitates: boolean;
  needsNoun: boolean;
}

const NOTED_ROLES = [
  'and',
  'or',
  'with',
  'but',
  'no',
  'not',
  'free',
  'minor',
  'placeholder',
  'prose',
  'number',
  'unit',
  'class',
  'pantry',
  'origin',
  'part',
  'preparation',
] as const;
export type NotedRole = (typeof NOTED_ROLES)[number];
export const ROLE_BITS: Partial<Record<Role, number>> = Object.fromEntries(
  NOTED_ROLES.map((role, at) => [role, 1 << at]),
);

export function rolesOf(...roles: NotedRole[]): number {
  return roles.reduce((set, role) => set | (ROLE_BITS[role] ?? 0), 0);
}

const FOOD_ROLES = new Set<Role>([
  ...SOURCE_TYPES,
  'pantry',
  'additive',
  'compound',
  'form',
  'lookalike',
  'class',
]);

export function traitsOf(group: Partial<Group>): Traits {
  const { is = [], usually = [], may = [], from = '', turns, suits } = group;
  return {
    is,
    usually,
    may,
    from,
    turns,
    suits,
    imitates: group.imitates ?? false,
    needsNoun: group.needsNoun ?? false,
  };
}

const NO_TRAITS = traitsOf({});

export function createEntry(
  role: Role,
  id = '',
  traits = NO_TRAITS,
  madeOf: string | null = null,
): Entry {
  const hasKinds =
    traits.is.length + traits.usually.length + traits.may.length > 0;
  return {
    id,
    role,
    roleBit: ROLE_BITS[role] ?? 0,
    madeOf,
    isFood: FOOD_ROLES.has(role) || (hasKinds && role !== 'qualifier'),
    hasKinds,
    traits,
  };
}

/** Every kind that it has or is guessed to have. */
export function kindsOf({ traits }: Entry): Kind[] {
  return [...traits.is, ...traits.usually, ...traits.may];
}

export const UNKNOWN = createEntry('unknown');
export const NUMBER = createEntry('number');
/** A connective like any other, except that what follows it is only some of the whole. */
export const INCLUDING = createEntry('with');
