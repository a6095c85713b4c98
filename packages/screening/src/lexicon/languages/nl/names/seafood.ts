export const seafood = `
  fish: vis; roe: kuit, viskuit, viseitjes; caviar: kaviaar; isinglass: vislijm
  fish liver oil: levertraan; fishmeal: vismeel; fish sauce: vissaus, vis saus
  fish finger: visstick; battered fish: kibbeling, lekkerbek; surimi, dashi, omega, dha, epa

  anchovy: ansjovis; sardine: sardine, sardien
  herring: haring, maatjes, bokking, rolmops, kippers, hollandse nieuwe; sprat: sprot
  mackerel: makreel, horsmakreel; tuna: tonijn, geelvintonijn; salmon: zalm
  trout: forel, zalmforel, regenboogforel; cod: kabeljauw, skrei, bakkeljauw; stockfish: stokvis
  pollock: koolvis, pollak, pollock; haddock: schelvis; hake: heek; whiting: wijting; ling: leng
  redfish: roodbaars; perch: baars, nijlbaars, victoriabaars; sea bass: zeebaars
  zander: snoekbaars; pike: snoek; bream: brasem, dorade; mullet: mul; gurnard: poon
  smelt: spiering; capelin: lodde; carp: karper; bonito, skipjack, tilapia, hoki, snapper

  plaice: schol, pladijs; sole: zeetong, sliptong, tongschar, tongfilet; sole or tongue: tong
  flounder or bone: bot; dab: schar; halibut: heilbot; turbot: tarbot; brill: griet
  eel: paling, aal; catfish: meerval; basa: pangasius, panga; shark: haai; dogfish: doornhaai
  skate: rog; monkfish: zeeduivel, lotte; swordfish: zwaardvis; wolffish: zeewolf; sturgeon: steur
  lumpfish: snotolf, lompvis; escolar: botervis

  crustacean: schaaldier, schaal dier, kreeftachtige, schaal
  crustacean and mollusc: schaal en/of schelpdier/weekdier, schelp/week en/of schaaldier
  shrimp: garnaal, garnalen, gamba, tijgergarnaal, steurgarnaal
  crab: krab, noordzeekrab, koningskrab; lobster: kreeft, langoest; crayfish: rivierkreeft
  langoustine, scampi, krill; shrimp paste: trassi, trassie, terasi, garnalenpasta
  shrimp cracker: kroepoek

  mollusc: weekdier, schelpdier, week/schelp dier, schelp; mussel: mossel; oyster: oester
  oyster sauce: oestersaus; clam: venusschelp, vongole, scheermes, tapijtschelp; cockle: kokkel
  scallop: coquille, sint? jakobsschelp/jacobsschelp/jakobsvrucht/jakobsnoot, mantelschelp
  scallop: st jakobsschelp/jacobsschelp; squid: inktvis, pijlinktvis, calamares
  cuttlefish: zeekat, sepia; squid ink: inkt; octopus, abalone
  snail: slak, escargot, wijngaardslak; whelk: wulk; winkle: alikruik, kreukel
  seafood: zeevrucht, zee vrucht, zeebanket, fruits de mer; sea urchin: zee egel
  sea cucumber: zeekomkommer; starfish: zeester; whitefish: witvis, zilvervis, voorn; tench: zeelt
  garfish: geep; john dory: zonnevis; albacore, masago, tobiko; fish bone: graat, graten
`;
