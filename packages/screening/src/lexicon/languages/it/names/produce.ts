const fruits = `
  fruit: frutta, frutto; apple: mela; pear: pera; quince: mela? cotogna; medlar: nespola; peach: pesca
  nectarine: nettarina, pesche noci, nocepesca; apricot: albicocca; plum: prugna, susina; prune: prugna secca
  cherry: ciliegia, visciola; amarena, marasca; sloe: prugnolo; fig: fico; prickly pear: fico d'india, ficodindia; date: dattero
  date paste: pasta di dattero; fig paste: pasta di fico; fruit paste: pasta di frutta; orange paste: pasta di/d arancia
  lemon paste: pasta di limone; grape: uva, uve; raisin: uvetta, uva passa/secca/passita, uva/uvetta di corinto
  sultana: uva/uvetta? sultanina; grape must: mosto, mosto di/d uva, saba, sapa; vincotto; verjuice: agresto
  grape concentrate: concentrato di/d uva; grape puree: purea di/d uva; grape syrup: sciroppo/zucchero di/d uva
  grape skin extract: enocianina, estratto di buccia di/d uva; olive: oliva, olivo, ulivo; olive paste: pasta/paté/crema di/d oliva
  berry: bacca, frutti di bosco, frutti rossi; strawberry: fragola, fragolina; raspberry: lampone; blackberry: mora, mora di rovo
  blueberry: mirtillo; cranberry: mirtillo rosso, cranberry, cranberries; redcurrant: ribes, ribes rosso; blackcurrant: ribes nero, cassis
  gooseberry: uva spina; mulberry: gelso, mora di gelso; elderberry: sambuco; rosehip: rosa canina, cinorrodo; hawthorn: biancospino
  sea buckthorn: olivello spinoso; physalis: physalis, alchechengi; jujube: giuggiola; acerola: acerola, malpighia; aronia, goji, acai
  citrus: agrume; orange: arancia, arancio; blood orange: arancia rossa/sanguigna/sanguinella; mandarin: mandarino; clementine: clementina
  lemon: limone; lime: lime, limetta; grapefruit: pompelmo; bergamot: bergamotto; citron: cedro; chinotto, yuzu, kumquat, pomelo
  melon: melone; watermelon: anguria, cocomero; pineapple: ananas; pomegranate: melagrana, melograno; persimmon: caco, kaki
  passion fruit: frutto della passione, maracuja; lychee: litchi; tamarind: tamarindo; plantain: platano; guava: guava, guaiava
  coconut: cocco, noce di cocco; coconut paste: pasta di cocco; palm: palma; banana, mango, kiwi, avocado, baobab; papaya: papaya, papaia
`;

const vegetables = `
  vegetable: vegetale, verdura, ortaggio; plant: pianta; mixed vegetables: verdure miste, ortaggi misti, misto/mix/miscela di verdure/ortaggi
  dried vegetables: verdure/ortaggi disidratato/essiccato; vegetable extract: estratto di verdure; vegetable powder: verdure/ortaggi in polvere
  celery: sedano; celeriac: sedano rapa; tomato: pomodoro, pomodorino; passata: passata, passata di pomodoro
  cherry tomato: pomodoro/pomodorino? ciliegino; datterini: datterino; san marzano; tomato paste: pasta di pomodoro
  tomato slices: filetti di pomodoro; beefsteak tomato: pomodoro cuore di bue
  onion: cipolla, cipollina, lampascione; scallion: cipollotto; shallot: scalogno; garlic: aglio; garlic paste: pasta di/d aglio
  ramson: aglio orsino; leek: porro; chive: erba cipollina; carrot: carota, carotina; beet: barbabietola, rapa rossa; turnip: rapa
  rapini: cima di rapa, friariello; parsnip: pastinaca; radish: ravanello, rapanello; kohlrabi: cavolo rapa; scorzonera, daikon, okra
  eggplant: melanzana; zucchini: zucchina, zucchino; pumpkin: zucca; cucumber: cetriolo; gherkin: cetriolino; asparagus: asparago
  artichoke: carciofo, carciofino, fondo di carciofo; thistle: cardo; heart of palm: cuore di palma; bamboo: bambù; caper: cappero, cucuncio
  cabbage: cavolo, cavolo cappuccio; savoy cabbage: cavolo? verza; cavolo nero; kale: cavolo riccio, kale; sauerkraut: crauti
  broccoli: broccolo, broccoletto; cauliflower: cavolfiore; brussels sprout: cavolino/cavoletto/cavolo di bruxelles; romanesco
  spinach: spinacio, spinacino; chard: bietola, bieta, erbette; lettuce: lattuga, lattughino; romaine: lattuga romana
  lamb's lettuce: valerianella, songino, soncino; arugula: rucola, rughetta; endive: indivia, indivia riccia; escarole: scarola
  chicory: cicoria, catalogna, puntarella, pan di zucchero; watercress: crescione; sorrel: acetosa; rhubarb: rabarbaro
  samphire: salicornia, asparago di mare; radicchio, iceberg, batavia, moringa
  bell pepper: peperone, filetti/falde di peperone; chili: peperoncino, chili, chilli; chili paste: pasta di peperoncino; jalapeno, habanero, chipotle
  potato: patata; sweet potato: patata dolce/americana, batata; cassava: manioca; yam: igname; arrowroot: maranta
  jerusalem artichoke: topinambur; tiger nut: zigolo dolce?, chufa; water chestnut: castagna d'acqua; tapioca, konjac, maca, kuzu
`;

const fungiAndAlgae = `
  mushroom: fungo, champignon, prataiolo, chiodino, pioppino, cardoncello; porcini: porcino, boleto; morel: spugnola
  oyster mushroom: fungo ostrica, orecchione; chanterelle: finferlo, gallinaccio, cantarello; shiitake, nameko, maitake, reishi
  truffle: tartufo, tartufato; black truffle: tartufo nero; summer truffle: tartufo nero? estivo, tartufo d'estate, scorzone
  seaweed: alga marina; algae: alga, microalga; chlorella: clorella, chlorella; sea lettuce: lattuga di mare; lichen: lichene
  mycoprotein: micoproteina; spirulina, nori, wakame, kombu, dulse, kelp
`;

export const produce = [fruits, vegetables, fungiAndAlgae];
