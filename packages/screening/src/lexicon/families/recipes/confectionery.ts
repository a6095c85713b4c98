import type { Family } from '../../family';

export const confectionery: Family = [
  {
    type: 'compound',
    is: [],
    may: ['milk', 'soy'],
    entries: `
      chocolate, choc, choco < cocoa; chocolatey, chocolaty < cocoa; couverture < chocolate
      stracciatella < chocolate; cocoa mix, hot cocoa, cocoa drink < cocoa; carob chip < carob
      baking chip, white/vanilla/mint/cinnamon chip, white morsel/drop`,
  },
  {
    type: 'compound',
    is: ['peanut'],
    may: ['milk', 'soy'],
    entries: 'peanut butter chip/morsel < peanut',
  },
  {
    type: 'compound',
    is: ['milk'],
    may: ['soy'],
    entries: `
      milk chocolate < chocolate; white chocolate, white choc/choco/compound/couverture < chocolate
      ruby chocolate < chocolate; blonde chocolate, blond chocolate < chocolate`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['soy', 'unsourced_fat'],
    from: 'vegan',
    entries:
      'fudge; toffee; butterscotch, butter scotch; ganache; brigadeiro; penuche',
  },
  { type: 'compound', is: [], may: ['milk'], entries: 'caramel, carmel' },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'soy', 'tree_nut'],
    entries: 'truffle',
  },
  {
    type: 'compound',
    is: ['tree_nut'],
    may: ['egg'],
    entries: 'marzipan, marchpane < almond; orgeat < almond; calisson < almond',
  },
  { type: 'compound', is: ['minor_nut'], entries: 'persipan' },
  {
    type: 'compound',
    is: ['tree_nut'],
    may: ['milk', 'soy', 'peanut'],
    entries: `
      praline, pralin; gianduja, gianduia, gianduiotto < hazelnut; nutella < hazelnut; nougatine
      croquant, krokant; kaju katli < cashew`,
  },
  {
    type: 'compound',
    is: [],
    may: ['tree_nut', 'peanut', 'egg', 'milk', 'soy', 'gelatin'],
    entries: 'nougat; torrone, turron; rocky road; mazapan; dragee',
  },
  {
    type: 'compound',
    is: [],
    may: ['tree_nut', 'peanut', 'sesame', 'milk'],
    entries: 'brittle; chikki',
  },
  {
    type: 'compound',
    is: [],
    may: ['sesame', 'tree_nut', 'wheat', 'milk', 'egg'],
    entries: 'halva, halvah, halwa, halawa, helva',
  },
  {
    type: 'compound',
    is: ['sesame'],
    may: ['peanut', 'milk', 'honey'],
    entries:
      'gajak < sesame; rewri, revdi < sesame; pasteli < sesame; tilgul < sesame',
  },
  {
    type: 'compound',
    is: [],
    usually: ['gelatin'],
    may: ['egg'],
    from: 'vegan, vegetarian',
    entries: 'marshmallow, marbit, mini mallow',
  },
  {
    type: 'compound',
    is: [],
    may: ['gelatin', 'milk', 'soy', 'insect'],
    from: 'vegan',
    entries: `
      candy; sweets; confection, confectionery, confectionary, confectioner; bonbon; lollipop, lolly
      gummy, gummi, gummy/gummi bear/worm; gumdrop; wine gum; jelly bean, jellybean; pastille
      lozenge; taffy; chew
      sprinkle, jimmies, hundreds and thousands; nonpareil, non pareil; confetti, quin, sequin
      fondant, sugarpaste; icing; frosting; turkish delight, lokum
      bubble gum, bubblegum, chewing gum; glitter
      gems`,
  },
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'gelatin'],
    entries: 'licorice, liquorice',
  },
  {
    type: 'compound',
    is: [],
    may: ['honey'],
    entries: 'honeycomb, hokey pokey',
  },
  {
    type: 'compound',
    is: [],
    may: ['sulphited', 'insect'],
    entries: 'maraschino < cherry; glace cherry < cherry; tutti frutti',
  },
  {
    type: 'compound',
    is: [],
    usually: ['peanut', 'milk'],
    may: ['soy', 'egg', 'wheat'],
    entries: 'snickers; reese; butterfinger; buckeye',
  },
];
