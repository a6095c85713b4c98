import { BARCODES } from '../../dev/food-databases/barcodes';
import { breakInitialOf, breakStorage } from './support/faults';
import { expect, test } from './support/fixtures';
import { heading, pick, storedMembers, tap } from './support/household-steps';
import { givenPhone, member } from './support/phone';
import { LOOKUPS, productRows } from './support/products';
import { checkBarcode } from './support/steps';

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
