import type { Family } from '../family';

export const nutsAndSeeds: Family = [
  {
    type: 'nut',
    is: ['tree_nut'],
    entries: 'tree nut; almond; hazelnut, filbert; cashew; walnut; macadamia',
  },
  { type: 'nut', is: ['peanut'], entries: 'peanut, groundnut, arachis' },
  { type: 'nut', is: ['minor_nut'], entries: 'chestnut' },
  {
    type: 'seed',
    is: ['sesame'],
    entries: 'sesame, til, gingelly; tahini < sesame',
  },
  {
    type: 'seed',
    is: [],
    entries: 'sunflower; rapeseed, canola; flax, flaxseed, linseed; hemp; shea',
  },
];
