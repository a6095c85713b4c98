import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import { heading, tap } from './support/household-steps';
import { givenPhone, member, storedRecords } from './support/phone';
import { LOOKUPS, watchLookups } from './support/products';
import { checkBarcode, typeBarcode } from './support/steps';

const LINK = `/lookup/${BARCODES.milkChocolate}`;
const OFFER = 'Check this product?';

test.beforeEach(({ page }) =>
  givenPhone(page, { members: [member({ allergens: ['milk'] })] }),
);

test('a link to a barcode sends, spends and stores nothing until a tap', async ({
  page,
}) => {
  const lookups = watchLookups(page);
  await page.goto(LINK);
  await expect(heading(page, OFFER)).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
  expect(lookups).toEqual([]);
  expect(Object.keys(await storedRecords(page)).sort()).toEqual([
    'member:maya',
    'settings:current',
  ]);

  await page.goto(LINK);
  await tap(page, 'Look it up');
  await expect(heading(page, 'Concerns')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
});

test('reloading a lookup asks before it goes on', async ({ page }) => {
  await page.goto('/');
  await page.route(LOOKUPS, () => {});
  await typeBarcode(page, BARCODES.milkChocolate);
  await expect(page.getByText('Looking up')).toBeVisible();

  await page.reload();
  await expect(heading(page, OFFER)).toBeVisible();
});

test('with no check left, a link leads through the paywall to the allergens', async ({
  page,
}) => {
  await page.goto('/');
  for (const code of [
    BARCODES.fitsEveryone,
    BARCODES.appleJuice,
    BARCODES.peanutButter,
    BARCODES.wheatCookies,
    BARCODES.halalGummies,
  ]) {
    await checkBarcode(page, code);
    await tap(page, 'Back');
  }

  await page.goto(LINK);
  await tap(page, 'Look it up', 'Check allergens only');
  await expect(page.getByText('Contains milk')).toBeVisible();
  await expect(page.getByText('This check has no overall')).toBeVisible();
});
