const SODIUM = 'de? sodio/sódico';
const POTASSIUM = 'de? potasio/potásico';
const CALCIUM = 'de? calcio/cálcico';

const preservatives = `
  sulfite: sulfito, sulfitado; bisulfite: bisulfito, hidrogenosulfito
  metabisulfite: metabisulfito, disulfito, pirosulfito
  sodium metabisulfite: metabisulfito/disulfito ${SODIUM}
  potassium metabisulfite: metabisulfito/disulfito ${POTASSIUM}
  sulfur dioxide: dióxido/bióxido de azufre, anhídrido? sulfuroso, so2; sulfur: azufre
  sulfured: azufrado; hydrosulfite: hidrosulfito; potassium sorbate: sorbato ${POTASSIUM}
  sodium benzoate: benzoato ${SODIUM}; potassium benzoate: benzoato ${POTASSIUM}
  sodium nitrite: nitrito ${SODIUM}; potassium nitrite: nitrito ${POTASSIUM}
  sodium nitrate: nitrato ${SODIUM}; potassium nitrate: nitrato ${POTASSIUM}, salitre
  calcium propionate: propionato ${CALCIUM}; curing salt: sal de cura, sal nitrificante
  natamycin: natamicina, pimaricina; nisin: nisina; tocopherol: tocoferol
  propyl gallate: galato de propilo; paraben: parabeno; bha: bha, butilhidroxianisol
  bht: bht, butilhidroxitolueno; tbhq: tbhq, terbutilhidroquinona, butilhidroquinona terciaria?
  dimethyl dicarbonate: dicarbonato de dimetilo; thiabendazole: tiabendazol
  edta, imazalil
`;

const acidsAndSalts = `
  citric acid: ácido cítrico; ascorbic acid: ácido l? ascórbico; lactic acid: ácido láctico
  acetic acid: ácido acético; malic acid: ácido málico; sorbic acid: ácido sórbico
  benzoic acid: ácido benzoico; phosphoric acid: ácido fosfórico/ortofosfórico
  erythorbic acid: ácido eritórbico/isoascórbico; glutamic acid: ácido glutámico
  alginic acid: ácido algínico; gluconic acid: ácido glucónico; hydrochloric acid: ácido clorhídrico
  glucono delta lactone: glucono delta? lactona, gluconodeltalactona; citric: cítrico
  ascorbic: ascórbico; lactic: láctico; acetic: acético; malic: málico; sorbic: sórbico
  tartaric: tartárico; fumaric: fumárico; adipic: adípico; propionic: propiónico
  phosphoric: fosfórico; succinic: succínico; diacetyltartaric: diacetiltartárico, diacetil tartárico
  monoacetyltartaric: monoacetiltartárico; cream of tartar: crémor tártaro?, crema de tártaro
  sodium bicarbonate: bicarbonato ${SODIUM}, carbonato ácido ${SODIUM}, bicarbonato de soda/sosa
  ammonium bicarbonate: bicarbonato de? amonio/amónico, carbonato ácido de amonio
  caustic soda: sosa cáustica?
  carbon dioxide: dióxido/bióxido de carbono, anhídrido/gas carbónico, co2
  silicon dioxide: dióxido/bióxido de silicio, sílice; nitrogen: nitrógeno
  nitrous oxide: óxido nitroso; oxygen: oxígeno; hydrogen: hidrógeno; propylene glycol: propilenglicol
  azodicarbonamide: azodicarbonamida; benzoyl peroxide: peróxido de benzoilo
  triethyl citrate: citrato de trietilo; acetate: acetato; diacetate: diacetato; adipate: adipato
  ascorbate: ascorbato; benzoate: benzoato; bromate: bromato
  bicarbonate: bicarbonato, hidrogenocarbonato; carbonate: carbonato; chloride: cloruro
  citrate: citrato; dioxide: dióxido, bióxido; erythorbate: eritorbato, isoascorbato
  ferrocyanide: ferrocianuro; fluoride: fluoruro, flúor; fumarate: fumarato; gluconate: gluconato
  hydrochloride: clorhidrato, hidrocloruro; hydroxide: hidróxido; iodate: yodato
  iodide: yoduro, ioduro; lactate: lactato; malate: malato; mononitrate: mononitrato; nitrate: nitrato
  nitrite: nitrito; oxide: óxido; propionate: propionato; sorbate: sorbato; sulfate: sulfato
  phosphate: fosfato, ortofosfato, monofosfato; diphosphate: difosfato, pirofosfato
  triphosphate: trifosfato, tripolifosfato; polyphosphate: polifosfato, hexametafosfato
  selenite: selenito; selenate: selenato, seleniato; silicate: silicato
  aluminosilicate: silicoaluminato, aluminosilicato; tartrate: tartrato; bitartrate: bitartrato
  succinate: succinato; sodium: sodio, sódico; potassium: potasio, potásico; calcium: calcio, cálcico
  magnesium: magnesio, magnésico; ammonium: amonio, amónico; monosodium: monosódico, monosodio
  disodium: disódico, disodio; trisodium: trisódico, trisodio; tetrasodium: tetrasódico
  pentasodium: pentasódico; monopotassium: monopotásico; dipotassium: dipotásico, dipotasio
  tripotassium: tripotásico; monocalcium: monocálcico, monocalcio; dicalcium: dicálcico
  tricalcium: tricálcico, tricalcio; ferrous: ferroso; ferric: férrico; cupric: cúprico
  aluminum: aluminio, alumínico; anhydrous: anhidro; monohydrate: monohidrato, monohidratado
  dibasic: dibásico; monobasic: monobásico; tribasic: tribásico; acetylated: acetilado
  microcrystalline: microcristalino; oxidized: oxidado; amidated: amidado
  hydroxypropyl: hidroxipropil, hidroxipropilado; alpha: alfa; molybdate: molibdato
  picolinate: picolinato; chelate: quelato, aminoquelado; glycinate: glicinato, bisglicinato
  peroxide: peróxido; gallate: galato; alum: alumbre; magnesium chloride: nigari
  tetrapotassium: tetrapotásico; diammonium: diamónico; dihydrate: dihidrato, dihidratado
  electrolytic: electrolítico; sulfuric acid: ácido sulfúrico; carbonic acid: ácido carbónico
  methyl: metil, metilo; ethyl: etil, etilo; propyl: propil, propilo; ammonia: amoníaco; ozone: ozono
  bentonite: bentonita; colloidal: coloidal; amorphous: amorfo; monoacetyl: monoacetil
  copper sodium: cuprosódico
  argon, mono, di, tri, beta, gamma, delta, dl, elemental, urea
`;

const nutrients = `
  vitamin: vitamina, vitamínico; vitamin a: vitamina/vit a; vitamin c: vitamina/vit c
  vitamin d: vitamina/vit d; vitamin e: vitamina/vit e; vitamin d3: vitamina/vit d3, colecalciferol
  vitamin d2: vitamina/vit d2, ergocalciferol; provitamin a: provitamina a; retinol: retinol, retinilo
  palmitate: palmitato; tocopheryl: tocoferilo; thiamin: tiamina; riboflavin: riboflavina
  niacin: niacina, ácido nicotínico, pp; niacinamide: niacinamida, nicotinamida
  pyridoxine: piridoxina; pantothenic acid: ácido pantoténico; pantothenate: d? pantotenato
  biotin: d? biotina; folic acid: ácido fólico, folato, folacina
  cobalamin: cobalamina, cianocobalamina; phylloquinone: filoquinona, fitomenadiona, fitonadiona
  choline: colina; iron: hierro, fierro; zinc: zinc, cinc; copper: cobre; manganese: manganeso
  selenium: selenio; chromium: cromo; molybdenum: molibdeno; iodine: yodo, iodo; phosphorus: fósforo
  trace element: oligoelemento, elemento/mineral traza; amino acid: aminoácido; peptide: péptido
  cysteine: cisteína; cystine: cistina; glycine: glicina; leucine: leucina; isoleucine: isoleucina
  valine: valina; tyrosine: tirosina; lysine: lisina; methionine: metionina; tryptophan: triptófano
  phenylalanine: fenilalanina; arginine: arginina; glutamine: glutamina; taurine: taurina
  carnitine: carnitina; creatine: creatina; glucuronolactone: glucuronolactona; polyphenol: polifenol
  isoflavone: isoflavona; coenzyme q10: coenzima q10; alanine: alanina; histidine: histidina
  threonine: treonina; proline: prolina; serine: serina; theanine: teanina; citrulline: citrulina
  betaine: betaína; melatonin: melatonina; menaquinone: menaquinona
  flavonoid: flavonoide, bioflavonoide; catechin: catequina; boron: boro; silicon: silicio
  inositol, omega 3, omega, dha, epa, resveratrol
`;

export const chemicals = [preservatives, acidsAndSalts, nutrients];
