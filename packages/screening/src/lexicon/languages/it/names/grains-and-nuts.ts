const grains = `
  wheat: grano, frumento, grano farro, grano arso, gentil rosso, perciasacchi, russello, solina, verna
  durum wheat: grano/frumento duro, senatore cappelli, timilia, tumminia, saragolla
  soft wheat: grano/frumento tenero
  spelt: spelta, farro spelta, farro grande, farricello, faricello di spelta; emmer: farro? dicocco
  einkorn: farro? monococco; kamut: kamut, khorasan; manitoba flour: manitoba
  couscous: couscous, cous cous, cuscus; bulgur: bulgur, bulghur
  gluten: glutine, celiaci, celiaco, celiachia; barley: orzo; rye: segale, segala; oat: avena
  malt: malto; malted: maltato; malt flavor: aroma di malto; wort: mosto di malto/birra
  flour: farina, sfarinato; semolina: semola, semolino; semolina of: semolato di
  bran: crusca, cruschello, tritello; germ: germe; grain: chicco, granaglia
  whole grain: integrale, semintegrale, semi integrale, semigreggio; cereal: cereale
  multigrain: multicereale; floured: infarinato; starch: amido, fecola; corn starch: maizena
  wheat starch: frumina; dextrin: destrina; fiber: fibra; protein: proteina, proteico; rice: riso
  brown rice: riso integrale
  wild rice: riso selvatico/selvaggio, zizania/zizzania acquatica/palustris?
  corn: mais, granoturco, granturco, grano turco; popcorn: popcorn, pop corn; cob: pannocchia di
  buckwheat: grano? saraceno; millet: miglio; sorghum: sorgo; amaranth: amaranto; waxy: ceroso
  glutinous: glutinoso; jasmine rice: riso jasmin/jasmine/gelsomino; wheatgrass: erba di grano
  barley grass: erba di/d orzo; corn kernels: grani di mais
  cornmeal: farina bramata/fioretto, fumetto di mais; flour mix: miscela/mix di farine
  crisp rice: riso croccante; cracked wheat: grano spezzato; baby corn: pannocchietta
  meal: farinaccio, farinetta; groats: faricello
  farro, triticale, tritordeum, seitan, porridge, basmati, arborio, carnaroli, polenta, quinoa, teff
  fonio, grits, koji
`;

const pulses = `
  soy: soia, soja, soya; soybean: fagiolo/seme di soia; soy yogurt: yogurt di soia
  textured vegetable protein: proteina vegetale testurizzata/ristrutturata; lupin: lupino
  legume: legume, leguminosa; bean: fagiolo; green bean: fagiolino; borlotti: borlotto
  cannellini: cannellino; black eyed bean: fagiolo dall/all occhio; broad bean: fava, favetta
  mung: mungo, mung; adzuki: azuki, adzuki; kidney bean: red/fagiolo kidney
  pea: pisello, pisellino, roveja; snow pea: taccola; chickpea: cece; lentil: lenticchia
  coral lentil: lenticchia corallo; vetch: cicerchia; carob: carruba, carrubo
  alfalfa: alfalfa, erba medica; beluga lentil: lenticchia beluga; brown lentil: lenticchia marrone
  butter bean: fagiolo bianco? di spagna, fagiolo corona
  tofu, tempeh, edamame, natto, okara, miso, guar, pinto, flageolet, aquafaba
`;

const nuts = `
  tree nuts: frutta/frutto secca? a/con/in/da/col guscio duro?
  tree nuts: frutta/frutto secca? di/dal/al? guscio duro?
  nuts: frutta secca, frutti secchi, noci miste, frutta oleosa, frutti oleosi
  almond: mandorla, mandorlato, mandorlo; hazelnut: nocciola, nocciolato, avellana, nocciolino
  walnut: noce, noce comune, gheriglio, gheriglio di noce
  cashew: anacardio, anacardo, noce di/d acagiù/anacardio, acagiù, noce di cajù, cajù
  pecan: pecan, noce di? pecan; pistachio: pistacchio
  macadamia: macadamia, noce di? macadamia, noce del queensland; pine nut: pinolo, pinolato
  brazil nut: noce del brasile/pará, noce brasiliana/amazzonica, noce dell'amazzonia; brazil: brasile
  peanut: arachide, nocciolina americana?, spagnoletta, bagigi; chestnut: castagna, marrone
  acorn: ghianda; apricot kernel: armellina, mandorla/nocciolo/seme di/d albicocca
  almond extract: estratto/essenza di mandorla; almond paste: pasta di? mandorla
  hazelnut paste: pasta di? nocciola; pistachio paste: pasta di? pistacchio
  walnut paste: pasta di noce; peanut paste: pasta di/d arachide; cashew paste: pasta di/d anacardo
  hazelnut spread: crema di/alla/alle nocciola; almond spread: crema di mandorla
  pistachio spread: crema di/al pistacchio; peanut butter: crema di/d arachide
  chestnut puree: crema di marroni/castagne; nut paste: pasta/crema di frutta secca
  slivered almonds: filetti di mandorle, mandorle a/in filetti
  marron glace, argan
`;

const seeds = `
  seed: seme, semi, semi oleosi; sesame: sesamo, giuggiulena
  tahini: tahini, tahin, tahina, pasta/crema di sesamo; sunflower: girasole
  rapeseed: colza, canola, ravizzone; flax: lino; hemp: canapa; poppy: papavero; safflower: cartamo
  cottonseed: cotone; grapeseed: vinacciolo, seme di/d uva; shea: karité; castor: ricino
  psyllium: psillio, psyllium; mango kernel: nocciolo di mango
  palm kernel: palmisto, nocciolo di palma; brown flax: lino marrone; nigella seed: cumino nero
  gomasio, chia, camelina, illipe, kokum, shorea, sal
`;

export const grainsAndNuts = [grains, pulses, nuts, seeds];
