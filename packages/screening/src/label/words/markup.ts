import { decodeHTML } from 'entities/decode';

/** The reader passes over a soft hyphen, so it can fill the room that markup took. */
const FILLER = '\u00ad';
const ENTITY = /&(?:amp;)*(#?\w{1,8};)/gi;
/** Only real tags: "<milk>" on a label is an ingredient. */
const TAG =
  /<\/?(?:(li)|(p|br|div|ul|ol|tr|td|h\d)|a|b|i|u|em|strong|span|font|su[bp])(?:\s+[\w-]+=(?:"[^"<>]*"|'[^'<>]*'|[^\s"'<>]+))*\s*\/?>/gi;

const SIGNS_OF_GARBLING = ['Ã', 'ã', '€', '_x000D_'];
/** The second halves of À, Ç, È, É and Ô, which Windows-1252 shows as signs. */
const CAPITALS: Record<string, string> = {
  '€': 'à',
  '‡': 'ç',
  ˆ: 'è',
  '‰': 'é',
  '”': 'ô',
};

/** Databases hold UTF-8 that was saved as Windows-1252: "crÃ¨me", "bakerâ€™s". */
function ungarble(text: string): string {
  return text
    .replace(/(?:[Ââ]€|[Ãã]¢(?=[Ââ]))[\u0080-\uffff]*|_x000D_/g, (sign) =>
      "'".padEnd(sign.length, FILLER),
    )
    .replace(
      /[Ãã]([\u0080-\u00bf€‡ˆ‰”])/g,
      (_, low: string) =>
        (CAPITALS[low] ?? String.fromCharCode(low.charCodeAt(0) + 0x40)) +
        FILLER,
    );
}

/** Lower-cases a text and decodes its HTML, leaving every word at its position. */
export function withoutMarkup(text: string): string {
  let plain = text;
  if (plain.includes('&')) {
    plain = plain.replace(ENTITY, (entity, name: string) =>
      decodeHTML(`&${name.toLowerCase()}`).padEnd(entity.length, FILLER),
    );
  }
  if (plain.includes('<')) {
    plain = plain.replace(TAG, (tag, item?: string, block?: string) =>
      (item ? '•' : block ? '\n' : '').padEnd(tag.length, FILLER),
    );
  }
  if (SIGNS_OF_GARBLING.some((sign) => plain.includes(sign)))
    plain = ungarble(plain);
  const lower = plain.toLowerCase();
  // "İ" is the one letter that lower-cases to two characters.
  return lower.length === plain.length
    ? lower
    : plain.replaceAll('İ', 'i').toLowerCase();
}

/** A stretch of a label as a reason quotes it. */
export function quote(text: string): string {
  if (!/[^ A-Za-z\d,.'()%/-]| {2}/.test(text)) return text.toLowerCase();
  return withoutMarkup(text)
    .replace(/[_*\u00ad]|-\r?\n/g, '')
    .replace(/\s+/g, ' ');
}
