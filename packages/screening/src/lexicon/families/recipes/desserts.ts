import type { Family } from '../../family';

export const desserts: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    from: 'vegan',
    entries: 'meringue < egg; royal icing < egg; pavlova < egg; divinity < egg',
  },
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    may: ['milk'],
    entries: 'lemon curd; lime curd; orange curd; fruit curd; kaya',
  },
  {
    type: 'compound',
    is: [],
    usually: ['egg', 'wine'],
    entries: 'zabaglione, zabaione, sabayon',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['egg', 'soy', 'wheat', 'maybe_animal'],
    from: 'vegan',
    entries: `
      custard; ice cream, icecream, vanilla ice; gelato; semifreddo; soft serve; sundae; parfait; mousse
      buttercream; blancmange; junket; panna cotta; posset; syllabub; bavarois
      cheesecake, cheese cake; banoffee; banana split; spumoni; cassata; fool; cranachan`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk', 'egg'],
    may: ['wheat', 'alcohol'],
    from: 'vegan',
    entries: `
      creme brulee, brulee; creme caramel, flan; creme anglaise; creme patissiere, pastry cream
      eggnog, egg nog; eton mess; clafoutis; baked alaska; floating island`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk', 'egg', 'wheat'],
    may: ['wine', 'gelatin', 'tree_nut'],
    entries: 'tiramisu; trifle',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['tree_nut', 'wheat'],
    entries: `
      kulfi; kheer, payasam; phirni; barfi, burfi; peda; kalakand; sandesh; rasgulla; rasmalai
      mysore pak; thandai; falooda; muhallebi, mahalabia`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'wheat', 'tree_nut', 'sesame'],
    entries: 'laddu, ladoo, laddoo; mithai; modak; panjiri',
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'egg', 'wheat', 'maybe_animal'],
    entries:
      'pudding; dessert; custard powder; black forest; sherbet, sherbert',
  },
  { type: 'compound', is: [], may: ['egg'], entries: 'sorbet' },
  {
    type: 'compound',
    is: [],
    may: ['gelatin'],
    from: 'vegan, vegetarian',
    entries: 'jelly; jellied; gelee',
  },
  {
    type: 'compound',
    is: [],
    entries: `
      jam; marmalade; conserve; preserves; compote; coulis; membrillo < quince; gulkand; murabba
      granita; mochi < rice; rice cake < rice; anko < adzuki; boba`,
  },
  {
    type: 'compound',
    is: [],
    may: ['meat', 'alcohol', 'tree_nut', 'wheat', 'sulphited'],
    entries: 'mincemeat; christmas pudding, plum pudding',
  },
];
