import { remembered } from '../remembered';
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

/** The roles that a clause is asked about, each with its bit. */
export const ROLE = {
  and: 1 << 0,
  or: 1 << 1,
  with: 1 << 2,
  but: 1 << 3,
  no: 1 << 4,
  not: 1 << 5,
  free: 1 << 6,
  minor: 1 << 7,
  placeholder: 1 << 8,
  prose: 1 << 9,
  number: 1 << 10,
  unit: 1 << 11,
  class: 1 << 12,
  pantry: 1 << 13,
  origin: 1 << 14,
  part: 1 << 15,
  preparation: 1 << 16,
};
const ROLE_BITS: Partial<Record<Role, number>> = ROLE;

const FOOD_ROLES = new Set<Role>([
  ...SOURCE_TYPES,
  'pantry',
  'additive',
  'compound',
  'form',
  'lookalike',
  'class',
]);

export const traitsOf = remembered((group: Partial<Group>): Traits => {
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
});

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
