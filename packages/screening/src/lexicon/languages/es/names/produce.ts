const fruits = `
  fruit: fruta, fruto, frutal, borojó, arazá, nance, capulín, calafate, murta, curuba, madroño
  dry fruit: fruta seca; apple: manzana, manzana reineta; pear: pera, pera blanquilla
  quince: membrillo; loquat: níspero; peach: melocotón, durazno, paraguaya; nectarine: nectarina
  apricot: albaricoque, damasco, chabacano; dried apricot: orejón; plum: ciruela
  prune: ciruela pasa, guindón; cherry: cereza, guinda, picota; sloe: endrina; fig: higo, breva
  date: dátil; date paste: pasta de dátil; fig paste: pasta de higo, pan de higo
  fruit paste: pasta de fruta; guava paste: pasta de guayaba; grape: uva; red grape: uva tinta
  muscat grape: uva moscatel; raisin: pasa, uva pasa, pasita, pasa de? corinto/moscatel
  sultana: sultana, uva? pasa sultana; grape must: mosto, mosto de uva, arrope
  grape concentrate: concentrado de uva
  grape skin extract: extracto de piel/hollejo de uva, enocianina; grape puree: puré de uva
  grape syrup: jarabe/sirope de uva; olive: oliva, aceituna, olivo
  manzanilla olive: aceituna verde? manzanilla; olive paste: pasta de aceituna
  berry: baya, berries, frutos rojos, frutas rojas, fruto/fruta del bosque
  strawberry: fresa, frutilla, fresón; raspberry: frambuesa; blackberry: mora, zarzamora
  blueberry: arándano, mora azul, mirtilo, blueberry; cranberry: arándano rojo, cranberry
  redcurrant: grosella; blackcurrant: grosella negra, casis, cassis; elderberry: saúco
  rosehip: escaramujo, rosa mosqueta; hawthorn: espino, tejocote; sea buckthorn: espino amarillo
  physalis: physalis, uchuva, aguaymanto, uvilla; citrus: cítricos; orange: naranja, naranjo
  blood orange: naranja sanguina; mandarin: mandarina; clementine: clementina; lemon: limón
  lime: lima; grapefruit: pomelo, toronja; bergamot: bergamota; citron: cidra
  watermelon: sandía, patilla; banana: plátano, banana, banano, guineo, cambur
  plantain: plátano macho; pineapple: piña, ananá; guava: guayaba; avocado: aguacate, palta
  pomegranate: granada; persimmon: caqui, kaki
  passion fruit: maracuyá, fruta de la pasión, parchita, granadilla; lychee: lichi
  dragon fruit: pitahaya, pitaya, dragon fruit, fruta del dragón; soursop: guanábana
  cherimoya: chirimoya; sapote: zapote, mamey; tamarind: tamarindo; naranjilla: lulo, naranjilla
  jackfruit: yaca; monk fruit: fruta/fruto del monje; tamarillo: tomate de árbol; cupuacu: copoazú
  prickly pear: higo chumbo, xoconostle, tuna roja/verde/morada; either prickly pear or tuna: tuna
  prickly pear juice: jugo/zumo de tuna; prickly pear pulp: pulpa de tuna; coconut: coco, nuez de coco
  coconut paste: pasta de coco; palm: palma, palmera datilera; apple paste: pasta de manzana
  golden raisin: uva? pasa dorada/rubia
  fruit pit: carozo, hueso de fruta/aceituna/ciruela/dátil/cereza; mulberry: morera
  gooseberry: grosella espinosa; lingonberry: arándano encarnado; cantaloupe: cantalupo
  jujube: azufaifa; mangosteen: mangostán, mangostino; tangerine: tangerina; pomelo: pamplemusa
  candied pumpkin: calabazate; apricot paste: pasta de albaricoque; orange paste: pasta de naranja
  lemon paste: pasta de limón; papaya: papaya, lechosa, mamón
  amarena, aronia, goji, acai, maqui, acerola, camu camu, yuzu, kumquat, melon, mango, kiwi, lucuma
  carambola, feijoa, baobab, noni, rambutan
`;

const vegetables = `
  vegetable: vegetal, verdura, hortaliza; plant: planta
  mixed vegetables: mezcla de verduras/hortalizas/vegetales, menestra, macedonia/juliana de verduras
  mixed vegetables: jardinera
  dried vegetables: verdura/hortaliza/vegetales deshidratada/deshidratados
  vegetable extract: extracto de verduras/vegetales
  vegetable powder: verdura/hortaliza/vegetales en polvo; celery: apio
  celeriac: apionabo, apio nabo/rábano; tomato: tomate, jitomate, tomatito
  tomato paste: pasta de tomate/jitomate; plum tomato: tomate de? pera; onion: cebolla, cebollita
  scallion: cebolleta, cebollín, cebolla de verdeo, calçot, cebolla cambray/china
  shallot: chalota, chalote, echalote; garlic: ajo, ajete, diente de ajo; garlic paste: pasta de ajo
  leek: puerro, poro; chive: cebollino, ciboulette; carrot: zanahoria
  beet: remolacha, betabel, betarraga, beterraga; turnip: nabo, grelo; parsnip: chirivía, arracacha
  radish: rábano, rabanito; kohlrabi: colirrábano; swede: colinabo; salsify: salsifí
  eggplant: berenjena; zucchini: calabacín, calabacita, zapallito, zucchini
  pumpkin: calabaza, zapallo, auyama, ayote; cucumber: pepino; gherkin: pepinillo
  asparagus: espárrago, triguero; asparagus tip: yema de espárrago; artichoke: alcachofa, alcaucil
  thistle: cardo; heart of palm: palmito; bamboo: bambú; caper: alcaparra, alcaparrón
  cabbage: col, repollo, berza; red cabbage: lombarda, col lombarda; sauerkraut: chucrut
  kale: kale, col rizada; broccoli: brócoli, brécol; cauliflower: coliflor
  brussels sprout: col/repollito de bruselas; spinach: espinaca; chard: acelga
  lettuce: lechuga, cogollo; romaine: lechuga romana; lamb's lettuce: canónigo
  arugula: rúcula, rúgula, arúgula; endive: endibia, endivia; escarole: escarola; chicory: achicoria
  watercress: berro; purslane: verdolaga; rhubarb: ruibarbo; samphire: salicornia
  bell pepper: pimiento, morrón, pimiento morrón, ñora, choricero
  bell pepper paste: pasta/carne de pimiento
  chili: chile, chili, ají, guindilla, chiltepín, merkén, piparra, guindillón
  chili paste: pasta de chile/ají/guindilla; rocoto: rocoto, locoto; serrano pepper: chile serrano
  arbol chili: chile de árbol; potato: patata, papa; sweet potato: boniato, batata, camote
  cassava: yuca, mandioca, casabe; yam: ñame; arrowroot: arrurruz; tiger nut: chufa
  water chestnut: castaña de agua; jerusalem artichoke: tupinambo, topinambur; oakleaf: hoja de roble
  bok choy: pak/bok choi/choy; sorrel: acedera; turnip greens: nabiza; fried onion: cebolla dorada
  onion paste: pasta de cebolla; squash: cayote, chilacayote; butternut: butternut, calabaza cacahuete
  ulluco: olluco, melloco; dried potato: chuño; cress: mastuerzo; choy sum: choi sum
  tomatillo, jicama, daikon, okra, romanesco, iceberg, batavia, radicchio, lollo rosso, chayote, nopal
  moringa, piquillo, padron, jalapeno, chipotle, habanero, poblano, ancho, guajillo, pasilla, morita
  piquin, cascabel, mulato, panca, tapioca, taro, malanga, konjac, maca, yacon, kuzu, mizuna, passata
`;

const fungiAndAlgae = `
  mushroom: champiñón, seta, hongo, níscalo, rovellón, senderuela, perrechico
  porcini: boleto, porcini; morel: colmenilla; oyster mushroom: gírgola, seta de? ostra/cardo
  chanterelle: rebozuelo; wood ear: oreja de madera/judas; truffle: trufa; black truffle: trufa negra
  summer truffle: trufa de verano; shiitake: shiitake, shitake; mycoprotein: micoproteína
  seaweed: alga marina; algae: alga, microalga; spirulina: espirulina, spirulina
  chlorella: chlorella, clorela; sea spaghetti: espagueti de mar; sea lettuce: lechuga de mar
  lichen: liquen; slippery jack: boleto anillado
  portobello, nameko, maitake, reishi, huitlacoche, nori, wakame, kombu, dulse, kelp
`;

export const produce = [fruits, vegetables, fungiAndAlgae];
