const sulfites = `
  bisulfite: bisulfite, hydrogénosulfite, sulfite acide
  potassium metabisulfite: disulfite/métabisulfite/pyrosulfite de potassium
  sodium metabisulfite: disulfite/métabisulfite/pyrosulfite de sodium; sulfur: soufre
  sulfur dioxide: anhydride/anhydrique/anhydre/acide sulfureux, dioxyde de soufre/souffre, so2
  sulfured: soufré, soufrés, soufrée

  disulfite, metabisulfite, pyrosulfite, sulfite
`;

const acids = `
  acetic: acétique; acetic acid: acide acétique; adipic acid: acide adipique
  alginic acid: acide alginique; ascorbic: ascorbique; ascorbic acid: acide l? ascorbique
  benzoic acid: acide benzoïque; boric acid: acide borique; citric: citrique
  citric acid: acide citrique; diacetyltartaric: diacétyltartrique
  erythorbic acid: acide érythorbique/isoascorbique; formic acid: acide formique
  fumaric acid: acide fumarique; gluconic acid: acide gluconique
  glucono delta lactone: glucono delta/d? lactone, gluconolactone, gluconodeltalactone
  hydrochloric acid: acide chlorhydrique; lactic: lactique; lactic acid: acide lactique
  malic: malique; malic acid: acide malique; metatartaric acid: acide métatartrique
  monoacetyltartaric: monoacétyltartrique; phosphoric acid: acide phosphorique/orthophosphorique
  propionic acid: acide propionique; sorbic: sorbique; sorbic acid: acide sorbique
  succinic acid: acide succinique; sulfuric acid: acide sulfurique; tartaric: tartrique
  tartaric acid: acide l? tartrique
`;

// A salt is read from its two halves: "sorbate de potassium".
const salts = `
  acetylated: acétylé; alkali: alcali; alum: alun; amidated: amidé; ammonia: ammoniaque, ammoniac
  ammonium: diammonique, monoammonique, ammonium; benzoyl peroxide: peroxyde de benzoyle
  benzyl alcohol: alcool benzylique; bha: bha, butylhydroxyanisol; bht: bht, butylhydroxytoluène
  bicarbonate: carbonate acide, hydrogénocarbonate, bicarbonate; calcium: calcique, calcium
  carbon dioxide: dioxyde de carbone, gaz/anhydride/acide carbonique, co2
  caustic soda: soude caustique?; chloride: chlorure; chlorine: chlore; chromium: chrome
  copper: cuivre; cream of tartar: crème de tartre, hydrogénotartrate de potassium
  crosslinked: réticulé; cupric: cuivrique, cuprique; dibasic: dibasique; dicalcium: dicalcique
  dimethyl dicarbonate: dicarbonate de diméthyle; dioxide: dioxyde, bioxyde
  diphosphate: dihydrogénodiphosphate, diphosphate; dipotassium: dipotassique
  disodium: disodique, disodium; erythorbate: isoascorbate, erythorbate; esterified: estérifié
  ethyl: éthyl; ferric: ferrique; ferrocyanide: ferrocyanure; ferrous: ferreux
  fluoride: fluorure, fluor; hydrochloride: chlorhydrate; hydroxide: hydroxyde; iodide: iodure
  iodine: iode; iron: fer; magnesium: magnésique, magnesium; methyl: méthyl
  microcrystalline: microcristalline; molybdenum: molybdène; monobasic: monobasique
  monocalcium: monocalcique; monohydrate: monohydraté; monopotassium: monopotassique
  monosodium: monosodique; natamycin: natamycine; nisin: nisine; nitrogen: azote
  nitrous oxide: protoxyde d'azote; octenyl: octényle; oxide: oxyde; oxidized: oxydée
  oxygen: oxygène; pentapotassium: pentapotassique; pentasodium: pentasodique; peroxide: peroxyde
  phosphate: hydrogénophosphate, dihydrogénophosphate, phosphate; phosphated: phosphatée
  phosphorus: phosphore; potassium: potassique, potassium; saltpeter: salpêtre; silica: silice
  silicon: silicium; silicon dioxide: dioxyde de silicium; slaked lime: chaux
  sodium: sodique, sodium
  sodium bicarbonate: bicarbonate de soude/sodium, carbonate acide de sodium
  tbhq: butylhydroquinone tertiaire?, bhqt, tbhq; tetrapotassium: tétrapotassique
  tetrasodium: tétrasodique; titanium dioxide: dioxyde de titane; tribasic: tribasique
  tricalcium: tricalcique, tricalcium; triethyl citrate: citrate de triéthyle
  tripotassium: tripotassique; trisodium: trisodique

  acetate, adipate, alpha, aluminium, aluminosilicate, argon, ascorbate, azodicarbonamide, bentonite
  benzoate, beta, bisglycinate, bitartrate, bromate, butane, carbonate, carboxymethyl, citrate
  delta, di, diacetate, edta, fructo, fumarate, gallate, gamma, gluconate, glycerophosphate, glycol
  glycoside, helium, hemicellulose, hexametaphosphate, hydroxypropyl, imazalil, iodate, kaolin
  lactate, malate, manganese, metaphosphate, molybdate, mono, mononitrate, monophosphate, msg
  nigari, nitrate, nitrite, oligo, orthophosphate, palmitate, picolinate, poly, polyphosphate
  propane, propionate, propyl, propylene, pyrophosphate, selenate, selenite, selenium
  sesquicarbonate, silicate, silicoaluminate, sorbate, succinate, sulfate, talc, tartrate
  thiabendazole, tocopherol, tri, triphosphate, tripolyphosphate, zinc
`;

const nutrients = `
  amino acid: acide aminé; arachidonic acid: acide arachidonique; biotin: biotine, vitamine b7/b8/h
  cobalamin: cobalamine, cyanocobalamine, vitamine b12; flavonoid: flavonoïde
  folic acid: acide folique/ptéroylmonoglutamique, folacine, folate, vitamine b9
  niacin: niacine, pp, vitamine b3/pp, acide nicotinique; pantothenate: d? pantothénate
  pantothenic acid: acide pantothénique, vitamine b5; pyridoxine: pyridoxine, vitamine b6
  riboflavin: riboflavine, vitamine b2; thiamin: thiamine, vitamine b1; tryptophan: tryptophane
  vitamin a: vitamine/vit a, rétinol, rétinyle; vitamin b: vitamine b; vitamin c: vitamine/vit c
  vitamin d: vitamine/vit d; vitamin d2: vitamine/vit d2, ergocalciférol
  vitamin d3: vitamine/vit d3, cholécalciférol; vitamin e: vitamine/vit e, tocophéryle
  vitamin k: vitamine/vit k/k1/k2, phylloquinone, phytoménadione, ménaquinone

  alanine, arginine, carnitine, choline, coenzyme q10, creatine, cysteine, cystine, glucuronolactone
  glutamine, glycine, histidine, inositol, isoleucine, leucine, lysine, methionine, niacinamide
  nicotinamide, nucleotide, peptide, phenylalanine, polyphenol, taurine, threonine, tyrosine, valine
`;

export const chemicals = [sulfites, acids, salts, nutrients];
