import type { Family } from '../../family';

export const snacks: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['oats'],
    may: ['wheat', 'tree_nut', 'milk', 'honey'],
    entries: 'granola; muesli, bircher',
  },
  {
    type: 'compound',
    is: ['sesame'],
    may: ['wheat', 'soy'],
    entries: 'sesame stick < sesame',
  },
  // Nearly always made with barley or its malt.
  {
    type: 'compound',
    is: [],
    may: ['barley_or_rye'],
    entries: `
      coffee substitute; cornflake, corn flake < corn
      crisp rice, crisp/crisped/crispy brown? rice, rice crisp/crispy/crispie/krispie/bubble < rice`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_cereal', 'unnamed_recipe'],
    from: '@grain, @pulse, @root, @vegetable, protein',
    entries:
      'crisp, crispie; crackle; hoop; puff; cluster; crunch, crunchies; pellet; extrudate; snack',
  },
  {
    type: 'compound',
    is: [],
    may: [
      'peanut',
      'tree_nut',
      'sesame',
      'wheat',
      'milk',
      'soy',
      'unnamed_spice',
    ],
    entries: `
      trail mix; party mix, snack mix; bombay mix; namkeen; chivda, chevdo, chiwda; bhel; farsan; arare, senbei`,
  },
  {
    type: 'compound',
    is: [],
    may: ['peanut', 'wheat', 'sesame', 'unnamed_spice'],
    entries: `
      sev; bhujia; boondi; gathiya; murukku, chakli, chakali; papdi; pakora, bhaji, bhajji; vada
      falafel`,
  },
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'soy', 'unsourced_fat'],
    entries: `
      fries, french fry < potato; hash brown, hashbrown < potato; tater tot, tater < potato
      rosti < potato; onion ring < onion`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat', 'barley_or_rye'],
    entries: 'grape nuts; weetabix, weet bix; special k; malted flake',
  },
  {
    type: 'compound',
    is: [],
    may: ['unsourced_fat'],
    entries: 'potato chip < potato; corn chip < corn',
  },
];
