import { remembered } from '../remembered';
import {
  createEntry,
  INCLUDING,
  NUMBER,
  traitsOf,
  type Entry,
  type Role,
} from './entry';
import { FAMILIES } from './families';
import type { Group } from './family';
import type { Language } from './language';
import { linesOf, namesOf } from './notation';

/** What some names mean. A translation's entries are found from its English when it is first met. */
export interface Sense {
  english: string;
  entries: readonly Entry[] | null;
  names: readonly string[];
}

const E_NUMBER = /^e\d{3}/;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];

const defineGroup = remembered((group: Group) => {
  const traits = traitsOf(group);
  return linesOf(group.entries).map((line): Sense => {
    const arrow = line.indexOf('<');
    const names = namesOf(arrow < 0 ? line : line.slice(0, arrow));
    const madeOf = arrow < 0 ? null : line.slice(arrow + 1);
    const english = names[0] ?? '';
    return {
      english,
      entries: [createEntry(group.type, english, traits, madeOf)],
      names,
    };
  });
});

/** Latin names and E numbers, which every language shares. */
function defineInternational(group: Group): Sense[] {
  if (group.international) return defineGroup(group);
  if (!/\be\d{3}/.test(group.entries)) return [];
  return defineGroup(group).map(({ english, entries, names }) => ({
    english,
    entries,
    names: names.filter((name) => E_NUMBER.test(name)),
  }));
}

function defineTranslation(line: string): Sense[] {
  const colon = line.indexOf(':');
  const names = namesOf(line.slice(colon + 1));
  return colon < 0
    ? names.map((name) => ({ english: name, entries: null, names: [name] }))
    : [{ english: line.slice(0, colon).trim(), entries: null, names }];
}

function defineRole(role: Role, names: string): Sense {
  return { english: '', entries: [createEntry(role)], names: namesOf(names) };
}

/** The names that a language's own files give. */
export function ownDefinitions(language: Language): Sense[] {
  return [
    ...(language.code === 'en' ? FAMILIES.flat().flatMap(defineGroup) : []),
    ...language.names.flatMap(linesOf).flatMap(defineTranslation),
  ];
}

/** Every name of a language. Where two are spelt alike, the later one holds. */
export function definitionsOf(language: Language): Sense[] {
  const { including, ...wordings } = language.wordings;
  return [
    { english: '', entries: [NUMBER], names: ROMAN_NUMERALS },
    defineRole('qualifier', language.qualifiers),
    ...(language.code === 'en'
      ? []
      : FAMILIES.flat().flatMap(defineInternational)),
    ...ownDefinitions(language),
    ...Object.entries(wordings).map(([role, names]) =>
      defineRole(role as Role, names),
    ),
    { english: '', entries: [INCLUDING], names: namesOf(including) },
  ];
}
