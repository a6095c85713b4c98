import { remembered } from '../remembered';
import { defineNames, type Sense } from './definitions';
import type { Entry } from './entry';
import { fold } from './fold';
import type { Language } from './language';
import { namesOf } from './notation';

/** A step of the trie of names: what the words so far mean, and the words that can follow. */
export interface Phrase {
  sense: Sense | null;
  next: Map<Phrase, Phrase> | null;
  /** For a word that some name has after its first, one of thirty bits. Otherwise zero. */
  bit: number;
  /** The bits of the words that can follow. Most neighbours are ruled out by these alone. */
  nextBits: number;
}

/** A listed word that a spelling stands for, and a chain of any others: "pâtes", then "pâte". */
export interface Form {
  listed: Phrase;
  other: Form | null;
}

/** A word as a label spells it. */
export interface Word extends Form {
  text: string;

  /** What it means when it stands alone. */
  sense: Sense | null;
  /** The entry of that sense, once it is known to have just the one. */
  entry: Entry | null;
  /** Those of all its forms. */
  bits: number;
  nextBits: number;
}

const NOTATION = /[/?&'’-]/;
const WORD_BREAK = /['’]s\b|[\s'’-]+/;

const SHORTEST_INFLECTED = 4;

/** One language's words, and the names that they make. */
export class Vocabulary {
  readonly language: Language;
  /** The words that names are written with, each as the phrase that starts with it. */
  readonly listed = new Map<string, Phrase>();
  /** Their spellings and inflections, filled in as they are met. There are only so many. */
  private readonly words = new Map<string, Word>();
  /** By the code of their last letter. */
  private readonly endings = new Map<number, Language['endings']>();
  private readonly keepsAccents: ReadonlySet<string>;
  private readonly respellings: Map<string, string>;
  private readonly respellable: RegExp | null;

  constructor(language: Language) {
    this.language = language;
    for (const rule of language.endings) {
      const last = rule[0].charCodeAt(rule[0].length - 1);
      this.endings.set(last, [...(this.endings.get(last) ?? []), rule]);
    }
    this.keepsAccents = new Set(language.keepsAccents);
    this.respellings = new Map(language.respellings);
    this.respellable =
      this.respellings.size > 0
        ? new RegExp([...this.respellings.keys()].join('|'), 'g')
        : null;
    this.listed.set('&', this.intern(namesOf(language.wordings.and)[0] ?? '&'));
    defineNames(language, (name, sense) => this.define(name, sense));
  }

  /** Finds a word as it is listed, inflected or respelt. */
  find(text: string): Word | null {
    const known = this.words.get(text);
    if (known !== undefined) return known;
    let word: Word | null = null;
    for (const stem of this.stemsOf(text)) {
      const listed = this.listed.get(stem);
      if (listed) word = word ? withForm(word, listed) : wordOf(text, listed);
    }
    if (word) this.words.set(text, word);
    return word;
  }

  /** The same, but by its accents where they count. */
  findAccented(text: string, accented: string): Word | null {
    return this.find(
      accented !== text && this.keepsAccents.has(accented) ? accented : text,
    );
  }

  /** A word in its usual spelling, then without each ending that it has. */
  stemsOf(text: string): string[] {
    const respelt = this.respell(text);
    const stems = [respelt];
    if (text.length < SHORTEST_INFLECTED) return stems;
    for (const rule of this.endings.get(
      respelt.charCodeAt(respelt.length - 1),
    ) ?? []) {
      const length = respelt.length - rule[0].length;
      if (length > 1 && respelt.endsWith(rule[0])) {
        stems.push(respelt.slice(0, length) + rule[1]);
      }
    }
    return stems;
  }

  respell(text: string): string {
    if (!this.respellable || !this.respellable.test(text)) return text;
    return text.replace(
      this.respellable,
      (letters) => this.respellings.get(letters) ?? letters,
    );
  }

  private intern(spelling: string): Phrase {
    const known = this.listed.get(spelling);
    if (known) return known;
    const text = this.keepsAccents.has(spelling)
      ? spelling
      : this.respell(fold(spelling));
    const word = (text !== spelling && this.listed.get(text)) || createPhrase();
    this.listed.set(text, word);
    return word;
  }

  private define(name: string, sense: Sense): void {
    if (!NOTATION.test(name)) {
      let phrase: Phrase | null = null;
      let start = 0;
      for (let end; (end = name.indexOf(' ', start)) > 0; start = end + 1)
        phrase = extend(phrase, this.intern(name.slice(start, end)));
      extend(phrase, this.intern(name.slice(start))).sense = sense;
      return;
    }
    let ends: (Phrase | null)[] = [null];
    for (const slot of name.replace('&', ' & ').split(WORD_BREAK)) {
      if (slot === '') continue;
      const isOptional = slot.endsWith('?');
      const reached = isOptional ? ends.slice() : [];
      for (const choice of (isOptional ? slot.slice(0, -1) : slot).split('/')) {
        const word = this.intern(choice);
        for (const end of ends) reached.push(extend(end, word));
      }
      ends = reached;
    }
    for (const end of ends) if (end) end.sense = sense;
  }
}

let followers = 0;

function createPhrase(): Phrase {
  return { sense: null, next: null, bit: 0, nextBits: 0 };
}

function wordOf(text: string, listed: Phrase): Word {
  const { sense, bit, nextBits } = listed;
  return { entry: null, sense, bits: bit, nextBits, listed, other: null, text };
}

function withForm(word: Word, listed: Phrase): Word {
  let last: Form = word;
  while (last.other) last = last.other;
  last.other = { listed, other: null };
  word.sense ??= listed.sense;
  word.bits |= listed.bit;
  word.nextBits |= listed.nextBits;
  return word;
}

function extend(phrase: Phrase | null, word: Phrase): Phrase {
  if (!phrase) return word;
  word.bit ||= 1 << (followers++ % 30);
  phrase.nextBits |= word.bit;
  phrase.next ??= new Map();
  let longer = phrase.next.get(word);
  if (!longer) {
    longer = createPhrase();
    phrase.next.set(word, longer);
  }
  return longer;
}

/** Builds a language's vocabulary the first time that a label needs it. */
export const vocabularyOf = remembered(
  (language: Language) => new Vocabulary(language),
);
