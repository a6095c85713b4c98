export const herbsAndSpices = `
  spice: specerij; seasoning: kruiding, kruiderij, smaakmaker, boemboe; seasoned: gekruid
  spice blend: kruidenmix, kruidenmengsel, speculaaskruiden, koekkruiden; curry: kerrie, curry
  curry paste: currypasta, kerriepasta
  masala, garam masala, ras el hanout, tandoori, cajun, wasabi; mustard: mosterd
  mustard flour: mosterdmeel, mosterdbloem, mosterdzemel; dijon

  herb: kruid, kruiden; basil: basilicum; parsley: peterselie; coriander: koriander, ketoembar
  dill: dille; oregano; fennel: venkel; chervil: kervel; tarragon: dragon
  marjoram: marjolein, majoraan, marjoraan; thyme: tijm; rosemary: rozemarijn; sage: salie
  bay: laurier, daun salam; lovage: lavas, maggiplant; lovage root: lavaswortel
  savory herb: bonenkruid; mint: munt; peppermint: pepermunt; spearmint: kruizemunt
  lemongrass: citroengras, sereh; lemon balm: melisse, citroenmelisse
  verbena: verbena, ijzerkruid; hyssop: hysop; angelica: engelwortel; fenugreek: fenegriek
  kaffir, pandan

  pepper: peper; peppercorn: peperkorrel; pink pepper: roze peper/peperkorrel
  paprika, cayenne, tonka, cassia; cumin: komijn, djinten; caraway: karwij, kummel; nigella
  anise: anijs; star anise: steranijs; cardamom: kardemom, kardamom, cardemom, kardemon
  clove: kruidnagel; cinnamon: kaneel; nutmeg: nootmuskaat, muskaatnoot, muskaat, noot muskaat
  mace: foelie; allspice: piment, jamaicapeper; juniper: jeneverbes, jeneverbessen
  ginger: gember, gemberwortel, djahé; galangal: laos, galanga, laoswortel
  kencur: kentjoer, kencur; turmeric: kurkuma, curcuma, geelwortel, koenjit, kurkumawortel
  saffron: saffraan; sumac: sumak; candlenut: kemiri, kemirinoot

  vanilla: vanille, bourbon vanille; vanilla extract: bourbon? vanille extract/essence
  vanilla paste: vanillepasta; vanilla pod: vanillestokje, vanillepeul; vanilla seed: vanillemerg
  licorice root: zoethout, zoethoutwortel; licorice extract: blokdrop

  cocoa: cacao; cocoa butter: cacaoboter; cocoa mass: cacaomassa, cacaopasta
  coffee: koffie, mokka; instant coffee: oploskoffie
  espresso, arabica, robusta, guarana, maté, matcha, sencha, rooibos, earl grey
  kola nut: kolanoot, colanoot; tea: thee; iced tea: ijsthee; honeybush: honingbos

  chamomile: kamille, kamillebloem; hibiscus: hibiscus, hibiscusbloem
  orange blossom: oranjebloesem; rose: roos, rozen; lavender: lavendel, lavendelbloem
  jasmine: jasmijn, jasmijnbloem; elderflower: vlierbloesem, vlierbloem; violet: viooltje
  marigold: goudsbloem; cornflower: korenbloem; linden: linde; mallow: kaasjeskruid, malve
  plantain leaf: weegbree; poppy: klaproos; mullein: koningskaars; cowslip: sleutelbloem, primula
  lichen: ijslands mos; passionflower: passiebloem; clover: klaver; dandelion: paardenbloem
  nettle: brandnetel; valerian: valeriaan; hop; gentian: gentiaan; st john wort: sint janskruid
  eucalyptus, aloë, aloë vera, ginseng, ginkgo, moringa, echinacea, stevia, acacia; wood: hout
  beech: beuken; oak: eiken; asafoetida, madras; kaffir lime leaf: djeroek poeroet
`;
