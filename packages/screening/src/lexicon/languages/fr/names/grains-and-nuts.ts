const grains = `
  amaranth: amarante; barley: orge, escourgeon; barley grass: herbe d'orge; bran: son
  brown rice: riz complet; buckwheat: sarrasin, sarrazin, blé noir
  bulgur: boulgour, boulghour, bulgur, boulgur, pilpil; cereal: céréale, céréalier
  corn: maïs, blé d'inde; cream of rice: crème de riz; dextrin: dextrine; distarch: diamidon
  durum wheat: blé dur; einkorn: engrain, petit épeautre; emmer: amidonnier; flour: farine
  floured: fariné, fleurage; germ: germe; grit: gritz; groat: gruau; job's tears: larme de job
  malt flavor: arôme naturel? de? malt; malted: malté; maltodextrin: maltodextrine
  middlings: remoulage; millet: millet, mil; multigrain: multicéréale, multigrain; oat: avoine
  popcorn: pop corn, popcorn; purple corn: maïs bleu; rice: riz; rye: seigle
  semolina: semoule, semoulette; sorghum: sorgho; spelt: épeautre, grand épeautre
  spent grain: drêche; starch: amidon, fécule; strong flour: farine de gruau; sweetcorn: maïs doux
  wheat: blé, froment, blé tendre; wheat and rye: méteil; wheatgrass: herbe de blé
  wild rice: riz sauvage; wort: moût de bière/malt

  arborio, basmati, carnaroli, couscous, farro, fonio, freekeh, gluten, grain, kamut, kasha
  khorasan, koji, malt, polenta, porridge, quinoa, seitan, teff, triticale
`;

const pulses = `
  adzuki: azuki, adzuki; alfalfa: luzerne, alfalfa
  bean: haricot, haricot lingot/coco, lingot, mogette, coco de paimpol, haricot de? soissons
  bean: tarbais, dolique; beluga lentil: lentille noire? beluga; carob: caroube
  chickpea: pois chiche; cowpea: niébé, cornille; fava bean: fève, féverole, gourgane
  kidney bean: haricot rouge; legume: légumineuse, légume sec; lentil: lentille, lentillon
  mangetout: mange tout, pois gourmand; mung: mungo, mung; pea: pois, petit pois
  red lentil: lentille corail; soy: soja, soya, soia; soy meal: tourteau de soja; soy milk: tonyu
  soy yogurt: yaourt/yogourt de/au soja; soybean: fève/graine/haricot de soja/soya
  split pea: pois cassé; textured vegetable protein: protéine végétale texturée
  wax bean: haricot beurre

  aquafaba, borlotti, cannellini, dahl, dal, edamame, flageolet, garden pea, guar, kinako, lima
  lupin, natto, okara, pinto, tempeh, tofu, yuba
`;

// "Noix" alone is the walnut in Europe, and any tree nut in Canada.
const nuts = `
  acorn: gland; almond: amande, amandon; almond extract: extrait/essence naturel? d'amande
  apricot kernel: amande/noyau d'abricot, amande de noyau d'abricot; beechnut: faîne
  brazil nut: noix du/de brésil/para, noix d/de l? amazonie; candlenut: noix de bancoul
  cashew: cajou, noix de? cajou, noix d'acajou, anacarde; chestnut: châtaigne, marron
  chestnut puree: crème de marron/châtaigne; coconut: coco, noix de? coco, coprah, copra
  dried fruit or nut: fruit sec; hazelnut: noisette, aveline; hickory nut: noix de caryer
  kola: kola, noix de kola/cola
  macadamia: macadamia, noix de? macadamia/macadam, noix du queensland
  marron glace: marron glacé/glacés/glace
  mixed nuts with tree nuts: noix mélangée/variée/assortie, mélange de noix; nut: fruit oléagineux
  nutmeg: muscade, noix de? muscade; palm nut: noix de palme
  peanut: arachide, cacahuète, cacahouète, pistache de terre, pinotte
  pecan: pécan, pacane, noix de? pécan/pacane
  pine nut: pignon, pignon de pin/cèdre, noix de pin/pignon/cèdre; pistachio: pistache
  shea: karité, noix de karité; tiger nut: souchet, noix tigrée, amande de terre
  tree nut: fruit sec/séché? à/a/en/de? coque/écale dure?, à coque, fruit à coquille, noix d'arbre
  unshelled peanut: cacahuète/arachide coque; unshelled pistachio: pistache coque
  walnut: noix, noix de grenoble, cerneau, cerneau de noix; water chestnut: châtaigne d'eau

  argan
`;

const seeds = `
  camelina: cameline; castor: ricin; cottonseed: coton; flax: lin; grapeseed: pépin de raisin
  hemp: chanvre, chènevis; mango kernel: noyau/amande de mangue; palm: palme, palmier
  palm kernel: palmiste; poppy: pavot bleu?, œillette; psyllium: ispaghul, psyllium
  psyllium husk: enveloppe/tégument de psyllium
  pumpkin seed: graine/pépin de courge/citrouille/potiron; rapeseed: colza, canola
  rapeseed oil: huile de navette; safflower: carthame; seed: graine, semence, graine oléagineuse
  seed or nut: oléagineux; sesame: sésame; sunflower: tournesol
  sunflower meal: tourteau de tournesol; tahini: tahin, tahini, tahina, crème de sésame

  chia, gomasio, illipe, jojoba, kokum, kokum gurgi, sal
`;

export const grainsAndNuts = [grains, pulses, nuts, seeds];
