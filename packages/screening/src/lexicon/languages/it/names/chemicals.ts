const preservatives = `
  sulfite: solfito, solfitato; bisulfite: bisolfito, idrogenosolfito
  metabisulfite: metabisolfito, disolfito, pirosolfito
  sodium metabisulfite: metabisolfito/disolfito di sodio
  potassium metabisulfite: metabisolfito/disolfito di potassio
  sulfur dioxide: anidride? solforosa, biossido/diossido di zolfo, so2; sulfur: zolfo
  sulfured: solforato; potassium sorbate: sorbato di potassio, potassio sorbato
  sodium benzoate: benzoato di sodio, sodio benzoato; sodium nitrite: nitrito di sodio, sodio nitrito
  potassium nitrite: nitrito di potassio; sodium nitrate: nitrato di sodio
  potassium nitrate: nitrato di potassio, potassio nitrato, salnitro
  calcium propionate: propionato di calcio; curing salt: sale nitritato, sale per salmistrare
  natamycin: natamicina, pimaricina; nisin: nisina; tocopherol: tocoferolo
  propyl gallate: gallato di propile; bha: bha, butilidrossianisolo; bht: bht, butilidrossitoluene
  thiabendazole: tiabendazolo
  edta, imazalil
`;

const acidsAndSalts = `
  citric acid: acido citrico; ascorbic acid: acido l? ascorbico; lactic acid: acido lattico
  acetic acid: acido acetico; malic acid: acido malico; sorbic acid: acido sorbico
  benzoic acid: acido benzoico; phosphoric acid: acido fosforico/ortofosforico
  glutamic acid: acido glutammico; alginic acid: acido alginico; gluconic acid: acido gluconico
  glucono delta lactone: glucono delta? lattone, gluconodeltalattone
  cream of tartar: cremor/cremore di? tartaro, cremortartaro; citric: citrico; ascorbic: ascorbico
  lactic: lattico; acetic: acetico; malic: malico; sorbic: sorbico; tartaric: tartarico
  fumaric: fumarico; adipic: adipico; propionic: propionico
  diacetyltartaric: diacetiltartarico, diacetil tartarico
  sodium bicarbonate: bicarbonato di sodio/soda, carbonato acido di sodio
  ammonium bicarbonate: bicarbonato di/d ammonio, carbonato acido di/d ammonio
  caustic soda: soda caustica
  carbon dioxide: anidride carbonica, biossido/diossido di carbonio, acido carbonico, co2
  silicon dioxide: biossido/diossido di silicio, silice; nitrogen: azoto
  nitrous oxide: protossido di/d azoto; oxygen: ossigeno; propylene glycol: glicole propilenico
  acetate: acetato; diacetate: diacetato; adipate: adipato; ascorbate: ascorbato; benzoate: benzoato
  carbonate: carbonato; bicarbonate: bicarbonato, idrogenocarbonato; chloride: cloruro
  citrate: citrato; dioxide: biossido, diossido; erythorbate: eritorbato; ferrocyanide: ferrocianuro
  fluoride: fluoruro, fluoro; fumarate: fumarato; gluconate: gluconato; hydrochloride: cloridrato
  hydroxide: idrossido; iodide: ioduro; potassium iodate: iodato di potassio; lactate: lattato
  malate: malato; mononitrate: mononitrato; nitrate: nitrato; nitrite: nitrito; oxide: ossido
  propionate: propionato; sorbate: sorbato; sulfate: solfato; silicate: silicato
  phosphate: fosfato, ortofosfato, monofosfato; diphosphate: difosfato, pirofosfato
  triphosphate: trifosfato; polyphosphate: polifosfato; selenite: selenito
  selenate: selenato, seleniato; tartrate: tartrato; bitartrate: bitartrato; sodium: sodio, sodico
  potassium: potassio, potassico; calcium: calcio, calcico; magnesium: magnesio; ammonium: ammonio
  monosodium: monosodico; disodium: disodico, disodio; trisodium: trisodico
  monopotassium: monopotassico; dipotassium: dipotassico; tripotassium: tripotassico
  monocalcium: monocalcico; dicalcium: dicalcico; tricalcium: tricalcico; ferrous: ferroso
  ferric: ferrico; cupric: rameico; aluminum: alluminio; anhydrous: anidro; monohydrate: monoidrato
  acetylated: acetilato; microcrystalline: microcristallino; oxidized: ossidato; amidated: amidato
  alpha: alfa; hydroxypropyl: idrossipropil, idrossi propil, idrossipropilato; methyl: metil, metile
  ethyl: etil, etile; molybdate: molibdato; picolinate: picolinato; glycinate: bisglicinato
  succinate: succinato; tetrasodium: tetrasodico; pentasodium: pentasodico
  dibasic: bibasico, dibasico; monobasic: monobasico; tribasic: tribasico
  hydrochloric acid: acido cloridrico; erythorbic acid: acido eritorbico; ammonia: ammoniaca
  hydrogen: idrogeno; alum: allume; colloidal: colloidale; crosslinked: reticolato
  phosphated: fosfatato; dihydrate: diidrato
  argon, nigari, mono, tri, beta, gamma, delta, bentonite
`;

const nutrients = `
  vitamin: vitamina, vitaminico; vitamin a: vitamina/vit a; vitamin c: vitamina/vit c
  vitamin d: vitamina/vit d; vitamin e: vitamina/vit e; vitamin d3: vitamina/vit d3, colecalciferolo
  vitamin d2: vitamina/vit d2, ergocalciferolo; provitamin a: provitamina a
  retinol: retinolo, retinile; palmitate: palmitato; tocopheryl: tocoferile; thiamin: tiamina
  riboflavin: riboflavina; niacin: niacina, pp; niacinamide: nicotinamide, nicotinammide
  pyridoxine: piridossina; pantothenic acid: acido pantotenico; pantothenate: d? pantotenato
  biotin: biotina; folic acid: acido folico, folato, folacina; cobalamin: cobalamina, cianocobalamina
  phylloquinone: fillochinone; choline: colina; inositol: inositolo; iron: ferro; zinc: zinco
  copper: rame; selenium: selenio; chromium: cromo; molybdenum: molibdeno; iodine: iodio
  phosphorus: fosforo; trace element: oligoelemento; amino acid: aminoacido, amminoacido
  cysteine: cisteina; glycine: glicina; leucine: leucina; isoleucine: isoleucina; valine: valina
  tyrosine: tirosina; lysine: lisina; methionine: metionina; tryptophan: triptofano
  phenylalanine: fenilalanina; arginine: arginina; glutamine: glutammina; taurine: taurina
  carnitine: carnitina; creatine: creatina; polyphenol: polifenolo; coenzyme q10: coenzima q10
  alanine: alanina; histidine: istidina; threonine: treonina; proline: prolina; serine: serina
  cystine: cistina; theanine: teanina; betaine: betaina; melatonin: melatonina
  menaquinone: menachinone; flavonoid: flavonoide, bioflavonoide; resveratrol: resveratrolo
  glucuronolactone: glucuronolattone; silicon: silicio
  manganese, peptide, isoflavone, omega 3, omega, dha, epa
`;

export const chemicals = [preservatives, acidsAndSalts, nutrients];
