import { BARCODES } from '../food-databases/barcodes';

const TO_TRY = [
  [BARCODES.fitsEveryone, 'Kettle chips: certified halal and kosher'],
  [BARCODES.milkChocolate, 'Milk chocolate: a concern for vegans'],
  [BARCODES.mayContainPeanuts, 'Dark chocolate: may contain peanuts'],
  [BARCODES.noAllergenData, 'Potato chips: no allergen information'],
  [BARCODES.naturalFlavorsOnly, 'Lemonade: natural flavors, a doubt at Strict'],
  [BARCODES.notFound, 'In no database'],
];

export function welcome(appUrl: string, live: boolean): string {
  const hints = live
    ? ['Scan or type the barcode of anything in your pantry.']
    : [
        'Barcodes to type into the Scanner:',
        ...TO_TRY.map((columns) => `  ${columns.join('  ')}`),
      ];
  return [
    '',
    `Meercart is running. Open ${appUrl}`,
    'The first load builds the app, which can take a minute or two.',
    '',
    ...hints,
    '',
    'Ctrl-C stops everything.',
    '',
  ].join('\n  ');
}
