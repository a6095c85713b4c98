const grains = `
  wheat: trigo, candeal; durum wheat: trigo duro/durum/candeal/cristalino; spelt: espelta, escanda
  einkorn: escaña; kamut: kamut, khorasan, jorasán; couscous: cuscús, couscous, cous cous
  bulgur: bulgur, burgol; gluten: gluten, tacc, celíaco; vital gluten: gluten vital
  strong flour: harina de gran/media? fuerza; barley: cebada; rye: centeno; oat: avena; malt: malta
  malted: malteado; malt flavor: aroma/sabor de/a? malta; wort: mosto de malta/cebada/cerveza
  spent grain: bagazo de cerveza; toasted cereal flour: gofio, máchica; flour: harina
  semolina: sémola, semolina, semolín, harinilla; bran: salvado, afrecho; germ: germen; grain: grano
  whole grain: integral, grano entero; whole grains: granos enteros
  multigrain: multicereal, multigrano; starch: almidón, fécula; corn starch: maicena, maizena
  dextrin: dextrina; fiber: fibra; protein: proteína, proteico; floured: enharinado, harinado
  rice: arroz; brown rice: arroz integral; wild rice: arroz salvaje
  corn: maíz, elote, choclo, jojoto, millo; popcorn: palomita, pochoclo, canchita, crispeta
  cob: mazorca; toasted corn: kikos, pinole; corn masa: masa de maíz; hominy: maíz pozolero
  buckwheat: trigo sarraceno, alforfón, sarraceno; millet: mijo; sorghum: sorgo
  quinoa: quinoa, quinua; amaranth: amaranto, kiwicha; kaniwa: cañihua, kañiwa, cañahua
  soft wheat: trigo blando; emmer: trigo farro; grits: grits, gritz; groats: grañón
  corn kernels: granos de elote/choclo; puffed corn: tortita de maíz
  wheatgrass: hierba/pasto de trigo; barley grass: hierba de cebada; puffed grain: pipoca
  hominy or wheat: mote; flour mix: mezcla de harinas; jasmine rice: arroz jazmín
  glutinous: glutinoso; waxy: céreo, ceroso
  triticale, tritordeum, farro, seitan, freekeh, cereal, porridge, basmati, arborio, carnaroli
  polenta, nixtamal, teff, fonio, koji
`;

const pulses = `
  soy: soja, soya; soybean: haba/frijol/poroto/grano/semilla de soja/soya
  textured vegetable protein: proteína vegetal texturizada, carne de soja/soya
  soy yogurt: yogur de soja/soya; lupin: altramuz, lupino, lupín, chocho, tarwi, tarhui
  legume: legumbre, leguminosa
  bean: alubia, judía, frijol, frejol, poroto, habichuela, caraota, judión, faba, fabe, pocha
  green bean: judía verde, ejote, vainita, chaucha; pinto bean: alubia/judía/frijol pinta/pinto
  kidney bean: alubia/judía de? riñón; broad bean: haba, habita; mung: mungo, mung
  adzuki: azuki, adzuki; pea: guisante, petit pois, arveja, chícharo, alverja; snow pea: tirabeque
  chickpea: garbanzo, garbanzo lechoso; lentil: lenteja; pigeon pea: gandul, guandú
  vetch: almorta, veza; carob: algarroba, algarrobo, garrofa; mesquite: mezquite
  coral lentil: lenteja coral; beluga lentil: lenteja beluga/caviar; blonde lentil: lenteja rubia
  butter bean: garrofón, pallar; black eyed bean: carilla, caupí; flageolet: flageolet, verdina
  beansprout: diente de dragón; soybean paste: pasta de soja/soya
  tofu, tempeh, edamame, natto, okara, miso, alfalfa, guar, cannellini, aquafaba
  wax bean: judía de? mantequilla/manteca
`;

const nuts = `
  tree nuts: fruto/fruta seco? de/con cáscara dura?, nuez de árbol/árboles, nuez arbórea
  tree nuts: fruto/fruta seco? en? cáscara dura?
  nuts: fruto seco, nueces mixtas, mezcla de nueces, fruto oleaginoso
  almond: almendra, almendrado, almendruco, largueta; hazelnut: avellana, avellanado
  walnut: nuez, nuez de nogal/castilla, nogal
  cashew: anacardo, marañón, merey, cajú, cajuil, nuez de la? india
  cashew: castaña/nuez de cajú/marañón/anacardo
  pecan: pecana, pacana, pecán, nuez de? pecana/pacana/pecán/pecanera
  pistachio: pistacho, pistache, alfóncigo
  macadamia: macadamia, nuez de? macadamia, nuez de australia/queensland; pine nut: piñón
  brazil nut: nuez/castaña de/del brasil/pará, nuez/castaña amazónica/brasileña, coquito de brasil
  brazil: brasil; peanut: cacahuete, cacahuate, maní, manises, cacahué
  peanut butter: crema/manteca de cacahuete/cacahuate/maní; chestnut: castaña; acorn: bellota
  apricot kernel: hueso/almendra/pepita de albaricoque/damasco/chabacano
  almond extract: extracto/esencia de almendra; almond paste: pasta de almendra
  hazelnut paste: pasta de avellana; pistachio paste: pasta de pistacho
  peanut paste: pasta de cacahuete/cacahuate/maní; walnut paste: pasta de nuez
  cashew paste: pasta de anacardo; hazelnut spread: crema de avellana
  almond spread: crema de almendra; peanuts in wheat and soy: cacahuate/cacahuete/maní japonés
  nut paste: pasta/crema de frutos secos; pistachio spread: crema de pistacho
  chestnut puree: crema de castaña
  marcona, marron glace, argan
`;

const seeds = `
  seed: semilla, pepita, simiente, pepa, oleaginosa; sesame: sésamo, ajonjolí
  tahini: tahini, tahín, tahina, pasta de sésamo/ajonjolí; sunflower: girasol, maravilla
  sunflower seed: pipa, pipa de girasol; pumpkin seed: pipa/pepita de calabaza
  rapeseed: colza, canola, nabina, raps; flax: lino; flaxseed: linaza; hemp: cáñamo
  poppy: amapola, adormidera; safflower: cártamo; cottonseed: algodón
  grapeseed: pepita/semilla/granilla de uva; shea: karité; castor: ricino
  psyllium: psyllium, psilio, zaragatona; mango kernel: hueso de mango
  palm kernel: palmiste, almendra/nuez de palma; golden flaxseed: linaza dorada; hemp seed: cañamón
  poppy seed: semilla de amapola; nigella: nigella, neguilla, ajenuz
  gomasio, chia, camelina, illipe, kokum, shorea, sacha inchi
`;

export const grainsAndNuts = [grains, pulses, nuts, seeds];
