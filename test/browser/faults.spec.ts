import { BARCODES } from '../../dev/food-databases/barcodes';
import { breakInitialOf, breakStorage } from './support/faults';
import { expect, test } from './support/fixtures';
import { heading, pick, storedMembers, tap } from './support/household-steps';
import { checkLabel, labelBox } from './support/labels';
import { givenPhone, member, storedRecords } from './support/phone';
import { LOOKUPS, productRows } from './support/products';
import { checkBarcode, openTab, typeBarcode } from './support/steps';

test.beforeEach(async ({ page }) => {
  await givenPhone(page, { members: [member({ allergens: ['egg'] })] });
  await page.goto('/');
});

test('on a full phone a new allergy counts at once, and is saved on return from freeing space', async ({
  page,
}) => {
  const unsaved = page.getByText('Your last changes aren’t saved');
  await tap(page, 'Household', 'Edit Maya');
  const mend = await page.evaluateHandle(breakStorage, 'setItem' as const);
  await pick(page, 'Milk');
  await tap(page, 'Save', 'Back');
  await checkBarcode(page, BARCODES.milkChocolate);
  await expect(heading(page, 'Concerns')).toBeVisible();
  await expect(unsaved).toBeVisible();

  await mend.evaluate((run) => run());
  await page.dispatchEvent('body', 'visibilitychange');
  await expect(unsaved).toBeHidden();
  expect(await storedMembers(page)).toMatchObject([
    { allergens: ['milk', 'egg'] },
  ]);
  await page.reload();
  await expect(heading(page, 'Concerns')).toBeVisible();
});

test('a lookup that can’t read the phone’s storage says so, and keeps the shopper’s correction', async ({
  page,
}) => {
  await checkBarcode(page, BARCODES.appleJuice);
  await page.getByRole('button', { name: 'Correct the label' }).click();
  await labelBox(page).fill('Apple juice, egg white.');
  await checkLabel(page);
  await page.goto('/');
  await expect(productRows(page)).toHaveCount(1);
  const before = await storedRecords(page);

  const mend = await page.evaluateHandle(breakStorage, 'getItem' as const);
  await typeBarcode(page, BARCODES.appleJuice);
  await expect(heading(page, 'Couldn’t open your data')).toBeVisible();
  await expect(page.getByText('product service')).toBeHidden();

  await mend.evaluate((run) => run());
  expect(await storedRecords(page)).toEqual(before);
  await tap(page, 'Retry');
  await expect(page.getByText('contains egg white')).toBeVisible();
});

test('a search that can’t read the phone’s storage says so, and Retry recovers', async ({
  page,
}) => {
  await openTab(page, 'Search');
  const mend = await page.evaluateHandle(breakStorage, 'getItem' as const);
  await page.getByRole('searchbox').fill('chips');
  await expect(heading(page, 'Couldn’t open your data')).toBeVisible();

  await mend.evaluate((run) => run());
  await tap(page, 'Retry');
  await expect(productRows(page).first()).toBeVisible();
});

test('a lookup whose reply is lost on the way asks again, and costs one check', async ({
  page,
}) => {
  await page.route(
    LOOKUPS,
    (route) => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );
  await checkBarcode(page, BARCODES.milkChocolate);
  await tap(page, 'Back');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
  await expect(productRows(page)).toHaveCount(1);
});

test('a screen that crashes leads back, or Home when a link opened it', async ({
  page,
}) => {
  await page.addInitScript(breakInitialOf, 'Maya');
  await page.goto('/household');
  await tap(page, 'Go to Home', 'Household');
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('Checking for Maya')).toBeVisible();
});
