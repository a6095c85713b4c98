import type { Family } from '../../family';

export const parts: Family = [
  {
    type: 'part',
    is: [],
    entries: `
      leaf, leaves; root; rhizome; tuber; bulb; stem; stalk; shoot; sprout; sprig; spear; tip; top
      floret; flower; blossom; bud; petal; stigma; bark; sap; needle; pod; husk; hull; nib
      peel; zest; pith; pulp; pomace; pit, stone; pip; aril; segment; cell; sac; cob; endosperm
      fiber; grass; greens; vine; aerial part; cell wall; tendril; grapeskin < grape
      corn silk < corn; flavedo; mesocarp; cladode; seedling`,
  },
  {
    type: 'part',
    is: [],
    usually: ['unnamed_seed'],
    from: '@seed, @fruit, @vegetable, @herb, @grain, @pulse, @nut, @root, annatto',
    entries: 'seed, oilseed',
  },
  {
    type: 'part',
    is: [],
    usually: ['minor_nut'],
    from: '@seed, @grain, @pulse, @nut, palm, coconut, cocoa, tamarind, pumpkin, melon, watermelon, nut, seed',
    entries: 'kernel, kernal',
  },
];
