export const needs = {
  faith: { name: 'Faith', examples: 'Halal, kosher' },
  diet: { name: 'Diet', examples: 'Vegetarian, vegan, pescatarian' },
  allergies: { name: 'Allergies', examples: '14 allergens, gluten, lactose' },
  pollen: { name: 'Pollen cross-reactions', examples: 'Birch, ragweed, grass' },
  details: {
    halal: 'No pork or alcohol, and only halal meat',
    kosher: 'No pork or shellfish, and only kosher meat',
    vegetarian: 'No meat or fish',
    vegan: 'Nothing from animals',
    pescatarian: 'Fish, but no other meat',
    birch: 'Apple, cherry, carrot, hazelnut',
    ragweed: 'Melon, banana, cucumber',
    grass: 'Tomato, orange, melon',
  },
  noDiet: 'No diet',
  certifiedOnly: 'Only accept a certified mark',
  certifiedOnlyDetail: 'Without one, a product is Insufficient Data at best.',
  usAllergens: 'The nine major allergens',
  euAllergens: 'Also labelled in the EU',
  glutenAndLactose: 'Gluten and lactose',
  gluten: 'Gluten (celiac)',
  pollenName: '{{pollen}} pollen',
  pollenHint:
    'For information only: it never changes a verdict. Ask your allergist.',
};

export const strictness = {
  name: 'Strictness',
  moderate: {
    name: 'Moderate',
    effect: '“Natural flavors” alone don’t count against a product.',
  },
  strict: {
    name: 'Strict',
    effect: '“Natural flavors” raise a doubt, since their source isn’t named.',
  },
};

export const household = {
  title: 'Household',
  add: 'Add a member',
  checkFor: 'Check for {{name}}',
  checkForInstead: 'Check for {{name}} instead',
  edit: 'Edit {{name}}',
  nothingChosen: 'Nothing chosen yet',
  status: {
    covered: 'In the verdict',
    watched: 'Alerts only',
    unchecked: 'Not checked',
  },
  waitsForPremium: '{{status}} · in the verdict with Premium',
  freeHint:
    'A free verdict covers one member, and you can switch who at any time. Everyone’s allergens always raise alerts.',
  premiumHint:
    'The verdict covers everyone who is switched on. Everyone’s allergens always raise alerts.',
  empty: {
    title: 'Nobody here yet',
    body: 'Add yourself and the people you shop for, each with their own needs.',
  },
  full: {
    title: 'The household is full',
    body: 'It can have up to {{most}} members. Remove one to add another.',
  },
};

export const editor = {
  newTitle: 'New member',
  title: 'Edit member',
  name: 'Name',
  nameMissing: 'Enter a name.',
  nameTooLong: 'Use {{most}} characters or fewer.',
  remove: 'Remove member',
  removal: {
    title: 'Remove {{name}}?',
    body: 'Their needs will no longer be checked, and their allergens will raise no alerts.',
    confirm: 'Remove',
  },
  avoid: {
    field: 'Ingredients to avoid',
    example: 'palm oil, aspartame',
    hint: 'Type or paste them, with commas or on separate lines.',
    add: 'Add to the avoid list',
    remove: 'Remove {{term}}',
    showMore: 'Show more ({{count}} left)',
    locked: 'Add ingredients to avoid',
    lockedDetail: 'With Premium',
    kept: 'This list is kept and still raises alerts. With Premium it counts in the verdict too.',
    tooLong:
      '“{{start}}…” is longer than {{most}} characters. Shorten it, or split it with commas.',
    tooMany:
      'That would make {{total}} ingredients, and the list holds up to {{most}}.',
  },
};
