import type { Family } from '../family';

export const pulses: Family = [
  { type: 'pulse', is: ['soy'], entries: 'soy, soya, soybean; tofu < soy' },
  { type: 'pulse', is: ['lupin'], entries: 'lupin, lupine, lupini' },
  {
    type: 'pulse',
    is: [],
    entries: 'pea; chickpea, garbanzo; butter bean; carob',
  },
];
