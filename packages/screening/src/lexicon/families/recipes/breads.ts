import type { Family } from '../../family';

export const breads: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'egg', 'soy', 'sesame', 'unsourced_fat'],
    entries: `
      bread; loaf, loaves; toast, melba toast; bun; roll; bap; barm; bagel; bialy; baguette; ficelle
      ciabatta; focaccia; panini; bloomer; boule; pumpernickel; flatbread; pita, pitta; lavash
      khubz; markook; manakish; barbari; sangak; simit; pide; naan, nan; kulcha; bhatura; roti
      chapati, chapatti, phulka; paratha, parotta; poori, puri; thepla; khakhra; mathri; pav
      bolillo; telera; mantou; bao; bannock; damper; farl; crumpet; pikelet; english muffin
      wrap, wrapper, wrapper skin; hoagie; sub roll; kaiser roll; tiger roll, tiger bread/loaf
      pocket bread; schiacciata; crackerbread
      hamburger bun, burger bun; hot dog bun, hot dog roll
      breadcrumb; breading; breaded; breader; crumbed; panko; crouton; crostini; bruschetta
      breadstick, grissini; taralli; pretzel; saltine; crispbread; zwieback
      crackermeal, cracker meal; dough; batter; battered; tempura; crust; piecrust; pastry
      shortcrust; phyllo, filo, fillo; kataifi, kadaif, kadayif; wonton wrapper; stuffing
      baking mix
      frying mix, fry mix, frying powder; french stick; animal cracker; oyster cracker; panade`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    from: '@grain',
    entries: `
      sourdough, sour dough, levain, leaven; poolish, biga, preferment; rusk
      matzo, matzah, matzoh, matza; floured`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'soy', 'sesame', 'unsourced_fat'],
    from: 'rice, corn',
    entries: 'cracker',
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_cereal', 'unsourced_fat'],
    from: 'corn',
    entries: 'tortilla; taco, taco shell; tostada; totopo',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat', 'egg'],
    may: ['milk', 'soy', 'sesame', 'unsourced_fat'],
    from: 'vegan',
    entries: 'challah; french toast; egg roll, eggroll',
  },
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'milk', 'egg', 'unsourced_fat'],
    entries: `
      cornbread < corn; hush puppy, hushpuppy < corn; arepa < corn; pupusa < corn; injera; dosa
      idli; appam; uttapam; papad, papadum, pappadum, poppadom, poppadum`,
  },
  {
    type: 'compound',
    is: ['oats'],
    may: ['wheat', 'milk', 'unsourced_fat'],
    entries: 'oatcake < oat; flapjack < oat',
  },
];
