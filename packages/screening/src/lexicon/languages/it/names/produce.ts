const fruits = `
  fruit: frutta, frutto, corbezzolo, corniola; apple: mela; pear: pera; quince: mela? cotogna
  medlar: nespola; peach: pesca, percoca; nectarine: nettarina, pesche noci, nocepesca
  apricot: albicocca; plum: prugna, susina; prune: prugna secca; cherry: ciliegia, visciola
  sloe: prugnolo; fig: fico; prickly pear: fico d'india, ficodindia; date: dattero
  date paste: pasta di dattero; fig paste: pasta di fico; fruit paste: pasta di frutta
  orange paste: pasta di/d arancia; lemon paste: pasta di limone; grape: uva, uve, acino
  raisin: uvetta, uva passa/secca/passita, uva/uvetta di corinto; sultana: uva/uvetta? sultanina
  grape must: mosto, mosto di/d uva, saba, sapa; verjuice: agresto
  grape concentrate: concentrato di/d uva; grape puree: purea di/d uva
  grape syrup: sciroppo/zucchero di/d uva; grape skin extract: enocianina, estratto di buccia di/d uva
  olive: oliva, olivo, ulivo; olive paste: pasta/paté/crema di/d oliva
  berry: bacca, frutti di bosco, frutti rossi; strawberry: fragola, fragolina; raspberry: lampone
  blackberry: mora, mora di rovo; blueberry: mirtillo
  cranberry: mirtillo rosso, cranberry, cranberries; redcurrant: ribes, ribes rosso
  blackcurrant: ribes nero, cassis; gooseberry: uva spina; mulberry: gelso, mora di gelso
  elderberry: sambuco; rosehip: rosa canina, cinorrodo; hawthorn: biancospino
  sea buckthorn: olivello spinoso; physalis: physalis, alchechengi; jujube: giuggiola
  acerola: acerola, malpighia, ciliegia delle antille; citrus: agrume; orange: arancia, arancio
  blood orange: arancia rossa/sanguigna/sanguinella; mandarin: mandarino; clementine: clementina
  lemon: limone; lime: lime, limetta, limone verde; grapefruit: pompelmo; bergamot: bergamotto
  citron: cedro; melon: melone; watermelon: anguria, cocomero; pineapple: ananas
  pomegranate: melagrana, melograno; persimmon: caco, kaki
  passion fruit: frutto della passione, maracuja; lychee: litchi; tamarind: tamarindo
  plantain: platano; guava: guava, guaiava; coconut: cocco, noce di cocco
  coconut paste: pasta di cocco; palm: palma; papaya: papaya, papaia; apple paste: pasta di mela
  apricot paste: pasta di/d albicocca; strawberry paste: pasta di fragola
  lingonberry: mirtillo rosso europeo; dragon fruit: pitaya, frutto del drago; mirabelle: mirabella
  rowanberry: sorba; cantaloupe: cantalupo; mangosteen: mangostano; morello: griotta
  muscat grape: uva moscato/moscata/zibibbo; mixed fruit: macedonia di frutta; grape pomace: vinaccia
  amarena, marasca, vincotto, aronia, goji, acai, chinotto, yuzu, kumquat, pomelo, banana, mango, kiwi
  avocado, baobab, carambola, lucuma, maqui, camu camu, noni, graviola
`;

const vegetables = `
  vegetable: vegetale, verdura, ortaggio; plant: pianta
  mixed vegetables: verdure miste, ortaggi misti, misto/mix/miscela di verdure/ortaggi
  dried vegetables: verdure/ortaggi disidratato/essiccato; vegetable extract: estratto di verdure
  vegetable powder: verdure/ortaggi in polvere; celery: sedano; celeriac: sedano rapa
  tomato: pomodoro, pomodorino, pomodoro perino; passata: passata, passata di pomodoro
  cherry tomato: pomodoro/pomodorino? ciliegino; datterini: datterino; tomato paste: pasta di pomodoro
  tomato slices: filetti di pomodoro; beefsteak tomato: pomodoro cuore di bue
  onion: cipolla, cipollina, lampascione; scallion: cipollotto; shallot: scalogno
  garlic: aglio, spicchio di/d aglio; garlic paste: pasta di/d aglio; ramson: aglio orsino
  leek: porro; chive: erba cipollina; carrot: carota, carotina; beet: barbabietola, rapa rossa
  turnip: rapa; rapini: cima di rapa, friariello; parsnip: pastinaca; radish: ravanello, rapanello
  kohlrabi: cavolo rapa; eggplant: melanzana; zucchini: zucchina, zucchino; pumpkin: zucca
  cucumber: cetriolo; gherkin: cetriolino; asparagus: asparago
  artichoke: carciofo, carciofino, fondo di carciofo; thistle: cardo; heart of palm: cuore di palma
  bamboo: bambù; caper: cappero, cucuncio; cabbage: cavolo, cavolo cappuccio
  savoy cabbage: cavolo? verza; kale: cavolo riccio, kale; sauerkraut: crauti
  broccoli: broccolo, broccoletto; cauliflower: cavolfiore
  brussels sprout: cavolino/cavoletto/cavolo di bruxelles; spinach: spinacio, spinacino
  chard: bietola, bieta, erbette; lettuce: lattuga, lattughino; romaine: lattuga romana
  lamb's lettuce: valerianella, songino, soncino; arugula: rucola, rughetta
  endive: indivia, indivia riccia; escarole: scarola
  chicory: cicoria, catalogna, puntarella, pan di zucchero; watercress: crescione; sorrel: acetosa
  rhubarb: rabarbaro; samphire: salicornia, asparago di mare
  bell pepper: peperone, filetti/falde di peperone, friggitello, peperone crusco
  chili: peperoncino, chili, chilli; chili paste: pasta di peperoncino; potato: patata
  sweet potato: patata dolce/americana, batata; cassava: manioca; yam: igname; arrowroot: maranta
  jerusalem artichoke: topinambur; tiger nut: zigolo dolce?, chufa; water chestnut: castagna d'acqua
  bok choy: pak/bok choi/choy; choy sum: choi sum; oakleaf: foglia di quercia; mesclun: misticanza
  purslane: portulaca; swede: navone; salad leaves: insalatina; greens: agretti, barba di frate
  onion paste: pasta di cipolla; peeled tomato: pomodoro pelato
  san marzano, scorzonera, daikon, okra, cavolo nero, romanesco, radicchio, iceberg, batavia, moringa
  jalapeno, habanero, chipotle, tapioca, konjac, maca, kuzu, mizuna, lollo, tatsoi, butternut, taro
  yacon
`;

const fungiAndAlgae = `
  mushroom: fungo, champignon, prataiolo, chiodino, pioppino, cardoncello, agarico, famigliola, ovolo
  mushroom: fungo di muschio; porcini: porcino, boleto; morel: spugnola
  oyster mushroom: fungo ostrica, orecchione, agarico ostreato, gelone
  chanterelle: finferlo, gallinaccio, cantarello; truffle: tartufo, tartufato
  black truffle: tartufo nero; summer truffle: tartufo nero? estivo, tartufo d'estate, scorzone
  seaweed: alga marina; algae: alga, microalga; chlorella: clorella, chlorella
  sea lettuce: lattuga di mare; lichen: lichene; mycoprotein: micoproteina
  wood ear: orecchia/orecchio di giuda; slippery jack: pinarello, pinarolo
  white truffle: tartufo bianchetto
  shiitake, nameko, maitake, reishi, spirulina, nori, wakame, kombu, dulse, kelp, portobello, quorn
`;

export const produce = [fruits, vegetables, fungiAndAlgae];
