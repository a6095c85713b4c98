import type { Family } from '../../family';

export const staples: Family = [
  {
    type: 'pantry',
    is: [],
    entries: `
      water, aqua, well water, h2o; seawater, sea water; ice; steam; seltzer; soda water, club soda
      brine; air; salt, sodium chloride, nacl, namak
      sea salt, seasalt, marine salt, fleur de sel, sel gris/marin, sel de guerande < salt
      rock salt, desert salt < salt; kala namak < salt; sendha namak < salt; alaea < salt; smoke
      woodsmoke; ash; charcoal
      clay; cider vinegar < apple; acetum; grain vinegar`,
  },
  {
    type: 'pantry',
    is: ['wine_vinegar'],
    entries:
      'balsamic, balsamico, aceto balsamico, aceto balsamico di modena < grape',
  },
];
