import type { Family } from '../family';

export const qualifiers: Family = [
  { type: 'part', is: [], entries: 'kernel; leaf, leaves; peel' },
  {
    type: 'part',
    is: [],
    usually: ['unnamed_seed'],
    from: '@seed, @fruit, @vegetable, @herb, @grain, @pulse',
    entries: 'seed',
  },
  {
    type: 'part',
    is: [],
    usually: ['unnamed_cereal'],
    from: '@grain, @pulse, @seed',
    entries: 'bran; germ',
  },
  {
    type: 'preparation',
    is: [],
    entries: 'powder; paste; extract; concentrate; piece; syrup',
  },
  {
    type: 'qualifier',
    is: [],
    entries: 'organic; dried; roasted; skimmed, skim; whole; natural',
  },
  {
    type: 'qualifier',
    is: [],
    imitates: true,
    entries: 'flavored; style; substitute',
  },
];
