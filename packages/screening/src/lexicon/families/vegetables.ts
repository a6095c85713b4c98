import type { Family } from '../family';

export const vegetables: Family = [
  { type: 'vegetable', is: ['celery'], entries: 'celery; celeriac < celery' },
  {
    type: 'vegetable',
    is: [],
    entries:
      'tomato; carrot; parsnip; cucumber; zucchini, courgette; squash; onion',
  },
  { type: 'root', is: [], entries: 'potato; tapioca, cassava; tiger nut' },
];
