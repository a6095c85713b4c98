const sulfites = `
  sulfur dioxide: anhydride/acide sulfureux, dioxyde de soufre/souffre, so2; sulfur: soufre; sulfured: soufré, soufrés, soufrée
  bisulfite: bisulfite, hydrogénosulfite, sulfite acide; sodium metabisulfite: disulfite/métabisulfite/pyrosulfite de sodium
  potassium metabisulfite: disulfite/métabisulfite/pyrosulfite de potassium; sulfite, disulfite, metabisulfite, pyrosulfite
`;

const acids = `
  acetic acid: acide acétique; ascorbic acid: acide l? ascorbique; citric acid: acide citrique; lactic acid: acide lactique
  malic acid: acide malique; tartaric acid: acide l? tartrique; sorbic acid: acide sorbique; benzoic acid: acide benzoïque
  phosphoric acid: acide phosphorique/orthophosphorique; fumaric acid: acide fumarique; adipic acid: acide adipique
  succinic acid: acide succinique; propionic acid: acide propionique; gluconic acid: acide gluconique; formic acid: acide formique
  erythorbic acid: acide érythorbique/isoascorbique; alginic acid: acide alginique; sulfuric acid: acide sulfurique
  hydrochloric acid: acide chlorhydrique; metatartaric acid: acide métatartrique; boric acid: acide borique
  acetic: acétique; ascorbic: ascorbique; citric: citrique; lactic: lactique; malic: malique; tartaric: tartrique
  sorbic: sorbique; diacetyltartaric: diacétyltartrique; monoacetyltartaric: monoacétyltartrique
  glucono delta lactone: glucono delta/d? lactone, gluconolactone, gluconodeltalactone
`;

// A salt is read from its two halves: "sorbate de potassium".
const salts = `
  acetate, diacetate, ascorbate, benzoate, bicarbonate, carbonate, citrate, erythorbate, fumarate, gallate, gluconate
  glycerophosphate, iodate, lactate, malate, molybdate, mononitrate, nitrate, nitrite, phosphate, monophosphate
  orthophosphate, diphosphate, pyrophosphate, triphosphate, tripolyphosphate, polyphosphate, hexametaphosphate
  propionate, selenate, selenite, silicate, sorbate, succinate, sulfate, tartrate, bitartrate, palmitate, glycol, glycoside
  chloride: chlorure; hydrochloride: chlorhydrate; iodide: iodure; fluoride: fluorure; ferrocyanide: ferrocyanure
  oxide: oxyde; dioxide: dioxyde, bioxyde; hydroxide: hydroxyde; peroxide: peroxyde; erythorbate: isoascorbate
  bicarbonate: carbonate acide, hydrogénocarbonate; sodium bicarbonate: bicarbonate de soude/sodium, carbonate acide de sodium
  cream of tartar: crème de tartre; caustic soda: soude caustique?; saltpeter: salpêtre; slaked lime: chaux; silica: silice
  silicon dioxide: dioxyde de silicium; titanium dioxide: dioxyde de titane; nitrous oxide: protoxyde d'azote
  carbon dioxide: dioxyde de carbone, gaz/anhydride/acide carbonique, co2; nitrogen: azote; oxygen: oxygène; argon
  sodium, potassium, calcium, magnesium, ammonium, aluminium, zinc, manganese, selenium, talc, nigari, bentonite
  iron: fer; copper: cuivre; iodine: iode; chromium: chrome; molybdenum: molybdène; phosphorus: phosphore; silicon: silicium; fluoride: fluor
  sodium: sodique; potassium: potassique; calcium: calcique; monosodium: monosodique; disodium: disodique, disodium
  trisodium: trisodique; tetrasodium: tétrasodique; pentasodium: pentasodique; monopotassium: monopotassique
  dipotassium: dipotassique; tripotassium: tripotassique; tetrapotassium: tétrapotassique; pentapotassium: pentapotassique
  monocalcium: monocalcique; dicalcium: dicalcique; tricalcium: tricalcique, tricalcium; ferrous: ferreux; ferric: ferrique; cupric: cuivrique
  methyl: méthyl; ethyl: éthyl; propyl: propyl; microcrystalline: microcristalline; amidated: amidé; acetylated: acétylé
  mono, di, tri, poly, alpha, beta, gamma, delta, oligo, fructo, propylene, carboxymethyl, hydroxypropyl
  nisin: nisine; natamycin: natamycine; bha: bha, butylhydroxyanisol; bht: bht, butylhydroxytoluène
  edta, tbhq, tocopherol, azodicarbonamide, thiabendazole, imazalil
`;

const nutrients = `
  vitamin a: vitamine/vit a, rétinol, rétinyle; vitamin b: vitamine b; vitamin c: vitamine/vit c; vitamin d: vitamine/vit d
  vitamin d2: vitamine/vit d2, ergocalciférol; vitamin d3: vitamine/vit d3, cholécalciférol; vitamin e: vitamine/vit e, tocophéryle
  vitamin k: vitamine/vit k/k1/k2, phylloquinone, ménaquinone; thiamin: thiamine, vitamine b1; riboflavin: riboflavine, vitamine b2
  niacin: niacine, pp, vitamine b3/pp, acide nicotinique; pantothenic acid: acide pantothénique, vitamine b5
  pantothenate: d? pantothénate; pyridoxine: pyridoxine, vitamine b6; biotin: biotine, vitamine b7/b8/h
  folic acid: acide folique/ptéroylmonoglutamique, folacine, folate, vitamine b9; cobalamin: cobalamine, cyanocobalamine, vitamine b12
  amino acid: acide aminé; tryptophan: tryptophane; flavonoid: flavonoïde; arachidonic acid: acide arachidonique
  nicotinamide, niacinamide, choline, inositol, taurine, carnitine, creatine, lysine, methionine, threonine, arginine
  phenylalanine, histidine, glutamine, alanine, cysteine, cystine, glycine, leucine, isoleucine, valine, tyrosine
  peptide, nucleotide, polyphenol, glucuronolactone, coenzyme q10
`;

export const chemicals = [sulfites, acids, salts, nutrients];
