import type { BarcodeProblem } from '@meercart/shared';

export const scanner = {
  title: 'Scan a barcode',
  aim: 'Hold the barcode in the frame',
  notAProduct: 'That code doesn’t name a product. Try the striped barcode.',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  type: 'Type the barcode',
  useCamera: 'Use the camera',
  lookUp: 'Look it up',
  search: 'Search by name',
  permission: {
    title: 'Meercart needs the camera',
    body: 'It reads barcodes through the camera. No picture is kept or sent anywhere.',
    allow: 'Allow the camera',
    openSettings: 'Open settings',
    noSettings:
      'Settings couldn’t be opened from here. Allow the camera in your phone’s or browser’s settings.',
  },
  unavailable: {
    title: 'The camera didn’t start',
    body: 'Another app may be using it. Close that app and retry, or type the barcode.',
  },
  field: {
    label: 'Barcode number',
    hint: 'All the digits under the stripes, the small outer ones too.',
    problems: {
      not_digits: 'A barcode has only digits.',
      wrong_length: 'A barcode has 8, 12, 13 or 14 digits.',
      check_digit:
        'These digits aren’t a valid barcode. Check them against the pack.',
    } satisfies Record<BarcodeProblem, string>,
  },
};

export const lookup = {
  lookingUp: 'Looking up {{barcode}}',
  retrying: 'No answer yet. Trying again ({{attempt}} of {{most}})',
  scanAnother: 'Scan another',
  offer: {
    title: 'Check this product?',
    body: 'Its barcode is {{barcode}}.',
    cost: 'Uses a free check, unless you’ve already checked it today.',
  },
  notFound: {
    title: 'Not found',
    body: 'None of our food databases knows {{barcode}}. Photograph the ingredient list and we’ll check that.',
  },
  shopCode: {
    title: 'This is a shop’s own barcode',
    body: 'It means something different in every shop, so it can’t be looked up. Photograph the ingredient list and we’ll check that.',
  },
  invalid: { title: 'That isn’t a barcode' },
  photoNeedsNoSignal: 'Checking a label photo needs no signal.',
};
