import type { Family } from '../../family';

export const asianSauces: Family = [
  {
    type: 'compound',
    is: ['soy'],
    may: ['wheat'],
    entries: `
      soy sauce, soya/soybean/soyabean sauce, soy/soya bean sauce, shoyu, ganjang, toyo < soy
      tamari, tamari soy/soya? sauce < soy; kecap, kecap/ketjap manis, ketjap, kicap < soy
      miso, shiro/aka/hatcho/genmai miso < soy; doenjang < soy; gochujang, kochujang < soy
      ssamjang < soy; chunjang < soy; doubanjiang, toban djan < soy; tianmianjiang < soy
      tauco, taucheo < soy; black bean sauce, black bean garlic sauce < soy
      yellow bean sauce, yellow bean paste < soy
      fermented bean, fermented bean paste < soy; liquid amino < soy`,
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'wheat'],
    entries: 'bean paste; bean sauce; salted bean',
  },
  {
    type: 'compound',
    is: [],
    usually: ['soy'],
    may: ['wheat', 'sesame', 'fish', 'unnamed_recipe'],
    entries: `
      teriyaki; hoisin, hoi sin; ponzu; tsuyu, mentsuyu; yakitori; yakiniku; sukiyaki; bulgogi
      kalbi, galbi; eel sauce, unagi sauce, kabayaki; general tso; tonkatsu sauce`,
  },
  {
    type: 'compound',
    is: [],
    may: [
      'peanut',
      'tree_nut',
      'soy',
      'wheat',
      'fish',
      'crustacean',
      'unnamed_recipe',
    ],
    entries:
      'satay, sate; kung pao, kung po; gado gado; pad thai; massaman; kare kare; pecel',
  },
  {
    type: 'compound',
    is: [],
    may: ['fish', 'soy', 'wheat'],
    entries: 'dashi, hondashi',
  },
  {
    type: 'compound',
    is: [],
    may: ['fish', 'crustacean', 'unnamed_spice'],
    from: 'vegan',
    entries: `
      kimchi, kimchee; sambal, sambal oelek; nam prik; tom yum, tom yam; tom kha; laksa; panang
      curry paste, red/green/yellow/thai curry; shacha; rempah, bumbu`,
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'sesame', 'peanut', 'unnamed_recipe'],
    entries: 'chili crisp, chili/chilli crisp/crunch; rayu; mala',
  },
  // A black vinegar, brewed with wheat bran.
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    entries: 'chinkiang, zhenjiang',
  },
];
