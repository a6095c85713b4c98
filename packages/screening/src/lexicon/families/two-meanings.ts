import type { Family } from '../family';

/** For foreign words that name two different foods. Each is a doubt. */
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
  // "Anís" and "genièvre", in a spice rack and in a bar.
  {
    type: 'compound',
    is: [],
    may: ['alcohol'],
    entries: 'either aniseed or anisette; either juniper or genever',
  },
  // "Röstzwiebeln", as cooked at home and as sold.
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'unsourced_fat'],
    entries: 'either fried or floured onion < onion',
  },
  // French and Italian adjectives that name a food when they stand alone: "croustillant", "haché", "brassé".
  {
    type: 'qualifier',
    is: [],
    may: ['wheat', 'milk', 'egg', 'tree_nut'],
    entries: `crispy or a wafer; crunchy or a brittle; soft or a cake; melting or a cake
      puffed or a souffle; rolled or a cake`,
  },
  {
    type: 'qualifier',
    is: [],
    may: ['meat'],
    entries: `chopped or a mince; pulled or a meat; sauteed or a stew; cured or a meat
      preserved or a confit`,
  },
  {
    type: 'qualifier',
    is: [],
    may: ['milk'],
    entries: `stirred or a yogurt; lightly salted or a butter; grated or a cheese
      melted or a cheese; matured or a cheese`,
  },
];
