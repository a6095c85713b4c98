export const nutsAndSeeds = `
  nut: noot, noten; tree nut: schaalvrucht, dopvrucht, boomnoot, schaal vrucht; almond: amandel
  hazelnut: hazelnoot, hazelnoten, hazel noot?; walnut: walnoot, walnoten, okkernoot
  cashew: cashew, cashewnoot, cashewnoten; pecan: pecan, pecannoot, pecannoten, pekannoot
  pistachio: pistache, pistachenoot, pimpernoot; macadamia: macadamia, macadamianoot
  brazil nut: paranoot, braziliaans noot
  pine nut: pijnboompit, pijnappelpit, pijnpit, pijnboom pit; chestnut: kastanje
  apricot kernel: abrikozenpit; beechnut: beukennoot; almond paste: amandelspijs, amandelpasta
  almond extract: amandelextract; persipan: persipan, banketspijs; trail mix: studentenhaver
  argan; peanut: pinda, aardnoot, aardnoten, apennoot, arachide, olienoot, doppinda
  peanut butter: pindakaas; peanut with coating: borrelnoot

  sesame: sesam; tahini: tahin, tahini; gomasio; seed: zaad, zaden; kernel: pit, pitten, kern
  sunflower: zonnebloem; sunflower seed: zonnebloempit; pumpkin seed: pompoenpit
  rapeseed: raapzaad, koolzaad, canola; rapeseed oil: raapolie; safflower: saffloer, distel
  flaxseed: lijnzaad, vlas; flaxseed oil: lijnolie; hemp: hennep; chia, illipe, sal, kokum
  shea: shea, karité, sheanoot; poppy seed: maanzaad; cottonseed: katoenzaad, katoen
  grapeseed: druivenpit; psyllium: psyllium, vlozaad; mango kernel: mangopit
  pomegranate seed: granaatappelpit

  soy: soja, soya; soybean: sojaboon, sojabonen; tofu: tofu, tahoe, tofoe; tempeh: tempeh, tempé
  edamame, miso, tamari, shoyu; soy sauce: sojasaus, soja saus, ketjap, ketjap manis/asin
  tauco: taotjo; soy yogurt: sojayoghurt; lupin: lupine

  legume: peulvrucht; bean: boon, bonen
  green bean: sperzieboon, snijboon, prinsessenboon, haricots verts, haricots
  kidney bean: kidneyboon, nierboon, kidney boon
  fava bean: tuinboon, tuinbonen, veldboon, veldbonen; mung bean: mungboon, mungbonen
  lima bean: limaboon, boterboon; pinto bean: kievitsboon; beansprout: taugé
  adzuki, borlotti, cannellini, flageolet, alfalfa, guar; pea: erwt, doperwt, tuinerwt, kapucijner
  split pea: spliterwt; snow pea: peul, peultjes, sugarsnap; chickpea: kikkererwt, keker
  lentil: linze, linzen; coral lentil: koraallinzen; beluga lentil: belugalinzen
  carob: johannesbrood, carobe, carob

  soy protein: sojaeiwit; pea protein: erwteneiwit; lupin protein: lupineeiwit
  fava bean protein: veldboneneiwit; vegetable protein: plantaardig eiwit
  chopped almond: amandel gehakt; chopped hazelnut: hazelnoot/hazelnoten gehakt
  textured soy: sojastructuur
`;
