import type { Punctuation } from '../../lexicon/entry';
import { foldCharacter } from '../../lexicon/fold';

export type CharacterClass =
  | Punctuation
  | 'or'
  | 'letter'
  | 'digit'
  /** Takes no room, even inside a word. */
  | 'unseen'
  | 'space'
  | 'newline'
  | 'hyphen'
  | 'apostrophe'
  | 'footnote'
  | 'ampersand'
  | 'unit';

const MEMBERS: Partial<Record<CharacterClass, string>> = {
  digit: '0123456789',
  comma: ',•·●▪■◦‣∙・、،‚|',
  semicolon: ';',
  colon: ':=',
  stop: '.!。',
  ellipsis: '…',
  open: '([{【',
  close: ')]}】',
  or: '/\\',
  space: ' \t\r\f\v"“”„«»‹›<>≤≥±~#®™©℮×€£$½¼¾⅓',
  newline: '\n\u2028\u2029',
  hyphen: '-‐‑‒–—−',
  apostrophe: "'’‘`´ʼ′",
  footnote: '*†‡°º^¹²³⁴⁺§¤♦◊✓',
  ampersand: '&+',
  unit: '%',
};

const classes = new Map<number, CharacterClass>();
for (const [name, members] of Object.entries(MEMBERS)) {
  for (const member of members)
    classes.set(member.charCodeAt(0), name as CharacterClass);
}

/** Whatever is not known to be harmless counts as a letter, and so leaves its word unread. */
function classify(code: number): CharacterClass {
  let found = classes.get(code);
  if (!found) {
    const folded = foldCharacter(String.fromCharCode(code));
    found =
      folded === ''
        ? 'unseen'
        : (classes.get(folded.charCodeAt(0)) ?? 'letter');
    classes.set(code, found);
  }
  return found;
}

const ASCII = Array.from({ length: 128 }, (_, code) => classify(code));

export function classOf(code: number): CharacterClass {
  return code < 128 ? (ASCII[code] ?? 'letter') : classify(code);
}

export function classAt(text: string, at: number): CharacterClass {
  return at < 0 || at >= text.length ? 'space' : classOf(text.charCodeAt(at));
}

export function startsWithDigit(text: string): boolean {
  return classAt(text, 0) === 'digit';
}
