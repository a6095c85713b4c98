import type { Family } from '../../family';
import { acids } from './acids';
import { chemicalWords } from './chemical-words';
import { classes } from './classes';
import { colors } from './colors';
import { emulsifiers } from './emulsifiers';
import { enzymes } from './enzymes';
import { flavorings } from './flavorings';
import { glazesAndGases } from './glazes-and-gases';
import { mineralSalts } from './mineral-salts';
import { nutrients } from './nutrients';
import { preservatives } from './preservatives';
import { sweeteners } from './sweeteners';
import { thickeners } from './thickeners';

export const additives: readonly Family[] = [
  acids,
  chemicalWords,
  classes,
  colors,
  emulsifiers,
  enzymes,
  flavorings,
  glazesAndGases,
  mineralSalts,
  nutrients,
  preservatives,
  sweeteners,
  thickeners,
];
