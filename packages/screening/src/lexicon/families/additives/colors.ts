import type { Family } from '../../family';

export const colors: Family = [
  {
    type: 'additive',
    is: ['insect'],
    entries: `
      carmine, cochineal, carminic acid, natural red 4, natural red no 4, crimson lake, ci 75470, \
        c i 75470, e120`,
  },
  {
    type: 'additive',
    is: ['sulphited'],
    entries: `
      caustic sulfite caramel, caramel ii, e150b
      sulfite ammonia caramel, ammonia sulfite caramel, caramel iv, e150d`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      curcumin, curcuminoid, e100; alkanet, e103; chlorophyll, e140
      chlorophyllin, copper chlorophyll/chlorophyllin, e141
      caramel color, caramel coloring, carmel color/coloring, color caramel, e150
      plain caramel, caustic caramel, caramel i, e150a
      ammonia caramel, caramel iii, e150c; vegetable carbon, carbon black, e153
      carotenoid, e160; carotene, beta carotene, betacarotene, provitamin a, e160a
      annatto, anatto, annato, achiote, bixin, norbixin, e160b
      capsanthin, capsorubin, e160c < paprika
      lycopene, e160d; apocarotenal, carotenal, apo 8? carotenal, e160e; apocarotenoic ester, e160f
      xanthophyll, e161; lutein, e161b; canthaxanthin, e161g; zeaxanthin, e161h; astaxanthin, e161j
      betanin, beetroot/beet red, e162 < beet; anthocyanin, e163; crocin, e164; e165
      phycocyanin; titanium dioxide, ci 77891, e171; iron oxide, iron hydroxide, e172
      aluminum, e173; silver, e174; gold, e175; tannin, tannic acid, e181; mica`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      tartrazine, yellow no? 5, ci 19140, e102; quinoline yellow, e104; yellow 2g, e107
      sunset yellow, yellow no? 6, ci 15985, e110; citrus red, e121; carmoisine, azorubine, e122
      e123; ponceau, ponceau 4r, cochineal red a, e124; erythrosine, red no? 3, e127; red 2g, e128
      allura red, allura, allura red ac, red no? 40, ci 16035, e129; patent blue, e131
      indigo carmine, indigotine, indigo, blue no? 2, e132
      brilliant blue, blue no? 1, ci 42090, e133
      green s, e142; fast green, green no? 3, e143; brilliant black, brilliant? black pn/bn, e151
      brown fk, e154; brown ht, chocolate brown ht, e155; litholrubine, litholrubine bk, e180`,
  },
  {
    type: 'qualifier',
    is: [],
    entries:
      'lake, lk; fcf; fd and c, fd c, fdc, fd, f? d and c; pearlescent; colored',
  },
  // A red that is called only natural can be carmine.
  {
    type: 'compound',
    is: [],
    usually: ['maybe_animal'],
    from: '@fruit, @vegetable, @origin',
    entries: 'natural red color, natural red/pink color/coloring/dye/pigment',
  },
];
