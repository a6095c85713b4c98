export const settings = {
  title: 'Settings',
  premiumActive: 'Active',
  premiumOffer: 'Unlimited checks for the whole household',
  roadmap: 'Roadmap',
  roadmapDetail: 'Vote on what comes next',
  strictness: {
    title: 'Default strictness',
    differs: 'New members start with this. It’s set differently for {{names}}.',
    apply: 'Use it for everyone',
  },
  experimental: {
    title: 'Experimental',
    animations: 'Animations',
    animationsDetail:
      'The meerkat’s reactions, and screens and sheets that slide.',
    reducedMotion:
      'Your phone asks for reduced motion, so nothing moves either way.',
  },
  clear: {
    row: 'Clear all data',
    question: {
      title: 'Clear all data?',
      body: 'This removes your household, history, saved products, label photos and settings from this phone, and can’t be undone. You’ll be signed out. Premium and any copy on your account stay.',
      confirm: 'Clear everything',
    },
    failure: {
      title: 'Not everything was cleared',
      body: 'The phone’s storage didn’t answer, so some of your data is still here.',
      confirm: 'Retry',
    },
  },
};

export const about = {
  title: 'About',
  detail: 'Version, data sources and privacy',
  version: 'Version {{version}}',
  verify:
    'Recipes change and records can be wrong. Verify the label yourself, especially for allergens.',
  rate: 'Rate Meercart',
  rateUnavailable:
    'Rating isn’t available here. You can rate Meercart on its page in your app store.',
  kept: {
    title: 'What stays on this phone',
    detail:
      'History, saved products and label photos. Your household does too, unless you sign in to sync it.',
  },
  sent: {
    title: 'What is sent',
    detail:
      'A barcode, search words or a category, to find products, and never with anyone’s needs. Your roadmap votes. Product pictures load from Open Food Facts.',
  },
  sources: {
    title: 'Data sources and licences',
    openFoodFacts: {
      title: 'Open Food Facts',
      detail:
        'By its contributors. Database ODbL 1.0, contents DbCL 1.0, photos CC BY-SA 3.0',
    },
    usda: {
      title: 'USDA FoodData Central',
      detail: 'U.S. Department of Agriculture. Public domain (CC0)',
    },
    figtree: { title: 'Figtree typeface', detail: 'SIL Open Font License 1.1' },
    lucide: { title: 'Lucide icons', detail: 'ISC License' },
    reviewed: 'Some records come from Meercart’s own reviewed database.',
  },
};
