import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import { givenPhone, member } from './support/phone';
import {
  editReplies,
  LOOKUPS,
  productRow,
  productRows,
  watchLookups,
} from './support/products';
import { checkBarcode, goBack } from './support/steps';

const FAILURE = 'Couldn’t reach the product service';
const EMPTY = 'No alternatives found';

async function openResult(page, barcode, phone = {}) {
  const members = [member({ diet: 'vegan' })];
  await givenPhone(page, { members, premium: true, ...phone });
  await page.goto('/');
  await checkBarcode(page, barcode);
}

const openAlternatives = (page) =>
  page.getByRole('button', { name: 'Alternatives' }).click();

test('an alternatives search fails, recovers, and lists only products that pass', async ({
  page,
}) => {
  await openResult(page, BARCODES.wheatCookies);
  await page.route(LOOKUPS, (route) => route.abort());
  await openAlternatives(page);
  await expect(page.getByText(FAILURE)).toBeVisible();
  await expect(page.getByText(EMPTY)).toBeHidden();

  await page.unroute(LOOKUPS);
  const lookups = watchLookups(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(productRow(page, 'Ginger Snaps, Likely OK')).toBeVisible();
  await expect(
    productRows(page).filter({ hasNotText: 'Likely OK' }),
  ).toHaveCount(0);
  expect(lookups).toEqual([{ by: 'category', category: 'en:biscuits' }]);

  await productRow(page, 'Ginger Snaps').click();
  await expect(page.getByRole('heading', { name: 'Likely OK' })).toBeVisible();
  await goBack(page);
  await expect(
    page.getByText('Instead of Chocolate Chip Cookies'),
  ).toBeVisible();
});

test('no alternative is "none found" only when every database answered', async ({
  page,
}) => {
  const members = [member({ avoidList: ['flour', 'sugar', 'salt'] })];
  await openResult(page, BARCODES.wheatCookies, { members });
  await openAlternatives(page);
  await expect(page.getByText(EMPTY)).toBeVisible();

  await goBack(page);
  await editReplies(page, ({ failedSources }) => failedSources.push('open'));
  await openAlternatives(page);
  await expect(page.getByText(FAILURE)).toBeVisible();
});

test('a product with no category says so', async ({ page }) => {
  await openResult(page, BARCODES.noCategory);
  await openAlternatives(page);
  await expect(page.getByText('This product has no category')).toBeVisible();
});

test('a link opens no alternatives without Premium, and a purchase does', async ({
  page,
}) => {
  await openResult(page, BARCODES.wheatCookies, { premium: false });
  const lookups = watchLookups(page);
  await page.goto(`/alternatives/0${BARCODES.wheatCookies}`);
  await page.getByRole('button', { name: 'See Premium' }).click();
  expect(lookups).toEqual([]);

  await page.getByRole('button', { name: 'Purchase' }).click();
  await expect(productRow(page, 'Ginger Snaps')).toBeVisible();
});
