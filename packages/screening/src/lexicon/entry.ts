import { SOURCE_TYPES, type EntryType, type Group } from './family';
import type { Kind } from './kinds';
import type { Wordings } from './language';

export type Punctuation =
  'comma' | 'semicolon' | 'colon' | 'stop' | 'ellipsis' | 'open' | 'close';

export type Role =
  EntryType | keyof Wordings | Punctuation | 'number' | 'unknown';

/** One meaning, shared by all of its names in every language. */
export interface Entry {
  id: string;
  role: Role;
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
