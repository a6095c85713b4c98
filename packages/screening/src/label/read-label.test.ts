import { expect, test } from 'vitest';
import { readLabel } from './read-label';

test('lists every ingredient and sub-ingredient, and nothing else', () => {
  const { ingredients } = readLabel(
    'Ingredients: Oats (60%), crisp rice (rice flour, sugar), and salt*. Contains: oats. *Organic. Best before 2030.',
  );
  expect(ingredients.map(({ text }) => text)).toEqual([
    'Oats',
    'crisp rice',
    'rice flour',
    'sugar',
    'salt',
  ]);
});

test('gives the place of each run of unread words', () => {
  const text =
    '<b>Sugar</b> &amp; dried zorblat quux, salt. May contain florbex.';
  expect(
    readLabel(text).unread.map(({ start, end }) => text.slice(start, end)),
  ).toEqual(['zorblat quux', 'florbex']);
});

test.each([
  ['Rice, salt.', null],
  ['Rice, zorblat', null],
  ['', 'no_list'],
  ['Keep refrigerated', 'no_list'],
  ['Rice, salt and', 'cut_off'],
  ['Składniki: cukier, mleko w proszku, sól', 'unsupported_language'],
  [
    'Ingredientes: açúcar, farinha de trigo, leite, sal',
    'unsupported_language',
  ],
  ['Maçã (90%), canela', 'unsupported_language'],
  ['Cocoa from São Tomé, sugar', null],
  ['Peanøtter 51%, daddler, honning, salt', 'unsupported_language'],
  ['砂糖、水あめ、ゼラチン', 'unsupported_language'],
])('the problem with "%s" is %s', (text, problem) => {
  expect(readLabel(text).problem).toBe(problem);
});

test('a long word is not taken for a known one that starts as it does', () => {
  const text =
    'Pyrophosphate, pyrophosphaxx, tocopherols, tocopherolsxx, salt.';
  expect(
    readLabel(text).ingredients.map(({ recognised }) => recognised),
  ).toEqual([true, false, true, false, true]);
});
