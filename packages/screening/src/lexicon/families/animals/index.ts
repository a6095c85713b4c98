import type { Family } from '../../family';
import { byProducts } from './by-products';
import { charcuterie } from './charcuterie';
import { cheeses } from './cheeses';
import { cuts } from './cuts';
import { dairy } from './dairy';
import { eggs } from './eggs';
import { fish } from './fish';
import { meats } from './meats';
import { seafoodSpecies } from './seafood-species';
import { shellfish } from './shellfish';

export const animals: readonly Family[] = [
  byProducts,
  charcuterie,
  cheeses,
  cuts,
  dairy,
  eggs,
  fish,
  meats,
  seafoodSpecies,
  shellfish,
];
