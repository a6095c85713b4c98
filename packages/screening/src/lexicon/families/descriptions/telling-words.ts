import type { Family } from '../../family';

/** Harmless beside a food, but each is a doubt where it has lost the noun that it usually describes. */
export const tellingWords: Family = [
  {
    type: 'qualifier',
    is: [],
    may: ['milk'],
    entries: `
      skimmed, skim; toned; nonfat, non fat; condensed; homogenized; unhomogenized; heavy whipping
      delactosed; micellar; evaporated; lowfat, low/lower fat; reduced fat, fat reduced; full fat`,
  },
  // Labels name these animals for their milk and eggs far more often than for their flesh.
  {
    type: 'qualifier',
    is: [],
    may: ['milk', 'meat'],
    entries: 'cow; grass fed, grassfed; grain fed, corn fed',
  },
  {
    type: 'qualifier',
    is: [],
    may: ['egg', 'meat'],
    entries: 'hen; free range; cage free',
  },
  {
    type: 'qualifier',
    is: [],
    may: ['egg'],
    entries: 'scrambled; hard boiled; liquid whole, whole liquid',
  },
  {
    type: 'qualifier',
    is: [],
    may: ['wheat'],
    entries:
      'whole grain, wholegrain; all purpose; self raising, self rising; strong white',
  },
  {
    type: 'qualifier',
    is: [],
    may: ['meat'],
    entries: `
      roast; lean; boneless; deboned; boned; rindless; streaky; corned; rotisserie; rendered
      mechanically; devon; pulled`,
  },
  {
    type: 'qualifier',
    is: [],
    may: ['fish', 'crustacean', 'mollusc'],
    entries: 'caught; filleted; gutted; deveined; headless; shucked',
  },
  { type: 'qualifier', is: [], may: ['insect'], entries: 'natural red' },
  { type: 'qualifier', is: [], may: ['alcohol'], entries: 'vol' },
];
