export const search = {
  title: 'Search',
  field: 'Product or brand',
  clear: 'Clear the search',
  searching: 'Searching…',
  found_one: '{{count}} product',
  found_other: '{{count}} products',
  more: 'Search more products',
  idle: {
    title: 'Find a product by name',
    body: 'Type at least two letters. Each match shows its verdict for your household.',
  },
  noQuickMatch: {
    title: 'No quick matches',
    body: 'A full search also asks Open Food Facts, which knows many more products.',
  },
  empty: {
    title: 'No products match',
    body: 'Check the spelling or try fewer words. With the pack in hand, its label is enough.',
  },
};

export const history = {
  title: 'History',
  empty: {
    title: 'No checks yet',
    body: 'Each product you check is listed here, and opens with no signal.',
  },
  limit: {
    title: 'Showing your last {{count}} checks',
    body: 'The earlier ones are still on this phone. Premium shows them all.',
    action: 'See full history',
  },
  olderFailed: 'Your earlier checks couldn’t be read from the phone’s storage.',
};

export const saved = {
  title: 'Saved',
  empty: {
    title: 'Nothing saved yet',
    body: 'Tap the bookmark on a result to keep the product here for your next shop.',
  },
};

export const alternatives = {
  title: 'Alternatives',
  searching: 'Looking for alternatives…',
  insteadOf: 'Instead of {{name}}',
  locked: {
    title: 'Alternatives come with Premium',
    body: 'See products of the same kind that fit everyone you shop for.',
    action: 'See Premium',
  },
  noCategory: {
    title: 'This product has no category',
    body: 'We don’t know what kind of food it is, so we can’t look for others like it.',
  },
  empty: {
    title: 'No alternatives found',
    body: 'None of the similar products we know is Certified or Likely OK for your household.',
  },
};
