import { profile } from '@meercart/shared/testing';
import { describe, expect, test } from 'vitest';
import { remedyFor } from '../../lib/alert-remedy';
import { arrangeHousehold } from '../../lib/household';
import { checkForHousehold } from '../../lib/household-check';
import { i18n } from '../../locales/i18n';
import { listing } from '../../test/product-fixtures';
import { alertWords } from './alert-words';
import { needOutcome } from './need-words';
import { verdictSummary, verdictTitle } from './verdict-words';

function resultFor(needs, fields) {
  const { t } = i18n;
  const product = listing(fields);
  const check = checkForHousehold(
    product,
    arrangeHousehold([profile(needs)], true, false),
  );
  return {
    banner: `${verdictTitle(t, check)}. ${verdictSummary(t, check, product)}`,
    warning: alertWords(t, check.alerts)
      .map(({ title, body }) => `${title}. ${body}`)
      .join(' '),
    remedy: remedyFor(check.alerts, product.source === 'label'),
    rows: check.needs.map((need) => needOutcome(t, need, check.reading.text)),
  };
}

describe('the banner and its rows', () => {
  test.each([
    [
      { diet: 'vegan' },
      { ingredientsText: 'Oats, milk, honey. Contains: milk.' },
      'Concerns. Not for Maya: contains milk and honey.',
      'Milk and honey',
    ],
    [
      { diet: 'vegan' },
      { ingredientsText: 'Oats, zorblat' },
      'Insufficient Data. We couldn’t read “zorblat”.',
      'Words we couldn’t read',
    ],
    [
      { diet: 'vegan' },
      { ingredientsText: null },
      'Insufficient Data. There is no ingredient list to check.',
      'Not confirmed',
    ],
    [
      { faith: ['halal'] },
      { ingredientsText: 'Sugar, gelatin' },
      'Insufficient Data. We can’t be sure about gelatin.',
      'Gelatin',
    ],
    [
      { faith: ['kosher'] },
      {},
      'Likely OK. Nothing concerning was found for Maya.',
      'No kosher mark found',
    ],
    [
      { faith: ['kosher'], certifiedOnly: true },
      {},
      'Insufficient Data. No kosher mark was found.',
      'No kosher mark found',
    ],
    [
      { faith: ['kosher'] },
      { certificationTags: ['kosher'], certifiers: { kosher: 'Star-K' } },
      'Certified kosher. By Star-K, according to Open Food Facts. Nothing conflicts for Maya.',
      'Certified mark',
    ],
    [
      { allergens: ['peanut'] },
      {},
      'Likely OK. Nothing concerning was found for Maya.',
      'Not listed',
    ],
  ])('for %j and %j say: %s', (needs, fields, banner, row) => {
    expect(resultFor(needs, fields)).toMatchObject({ banner, rows: [row] });
  });
});

describe('a label in another language', () => {
  test.each([
    [
      'Zutaten: Zucker, _Magermilchpulver_, Honig.',
      'skimmed milk powder and honey',
      'Magermilchpulver: skimmed milk powder\nHonig: honey',
    ],
    [
      'Ingrédients : lait, miel, beurre, lactose.',
      'milk, honey and 2 more',
      'Lait: milk\nMiel: honey\nand 2 more',
    ],
    [
      'Ingredients: sugar, skim milk. Ingrédients : sucre, lait écrémé.',
      'skim milk',
      'Skim milk',
    ],
    [
      'Ingredients: sugar, milk. Ingrédients : sucre, lait, miel.',
      'milk and honey',
      'Milk\nMiel: honey',
    ],
  ])('“%s” is explained in English', (ingredientsText, things, row) => {
    expect(resultFor({ diet: 'vegan' }, { ingredientsText })).toMatchObject({
      banner: `Concerns. Not for Maya: contains ${things}.`,
      rows: [row],
    });
  });
});

describe('the allergen warning', () => {
  test.each([
    [
      { traceTags: ['peanut'], allergenTags: [] },
      'The label warns that it may contain peanut.',
      null,
    ],
    [
      { allergenTags: [] },
      'This record has no allergen information.',
      'check_pack',
    ],
    [
      { ingredientsText: 'Oats, zorblat' },
      'We couldn’t read “zorblat”.',
      'check_pack',
    ],
    [{ ingredientsText: 'Oats, nuts' }, 'There may be peanut in nuts.', null],
    [
      { ingredientsText: null },
      'There is no ingredient list to check.',
      'photograph',
    ],
    [
      { isPartial: true },
      'We got only part of this product’s record.',
      'look_up',
    ],
    [
      { isPartial: true, source: 'label' },
      'We got only part of this product’s record.',
      'check_pack',
    ],
  ])('for %j says: %s', (fields, cause, remedy) => {
    expect(resultFor({ allergens: ['peanut'] }, fields)).toMatchObject({
      warning: `Peanut can’t be ruled out. ${cause} This matters for Maya.`,
      banner: 'Insufficient Data. We won’t guess about peanut.',
      remedy,
    });
  });

  test('keeps a name that looks like a template as text', () => {
    const name = '$t(common.back) {{allergens}}';
    const { warning } = resultFor(
      { name, allergens: ['peanut'] },
      { allergenTags: [] },
    );
    expect(warning).toContain(name);
  });
});
