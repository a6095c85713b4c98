import type { Page } from '@playwright/test';
import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import {
  checkLabel,
  expectPhotoOnResult,
  keptPhotos,
  photographLabel,
  typeLabel,
} from './support/labels';
import { givenPhone, member, storedRecords } from './support/phone';
import { productRows } from './support/products';
import { checkBarcode, goBack, openTab } from './support/steps';

const NAME = 'Market flapjack';
const LIST = 'Ingredients: oats, sunflower oil, salt.';

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name });

async function attach(page: Page, code: string) {
  await page.getByRole('button', { name: 'Attach barcode' }).click();
  await page.getByRole('textbox', { name: 'Barcode number' }).fill(code);
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
}

async function saveLabel(page: Page) {
  await photographLabel(page, [LIST]);
  await checkLabel(page, NAME);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** Checks the milk chocolate, then attaches its barcode to a saved label. */
async function causeClash(page: Page) {
  await checkBarcode(page, BARCODES.milkChocolate);
  await goBack(page);
  await saveLabel(page);
  await attach(page, BARCODES.milkChocolate);
}

test.beforeEach(async ({ page }) => {
  await givenPhone(page, { members: [member({ diet: 'vegan' })] });
  await page.goto('/');
});

test('Acceptance 8: attaching a barcode keeps the name, photo, saved status and history', async ({
  page,
}) => {
  await saveLabel(page);
  const result = page.url();
  await attach(page, BARCODES.notFound);
  await expect(page).toHaveURL(result);
  await expect(page.getByText(BARCODES.notFound)).toBeVisible();

  for (const tab of ['/history', '/saved']) {
    await page.goto(tab);
    await expect(productRows(page)).toContainText([NAME]);
  }
  await openTab(page, 'Home');
  await checkBarcode(page, BARCODES.notFound);
  await expect(page).toHaveURL(result);
  await expect(heading(page, NAME)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Remove from Saved' }),
  ).toBeVisible();
  await expectPhotoOnResult(page);
});

test('Acceptance 9: a wrong check digit gets an inline error, and nothing is saved', async ({
  page,
}) => {
  await typeLabel(page, LIST);
  await checkLabel(page, NAME);
  const before = await storedRecords(page);
  await attach(page, '071234567890');
  await expect(page.getByRole('alert')).toContainText(
    'These digits aren’t a valid barcode',
  );
  expect(await storedRecords(page)).toEqual(before);
});

test('a shop’s own code is refused, with the reason', async ({ page }) => {
  await typeLabel(page, LIST);
  await checkLabel(page, NAME);
  const before = await storedRecords(page);
  await attach(page, '212345003992');
  await expect(page.getByRole('alert')).toContainText(
    'something different in every shop',
  );
  expect(await storedRecords(page)).toEqual(before);
});

test('a scanned barcode is shown before it is attached', async ({
  page,
  showBarcode,
}) => {
  await showBarcode(BARCODES.notFound);
  await typeLabel(page, LIST);
  await checkLabel(page, NAME);
  await page.getByRole('button', { name: 'Attach barcode' }).click();
  await page.getByRole('button', { name: 'Scan the barcode' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Barcode number' }),
  ).toHaveValue(new RegExp(BARCODES.notFound));
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  await expect(heading(page, NAME)).toBeVisible();
  await expect(page.getByText(BARCODES.notFound)).toBeVisible();
});

for (const { choice, verdict, photos } of [
  { choice: 'This label', verdict: 'Likely OK', photos: 1 },
  { choice: 'Open Food Facts', verdict: 'Concerns', photos: 0 },
]) {
  test(`in a clash, keeping “${choice}” gives it the barcode, history and saved status`, async ({
    page,
  }) => {
    await causeClash(page);
    const keep = page.getByRole('button', { name: 'Keep this one' });
    const card = page.getByRole('radio', { name: choice });
    await expect(keep).toBeDisabled();
    await expect(card).toContainText(verdict);
    await card.click();
    await keep.click();
    await expect(heading(page, verdict)).toBeVisible();
    expect(await keptPhotos(page)).toHaveLength(photos);

    await goBack(page);
    await expect(productRows(page)).toContainText([verdict, verdict]);
    await page.reload();
    await checkBarcode(page, BARCODES.milkChocolate);
    await expect(heading(page, verdict)).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Remove from Saved' }),
    ).toBeVisible();
  });
}
