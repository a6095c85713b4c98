import { describe, expect, test } from 'vitest';
import { readOpenProduct } from './product';

const read = (fields) => readOpenProduct({ code: '0071234567898', ...fields });

test('reads a whole product', () => {
  expect(
    read({
      lang: 'fr',
      product_name: 'Galettes au beurre',
      product_name_en: 'Butter &amp; Salt Biscuits',
      brands: 'Kerlouan, Biscuiterie du Port',
      ingredients_text_en:
        '_Wheat_ flour, &quot;Breton&quot; __butter__, _soy_lecithin',
      allergens_tags: ['en:gluten', 'en:milk', 'en:soybeans'],
      traces_tags: ['en:nuts', 'en:sesame-seeds'],
      labels_tags: ['en:kosher', 'en:orthodox-union-kosher', 'en:organic'],
      categories_tags: [
        'en:snacks',
        'en:biscuits',
        'en:Petits beurres',
        'fr:galettes',
      ],
      image_front_url: 'https://images.example/front_fr.4.400.jpg',
      last_modified_t: 1_750_000_000,
      unique_scans_n: '31',
    }),
  ).toEqual({
    code: '0071234567898',
    name: 'Butter & Salt Biscuits',
    brand: 'Kerlouan',
    ingredientsText: 'Wheat flour, "Breton" butter, soylecithin',
    allergenTags: ['gluten', 'milk', 'soy'],
    traceTags: ['tree_nut', 'sesame'],
    certificationTags: ['kosher'],
    certifiers: { kosher: 'Orthodox Union' },
    categories: ['en:snacks', 'en:biscuits'],
    photoUri: 'https://images.example/front_fr.4.400.jpg',
    sourceUpdatedAt: '2025-06-15T15:06:40.000Z',
    popularity: 31,
    isDiscontinued: false,
  });
});

test('reads a product that is nothing but a code', () => {
  expect(read({})).toMatchObject({
    name: '',
    brand: null,
    ingredientsText: null,
    allergenTags: [],
    photoUri: null,
    sourceUpdatedAt: null,
  });
});

test.each([
  { allergens_tags: 'en:milk' },
  { traces_tags: [{ id: 'en:nuts' }] },
  { ingredients_text: ['milk'] },
  { code: 'n/a' },
])('refuses a record with %j rather than lose a warning', (fields) => {
  expect(read(fields)).toBeNull();
});

test.each([
  ['on', true],
  [1, true],
  ['', false],
  ['0', false],
])('obsolete: %j means discontinued: %s', (obsolete, expected) => {
  expect(read({ obsolete }).isDiscontinued).toBe(expected);
});

test.each([
  { front_fr: { rev: '12' } },
  { selected: { front: { fr: { rev: 12 } } } },
])('builds an exported row’s photo address from %j', (images) => {
  expect(read({ code: '40111445', lang: 'fr', images }).photoUri).toBe(
    'https://images.openfoodfacts.org/images/products/000/004/011/1445/front_fr.12.400.jpg',
  );
});

describe('the list that is handed over', () => {
  const POLISH = 'Mąka pszenna, woda, sól, drożdże';
  const GERMAN = 'Weizenmehl, Wasser, Salz, Hefe';
  const FRENCH = 'Farine de blé, eau, sel, levure';
  const ENGLISH = 'Wheat flour, water, salt, yeast';

  test.each([
    [
      'is English where there is one',
      { lang: 'fr', ingredients_text: FRENCH, ingredients_text_en: ENGLISH },
      ENGLISH,
    ],
    [
      'is the pack’s own before a translation',
      {
        lang: 'en',
        ingredients_lc: 'de',
        ingredients_text: GERMAN,
        ingredients_text_fr: FRENCH,
      },
      GERMAN,
    ],
    [
      'is one that the engine reads',
      {
        lang: 'pl',
        ingredients_text: POLISH,
        ingredients_text_en: '',
        ingredients_text_de: GERMAN,
      },
      GERMAN,
    ],
    [
      'is not a placeholder',
      { lang: 'fr', ingredients_text: FRENCH, ingredients_text_en: 'See pack' },
      FRENCH,
    ],
    [
      'is not a stub of a longer one',
      { lang: 'fr', ingredients_text: FRENCH, ingredients_text_en: 'Water' },
      FRENCH,
    ],
    [
      'is in any language as a last resort',
      { lang: 'pl', ingredients_text: POLISH },
      POLISH,
    ],
  ])('%s', (_, fields, expected) => {
    expect(read(fields).ingredientsText).toBe(expected);
  });
});

test.each([
  [['en:none'], ['none']],
  [['en:none', 'en:eggs'], ['egg']],
  [
    ['en:crustaceans', 'en:molluscs', 'en:peanuts'],
    ['shellfish', 'mollusc', 'peanut'],
  ],
  [
    ['en:sulphur-dioxide-and-sulphites', 'en:celery'],
    ['sulphite', 'celery'],
  ],
  [
    ['fr:ŒUFS', 'es:frutos-secos', 'en:pork'],
    ['œufs', 'frutos secos', 'pork'],
  ],
])('allergen tags %j become %j', (allergens_tags, expected) => {
  expect(read({ allergens_tags }).allergenTags).toEqual(expected);
});

test.each([
  [['en:halal-quality-control'], ['halal']],
  [
    ['en:coeliac-uk', 'en:no-lactose', 'en:no-nuts'],
    ['gluten_free', 'lactose_free', 'tree_nut_free'],
  ],
  [['en:vegan', 'en:vegetarian', 'en:non-vegan'], ['vegetarian']],
  [['en:vegan', 'en:vegetarian', 'en:non-vegetarian'], []],
  [['en:plant-based', 'en:vegan', 'en:vegetarian'], []],
  [['en:plant-based', 'en:vegan', 'en:the-vegan-society'], ['vegan']],
  [['en:tav-hayosher', 'en:kosher'], []],
  [['en:no-gmo-soy', 'en:free-range-eggs', 'en:low-lactose-finland'], []],
])('labels %j give the marks %j', (labels_tags, expected) => {
  expect(read({ labels_tags }).certificationTags).toEqual(expected);
});

test('"contains gluten" is a warning, and removes the gluten-free mark', () => {
  expect(
    read({
      allergens_tags: ['en:none'],
      labels_tags: ['en:no-gluten', 'en:contains-gluten'],
    }),
  ).toMatchObject({
    allergenTags: ['gluten'],
    certificationTags: [],
  });
});
