import { createEntry, NUMBER, traitsOf, type Entry, type Role } from './entry';
import { FAMILIES } from './families';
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

let familyDefinitions: { all: Sense[]; international: Sense[] } | undefined;

function defineFamilies() {
  const all: Sense[] = [];
  const international: Sense[] = [];
  for (const group of FAMILIES.flat()) {
    const traits = traitsOf(group);
    for (const line of linesOf(group.entries)) {
      const sides = line.split('<');
      const names = namesOf(sides[0] ?? '');
      const english = names[0] ?? '';
      const entries = [
        createEntry(group.type, english, traits, sides[1]?.trim()),
      ];
      all.push({ english, entries, names });
      const shared = group.international
        ? names
        : names.filter((name) => E_NUMBER.test(name));
      if (shared.length > 0)
        international.push({ english, entries, names: shared });
    }
  }
  return { all, international };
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
  familyDefinitions ??= defineFamilies();
  return [
    ...(language.code === 'en' ? familyDefinitions.all : []),
    ...language.names.flatMap(linesOf).flatMap(defineTranslation),
  ];
}

/** Every name of a language. Where two are spelt alike, the later one holds. */
export function definitionsOf(language: Language): Sense[] {
  familyDefinitions ??= defineFamilies();
  return [
    { english: '', entries: [NUMBER], names: ROMAN_NUMERALS },
    defineRole('qualifier', language.qualifiers),
    ...(language.code === 'en' ? [] : familyDefinitions.international),
    ...ownDefinitions(language),
    ...Object.entries(language.wordings).map(([role, names]) =>
      defineRole(role as Role, names as string),
    ),
  ];
}
