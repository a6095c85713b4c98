import type { Family } from '../../family';
import { asianSauces } from './asian-sauces';
import { breads } from './breads';
import { cakes } from './cakes';
import { components } from './components';
import { confectionery } from './confectionery';
import { desserts } from './desserts';
import { dishes } from './dishes';
import { pastas } from './pastas';
import { sauces } from './sauces';
import { seasonings } from './seasonings';
import { snacks } from './snacks';

export const recipes: readonly Family[] = [
  asianSauces,
  breads,
  cakes,
  components,
  confectionery,
  desserts,
  dishes,
  pastas,
  sauces,
  seasonings,
  snacks,
];
