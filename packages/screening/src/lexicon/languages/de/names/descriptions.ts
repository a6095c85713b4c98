export const descriptions = `
  vegan; vegetarian: vegetarisch, veggie, vegetarier; microbial: mikrobiell, mikrobiologisch
  synthetic: synthetisch; non animal: nicht tierisch
  organic: bio, biologisch, ökologisch, öko, aus kontrolliert? biologisch/ökologisch
  natural: natürlich, natur, natürl, nat; artificial: künstlich; nature identical: naturidentisch
  wild: wilde, wilder, wildes, wilden; edible: essbar; real: echt; pure: rein, pur; fresh: frisch
  raw: roh; ripe: reif; young: jung

  skimmed: entrahmt; semi skimmed: teilentrahmt; low fat: mager, fettarm
  reduced fat: fettreduziert, entölt, teilentölt; defatted: entfettet; full fat: vollfett
  half fat: halbfett; homogenized: homogenisiert; pasteurized: pasteurisiert, past
  thermized: thermisiert; sterilized: sterilisiert; uht: uht, ultrahocherhitzt
  heat treated: wärmebehandelt, hitzebehandelt, erhitzt
  free range: freiland, aus? freilandhaltung; barn: aus? bodenhaltung; caught: gefangen, wildfang
  mechanically: mechanisch; boneless: entbeint; filleted: filetiert, entgrätet

  dried: getrocknet, gedörrt, dörr, trocken, getr, eingetrocknet; freeze dried: gefriergetrocknet
  sundried: sonnengetrocknet; dehydrated: dehydriert, dehydratisiert
  rehydrated: rehydriert, rehydratisiert
  concentrated: konzentriert, eingedickt, eingedampft, eingekocht, konz
  reconstituted: rekonstituiert, rückverdünnt; frozen: gefroren, tiefgefroren, tiefgekühlt
  thawed: aufgetaut; ground: gemahlen, vermahlen, geschrotet; powdered: pulverisiert
  granulated: granuliert, gekörnt; chopped: gehackt, zerkleinert
  cut: geschnitten, zerteilt, gestückelt, geschnetzelt; sliced: gehobelt; slivered: gestiftet
  diced: gewürfelt; grated: gerieben, geraspelt; broken: gebrochen; crushed: zerstoßen, gequetscht
  pureed: püriert; strained: passiert; pressed: gepresst; peeled: geschält, enthäutet, gehäutet
  unpeeled: ungeschält; pitted: entsteint, entkernt; halved: halbiert
  whipped: geschlagen, aufgeschlagen; mixed: gemischt

  cooked: gekocht, gegart, gar, gesotten; precooked: vorgekocht, vorgegart
  baked: gebacken, vorgebacken; roasted: geröstet, röst, gebrannt
  fried: gebraten, frittiert, vorfrittiert, angebraten, vorgebraten, ausgebacken
  frying oil: bratöl, frittieröl; frying fat: bratfett, frittierfett; fried potato: bratkartoffel
  grilled: gegrillt; steamed: gedämpft, gedünstet, dampfgegart; blanched: blanchiert
  scalded: gebrüht; parboiled; smoked: geräuchert, räucher, geselcht, geräucht; cured: gepökelt
  puffed: gepufft, gepoppt; caramelized: karamellisiert, karamelisiert; candied: kandiert
  melted: geschmolzen; clarified: geklärt, eingesotten; pickled: eingelegt
  marinated: mariniert, gebeizt; stuffed: gefüllt; glazed: glasiert, dragiert
  coated: überzogen, umhüllt, ummantelt; vol; with oil: geölt, eingeölt

  salted: gesalzen; unsalted: ungesalzen; sweetened: gesüßt, gezuckert
  unsweetened: ungesüßt, ungezuckert; soured: gesäuert; fermented: fermentiert, vergoren
  matured: gereift; sprouted: gekeimt; iodized: jodiert; fluoridated: fluoridiert
  enriched: angereichert; refined: raffiniert; unrefined: unraffiniert; virgin: nativ, vergine
  cold pressed: kaltgepresst, kalt gepresst; hydrogenated: gehärtet, hydriert
  interesterified: umgeestert; unhydrogenated: ungehärtet, nicht gehärtet
  modified: modifiziert, modif, mod; hydrolyzed: hydrolysiert, aufgeschlossen, hydrolisiert
  pregelatinized: quell, vorverkleistert, vorgelatinisiert; textured: texturiert
  extruded: extrudiert; decaffeinated: entkoffeiniert, entcoffeiniert
  demineralized: entmineralisiert, demineralisiert; alkalized: alkalisiert
  invert: invert, invertiert; soluble: löslich; instant; liquid: flüssig, flüssigkeit

  red: rot; green: grün; yellow: gelb; blue: blau; black: schwarz; white: weiß; brown: braun
  pink: rosa, pink; purple: lila, violett, purpur; dark: dunkel, dunkle, dunkler, dunkles, dunklen
  light: hell; sweet: süß, edelsüß, sweet; sour: sauer, saurer; bitter, mild, extra, mini
  hot: scharf; spicy: würzig, pikant; whole: ganz; fine: fein; coarse: grob; small: klein
  large: groß; soft: weich; hard: hart; crunchy: knusprig; partly: teilweise; fully: vollständig
  braised: geschmort, schmor; oxidized: oxidiert; microcrystalline: mikrokristallin; micro: mikro
  grey: grau; textured protein: texturat
  not suitable for vegans: nicht vegan, für veganer nicht geeignet
  not suitable for vegetarians: nicht vegetarisch, für vegetarier nicht geeignet
`;
