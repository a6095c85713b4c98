import { additiveClasses } from './additive-classes';
import { additives } from './additives';
import { bakedGoods } from './baked-goods';
import { cheeses } from './cheeses';
import { dairyAndEggs } from './dairy-and-eggs';
import { descriptions } from './descriptions';
import { dishes } from './dishes';
import { drinks } from './drinks';
import { fruits } from './fruits';
import { grains } from './grains';
import { herbsAndSpices } from './herbs-and-spices';
import { meats } from './meats';
import { nutrients } from './nutrients';
import { nutsAndSeeds } from './nuts-and-seeds';
import { pantry } from './pantry';
import { preparations } from './preparations';
import { seafood } from './seafood';
import { sweets } from './sweets';
import { vegetables } from './vegetables';

export const names = [
  additiveClasses,
  additives,
  bakedGoods,
  cheeses,
  dairyAndEggs,
  descriptions,
  dishes,
  drinks,
  fruits,
  grains,
  herbsAndSpices,
  meats,
  nutrients,
  nutsAndSeeds,
  pantry,
  preparations,
  seafood,
  sweets,
  vegetables,
];
