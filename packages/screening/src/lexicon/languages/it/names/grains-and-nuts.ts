const grains = `
  wheat: grano, frumento; durum wheat: grano/frumento duro, senatore cappelli, timilia, tumminia, saragolla; soft wheat: grano/frumento tenero
  spelt: spelta, farro spelta; farro; emmer: farro? dicocco; einkorn: farro? monococco; kamut: kamut, khorasan; manitoba flour: manitoba
  couscous: couscous, cous cous, cuscus; bulgur: bulgur, bulghur; triticale, tritordeum, seitan; gluten: glutine
  barley: orzo; rye: segale, segala; oat: avena; malt: malto; malted: maltato; malt flavor: aroma di malto; wort: mosto di malto/birra
  flour: farina, sfarinato; semolina: semola, semolino, semolato di; bran: crusca, cruschello, tritello; germ: germe
  grain: chicco, granaglia; whole grain: integrale; cereal: cereale; multigrain: multicereale; floured: infarinato; porridge
  starch: amido, fecola; corn starch: maizena; wheat starch: frumina; dextrin: destrina; fiber: fibra; protein: proteina, proteico
  rice: riso; brown rice: riso integrale; wild rice: riso selvatico/selvaggio; basmati, arborio, carnaroli
  corn: mais, granoturco, granturco, grano turco; popcorn: popcorn, pop corn; cob: pannocchia di; polenta
  buckwheat: grano? saraceno; millet: miglio; sorghum: sorgo; amaranth: amaranto; quinoa, teff, fonio
`;

const pulses = `
  soy: soia, soja, soya; soybean: fagiolo/seme di soia; tofu, tempeh, edamame, natto, okara, miso; soy yogurt: yogurt di soia
  textured vegetable protein: proteina vegetale testurizzata/ristrutturata; lupin: lupino; legume: legume, leguminosa
  bean: fagiolo; green bean: fagiolino; borlotti: borlotto; cannellini: cannellino; black eyed bean: fagiolo dall/all occhio
  broad bean: fava, favetta; mung: mungo, mung; adzuki: azuki, adzuki; kidney bean: red? kidney; pea: pisello, pisellino; snow pea: taccola
  chickpea: cece; lentil: lenticchia; coral lentil: lenticchia corallo; vetch: cicerchia; carob: carruba, carrubo
  alfalfa: alfalfa, erba medica; guar
`;

const nuts = `
  tree nuts: frutta/frutto secca? a/con/in/da/col guscio duro?; nuts: frutta secca, frutti secchi, noci miste, frutta oleosa
  almond: mandorla, mandorlato; hazelnut: nocciola, nocciolato; walnut: noce, noce comune, gheriglio, gheriglio di noce
  cashew: anacardio, anacardo, noce di/d acagiù/anacardio, acagiù; pecan: pecan, noce di? pecan; pistachio: pistacchio
  macadamia: macadamia, noce di? macadamia, noce del queensland; pine nut: pinolo
  brazil nut: noce del brasile/pará, noce brasiliana/amazzonica, noce dell'amazzonia; brazil: brasile
  peanut: arachide, nocciolina americana?, spagnoletta, bagigi; chestnut: castagna, marroni; marron glace; acorn: ghianda; argan
  apricot kernel: armellina, mandorla/nocciolo/seme di/d albicocca; almond extract: estratto/essenza di mandorla
  almond paste: pasta di? mandorla; hazelnut paste: pasta di? nocciola; pistachio paste: pasta di? pistacchio; walnut paste: pasta di noce
  peanut paste: pasta di/d arachide; cashew paste: pasta di/d anacardo; hazelnut spread: crema di/alla/alle nocciola
  almond spread: crema di mandorla; pistachio spread: crema di/al pistacchio; peanut butter: crema di/d arachide
  chestnut puree: crema di marroni/castagne
`;

const seeds = `
  seed: seme, semi, semi oleosi; sesame: sesamo, giuggiulena; tahini: tahini, tahin, tahina, pasta/crema di sesamo; gomasio
  sunflower: girasole; rapeseed: colza, canola, ravizzone; flax: lino; hemp: canapa; poppy: papavero; safflower: cartamo
  cottonseed: cotone; grapeseed: vinacciolo, seme di/d uva; shea: karité; castor: ricino; psyllium: psillio, psyllium
  chia, camelina, illipe, kokum, shorea, sal; mango kernel: nocciolo di mango; palm kernel: palmisto, nocciolo di palma
`;

export const grainsAndNuts = [grains, pulses, nuts, seeds];
