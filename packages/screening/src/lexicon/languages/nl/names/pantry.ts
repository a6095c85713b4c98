export const pantry = `
  water: water, drinkwater, leidingwater; spring water: bronwater
  salt: zout, keukenzout, tafelzout; sea salt: zeezout, fleur de sel; rock salt: steenzout
  iodized salt: bakkerszout; brine: pekel; smoke: rook; charcoal: houtskool

  sugar: suiker, sacharose, sucrose, kristalsuiker; cane sugar: rietsuiker, oerzoet
  cane: suikerriet, riet; icing sugar: poedersuiker, bloemsuiker; soft sugar: basterdsuiker
  rock sugar: kandij; caramel sugar: karamelsuiker; dextrose: dextrose, druivensuiker
  fructose: fructose, vruchtensuiker
  glucose, maltose, isomaltulose, trehalose, oligofructose, polydextrose, agave, nectar
  inulin: inuline; oligosaccharide: oligosacharide, fructo/isomalto oligosacharide
  molasses: melasse; maple: ahorn, esdoorn; carbohydrate: koolhydraat; fiber: vezel, voedingsvezel

  oil: olie, oliën, slaolie; fat: vet, vetten, vetstof; essential oil: etherisch/essentieel olie
  margarine: margarine, halvarine; olein: oleïne; stearine; oleoresin: oleohars, oleoresine
  protein: proteïne; triglyceride, sterol, mct; juice: sap, sappen; vinegar: azijn
  spirit vinegar: natuurazijn, alcoholazijn, brandewijnazijn, spiritazijn
  cider vinegar: appelazijn, ciderazijn, appelciderazijn
  balsamic: balsamico, aceto balsamico, aceto balsamico di modena

  yeast: gist, bakkersgist, edelgist; yeast extract: gistextract, gist extract/autolysaat
  brewer's yeast: biergist; culture: cultuur, cultures, ferment
  starter culture: zuursel, startercultuur, startcultuur
  yogurt culture: yoghurtcultuur, yoghurtferment, yoghurtbacterie; cheese culture: kaascultuur
  bacteria: bacterie, bacteriën; mold: schimmel; koji; ice water: ijswater
  concentrated juice: diksap
`;
