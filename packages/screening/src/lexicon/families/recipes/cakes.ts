import type { Family } from '../../family';

export const cakes: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'egg', 'soy', 'tree_nut', 'unsourced_fat'],
    from: 'vegan',
    entries: `
      cookie; biscuit; digestive, digestive biscuit; graham; wafer; gingerbread
      gingersnap, ginger snap/nut; speculoos, speculaas, biscoff; oreo; lebkuchen; snickerdoodle
      pizzelle; stroopwafel; anzac; rich tea; cone, ice cream cone; feuilletine; tuile; palmier
      maamoul; rugelach; hamantaschen; nankhatai
      cake; cupcake; fruitcake; teacake; shortcake; gateau; torte; muffin; scone; brownie; blondie
      doughnut, donut, dough nut; churro; beignet; cruller; fritter; lamington; parkin; red velvet
      pie; tart, tartlet; turnover; strudel; cobbler; crumble; streusel; galette; jalebi; mooncake
      waffle; pancake, hotcake; crepe; blini; blintz; popover; baba; savarin; simnel; roly poly
      vol au vent; danish; hardtack`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat', 'egg'],
    may: ['milk', 'soy', 'tree_nut', 'unsourced_fat'],
    from: 'vegan',
    entries: `
      sponge; genoise; angel food; swiss roll; ladyfinger, lady finger, savoiardi; madeleine
      castella; madeira cake`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat', 'milk'],
    may: ['egg', 'soy', 'tree_nut', 'unsourced_fat'],
    from: 'vegan',
    entries: `
      shortbread; croissant; pain au chocolat; brioche; panettone; pandoro; stollen; babka; kolache
      choux; eclair; profiterole; cannoli; mille feuille; alfajor; tres leches; yorkshire pudding
      gulab jamun; soan papdi; knafeh, kunafa`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat', 'tree_nut'],
    may: ['milk', 'egg', 'peanut', 'soy', 'unsourced_fat'],
    entries: `
      baklava, baklawa; biscotti, cantucci, cantuccini; bakewell; battenberg; financier; friand
      linzer`,
  },
  {
    type: 'compound',
    is: ['minor_nut'],
    usually: ['tree_nut', 'egg'],
    may: ['milk', 'wheat'],
    entries:
      'frangipane < almond; macaron < almond; amaretti < almond; dacquoise',
  },
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    may: ['tree_nut', 'milk', 'wheat'],
    entries: 'macaroon',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'soy', 'unsourced_fat'],
    from: 'milk, chocolate, milk chocolate, rice, corn, potato, chickpea',
    entries: 'crumb',
  },
];
