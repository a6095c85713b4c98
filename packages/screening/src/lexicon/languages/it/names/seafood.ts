const fish = `
  fish: pesce, pesciolino, ittico, pesce azzurro; roe: uova di pesce; salmon roe: uova di salmone; lumpfish roe: uova di lompo
  caviar: caviale; whitebait: bianchetto, gianchetto, latterino, neonata; isinglass: ittiocolla; fish sauce: salsa di pesce, colatura
  fishmeal: farina di pesce; crab stick: bastoncino di granchio; bottarga, surimi, garum; tonnato: tonnato, salsa tonnata
  tuna: tonno; yellowfin tuna: tonno a? pinne gialle, tonno a? pinna gialla; skipjack: tonnetto striato?; albacore: alalunga; bonito: palamita
  anchovy: acciuga, alice; sardine: sardina, sarda, sardella; herring: aringa; sprat: spratto, papalina; shad: agone, alosa
  mackerel: sgombro, maccarello, lanzardo; horse mackerel: sugarello, suro; cod: merluzzo, baccalà; stockfish: stoccafisso
  hake: nasello; pollock: pollack, merluzzo d/dell alaska; coley: merluzzo carbonaro/nero; haddock: eglefino; whiting: merlano, molo, melù
  salmon: salmone; trout: trota, trota salmonata/iridea; arctic char: salmerino; whitefish: coregone, lavarello; sea bass: branzino, spigola
  sea bream: orata, dentice, sarago, pagello, pagro, mormora, occhiata; grouper: cernia; perch: persico; croaker: ombrina
  mullet: cefalo, muggine, triglia; redfish: scorfano; gurnard: gallinella, pesce cappone; amberjack: ricciola; mahi mahi: lampuga
  sole: sogliola; plaice: platessa, passera, limanda; halibut: halibut, ippoglosso; john dory: pesce san pietro; garfish: aguglia
  carp: carpa; pike: luccio; zander: lucioperca; tench: tinca; tilapia, hoki
  swordfish: pesce? spada, pescespada; monkfish: rana pescatrice, coda di rospo; turbot: rombo; eel: anguilla, capitone, grongo, murena
  shark: squalo, palombo, verdesca, smeriglio, spinarolo, gattuccio; skate: ala di razza; catfish: pesce gatto, siluro; basa: pangasio
  sturgeon: storione; lumpfish: lompo; ribbonfish: pesce sciabola/spatola/bandiera; lamprey: lampreda
`;

const shellfish = `
  seafood: frutti di mare, misto/insalata di? mare, prodotti della pesca, scoglio, pescatora; fumet: fumetto; bouillabaisse: cacciucco, brodetto
  crustacean: crostaceo; shrimp: gambero, gamberetto; prawn: gamberone, mazzancolla; langoustine: scampo; krill
  crab: granchio, granseola, grancevola, granciporro, moleca; lobster: aragosta, astice; mantis shrimp: canocchia, cicala di mare; claw: chela
  mollusc: mollusco; bivalve; cephalopod: cefalopode; mussel: cozza, mitilo, peocio, dattero di mare; oyster: ostrica
  clam: vongola, vongola verace, tellina, arsella, fasolaro, lupino/tartufo di mare; razor clam: cannolicchio; cockle: cuore di mare
  scallop: capasanta, cappasanta, capesante, cappesante, canestrello di mare; squid: calamaro, calamaretto, totano
  cuttlefish: seppia, seppiolina; cuttlefish ink: nero/inchiostro di seppia; octopus: polpo, polipo, polipetto, piovra, moscardino
  tentacle: tentacolo; snail: lumaca, chiocciola, lumachina di mare; whelk: murice; limpet: patella; abalone: abalone, orecchia di mare
  oyster sauce: salsa di/d ostrica; sea urchin: riccio di mare, polpa/uova di riccio; sea cucumber: cetriolo di mare, oloturia
  jellyfish: medusa; chitosan: chitosano; glucosamine: glucosamina
`;

export const seafood = [fish, shellfish];
