import type { Family } from '../family';

export const MILLED =
  '@grain, @pulse, @nut, @seed, @root, coconut, banana, plantain, carob';
const PLANTS = '@grain, @pulse, @nut, @seed, @root, @fruit, @vegetable, @herb';

/** For what can be made from nearly any plant, animal or microbe. */
export const ANY_SOURCE = `@origin, ${PLANTS}, @microbe, @dairy, @egg, @meat, @seafood, milk, butter, meat, nut, seed`;
/** For additives made from fat. */
export const FAT_SOURCES =
  '@origin, @seed, @meat, palm, coconut, soy, corn, olive';

/** Words whose meaning depends on the source named with them. */
export const forms: Family = [
  {
    type: 'lookalike',
    is: [],
    usually: ['milk'],
    from: 'vegan, coconut, almond, cashew, macadamia, oat, rice, soy, hemp, flax, tiger nut',
    entries: 'milk',
  },
  {
    type: 'lookalike',
    is: [],
    usually: ['milk'],
    from: 'vegan, coconut, cashew, oat, soy',
    entries: 'cream',
  },
  {
    type: 'lookalike',
    is: [],
    usually: ['low_lactose_milk'],
    from: 'vegan, @nut, @seed, nut, seed, cocoa, coconut, soy, apple, mango',
    entries: 'butter',
  },
  {
    type: 'lookalike',
    is: [],
    usually: ['meat'],
    from: 'vegan, @nut, @meat, @seafood, coconut',
    entries: 'meat',
  },
  {
    type: 'form',
    is: [],
    usually: ['wheat'],
    from: MILLED,
    entries: 'flour; semolina',
  },
  {
    type: 'form',
    is: [],
    usually: ['gluten'],
    from: '@grain',
    entries: 'gluten',
  },
  {
    type: 'form',
    is: [],
    usually: ['barley_or_rye'],
    from: 'barley, rye, wheat, corn, rice, sorghum, millet, buckwheat',
    entries: 'malt',
  },
  {
    type: 'form',
    is: [],
    usually: ['unnamed_cereal'],
    from: MILLED,
    turns: { wheat: 'wheat_starch' },
    entries: 'starch; dextrin, dextrine, e1400',
  },
  {
    type: 'form',
    is: [],
    from: '@grain, @root',
    turns: { wheat: 'wheat_sugar' },
    entries: 'glucose; dextrose, cerelose; maltodextrin, maltodextrine',
  },
  {
    type: 'form',
    is: [],
    usually: ['maybe_soy', 'unsourced_fat'],
    from: ANY_SOURCE,
    turns: { soy: 'soy_oil', peanut: 'peanut_oil' },
    entries: 'oil; fat < oil; shortening < oil',
  },
  {
    type: 'form',
    is: [],
    usually: ['maybe_soy', 'maybe_egg'],
    from: '@origin, @seed, @egg, soy, oat',
    entries: 'lecithin, lecithine, e322',
  },
  {
    type: 'form',
    is: [],
    usually: ['maybe_milk', 'maybe_soy', 'unnamed_cereal', 'maybe_animal'],
    from: ANY_SOURCE,
    entries: 'protein',
  },
  // German "Eiweiß" and Dutch "eiwit" are egg white until another source is named.
  {
    type: 'form',
    is: [],
    usually: ['egg', 'maybe_soy', 'unnamed_cereal'],
    // Not a bird, whose egg it would be, nor the nuts that macaroons mix it with.
    from: '@origin, @grain, @pulse, @seed, @root, @microbe, @dairy, @egg, @seafood, milk, pork, beef',
    entries: 'protein or egg white',
  },
  {
    type: 'form',
    is: [],
    usually: ['gelatin'],
    from: '@meat, @seafood',
    entries: 'gelatin, gelatine, e441, e428; collagen',
  },
  {
    type: 'form',
    is: [],
    from: '@fruit',
    turns: { grape: 'grape_product' },
    entries: 'juice',
  },
  {
    type: 'form',
    is: [],
    from: '@pantry, @fruit',
    turns: {
      alcohol: null,
      carrier_alcohol: null,
      wine: 'wine_vinegar',
      grape: 'wine_vinegar',
    },
    entries: 'vinegar',
  },
  {
    type: 'form',
    is: [],
    usually: ['unnamed_nut'],
    from: '@nut, coconut, soy, corn, shea, kola, palm',
    entries: 'nut',
  },
  {
    type: 'origin',
    is: [],
    suits: 'vegan',
    entries: `
      vegetable, veg, vegetal, plant
      vegan, plant based
      microbial, microbiological, bacterial, fungal
      synthetic; non animal, non meat`,
  },
  {
    type: 'origin',
    is: [],
    suits: 'vegetarian',
    entries: 'vegetarian, veggie, meatless',
  },
  // An oil that is pressed and not refined keeps its source's protein.
  {
    type: 'qualifier',
    is: [],
    entries:
      'unrefined, cold/expeller pressed, expeller, expelled, extruded, virgin, crude',
  },
];
