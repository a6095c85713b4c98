import type { Family } from '../../family';
import { cultures } from './cultures';
import { drinks } from './drinks';
import { fats } from './fats';
import { staples } from './staples';
import { sugars } from './sugars';

export const pantry: readonly Family[] = [
  cultures,
  drinks,
  fats,
  staples,
  sugars,
];
