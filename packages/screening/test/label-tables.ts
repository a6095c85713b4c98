import { describe, expect, test } from 'vitest';
import { linesOf } from '../src/lexicon/notation';
import { screen } from './builders';

const RESULTS = { concerns: 'fails', insufficient: 'maybe', likely_ok: 'ok' };

/** An unread word is a doubt too, so it is told apart from one that the lexicon doubts. */
export function resultOf(text, need) {
  const { verdict, ingredients } = screen(text, [need], {
    labelConfirmed: true,
  });
  return ingredients.every(({ recognised }) => recognised)
    ? RESULTS[verdict.overall]
    : 'unread';
}

/** Tests `{ milk: { fails: 'name; name' } }`, with each name at the end of a harmless list. */
export function testNames(list, table) {
  describe.each(Object.keys(table))('%s', (need) => {
    test.each(Object.keys(table[need]))('%s', (expected) => {
      const names = linesOf(table[need][expected]);
      expect(
        names.map((name) => [name, resultOf(`${list}, ${name}.`, need)]),
      ).toEqual(names.map((name) => [name, expected]));
    });
  });
}

/** The English that a shopper is shown for the first finding. */
export function glossOf(text, need) {
  const [member] = screen(text, [need]).members;
  return member.requirements[0].findings[0].inEnglish;
}
