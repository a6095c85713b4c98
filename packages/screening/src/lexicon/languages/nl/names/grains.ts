export const grains = `
  wheat: tarwe; durum wheat: durum, durumtarwe, hard tarwe
  spelt, kamut, khorasan, triticale, bulgur, couscous, seitan, freekeh; emmer: emmer, emmerkoren
  einkorn: eenkoorn; barley: gerst, gerste; pearl barley: gort, parelgort; rye: rogge; oat: haver
  oatmeal: havermout; malt: mout; malted: gemout; malt flavor: moutaroma
  malted barley flour: gerst/gerste mout meel/bloem; malted rye flour: rogge mout meel/bloem
  gluten; with gluten: glutenbevattend, glutenhoudend
  cereal with gluten: glutenbevattend/glutenhoudend graan/granen; wheatgrass: tarwegras
  barley grass: gerstegras

  rice: rijst, snelkookrijst, langkorrelrijst, rondkorrelrijst
  brown rice: zilvervliesrijst, zilvervlies rijst; glutinous rice: kleefrijst
  risotto rice: risottorijst; sushi rice: sushirijst; basmati, arborio, carnaroli; corn: maïs
  sweetcorn: suikermaïs; polenta, popcorn, quinoa, teff, sorghum; amaranth: amarant, amaranth
  millet: gierst; buckwheat: boekweit

  cereal: graan, granen, graangewas; multigrain: meergranen; ancient grain: oergraan
  whole grain: volkoren; flour: meel, bloem; wheat flour: tarwebloem, patentbloem
  self raising: zelfrijzend; semolina: griesmeel, gries; groats: grutten, grits; bran: zemel
  germ: kiem; starch: zetmeel; corn starch: maïzena; distarch: dizetmeel; dextrine, maltodextrine
  wheat protein: tarweeiwit; rice protein: rijsteiwit
`;
