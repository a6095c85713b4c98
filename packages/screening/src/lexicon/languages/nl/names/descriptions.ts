export const descriptions = `
  vegan: vegan, veganistisch, veganist; vegetarian: vegetarisch, vega, vegetariër
  microbial: microbieel, microbiële, microbiologisch; synthetic: synthetisch
  non animal: niet dierlijk; organic: bio, biologisch, ecologisch
  natural: natuurlijk, natuur, naturel; artificial: kunstmatig; nature identical: natuuridentiek
  wild: wilde, in het wild; wild game: wild; edible: eetbaar; real: echt; pure: puur, zuiver, pure
  fresh: vers; raw: rauw, ruw; ripe: rijp; young: jong

  skimmed: afgeroomd, ontroomd; low fat: mager, magere, vetarm; defatted: ontvet
  whole: vol, volle, heel, hele; condensed: gecondenseerd; evaporated: geëvaporeerd
  homogenized: gehomogeniseerd; pasteurized: gepasteuriseerd; thermized: gethermiseerd
  sterilized: gesteriliseerd; uht; heat treated: verhit, hittebehandeld
  free range: scharrel, uitloop, vrije uitloop; caught: gevangen, wild gevangen
  mechanically: mechanisch; filleted: gefileerd

  dried: gedroogd, droog, droge, ingedroogd; freeze dried: gevriesdroogd; sundried: zongedroogd
  dehydrated: gedehydrateerd; rehydrated: gerehydrateerd, geweld
  concentrated: geconcentreerd, ingedikt, ingedampt; reconstituted: gereconstitueerd
  frozen: bevroren, diepgevroren, diepvries; thawed: ontdooid; ground: gemalen
  chopped: gehakte, fijngehakt, fijngesneden; cut: gesneden, versneden; sliced: geschaafd
  grated: geraspt; broken: gebroken; crushed: geplet, gekneusd; pureed: gepureerd
  strained: gezeefd; pressed: geperst; peeled: gepeld, geschild, ontveld, ontvliesd
  unpeeled: ongepeld, ongeschild; pitted: ontpit; whipped: geklopt, opgeklopt; mixed: gemengd

  cooked: gekookt, gegaard, gaar; precooked: voorgekookt, voorgegaard
  fried: gebakken, voorgebakken, gefrituurd, gebraden, gefruit; roasted: geroosterd, gebrand
  unroasted: ongebrand, ongeroosterd; grilled: gegrild; steamed: gestoomd; stewed: gestoofd
  blanched: geblancheerd; parboiled; smoked: gerookt; brined: gepekeld; puffed: gepoft
  caramelized: gekarameliseerd, gekaramelliseerd; candied: gekonfijt, geconfijt; melted: gesmolten
  clarified: geklaard; pickled: ingelegd; marinated: gemarineerd; stuffed: gevuld
  glazed: geglaceerd, geglazuurd; coated: omhuld, bedekt

  salted: gezouten; unsalted: ongezouten; sweetened: gezoet, gesuikerd; unsweetened: ongezoet
  soured: aangezuurd, gezuurd; fermented: gefermenteerd, gegist; matured: gerijpt; matured cheese: belegen kaas?
  sprouted: gekiemd, ontkiemd; iodized: gejodeerd; enriched: verrijkt; refined: geraffineerd
  unrefined: ongeraffineerd; virgin: vierge, virgin, vergine, eerste persing
  cold pressed: koudgeperst, koud geperst/persing; hydrogenated: gehard, gehydrogeneerd
  interesterified: veresterd; decaffeinated: gedecafeïneerd; unhydrogenated: ongehard, niet gehard
  modified: gemodificeerd; hydrolyzed: gehydrolyseerd
  pregelatinized: voorverstijfseld, gegelatineerd, voorgegelatineerd; textured: getextureerd
  extruded: geëxtrudeerd; demineralized: gedemineraliseerd; alkalized: gealkaliseerd; invert
  soluble: oplosbaar; instant: instant, oplos; liquid: vloeibaar

  red: rood, rode; green: groen; yellow: geel, gele; blue: blauw; black: zwart; white: wit, witte
  brown: bruin; pink: roze; purple: paars; dark: donker; light: licht; blond; sweet: zoet
  sour: zure; bitter, mild, extra, mini; spicy: pittig, pikant, heet, scherp; fine: fijn
  coarse: grof, grove; small: klein; large: groot, grote; medium: middelgroot, middelgrote; soft: zacht; hard
  crunchy: krokante, knapperig; partly: gedeeltelijk, deels; fully: geheel, volledig
  carbonated: koolzuurhoudend, bruisend, sprankelend; microcrystalline: microkristallijn
  long grain: langkorrelig; semi; not suitable for vegans: niet vegan/veganistisch
  not suitable for vegetarians: niet vegetarisch
`;
