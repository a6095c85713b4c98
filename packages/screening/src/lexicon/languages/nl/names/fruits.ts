export const fruits = `
  fruit: fruit, vrucht, zuidvrucht; fruit pulp: vruchtvlees; apple: appel; pear: peer, peren
  quince: kweepeer; rosehip: rozenbottel; cherry: kers; sour cherry: kriek, morel
  glace cherry: bigarreau; amarena; peach: perzik; nectarine; apricot: abrikoos, abrikozen
  plum: pruim; mirabelle: mirabel; sloe: sleedoorn; grape: druif, druiven
  grape must: druivenmost, most; grape concentrate: druivenconcentraat; grape puree: druivenpuree
  raisin: rozijn; sultana; currant: krent; fig: vijg; date: dadel; medjool; olive: olijf, olijven
  kalamata

  berry: bes, bessen; strawberry: aardbei; raspberry: framboos, frambozen
  blackberry: braam, bramen; blueberry: bosbes, bosbessen, blauw bes/bessen
  cranberry: cranberry, cranberries, veenbes, veenbessen; lingonberry: vossenbes
  redcurrant: aalbes, aalbessen; blackcurrant: cassis, zwart bes/bessen; gooseberry: kruisbes
  elderberry: vlier, vlierbes, vlierbessen; mulberry: moerbei; sea buckthorn: duindoorn
  aronia: aronia, appelbes, appelbessen; acerola: acerola, barbadoskers; goji, açaí, physalis

  citrus; lemon: citroen; lime: limoen; orange: sinaasappel, sinaas, sinas, appelsien
  blood orange: bloedsinaasappel; mandarin: mandarijn; grapefruit: grapefruit, pompelmoes
  clementine, bergamot, pomelo, yuzu, kumquat; candied citron peel: sukade

  melon: meloen; watermelon: watermeloen; honeydew: honingmeloen; cantaloupe, galia
  banana: banaan, bananen; plantain: bakbanaan; pineapple: ananas
  passion fruit: passievrucht, maracuja, passiefruit; pomegranate: granaatappel; guava: guave
  dragon fruit: drakenfruit; tamarind: tamarinde, asem
  mango, kiwi, avocado, kaki, lychee, baobab, jackfruit; papaya: papaja, papaya
  coconut: kokos, kokosnoot, cocos, klapper, santen; coconut blossom: kokosbloesem; palm
  palmolein: palmoleïne
`;
