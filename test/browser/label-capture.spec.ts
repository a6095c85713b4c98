import type { Page } from '@playwright/test';
import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import { checkLabel, labelBox, typeLabel } from './support/labels';
import { givenPhone, member } from './support/phone';
import { checkBarcode, goBack, typeBarcode } from './support/steps';

const verdict = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
const wholeLabel = (page: Page) =>
  page.getByRole('checkbox', { name: 'This is the whole label' });

test.beforeEach(async ({ page }) => {
  await givenPhone(page, { members: [member({ allergens: ['peanut'] })] });
  await page.goto('/');
});

test('a typed list clears an allergy only when the shopper says it is the whole label', async ({
  page,
}) => {
  await typeLabel(page, 'Oats, sugar, salt.');
  await expect(wholeLabel(page)).not.toBeChecked();
  await checkLabel(page);
  await expect(verdict(page, 'Insufficient Data')).toBeVisible();

  await page.getByRole('button', { name: 'Correct the label' }).click();
  await wholeLabel(page).click();
  await labelBox(page).fill('Oats, sugar, water, salt.');
  await expect(wholeLabel(page)).not.toBeChecked();
  await wholeLabel(page).click();
  await checkLabel(page);
  await expect(verdict(page, 'Likely OK')).toBeVisible();

  await page.getByRole('button', { name: 'Correct the label' }).click();
  await expect(wholeLabel(page)).not.toBeChecked();
});

test('an unread word is pointed out, and a tap selects it', async ({
  page,
}) => {
  await typeLabel(page, 'Oats, zqxv, salt.');
  await page.getByRole('button', { name: 'Correct “zqxv”' }).tap();
  await expect(labelBox(page)).toBeFocused();
  await page.keyboard.type('sugar');
  await expect(labelBox(page)).toHaveValue('Oats, sugar, salt.');
  await expect(page.getByText('We recognise all 3 ingredients')).toBeVisible();
});

test('a missing or over-long text is refused, and none of it is cut', async ({
  page,
}) => {
  const check = page.getByRole('button', { name: 'Check this label' });
  await typeLabel(page, ' \n');
  await check.click();
  await expect(page.getByRole('alert')).toHaveText(
    'Add the ingredient list first.',
  );

  const tooLong = 'sugar, '.repeat(3000);
  await labelBox(page).fill(tooLong);
  await expect(page.getByRole('alert')).toContainText(
    'This is 21,000 characters, and we can check 20,000.',
  );
  await check.click();
  await expect(labelBox(page)).toHaveValue(tooLong);
  await expect(page).toHaveURL(/\/capture/);
});

test('leaving with typed text asks first', async ({ page }) => {
  await typeLabel(page, 'Oats, sugar');
  await goBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(labelBox(page)).toHaveValue('Oats, sugar');

  await goBack(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});

test('a double tap checks a label once', async ({ page }) => {
  await typeLabel(page, 'Peanuts, salt.');
  await page
    .getByRole('button', { name: 'Check this label' })
    .evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  await expect(verdict(page, 'Concerns')).toBeVisible();
  await goBack(page);
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
});

test('a capture from Not found keeps its barcode, and the next scan finds it', async ({
  page,
  showBarcode,
}) => {
  await typeBarcode(page, BARCODES.notFound);
  await page.getByRole('button', { name: 'Photograph the label' }).click();
  await page.getByRole('button', { name: 'Type it in' }).click();
  await labelBox(page).fill('Peanuts, sugar.');
  await checkLabel(page, 'Market brittle');

  await showBarcode(BARCODES.notFound);
  await page.goto('/');
  await page.getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(
    page.getByRole('heading', { name: 'Market brittle' }),
  ).toBeVisible();
  await expect(verdict(page, 'Concerns')).toBeVisible();
});

test('a correction costs no check, and is kept on the next scan', async ({
  page,
}) => {
  await checkBarcode(page, BARCODES.noAllergenData);
  await page.getByRole('button', { name: 'Correct the label' }).click();
  await expect(labelBox(page)).not.toBeEmpty();
  await labelBox(page).fill('Rice, peanuts, salt.');
  await checkLabel(page);
  await expect(verdict(page, 'Concerns')).toBeVisible();
  await goBack(page);
  await expect(page.getByText('4 of 5 left today')).toBeVisible();

  await page.reload();
  await checkBarcode(page, BARCODES.noAllergenData);
  await expect(verdict(page, 'Concerns')).toBeVisible();
  await expect(page.getByText('Corrected by you')).toBeVisible();
});

test('an allergens-only capture gives no verdict', async ({ page }) => {
  await page.goto('/capture?allergensOnly=1');
  await page.getByRole('button', { name: 'Type it in' }).click();
  await labelBox(page).fill('Peanuts, salt.');
  await checkLabel(page);
  await expect(page.getByText('Allergens only', { exact: true })).toBeVisible();
  await expect(verdict(page, 'Concerns')).toBeHidden();
});
