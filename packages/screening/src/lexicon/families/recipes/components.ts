import type { Family } from '../../family';
import { ANY_SOURCE } from '../forms';

/** Words for a part of a product, which say little of what is in it. */
export const components: Family = [
  {
    type: 'compound',
    is: [],
    may: ['unnamed_recipe'],
    entries: `
      sauce; marinade; base; garnish; cure; tack blend; tex mex`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'egg', 'soy', 'wheat', 'unnamed_recipe'],
    entries: `
      dip; spread; filling; topping; coating; decoration, decor, decorette, deco
      inclusion; variegate, variegation; covering; enrobing; core; topper; ripple; swirl; ribbon
      drizzle; revel; center, centre; compound; whip`,
  },
  {
    type: 'compound',
    is: [],
    may: ['egg', 'milk', 'unnamed_recipe'],
    entries: 'dressing; vinaigrette; slaw',
  },
  {
    type: 'compound',
    is: [],
    may: ['egg', 'shellac', 'unnamed_recipe'],
    entries: 'glaze, glazing; wash',
  },
  {
    type: 'compound',
    is: [],
    may: ['wheat', 'milk', 'soy', 'unnamed_recipe'],
    entries: 'gravy; jus; soup; predust, predusted; filler; extender',
  },
  {
    type: 'compound',
    is: [],
    usually: ['maybe_animal'],
    may: ['unnamed_spice'],
    from: '@origin, @vegetable, @meat, @seafood',
    entries:
      'stock, broth, bouillon; consomme; cooking juice, pan/roasting juice',
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_cereal', 'maybe_animal'],
    from: '@nut, @seafood, cocoa, coconut, chocolate, milk chocolate',
    entries: 'shell',
  },
  {
    type: 'compound',
    is: [],
    usually: ['maybe_milk', 'maybe_soy', 'unnamed_cereal', 'maybe_animal'],
    from: ANY_SOURCE,
    entries: 'protein blend',
  },
  // Each says that something was added, and not what.
  {
    type: 'compound',
    is: [],
    may: ['unnamed_recipe'],
    entries:
      'stuffed; marinated, marinating; basted; dressed; glazed; frosted; loaded; deviled, devilled',
  },
  {
    type: 'compound',
    is: [],
    usually: ['maybe_milk', 'unnamed_cereal', 'unnamed_recipe'],
    from: `${ANY_SOURCE}, sugar, cocoa, chocolate, milk chocolate, dark chocolate`,
    entries: 'coated; enrobed; dusted',
  },
  {
    type: 'compound',
    is: [],
    may: ['unsourced_fat'],
    entries: 'fried; prefried, parfried',
  },
];
