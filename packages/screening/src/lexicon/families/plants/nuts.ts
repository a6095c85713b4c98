import type { Family } from '../../family';

export const nuts: Family = [
  {
    type: 'nut',
    is: ['tree_nut'],
    entries: `
      tree nut, treenut, shell fruit; almond, almond nut, badam; marcona < almond; mamra < almond
      hazelnut, hazel nut?, filbert, cobnut, cob nut; cashew, cashew nut, cashewnut, kaju, caju
      walnut, akhrot; heartnut < walnut; pecan, pecan nut; pistachio, pistachio nut, pista
      macadamia, macadamia nut, queensland/bush/bauple nut
      brazil nut, brazilnut, brazils, para/cream nut
      pine nut, pinenut, pine kernel/seed, pignoli, pignolia, pinoli, pinon, pinyon, chilgoza, \
        cedar/indian nut`,
  },
  {
    type: 'nut',
    is: ['peanut'],
    entries: `
      peanut, groundnut, arachis, ground/monkey/earth/pea nut, earthnut, goober, goober pea, \
        moongphali, mungfali, shengdana
      beer nut < peanut; mandelona < peanut; kuli kuli < peanut; redskin peanut < peanut`,
  },
  {
    type: 'nut',
    is: ['minor_nut'],
    entries: `
      chestnut; marron glace; chinquapin; hickory nut; beechnut, beech nut; pili, pili nut; acorn
      ginkgo nut; candlenut, candle nut, kukui, kemiri; baru; mongongo; bunya; paradise nut
      chironji, charoli; argan; apricot kernel; peach kernel; butter nut; lychee nut
      apricot seed, apricot stone/pit; pine; beech mast; sapucaia; breadnut; horse chestnut
      pignut, pig nut
      castanea, castanea sativa < chestnut; dipteryx alata < baru`,
  },
  {
    type: 'nut',
    is: ['tree_nut', 'carrier_alcohol'],
    entries: 'almond extract, almond essence < almond',
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_nut'],
    from: '@nut',
    entries: 'nut butter; nut milk; nutmeat, nut meat; nutty',
  },
  // Brazil is a country too, and in South Asia dry fruit means nuts as much as raisins.
  {
    type: 'compound',
    is: [],
    may: ['tree_nut'],
    entries: 'brazil; dry fruit, dryfruit, mewa',
  },
];
