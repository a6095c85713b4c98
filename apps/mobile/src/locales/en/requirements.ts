import type { Pollen, Requirement } from '@meercart/shared';

export const requirements = {
  milk: 'Milk',
  egg: 'Egg',
  fish: 'Fish',
  shellfish: 'Shellfish',
  tree_nut: 'Tree nut',
  peanut: 'Peanut',
  wheat: 'Wheat',
  soy: 'Soy',
  sesame: 'Sesame',
  celery: 'Celery',
  mustard: 'Mustard',
  lupin: 'Lupin',
  mollusc: 'Mollusc',
  sulphite: 'Sulphite',
  gluten: 'Gluten',
  lactose: 'Lactose',
  halal: 'Halal',
  kosher: 'Kosher',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  avoid: 'Avoid list',
} satisfies Record<Requirement, string>;

export const pollens = {
  birch: 'Birch',
  ragweed: 'Ragweed',
  grass: 'Grass',
} satisfies Record<Pollen, string>;
