const herbs = `
  angelica: angélique; basil: basilic; bay: laurier; borage: bourrache; chervil: cerfeuil
  chive: ciboulette; coriander: coriandre; curry leaf: feuille de curry/cari; dill: aneth
  fennel: fenouil; herb: herbe, herbe/plante aromatique, fines herbes; hyssop: hysope
  lemon balm: mélisse; lemongrass: citronnelle, lemongrass; lovage: livèche; marjoram: marjolaine
  mint: menthe; myrtle: myrte; oregano: origan; parsley: persil, persillée
  peppermint: menthe poivrée; rosemary: romarin; sage: sauge; savory herb: sarriette; smallage: ache
  spearmint: menthe verte/douce/crépue/nanah; tarragon: estragon; thyme: thym, serpolet
  verbena: verveine

  herbes de provence, pandan, shiso, tulsi
`;

const spices = `
  allspice: piment/poivre de la? jamaïque, piment jamaïque, toute épice; anise: anis
  aromatics: aromate, garniture aromatique; asafoetida: ase fétide, asafoetida
  bouquet garni: bouquet provençal/aromatique, bouquet garni; caraway: carvi
  cardamom: cardamome, cardamone; cayenne: cayenne, piment/poivre de cayenne; chili: pili pili
  cinnamon: cannelle, canelle; clove: girofle, clou de? girofle; cubeb: cubèbe
  curry: curry, cari, colombo, massalé; dijon mustard: moutarde de dijon
  espelette pepper: espelette, piment d'espelette; fenugreek: fenugrec
  five spice: cinq épices/parfums; ginger: gingembre; grain of paradise: maniguette
  horseradish: raifort; juniper: genévrier, baie/grain/graine de genièvre
  licorice extract: extrait/suc de réglisse; licorice root: réglisse, racine de réglisse
  mace: macis; mustard: moutarde, sénevé, moutarde de bourgogne; mustard flour: farine de moutarde
  nigella: nigelle; pepper: poivre, poivre de? timut/voatsiperifery; peppercorn: grain de poivre
  pink peppercorn: baie/poivre rose; ras el hanout: ras/raz el hanout; saffron: safran
  seasoned: assaisonné, condimentaire
  seasoning: assaisonnement, mélange/préparation/composition aromatique
  spice: épice, épice à/pour pain d'épice; star anise: badiane, anis étoilé, étoile de badiane/anis
  tincture: teinture, alcoolat; tonka: tonka, fève de? tonka; turmeric: curcuma
  vanilla: vanille, vanilla, vanille de? bourbon
  vanilla extract: extrait/essence naturel/pur/liquide/concentré? de? vanille bourbon?
  vanilla seed: grain de vanille, caviar de vanille; zedoary: zédoaire

  ajowan, cajun, condiment, cumin, dijon, dukkah, furikake, galanga, garam masala, mahleb, masala
  paprika, pimenton, sumac, vadouvan, wasabi, zaatar
`;

const brews = `
  cocoa: cacao, cacaoté; cocoa bean: fève de cacao; cocoa butter: beurre de? cacao
  cocoa mass: pâte/masse/liqueur de? cacao, liqueur de chocolat, cacao en pâte
  cocoa nib: grué, grué de cacao; coffee: café; coffee bean: grain de café
  espresso: espresso, expresso; fat reduced cocoa: cacao maigre/dégraissé; tea: thé
  yerba mate: yerba? maté

  arabica, assam, darjeeling, earl grey, guarana, matcha, oolong, robusta, rooibos, sencha
`;

const botanicals = `
  alder: aulne; aloe: aloès, aloe vera?; applewood: pommier; beech: hêtre; birch: bouleau
  burnet: pimprenelle; cedar: cèdre; chamomile: camomille, matricaire; chrysanthemum: chrysanthème
  cinchona: quinquina; clover: trèfle; cornflower: fleur/pétale de bleuet; dandelion: pissenlit
  echinacea: échinacée; elderflower: fleur de sureau; fir: sapin; gentian: gentiane
  heather: bruyère; hickory: caryer; honey: miel de châtaignier/acacia, miel d'acacia
  honeysuckle: chèvrefeuille; hop: houblon; horehound: marrube; horsetail: prêle; jasmine: jasmin
  lady's mantle: alchémille; lavender: lavande; lilac: lilas; linden: tilleul; mallow: mauve
  marigold: souci, calendula, tagète; marshmallow root: racine de guimauve
  meadowsweet: reine des prés; milk thistle: chardon marie; mugwort: armoise; mullein: molène
  nasturtium: capucine; nettle: ortie; oak: chêne; orange blossom: oranger, fleur d'oranger
  passionflower: passiflore; peony: pivoine; pine tree: pin; poppy flower: coquelicot
  primrose: primevère, onagre; quillaia: saponaire, quillaia; sandalwood: santal
  speedwell: véronique; spruce: épicéa, épinette; st john's wort: millepertuis
  stevia: stévia rebaudiana?; thistle: chardon; tree: arbre; valerian: valériane; violet: violette
  wood: bois, bois de noyer; woodruff: aspérule; woodsmoke: fumée de noyer
  yarrow: achillée millefeuille?

  ashwagandha, eucalyptus, geranium, ginkgo, ginseng, hibiscus, neroli, rhodiola, rose, vetiver
  ylang ylang, yucca
  wood: bois résineux, bois de résineux
`;

export const herbsAndSpices = [herbs, spices, brews, botanicals];
