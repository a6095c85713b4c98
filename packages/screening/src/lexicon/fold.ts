const LIGATURES: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ı: 'i',
  μ: 'u',
};
const PLAIN = /^[a-z0-9]*$/;
const NOT_PLAIN = /[^ -^`-~]/gu;
const UNSEEN = /[\u0300-\u036f]|[_\u00ad\u200b-\u200f\u2060\ufeff]/g;

const foldedCharacters = new Map<string, string>();

export function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const bare = character.normalize('NFKD').replace(UNSEEN, '').toLowerCase();
    folded = LIGATURES[bare] ?? bare;
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Rids lower-case text of accents, ligatures, wide forms and unseen characters. */
export function fold(text: string): string {
  return PLAIN.test(text) ? text : text.replace(NOT_PLAIN, foldCharacter);
}
