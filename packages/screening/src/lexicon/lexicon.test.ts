import { describe, expect, test } from 'vitest';
import { termsOf } from '../label/words/terms';
import { tokenize } from '../label/words/tokens';
import { ownDefinitions } from './definitions';
import { UNKNOWN } from './entry';
import { FAMILIES } from './families';
import { LANGUAGES } from './languages';
import { entriesNamed, entriesOf } from './names';
import { namesOf } from './notation';
import { POLLEN_FOODS } from './pollen-foods';

/** What no language may be without: the allergens, meats, alcohol and source-dependent additives. */
const ESSENTIALS = `milk, butter, cream, cheese, whey, lactose, casein, yogurt, egg, yolk, fish, anchovy,
  tuna, salmon, crustacean, shrimp, crab, mollusc, mussel, squid, tree nut, almond, hazelnut, walnut,
  cashew, pecan, pistachio, macadamia, brazil nut, pine nut, peanut, wheat, spelt, flour, barley, rye,
  oat, malt, gluten, soy, sesame, celery, mustard, lupin, sulfite, sulfur dioxide, pork, lard, ham, beef,
  chicken, turkey, lamb, duck, rabbit, blood, gelatin, honey, carmine, shellac, beeswax, alcohol, wine,
  beer, rum, rennet, enzyme, lecithin, glycerin, mono and diglycerides, starch, oil, spice, flavor`;

/** Every way of writing a name that offers choices or optional words. */
function spellingsOf(name) {
  return name.split(/[\s-]+/).reduce(
    (starts, slot) => {
      const choices = slot.endsWith('?')
        ? ['', ...slot.slice(0, -1).split('/')]
        : slot.split('/');
      return starts.flatMap((start) =>
        choices.map((choice) => `${start} ${choice}`.trim()),
      );
    },
    [''],
  );
}

const idsOf = (entries) =>
  entries.map((entry) => entry.id || `(${entry.role})`).join(' + ');

test('every source, parent and pollen food names one entry', () => {
  const names = [
    ...FAMILIES.flat().flatMap((group) => namesOf(group.from ?? '')),
    ...FAMILIES.flat().flatMap((group) =>
      [...group.entries.matchAll(/<([^;\n]+)/g)].map((match) => match[1]),
    ),
    ...Object.values(POLLEN_FOODS).flatMap(namesOf),
  ];
  const unclear = names.filter(
    (name) => !name.startsWith('@') && entriesNamed(name).includes(UNKNOWN),
  );
  expect([...new Set(unclear)]).toEqual([]);
});

test('a guess that nothing can settle is written as a certain kind', () => {
  const stuck = FAMILIES.flat().filter(
    ({ type, usually, from }) =>
      usually && !from && type !== 'compound' && type !== 'class',
  );
  expect(stuck.map((group) => group.entries)).toEqual([]);
});

describe.each(LANGUAGES)('$code', (language) => {
  const definitions = ownDefinitions(language);

  test('every name has a kind, through English that is read in full', () => {
    const unread = definitions.filter((definition) =>
      entriesOf(definition).includes(UNKNOWN),
    );
    expect([...new Set(unread.map(({ english }) => english))]).toEqual([]);
  });

  test('no name has two meanings', () => {
    const clashes = definitions.flatMap((definition) =>
      definition.names.flatMap(spellingsOf).flatMap((name) => {
        const meant = idsOf(entriesOf(definition));
        const read = idsOf(
          termsOf(tokenize(name), language).map((term) => term.entry),
        );
        return read === meant
          ? []
          : `"${name}" is listed as ${meant} but read as ${read}`;
      }),
    );
    expect(clashes).toEqual([]);
  });

  test('names every allergen, meat, alcohol and source-dependent additive', () => {
    const named = new Set(definitions.flatMap(entriesOf));
    const lacking = namesOf(ESSENTIALS).filter(
      (name) =>
        !entriesNamed(name).every(
          (entry) => entry !== UNKNOWN && named.has(entry),
        ),
    );
    expect(lacking).toEqual([]);
  });
});
