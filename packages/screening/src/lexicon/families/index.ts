import type { Family } from '../family';
import { additives } from './additives';
import { animals } from './animals';
import { brands } from './brands';
import { descriptions } from './descriptions';
import { forms } from './forms';
import { pantry } from './pantry';
import { plants } from './plants';
import { recipes } from './recipes';
import { twoMeanings } from './two-meanings';

export const FAMILIES: readonly Family[] = [
  brands,
  forms,
  twoMeanings,
  ...additives,
  ...animals,
  ...descriptions,
  ...pantry,
  ...plants,
  ...recipes,
];
