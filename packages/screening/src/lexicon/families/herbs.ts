import type { Family } from '../family';

export const herbs: Family = [
  { type: 'herb', is: ['mustard'], entries: 'mustard; mustard flour' },
  {
    type: 'herb',
    is: [],
    entries:
      'parsley; fennel; coriander, cilantro; chamomile; echinacea; cocoa, cacao; kola',
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_spice'],
    entries: 'spice; seasoning',
  },
];
