import type { Page } from '@playwright/test';
import { BARCODES } from '../../dev/food-databases/barcodes';
import { button, field } from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
  choice,
  heading,
  pick,
  storedMembers,
  tap,
} from './support/household-steps';
import { givenPhone, givenStoredTexts, member } from './support/phone';
import { checkBarcode } from './support/steps';

async function answerAsVegan(page: Page) {
  await page.goto('/');
  await pick(page, 'Diet');
  await tap(page, 'Continue');
  await pick(page, 'Vegan');
  await tap(page, 'Continue');
}

test('Acceptance 1: a fresh install reaches a verdict and the mascot with "Try a sample", and no account prompt', async ({
  page,
  context,
}) => {
  await answerAsVegan(page);
  await context.setOffline(true);
  await tap(page, 'Try a sample');
  await expect(heading(page, 'Concerns')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'The meerkat shakes its head' }),
  ).toBeVisible();

  await tap(page, 'Continue');
  await expect(button(page, 'Edit Me')).toContainText('Vegan');
  await expect(page.getByText(/sign in|create account|password/i)).toHaveCount(
    0,
  );
  await tap(page, 'Finish');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
  await expect(heading(page, 'Recent')).toBeHidden();

  await context.setOffline(false);
  await page.reload();
  await expect(heading(page, 'Checking for Me')).toBeVisible();
});

test('a halal parent of two sets up with a live scan, and is warned for both children', async ({
  page,
  showBarcode,
}) => {
  await showBarcode(BARCODES.halalGummies);
  await page.goto('/');
  await pick(page, 'Faith');
  await tap(page, 'Continue');
  await pick(page, 'Halal');
  await tap(page, 'Continue', 'Scan a barcode');
  await expect(heading(page, 'Certified halal')).toBeVisible();
  await showBarcode(null);
  await tap(page, 'Continue');

  for (const [name, need] of Object.entries({
    Sam: 'Peanut',
    Lina: 'Gluten (celiac)',
  })) {
    await tap(page, 'Add a member');
    await field(page, 'Name').fill(name);
    await pick(page, need);
    await tap(page, 'Save');
    await expect(button(page, `Edit ${name}`)).toContainText('Alerts only');
  }
  await tap(page, 'Finish');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
  await expect(heading(page, 'Alerts only for Sam and Lina')).toBeVisible();

  await checkBarcode(page, BARCODES.peanutButter);
  await expect(page.getByRole('alert')).toContainText(/peanut.*Sam/i);
  await tap(page, 'Back');
  await checkBarcode(page, BARCODES.wheatCookies);
  await expect(page.getByRole('alert')).toContainText(/gluten.*Lina/i);
});

test('only what was picked is asked about, and Back keeps the answers', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Continue')).toBeDisabled();
  await pick(page, 'Pollen cross-reactions', 'Allergies');
  await tap(page, 'Continue');
  await pick(page, 'Sesame');
  await tap(page, 'Continue');
  await pick(page, 'Birch');
  await tap(page, 'Continue', 'Try a sample');
  await expect(page.getByText('Birch pollen note')).toBeVisible();

  await tap(page, 'Back', 'Back');
  await expect(choice(page, 'Birch')).toBeChecked();
  await tap(page, 'Back');
  await expect(choice(page, 'Sesame')).toBeChecked();
  await tap(page, 'Back');
  await pick(page, 'Pollen cross-reactions');
  await tap(page, 'Continue');
  await expect(choice(page, 'Sesame')).toBeChecked();
  await tap(page, 'Continue', 'Try a sample');
  await expect(heading(page, 'Likely OK')).toBeVisible();
  await expect
    .poll(() => storedMembers(page))
    .toMatchObject([{ allergens: ['sesame'], oas: [] }]);
});

test('going back to the sample keeps what was edited in the household step', async ({
  page,
}) => {
  await answerAsVegan(page);
  await tap(page, 'Try a sample', 'Continue', 'Edit Me');
  await field(page, 'Name').fill('Maya');
  await pick(page, 'Peanut');
  await tap(page, 'Save');
  await expect(button(page, 'Edit Maya')).toBeVisible();
  await tap(page, 'Back', 'Back', 'Try a sample', 'Continue');
  await expect(button(page, 'Edit Maya')).toContainText('Vegan, Peanut');
  expect(await storedMembers(page)).toHaveLength(1);
});

test('setup that was cut short goes on from the household', async ({
  page,
}) => {
  await answerAsVegan(page);
  await tap(page, 'Try a sample');
  await expect(heading(page, 'Concerns')).toBeVisible();
  await page.goto('/');
  await tap(page, 'Finish');
  await expect(heading(page, 'Checking for Me')).toBeVisible();
  expect(await storedMembers(page)).toHaveLength(1);
});

test('damaged settings neither overwrite nor duplicate the members', async ({
  page,
}) => {
  const members = [
    member({ allergens: ['peanut'] }),
    member({ name: 'Sam', isActive: false }),
  ];
  await givenStoredTexts(page, {
    'meercart:settings:current': '{"version":1,"data":{"anim',
    ...Object.fromEntries(
      members.map((data) => [
        `meercart:member:${data.id}`,
        JSON.stringify({ version: 1, data }),
      ]),
    ),
  });
  await page.goto('/onboarding');
  await expect(page.getByRole('alert')).toContainText('your settings');
  await tap(page, 'Finish');
  await expect(heading(page, 'Checking for Maya')).toBeVisible();
  expect(await storedMembers(page)).toEqual(members);
});

test('skipping the questions adds nobody, and Home says what is missing', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Skip', 'Finish', 'Choose what to check');
  await expect(heading(page, 'Nobody here yet')).toBeVisible();
});

test('a link into the middle of setup starts at its first question', async ({
  page,
}) => {
  for (const path of [
    '/onboarding/first-check',
    '/onboarding/nonsense',
    '/history',
  ]) {
    await page.goto(path);
    await expect(heading(page, 'What should we look out for?')).toBeVisible();
  }
});

test('a link to setup leads Home once it is done', async ({ page }) => {
  await givenPhone(page, { members: [member({ diet: 'vegan' })] });
  for (const path of ['/onboarding', '/onboarding/household']) {
    await page.goto(path);
    await expect(heading(page, 'Checking for Maya')).toBeVisible();
  }
});
