import type { Family } from '../../family';
import { botanicals } from './botanicals';
import { fruits } from './fruits';
import { fungiAndAlgae } from './fungi-and-algae';
import { grains } from './grains';
import { herbsAndSpices } from './herbs-and-spices';
import { nuts } from './nuts';
import { plantSpecies } from './plant-species';
import { pulses } from './pulses';
import { seeds } from './seeds';
import { vegetables } from './vegetables';

export const plants: readonly Family[] = [
  botanicals,
  fruits,
  fungiAndAlgae,
  grains,
  herbsAndSpices,
  nuts,
  plantSpecies,
  pulses,
  seeds,
  vegetables,
];
