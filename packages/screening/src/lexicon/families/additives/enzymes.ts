import type { Family } from '../../family';

const FROM_PLANTS_OR_MICROBES =
  'amylase, lactase, invertase, xylanase, cellulase, pectinase, papain, bromelain';

export const enzymes: Family = [
  {
    type: 'additive',
    is: [],
    usually: ['unsourced_enzyme'],
    from: `@origin, papaya, pineapple, ${FROM_PLANTS_OR_MICROBES}`,
    entries: 'enzyme, digestive enzyme',
  },
  {
    type: 'additive',
    is: [],
    usually: ['unsourced_enzyme'],
    from: '@origin, aspergillus, bacillus, mucor',
    entries: `
      lipase, e1104; protease, proteinase, proteolytic, e1101; peptidase; phospholipase; esterase
      catalase; transglutaminase; lipolyzed; digezyme`,
  },
  {
    type: 'additive',
    is: ['cheese'],
    usually: ['unsourced_rennet'],
    from: '@origin, mucor, thistle',
    entries: 'rennet, rennin; chymosin, chymax',
  },
  {
    type: 'class',
    is: [],
    usually: ['unsourced_rennet'],
    from: '@origin',
    entries: 'coagulant, coagulating agent?',
  },
  {
    type: 'additive',
    is: [],
    entries: `
      amylase, amylolytic, diastase, e1100; glucoamylase, amyloglucosidase; lactase; galactosidase
      invertase, e1103; xylanase; cellulase; hemicellulase; glucanase; pectinase; phytase; maltase
      aspergillopepsin; asparaginase; glucose oxidase, oxidase, e1102; papain < papaya
      bromelain, bromelin < pineapple; ficin < fig`,
  },
];
