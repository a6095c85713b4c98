import type { Family } from '../../family';

export const dishes: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    may: ['milk', 'wheat', 'unnamed_recipe'],
    entries: `
      omelette, omelet < egg; frittata < egg; souffle < egg; scramble < egg; tamagoyaki < egg
      shakshuka < egg; foo yung < egg; kugel; latke`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['egg', 'milk', 'wheat'],
    may: ['unnamed_recipe'],
    entries: 'quiche; spanakopita; pastitsio',
  },
  {
    type: 'compound',
    is: [],
    usually: ['pork', 'wheat'],
    may: ['egg', 'milk', 'unnamed_recipe'],
    entries:
      'cordon bleu; tonkatsu; croque monsieur; tonkotsu; blt; full english',
  },
  {
    type: 'compound',
    is: ['egg'],
    usually: ['pork', 'wheat'],
    may: ['milk', 'unnamed_recipe'],
    entries: 'scotch egg; quiche lorraine',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat', 'milk'],
    may: ['egg', 'soy', 'unnamed_recipe'],
    entries:
      'pizza; margherita; calzone; stromboli; quesadilla; khachapuri; arancini; parmigiana',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'egg', 'soy', 'sesame', 'unnamed_recipe'],
    entries: `
      sandwich; pizza base, pizza crust/dough; burrito; chimichanga; fajita; empanada; pasty; bridie
      wellington; samosa, sambusa; kachori; borek, burek; fatayer; lahmacun; knish; piroshki
      croquette; tabbouleh, tabouli; fattoush; panzanella; katsu; okonomiyaki; goujon; kiev, kyiv`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['tree_nut', 'unnamed_recipe'],
    entries: 'korma; makhani; pasanda; tikka masala; kadhi',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['wheat', 'egg', 'unnamed_recipe'],
    entries: `
      gratin, au gratin; dauphinoise; scalloped; stroganoff; moussaka; risotto; colcannon; aligot
      poutine`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'wheat', 'fish', 'crustacean', 'mollusc', 'unnamed_recipe'],
    entries:
      'chowder; bisque; gumbo; jambalaya; etouffee; paella; thermidor; newburg',
  },
  {
    type: 'compound',
    is: [],
    may: [
      'egg',
      'soy',
      'wheat',
      'sesame',
      'fish',
      'crustacean',
      'mollusc',
      'unnamed_recipe',
    ],
    entries: `
      sushi; maki; nigiri; onigiri; poke; fried rice; nasi goreng; mee goreng, mi goreng; bibimbap
      japchae; tteokbokki; chop suey; pho; pancit; takoyaki; manchurian`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'tree_nut', 'unnamed_recipe'],
    entries: `
      tikka; tandoori; biryani; pilau, pilaf, pulao; balti; bhuna; jalfrezi; vindaloo; rogan josh
      dhansak; dopiaza; saag; khichdi; upma; dhokla; rendang; tagine; florentine`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'wheat', 'unnamed_recipe'],
    entries: `
      stew; casserole; hotpot, hot pot; goulash; ragout; fricassee; cassoulet; chasseur; bourguignon
      minestrone; borscht; gazpacho; ratatouille; caponata; dolma, dolmades; jollof; hash; nugget
      enchilada; tamale; taquito; flauta; nacho; pozole; refried; baked bean; confit`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'egg', 'wheat', 'unnamed_recipe'],
    entries: 'salad',
  },
  {
    type: 'compound',
    is: [],
    usually: ['meat'],
    may: ['milk', 'wheat', 'wine', 'unnamed_recipe'],
    entries: `
      cottage pie, shepherd pie; cheeseburger; reuben; sloppy joe; coq au vin; osso buco
      sauerbraten; nihari; haleem; ropa vieja; picadillo; bobotie; mulligatawny`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'sulphited'],
    entries: 'mashed potato, potato mash < potato',
  },
];
