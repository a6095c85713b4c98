import type { Family } from '../../family';

export const seeds: Family = [
  {
    type: 'seed',
    is: ['sesame'],
    entries: `
      sesame, sesame seed, sesameseed, til, teel, gingelly, gingili, benne, benniseed, beniseed, \
        simsim, sim sim, ajonjoli, ellu, goma
      tahini, tahina, tehina, tahineh, tahin < sesame; gomasio, gomashio < sesame; nerigoma < sesame
      sesamol < sesame; sesamin < sesame; sesamolin < sesame`,
  },
  {
    type: 'seed',
    is: [],
    entries: `
      sunflower, sun flower, sunflower seed, sunflowerseed; safflower, kardi
      rapeseed, rape seed?, canola, colza; cottonseed, cotton seed?; camelina; castor, castor bean
      flax, flaxseed, flax seed, linseed, alsi; flaxmeal < flax; hemp, hempseed, hemp seed
      chia, salba; pumpkin seed, pumpkinseed, pepita < pumpkin
      melon seed, watermelon seed, egusi, magaz
      poppy, poppyseed, khus khus; grapeseed, grape seed; psyllium, ispaghula, isabgol
      sacha inchi, saviseed; lotus seed, makhana, fox nut, foxnut; wattleseed; ogbono; sabja
      niger seed
      shea, shea nut, sheanut, karite; sal, shorea; illipe, illipe nut; kokum, kokum gurgi; mowrah
      mango kernel; cupuacu; babassu; murumuru; jojoba; tara; palm nut`,
  },
];
