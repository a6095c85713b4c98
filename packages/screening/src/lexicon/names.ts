import type { Sense } from './definitions';
import {
  createEntry,
  NUMBER,
  traitsOf,
  UNKNOWN,
  type Entry,
  type Role,
} from './entry';
import { fold } from './fold';
import { english } from './languages/en';
import { namesOf } from './notation';
import { vocabularyOf, type Form, type Phrase, type Word } from './vocabulary';

export interface Match {
  sense: Sense;
  /** The index after the name's last word. */
  end: number;
}

interface Spelt {
  word: Word | null;
  sign?: string | null;
}

/**
 * The longest name of two or more words that starts at `at` and ends by `limit`. It may run past
 * a comma or a full stop, which the caller then has to allow or refuse.
 */
export function longestName(
  words: readonly Spelt[],
  at: number,
  limit: number,
): Match | null {
  return longestFrom(null, words, at, limit);
}

function longestFrom(
  phrase: Phrase | null,
  words: readonly Spelt[],
  from: number,
  limit: number,
): Match | null {
  if (from >= limit) return null;
  const sign = words[from]?.sign;
  const at =
    phrase !== null &&
    (sign === 'stop' || (sign === 'comma' && phrase.sense?.english === ''))
      ? from + 1
      : from;
  const word = at < limit ? (words[at]?.word ?? null) : null;
  if (word === null || (phrase !== null && !(phrase.nextBits & word.bits)))
    return null;
  let best: Match | null = null;
  for (let form: Form | null = word; form !== null; form = form.other) {
    const longer =
      phrase === null ? form.listed : phrase.next?.get(form.listed);
    if (longer === undefined) continue;
    let match =
      longer.nextBits === 0 ? null : longestFrom(longer, words, at + 1, limit);
    if (match === null && phrase !== null && longer.sense !== null)
      match = { sense: longer.sense, end: at + 1 };
    if (match !== null && (best === null || match.end > best.end)) best = match;
  }
  return best;
}

/** Reads plain English, as the word files write it. What it cannot read comes back as `UNKNOWN`. */
export function entriesNamed(wording: string): Entry[] {
  const vocabulary = vocabularyOf(english);
  const texts =
    fold(wording.toLowerCase())
      .replace(/['’]s\b/g, '')
      .match(/[a-z0-9]+|&/g) ?? [];
  const words = texts.map((text) => ({ word: vocabulary.find(text) }));
  const entries: Entry[] = [];
  for (let at = 0; at < words.length;) {
    const match = longestName(words, at, words.length);
    const sense = match?.sense ?? words[at]?.word?.sense;
    if (sense) entries.push(...entriesOf(sense));
    else entries.push(/^\d+$/.test(texts[at] ?? '') ? NUMBER : UNKNOWN);
    at = match?.end ?? at + 1;
  }
  return entries;
}

export function entriesOf(sense: Sense): readonly Entry[] {
  return (sense.entries ??= createEntries(sense));
}

function createEntries(sense: Sense): Entry[] {
  const { english, group, madeOf } = sense;
  if (group) return [createEntry(group.type, english, traitsOf(group), madeOf)];
  // A name that is defined by itself then stays unread.
  sense.entries = [UNKNOWN];
  return entriesNamed(english);
}

/** The entries that a word stands for alone. */
export function entriesOfWord(word: Word | null | undefined): readonly Entry[] {
  return word?.sense ? entriesOf(word.sense) : [];
}

/** Whether a word, standing alone, bears on any requirement. */
export function isRiskyWord(word: Word | null | undefined): boolean {
  return entriesOfWord(word).some((entry) => entry.hasKinds);
}

export function wordHasRole(
  word: Word | null | undefined,
  ...roles: Role[]
): boolean {
  return entriesOfWord(word).some((entry) => roles.includes(entry.role));
}

const entrySets = new Map<string, ReadonlySet<Entry | string>>();

/** Whether a list of English names and `@type`s takes in an entry. */
export function isAmong(entry: Entry, names: string): boolean {
  let set = entrySets.get(names);
  if (!set) {
    set = new Set(
      namesOf(names).flatMap<Entry | string>((name) => {
        if (name.startsWith('@')) return name.slice(1);
        const entries = entriesNamed(name);
        return entries.length === 1 && entries[0] !== UNKNOWN ? entries : [];
      }),
    );
    entrySets.set(names, set);
  }
  return set.has(entry.role) || set.has(entry);
}

const lineages = new Map<Entry, readonly Entry[]>();

/** An entry, then what it is made of: marzipan, almond. */
export function lineageOf(entry: Entry): readonly Entry[] {
  let lineage = lineages.get(entry);
  if (!lineage) {
    lineages.set(entry, []);
    lineage = [entry, ...entriesNamed(entry.madeOf ?? '').flatMap(lineageOf)];
    lineages.set(entry, lineage);
  }
  return lineage;
}
