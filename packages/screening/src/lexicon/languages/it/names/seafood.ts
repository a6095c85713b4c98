const fish = `
  fish: pesce, pesciolino, ittico, pesce azzurro, pescato del giorno, paranza; roe: uova di pesce
  salmon roe: uova di salmone; lumpfish roe: uova di lompo; caviar: caviale
  whitebait: bianchetto, gianchetto, latterino, neonata, rossetto, alborella; isinglass: ittiocolla
  fish sauce: salsa di pesce, colatura; fishmeal: farina di pesce; crab stick: bastoncino di granchio
  tonnato: tonnato, salsa tonnata; tuna: tonno, tonnina, mosciame, tombarello
  yellowfin tuna: tonno a? pinne gialle, tonno a? pinna gialla; skipjack: tonnetto striato?
  albacore: alalunga; bonito: palamita; anchovy: acciuga, alice, acciughina, alicetta
  sardine: sardina, sarda, sardella, alaccia, saraghina; herring: aringa; sprat: spratto, papalina
  shad: agone, alosa; mackerel: sgombro, maccarello, lanzardo; horse mackerel: sugarello, suro
  cod: merluzzo, baccalà; stockfish: stoccafisso; hake: nasello
  pollock: pollack, merluzzo d/dell alaska; coley: merluzzo carbonaro/nero; haddock: eglefino
  whiting: merlano, molo, melù, potassolo, busbana; salmon: salmone
  trout: trota, trota salmonata/iridea; arctic char: salmerino; whitefish: coregone, lavarello
  sea bass: branzino, spigola
  sea bream: orata, dentice, sarago, pagello, pagro, mormora, occhiata, boga, salpa, fragolino
  grouper: cernia; perch: persico; croaker: ombrina, corvina; mullet: cefalo, muggine, triglia
  redfish: scorfano; gurnard: gallinella, pesce cappone; amberjack: ricciola, leccia
  mahi mahi: lampuga; sole: sogliola; plaice: platessa, passera, limanda; halibut: halibut, ippoglosso
  john dory: pesce san pietro; garfish: aguglia; carp: carpa; pike: luccio; zander: lucioperca
  tench: tinca; swordfish: pesce? spada, pescespada; monkfish: rana pescatrice, coda di rospo
  turbot: rombo; eel: anguilla, capitone, grongo, murena
  shark: squalo, palombo, verdesca, smeriglio, spinarolo, gattuccio; skate: ala di razza
  catfish: pesce gatto, siluro; basa: pangasio; sturgeon: storione; lumpfish: lompo
  ribbonfish: pesce sciabola/spatola/bandiera; lamprey: lampreda; ling: molva
  anchovy paste: pasta di/d acciuga; goby: ghiozzo; capelin: capelano; sand eel: cicerello
  bottarga, surimi, garum, tilapia, hoki, barracuda, marlin
`;

const shellfish = `
  seafood: frutti di mare, misto/insalata di? mare, prodotti della pesca, scoglio, pescatora
  fumet: fumetto; bouillabaisse: cacciucco, brodetto; crustacean: crostaceo
  shrimp: gambero, gamberetto, gamba, schia; prawn: gamberone, mazzancolla; langoustine: scampo
  crab: granchio, granseola, grancevola, granciporro, moleca; lobster: aragosta, astice
  mantis shrimp: canocchia, cicala di mare; claw: chela; mollusc: mollusco; cephalopod: cefalopode
  mussel: cozza, mitilo, peocio, dattero di mare, muscolo di mare; oyster: ostrica
  clam: vongola, vongola verace, tellina, arsella, fasolaro, lupino/tartufo di mare, cappa
  razor clam: cannolicchio; cockle: cuore di mare
  scallop: capasanta, cappasanta, capesante, cappesante, canestrello di mare
  squid: calamaro, calamaretto, totano, ciuffo di calamaro; cuttlefish: seppia, seppiolina
  cuttlefish ink: nero/inchiostro di seppia; octopus: polpo, polipo, polipetto, piovra, moscardino
  tentacle: tentacolo; snail: lumaca, chiocciola, lumachina di mare; whelk: murice; limpet: patella
  abalone: abalone, orecchia di mare; oyster sauce: salsa di/d ostrica
  sea urchin: riccio, riccio di mare, uova di riccio; sea cucumber: cetriolo di mare, oloturia
  jellyfish: medusa; chitosan: chitosano; glucosamine: glucosamina; crayfish: gambero di fiume
  chitin: chitina
  krill, bivalve, bisque
`;

export const seafood = [fish, shellfish];
