export const nutsAndSeeds = `
  nut: nuss; tree nut: schalenfrucht, schalenobst, baumnüsse, schale frucht/obst
  tree nut and legume: schalen und/oder hülsenfrucht; almond: mandel, mandelkern
  hazelnut: haselnuss, hasel, hasel nuss, haselnusskern
  walnut: walnuss, wallnuss, baumnuss, walnusskern
  cashew: cashew, cashewnuss, kaschunuss, cashewkern, kaschukern
  pecan: pekan, pecan, pekannuss, pecannuss, pekannusskern; pistachio: pistazie, pistazienkern
  macadamia: macadamia, makadamia, macadamianuss, queenslandnuss
  brazil nut: paranuss, paranusskern
  pine nut: pinienkern, piniennuss, zedernuss, zedernkern, pinie kern/same/nuss, pignoli
  pine: pinie; chestnut: kastanie, esskastanie, marone, maroni, marroni
  apricot kernel: aprikosenkern, marillenkern, aprikose kern; peach kernel: pfirsichkern
  beechnut: buchecker; acorn: eichel; argan, persipan; almond extract: mandelextrakt
  almond butter: mandelbutter; trail mix: studentenfutter; peanut and: erd und
  peanut: erdnuss, erd nuss, aschanti, arachis, arachide, peanut, erdnusskern

  sesame: sesam; tahini: tahin, tahini, tahina; gomasio
  seed: same, samen, saat, ölsaat, ölsamen, sämerei; kernel: kern; sunflower: sonnenblume
  sunflower seed: sonnenblumenkern; pumpkin seed: kürbiskern; rapeseed: raps, canola
  rapeseed oil: rüböl; safflower: saflor, distel, färberdistel; flax: lein
  flaxseed: leinsamen, leinsaat; camelina: leindotter; hemp: hanf
  chia, shea, illipe, sal, kokum, kokum gurgi; shea nut: sheanuss, karité; poppy seed: mohn
  cottonseed: baumwolle, baumwollsaat, baumwollsamen; grapeseed: traubenkern
  psyllium: flohsamen, psyllium; psyllium husk: flohsamenschale, flohsamenschalen
  mango kernel: mangokern; pomegranate seed: granatapfelkern

  soy: soja, soya; soybean: sojabohne; tofu, tempeh, edamame, miso, natto, okara, tamari, shoyu
  soy sauce: sojasauce, sojawürze, soja/soya sauce; soy yogurt: sojajoghurt; lupin: lupine, lupin

  legume: hülsenfrucht, hülse frucht; bean: bohne, kernbohne, bohnenkern
  green bean: brechbohne, fisole, prinzessbohne, stangenbohne, buschbohne, schnittbohne
  green bean: romanobohne; kidney bean: kidneybohne, kidney bohne
  fava bean: ackerbohne, saubohne, puffbohne, favabohne; mung bean: mungbohne, mungobohne
  lima bean: limabohne; wax bean: wachsbohne; pinto bean: wachtelbohne, pintobohne
  runner bean: käferbohne, feuerbohne; adzuki: adzuki, azuki; borlotti, cannellini, alfalfa
  pea: erbse, markerbse, schälerbse; snow pea: zuckerschote, zuckererbse, kefe, kaiserschote
  chickpea: kichererbse; lentil: linse, tellerlinse, pardinalinse
  beluga lentil: belugalinse, beluga linse; carob: johannisbrot, carob, karob; guar

  soy protein: sojaeiweiß, sojaschnetzel, sojafleisch; pea protein: erbseneiweiß
  lupin protein: lupineneiweiß; fava bean protein: ackerbohneneiweiß
  sunflower protein: sonnenblumeneiweiß; vegetable protein: pflanzeneiweiß, pflanzlich eiweiß
  silken tofu: seidentofu
`;
