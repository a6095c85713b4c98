import type { Sense } from '../lexicon/definitions';
import { createEntry, NUMBER, UNKNOWN, type Entry } from '../lexicon/entry';
import type { Language } from '../lexicon/language';
import {
  entriesOf,
  entriesOfWord,
  longestName,
  type Match,
} from '../lexicon/names';
import { senseOf, vocabularyOf } from '../lexicon/vocabulary';
import type { Span } from '../screening';
import { isAmount, spell } from './spelling';
import type { Gap, Token } from './tokens';

/** A name, a wording, a number, a sign or an unknown word, where the label has it. */
export interface Term extends Span {
  entry: Entry;
  gap: Gap;
  /** The first of its tokens. */
  token: Token;
  language: Language;
  /** Its English wording, if it needs one. */
  english: string;
  /** The label says that this is absent. */
  denied: boolean;
  /** The form that this is the stated source of: "oil", for "soybean" in "soybean oil". */
  form: Term | null;
}

const SIGNS: Record<NonNullable<Token['sign']>, Entry> = {
  comma: createEntry('comma'),
  semicolon: createEntry('semicolon'),
  colon: createEntry('colon'),
  stop: createEntry('stop'),
  ellipsis: createEntry('ellipsis'),
  open: createEntry('open'),
  close: createEntry('close'),
  or: createEntry('or'),
  unit: createEntry('unit'),
};
const LONGEST_ABBREVIATION = 3;

/** Cuts tokens into one language's names, from left to right and the longest first. */
export function termsOf(unspelt: readonly Token[], language: Language): Term[] {
  const vocabulary = vocabularyOf(language);
  const tokens = withoutInnerSigns(spell(unspelt, vocabulary));
  const terms: Term[] = [];

  const add = (
    entry: Entry,
    token: Token,
    end: number,
    english: string,
    gap: Gap,
  ) => {
    terms.push({
      entry,
      start: token.start,
      end,
      gap,
      token,
      language,
      english,
      denied: false,
      form: null,
    });
  };
  const addSense = (sense: Sense, token: Token, end: number) => {
    let isFirst = true;
    for (const entry of entriesOf(sense)) {
      add(
        entry,
        token,
        end,
        isFirst ? sense.english : '',
        isFirst ? token.gap : 'joined',
      );
      isFirst = false;
    }
  };

  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const match = token.word && nameAt(tokens, at);
    if (match) {
      addSense(match.sense, token, tokens[match.end - 1]?.end ?? token.end);
      at = overlapsRisk(tokens, match) ? match.end - 1 : match.end;
      continue;
    }
    const sense = senseOf(token.word);
    if (sense) addSense(sense, token, token.end);
    else if (token.sign)
      add(SIGNS[token.sign], token, token.end, '', token.gap);
    else
      add(
        isAmount(token.text, vocabulary) ? NUMBER : UNKNOWN,
        token,
        token.end,
        '',
        token.gap,
      );
    at++;
  }
  return terms;
}

/** "Cocoa" and "Butter" on lines of their own are two ingredients: no harmless name spans a break. */
function nameAt(tokens: readonly Token[], at: number): Match | null {
  if (!tokens[at + 1]?.word) return null;
  const match = longestName(tokens, at, tokens.length);
  for (let inner = at + 1; match && inner < match.end; inner++) {
    if (tokens[inner]?.gap !== 'break') continue;
    const entries = entriesOf(match.sense);
    if (
      entries.some(
        (entry) =>
          (entry.id !== '' && !entry.hasKinds) || entry.role === 'freeFrom',
      )
    ) {
      return longestName(tokens, at, inner);
    }
  }
  return match;
}

/** A name must not hide a riskier one that starts with its last word, so then both are read. */
function overlapsRisk(tokens: readonly Token[], match: Match): boolean {
  const next = nameAt(tokens, match.end - 1);
  return (
    next !== null &&
    entriesOf(next.sense).some(
      (entry) => entry.hasKinds || !senseOf(tokens[match.end]?.word ?? null),
    )
  );
}

/** Drops the signs that part nothing: "vit. C", "for allergens, including...". */
function withoutInnerSigns(tokens: Token[]): Token[] {
  return tokens.filter((token, at) => {
    if (token.sign !== 'stop' && token.sign !== 'comma') return true;
    const before = tokens[at - 1];
    if (!before?.word || !tokens[at + 1]?.word) return true;
    const mayBeInner =
      token.sign === 'stop'
        ? before.text.length <= LONGEST_ABBREVIATION &&
          !entriesOfWord(before.word).some((entry) => entry.hasKinds)
        : !senseOf(before.word)?.english;
    if (!mayBeInner) return true;
    const from = Math.max(0, at - 3);
    const around = [...tokens.slice(from, at), ...tokens.slice(at + 1, at + 8)];
    for (let start = 0; start < at - from; start++) {
      const match = longestName(around, start, around.length);
      if (
        match &&
        match.end > at - from &&
        entriesOf(match.sense).every(
          ({ role }) =>
            role === 'additive' ||
            role === 'microbe' ||
            role === 'print' ||
            role === 'maker',
        )
      )
        return false;
    }
    return true;
  });
}
