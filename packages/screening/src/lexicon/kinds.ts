import { ALERT_CODES, DIETS, FAITHS, type Requirement } from '@meercart/shared';

export interface Ruling<Why extends string> {
  status: 'fails' | 'maybe';
  /** Names the line that the Why sheet shows. */
  why: Why;
  requirements: readonly Requirement[];
}

function ruling(status: 'fails' | 'maybe') {
  return <const Why extends string>(
    why: Why,
    ...requirements: Requirement[]
  ): Ruling<Why> => ({ status, why, requirements });
}

const fails = ruling('fails');
const maybe = ruling('maybe');

const notVegetarianSeafood = fails('seafood', 'vegan', 'vegetarian');
const notVegetarianMeat = fails('meat', ...DIETS);

/** What each kind of thing means for each requirement. A requirement left out is unaffected. */
export const KINDS = {
  // Dairy and egg
  milk: [
    fails('is_milk', 'milk'),
    fails('has_lactose', 'lactose'),
    fails('dairy', 'vegan'),
  ],
  low_lactose_milk: [
    fails('is_milk', 'milk'),
    maybe('little_lactose', 'lactose'),
    fails('dairy', 'vegan'),
  ],
  milk_derived: [fails('milk_derived', 'vegan')],
  cheese: [maybe('cheese_supervision', 'kosher')],
  whey: [maybe('whey_rennet', 'halal'), maybe('cheese_supervision', 'kosher')],
  egg: [fails('is_egg', 'egg'), fails('egg', 'vegan')],

  // Seafood
  fish: [fails('is_fish', 'fish'), notVegetarianSeafood],
  sea_creature: [notVegetarianSeafood],
  scaleless: [fails('scaleless', 'kosher')],
  unnamed_species: [maybe('unnamed_species', 'kosher')],
  crustacean: [
    fails('is_crustacean', 'shellfish'),
    notVegetarianSeafood,
    fails('shellfish_not_kosher', 'kosher'),
    maybe('shellfish_schools', 'halal'),
  ],
  mollusc: [
    fails('is_mollusc', 'mollusc'),
    maybe('mollusc_for_shellfish', 'shellfish'),
    notVegetarianSeafood,
    fails('shellfish_not_kosher', 'kosher'),
    maybe('shellfish_schools', 'halal'),
  ],

  // Plant allergens and sulphites
  tree_nut: [fails('is_tree_nut', 'tree_nut')],
  minor_nut: [maybe('minor_nut', 'tree_nut')],
  unnamed_nut: [maybe('unnamed_nut', 'tree_nut', 'peanut')],
  peanut: [fails('is_peanut', 'peanut')],
  peanut_oil: [maybe('refined_oil', 'peanut')],
  soy: [fails('is_soy', 'soy')],
  soy_oil: [maybe('refined_oil', 'soy')],
  sesame: [fails('is_sesame', 'sesame')],
  celery: [fails('is_celery', 'celery')],
  mustard: [fails('is_mustard', 'mustard')],
  lupin: [fails('is_lupin', 'lupin')],
  sulphite: [fails('is_sulphite', 'sulphite')],
  sulphited: [maybe('sulphited', 'sulphite')],

  // Cereals
  wheat: [fails('is_wheat', 'wheat'), fails('has_gluten', 'gluten')],
  wheat_starch: [fails('is_wheat', 'wheat'), fails('wheat_starch', 'gluten')],
  wheat_sugar: [fails('is_wheat', 'wheat')],
  declared_wheat_sugar: [
    fails('is_wheat', 'wheat'),
    maybe('wheat_sugar', 'gluten'),
  ],
  barley_or_rye: [fails('has_gluten', 'gluten')],
  gluten: [fails('is_gluten', 'gluten'), maybe('unnamed_gluten', 'wheat')],
  oats: [maybe('oats', 'gluten')],
  brewing_yeast: [maybe('brewing_yeast', 'gluten')],
  unnamed_cereal: [maybe('unnamed_cereal', 'wheat', 'gluten')],

  // Land animals
  pork: [notVegetarianMeat, fails('pork', ...FAITHS)],
  meat: [notVegetarianMeat, maybe('slaughter', ...FAITHS)],
  unkosher_meat: [
    notVegetarianMeat,
    fails('forbidden_animal', 'kosher'),
    maybe('slaughter', 'halal'),
  ],
  forbidden_meat: [notVegetarianMeat, fails('forbidden_animal', ...FAITHS)],
  blood: [fails('animal_part', ...DIETS), fails('blood', ...FAITHS)],
  animal_part: [fails('animal_part', ...DIETS), maybe('slaughter', ...FAITHS)],
  gelatin: [
    fails('gelatin', 'vegan', 'vegetarian'),
    maybe('unnamed_animal', 'pescatarian', ...FAITHS),
  ],
  animal_rennet: [
    fails('animal_rennet', ...DIETS),
    maybe('rennet_schools', 'halal'),
    maybe('cheese_supervision', 'kosher'),
  ],
  insect: [
    fails('insect', ...DIETS, 'kosher'),
    maybe('insect_schools', 'halal'),
  ],
  shellac: [
    fails('shellac', 'vegan'),
    maybe('shellac_opinions', 'vegetarian', 'pescatarian', 'kosher'),
  ],
  honey: [fails('honey', 'vegan')],
  bee_product: [fails('bee_product', 'vegan')],
  wool_grease: [fails('wool_grease', 'vegan')],

  // What a maker's "not suitable for" declares
  not_vegetarian: [
    fails('unsuitable', 'vegetarian', 'vegan'),
    maybe('unsuitable', 'pescatarian'),
  ],
  not_vegan: [fails('unsuitable', 'vegan')],
  not_halal: [fails('unsuitable', 'halal')],
  not_kosher: [fails('unsuitable', 'kosher')],

  // Alcohol and grapes
  alcohol: [fails('alcohol', 'halal')],
  carrier_alcohol: [maybe('carrier_alcohol', 'halal')],
  wine: [
    fails('alcohol', 'halal'),
    maybe('grape_supervision', 'kosher'),
    maybe('sulphited', 'sulphite'),
  ],
  wine_vinegar: [
    maybe('wine_vinegar', 'halal'),
    maybe('grape_supervision', 'kosher'),
    maybe('sulphited', 'sulphite'),
  ],
  grape: [],
  grape_product: [maybe('grape_supervision', 'kosher')],

  // Things whose source the label leaves open
  unsourced_fat: [maybe('unsourced_fat', ...DIETS, ...FAITHS)],
  unsourced_enzyme: [maybe('unsourced_enzyme', ...DIETS, ...FAITHS)],
  unsourced_rennet: [
    maybe('unsourced_rennet', ...DIETS, 'kosher'),
    maybe('rennet_schools', 'halal'),
  ],
  maybe_animal: [maybe('maybe_animal', ...DIETS, ...FAITHS)],
  maybe_not_vegan: [maybe('maybe_animal', 'vegan')],
  maybe_milk: [maybe('maybe_milk', 'milk', 'lactose', 'vegan')],
  maybe_egg: [maybe('maybe_egg', 'egg', 'vegan')],
  maybe_fish: [maybe('maybe_fish', 'fish', 'vegan', 'vegetarian', 'kosher')],
  maybe_soy: [maybe('maybe_soy', 'soy')],
  unnamed_seed: [maybe('unnamed_seed', 'sesame', 'mustard')],
  unnamed_spice: [maybe('unnamed_spice', 'celery', 'mustard')],
  unnamed_recipe: [
    maybe(
      'unnamed_recipe',
      'celery',
      'mustard',
      'lactose',
      ...DIETS,
      ...FAITHS,
    ),
  ],
  /** Counts only for a member who has chosen Strict. */
  natural_flavor: [
    maybe('natural_flavor', ...ALERT_CODES, 'lactose', ...DIETS, ...FAITHS),
  ],
} satisfies Record<string, readonly Ruling<string>[]>;

export type Kind = keyof typeof KINDS;
export type KindExplanation = (typeof KINDS)[Kind][number]['why'];
