export const additives = `
  lecithin: lecithine, lecitine; mono and diglycerides: mono/monoglyceride en? diglyceride
  mono and diglycerides: mono/monoglyceride en? diglyceride van vetzuur
  monoglyceride, diglyceride, glyceride, glycerol, glycerine, polyglycerol, ester, stearoyl
  fatty acid: vetzuur; pgpr: polyricinoleaat, polyglycerol polyricinoleaat
  datem: diacetylwijnsteenzuurester, diacetylwijnsteenzuur; sorbitan: sorbitaan, sorbitan
  lactylate: lactylaat; polysorbate: polysorbaat; stearate: stearaat; tristearate: tristearaat
  stearic acid: stearinezuur; ascorbyl palmitate: ascorbylpalmitaat
  ammonium phosphatide: ammoniumfosfatide; triacetin: triacetine
  propylene glycol: propyleenglycol

  citric acid: citroenzuur; lactic acid: melkzuur; acetic acid: azijnzuur; malic acid: appelzuur
  tartaric acid: wijnsteenzuur; cream of tartar: wijnsteen; ascorbic acid: ascorbinezuur
  sorbic acid: sorbinezuur; benzoic acid: benzoëzuur; phosphoric acid: fosforzuur
  fumaric acid: fumaarzuur; propionic acid: propionzuur; hydrochloric acid: zoutzuur
  carbon dioxide: koolzuur, koolzuurgas, kooldioxide, koolstofdioxide; nitrogen: stikstof
  nitrous oxide: lachgas, distikstofoxide, distikstofmonoxide
  glucono delta lactone: glucono delta lacton

  sulfite: sulfiet; metabisulfite: disulfiet, metabisulfiet
  bisulfite: bisulfiet, waterstofsulfiet; sulfur dioxide: zwaveldioxide, zwavel dioxide, so2
  sulfured: gezwaveld; unsulfured: ongezwaveld; sulfur: zwavel

  acetate: acetaat; diacetate: diacetaat; adipate: adipaat; alginate: alginaat
  ascorbate: ascorbaat; erythorbate: erythorbaat, isoascorbaat; benzoate: benzoaat
  carbonate: carbonaat; bicarbonate: bicarbonaat, waterstofcarbonaat
  chloride, hydrochloride, dioxide, oxide, hydroxide, ferrocyanide, fluoride; citrate: citraat
  fumarate: fumaraat; gluconate: gluconaat; iodate: jodaat; iodide: jodide; lactate: lactaat
  malate: malaat; nitrate: nitraat; nitrite: nitriet; phosphate: fosfaat
  diphosphate: difosfaat, pyrofosfaat; triphosphate: trifosfaat; polyphosphate: polyfosfaat
  propionate: propionaat; selenite: seleniet; silicate: silicaat; sorbate: sorbaat
  sulfate: sulfaat; tartrate: tartraat; palmitate: palmitaat; glutamate: glutamaat, vetsin
  guanylate: guanylaat; inosinate: inosinaat; ribonucleotide

  mono, di, tri, poly, ortho, beta, dl, ammonium, monoacetyl, hydroxypropyl, methyl, dicalcium
  tricalcium; alpha: alfa; ferrous: ferro; disodium: dinatrium; trisodium: trinatrium
  dipotassium: dikalium; hydrogen: waterstof, diwaterstof; acetylated: geacetyleerd
  baking soda: zuiveringszout, baksoda; baking powder: bakpoeder
  salmiak, nigari, edta, bha, bht, imazalil; nisin: nisine; natamycin: natamycine
  thiabendazole: thiabendazool, thiabendazol; talc: talk; saltpeter: salpeter

  gum: gom; gum arabic: arabisch gom, acaciagom; guar gum: guargom, guarpitmeel, guarmeel
  locust bean gum: johannesbroodpitmeel, johannesbroodpit meel?, johannesbroodpitgom
  tara gum: taragom; xanthan gum: xanthaangom, xanthaan, xantaangom; gellan gum: gellangom, gellan
  agar, agar agar, cellulose, methylcellulose, carboxymethylcellulose, pectine
  carrageenan: carrageen, carrageenan; tragacanth: tragacant; wax: was
  carnauba wax: carnaubawas, carnauba was?; candelilla wax: candelillawas; resin: hars

  carmine: karmijn, karmijnzuur, cochenille; ponceau: cochenillerood, ponceau
  indigotine: indigotine, indigokarmijn; ammonia caramel: ammoniakkaramel, ammoniak karamel
  sulfite ammonia caramel: sulfietammoniakkaramel, ammoniumsulfietkaramel, sulfiet ammoniakkaramel
  carotene: caroteen; carotenoid: carotenoïde; curcumin: curcumine, kurkumine
  anthocyanin: anthocyaan, anthocyanine; betanin: bietenrood, betanine; lycopene: lycopeen
  annatto; bixin: bixine, norbixine; capsanthin: capsanthine; lutein: luteïne
  chlorophyll: chlorofyl; chlorophyllin: chlorofylline; vegetable carbon: plantaardig koolstof
  tartrazine, azorubine, erythrosine, fcf; quinoline yellow: chinolinegeel
  sunset yellow: zonnegeel; allura red: allurarood; patent blue: patentblauw
  brilliant blue: briljantblauw

  sorbitol, mannitol, maltitol, xylitol, lactitol, isomalt, sucralose, polyol
  erythritol: erythritol, erytritol; acesulfame: acesulfaam; aspartame: aspartaam
  cyclamate: cyclamaat; saccharin: sacharine, sacharinaat; steviol glycoside: steviolglycoside

  butylated hydroxyanisole: butylhydroxyanisol; dimethylpolysiloxane: dimethylpolysiloxaan
  molybdate: molybdaat; selenate: selenaat; glutamic acid: glutaminezuur; alginic acid: alginezuur
  succinic acid: barnsteenzuur; paraffin: paraffine; tbhq, ethyl
  ammonium carbonate: hertshoornzout; plain caramel: gewone karamel
  caramel color: karamelkleurstof; oxygen: zuurstof
`;
