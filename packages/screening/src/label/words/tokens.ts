import type { Punctuation } from '../../lexicon/entry';
import { fold } from '../../lexicon/fold';
import type { Language } from '../../lexicon/language';
import type { Word } from '../../lexicon/vocabulary';
import type { Span } from '../../screening';
import { classAt } from './characters';
import { withoutMarkup } from './markup';

/** What parts a word from the one before it. */
export type Gap =
  | 'space'
  /** Nothing: both are parts of one written word. */
  | 'joined'
  | 'hyphen'
  | 'footnote'
  /** A line end inside running text. */
  | 'wrap'
  /** A dash, or a line end where lines do the work of commas. */
  | 'break';

export interface Token extends Span {
  /** Null for a word or a number. */
  sign: Punctuation | 'or' | 'unit' | null;
  /** In lower case, without accents. */
  text: string;
  accented: string;
  gap: Gap;
  /** The language that it was last looked up in, and what was found. */
  language: Language | null;
  word: Word | null;
}

const BLANK_LINE = /\n[ \t\r]*\n/y;
const DECIMALS = /[.,]\d+/y;
const ANY_SIGN = /[,;，.:()[\]]/;
const RUNNING_TEXT = /[,;，]|: *\w[^:.]*\./;

export function tokenize(original: string): Token[] {
  const text = withoutMarkup(original);
  const tokens: Token[] = [];
  let gap: Gap = 'space';

  for (let at = 0; at < text.length;) {
    const kind = classAt(text, at);
    let token: Token | null = null;
    switch (kind) {
      case 'space':
      case 'unseen':
        break;
      case 'letter':
      case 'digit':
        token = wordAt(text, at, gap);
        break;
      case 'newline':
        // A blank line parts two blocks of print as a full stop would.
        if (
          gap !== 'hyphen' &&
          isBeforeBlankLine(text, at) &&
          tokens.at(-1)?.sign === null
        )
          token = createToken('stop', '', at, at + 1, gap);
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
        token = createToken(null, '&', at, at + 1, gap);
        break;
      default:
        token =
          kind === 'stop' && text.startsWith('...', at)
            ? createToken('ellipsis', '', at, at + 3, gap)
            : createToken(kind, '', at, at + 1, gap);
    }
    if (token) {
      tokens.push(token);
      gap = 'space';
    }
    at = token ? token.end : at + 1;
  }
  // A last word that ends in a hyphen lacks its other half.
  if (gap === 'hyphen')
    tokens.push(createToken('ellipsis', '', text.length, text.length, gap));
  return tokens;
}

export function createToken(
  sign: Token['sign'],
  text: string,
  start: number,
  end: number,
  gap: Gap,
): Token {
  return {
    sign,
    text,
    accented: text,
    start,
    end,
    gap,
    language: null,
    word: null,
  };
}

function wordAt(text: string, start: number, gap: Gap): Token {
  let end = start;
  let isPlain = true;
  let digits = 0;
  for (; end < text.length; end++) {
    const code = text.charCodeAt(end);
    if (code >= 97 && code <= 122) continue;
    const kind = classAt(text, end);
    if (kind === 'digit') digits++;
    else if (kind !== 'letter' && kind !== 'unseen') break;
    if (code > 57) isPlain = false;
  }
  // "7,4%" is one number, and "330,331" is two additives.
  if (digits === end - start && digits <= 2) {
    DECIMALS.lastIndex = end;
    if (DECIMALS.test(text)) end = DECIMALS.lastIndex;
  }
  const token = createToken(null, text.slice(start, end), start, end, gap);
  if (!isPlain) {
    while (classAt(text, token.end - 1) === 'unseen') token.end--;
    token.accented = token.text.replace(/[_\u00ad]/g, '').normalize();
    token.text = fold(token.text);
  }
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

export function startsWithDigit(text: string): boolean {
  return classAt(text, 0) === 'digit';
}

export function isWord({ sign, text }: Token): boolean {
  return !sign && !startsWithDigit(text);
}
