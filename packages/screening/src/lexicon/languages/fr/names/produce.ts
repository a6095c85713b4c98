const fruits = `
  apple: pomme, reinette; pear: poire; quince: coing; medlar: nèfle; rosehip: cynorrhodon, cynorhodon, églantier
  cherry: cerise, bigarreau, guigne, merise; morello cherry: griotte, cerise griotte; peach: pêche, pêche de vigne
  nectarine: nectarine, brugnon; apricot: abricot; plum: prune, quetsche; greengage: reine claude; sloe: prunelle
  prune: pruneau; prune puree: crème de pruneau; fig: figue; prickly pear: figue de barbarie; date: datte
  grape: raisin; muscat grape: raisin muscat; raisin: raisin sec/séché/déshydraté; currant: raisin sec? de corinthe
  sultana: raisin? sultanine/sultana/sultane, raisin sec sultanine/sultana/sultane; grape must: moût, moût de raisin
  apple juice: moût de pomme; verjuice: verjus; grape concentrate: concentré de raisin; grape puree: purée de raisin
  grape syrup: sirop/sucre de raisin; grape skin extract: extrait de peau de raisin, extrait de raisin
  berry: baie; red berries: fruit rouge; forest fruit: fruit des bois; strawberry: fraise; raspberry: framboise
  blackberry: mûre, ronce; mulberry: mûrier, mûre blanche, mulberry, mulberries; blueberry: myrtille, bleuet
  cranberry: canneberge, cranberry, cranberries, atoca; lingonberry: airelle; gooseberry: groseille à maquereau
  blackcurrant: cassis, cassis noir? de dijon/bourgogne; redcurrant: groseille; elderberry: sureau, baie de sureau
  sea buckthorn: argousier, argouse; barberry: épine vinette; haskap: camerise; cloudberry: chicoutai; hawthorn: aubépine
  citrus: agrume, citrus; lemon: citron; lime: citron vert, lime, limette; grapefruit: pamplemousse, pomelo
  blood orange: orange sanguine; bitter orange: bigarade; citron: cédrat; mandarin: mandarine; kaffir lime: combava
  watermelon: pastèque, melon d'eau; cantaloupe: cantaloup; honeydew: melon miel; banana: banane; pineapple: ananas
  mango: mangue; papaya: papaye; guava: goyave; avocado: avocat; pomegranate: grenade; persimmon: kaki
  passion fruit: passion, fruit de la? passion, maracuja, grenadille; lychee: litchi, letchi, lychee
  rambutan: ramboutan; mangosteen: mangoustan; jackfruit: jacquier, jaque; starfruit: carambole; soursop: corossol
  dragon fruit: pitaya, fruit du dragon; tamarind: tamarin; monk fruit: fruit des moines
  fruit, orange, clementine, tangerine, kumquat, yuzu, melon, galia, kiwi, mirabelle, amarena, nashi, plantain
  olive, kalamata, picholine, medjool, deglet nour, granny smith, aronia, goji, acai, acerola, camu camu
  physalis, baobab, lucuma, jujube, durian, noni; bergamot: bergamote
`;

const vegetables = `
  vegetable: légume, végétal; plant: plante; raw vegetables: crudité; tomato: tomate, tomate cœur de bœuf
  cherry tomato: tomate cerise; eggplant: aubergine; zucchini: courgette; cucumber: concombre; gherkin: cornichon
  squash: courge, pâtisson, courge spaghetti; pumpkin: potiron, citrouille, potimarron, giraumon; okra: gombo, okra
  butternut: butternut, doubeurre, courge musquée/butternut; bell pepper: poivron, piment doux; chili: piment, chili, chilli
  onion: oignon, ognon; scallion: ciboule, cive, cébette; shallot: échalote, échalotte, échalion; leek: poireau
  garlic: ail, gousse/tête d'ail; wild garlic: ail des ours; asparagus: asperge; artichoke: artichaut, fond d'artichaut
  celery: céleri, céleri en? branche; celeriac: céleri rave; cardoon: cardon; rhubarb: rhubarbe; bamboo: bambou
  heart of palm: cœur de palmier; caper: câpre, câpron; samphire: salicorne; sea fennel: criste marine
  carrot: carotte; parsnip: panais; turnip: navet, rave; beet: betterave; sugarbeet: betterave sucrière, betterave à sucre
  radish: radis; salsify: salsifis, scorsonère; jerusalem artichoke: topinambour; burdock: bardane; kohlrabi: chou rave
  cabbage: chou, chou cabus/pommé; kale: kale, chou kale/frisé; cauliflower: chou fleur; broccoli: brocoli, broccoli
  brussels sprout: chou de bruxelles; savoy cabbage: chou de milan; sauerkraut: choucroute; spinach: épinard, tétragone
  chard: blette, bette, poirée, côte de blette/bette, bette à carde; lettuce: laitue, sucrine; oakleaf: feuille de chêne
  salad leaves: salade verte/mélangée, mélange/feuille/pousse de salade; iceberg lettuce: salade/laitue? iceberg
  batavia: salade? batavia; romaine: salade? romaine; frisee: salade? frisée; escarole: salade? scarole
  arugula: salade? roquette; lamb's lettuce: salade? mâche, doucette, rampon; endive: endive, chicon; chicory: chicorée
  radicchio: radicchio, trévise; watercress: cresson; sorrel: oseille; purslane: pourpier; fiddlehead: tête de violon
  potato: pomme de terre, patate, pdt; sweet potato: patate douce; yam: igname; cassava: manioc; chayote: chayotte, christophine
  arrowroot: arrow root, arrowroot, marante; bok choy: pak/bok choï/choy; lollo: lollo rossa/rosso/bionda?
  rutabaga, daikon, romanesco, mesclun, mizuna, tapioca, taro, konjac, maca, yacon, lotus, kuzu, moringa, cactus, nopal
  jalapeno, chipotle, habanero, piquillo, passata; bird's eye chili: piment oiseau
`;

const fungiAndAlgae = `
  mushroom: champignon, champignon de paris/couche, mousseron, lactaire, pied de mouton, pied bleu, agaric, volvaire
  porcini: cèpe, cèpe de bordeaux; bolete: bolet; morel: morille; chanterelle: girolle, chanterelle; oyster mushroom: pleurote
  shiitake: shiitake, shitake, shii také, lentin, lentin du/de chêne; nameko: nameko, pholiote; wood ear: oreille de judas
  trumpet mushroom: trompette, trompette de la mort, trompette des morts/maures; reishi, maitake, enoki, chaga
  black truffle: truffe noire; summer truffle: truffe blanche? d'été; truffle juice: jus de truffe; mycoprotein: mycoprotéine
  seaweed: algue, goémon; algae: microalgue; kelp: varech, laminaire, fucus; sea lettuce: laitue de mer
  sea spaghetti: haricot/spaghetti de mer; spirulina: spiruline; chlorella: chlorelle, chlorella; red algae: lithothamne
  nori, wakame, kombu, dulse, lichen
`;

const parts = `
  leaf: feuille; root: racine; tuber: tubercule; bulb: bulbe; stem: tige, branche; shoot: pousse; sprig: brin
  tip: pointe, sommité; floret: fleurette; flower: fleur; bud: bourgeon, bouton; stigma: stigmate, pistil; sap: sève
  pod: gousse, cosse; husk: tégument, pellicule; peel: écorce, pelure; zest: zeste; pulp: pulpe; pit: noyau; pip: pépin
  fiber: fibre; cell: cellule; vine: vigne, grappe; cob: épi; greens: fane; cherry stem: queue de cerise; rhizome, segment
`;

export const produce = [fruits, vegetables, fungiAndAlgae, parts];
