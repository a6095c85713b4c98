import type { Family } from '../family';

export const seafood: Family = [
  {
    type: 'seafood',
    is: ['fish'],
    usually: ['unnamed_species'],
    from: '@seafood',
    entries: 'fish',
  },
  { type: 'seafood', is: ['fish'], entries: 'cod; anchovy; tuna' },
  {
    type: 'seafood',
    is: ['fish'],
    international: true,
    entries: 'gadus morhua? < cod',
  },
  { type: 'seafood', is: ['fish', 'scaleless'], entries: 'catfish; eel' },
  {
    type: 'seafood',
    is: ['crustacean'],
    entries: 'crustacean; shrimp, prawn; crab',
  },
  {
    type: 'seafood',
    is: ['mollusc'],
    entries: 'mollusc, mollusk; oyster; squid, calamari',
  },
];
