import type { Page } from '@playwright/test';
import { BARCODES } from '../../dev/food-databases/barcodes';
import { button } from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
  choice,
  heading,
  noChecksLeft,
  pick,
  tap,
} from './support/household-steps';
import { givenPhone, member } from './support/phone';
import { checkBarcode } from './support/steps';

const members = [
  member({ diet: 'vegan', allergens: ['milk'] }),
  member({ name: 'Sam', isActive: false, allergens: ['peanut'] }),
];

/** Sets how the test store answers, and opens the paywall by switching Sam on. */
async function openPaywall(page: Page, store: string) {
  await givenPhone(page, { members });
  await page.goto('/household');
  await pick(page, 'Check for Sam', store);
  await tap(page, 'Back');
  await pick(page, 'Check for Sam');
}

async function expectBothCovered(page: Page) {
  await expect(choice(page, 'Check for Sam')).toBeChecked();
  await expect(choice(page, 'Check for Maya')).toBeChecked();
}

test('Acceptance 5: a sixth scan opens the paywall, and the next day the counter is back at 5', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T23:00' });
  await givenPhone(page, { members });
  await page.goto('/');
  const {
    milkChocolate,
    appleJuice,
    fitsEveryone,
    peanutButter,
    wheatCookies,
  } = BARCODES;
  for (const [at, code] of [
    milkChocolate,
    appleJuice,
    fitsEveryone,
    peanutButter,
    wheatCookies,
  ].entries()) {
    await checkBarcode(page, code);
    await tap(page, 'Back');
    await expect(page.getByText(`${4 - at} of 5 left today`)).toBeVisible();
  }
  await tap(page, 'Scan a barcode');
  await expect(
    heading(page, 'You’ve used today’s 5 free checks'),
  ).toBeVisible();
  await tap(page, 'Back');

  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
  await tap(page, 'Scan a barcode');
  await expect(page).toHaveURL('/scan');
});

test('with no check left, "Check allergens only" warns for everyone, with no verdict and no History', async ({
  page,
  showBarcode,
}) => {
  await showBarcode(BARCODES.peanutButter);
  await givenPhone(page, { members, records: await noChecksLeft(page) });
  await page.goto('/');
  await tap(page, 'Scan a barcode', 'Check allergens only');
  await expect(page.getByRole('alert')).toContainText(/Contains peanut.*Sam/);
  await expect(page.getByText('Milk allergy')).toBeVisible();
  const verdictOrSave = page
    .getByText(/Likely OK|Concerns|Insufficient/)
    .or(button(page, 'Save'));
  await expect(verdictOrSave).toHaveCount(0);

  await page.goto(new URL(page.url()).pathname);
  await expect(page.getByRole('alert')).toContainText('Contains peanut');
  await expect(verdictOrSave).toHaveCount(0);
  await tap(page, 'Back');
  await expect(page.getByText('0 of 5 left today')).toBeVisible();
  await expect(heading(page, 'Recent')).toBeHidden();
});

test('after a purchase the check goes on, and Back does not return to the paywall', async ({
  page,
}) => {
  await givenPhone(page, { members, records: await noChecksLeft(page) });
  await page.goto('/');
  await tap(page, 'Photograph label');
  await pick(page, '$3.99 a month');
  await expect(choice(page, '$24.99 a year')).not.toBeChecked();
  await tap(page, 'Purchase');
  await expect(page).toHaveURL('/capture');
  await tap(page, 'Back');
  await expect(page).toHaveURL('/');
  await expect(page.getByText('Unlimited checks')).toBeVisible();
});

test('loading: nothing can be bought until the plans arrive, or twice at once', async ({
  page,
}) => {
  await openPaywall(page, 'stall');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await expect(button(page, 'Purchase')).toBeDisabled();
  await expect(button(page, 'Check for Sam instead')).toBeEnabled();
  await pick(page, 'succeed', '$24.99 a year', 'stall');

  await tap(page, 'Purchase');
  await expect(button(page, 'Purchase')).toBeDisabled();
  await expect(button(page, 'Restore')).toBeDisabled();
  await pick(page, 'succeed');
  await expectBothCovered(page);
});

for (const [state, store, message] of [
  ['cancelled', 'cancel', 'Purchase cancelled'],
  ['failed', 'fail', 'The purchase didn’t go through'],
] as const) {
  test(`${state}: the paywall says so, and a second try works`, async ({
    page,
  }) => {
    await openPaywall(page, store);
    await tap(page, 'Purchase');
    await expect(page.getByRole('alert')).toContainText(message);
    await pick(page, 'succeed');
    await tap(page, 'Purchase');
    await expectBothCovered(page);
  });
}

test('store unavailable: plans and Restore say so, and Retry recovers', async ({
  page,
}) => {
  await openPaywall(page, 'offline');
  await expect(button(page, 'Purchase')).toBeDisabled();
  await tap(page, 'Restore');
  await expect(page.getByRole('alert')).toContainText([
    'The store is unavailable',
    'Couldn’t reach the store',
  ]);
  await pick(page, 'succeed');
  await tap(page, 'Retry', 'Purchase');
  await expectBothCovered(page);
});

test('nothing to restore: the paywall says so, until the store has a subscription', async ({
  page,
}) => {
  await openPaywall(page, 'succeed');
  await tap(page, 'Restore');
  await expect(page.getByRole('alert')).toContainText('Nothing to restore');
  await pick(page, 'subscribed');
  await tap(page, 'Restore');
  await expectBothCovered(page);
});

test('an action that was given up does not run after a later purchase', async ({
  page,
}) => {
  await openPaywall(page, 'succeed');
  await tap(page, 'Back', 'Back', 'Settings');
  await page.getByRole('button', { name: 'Meercart Premium' }).click();
  await tap(page, 'Purchase');
  await expect(heading(page, 'You have Premium')).toBeVisible();
  await page.goto('/');
  await expect(heading(page, 'Checking for Maya')).toBeVisible();
});

test('Premium outlasts an unreachable store, and ends on return to the app once the store says so', async ({
  page,
}) => {
  await givenPhone(page, { members, premium: true });
  await page.goto('/paywall');
  await pick(page, 'offline', 'subscribed');
  await page.reload();
  await expect(choice(page, 'offline')).toBeChecked();
  await expect(heading(page, 'You have Premium')).toBeVisible();

  await pick(page, 'succeed');
  await tap(page, 'Continue');
  await expect(page.getByText('Unlimited checks')).toBeVisible();
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});

test('Premium that the store does not know is gone at start-up', async ({
  page,
}) => {
  const entitlement = { premium: true, checkedAt: '2027-01-01T00:00:00.000Z' };
  await givenPhone(page, {
    members,
    records: { 'entitlement:current': entitlement },
  });
  await page.goto('/');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});
