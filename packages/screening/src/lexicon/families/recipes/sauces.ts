import type { Family } from '../../family';

export const sauces: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    may: ['mustard', 'soy'],
    from: 'vegan',
    entries: 'mayonnaise, mayo; aioli, alioli',
  },
  {
    type: 'compound',
    is: [],
    usually: ['egg'],
    may: ['mustard', 'soy', 'milk', 'fish'],
    from: 'vegan',
    entries: `
      salad cream; tartar sauce, tartare sauce; remoulade; rouille; thousand island; marie rose
      russian dressing; fry sauce; burger sauce; coleslaw, cole slaw`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['egg', 'milk'],
    may: ['mustard', 'wine'],
    entries: 'hollandaise; bearnaise; mousseline',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['wheat', 'egg', 'unnamed_recipe'],
    entries: `
      bechamel, besciamella, white sauce; mornay; alfredo; beurre blanc; soubise; fondue; rarebit
      ranch
      vodka sauce; parsley sauce; peppercorn sauce; green goddess`,
  },
  {
    type: 'compound',
    is: [],
    may: ['fish', 'egg', 'milk', 'unnamed_recipe'],
    entries: 'caesar',
  },
  {
    type: 'compound',
    is: [],
    may: ['fish', 'barley_or_rye', 'soy', 'unnamed_spice'],
    entries: `
      worcestershire, worcester, worcestershire/worcester sauce; brown sauce; steak sauce`,
  },
  {
    type: 'compound',
    is: [],
    may: ['fish', 'unnamed_spice'],
    entries: 'tapenade; puttanesca; salsa verde',
  },
  {
    type: 'compound',
    is: [],
    may: ['tree_nut', 'peanut', 'milk', 'egg', 'animal_rennet'],
    from: 'vegan',
    entries: 'pesto; pistou',
  },
  {
    type: 'compound',
    is: [],
    usually: ['tree_nut'],
    may: ['wheat', 'unnamed_recipe'],
    entries: 'romesco; muhammara; picada; tarator; nogada; satsivi',
  },
  {
    type: 'compound',
    is: [],
    may: ['tree_nut', 'peanut', 'sesame', 'wheat', 'unnamed_recipe'],
    entries: 'mole; pipian; salsa macha',
  },
  {
    type: 'compound',
    is: [],
    may: ['sesame'],
    entries: `
      hummus, houmous, hommus, humous, hoummos < chickpea
      baba ganoush, baba ghanoush/ghanouj, moutabal, mutabal < eggplant`,
  },
  {
    type: 'compound',
    is: ['mustard'],
    may: ['wine_vinegar'],
    entries: 'dijon < mustard; mostarda < mustard',
  },
  {
    type: 'compound',
    is: ['mustard'],
    may: ['wheat'],
    entries:
      'english mustard < mustard; piccalilli < mustard; kasundi < mustard',
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_spice'],
    entries: `
      ketchup, catsup < tomato; salsa; pico de gallo; guacamole < avocado; chimichurri; gremolata
      harissa; zhug, schug; chermoula; ajvar; adjika; toum; mojo; sofrito; pepper sauce, hot sauce
      tabasco; sriracha; piri piri, peri peri`,
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_spice', 'barley_or_rye', 'sulphited'],
    entries:
      'pickle; cornichon; relish; chutney; achar, achaar; amba; giardiniera; chow chow',
  },
  {
    type: 'compound',
    is: [],
    usually: ['celery'],
    entries: 'mirepoix; soffritto; holy trinity; soup green',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['milk', 'unnamed_recipe'],
    entries: 'roux; veloute',
  },
  {
    type: 'compound',
    is: [],
    usually: ['meat'],
    may: ['wheat', 'milk', 'wine', 'unnamed_recipe'],
    from: 'vegan, vegetarian',
    entries:
      'demi glace, demiglace, demi glaze; espagnole; bordelaise; au jus; bolognese; ragu; bovril',
  },
  {
    type: 'compound',
    is: [],
    usually: ['pork', 'milk'],
    may: ['egg', 'wheat', 'unnamed_recipe'],
    entries: 'carbonara; amatriciana',
  },
  {
    type: 'compound',
    is: [],
    usually: ['barley_or_rye'],
    may: ['wheat', 'celery'],
    entries: 'marmite; vegemite',
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_recipe'],
    entries: `
      marinara; arrabbiata, arrabiata; pomodoro; napoletana; barbecue, barbeque, bbq; adobo
      buffalo sauce, buffalo wing sauce; buffalo seasoning, buffalo style; pizza sauce
      pasta sauce, spaghetti sauce; taco sauce; enchilada sauce; ranchero; cocktail sauce
      duck sauce; sweet and sour; escabeche; napoli; schezwan; chamoy; duxelles`,
  },
  {
    type: 'compound',
    is: ['mustard'],
    usually: ['egg'],
    entries: 'dijonnaise < mustard',
  },
];
