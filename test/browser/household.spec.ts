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
import { givenPhone, member } from './support/phone';
import { checkBarcode } from './support/steps';

const MAYA = member({ diet: 'vegan' });
const SAM = member({ name: 'Sam', isActive: false, allergens: ['peanut'] });
const additives = (count) =>
  Array.from({ length: count }, (_, at) => `additive ${at + 1}`);

/** Unlike `page.goBack`, this does not wait for a navigation that the app may hold. */
async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send(
    'Page.getNavigationHistory',
  );
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1].id,
  });
}

test('Acceptance 6: a free user activates a second profile, and the paywall appears', async ({
  page,
}) => {
  await givenPhone(page, { members: [MAYA, SAM] });
  await page.goto('/');
  await tap(page, 'Household');
  await pick(page, 'Check for Sam');
  await expect(heading(page, 'Meercart Premium')).toBeVisible();
  await expect(heading(page, 'Check for everyone at once')).toBeVisible();

  await tap(page, 'Back');
  await expect(choice(page, 'Check for Sam')).not.toBeChecked();
  expect(await storedMembers(page)).toEqual([MAYA, SAM]);
});

test('a free user switches which member is active, from the paywall or by the switches', async ({
  page,
}) => {
  await givenPhone(page, { members: [MAYA, SAM] });
  await page.goto('/household');
  await pick(page, 'Check for Sam');
  await tap(page, 'Check for Sam instead');
  await expect(choice(page, 'Check for Sam')).toBeChecked();
  await expect(choice(page, 'Check for Maya')).not.toBeChecked();

  await pick(page, 'Check for Sam', 'Check for Maya');
  await expect(choice(page, 'Check for Maya')).toBeChecked();
  await expect(choice(page, 'Check for Sam')).not.toBeChecked();
});

test('a member who is stored as active but not covered is shown as left out, until Premium is back', async ({
  page,
}) => {
  await givenPhone(page, { members: [MAYA, { ...SAM, isActive: true }] });
  await page.goto('/');
  await expect(heading(page, 'Checking for Maya')).toBeVisible();
  await tap(page, 'Household');
  await expect(choice(page, 'Check for Sam')).not.toBeChecked();
  await expect(button(page, 'Edit Sam')).toContainText(
    'Alerts only · in the verdict with Premium',
  );

  await page.goto('/paywall');
  await tap(page, 'Purchase', 'Continue');
  await expect(heading(page, 'Checking for Maya and Sam')).toBeVisible();
});

test('an inactive member’s allergen raises an alert above a green verdict, and on its row', async ({
  page,
}) => {
  await givenPhone(page, { members: [MAYA, SAM] });
  await page.goto('/');
  await checkBarcode(page, BARCODES.peanutButter);
  const alertThenVerdict = page
    .getByRole('alert')
    .or(heading(page, 'Likely OK'));
  await expect(alertThenVerdict).toHaveText([
    /Contains peanut.*Sam/,
    'Likely OK',
  ]);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  await tap(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Likely OK, with a household alert' }),
  ).toBeVisible();
});

test('a member is added with every kind of need, once however often Save is tapped', async ({
  page,
}) => {
  await givenPhone(page, {});
  await page.goto('/household');
  await tap(page, 'Add a member');
  await field(page, 'Name').fill('  عبد الرحمن ');
  await expect(choice(page, 'Only accept a certified mark')).toBeHidden();
  await pick(
    page,
    'Kosher',
    'Only accept a certified mark',
    'Pescatarian',
    'Lupin',
    'Egg',
  );
  await pick(page, 'Gluten (celiac)', 'Lactose', 'Ragweed', 'Strict');
  await expect(page.getByText('“Natural flavors” raise a doubt')).toBeVisible();
  await button(page, 'Save').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });

  await expect(page.getByRole('switch', { name: 'عبد الرحمن' })).toBeChecked();
  expect(await storedMembers(page)).toMatchObject([
    {
      name: 'عبد الرحمن',
      faith: ['kosher'],
      certifiedOnly: true,
      diet: 'pescatarian',
      allergens: ['egg', 'lupin'],
      glutenCeliac: true,
      lactose: true,
      oas: ['ragweed'],
      strictness: 'strict',
    },
  ]);
});

test('leaving asks first only when something has changed', async ({ page }) => {
  await givenPhone(page, { members: [MAYA] });
  await page.goto('/household');
  await tap(page, 'Edit Maya');
  await pick(page, 'Soy', 'Soy');
  await tap(page, 'Back', 'Edit Maya');

  await pick(page, 'Soy');
  await pressBrowserBack(page);
  await tap(page, 'Keep editing');
  await expect(choice(page, 'Soy')).toBeChecked();
  await tap(page, 'Back', 'Discard');
  await expect(heading(page, 'Household')).toBeVisible();
  expect(await storedMembers(page)).toEqual([MAYA]);
});

test('a member is removed only after a confirmation', async ({ page }) => {
  await givenPhone(page, { members: [MAYA, SAM] });
  await page.goto('/household');
  await tap(page, 'Edit Sam', 'Remove member', 'Cancel');
  expect(await storedMembers(page)).toHaveLength(2);
  await pick(page, 'Soy');
  await tap(page, 'Remove member', 'Remove');
  await expect(heading(page, 'Household')).toBeVisible();
  expect(await storedMembers(page)).toEqual([MAYA]);

  await page.goto('/household/sam');
  await expect(heading(page, 'This page isn’t here')).toBeVisible();
});

test('each limit is explained beside its field, and nothing typed is lost', async ({
  page,
}) => {
  await givenPhone(page, { members: [MAYA], premium: true });
  await page.goto('/household/maya');
  const error = page.getByRole('alert');
  await field(page, 'Name').fill('  ');
  await pick(page, 'Strict');
  await tap(page, 'Save');
  await expect(error).toHaveText('Enter a name.');
  await expect(error).toBeInViewport();
  await field(page, 'Name').fill('M'.repeat(61));
  await expect(error).toHaveText('Use 60 characters or fewer.');
  await field(page, 'Name').fill('Maya');

  const terms = field(page, 'Ingredients to avoid');
  await terms.fill('x'.repeat(81));
  await tap(page, 'Add to the avoid list');
  await expect(error).toContainText('is longer than 80 characters');
  await terms.fill(additives(501).join('\n'));
  await tap(page, 'Save');
  await expect(error).toContainText(
    '501 ingredients, and the list holds up to 500',
  );
  await expect(terms).toHaveValue(/additive 501$/);
  expect(await storedMembers(page)).toEqual([MAYA]);
});

test('the fiftieth member is the last', async ({ page }) => {
  const members = Array.from({ length: 49 }, (_, at) =>
    member({ name: `Cousin ${at}` }),
  );
  await givenPhone(page, { members });
  await page.goto('/household');
  await tap(page, 'Add a member');
  await field(page, 'Name').fill('Zoe');
  await tap(page, 'Save', 'Add a member');
  await expect(page.getByText('It can have up to 50 members.')).toBeVisible();
  expect(await storedMembers(page)).toHaveLength(50);
});

test('the avoid list opens after a purchase, takes a pasted list, and saves what is still typed', async ({
  page,
}) => {
  await givenPhone(page, { members: [MAYA] });
  await page.goto('/household/maya');
  await pick(page, 'Soy');
  await tap(page, 'Add ingredients to avoid, With Premium', 'Purchase');
  const terms = field(page, 'Ingredients to avoid');
  await expect(terms).toBeFocused();

  await terms.fill(`palm oil, aspartame\n${additives(198).join('\n')}`);
  await tap(page, 'Add to the avoid list', 'Remove aspartame');
  await tap(
    page,
    'Show more (187 left)',
    'Show more (87 left)',
    'Remove additive 198',
  );
  await terms.fill('kiwi');
  await tap(page, 'Save');
  await expect
    .poll(() => storedMembers(page))
    .toMatchObject([
      {
        allergens: ['soy'],
        avoidList: ['kiwi', 'palm oil', ...additives(197)],
      },
    ]);
});

test('without Premium an avoid list outlasts an edit, and still raises an alert', async ({
  page,
}) => {
  await givenPhone(page, { members: [{ ...MAYA, avoidList: ['peanuts'] }] });
  await page.goto('/household/maya');
  await expect(
    page.getByText('This list is kept and still raises alerts.'),
  ).toBeVisible();
  await pick(page, 'Vegetarian');
  await tap(page, 'Save');
  await checkBarcode(page, BARCODES.peanutButter);
  await expect(heading(page, 'Likely OK')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('peanuts');
});
