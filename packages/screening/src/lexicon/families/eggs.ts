import type { Family } from '../family';

export const eggs: Family = [
  {
    type: 'egg',
    is: ['egg'],
    entries: 'egg; yolk; albumen, albumin; lysozyme, e1105',
  },
];
