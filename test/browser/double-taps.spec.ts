import type { Page } from '@playwright/test';
import { button } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { choice, heading, storedMembers } from './support/household-steps';
import { givenPhone, member } from './support/phone';
import { pastChecks, productRows } from './support/products';
import { openTab } from './support/steps';

/** Slow enough for the first tap to have brought something else under the finger. */
const UNHURRIED = { delay: 80 };

async function tapTwice(page: Page, ...buttons: string[]) {
  for (const name of buttons) await button(page, name).dblclick(UNHURRIED);
}

test('tapping everything twice in setup skips no step and undoes no choice', async ({
  page,
}) => {
  await page.goto('/');
  await choice(page, 'Allergies').dblclick(UNHURRIED);
  await tapTwice(page, 'Continue');
  await choice(page, 'Peanut').dblclick(UNHURRIED);
  await tapTwice(page, 'Continue', 'Back', 'Continue', 'Try a sample', 'Save');
  await expect(button(page, 'Remove from Saved')).toBeVisible();
  await tapTwice(page, 'Why this verdict', 'Close', 'Continue', 'Finish');

  await expect(heading(page, 'Meercart')).toBeVisible();
  expect(await storedMembers(page)).toMatchObject([{ allergens: ['peanut'] }]);
});

test('a double tap buys, removes, undoes, saves and goes back once', async ({
  page,
}) => {
  const members = [member({ avoidList: ['agar', 'malt', 'palm'] })];
  await givenPhone(page, { members, records: pastChecks(4) });
  await page.goto('/');
  await tapTwice(page, 'Household', 'Edit Maya', 'Remove agar');
  await tapTwice(page, 'Add ingredients to avoid, With Premium', 'Purchase');
  await expect(button(page, 'Add to the avoid list')).toBeVisible();
  await tapTwice(page, 'Remove member', 'Cancel', 'Save');
  await expect(heading(page, 'Household')).toBeVisible();
  expect(await storedMembers(page)).toMatchObject([
    { avoidList: ['malt', 'palm'] },
  ]);

  await tapTwice(page, 'Edit Maya', 'Back', 'Back');
  await openTab(page, 'History');
  await tapTwice(page, 'Edit', 'Remove Oat Bar 4', 'Remove Oat Bar 3', 'Undo');
  await expect(productRows(page)).toHaveText([/Bar 3/, /Bar 2/, /Bar 1/]);
});
