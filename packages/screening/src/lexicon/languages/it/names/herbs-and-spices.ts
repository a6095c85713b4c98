const herbs = `
  herb: erba, pianta aromatica/officinale, piantaggine; fines herbes: erbe fini
  herbes de provence: erbe di provenza, erbe provenzali; basil: basilico, basilico genovese
  parsley: prezzemolo; coriander: coriandolo; dill: aneto; fennel: finocchio, finocchietto
  chervil: cerfoglio; tarragon: dragoncello, estragone; oregano: origano; marjoram: maggiorana
  thyme: timo; rosemary: rosmarino; sage: salvia; bay: alloro, lauro; savory herb: santoreggia
  lovage: levistico, sedano di monte; mint: menta, mentuccia, nepitella; peppermint: menta piperita
  lemongrass: citronella, lemongrass; lemon balm: melissa; myrtle: mirto; borage: borragine
  hyssop: issopo; curry leaf: foglia di curry
  verbena, angelica
`;

const spices = `
  spice: spezia, droghe; spiced: speziato; seasoning: condimento, insaporitore, concia
  seasoned: condito, insaporito; aromatics: odori, mazzetto aromatico, trito aromatico
  mustard: senape, senapato; mustard seed: grani di senape; mustard flour: farina di senape
  dijon mustard: senape di digione/dijon; pepper: pepe; peppercorn: grani di pepe
  pink peppercorn: pepe rosa, bacche rosa; paprika: paprika, paprica
  cayenne: pepe? di? cayenna/caienna; allspice: pimento, pepe garofanato, pepe della giamaica
  cumin: cumino, comino; caraway: carvi, cumino dei prati; anise: anice
  star anise: anice stellato, badiana; cardamom: cardamomo; clove: chiodo di garofano, garofano
  cinnamon: cannella; nutmeg: noce moscata; mace: macis; juniper: ginepro; ginger: zenzero
  galangal: galanga; turmeric: curcuma; saffron: zafferano; fenugreek: fieno greco, fienogreco
  sumac: sommacco; horseradish: rafano, cren, barbaforte; asafoetida: assafetida; tonka: fava? tonka
  vanilla: vaniglia bourbon?, vanigliato, vaniglia borbonica
  vanilla extract: estratto/essenza naturale? di vaniglia bourbon?
  vanilla extract: estratto di bacca di vaniglia bourbon?; vanilla paste: pasta di vaniglia
  licorice: liquirizia; licorice root: radice di liquirizia
  licorice extract: estratto/succo di liquirizia; curry paste: pasta di curry, curry rosso/verde
  five spice: cinque spezie; ginger paste: pasta di zenzero; vanilla pod: bacca di vaniglia bourbon?
  mostarda, curry, garam masala, masala, ras el hanout, wasabi, cassia, tandoori, nigella, zaatar
  cajun, piri piri
`;

const botanicals = `
  cocoa: cacao; cocoa bean: fava di cacao; cocoa butter: burro di? cacao
  cocoa mass: pasta/massa/liquore di? cacao; cocoa nibs: granella/grué di fave? di? cacao
  low fat cocoa: cacao magro; coffee: caffè; coffee bean: chicco/grani di caffè
  coffee paste: pasta di? caffè; kola nut: noce di cola; tea: tè, the; yerba mate: yerba? mate
  chamomile: camomilla; linden: tiglio; hibiscus: ibisco, karkadè, carcadè; rose: petalo di rosa
  rosewater: acqua di rose; orange blossom: zagara; lavender: lavanda; jasmine: gelsomino
  violet: violetta; elderflower: fiore di sambuco; marigold: calendula, tagete; cornflower: fiordaliso
  mallow: malva; passionflower: passiflora; heather: erica; clover: trifoglio; yarrow: achillea
  wildflower: millefiori; dandelion: tarassaco, dente di leone; nettle: ortica
  milk thistle: cardo mariano; valerian: valeriana; hop: luppolo; gentian: genziana
  wormwood: assenzio; horsetail: equiseto; eucalyptus: eucalipto; aloe vera: aloe vera?
  wood: legno, legna; oak: rovere, quercia; beech: faggio; birch: betulla; pine tree: pino, pino mugo
  fir: abete; chestnut blossom honey: miele di castagno; cinchona: china calissaia, corteccia di china
  rue: ruta; mugwort: artemisia, genepì; mullein: verbasco; cowslip: primula; meadowsweet: olmaria
  burdock: bardana; marshmallow root: altea; burnet: pimpinella; speedwell: veronica
  lady mantle: alchemilla; chrysanthemum: crisantemo; geranium: geranio; larch: larice; alder: ontano
  tisane: tisana; arabica: arabico
  espresso, robusta, guarana, matcha, sencha, oolong, rooibos, earl grey, stevia, ginseng, ginkgo
  echinacea, quillaia, gardenia, ashwagandha, rhodiola, hickory
`;

export const herbsAndSpices = [herbs, spices, botanicals];
