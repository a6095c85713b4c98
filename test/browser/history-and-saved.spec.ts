import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import { givenPhone, member } from './support/phone';
import { pastChecks, productRow, productRows } from './support/products';
import { checkBarcode, goBack, openTab } from './support/steps';
import { dragFingers } from './support/touch';

const members = [member({ diet: 'vegan' })];

async function swipeAway(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await dragFingers(page, (share) => [
    { x: x + width * (0.9 - 0.7 * share), y: y + height / 2 },
  ]);
}

for (const tab of ['History', 'Saved']) {
  test(`${tab}: a swipe or a button removes a row, and Undo puts it back`, async ({
    page,
  }) => {
    await givenPhone(page, { members, records: pastChecks(3, { saved: 3 }) });
    await page.goto('/');
    await openTab(page, tab);

    await swipeAway(page, productRow(page, 'Oat Bar 2'));
    await expect(page.getByRole('status')).toContainText('Removed Oat Bar 2');
    await expect(productRows(page)).toHaveText([/Bar 3/, /Bar 1/]);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(productRows(page)).toHaveText([/Bar 3/, /Bar 2/, /Bar 1/]);

    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByRole('button', { name: 'Remove Oat Bar 3' }).click();
    await page.reload();
    await expect(productRows(page)).toHaveText([/Bar 2/, /Bar 1/]);
  });
}

test('a swipe with a mouse removes the row without opening it', async ({
  page,
}) => {
  await givenPhone(page, { members, records: pastChecks(1) });
  await page.goto('/history');
  const { y } = await productRow(page, 'Oat Bar 1').boundingBox();
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText('No checks yet')).toBeVisible();
  await expect(page).toHaveURL('/history');
});

test('a green row does not outlive a new allergy', async ({ page }) => {
  await givenPhone(page, { members, records: pastChecks(1, { saved: 1 }) });
  await page.goto('/');
  const tabs = ['History', 'Saved', 'Home'];
  for (const tab of tabs) {
    await openTab(page, tab);
    await expect(productRow(page, 'Oat Bar 1, Likely OK')).toBeVisible();
  }

  await page.getByRole('button', { name: 'Household', exact: true }).click();
  await page.getByRole('button', { name: 'Edit Maya' }).click();
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL('/household');
  await goBack(page);

  for (const tab of tabs) {
    await openTab(page, tab);
    await expect(productRow(page, 'Oat Bar 1, Concerns')).toBeVisible();
  }
});

test('a saved product opens offline from Saved and History, and costs no check', async ({
  page,
  context,
}) => {
  await givenPhone(page, { members, records: pastChecks(1) });
  await page.goto('/');
  await checkBarcode(page, BARCODES.wheatCookies);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.goto('/saved');
  await expect(productRows(page)).toHaveCount(1);
  await context.setOffline(true);

  await productRow(page, 'Chocolate Chip Cookies').click();
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
  await goBack(page);
  await openTab(page, 'History');
  await productRow(page, 'Oat Bar 1').click();
  await expect(page.getByRole('heading', { name: 'Likely OK' })).toBeVisible();
  await goBack(page);
  await openTab(page, 'Home');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
});

test('History shows ten rows without Premium, and all of them after a purchase', async ({
  page,
}) => {
  await givenPhone(page, { members, records: pastChecks(70) });
  await page.goto('/history');
  await expect(productRows(page)).toHaveCount(10);

  await page.getByRole('button', { name: 'See full history' }).click();
  await page.getByRole('button', { name: 'Purchase' }).click();
  await productRow(page, 'Oat Bar 60').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(productRow(page, 'Oat Bar 1')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(productRow(page, 'Oat Bar 55')).toHaveCount(0);
});

test('a row whose product is damaged says so, and its neighbours open', async ({
  page,
}) => {
  const records = { ...pastChecks(2), 'product:5000000000005': 'damaged' };
  await givenPhone(page, { members, records });
  await page.goto('/history');

  await expect(
    page.getByRole('button', { name: 'This product couldn’t be opened' }),
  ).toBeVisible();
  await productRow(page, 'Oat Bar 2').click();
  await expect(page.getByRole('heading', { name: 'Likely OK' })).toBeVisible();
});
