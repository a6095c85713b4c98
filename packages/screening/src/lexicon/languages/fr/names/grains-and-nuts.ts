const grains = `
  wheat: blé, froment, blé tendre; durum wheat: blé dur; spelt: épeautre, grand épeautre
  einkorn: engrain, petit épeautre; emmer: amidonnier; bulgur: boulgour, boulghour, bulgur, boulgur, pilpil
  khorasan, kamut, triticale, couscous, seitan, freekeh, farro, gluten, malt
  barley: orge, escourgeon; rye: seigle; wheat and rye: méteil; oat: avoine; porridge
  malted: malté; malt flavor: arôme naturel? de? malt; wort: moût de bière/malt; spent grain: drêche
  buckwheat: sarrasin, sarrazin, blé noir; corn: maïs, blé d'inde; sweetcorn: maïs doux; popcorn: pop corn, popcorn
  rice: riz; wild rice: riz sauvage; brown rice: riz complet; cream of rice: crème de riz; sorghum: sorgho; millet: millet, mil
  amaranth: amarante; basmati, arborio, carnaroli, polenta, quinoa, teff, fonio, kasha, koji
  cereal: céréale, céréalier; multigrain: multicéréale, multigrain; wheatgrass: herbe de blé; barley grass: herbe d'orge
  flour: farine; strong flour: farine de gruau; floured: fariné, fleurage; semolina: semoule, semoulette
  starch: amidon, fécule; dextrin: dextrine; maltodextrin: maltodextrine; distarch: diamidon
  bran: son; germ: germe; groat: gruau; grit: gritz; middlings: remoulage; grain
`;

const pulses = `
  soy: soja, soya; soybean: fève/graine/haricot de soja/soya; soy meal: tourteau de soja; soy milk: tonyu
  soy yogurt: yaourt/yogourt de/au soja; textured vegetable protein: protéine végétale texturée
  tofu, tempeh, edamame, natto, okara, yuba, kinako, lupin
  bean: haricot, haricot lingot/coco, lingot, mogette, coco de paimpol; wax bean: haricot beurre; kidney bean: haricot rouge
  fava bean: fève, féverole, gourgane; mung: mungo, mung; adzuki: azuki, adzuki; cowpea: niébé, cornille
  pea: pois, petit pois; split pea: pois cassé; chickpea: pois chiche; mangetout: mange tout, pois gourmand
  lentil: lentille, lentillon; red lentil: lentille corail; beluga lentil: lentille noire? beluga
  carob: caroube; alfalfa: luzerne, alfalfa; legume: légumineuse, légume sec
  flageolet, borlotti, cannellini, pinto, lima, guar, aquafaba, dal, dahl
`;

// "Noix" alone is the walnut in Europe, and any tree nut in Canada.
const nuts = `
  tree nut: fruit sec/séché? à/a/en/de? coque/écale dure?, à coque, fruit à coquille; nut: fruit oléagineux
  dried fruit or nut: fruit sec; mixed nuts and tree nuts: noix mélangée/variée/assortie, mélange de noix
  almond: amande, amandon; hazelnut: noisette, aveline; walnut: noix, noix de grenoble, cerneau, cerneau de noix
  cashew: cajou, noix de? cajou, noix d'acajou, anacarde; pecan: pécan, pacane, noix de? pécan/pacane
  pistachio: pistache; macadamia: macadamia, noix de? macadamia/macadam, noix du queensland
  brazil nut: noix du/de brésil/para, noix d/de l? amazonie; pine nut: pignon, pignon de pin/cèdre, noix de pin/pignon/cèdre
  almond extract: extrait/essence naturel? d'amande; apricot kernel: amande/noyau d'abricot, amande de noyau d'abricot
  peanut: arachide, cacahuète, cacahouète, pistache de terre, pinotte
  chestnut: châtaigne, marron; chestnut puree: crème de marron/châtaigne; marron glace: marron glacé/glacés/glace
  beechnut: faîne; acorn: gland; candlenut: noix de bancoul; argan
  coconut: coco, noix de? coco, coprah, copra; nutmeg: muscade, noix de? muscade; kola: kola, noix de kola/cola
  tiger nut: souchet, noix tigrée, amande de terre; water chestnut: châtaigne d'eau; shea: karité, noix de karité
`;

const seeds = `
  seed: graine, semence, graine oléagineuse; seed or nut: oléagineux; sesame: sésame; tahini: tahin, tahini, tahina, crème de sésame
  sunflower: tournesol; sunflower meal: tourteau de tournesol; rapeseed: colza, canola; rapeseed oil: huile de navette
  flax: lin; hemp: chanvre, chènevis; poppy: pavot bleu?, œillette; safflower: carthame; cottonseed: coton
  camelina: cameline; castor: ricin; grapeseed: pépin de raisin; pumpkin seed: graine/pépin de courge/citrouille/potiron
  mango kernel: noyau/amande de mangue; psyllium husk: enveloppe/tégument de psyllium
  palm: palme, palmier; palm kernel: palmiste; gomasio, chia, psyllium, illipe, sal, kokum, kokum gurgi, jojoba
`;

export const grainsAndNuts = [grains, pulses, nuts, seeds];
