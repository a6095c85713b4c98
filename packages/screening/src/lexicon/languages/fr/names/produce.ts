const fruits = `
  apple: pomme, reinette; apple juice: moût de pomme; apricot: abricot; avocado: avocat
  banana: banane; barberry: épine vinette; bergamot: bergamote; berry: baie, arbouse
  bitter orange: bigarade; black grape: raisin bleu; blackberry: mûre, ronce
  blackcurrant: cassis, cassis noir? de dijon/bourgogne, cassissier; blood orange: orange sanguine
  blueberry: myrtille, bleuet, blueberry; cantaloupe: cantaloup
  cherimoya: chérimole, anone, pomme cannelle; cherry: cerise, bigarreau, guigne, merise
  citron: cédrat; citrus: agrume, citrus; cloudberry: chicoutai; coconut: cocotier
  cranberry: canneberge, cranberry, cranberries, atoca; currant: raisin sec? de corinthe
  date: datte; dragon fruit: pitaya, fruit du dragon; elderberry: sureau, baie de sureau
  fig: figue, figuier; forest fruit: fruit des bois; goji berry: lyciet, baie de goji
  gooseberry: groseille à maquereau; grape: raisin; grape concentrate: concentré de raisin
  grape molasses: mélasse de raisin; grape must: moût, moût de raisin; grape puree: purée de raisin
  grape skin extract: extrait de peau de raisin, extrait de raisin
  grape syrup: sirop/sucre de raisin; grapefruit: pamplemousse, pomelo; greengage: reine claude
  guava: goyave; haskap: camerise; hawthorn: aubépine; honeydew: melon miel
  jackfruit: jacquier, jaque; kaffir lime: combava; lemon: citron, citronnier
  lime: citron vert, lime, limette; lingonberry: airelle; longan: longane
  lychee: litchi, letchi, lychee; mandarin: mandarine; mango: mangue; mangosteen: mangoustan
  medlar: nèfle; monk fruit: fruit des moines; morello cherry: griotte, cerise griotte
  mulberry: mûrier, mûre blanche, mulberry, mulberries; muscat grape: raisin muscat
  nectarine: nectarine, brugnon; olive: olivier, olive; papaya: papaye
  passion fruit: passion, fruit de la? passion, maracuja, grenadille; peach: pêche, pêche de vigne
  pear: poire; persimmon: kaki; physalis: baie des incas, physalis; pineapple: ananas
  pink grapefruit: pamplemousse rosé/rose; plum: prune, quetsche; pomegranate: grenade
  prickly pear: figue de barbarie; prune: pruneau; prune puree: crème de pruneau; quince: coing
  raisin: raisin sec/séché/déshydraté; rambutan: ramboutan; raspberry: framboise, framboisier
  red berries: fruit rouge; redcurrant: groseille, raisinet
  rosehip: cynorrhodon, cynorhodon, églantier; rowanberry: sorbier, sorbe
  sea buckthorn: argousier, argouse; serviceberry: amélanche; sloe: prunelle; soursop: corossol
  starfruit: carambole; strawberry: fraise
  sultana: raisin? sultanine/sultana/sultane, raisin sec sultanine/sultana/sultane
  table grape: raisin chasselas; tamarind: tamarin; verjuice: verjus
  watermelon: pastèque, melon d'eau

  acai, acerola, amarena, aronia, baobab, boysenberry, calamansi, camu camu, clementine, deglet nour
  durian, feijoa, fruit, galia, goji, granny smith, halkidiki, jujube, kaffir, kalamata, kalamon
  kiwi, kumquat, lucuma, maqui, medjool, melon, mirabelle, nashi, noni, orange, picholine, plantain
  tamarillo, tangerine, yuzu
`;

const vegetables = `
  arrowroot: arrow root, arrowroot, marante; artichoke: artichaut, fond d'artichaut
  arugula: salade? roquette; asparagus: asperge; bamboo: bambou; batavia: salade? batavia
  beansprout: pousse/germe de haricot mungo; beet: betterave; bell pepper: poivron, piment doux
  bird's eye chili: piment oiseau; bok choy: pak/bok choï/choy; broccoli: brocoli, broccoli
  brussels sprout: chou de bruxelles; burdock: bardane
  butternut: butternut, doubeurre, courge musquée/butternut
  cabbage: chou, chou cabus/pommé, chou pointu; caper: câpre, câpron; cardoon: cardon
  carrot: carotte, carote; cassava: manioc; cauliflower: chou fleur; celeriac: céleri rave
  celery: céleri, céleri en? branche
  chard: blette, bette, poirée, côte de blette/bette, bette à carde; chayote: chayotte, christophine
  cherry tomato: tomate cerise; chicory: chicorée; chili: piment, chili, chilli; cucumber: concombre
  dried vegetables: légume déshydraté/séché; eggplant: aubergine; endive: endive, chicon
  escarole: salade? scarole; fiddlehead: tête de violon; frisee: salade? frisée
  garlic: ail, gousse/tête d'ail; gherkin: cornichon
  granulated garlic: ail en? semoule, semoule d'ail
  granulated onion: oignon en? semoule, semoule d'oignon; heart of palm: cœur de palmier
  iceberg lettuce: salade/laitue? iceberg; jerusalem artichoke: topinambour
  kale: kale, chou kale/frisé; kohlrabi: chou rave
  lamb's lettuce: salade? mâche, doucette, rampon, valérianelle; leek: poireau
  lettuce: laitue, sucrine; lollo: lollo rossa/rosso/bionda?; oakleaf: feuille de chêne
  okra: gombo, okra; onion: oignon, ognon; parsnip: panais; pink onion: oignon rosé/rosés
  plant: plante
  potato: pomme de terre, patate, pdt, pomme du? terre, pomme de terre charlotte/amandine
  pumpkin: potiron, citrouille, potimarron, giraumon; purslane: pourpier, claytone
  radicchio: radicchio, trévise; radish: radis; raw vegetables: crudité; rhubarb: rhubarbe
  romaine: salade? romaine; root vegetable: crosne
  salad leaves: salade verte/mélangée, mélange/feuille/pousse de salade
  salsify: salsifis, scorsonère; samphire: salicorne; sauerkraut: choucroute
  savoy cabbage: chou de milan; scallion: ciboule, cive, cébette; sea fennel: criste marine
  shallot: échalote, échalotte, échalion; sorrel: oseille; spinach: épinard, tétragone
  squash: courge, pâtisson, courge spaghetti; sugarbeet: betterave sucrière, betterave à sucre
  sweet potato: patate douce; tomato: tomate, tomate cœur de bœuf; turnip: navet, rave
  vegetable: légume, végétal; vegetable extract: extrait de légume
  vegetable powder: légume en poudre, poudre de légume; watercress: cresson
  wild garlic: ail des ours; yam: igname; zucchini: courgette

  cactus, chipotle, choy sum, daikon, habanero, jalapeno, kabocha, konjac, kuzu, lotus, maca
  mesclun, mizuna, moringa, nopal, passata, piquillo, red chard, romanesco, rutabaga, tapioca, taro
  tatsoi, tomatillo, yacon
`;

const fungiAndAlgae = `
  algae: microalgue; black truffle: truffe noir; bolete: bolet; chanterelle: girolle, chanterelle
  chlorella: chlorelle, chlorella; kelp: varech, laminaire, fucus; morel: morille
  mushroom: champignon, champignon de paris/couche, mousseron, lactaire, pied de mouton, pied bleu
  mushroom: agaric, volvaire; mycoprotein: mycoprotéine; nameko: nameko, pholiote
  oyster mushroom: pleurote, pleurote en huître; porcini: cèpe, cèpe de bordeaux
  red algae: lithothamne; sea lettuce: laitue de mer; sea spaghetti: haricot/spaghetti de mer
  seaweed: algue marine?, goémon; shiitake: shiitake, shitake, shii také, lentin, lentin du/de chêne
  spirulina: spiruline; summer truffle: truffe blanche? d'été; truffle juice: jus de truffe
  trumpet mushroom: trompette, trompette de la mort, trompette des morts/maures
  wood ear: oreille de judas

  chaga, dulse, enoki, kombu, lichen, maitake, nori, reishi, wakame
`;

const parts = `
  bud: bourgeon, bouton; bulb: bulbe; cell: cellule; cherry stem: queue de cerise; cob: épi
  fiber: fibre; floret: fleurette; flower: fleur; greens: fane; husk: tégument, pellicule
  leaf: feuille; peel: écorce, pelure; pip: pépin; pit: noyau; pod: gousse, cosse; pulp: pulpe
  root: racine; sap: sève; shoot: pousse; sprig: brin; stem: tige, branche; stigma: stigmate, pistil
  tip: pointe, sommité; tuber: tubercule; vine: vigne, grappe; zest: zeste

  rhizome, segment
`;

export const produce = [fruits, vegetables, fungiAndAlgae, parts];
