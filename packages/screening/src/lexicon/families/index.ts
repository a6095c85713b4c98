import type { Family } from '../family';
import { additives } from './additives';
import { dairy } from './dairy';
import { dishes } from './dishes';
import { eggs } from './eggs';
import { forms } from './forms';
import { fruits } from './fruits';
import { grains } from './grains';
import { herbs } from './herbs';
import { meats } from './meats';
import { nutsAndSeeds } from './nuts-and-seeds';
import { pantry } from './pantry';
import { pulses } from './pulses';
import { qualifiers } from './qualifiers';
import { seafood } from './seafood';
import { vegetables } from './vegetables';

export const FAMILIES: readonly Family[] = [
  additives,
  dairy,
  dishes,
  eggs,
  forms,
  fruits,
  grains,
  herbs,
  meats,
  nutsAndSeeds,
  pantry,
  pulses,
  qualifiers,
  seafood,
  vegetables,
];
