import type { Family } from '../../family';
import { ANY_SOURCE } from '../forms';

export const fats: Family = [
  {
    type: 'fruit',
    is: [],
    entries: 'palmolein, palmoleine, palmolien, superolein < palm oil',
  },
  {
    type: 'form',
    is: [],
    usually: ['unsourced_fat'],
    from: ANY_SOURCE,
    turns: { soy: 'soy_oil', peanut: 'peanut_oil' },
    entries: 'olein, oleine; stearin, stearine; lipid; triglyceride; grease',
  },
  {
    type: 'pantry',
    is: [],
    entries: `
      mct, mct oil, medium chain triglyceride oil?, caprylic capric triglyceride; essential oil
      oleoresin, oleo resin`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'soy', 'unsourced_fat'],
    from: 'vegan',
    entries: 'margarine, oleomargarine, oleo',
  },
  // Indian law long required sesame oil in it, as a marker.
  {
    type: 'compound',
    is: [],
    may: ['soy', 'sesame'],
    entries: 'vanaspati, vegetable ghee, dalda',
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_soy'],
    from: '@seed, soy, pine, pine tree, corn',
    entries: `
      sterol, phytosterol, sterol/phytosterol ester, e499; stanol, phytostanol, stanol ester
      phosphatidylserine; olestra, olean`,
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_soy', 'maybe_egg'],
    from: '@origin, @seed, @egg, soy',
    entries: 'phospholipid, phosphatide; phosphatidylcholine; lysolecithin',
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'wheat', 'unsourced_fat'],
    entries: 'cooking spray, baking/pan spray',
  },
];
