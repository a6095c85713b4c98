import type { Page } from '@playwright/test';
import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import { givenPhone, member } from './support/phone';
import { checkBarcode, goBack, openTab } from './support/steps';
import { dragFingers } from './support/touch';

async function resultFor(
  page: Page,
  needs: Parameters<typeof member>[0],
  barcode: string,
) {
  await givenPhone(page, { members: [member(needs)] });
  await page.goto('/');
  await checkBarcode(page, barcode);
  return { banner: page.getByRole('status'), warning: page.getByRole('alert') };
}

test('Acceptance 3: a product with no allergen data warns a peanut allergy and gets no pass', async ({
  page,
}) => {
  const { banner, warning } = await resultFor(
    page,
    { allergens: ['peanut'] },
    BARCODES.noAllergenData,
  );

  await expect(warning).toContainText('Peanut can’t be ruled out');
  await expect(warning).toContainText('no allergen information');
  await expect(warning).toHaveCSS('background-color', 'rgb(193, 18, 31)');
  await expect(banner).toContainText('Insufficient Data');
});

test('Acceptance 4: natural flavors pass at Moderate and are a doubt at Strict', async ({
  page,
}) => {
  const { banner } = await resultFor(
    page,
    { diet: 'vegan' },
    BARCODES.naturalFlavorsOnly,
  );
  await expect(banner).toContainText('Likely OK');

  await goBack(page);
  await page.getByRole('button', { name: 'Household' }).click();
  await page.getByRole('button', { name: 'Edit Maya' }).click();
  await page.getByRole('radio', { name: 'Strict' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(/household$/);
  await goBack(page);
  await openTab(page, 'History');
  await page.getByRole('button', { name: /Insufficient Data/ }).click();

  await expect(banner).toContainText('Insufficient Data');
  await expect(banner).toContainText('natural flavor');
});

test('Acceptance 10: an apple product gets a birch note, and keeps its verdict', async ({
  page,
}) => {
  const { banner, warning } = await resultFor(
    page,
    { diet: 'vegan', oas: ['birch'] },
    BARCODES.appleJuice,
  );

  await expect(page.getByRole('note')).toContainText(
    /Birch pollen note.*Apple.*allergist/,
  );
  await expect(banner).toContainText('Likely OK');
  await expect(warning).toHaveCount(0);
});

test('checking the pack lifts the warning, and stays after a restart', async ({
  page,
}) => {
  const { banner, warning } = await resultFor(
    page,
    { allergens: ['peanut'] },
    BARCODES.noAllergenData,
  );

  await page.getByRole('button', { name: 'Check the pack' }).click();
  await expect(page.getByRole('dialog')).toContainText('POTATOES');
  await page.getByRole('button', { name: 'The pack says the same' }).click();
  await expect(banner).toContainText('Likely OK');

  await page.reload();
  await expect(page.getByText('Not listed')).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('unread words cannot be confirmed away, only corrected', async ({
  page,
}) => {
  await resultFor(page, { allergens: ['peanut'] }, BARCODES.unreadWords);

  await page.getByRole('button', { name: 'Check the pack' }).click();
  await expect(page.getByRole('dialog')).not.toContainText(
    'The pack says the same',
  );
  await page.getByRole('button', { name: 'Correct or photograph it' }).click();

  await expect(page).toHaveURL(/\/capture\?productId=/);
});

test('a certified product names its mark and its source', async ({ page }) => {
  const { banner } = await resultFor(
    page,
    { faith: ['kosher'] },
    BARCODES.kosherDarkChocolate,
  );
  await expect(banner).toContainText(
    /Certified kosher.*By .+, according to Open Food Facts/,
  );
});

test('a member who has chosen nothing gets no pass, and is led to the editor', async ({
  page,
}) => {
  const { banner } = await resultFor(page, {}, BARCODES.fitsEveryone);
  await expect(banner).toContainText('Insufficient Data');

  await page.getByRole('button', { name: 'Choose what to check' }).click();
  await page.getByRole('radio', { name: 'Vegan' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(banner).toContainText('Likely OK');
});

test('the Why sheet is dismissed by a swipe', async ({ page }) => {
  await resultFor(page, { diet: 'vegan' }, BARCODES.milkChocolate);
  await page.getByRole('button', { name: 'Why this verdict' }).click();
  const handle = page.getByTestId('sheet-handle');
  await handle.hover();
  const { y } = await handle.evaluate((node) => node.getBoundingClientRect());

  await dragFingers(page, (share) => [
    { x: 195, y: y + 10 + (820 - y) * share },
  ]);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the product photo zooms with a pinch, and with buttons', async ({
  page,
}) => {
  await resultFor(page, { diet: 'vegan' }, BARCODES.milkChocolate);
  await page.getByRole('button', { name: 'Enlarge the photo' }).click();
  const photo = page.getByTestId('zoomed-photo');
  const width = async () => (await photo.boundingBox())?.width;

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(width).toBe(780);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(width).toBe(390);

  await dragFingers(page, (share) => [
    { x: 165 - 140 * share, y: 420 },
    { x: 225 + 140 * share, y: 420 },
  ]);
  await expect.poll(width).toBeGreaterThan(780);
});
