import { expect, type Page } from '@playwright/test';

/** From Home, types a barcode and asks for it to be looked up. */
export async function typeBarcode(page: Page, code: string) {
  await page.getByRole('button', { name: 'Scan a barcode' }).click();
  await page.getByRole('button', { name: 'Type the barcode' }).click();
  await page.getByRole('textbox', { name: 'Barcode number' }).fill(code);
  await page.getByRole('button', { name: 'Look it up' }).click();
}

/** From Home to a barcode's Result. */
export async function checkBarcode(page: Page, code: string) {
  await typeBarcode(page, code);
  await expect(page).toHaveURL(/\/result\//);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Opens a row whose name goes on with a second line. */
export async function openRow(page: Page, title: string) {
  await page.getByRole('button', { name: `${title},` }).click();
}
