import type { Family } from '../family';

export const grains: Family = [
  {
    type: 'grain',
    is: ['wheat'],
    entries: 'wheat; spelt; durum; enriched flour',
  },
  { type: 'grain', is: ['barley_or_rye'], entries: 'barley; rye' },
  { type: 'grain', is: ['oats'], entries: 'oat' },
  {
    type: 'grain',
    is: [],
    entries: 'rice; corn, maize; polenta < corn; millet; sorghum; buckwheat',
  },
];
