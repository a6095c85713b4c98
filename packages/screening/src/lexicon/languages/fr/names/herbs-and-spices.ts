const herbs = `
  herb: herbe, herbe/plante aromatique, fines herbes; herbes de provence; basil: basilic; parsley: persil
  coriander: coriandre; dill: aneth; fennel: fenouil; chervil: cerfeuil; tarragon: estragon; oregano: origan
  marjoram: marjolaine; thyme: thym, serpolet; rosemary: romarin; sage: sauge; bay: laurier; lovage: livèche
  savory herb: sarriette; chive: ciboulette; mint: menthe; peppermint: menthe poivrée; spearmint: menthe verte/douce/crépue/nanah
  lemongrass: citronnelle, lemongrass; lemon balm: mélisse; verbena: verveine; hyssop: hysope; borage: bourrache
  angelica: angélique; myrtle: myrte; smallage: ache; shiso, tulsi, pandan; curry leaf: feuille de curry/cari
`;

const spices = `
  spice: épice; aromatics: aromate, garniture aromatique; seasoning: assaisonnement; seasoned: assaisonné, condimentaire
  curry: curry, cari, colombo, massalé; five spice: cinq épices/parfums; ras el hanout: ras/raz el hanout
  condiment, bouquet garni, masala, garam masala, vadouvan, cajun, zaatar, dukkah, furikake, wasabi, mahleb
  mustard: moutarde, sénevé, moutarde de bourgogne; mustard flour: farine de moutarde; dijon mustard: moutarde de dijon; dijon
  pepper: poivre; peppercorn: grain de poivre; pink peppercorn: baie/poivre rose; caraway: carvi; anise: anis
  star anise: badiane, anis étoilé; nigella: nigelle; cardamom: cardamome, cardamone; clove: girofle, clou de girofle
  cinnamon: cannelle, canelle; mace: macis; allspice: piment/poivre de la? jamaïque, piment jamaïque, toute épice
  juniper: genévrier, baie de genièvre, genièvre; ginger: gingembre; turmeric: curcuma; saffron: safran
  horseradish: raifort; fenugreek: fenugrec; asafoetida: ase fétide, asafoetida; grain of paradise: maniguette
  cayenne: cayenne, piment/poivre de cayenne; espelette pepper: espelette, piment d'espelette
  paprika, cumin, sumac, galanga, ajowan; tonka: tonka, fève de? tonka
  vanilla: vanille, vanille de? bourbon; vanilla seed: grain de vanille
  vanilla extract: extrait/essence naturel/pur/liquide/concentré? de? vanille bourbon?; tincture: teinture, alcoolat
  licorice root: réglisse, racine de réglisse; licorice extract: extrait/suc de réglisse
`;

const brews = `
  cocoa: cacao, cacaoté; cocoa bean: fève de cacao; cocoa butter: beurre de? cacao; cocoa nib: grué, grué de cacao
  cocoa mass: pâte/masse/liqueur de? cacao, liqueur de chocolat; fat reduced cocoa: cacao maigre/dégraissé
  coffee: café; coffee bean: grain de café; espresso: espresso, expresso; tea: thé; yerba mate: yerba? maté
  arabica, robusta, guarana, matcha, sencha, oolong, darjeeling, assam, earl grey, rooibos
`;

const botanicals = `
  chamomile: camomille, matricaire; lavender: lavande; jasmine: jasmin; elderflower: fleur de sureau; violet: violette
  orange blossom: oranger, fleur d'oranger; marigold: souci, calendula, tagète; cornflower: fleur/pétale de bleuet
  linden: tilleul; honeysuckle: chèvrefeuille; passionflower: passiflore; mallow: mauve; meadowsweet: reine des prés
  marshmallow root: racine de guimauve; poppy flower: coquelicot; peony: pivoine; primrose: primevère, onagre
  heather: bruyère; clover: trèfle; yarrow: achillée millefeuille?; dandelion: pissenlit; nettle: ortie; thistle: chardon
  milk thistle: chardon marie; valerian: valériane; hop: houblon; gentian: gentiane; mugwort: armoise; horsetail: prêle
  cinchona: quinquina; woodruff: aspérule; echinacea: échinacée; aloe: aloès, aloe vera?; stevia: stévia rebaudiana?
  hibiscus, rose, geranium, ginseng, ginkgo, ashwagandha, eucalyptus, quillaia, yucca
  wood: bois; beech: hêtre; oak: chêne; birch: bouleau; alder: aulne; cedar: cèdre; pine tree: pin; fir: sapin
  spruce: épicéa, épinette; applewood: pommier; tree: arbre; honey: miel de châtaignier/acacia, miel d'acacia
`;

export const herbsAndSpices = [herbs, spices, brews, botanicals];
