import { remembered } from '../remembered';
import { createEntry, INCLUDING, NUMBER, type Entry, type Role } from './entry';
import { FAMILIES } from './families';
import type { Group } from './family';
import type { Language } from './language';
import { linesOf, namesOf } from './notation';

/** What some names mean. Its entries are made when it is first met. */
export interface Sense {
  english: string;
  entries: readonly Entry[] | null;
  names: readonly string[];
  /** The group that lists it. A translation has none, and means what its English does. */
  group: Group | null;
  madeOf: string | null;
}

/** Takes a name, and what it means. */
type Define = (name: string, sense: Sense) => void;

const E_NUMBER = /^e\d{3}/;
const ROMAN_NUMERALS = 'i, ii, iii, iv, v, vi';

export function createSense(
  english: string,
  names: readonly string[],
  entries: readonly Entry[] | null = null,
): Sense {
  return { english, entries, names, group: null, madeOf: null };
}

const defineGroup = remembered((group: Group) =>
  linesOf(group.entries).map((line) => {
    const arrow = line.indexOf('<');
    const names = namesOf(arrow < 0 ? line : line.slice(0, arrow));
    const sense = createSense(names[0] ?? '', names);
    sense.group = group;
    if (arrow >= 0) sense.madeOf = line.slice(arrow + 1);
    return sense;
  }),
);

function defineTranslation(line: string): Sense[] {
  const colon = line.indexOf(':');
  const names = namesOf(line.slice(colon + 1));
  return colon < 0
    ? names.map((name) => createSense(name, [name]))
    : [createSense(line.slice(0, colon).trim(), names)];
}

function defineEntry(entry: Entry, names: string): Sense {
  return createSense('', namesOf(names), [entry]);
}

/** The names that a language's own files give. */
export function ownDefinitions(language: Language): Sense[] {
  return ([] as Sense[]).concat(
    ...(language.code === 'en' ? FAMILIES.flat().map(defineGroup) : []),
    language.names.flatMap(linesOf).flatMap(defineTranslation),
  );
}

/** Latin names and E numbers, which every language shares. */
function defineInternational(define: Define): void {
  for (const group of FAMILIES.flat()) {
    if (!group.international && !/\be\d{3}/.test(group.entries)) continue;
    for (const sense of defineGroup(group)) {
      for (const name of sense.names)
        if (group.international || E_NUMBER.test(name)) define(name, sense);
    }
  }
}

/** Hands over every name of a language. Where two are spelt alike, the later one holds. */
export function defineNames(language: Language, define: Define): void {
  const defineAll = (sense: Sense) =>
    sense.names.forEach((name) => define(name, sense));
  const { including, ...wordings } = language.wordings;
  defineAll(defineEntry(NUMBER, ROMAN_NUMERALS));
  defineAll(defineEntry(createEntry('qualifier'), language.qualifiers));
  if (language.code !== 'en') defineInternational(define);
  ownDefinitions(language).forEach(defineAll);
  for (const [role, names] of Object.entries(wordings))
    defineAll(defineEntry(createEntry(role as Role), names));
  defineAll(defineEntry(INCLUDING, including));
}
