import type { Family } from '../../family';

export const thickeners: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      gum; alginic acid, e400; alginate, algin; sodium alginate, e401; potassium alginate, e402
      ammonium alginate, e403; calcium alginate, e404; propylene glycol alginate, e405
      agar, agar agar, kanten, china grass, e406; carrageenan, carrageenin, carragenan, e407
      processed eucheuma seaweed, e407a; furcellaran, e408
      locust bean gum, carob bean? gum, locust gum, e410 < carob; guar gum, e412 < guar
      tragacanth, e413; gum arabic, arabic gum?, acacia gum?, gum acacia, e414
      xanthan gum, xanthan, xantham, xanthum, zanthan, e415
      karaya, sterculia, e416; tara gum, e417; gellan gum, gellan, e418; ghatti, e419; e423
      curdlan, e424; glucomannan, konjac gum, e425; cassia gum, e427; pectin, pectine, e440
      cyclodextrin, e459; e457; e458; cellulose, e460; methylcellulose, methyl cellulose, e461
      ethylcellulose, e462; hydroxypropyl cellulose, hydroxypropylcellulose, e463
      hypromellose, hydroxypropyl methylcellulose, hydroxypropyl methyl cellulose, \
        hydroxypropylmethylcellulose, hpmc, e464
      methyl ethyl cellulose, e465
      cellulose gum, carboxymethylcellulose, carboxymethyl cellulose, carmellose, cmc, e466; e467
      croscarmellose, e468; e469; polydextrose, e1200; povidone, polyvinylpyrrolidone, e1201
      crospovidone, polyvinylpolypyrrolidone, e1202; polyvinyl alcohol, e1203; pullulan, e1204
      methacrylate copolymer, e1205; e1206; e1207; copovidone, e1208; e1209; carbomer, e1210`,
  },
  {
    type: 'additive',
    is: ['soy'],
    entries: 'soybean hemicellulose, e426 < soy',
  },
  { type: 'additive', is: ['oats'], entries: 'oat gum, e411 < oat' },
  // A modified starch that is given by number must name its plant if that has gluten.
  {
    type: 'form',
    is: [],
    from: '@grain, @root, @pulse',
    turns: { wheat: 'wheat_starch' },
    entries: `
      e1401; e1402; e1403; e1404; e1405; e1410; e1411; e1412; e1413; e1414; e1420; e1421; e1422
      e1423; e1440; e1441; e1442; e1443; e1450; e1451; e1452`,
  },
  {
    type: 'form',
    is: [],
    usually: ['unnamed_cereal'],
    from: '@grain, @root, @pulse',
    turns: { wheat: 'wheat_starch' },
    entries: 'distarch; monostarch; amylopectin; amylose',
  },
];
