import type { Family } from '../family';

/**
 * Makers and trade names that packs print inside their lists. A maker whose name also stands for
 * a food, as in "Cadbury Fruit & Nut", is left out: as a food it would make an ingredient of its
 * own address. The English names give those only with a plain food after them.
 */
export const brands: Family = [
  // A maker says nothing about the food named with it. Without one, it could be any recipe.
  {
    type: 'qualifier',
    is: [],
    may: [
      'milk',
      'egg',
      'wheat',
      'soy',
      'peanut',
      'tree_nut',
      'sesame',
      'fish',
      'unnamed_recipe',
    ],
    entries: `
      kellogg; kashi; quaker; general mills; kodiak; orgain; navitas; bulletproof; ricola; mccormick
      bob red mill; king arthur; sun maid; ocean spray; dole; del monte; welch; smucker; tropicana
      morton; starbucks; nescafe; lavazza; great value; kirkland; trader joe; aldi; lidl
      tesco; sainsbury; morrisons; waitrose; asda; tate and lyle; tiptree; twinings; wildfarmed
      uncle toby; carman; sanitarium; masterfoods; woolworths; tata; aashirvaad; dabur; patanjali
      udi; vega; kroger; filippo berio; orville redenbacher; lakanto; bragg; everest; mdh
      sweet loren; goodie girl; steve and andy; bart and judy; country archer; jolly time; spudsy`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['soy', 'wheat', 'egg', 'peanut', 'tree_nut', 'maybe_animal'],
    entries: `
      m and m, m and ms < chocolate; galaxy < chocolate; milka < chocolate; aero < chocolate
      rolo < chocolate; caramilk < chocolate; freddo < chocolate; milkybar < chocolate
      moose tracks; milk dud < chocolate; mars bar < chocolate; milky way < chocolate
      kinder < chocolate; hershey kiss < chocolate; cherry ripe < chocolate`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk', 'wheat'],
    may: ['soy', 'egg', 'peanut', 'tree_nut', 'maybe_animal'],
    entries: `
      kit kat, kitkat < chocolate; twix < chocolate; malteser < chocolate; tim tam < chocolate
      goldfish; cheez it`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk', 'tree_nut'],
    may: ['soy', 'wheat', 'egg', 'peanut', 'honey', 'unsourced_fat'],
    entries: `
      rocher, ferrero rocher < hazelnut; rondnoir, ferrero rondnoir; kinder bueno < hazelnut
      raffaello < almond; toblerone < almond; almond joy < almond
      daim < almond; heath bar, heath toffee < almond; skor < almond`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['peanut'],
    may: ['soy', 'wheat', 'milk', 'unsourced_fat'],
    entries: 'skippy < peanut; nutter butter < peanut; baby ruth < peanut',
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'soy', 'wheat', 'egg', 'tree_nut', 'unsourced_fat'],
    entries: 'toll house, nestle toll house',
  },
  // Smarties are chocolate in Britain and dextrose in the US.
  {
    type: 'compound',
    is: [],
    may: ['gelatin', 'insect', 'milk', 'soy', 'wheat'],
    entries:
      'skittles; starburst; haribo; twizzler; smarties; jelly belly; trolli; pez',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'soy', 'egg', 'sesame', 'tree_nut', 'unnamed_recipe'],
    entries: `
      ritz; triscuit; nilla; chips ahoy; hobnob; bisquick; bisto; paxo; shreddies; wheaties
      froot loop`,
  },
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'milk', 'soy', 'peanut', 'unnamed_recipe'],
    entries: `
      doritos; cheetos; fritos; tostitos; ruffles; pringles; takis; twisties; kurkure
      funyuns; cheerios; chex; coco pops; frosties`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'soy', 'unsourced_fat'],
    entries: 'earth balance; smart balance; country crock; nuttelex; crisco',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    entries: 'yakult; milkmaid',
  },
  {
    type: 'compound',
    is: ['low_lactose_milk'],
    may: ['unsourced_rennet'],
    entries: 'lurpak; kerrygold',
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'egg', 'soy', 'wheat', 'fish', 'unnamed_recipe'],
    entries: 'oxo; hidden valley; branston; lea and perrins; hp sauce',
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_spice'],
    entries: 'redhot, frank redhot, frank red hot; cholula; tapatio; tomatade',
  },
  // The names of seasonings.
  {
    type: 'compound',
    is: [],
    may: ['milk', 'wheat', 'soy', 'unnamed_recipe'],
    entries: 'flamin; heatwave; nice n spicy; masala munch; whopper',
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_recipe'],
    entries: 'vimto; ribena; gatorade; coca cola',
  },
  // Protein blends, by the source that each is built on.
  {
    type: 'compound',
    is: [],
    usually: ['milk', 'whey'],
    may: ['egg', 'soy', 'maybe_animal'],
    entries: 'metamyosyn, metamyosyn v100; proto whey',
  },
  {
    type: 'compound',
    is: [],
    usually: ['soy'],
    may: ['barley_or_rye'],
    entries: 'clifpro < soy; lunapro < soy',
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'egg', 'soy', 'wheat', 'maybe_animal'],
    entries: 'fortifx; ohyeah',
  },
];
