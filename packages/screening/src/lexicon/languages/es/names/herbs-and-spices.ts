const herbs = `
  herb: hierba, yerba, planta aromática, boldo, muña; fines herbes: finas hierbas
  herbes de provence: hierbas provenzales; basil: albahaca; parsley: perejil
  coriander: cilantro, coriandro; dill: eneldo; fennel: hinojo; chervil: perifollo; tarragon: estragón
  marjoram: mejorana; thyme: tomillo; rosemary: romero; sage: salvia; bay: laurel
  savory herb: ajedrea; lovage: levístico, apio de monte; mint: menta, poleo
  spearmint: hierbabuena, yerbabuena; peppermint: menta piperita
  lemongrass: hierba de? limón, citronela, limoncillo, lemongrass; lemon balm: melisa, toronjil
  lemon verbena: hierba luisa, hierbaluisa, cedrón; borage: borraja; hyssop: hisopo
  curry leaf: hoja de curry; marigold: caléndula, huacatay, cempasúchil, tagete
  oregano, culantro, epazote, verbena, angelica
`;

const spices = `
  spice: especia, especies; spiced: especiado; seasoning: condimento, sazonador, sazón, aliño, recado, consomate
  seasoned: condimentado, sazonado, aliñado, aderezado; mustard: mostaza
  mustard flour: harina de mostaza; dijon mustard: mostaza de? dijon; pepper: pimienta
  peppercorn: grano de pimienta; pink peppercorn: pimienta rosa, pimienta rosada
  paprika: pimentón, páprika, ají de color; cayenne: cayena, pimienta de? cayena
  allspice: pimienta de jamaica, pimienta gorda/dulce, malagueta; cumin: comino; caraway: alcaravea
  either aniseed or anisette: anís
  anise: anís verde/molido, anís en grano/polvo, matalahúva, matalahúga
  star anise: anís estrellado/estrella, badiana; cardamom: cardamomo; clove: clavo, clavo de olor
  cinnamon: canela; nutmeg: nuez moscada, moscada; mace: macis; juniper: enebro
  ginger: jengibre, kion; ginger paste: pasta de jengibre; galangal: galanga; turmeric: cúrcuma
  saffron: azafrán, hebra de azafrán; fenugreek: fenogreco, alholva; sumac: zumaque
  horseradish: rábano picante/rusticano; coriander seed: grano de cilantro
  aniseed: grano/semilla de anís; asafoetida: asafétida; tonka: haba? tonka
  vanilla: vainilla, vainilla de? bourbon
  vanilla extract: extracto/esencia natural/puro? de vainilla bourbon?
  vanilla paste: pasta de vainilla; licorice: regaliz, orozuz; licorice root: raíz de regaliz
  licorice extract: extracto de regaliz; curry paste: pasta de curry, curry rojo/verde
  five spice: cinco especias
  dijon, curry, garam masala, masala, ras el hanout, wasabi, cassia, tandoori, cajun, piri piri
  zaatar, tajin, bouquet garni
`;

const botanicals = `
  cocoa: cacao, cocoa; cocoa bean: grano/haba de cacao, almendra de cacao
  cocoa butter: manteca/mantequilla/grasa de cacao/cocoa
  cocoa mass: pasta/masa/licor de cacao/cocoa, licor de chocolate; coffee: café
  coffee bean: grano de café; espresso: espresso, expreso; kola nut: nuez de cola/kola; tea: té
  yerba mate: yerba? mate; chamomile: manzanilla, camomila; linden: tila, tilo
  hibiscus: hibisco, jamaica; rose: pétalo de rosa; rosewater: agua de rosas; orange blossom: azahar
  lavender: lavanda, espliego; jasmine: jazmín; violet: violeta; elderflower: flor de saúco
  cornflower: aciano; mallow: malva; passionflower: pasiflora; heather: brezo; clover: trébol
  evening primrose: onagra; dandelion: diente de león; nettle: ortiga; milk thistle: cardo mariano
  valerian: valeriana; hop: lúpulo; gentian: genciana; wormwood: ajenjo; horsetail: cola de caballo
  cat's claw: uña de gato; echinacea: equinácea; sarsaparilla: zarzaparrilla; eucalyptus: eucalipto
  quillaia: quilaya, quillay; cinchona: quina; stevia: estevia, stevia; aloe vera: aloe vera?, sábila
  wood: madera, leña; oak: roble, encina; beech: haya; birch: abedul; pine tree: pino; fir: abeto
  myrtle: mirto, arrayán; rue: ruda; yarrow: milenrama; mullein: gordolobo; chrysanthemum: crisantemo
  geranium: geranio; cedar: cedro; cocoa nibs: nibs/plumilla de cacao; low fat cocoa: cacao magro
  arabica, robusta, guarana, guayusa, matcha, sencha, oolong, rooibos, pu erh, earl grey, ginseng
  ginkgo, ashwagandha, garcinia, hickory, damiana, gardenia
`;

export const herbsAndSpices = [herbs, spices, botanicals];
