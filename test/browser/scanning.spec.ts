import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import { givenPhone, member, storedRecords } from './support/phone';
import {
  editReplies,
  LOOKUPS,
  productRow,
  productRows,
  watchLookups,
} from './support/products';
import { checkBarcode, goBack, typeBarcode } from './support/steps';

const FAILURE = { name: 'Couldn’t reach the product service' };

test.beforeEach(async ({ page }) => {
  await givenPhone(page, {
    members: [member({ diet: 'vegan', allergens: ['sesame'] })],
  });
  await page.goto('/');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});

test('Acceptance 2: a vegan scans a product with milk, gets Concerns, and Why shows "milk – vegan"', async ({
  page,
  showBarcode,
}) => {
  const lookups = watchLookups(page);
  await showBarcode(BARCODES.milkChocolate);
  await page.getByRole('button', { name: 'Scan a barcode' }).click();

  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
  await page.getByRole('button', { name: 'Why this verdict' }).click();
  await expect(page.getByText('milk – vegan', { exact: true })).toBeVisible();
  expect(lookups).toHaveLength(1);
});

test('Acceptance 7: in airplane mode a new barcode ends in a network error with Retry, not "Not found"', async ({
  page,
  context,
}) => {
  const lookups = watchLookups(page);
  await context.setOffline(true);
  await typeBarcode(page, BARCODES.milkChocolate);

  await expect(page.getByText('Trying again (3 of 3)')).toBeVisible();
  await expect(page.getByRole('heading', FAILURE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('Not found')).toBeHidden();
  expect(lookups).toHaveLength(3);
});

test('a 404 that is not the function’s own is a failure, and Retry recovers', async ({
  page,
}) => {
  await page.route(LOOKUPS, (route) =>
    route.fulfill({ status: 404, body: '<h1>Sign in to the Wi-Fi</h1>' }),
  );
  await typeBarcode(page, BARCODES.milkChocolate);
  await expect(page.getByRole('heading', FAILURE)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Photograph the label' }),
  ).toBeVisible();

  await page.unroute(LOOKUPS);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
});

test('a cancelled lookup is abandoned and costs no check', async ({ page }) => {
  await page.route(LOOKUPS, () => {});
  const sent = page.waitForRequest(LOOKUPS);
  await typeBarcode(page, BARCODES.milkChocolate);
  const request = await sent;
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect
    .poll(() => request.failure()?.errorText)
    .toBe('net::ERR_ABORTED');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});

test('an unknown barcode is "Not found", and the label photo keeps it', async ({
  page,
}) => {
  await typeBarcode(page, BARCODES.notFound);
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();

  await page.getByRole('button', { name: 'Photograph the label' }).click();
  await expect(page).toHaveURL(`/capture?barcode=0${BARCODES.notFound}`);
  await goBack(page);
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});

test('a shop’s own barcode is never looked up, and offers the label photo', async ({
  page,
}) => {
  const lookups = watchLookups(page);
  await typeBarcode(page, '212345003992');
  await expect(page.getByText('This is a shop’s own barcode')).toBeVisible();
  await page.getByRole('button', { name: 'Photograph the label' }).click();
  await expect(page).toHaveURL('/capture');
  expect(lookups).toEqual([]);
});

test('a mistyped barcode gets its error beside the field', async ({ page }) => {
  await typeBarcode(page, '071234567890');
  await expect(page.getByRole('alert')).toContainText('aren’t a valid barcode');
  await expect(page.getByRole('textbox')).toHaveValue('071234567890');
});

test('one product is one record and one check, however its code is written', async ({
  page,
}) => {
  const code = BARCODES.milkChocolate;
  for (const written of [code, `00${code}`, code.replace(/(.{4})/g, '$1- ')]) {
    await checkBarcode(page, written);
    await goBack(page);
  }
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
  await expect(productRows(page)).toHaveCount(1);
  const keys = Object.keys(await storedRecords(page));
  expect(keys.filter((key) => key.startsWith('product:'))).toEqual([
    `product:0${code}`,
  ]);
});

test('a cached product opens offline from its barcode, with its age', async ({
  page,
  context,
}) => {
  await checkBarcode(page, BARCODES.milkChocolate);
  await page.goto('/');
  await expect(productRows(page)).toHaveCount(1);
  await context.setOffline(true);

  await checkBarcode(page, BARCODES.milkChocolate);
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
  await expect(
    page.getByText(/kept on your phone, looked up \w+/),
  ).toBeVisible();
});

test('a cached product is refreshed online, and a new warning shows', async ({
  page,
}) => {
  await checkBarcode(page, BARCODES.veganGlutenFreeCookies);
  await goBack(page);
  await editReplies(page, ({ products }) =>
    products[0]?.traceTags.push('sesame'),
  );

  await productRow(page, 'Ginger Snaps, Likely OK').click();
  await expect(page.getByText('Sesame can’t be ruled out')).toBeVisible();
  await goBack(page);
  await expect(
    productRow(page, 'Ginger Snaps, Insufficient Data'),
  ).toBeVisible();
});

test('with the camera denied, the Scanner says why it is needed and offers settings and Search', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await page.getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(page.getByText('Meercart needs the camera')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Search by name' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a link to a lookup of something else says that it is no barcode', async ({
  page,
}) => {
  await page.goto('/lookup/biscuits');
  await expect(page.getByText('That isn’t a barcode')).toBeVisible();
});
