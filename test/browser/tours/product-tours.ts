import type { Route } from '@playwright/test';
import { BARCODES } from '../../../dev/food-databases/barcodes';
import { field } from '../support/account-steps';
import { tap } from '../support/household-steps';
import { labelBox, labelPicture, photograph } from '../support/labels';
import { givenPhone, member } from '../support/phone';
import { LOOKUPS, productRows } from '../support/products';
import { checkBarcode, openRow, openTab, typeBarcode } from '../support/steps';
import { ARABIC_NAME, crowdedHistory, LARGE_HOUSEHOLD } from './crowded-phone';
import type { Tour } from './tour';

export const lookups: Tour = async (page, look) => {
  const shopper = member({
    name: ARABIC_NAME,
    faith: ['kosher'],
    allergens: ['peanut'],
  });
  await givenPhone(page, { premium: true, members: [shopper] });
  await page.goto(`/lookup/${BARCODES.appleJuice}`);
  await look('Check this product?');
  await page.goto('/scan');
  await look('Hold the barcode in the frame');
  await tap(page, 'Type the barcode', 'Look it up');
  await look('A barcode has');
  await tap(page, 'Back');
  await typeBarcode(page, BARCODES.notFound);
  await look('Not found');
  await tap(page, 'Back');
  await checkBarcode(page, BARCODES.fitsEveryone);
  await look('Certified kosher');

  await tap(page, 'Back');
  await checkBarcode(page, BARCODES.noAllergenData);
  await look('Insufficient Data');
  await tap(page, 'Check the pack');
  await look('Does the pack in your hand');
  await tap(page, 'The pack says the same');
  await look('Nothing concerning');
  await tap(page, 'Alternatives');
  await look('Instead of');

  await tap(page, 'Back', 'Back', 'Search');
  await look('Find a product by name');
  await page.getByRole('searchbox').fill('chips');
  await page.getByRole('searchbox').press('Enter');
  await look('Classic Potato Chips');

  await openTab(page, 'Home');
  const lookup = new Promise<Route>((held) => page.route(LOOKUPS, held));
  await typeBarcode(page, BARCODES.appleJuice);
  await look('Looking up');
  await (await lookup).fulfill();
  await look('Couldn’t reach the product service');
};

export const largeHousehold: Tour = async (page, look) => {
  await givenPhone(page, {
    premium: true,
    members: LARGE_HOUSEHOLD,
    records: crowdedHistory(),
  });
  await page.goto('/');
  await look('Family Pack');
  await productRows(page).first().click();
  await look('About this record');
  await tap(page, 'Why this verdict');
  await look('The label, as we read it');
  await tap(page, 'Close', 'Back', 'Household');
  await page.getByRole('button', { name: ARABIC_NAME }).click();
  await look('Type or paste them');
  await tap(page, 'Back', 'Back');
  await openTab(page, 'History');
  await look('Oat Bar 8');
  await openTab(page, 'Saved');
  await tap(page, 'Edit');
  await page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .click();
  await look('Undo');
};

export const labels: Tour = async (page, look) => {
  await givenPhone(page, {
    members: [member({ diet: 'vegan' })],
    records: crowdedHistory(),
  });
  await page.goto('/attach/5000000000005');
  await look('There’s nothing to attach');
  await tap(page, 'Back', 'Photograph label');
  page.once('filechooser', (chooser) =>
    chooser.setFiles({
      name: 'list.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('oats'),
    }),
  );
  await tap(page, 'Take a photo');
  await look('That photo couldn’t be opened');
  await tap(page, 'Type it in');
  await look('Check a label');
  await labelBox(page).fill('oats, '.repeat(4_000));
  await look('Keep only the ingredients');
  await labelBox(page).clear();
  await photograph(page, labelPicture(['Ingredients: oats, zorblax, honey.']));
  await look('Tap to correct it');
  await tap(page, 'See all that was read from photo 1');
  await look('copy it from here');
  await tap(page, 'Close', 'Enlarge photo 1');
  await look('Check a label');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('The disk is full.');
    };
  });
  await tap(page, 'Close', 'Check this label');
  await look('The photo couldn’t be kept');
  await tap(page, 'Continue');
  await openRow(page, 'Attach barcode');
  await look('Next time, scanning the pack');
  await tap(page, 'Scan the barcode');
  await look('Hold the barcode in the frame');
  await tap(page, 'Type the barcode');
  await page.context().clearPermissions();
  await tap(page, 'Scan the barcode');
  await look('Meercart needs the camera');
  await tap(page, 'Type the barcode');
  await field(page, 'Barcode number').fill('5000000000111');
  await tap(page, 'Attach');
  await look('Which one should we keep?');
};
