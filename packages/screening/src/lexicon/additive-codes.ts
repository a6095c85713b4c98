import type { Vocabulary, Word } from './vocabulary';

/** After an E, the letters that a camera mistakes for digits count as digits. */
const CODE =
  /^(?:(?:e|ins|sin)([1-9il][\dilo]{2}\d?)|([1-9]\d{2,3}))([a-f]?)(?:[il]{1,3}|iv|vi{0,3})?$/;

/** Finds an additive by its number, however that is written: "ins471", "e500ii", "e12o", "472e". */
export function findAdditive(
  text: string,
  vocabulary: Vocabulary,
): Word | null {
  const code = CODE.exec(text);
  if (!code) return null;
  const digits = (code[1] ?? code[2] ?? '')
    .replace(/[il]/g, '1')
    .replace(/o/g, '0');
  return (
    vocabulary.find(`e${digits}${code[3] ?? ''}`) ??
    vocabulary.find(`e${digits}`)
  );
}
