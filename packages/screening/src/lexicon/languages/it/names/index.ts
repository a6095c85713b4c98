import { additives } from './additives';
import { bakingAndSweets } from './baking-and-sweets';
import { chemicals } from './chemicals';
import { dairyAndEggs } from './dairy-and-eggs';
import { descriptions } from './descriptions';
import { dishes } from './dishes';
import { grainsAndNuts } from './grains-and-nuts';
import { herbsAndSpices } from './herbs-and-spices';
import { meats } from './meats';
import { pantry } from './pantry';
import { produce } from './produce';
import { seafood } from './seafood';

export const names = [
  ...dairyAndEggs,
  ...meats,
  ...seafood,
  ...grainsAndNuts,
  ...produce,
  ...herbsAndSpices,
  ...pantry,
  ...bakingAndSweets,
  ...dishes,
  ...additives,
  ...chemicals,
  ...descriptions,
];
