import { definitionsOf, type Sense } from './definitions';
import { fold } from './fold';
import type { Language } from './language';
import { namesOf } from './notation';

/** A step of the trie of names: what the words so far mean, and the words that can follow. */
export interface Phrase {
  sense: Sense | null;
  next: Map<Word, Phrase> | null;
}

/** A word is also the phrase that starts with it. */
export interface Word extends Phrase {
  text: string;
  /** The word itself, then the words that it may be an inflection of. Filled in on first use. */
  forms: readonly Word[];
}

const PLAIN_WORD = /^[a-z0-9]+$/;
const WORD_BREAK = /['’]s\b|[\s'’-]+/;
const NO_FORMS: readonly Word[] = [];
const SHORTEST_INFLECTED = 4;

/** One language's words, and the names that they make. */
export class Vocabulary {
  readonly language: Language;
  /** The words that names are written with. */
  readonly listed = new Map<string, Word>();
  /** Their spellings and inflections, filled in as they are met. There are only so many. */
  private readonly spellings = new Map<string, Word>();

  constructor(language: Language) {
    this.language = language;
    this.listed.set('&', this.intern(namesOf(language.wordings.and)[0] ?? '&'));
    for (const definition of definitionsOf(language)) {
      for (const name of definition.names) this.define(name, definition);
    }
  }

  /** Finds a word as it is listed, inflected or respelt. */
  find(text: string): Word | null {
    const known = this.spellings.get(text);
    if (known) return known;
    const forms = this.basesOf(text);
    if (forms.length === 0) return null;
    const word = this.listed.get(this.respell(text)) ?? {
      text,
      sense: null,
      next: null,
      forms,
    };
    word.forms = forms;
    this.spellings.set(text, word);
    return word;
  }

  /** A word in its usual spelling, then without each ending that it has. */
  stemsOf(text: string): string[] {
    const respelt = this.respell(text);
    const stems = [respelt];
    if (text.length < SHORTEST_INFLECTED) return stems;
    for (const rule of this.language.endings) {
      const length = respelt.length - rule[0].length;
      if (length > 1 && respelt.endsWith(rule[0]))
        stems.push(respelt.slice(0, length) + rule[1]);
    }
    return stems;
  }

  private basesOf(text: string): Word[] {
    const bases: Word[] = [];
    for (const stem of this.stemsOf(text)) {
      const base = this.listed.get(stem);
      if (base) bases.push(base);
    }
    return bases;
  }

  respell(text: string): string {
    let respelt = text;
    for (const rule of this.language.respellings) {
      if (respelt.includes(rule[0]))
        respelt = respelt.replaceAll(rule[0], rule[1]);
    }
    return respelt;
  }

  private intern(spelling: string): Word {
    const known = this.listed.get(spelling);
    if (known) return known;
    const text = this.language.keepsAccents?.includes(spelling)
      ? spelling
      : this.respell(fold(spelling));
    let word = this.listed.get(text);
    if (!word) {
      word = { text, sense: null, next: null, forms: NO_FORMS };
      this.listed.set(text, word);
    }
    return word;
  }

  private define(name: string, sense: Sense): void {
    if (PLAIN_WORD.test(name)) {
      this.intern(name).sense = sense;
      return;
    }
    let ends: (Phrase | null)[] = [null];
    for (const slot of name.replace('&', ' & ').split(WORD_BREAK)) {
      if (slot === '') continue;
      const isOptional = slot.endsWith('?');
      const reached = isOptional ? [...ends] : [];
      for (const choice of (isOptional ? slot.slice(0, -1) : slot).split('/')) {
        const word = this.intern(choice);
        for (const end of ends) reached.push(end ? extend(end, word) : word);
      }
      ends = reached;
    }
    for (const end of ends) if (end) end.sense = sense;
  }
}

function extend(phrase: Phrase, word: Word): Phrase {
  phrase.next ??= new Map();
  let longer = phrase.next.get(word);
  if (!longer) {
    longer = { sense: null, next: null };
    phrase.next.set(word, longer);
  }
  return longer;
}

const vocabularies = new Map<Language, Vocabulary>();

/** Builds a language's vocabulary the first time that a label needs it. */
export function vocabularyOf(language: Language): Vocabulary {
  let vocabulary = vocabularies.get(language);
  if (!vocabulary) {
    vocabulary = new Vocabulary(language);
    vocabularies.set(language, vocabulary);
  }
  return vocabulary;
}

/** What a word means when it stands alone. */
export function senseOf(word: Word | null): Sense | null {
  return word?.sense ?? word?.forms.find((form) => form.sense)?.sense ?? null;
}
