const fish = `
  alaska pollock: colin/lieu/goberge d/de l? alaska; albacore: germon; alewife: gaspareau
  amberjack: sériole; anchovy: anchois; arctic char: omble chevalier?, touladi; basa: panga
  bass: achigan; bonito: bonite, pélamide, thonine; bottarga: poutargue, boutargue, œuf de mulet
  bream: brème; brill: barbue; burbot: lotte de rivière; capelin: capelan
  capelin roe: œuf de capelan; carp: carpe, gardon, goujon, ablette, barbeau
  catfish: poisson chat, silure, barbotte; cod: cabillaud, morue, skrei, poulamon
  cod roe: œuf de cabillaud/morue; coley: lieu noir, colin lieu
  croaker: courbine, ombrine, filet de maigre; cusk: brosme; dab: limande
  dha: dha, acide docosahexaénoïque; dogfish: roussette, saumonette, aiguillat, émissole
  eel: anguille, congre, civelle; fin: nageoire; fish: poisson; fish bone: arête
  fish sauce: sauce de? poisson, sauce? nuoc mam; flounder: flet, cardeau; garfish: orphie
  grayling: ombre; grouper: mérou; gurnard: grondin; haddock: églefin, aiglefin, haddock
  hake: merlu, colin, merluche, mostelle, colinot, merluchon; halibut: flétan
  herring: hareng, hareng saur; herring roe: œuf de hareng; horse mackerel: chinchard
  isinglass: ichtyocolle, colle de poisson; john dory: saint/st pierre; kingfish: thazard
  lamprey: lamproie; ling: lingue bleue?, julienne; lumpfish: lump, lompe
  lumpfish roe: œuf de lump/lompe; mackerel: maquereau, lisette; mahi mahi: mahi mahi?, coryphène
  marine collagen: collagène marin; marine oil: huile/graisse d? origine? marine
  marine protein: protéine/gélatine d? origine? marine; megrim: cardine; milt: laitance
  monkfish: lotte, baudroie; mullet: mulet, muge; perch: perche, perchaude; pike: brochet
  plaice: plie, carrelet; pollock: lieu, goberge; pouting: tacaud; red mullet: rouget barbet?
  redfish: sébaste; ribbonfish: sabre; rockfish: rascasse; roe: rogue, œuf de poisson
  salmon: saumon, ouananiche; salmon roe: œuf de saumon; sand eel: lançon
  sardine: sardine, pilchard; sardinella: sardinelle; sea bass: bar, loup, loup de mer
  sea bream: dorade, daurade, pageot, pagre, sar, griset, bogue; shad: alose
  shark: requin, veau de mer; skate: raie; skipjack: listao, skipjack; smelt: éperlan, athérine
  snapper: vivaneau; sturgeon: esturgeon; swordfish: espadon; tench: tanche; threadfin: capitaine
  toothfish: légine; trout: truite, truite saumonée, truite arc en ciel, truite fario
  trout roe: œuf de truite; tuna: thon; wahoo: acanthocybium solandri
  walleye: doré jaune, filet de doré; whitebait: blanchaille
  whitefish: féra, corégone, lavaret, bondelle, palée; whiting: merlan bleu?
  wolffish: loup de? l? atlantique; wrasse: labre; yellowfin: albacore, yellowfin; zander: sandre

  anchoiade, barracuda, brandade, caviar, coho, epa, garum, gravlax, grenadier, hoki, katsuobushi
  keta, kipper, marlin, omega 3, rollmop, sockeye, sole, sprat, stockfish, surimi, tarama, tilapia
  turbot
`;

const shellfish = `
  abalone: ormeau; barnacle: pouce pied; cephalopod: céphalopode; chitin: chitine
  clam: palourde, praire, clam, clovisse, telline, amande de mer, mactre, mye, cythérée, vénus
  clam: lavignon, spisule; claw: pince; cockle: coque; conch: lambi
  crab: crabe, tourteau, étrille, araignée de mer, crabe des neiges; crayfish: écrevisse
  crustacean: crustacé; crustacean shell: carapace; cuttlefish: seiche; gastropod: gastéropode
  jellyfish: méduse; limpet: patelle, bernique; lobster: homard bleu?
  mollusc: mollusque, coquillage; mother of pearl: nacre
  mussel: moule, moule bleue, moule de bouchot; octopus: poulpe, pieuvre; oyster: huître
  oyster sauce: sauce d/aux? huître; razor clam: couteau
  scallop: pétoncle, coquille? saint/st jacques, noix de? coquille? saint/st jacques
  scallop: noix de pétoncle, vanneau; sea cucumber: concombre de mer; sea urchin: oursin
  seafood: fruit de mer, produit de la mer; shellfish roe: avec corail
  shrimp: crevette, gamba, crevette bouquet, ouassou, acetes; slipper lobster: cigale de mer
  snail: escargot, escargot de bourgogne, petit gris, helix lucorum/pomatia/aspersa?, achatine
  spiny lobster: langouste
  squid: calmar, calamar, encornet, chipiron, supion, casseron, loligo chinensis/edulis/duvauceli
  squid ink: encre, encre de seiche/calmar; tentacle: tentacule; whelk: bulot, buccin
  winkle: bigorneau

  bivalve, bouillabaisse, ceviche, chitosan, fumet, glucosamine, krill, langoustine, sashimi, scampi
`;

export const seafood = [fish, shellfish];
