import { ALERT_CODES, DIETS, FAITHS, isPass, POLLENS } from '@meercart/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractLabelText, screenProduct } from '../src';
import { FAMILIES } from '../src/lexicon/families';
import { LANGUAGES } from '../src/lexicon/languages';
import { linesOf } from '../src/lexicon/notation';
import { member, product, screen } from './builders';

fc.configureGlobal({ seed: 1169, numRuns: 500 });

const CONFIRMED = { labelConfirmed: true };
const NAMES = FAMILIES.flat()
  .filter(
    ({ type }) =>
      !['qualifier', 'origin', 'part', 'preparation'].includes(type),
  )
  .flatMap((group) =>
    linesOf(group.entries).map((line) => line.split(/[,<]/)[0].trim()),
  )
  .filter((name) => /^[a-z ]{4,}$/.test(name));
const FALSE_FRIENDS = LANGUAGES.flatMap(
  ({ falseFriends }) => falseFriends ?? [],
);
const COMMON = [
  'water',
  'sugar',
  'salt',
  'rice',
  'coconut',
  'milk',
  'butter',
  'flour',
  'cocoa',
  'almonds',
  'oil',
  'glycerin',
  'vegetable oil (palm, rapeseed)',
  'rice flour',
  'chocolate (cocoa mass, sugar)',
  'emulsifier (E471)',
  'gluten-free oats',
  'spices',
  'natural flavors',
  'bacon',
  'turkey',
];

const ingredient = fc.oneof(
  fc.constantFrom(...COMMON),
  fc.constantFrom(...NAMES),
);
const list = fc.array(ingredient, { minLength: 1, maxLength: 5 });
const need = fc.constantFrom(
  ...ALERT_CODES,
  ...FAITHS,
  ...DIETS,
  'lactose',
  'avoid:palm oil',
);
const needs = fc.uniqueArray(need, { minLength: 1, maxLength: 3 });
const scrap = fc.oneof(
  ingredient,
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(
    ...'()[],;:.-*%&/\n '.split(''),
    ' may contain ',
    ' contains ',
    ' no ',
    ' free ',
    'Ingredients:',
    ' sucre ',
    ' Zucker ',
    '&amp;',
    '<b>',
    ' E 120',
    ' best before ',
  ),
);
const anyText = fc
  .array(scrap, { maxLength: 30, size: 'max' })
  .map((scraps) => scraps.join(''));

const overall = (text, chosen) =>
  screen(text, chosen, CONFIRMED).verdict.overall;
const insert = (items, item, at) =>
  items.toSpliced(at % (items.length + 1), 0, item);

test('no text throws, and every ingredient keeps its place in it', () => {
  fc.assert(
    fc.property(anyText, needs, (text, chosen) => {
      for (const { start, end, text: words } of screen(text, chosen)
        .ingredients) {
        expect(words).not.toBe('');
        expect(text.slice(start, end)).toBe(words);
      }
    }),
  );
});

test('trimming a text to its list never changes a verdict', () => {
  fc.assert(
    fc.property(anyText, needs, (text, chosen) => {
      expect(overall(extractLabelText(text), chosen)).toBe(
        overall(text, chosen),
      );
    }),
  );
});

test('another ingredient never earns a pass', () => {
  fc.assert(
    fc.property(
      list,
      ingredient,
      fc.nat(),
      needs,
      (items, added, at, chosen) => {
        fc.pre(!isPass(overall(items.join(', '), chosen)));
        // A false friend is unread only until another word shows its language.
        fc.pre(!items.some((item) => FALSE_FRIENDS.includes(item)));
        expect(
          isPass(overall(insert(items, added, at).join(', '), chosen)),
        ).toBe(false);
      },
    ),
  );
});

test('another requirement or member never earns a pass', () => {
  fc.assert(
    fc.property(list, needs, need, (items, chosen, added) => {
      const text = items.join(', ');
      fc.pre(!isPass(overall(text, chosen)) && !chosen.includes(added));
      const household = [member(chosen), member([added], { id: 'other' })];
      expect(isPass(overall(text, [...chosen, added]))).toBe(false);
      expect(
        isPass(
          screenProduct(product(text, CONFIRMED), household).verdict.overall,
        ),
      ).toBe(false);
    }),
  );
});

test('an unknown word anywhere in a list never passes', () => {
  fc.assert(
    fc.property(
      list,
      fc.stringMatching(/^[xz][aeiou]q[a-z]{2,4}xz$/),
      fc.nat(),
      needs,
      (items, word, at, chosen) => {
        const text = insert(items.join(', ').split(' '), word, at).join(' ');
        expect(isPass(overall(text, chosen))).toBe(false);
      },
    ),
  );
});

test('case, spacing and separator do not change a verdict', () => {
  const separator = fc.constantFrom(',', ' ,  ', '; ', ' • ', ',\n', ',\r\n');
  fc.assert(
    fc.property(list, separator, needs, (items, between, chosen) => {
      const retyped = ` ${items.join(between).toUpperCase().replaceAll(' ', ' \u00a0')} `;
      expect(overall(retyped, chosen)).toBe(overall(items.join(', '), chosen));
    }),
  );
});

test('pollen never changes a verdict', () => {
  fc.assert(
    fc.property(
      list,
      needs,
      fc.subarray([...POLLENS]),
      (items, chosen, oas) => {
        const text = items.join(', ');
        const { verdict } = screenProduct(product(text, CONFIRMED), [
          member(chosen, { oas }),
        ]);
        expect(verdict.overall).toBe(overall(text, chosen));
      },
    ),
  );
});
