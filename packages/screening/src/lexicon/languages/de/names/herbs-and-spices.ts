export const herbsAndSpices = `
  spice: gewürz
  seasoning: würze, würz, würzung, würzmittel, streuwürze, gewürzzubereitung, würzend, maggi
  seasoning: aromat; seasoned: gewürzt
  curry, masala, garam masala, ras el hanout, tandoori, cajun, wasabi
  curry paste: currypaste, curry paste; curry leaf: curryblatt
  spice blend: lebkuchengewürz, spekulatiusgewürz, brotgewürz; mustard: senf, mostrich
  mustard seed: senfsaat, senfkorn, senfsamen; mustard flour: senfmehl, senfschrot, senf mehl
  dijon

  herb: kraut, kräuter, wildkräuter, küchenkräuter; herbes de provence: kräuter der provence
  basil: basilikum; parsley: petersilie, peterli; coriander: koriander; dill, oregano
  chervil: kerbel; tarragon: estragon; marjoram: majoran; thyme: thymian, quendel
  rosemary: rosmarin; sage: salbei; bay: lorbeer
  lovage: liebstöckel, liebstock, maggikraut, liebstöckl; savory herb: bohnenkraut
  mint: minze, minz; peppermint: pfefferminze, pfefferminz; spearmint: krauseminze, nanaminze
  lemongrass: zitronengras, lemongras; lemon balm: melisse, zitronenmelisse
  verbena: verbene, eisenkraut; hyssop: ysop; borage: borretsch; mugwort: beifuß
  angelica: angelika, engelwurz; fenugreek: bockshornklee, bockshorn, schabzigerklee; kaffir

  pepper: pfeffer, pfefferschrot; peppercorn: pfefferkorn
  pink pepper: rosa pfeffer/pfefferkorn/beere; paprika, cayenne, tonka
  cumin: kreuzkümmel, cumin, kumin, mutterkümmel; caraway: kümmel; nigella: schwarzkümmel
  anise: anis; star anise: sternanis; cardamom: kardamom, cardamom
  clove: nelke, gewürznelke, nägeli; cinnamon: zimt, zimtstange, kaneel; cassia
  nutmeg: muskat, muskatnuss, muskat nuss; mace: macis, mazis, muskatblüte
  allspice: piment, pimentkorn, nelkenpfeffer; coriander seed: korianderkorn; juniper: wacholder
  ginger: ingwer; galangal: galgant, galanga; turmeric: kurkuma, curcuma, gelbwurz
  saffron: safran; sumac: sumach; asafoetida: asant, asafoetida

  vanilla: vanille, bourbon vanille; vanilla pod: vanillestange, bourbon? vanille schote
  vanilla extract: bourbon? vanille schote? extrakt/auszug/essenz
  vanilla paste: bourbon? vanille paste; licorice root: süßholz, süßholzwurzel
  licorice extract: lakritzextrakt

  cocoa: kakao, cacao; cocoa butter: kakaobutter; cocoa mass: kakaomasse
  low fat cocoa: magerkakao; coffee: kaffee, café, bohnenkaffee, mokka, mocca
  espresso, arabica, robusta, guarana, mate, matcha, sencha, oolong, darjeeling, assam, earl grey
  kola nut: kolanuss, colanuss; tea: tee, teeblatt; iced tea: eistee; rooibos: rooibos, rotbusch
  honeybush: honigbusch

  chamomile: kamille; hibiscus: hibiskus; rose: rose, wildrose; lavender: lavendel
  jasmine: jasmin; elderflower: holunderblüte; violet: veilchen; marigold: ringelblume, tagetes
  cornflower: kornblume; linden: linde; mallow: malve; marshmallow root: eibisch
  passionflower: passionsblume; cowslip: schlüsselblume; clover: klee; yarrow: schafgarbe
  heather: heide; dandelion: löwenzahn; nettle: brennnessel, brennessel
  milk thistle: mariendistel; valerian: baldrian; hop: hopfen, hopfendolde, doldenhopfen
  gentian: enzian; wormwood: wermutkraut; horehound: andorn; horsetail: schachtelhalm
  st john wort: johanniskraut; speedwell: ehrenpreis; lady mantle: frauenmantel
  burnet: bibernelle, pimpinelle; woodruff: waldmeister; plantain leaf: spitzwegerich
  lichen: isländisch moos; eucalyptus: eukalyptus; cinchona: chinarinde
  aloe, aloe vera, ginseng, ginkgo, moringa, echinacea, stevia, ashwagandha; quillaia: quillaja
  wood: holz; beech: buche; oak: eiche; birch: birke; spruce: fichte; fir: tanne; alder: erle
  acacia: akazie; hickory; cocoa shell: kakaoschale, kakaoschalen; cocoa nibs: kakaokernbruch
  cubeb: kubebe; grain of paradise: paradieskorn; myrtle: myrte; tulsi
`;
