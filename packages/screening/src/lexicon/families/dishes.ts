import type { Family } from '../family';

export const dishes: Family = [
  { type: 'compound', is: [], may: ['milk', 'soy'], entries: 'chocolate' },
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    may: ['mustard'],
    from: 'vegan',
    entries: 'mayonnaise, mayo',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['egg'],
    from: 'rice, @pulse',
    entries: 'noodle',
  },
  { type: 'compound', is: ['soy'], may: ['wheat'], entries: 'soy/soya sauce' },
  {
    type: 'compound',
    is: [],
    usually: ['maybe_animal'],
    may: ['unnamed_spice'],
    from: '@origin, @vegetable, @meat, @seafood',
    entries: 'stock, broth, bouillon',
  },
];
