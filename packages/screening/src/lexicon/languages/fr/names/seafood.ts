const fish = `
  fish: poisson; fish bone: arête; roe: rogue, œuf de poisson; milt: laitance; isinglass: ichtyocolle, colle de poisson
  salmon roe: œuf de saumon; trout roe: œuf de truite; cod roe: œuf de cabillaud/morue
  herring roe: œuf de hareng; capelin roe: œuf de capelan; lumpfish roe: œuf de lump/lompe
  bottarga: poutargue, boutargue, œuf de mulet; marine collagen: collagène marin; fin: nageoire
  cod: cabillaud, morue, skrei; haddock: églefin, aiglefin, haddock; hake: merlu, colin, merluche
  pollock: lieu, goberge; alaska pollock: colin/lieu/goberge d/de l? alaska; coley: lieu noir, colin lieu
  whiting: merlan bleu?; ling: lingue bleue?, julienne; pouting: tacaud; cusk: brosme; toothfish: légine
  tuna: thon; skipjack: listao; albacore: germon; yellowfin: albacore; bonito: bonite
  salmon: saumon; trout: truite, truite saumonée, truite arc en ciel, truite fario; arctic char: omble chevalier?, touladi
  anchovy: anchois; sardine: sardine, pilchard; sardinella: sardinelle; herring: hareng, hareng saur
  shad: alose; smelt: éperlan; capelin: capelan; mackerel: maquereau, lisette; horse mackerel: chinchard
  sea bass: bar, loup, loup de mer; sea bream: dorade, daurade, pageot, pagre, sar; bream: brème
  red mullet: rouget barbet?; mullet: mulet, muge; gurnard: grondin; rockfish: rascasse; redfish: sébaste
  grouper: mérou; snapper: vivaneau; john dory: saint/st pierre; croaker: courbine, ombrine, filet de maigre
  amberjack: sériole; kingfish: thazard; mahi mahi: mahi mahi?, coryphène; threadfin: capitaine; wrasse: labre
  dab: limande; plaice: plie, carrelet; halibut: flétan; flounder: flet; brill: barbue; megrim: cardine
  carp: carpe; pike: brochet; zander: sandre; walleye: doré jaune, filet de doré; perch: perche, perchaude
  tench: tanche; whitefish: féra, corégone, lavaret, bondelle, palée; garfish: orphie; whitebait: blanchaille
  catfish: poisson chat, silure; basa: panga; eel: anguille, congre, civelle; lamprey: lamproie; shark: requin
  dogfish: roussette, saumonette, aiguillat, émissole; skate: raie; monkfish: lotte, baudroie
  swordfish: espadon; sturgeon: esturgeon; lumpfish: lump, lompe; wolffish: loup de? l? atlantique; sand eel: lançon
  sole, turbot, hoki, grenadier, tilapia, sprat, marlin, barracuda, keta, sockeye, coho, caviar, tarama
  gravlax, rollmop, kipper, stockfish, katsuobushi, surimi, brandade, anchoiade, garum
  fish sauce: sauce de? poisson, sauce? nuoc mam; omega 3; dha: dha, acide docosahexaénoïque; epa
`;

const shellfish = `
  crustacean: crustacé; shrimp: crevette, gamba; crab: crabe, tourteau, étrille, araignée de mer, crabe des neiges
  lobster: homard bleu?; spiny lobster: langouste; slipper lobster: cigale de mer; crayfish: écrevisse
  claw: pince; barnacle: pouce pied; crustacean shell: carapace; langoustine, scampi, krill
  mollusc: mollusque, coquillage; cephalopod: céphalopode; gastropod: gastéropode; bivalve
  mussel: moule, moule bleue, moule de bouchot; oyster: huître; oyster sauce: sauce d/aux? huître
  scallop: pétoncle, coquille? saint/st jacques, noix de? saint/st jacques, noix de pétoncle
  clam: palourde, praire, clam, clovisse, telline, amande de mer, mactre, mye; razor clam: couteau; cockle: coque
  squid: calmar, calamar, encornet, chipiron, supion; cuttlefish: seiche; squid ink: encre, encre de seiche/calmar
  octopus: poulpe, pieuvre; tentacle: tentacule; whelk: bulot, buccin; winkle: bigorneau; limpet: patelle, bernique
  snail: escargot, escargot de bourgogne, petit gris, helix lucorum/pomatia/aspersa?, achatine
  abalone: ormeau; conch: lambi; mother of pearl: nacre; chitosan: chitosan; chitin: chitine; glucosamine
  seafood: fruit de mer, produit de la mer; sea urchin: oursin; sea cucumber: concombre de mer; jellyfish: méduse
  bouillabaisse, fumet, sashimi, ceviche
`;

export const seafood = [fish, shellfish];
