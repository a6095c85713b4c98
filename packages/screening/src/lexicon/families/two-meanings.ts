import type { Family } from '../family';

/** For Spanish words that name one food in one country and another in the next. Each is a doubt. */
export const twoMeanings: Family = [
  // "Manteca", in Argentina and in Spain.
  {
    type: 'compound',
    is: [],
    may: ['low_lactose_milk', 'pork'],
    entries: 'either butter or lard',
  },
  // "Tuna", in Mexico and in Puerto Rico.
  {
    type: 'compound',
    is: [],
    may: ['fish'],
    entries: 'either prickly pear or tuna',
  },
  // "Tortilla", in Mexico and in Spain.
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'egg', 'unnamed_recipe'],
    entries: 'either tortilla or omelette',
  },
];
