import type { Family } from '../../family';

export const preparations: Family = [
  {
    type: 'preparation',
    is: [],
    entries: `
      powder; paste; puree; mash; syrup, sirup; concentrate, conc; extract, extractive; extraction
      infusion; distillate; reduction; solution; suspension; slurry; brew; isolate
      hydrolysate, hydrolyzate; fraction; solid; mass; matter; gel; spray; dust, dusting; blend
      mix, mixture; premix; medley; preparation; complex; formula; system; substance; component
      drink, beverage; cocktail; dispersion; formulation; assortment; supplement; superfood; form
      crush; comminute; prep`,
  },
  {
    type: 'preparation',
    is: [],
    entries: `
      piece; bit; chunk; chip; flake; granule; crystal; slice; sliver; dice; cube; strip; shred
      shaving; half, halves; quarter; wedge; ring; stick; baton; julienne; curl; strand; thread
      sheet; disc; drop; morsel; button; pearl; bead; ball; bar; block; square; layer; fleck, specks
      particle; fines; kibble; tidbit; section; straw; matchstick; shape; star; twist; spiral; cup
      tablet; dash, pinch, splash, hint, touch
      combination; admixture; dilution; concasse; pop
      selection; kit; stix; slab; oval; snowflake; skewer`,
  },
];
