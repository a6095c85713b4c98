export const seafood = `
  fish: fisch; roe: rogen; caviar: kaviar; isinglass: hausenblase; fish liver oil: lebertran, tran
  fishmeal: fischmehl; fish sauce: fischsauce, fisch sauce; fish finger: fischstäbchen
  surimi, bottarga, dashi, katsuobushi, omega, dha, epa

  anchovy: sardelle, anchovis, anschovis
  sardine, bonito, tilapia, hoki, barramundi, marlin, skipjack, zander, matjes
  herring: hering, brathering, bismarckhering, bückling, rollmops; sprat: sprotte
  mackerel: makrele; tuna: thunfisch, tunfisch, thun, thon, gelbflossenthun, gelbflossenthunfisch
  salmon: lachs, salm, graved lachs, stremellachs, buckellachs, ketalachs; wild salmon: wildlachs
  trout: forelle, lachsforelle, regenbogenforelle; arctic char: saibling
  vendace: felchen, renke, maräne; grayling: äsche

  cod: kabeljau, dorsch, skrei; stockfish: stockfisch, klippfisch
  pollock: seelachs, pollack, köhler; haddock: schellfisch; hake: seehecht
  whiting: wittling, merlan; ling: leng, lengfisch; redfish: rotbarsch, goldbarsch
  perch: barsch, egli, viktoriabarsch; sea bass: wolfsbarsch, loup de mer
  sea bream: dorade, brasse; mullet: meerbarbe, rotbarbe, meeräsche; gurnard: knurrhahn
  snapper: schnapper, snapper; john dory: petersfisch; capelin: lodde; smelt: stint
  plaice: scholle, goldbutt; flounder: flunder; sole: seezunge, rotzunge; dab: kliesche, limande
  halibut: heilbutt; turbot: steinbutt; brill: glattbutt; carp: karpfen; pike: hecht
  tench: schleie

  eel: aal; catfish: wels, waller; basa: pangasius; shark: hai, haifisch
  dogfish: dornhai, schillerlocke, seeaal; skate: rochen; monkfish: seeteufel
  swordfish: schwertfisch; wolffish: seewolf, steinbeißer; sturgeon: stör; lumpfish: seehase
  lamprey: neunauge; escolar: buttermakrele, butterfisch; burbot: quappe

  crustacean: krebstier, krustentier, krebs
  shellfish: schalentier, schaltier, schale tier, schalen und/oder krustentier/krebstier
  shrimp: garnele, crevette, shrimp, gamba, prawn, krabbe, black tiger, white tiger, tigergarnele
  shrimp: king prawn, eismeergarnele, wildgarnele
  crab: taschenkrebs, königskrabbe, schneekrabbe, meerspinne, seespinne; crayfish: flusskrebs
  lobster: hummer, languste; langoustine: kaisergranat, kaiserhummer, scampi; krill
  shrimp cracker: krupuk, kroepoek

  mollusc: weichtier, molluske, weich tier
  mollusc and crustacean: weich und/oder krebstier/krustentier/schalentier
  mollusc and crustacean: schalen und/oder weichtier
  mussel: muschel, miesmuschel, grünschalmuschel, grünlippmuschel; clam: venusmuschel, vongole
  scallop: jakobsmuschel, kammmuschel, pilgermuschel; cockle: herzmuschel; oyster: auster
  oyster sauce: austernsauce; squid: tintenfisch, kalmar, calamari, calamares
  cuttlefish: sepia, sepie; squid ink: tinte; octopus: oktopus, octopus, krake, pulpo
  snail: schnecke, weinbergschnecke; abalone: abalone, seeohr
  seafood: meeresfrucht, meerestier, meer frucht, frutti di mare; sea urchin: seeigel
  sea cucumber: seegurke; jellyfish: qualle

  sardine: pilchard; horse mackerel: stöcker; garfish: hornhecht
  whitefish: weißfisch, rotauge, plötze; salmon fillet: lachsseite
  albacore, mahi mahi, kingklip, barracuda, tobiko, masago; whelk: wellhornschnecke
  starfish: seestern; fish bone: gräte; docosahexaenoic acid: docosahexaensäure; ice: schutzglasur
`;
