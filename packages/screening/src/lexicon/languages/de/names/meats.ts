export const meats = `
  meat: fleisch; pork: schwein, schweinefleisch, schweinernes, sau, surfleisch, karbonade
  piglet: ferkel, spanferkel; wild boar: wildschwein, frischling, schwarzwild, wildsau
  lard: schmalz, schweineschmalz, flomen; crackling: griebe, grammel; pork rind: schwarte
  pork knuckle: eisbein, stelze, gnagi; iberico, duroc

  beef: rind, rinder, rindfleisch, ochse, bulle, jungbulle, färse, beef, rindes
  veal: kalb, kälber, kalbfleisch; lamb: lamm, lammfleisch; mutton: hammel; sheep: schaf
  goat: ziege, ziegen, zicklein, gitzi; buffalo: büffel; bison, angus, wagyu, corned beef
  venison: hirsch, reh, damwild, rotwild, hirschkalb, damhirsch, mufflon
  game: wild, wildbret, gams, gämse, federwild, haarwild, niederwild; elk: elch; reindeer: rentier
  springbok: springbock

  poultry: geflügel
  chicken: huhn, hühner, hähnchen, hühnchen, hahn, henne, hendl, poulet, poularde, broiler
  chicken: chicken, suppenhuhn, brathähnchen, stubenküken, kapaun, maishähnchen, hähnchenfleisch
  chicken: hühnerfleisch, pouletfleisch
  turkey: pute, puter, truthahn, truthuhn, trute, putenfleisch; duck: ente, barbarie, flugente
  goose: gans; quail: wachtel; pheasant: fasan; partridge: rebhuhn; pigeon: taube
  guinea fowl: perlhuhn; rabbit: kaninchen; hare: hase; horse: pferd, fohlen, rossfleisch
  ostrich: strauß; kangaroo: känguru; camel: kamel; donkey: esel; frog: frosch
  crocodile: krokodil; turtle: schildkröte

  breast: brust; thigh: schenkel, oberkeule; leg: keule, schlegel, unterkeule, bein; wing: flügel
  shoulder: schulter; belly: bauch; neck: nacken, hals, kamm; loin: lende, rücken, karree
  cheek: backe, bäckchen; knuckle: haxe, hachse; rib: rippe, rippchen; chop: kotelett; rump: hüfte
  topside: oberschale, unterschale, tafelspitz; fillet: filet; steak, entrecote
  medallion: medaillon; muscle: muskel; head: kopf; tail: schwanz; skin: haut, eigenhaut
  mince: hack, gehacktes; minced meat: hackfleisch, faschiertes, tatar
  sliced meat: geschnetzeltes, carpaccio; roasted meat: braten, krustenbraten
  roast beef: roastbeef; mechanically separated: separatoren

  liver: leber; kidney: niere; heart: herz; tongue: zunge; lung: lunge, beuschel; brain: hirn
  stomach: magen; tripe: kutteln, pansen; sweetbread: bries; offal: innereien; bone: knochen
  bone marrow: knochenmark, markknochen, markbein, markklößchen; connective tissue: bindegewebe
  tendon: sehne; tallow: talg; foie gras: stopfleber, foie gras; blood: blut, blutes; plasma
  hemoglobin: hämoglobin

  animal: tier, tierisch, nicht pflanzlich; animal protein: tierisch eiweiß
  meat protein: fleischeiweiß; gelatin: gelatine, gelantine; collagen: kollagen, collagen
  aspic: aspik; natural casing: naturdarm, darm, saitling, saitlinge
  casing: hülle, kunstdarm, wursthülle

  speck; pork fat: schweinespeck, rückenspeck; pork belly: wammerl, bauchspeck, dörrfleisch
  bacon: bacon, frühstücksspeck
  ham: schinken, hinterschinken, vorderschinken, lachsschinken, nussschinken
  cooked ham: kochschinken; parma ham: parmaschinken; serrano ham: serrano, serranoschinken
  smoked pork: kasseler, kassler, geselchtes, selchfleisch, rippli, schäufele
  minced pork: mett, hackepeter; dried beef: bündnerfleisch, mostbröckli
  pancetta, guanciale, prosciutto, coppa, lardo, jamón, bresaola, pastrami, pulled pork
  spare rib: sparerib, spare rib

  sausage: wurst, würstchen, würstel, würstl, würstli, knacker, krakauer, debreziner, käsekrainer
  sausage: krainer, schüblig, pinkel, lyoner, brühwurst, jagdwurst, bierschinken, kochwurst
  sausage: regensburger, nürnberger, thüringer, kaminwurz, salsiz, saucisson; sausage meat: brät
  wiener: wienerle, wienerli, wiener wurst/würstchen; liverwurst: leberwurst
  blood sausage: blutwurst, rotwurst, blunze, grützwurst, zungenwurst
  brawn: sülze, sulz, presssack, presskopf, schwartenmagen
  leberkase: leberkäse, leberkäs, fleischkäse; kabanos: cabanossi, kabanossi, kabanos
  cold cuts: aufschnitt
  bratwurst, bockwurst, weißwurst, mettwurst, teewurst, landjäger, cervelat, frankfurter
  pepperoni, chorizo, mortadella, salsiccia, merguez, sucuk, hot dog, hotdog, rillette

  meatball: frikadelle, bulette, boulette, klops, fleischpflanzerl, fleischlaibchen, köttbullar
  meatball: cevapcici, königsberger klops, laibchen; pate: pastete, pâté
  kebab: kebab, kebap, schaschlik; gyro: gyros; kofta: köfte
  döner, burger, hamburger, patty, schnitzel, terrine, cordon bleu; meat goulash: gulasch
  rolled meat: roulade; meat substitute: fleischersatz, vegan/vegetarisch bällchen/stück/sticks

  insect: insekt; mealworm: mehlwurm, mehlkäfer; house cricket: hausgrille, heimchen, grille
  locusts: heuschrecke, wanderheuschrecke; buffalo worm: buffalowurm, getreideschimmelkäfer
  larva: larve; honey: honig; bee: biene; beeswax: bienenwachs; royal jelly: gelée royale
  propolis, pollen, manuka, lanolin; wool wax: wollwachs, wollfett; shellac: schellack
  pork loin: schweinelachs; pork protein: schweineeiweiß; beef protein: rindereiweiß
  formed meat: formfleisch; formed ham: formschinken; inner fillet: innenfilet; carcass: karkasse
  salami: spianata, salami
`;
