const fish = `
  fish: pescado, pez, pescadito, paiche, pacú, bocachico, cojinova, lorna
  roe: hueva, huevo de pescado; whitebait: chanquete, charal
  isinglass: cola de pescado/pez, ictiocola, colapez; fish sauce: salsa de pescado
  fishmeal: harina de pescado; crab stick: palito de cangrejo/mar, kanikama; surimi: gula
  tuna: atún, túnido, mojama, patudo, cimarrón, tonyina; albacore: albacora, bonito del norte
  yellowfin tuna: atún claro, rabil, atún de? aleta amarilla; skipjack: listado, barrilete
  bonito: bonito, melva; anchovy: anchoa, boquerón, anchoveta, bocarte, anchoíta, anchoado
  sardine: sardina, sardinilla, parrocha, alacha; herring: arenque; sprat: espadín
  mackerel: caballa, verdel, estornino, macarela, sarda, sierra, carite
  horse mackerel: jurel, chicharro; cod: bacalao; whiting: bacaladilla, merlán, plegonero
  hake: merluza, pescadilla, brótola; pollock: abadejo, colín, carbonero de alaska; haddock: eglefino
  coley: carbonero, fogonero, palero; ling: maruca; pouting: faneca; grenadier: granadero
  trout: trucha; sea bass: lubina, róbalo, cabrilla
  sea bream: dorada, besugo, sargo, breca, pagel, urta, mojarra, dentón, pargo rojo, boga
  snapper: pargo, huachinango, guachinango; grouper: mero, cherna; perch: perca
  mullet: salmonete, mújol, lisa; redfish: gallineta, cabracho, rascacio; sole: lenguado, acedía
  plaice: platija, solla, limanda; megrim: pez gallo; halibut: fletán
  pomfret: palometa, japuta, reineta, castañeta; kingklip: filete/lomo de rosada, rosada del cabo
  carp: carpa; pike: lucio; zander: lucioperca; smelt: pejerrey, eperlano; capelin: capelán
  garfish: pez aguja; saury: paparda; amberjack: pez limón, medregal; john dory: pez de? san pedro
  swordfish: pez espada, emperador; monkfish: rape; turbot: rodaballo
  eel: anguila, angula, congrio, pez morena
  shark: tiburón, cazón, marrajo, tintorera, tollo, pintarroja; skate: raya
  catfish: bagre, pez gato, siluro, surubí; basa: panga, basa; sturgeon: esturión; lumpfish: lumpo
  lamprey: lamprea; mahi mahi: pez/filete/lomo de? dorado, perico, llampuga; shad: sábalo
  gurnard: pez rubio; conger: safío; salmon roe: ikura; bottarga: botarga
  anchovy paste: pasta de anchoa; fish paste: pasta de pescado
  caviar, surimi, salmon, tilapia, hoki, halibut, corvina, barracuda, mahi mahi, marlin, garum
`;

const shellfish = `
  seafood: marisco, fruto del/de mar, producto del mar, producto de la pesca, marinera
  ceviche: ceviche, cebiche; crustacean: crustáceo; shrimp: gamba, camarón, quisquilla, gambita
  prawn: langostino, gambón, carabinero
  crab: cangrejo, jaiba, nécora, centollo, centolla, buey de mar, txangurro, juey, cangrejito
  lobster: langosta, bogavante; langoustine: cigala; crayfish: cangrejo de río, acocil
  barnacle: percebe, picoroco; mantis shrimp: galera; krill: krill, kril; mollusc: molusco
  bivalve: bivalvo; cephalopod: cefalópodo; mussel: mejillón, chorito, choro, cholga, clóchina
  clam: almeja, almejón, chirla, coquina, tellina, macha, concha fina/negra
  clam: almeja fina/japónica/babosa, taca, pepitona, chipichipi, piangua; cockle: berberecho
  razor clam: navaja, navajuela, longueirón; oyster: ostra, ostión
  scallop: vieira, zamburiña, volandeira, callo de hacha, concha de abanico
  squid: calamar, chipirón, pota, potón, puntilla, raba, rejo, calamarcito, chopito, puntillita
  cuttlefish: sepia, jibia, choco; octopus: pulpo, pulpito; squid ink: tinta, tinta de calamar
  cuttlefish ink: tinta de sepia; tentacle: tentáculo; snail: caracol, caracolillo
  whelk: cañaílla, búsano; winkle: bígaro; conch: caracola, carrucho, lambí; limpet: lapa
  abalone: abulón, oreja de mar, loco; oyster sauce: salsa de ostra/ostión
  sea urchin: erizo, erizo de mar, oricio; sea cucumber: pepino/cohombro de mar, espardeña
  jellyfish: medusa; sea squirt: piure; chitosan: quitosano, chitosán; glucosamine: glucosamina
  claw: pinza; chitin: quitina; bisque: bisque, salsa americana; shrimp paste: pasta de gamba/camarón
  fumet
`;

export const seafood = [fish, shellfish];
