import { fold } from '../../lexicon/fold';
import { english } from '../../lexicon/languages/en';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { classAt, classOf, startsWithDigit } from './characters';
import { withoutMarkup } from './markup';
import { keepWord, recallWord } from './plain-words';
import { createTerm, type Gap, type Term } from './term';

const A = 97;
const Z = 122;
const KEY_BASE = 27;
const SPACE = 32;
const BLANK_LINE = /\n[ \t\r]*\n/y;
const DECIMALS = /[.,]\d+/y;
const ANY_SIGN = /[,;，.:()[\]]/;
const RUNNING_TEXT = /[,;，]|: *\w[^:.]*\./;

/** Cuts a text into tokens, and looks each up in English, which every label is tried in first. */
export function tokenize(original: string): Term[] {
  const vocabulary = vocabularyOf(english);
  const text = withoutMarkup(original);
  const { length } = text;
  const tokens: Term[] = [];
  let gap: Gap = 'space';

  for (let at = 0; at < length;) {
    const start = at;
    let code = text.charCodeAt(at);
    let key = 0;
    while (code >= A && code <= Z) {
      key = key * KEY_BASE + (code - A + 1);
      code = ++at < length ? text.charCodeAt(at) : SPACE;
    }
    const kind = classOf(code);
    if (
      kind === 'letter' ||
      kind === 'digit' ||
      (kind === 'unseen' && at > start)
    ) {
      const token = unusualWordAt(text, start, gap);
      token.word = vocabulary.find(token.text);
      tokens.push(token);
      gap = 'space';
      at = token.end;
      continue;
    }
    if (at > start) {
      tokens.push(plainWordAt(text, start, at, key, gap));
      gap = 'space';
    }

    let token: Term | null = null;
    switch (kind) {
      case 'space':
      case 'unseen':
        break;
      case 'comma':
        token = createTerm(kind, '', at, at + 1, gap);
        break;
      case 'newline':
        // A blank line parts two blocks of print as a full stop would.
        if (
          gap !== 'hyphen' &&
          isBeforeBlankLine(text, at) &&
          tokens.at(-1)?.sign === null
        )
          token = createTerm('stop', '', at, at + 1, gap);
        if (gap !== 'hyphen' && gap !== 'break')
          gap = isWrap(text, at) ? 'wrap' : 'break';
        break;
      case 'hyphen':
        gap = hyphenGap(text, at);
        break;
      case 'footnote':
        if (tokens.at(-1)?.end !== at || tokens.at(-1)?.sign)
          gap = gap === 'break' ? gap : 'footnote';
        break;
      case 'apostrophe':
        at = possessiveEnd(text, at) - 1;
        break;
      case 'ampersand':
        token = createTerm(null, '&', at, at + 1, gap);
        token.word = vocabulary.find(token.text);
        break;
      default:
        token =
          kind === 'stop' && text.startsWith('...', at)
            ? createTerm('ellipsis', '', at, at + 3, gap)
            : createTerm(kind, '', at, at + 1, gap);
    }
    if (token === null) {
      at++;
    } else {
      tokens.push(token);
      gap = 'space';
      at = token.end;
    }
  }
  // A last word that ends in a hyphen lacks its other half.
  if (gap === 'hyphen')
    tokens.push(createTerm('ellipsis', '', length, length, gap));
  return tokens;
}

function plainWordAt(
  text: string,
  start: number,
  end: number,
  key: number,
  gap: Gap,
): Term {
  let word = recallWord(key);
  const letters = word === null ? text.slice(start, end) : word.text;
  if (word === null) {
    word = vocabularyOf(english).find(letters);
    keepWord(key, word);
  }
  const token = createTerm(null, letters, start, end, gap);
  token.word = word;
  return token;
}

/** A number, or a word with a digit, an accent or an unseen character. */
function unusualWordAt(text: string, start: number, gap: Gap): Term {
  let end = start;
  let hasUnseen = false;
  let digits = 0;
  for (const { length } = text; end < length; end++) {
    const kind = classOf(text.charCodeAt(end));
    if (kind === 'digit') digits++;
    else if (kind === 'unseen') hasUnseen = true;
    else if (kind !== 'letter') break;
  }
  // "7,4%" is one number, and "330,331" is two additives.
  if (digits === end - start && digits <= 2) {
    DECIMALS.lastIndex = end;
    if (DECIMALS.test(text)) end = DECIMALS.lastIndex;
  }
  while (hasUnseen && classAt(text, end - 1) === 'unseen') end--;
  const printed = text.slice(start, end);
  const token = createTerm(null, fold(printed), start, end, gap);
  token.isNumeric = startsWithDigit(token.text);
  token.accented = hasUnseen
    ? printed.replace(/[_\u00ad]/g, '').normalize()
    : printed;
  return token;
}

/** Where commas part the ingredients, a line end does not, unless the next line has no sign at all. */
function isWrap(text: string, at: number): boolean {
  const nextEnd = text.indexOf('\n', at + 1);
  const end = nextEnd < 0 ? text.length : nextEnd;
  return (
    ANY_SIGN.test(text.slice(at, end)) &&
    RUNNING_TEXT.test(text.slice(text.lastIndexOf('\n', at - 1) + 1, end))
  );
}

function isBeforeBlankLine(text: string, at: number): boolean {
  BLANK_LINE.lastIndex = at;
  return BLANK_LINE.test(text);
}

function hyphenGap(text: string, at: number): Gap {
  const before = classAt(text, at - 1);
  return before === 'space' || before === 'newline' || text[at] === '—'
    ? 'break'
    : 'hyphen';
}

/** Passes over the "s" of "baker's". */
function possessiveEnd(text: string, apostrophe: number): number {
  let at = apostrophe + 1;
  while (classAt(text, at) === 'unseen') at++;
  return text[at] === 's' && classAt(text, at + 1) !== 'letter' ? at + 1 : at;
}
