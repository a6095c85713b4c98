import { expect, test } from 'vitest';
import { resultOf } from '../../../test/label-tables';
import { LANGUAGES } from '../../lexicon/languages';
import { namesOf } from '../../lexicon/notation';
import { vocabularyOf } from '../../lexicon/vocabulary';

test.each([
  ['Rice, onion powdr, citric acio, salt.', 'milk', 'ok'],
  ['Rice, suger, natural falvors, orgnaic cocoa.', 'milk', 'ok'],
  ['Rice, COCOA BUTER, salt.', 'milk', 'ok'],
  ['Rice, skimmed millk, salt.', 'milk', 'fails'],
  ['Rice, hheat flour, salt.', 'wheat', 'fails'],
  ['Rice, lactoze, salt.', 'lactose', 'fails'],
  ['Rice, onion powde, salt.', 'milk', 'ok'],
  ['Rice, atural flavor, salt.', 'milk', 'ok'],
])('mends "%s", which for %s %s', (text, need, result) => {
  expect(resultOf(text, need)).toBe(result);
});

test.each([
  ['no neighbour vouches for it', 'Rice, acio, salt.'],
  ['its neighbour is in another ingredient', 'Onion, powdr, salt.'],
  ['it could be rice or rye', 'Sugar, rie flour, salt.'],
  ['it could be corn or cod', 'Sugar, cor oil, salt.'],
  ['it could be almonds or salmon', 'Sugar, almons, salt.'],
  ['it has two slips', 'Rice, onion pwdr, salt.'],
  ['the end of its line is lost', 'Rice, onion powde\ncitric acid, salt.'],
  ['the end of the text is lost', 'Rice, salt, onion powde'],
  ['the start of the text is lost', 'atural flavor, rice, salt.'],
])('leaves a word unread where %s', (_, text) => {
  expect(resultOf(text, 'milk')).toBe('unread');
});

test.each(['bull fat', 'gull fat', 'coon oil', 'rook extract'])(
  'does not take "%s" for a slip',
  (name) => {
    expect(resultOf(`Rice, ${name}, salt.`, 'vegetarian')).toBe('fails');
  },
);

test.each(LANGUAGES.filter(({ everyday }) => everyday))(
  'every everyday word of $code is in its lexicon',
  (language) => {
    const words = namesOf(language.everyday).flatMap((pair) =>
      pair.split(/[ /]/),
    );
    expect(words.filter((word) => !vocabularyOf(language).find(word))).toEqual(
      [],
    );
  },
);
