import type { Family } from '../family';

export const pantry: Family = [
  { type: 'pantry', is: [], entries: 'water; salt; sugar; cocoa/cacao butter' },
  { type: 'pantry', is: ['honey'], entries: 'honey' },
  { type: 'pantry', is: ['alcohol'], entries: 'rum' },
  { type: 'pantry', is: ['wine'], entries: 'wine; sherry' },
  {
    type: 'pantry',
    is: ['carrier_alcohol'],
    entries: 'alcohol, ethanol; vanilla extract',
  },
  { type: 'microbe', is: [], entries: 'yeast; culture' },
];
