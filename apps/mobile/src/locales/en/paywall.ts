export const paywall = {
  name: 'Meercart Premium',
  reasons: {
    none: {
      title: 'One verdict for everyone',
      body: 'Allergen alerts are always free. Premium adds the rest.',
    },
    checks: {
      title: 'You’ve used today’s {{checks}} free checks',
      body: 'You get {{checks}} more tomorrow. Checking for allergens is always free.',
    },
    members: {
      title: 'Check for everyone at once',
      body: 'A free verdict covers one member. Everyone else still gets allergen alerts.',
    },
    alternatives: {
      title: 'Find one that fits',
      body: 'Premium finds similar products that fit your household.',
    },
    history: {
      title: 'See your full history',
      body: 'The free plan shows your last {{rows}} checks. The older ones are kept.',
    },
    avoidList: {
      title: 'Avoid any ingredient',
      body: 'With Premium, verdicts also cover the ingredients that you list.',
    },
  },
  adds: 'Premium adds',
  features: {
    checks: 'Unlimited checks',
    members: 'The whole household in one verdict',
    alternatives: 'Alternatives that fit',
    history: 'Your full history',
    avoidList: 'Your own avoid list',
  },
  plans: 'Plans',
  prices: { month: '{{price}} a month', year: '{{price}} a year' },
  renewals: {
    month: 'Renews monthly until you cancel',
    year: 'Renews yearly until you cancel',
  },
  purchase: 'Purchase',
  restore: 'Restore',
  allergensOnly: 'Check allergens only',
  unavailable: {
    title: 'The store is unavailable',
    body: 'Plans can’t be shown right now. Everything free keeps working.',
  },
  setbacks: {
    cancelled: {
      title: 'Purchase cancelled',
      body: 'You haven’t been charged.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t go through',
      body: 'Try again. If the store charged you, tap Restore.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      body: 'This store account has no Meercart Premium subscription.',
    },
    restoreFailed: {
      title: 'Couldn’t reach the store',
      body: 'Check your connection, then tap Restore again.',
    },
  },
  owned: {
    title: 'You have Premium',
    body: 'Change or cancel it under Subscriptions in your app store.',
  },
};
