import { BARCODES } from '../../../dev/food-databases/barcodes';
import { field } from '../support/account-steps';
import { noChecksLeft, pick, tap } from '../support/household-steps';
import { givenPhone } from '../support/phone';
import { openTab } from '../support/steps';
import {
  ARABIC_NAME,
  crowdedHistory,
  LARGE_HOUSEHOLD,
  LONG_NAME,
} from './crowded-phone';
import type { Tour } from './tour';

export const onboarding: Tour = async (page, look) => {
  await page.goto('/');
  await pick(page, 'Faith', 'Diet', 'Allergies');
  await look('What should we look');
  await pick(page, 'Pollen cross-reactions');
  for (const answer of ['Halal', 'Vegan', 'Peanut', 'Birch']) {
    await tap(page, 'Continue');
    await pick(page, answer);
    await look(answer);
  }
  await tap(page, 'Continue');
  await look('Ready for your first verdict?');
  await tap(page, 'Try a sample');
  await look('Birch pollen note');
  await tap(page, 'Continue');
  await look('Who do you shop for?');
  await tap(page, 'Finish');
  await look('5 of 5 left today');
  await openTab(page, 'History');
  await look('No checks yet');
  await openTab(page, 'Saved');
  await look('Nothing saved yet');
};

export const freeHousehold: Tour = async (page, look) => {
  await givenPhone(page, {
    members: LARGE_HOUSEHOLD.slice(0, 5),
    records: { ...crowdedHistory(), ...(await noChecksLeft(page)) },
  });
  await page.goto('/alternatives/5000000000005');
  await look('Alternatives come with Premium');
  await tap(page, 'Back', 'Household');
  await look('In the verdict');
  await pick(page, `Check for ${LONG_NAME}`);
  await tap(page, 'Restore');
  await look('Nothing to restore');

  await tap(page, 'Back');
  await page.getByRole('button', { name: ARABIC_NAME }).click();
  await look('This list is kept');
  await tap(page, 'Remove member');
  await look('Their needs will no longer be checked');
  await tap(page, 'Cancel', 'Back', 'Add a member', 'Save');
  await look('Enter a name.');
  await pick(page, 'Vegan');
  await tap(page, 'Back');
  await look('Discard your changes?');

  await tap(page, 'Discard', 'Back', 'Scan a barcode');
  await look('a month');
  await tap(page, 'Check allergens only', 'Type the barcode');
  await field(page, 'Barcode number').fill(BARCODES.milkChocolate);
  await tap(page, 'Look it up');
  await look('This check has no overall verdict');
  await tap(page, 'Back');
  await openTab(page, 'History');
  await look('Showing your last 10 checks');
};
