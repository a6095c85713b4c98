export const home = {
  question: 'What’s in\nyour hand?',
  checksLeft: '{{left}} of {{checks}} left today',
  unlimited: 'Unlimited checks',
  scan: 'Scan a barcode',
  search: 'Search',
  photograph: 'Photograph label',
  checkingFor: 'Checking for {{names}}',
  alertsOnlyFor: 'Alerts only for {{names}}',
  nothingToCheck: {
    title: 'Nothing to check yet',
    body: 'A verdict needs someone switched on, with at least one need chosen.',
    action: 'Choose what to check',
  },
};
