import { describe, expect, it } from 'vitest';
import { addAvoidTerms } from './avoid-terms';

const numbered = (count) =>
  Array.from({ length: count }, (_, at) => `additive ${at}`);

describe('addAvoidTerms', () => {
  it.each([
    ['commas', 'palm oil, Red 40,E621'],
    ['lines', 'palm oil\nRed 40\n\nE621\n'],
    ['a file from Windows', '\ufeffpalm oil\r\nRed 40\r\nE621'],
    ['spreadsheet cells', '"palm oil"\t"Red 40"\t"E621"'],
    ['a sentence', ' palm\u00a0 oil ; “Red 40”; E621.'],
    ['bullets', '• palm oil\n- Red 40\n---\n* E621'],
    ['numbers', '1. palm oil\n2. Red 40\n3) E621'],
    ['other scripts’ commas', 'palm oil、Red 40،E621'],
  ])('reads %s', (_, text) => {
    expect(addAvoidTerms([], text).terms).toEqual([
      'palm oil',
      'Red 40',
      'E621',
    ]);
  });

  it('keeps a chemical name and non-Latin words whole', () => {
    expect(addAvoidTerms([], '1,2-propanediol, 味の素, جيلاتين').terms).toEqual(
      ['1,2-propanediol', '味の素', 'جيلاتين'],
    );
  });

  it('puts new terms first, and each term once', () => {
    expect(
      addAvoidTerms(['Açaí', 'corn'], 'kiwi, ac\u0327ai\u0301, kiwi').terms,
    ).toEqual(['kiwi', 'Açaí', 'corn']);
  });

  it('leaves the list as it is when nothing was typed', () => {
    expect(addAvoidTerms(['corn', 'kiwi'], ' , \n').terms).toEqual([
      'corn',
      'kiwi',
    ]);
  });

  it('takes a term of 80 characters, and names a longer one', () => {
    expect(addAvoidTerms([], 'x'.repeat(80)).outcome).toBe('added');
    const term = 'x'.repeat(81);
    expect(addAvoidTerms([], `corn, ${term}`)).toEqual({
      outcome: 'tooLong',
      term,
    });
  });

  it('takes 500 terms, and counts any more', () => {
    expect(addAvoidTerms(numbered(499), 'corn, additive 1').terms).toHaveLength(
      500,
    );
    expect(addAvoidTerms(numbered(499), 'corn, kiwi')).toEqual({
      outcome: 'tooMany',
      total: 501,
    });
  });
});
