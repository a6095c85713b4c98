export const additives = `
  lecithin; mono and diglycerides: mono/monoglycerid und? diglycerid
  mono and diglycerides: mono/monoglycerid und? diglycerid von/der/aus speisefettsäure/fettsäure
  monoglyceride: monoglycerid; diglyceride: diglycerid; glyceride: glycerid
  fatty acid: fettsäure, speisefettsäure; glycerin: glycerin, glycerol
  polyglycerol: polyglycerin, polyglycerol; pgpr: polyricinoleat, polyglycerin polyricinoleat
  datem: diacetylweinsäureester; sucrose ester: zuckerester
  ester gum: glycerin ester aus wurzel harz; ester, sorbitan, stearoyl, triacetin
  lactylate: lactylat; polysorbate: polysorbat; stearate: stearat; monostearate: monostearat
  tristearate: tristearat; stearic acid: stearinsäure; oleic acid: ölsäure
  ascorbyl palmitate: ascorbylpalmitat; ammonium phosphatide: ammoniumphosphatid; phospholipid
  propylene glycol: propylenglycol, propylenglykol

  citric acid: citronensäure; lactic acid: milchsäure; lactic acid fermented: milchsauer
  acetic acid: essigsäure; malic acid: apfelsäure; tartaric acid: weinsäure, weinsteinsäure
  cream of tartar: weinstein; ascorbic acid: ascorbinsäure, ascorbin säure
  sorbic acid: sorbinsäure; benzoic acid: benzoesäure; phosphoric acid: phosphorsäure
  fumaric acid: fumarsäure; propionic acid: propionsäure; succinic acid: bernsteinsäure
  adipic acid: adipinsäure; gluconic acid: gluconsäure; alginic acid: alginsäure
  hydrochloric acid: salzsäure
  carbon dioxide: kohlensäure, kohlendioxid, kohlenstoffdioxid, quellkohlensäure
  nitrogen: stickstoff; nitrous oxide: distickstoffmonoxid, distickstoffoxid, lachgas
  oxygen: sauerstoff; glucono delta lactone: glucono delta lacton, gluconodeltalacton

  sulfite: sulfit, ammonsulfit; metabisulfite: disulfit, metabisulfit, pyrosulfit
  bisulfite: bisulfit, hydrogensulfit
  sulfur dioxide: schwefeldioxid, schwefel dioxid, schweflig säure, so2; sulfured: geschwefelt
  unsulfured: ungeschwefelt; sulfur: schwefel

  acetate: acetat; diacetate: diacetat; adipate: adipat; alginate: alginat; ascorbate: ascorbat
  erythorbate: isoascorbat, erythorbat; benzoate: benzoat; carbonate: carbonat
  bicarbonate: bicarbonat, hydrogencarbonat; chloride: chlorid; hydrochloride: hydrochlorid
  citrate: citrat; dioxide: dioxid; oxide: oxid; hydroxide: hydroxid
  ferrocyanide: ferrocyanid, hexacyanoferrat; fluoride: fluorid; fumarate: fumarat
  gluconate: gluconat; iodate: jodat; iodide: jodid; lactate: lactat; malate: malat
  nitrate: nitrat; nitrite: nitrit; phosphate: phosphat; diphosphate: diphosphat, pyrophosphat
  triphosphate: triphosphat; polyphosphate: polyphosphat; propionate: propionat; selenite: selenit
  selenate: selenat; silicate: silicat, silikat; sorbate: sorbat; sulfate: sulfat
  tartrate: tartrat; palmitate: palmitat; glutamate: glutamat; guanylate: guanylat
  inosinate: inosinat; ribonucleotide: ribonukleotid, ribonucleotid

  mono, di, tri, tetra, poly, ortho, alpha, beta, dl, ammonium, dihydrogen, hydrogen
  hydroxypropyl, methyl; disodium: dinatrium; trisodium: trinatrium; pentasodium: pentanatrium
  dipotassium: dikalium; tripotassium: trikalium; dicalcium, tricalcium; acetylated: acetyliert
  amidated: amidiert; ammonia: ammoniak; baking soda: natron; baking powder: backpulver
  ammonium carbonate: hirschhornsalz; potash: pottasche
  salmiak, nigari, nisin, natamycin, edta, bha, bht, imazalil; thiabendazole: thiabendazol
  lye: lauge, natronlauge, brezellauge, laugenlösung; silica: kieselsäure; talc: talkum
  saltpeter: salpeter

  gum: gummi; gum arabic: gummi arabicum, gummiarabikum, gummi arabikum, akaziengummi
  guar gum: guarkernmehl, guarkern mehl?
  locust bean gum: johannisbrotkernmehl, johannisbrotkern mehl?; tara gum: tarakernmehl
  xanthan, gellan, agar, agar agar, cellulose, methylcellulose, carboxymethylcellulose, karaya
  carrageenan: carrageen, carragen, karrageen, carrageenan; pectin: pektin, pectin
  tragacanth: traganth, tragant; processed eucheuma seaweed: eucheuma; wax: wachs, trennwachs
  carnauba wax: carnaubawachs, karnaubawachs, carnauba wachs?; candelilla wax: candelillawachs
  waxed: gewachst; resin: harz

  carmine: karmin, carmin, cochenille, koschenille, karminsäure; ponceau: cochenillerot, ponceau
  indigotine: indigotin, indigokarmin; caramel color: zuckerkulör, zuckercouleur, kulör
  sulfite ammonia caramel: ammonsulfit/ammoniumsulfit zuckerkulör/zuckercouleur
  caustic sulfite caramel: sulfitlaugen zuckerkulör; carotene: carotin, caroten
  carotenoid: carotinoid; apocarotenal: apocarotinal; curcumin: kurkumin, curcumin
  anthocyanin: anthocyan, anthocyanin; betanin: betanin, beetenrot, betenrot; lycopene: lycopin
  annatto, bixin, norbixin, capsanthin, capsorubin, lutein, chlorophyll, chlorophyllin
  vegetable carbon: pflanzenkohle; tartrazine: tartrazin; quinoline yellow: chinolingelb
  sunset yellow: gelborange; azorubine: azorubin; erythrosine: erythrosin
  allura red: allurarot, allurarot ac; patent blue: patentblau; brilliant blue: brillantblau
  brilliant black: brillantschwarz; fcf

  sorbitol: sorbit, sorbitol; mannitol: mannit, mannitol; maltitol: maltit, maltitol
  xylitol: xylit, xylitol, birkenzucker; erythritol: erythrit, erythritol
  lactitol: lactit, lactitol; acesulfame: acesulfam; aspartame: aspartam; cyclamate: cyclamat
  neohesperidin: neohesperidin, neohesperidin dc
  steviol glycoside: steviolglycosid, steviolglykosid; isomalt, saccharin, sucralose, thaumatin

  sucrose acetate isobutyrate: saccharoseacetatisobutyrat
  butylated hydroxyanisole: butylhydroxyanisol; butylated hydroxytoluene: butylhydroxytoluol
  propyl gallate: propylgallat; dimethyl dicarbonate: dimethyldicarbonat
  dimethylpolysiloxane: dimethylpolysiloxan; molybdate: molybdat; succinate: succinat
  glutamic acid: glutaminsäure; rebaudioside: rebaudiosid; beta glucan: glucan
  glucomannan, astaxanthin, zeaxanthin, canthaxanthin, paraffin, argon, tbhq, octenyl, ethyl
`;
