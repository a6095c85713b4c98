import type { Family } from '../family';
import { additives } from './additives';
import { animals } from './animals';
import { descriptions } from './descriptions';
import { forms } from './forms';
import { pantry } from './pantry';
import { plants } from './plants';
import { recipes } from './recipes';

export const FAMILIES: readonly Family[] = [
  forms,
  ...additives,
  ...animals,
  ...descriptions,
  ...pantry,
  ...plants,
  ...recipes,
];
