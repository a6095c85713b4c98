import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import { escapeText } from 'entities';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
);
const LINE_HEIGHT = 50;

export function labelPicture(lines: string[]): Buffer {
  const print = lines.map(
    (line, at) =>
      `<text x="40" y="${(at + 1.5) * LINE_HEIGHT}">${escapeText(line)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="${(lines.length + 2) * LINE_HEIGHT}" font-size="34">${print.join('')}</svg>`;
  const font = { fontFiles: [FONT_FILE], loadSystemFonts: false };
  return new Resvg(svg, { background: 'ivory', font }).render().asPng();
}

export function labelBox(page: Page) {
  return page.getByRole('textbox', {
    name: 'Ingredients and allergen warnings',
  });
}

/** On Label capture, takes a photo and waits until it has been read. */
export async function photograph(page: Page, picture: Buffer) {
  const photos = page.getByRole('button', { name: /^Enlarge photo/ });
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  const before = await photos.count();
  await (
    await chooser
  ).setFiles({ name: 'label.png', mimeType: 'image/png', buffer: picture });
  await expect(photos).toHaveCount(before + 1);
  await page.getByRole('button', { name: 'Check this label' }).waitFor();
}

export async function checkLabel(page: Page, name?: string) {
  if (name)
    await page.getByRole('textbox', { name: 'Product name' }).fill(name);
  await page.getByRole('button', { name: 'Check this label' }).click();
  await expect(page).toHaveURL(/\/result\//);
}

/** From Home to the text box, with a list typed in. */
export async function typeLabel(page: Page, text: string) {
  await page.getByRole('button', { name: 'Photograph label' }).click();
  await page.getByRole('button', { name: 'Type it in' }).click();
  await labelBox(page).fill(text);
}

/** From Home to the text box, with a picture of these lines read into it. */
export async function photographLabel(page: Page, lines: string[]) {
  await page.getByRole('button', { name: 'Photograph label' }).click();
  await photograph(page, labelPicture(lines));
}

export async function expectPhotoOnResult(page: Page) {
  const photo = page.getByRole('button', { name: 'Enlarge the photo' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 900);
}

/** The keys of the photos in the browser's MediaStore. */
export function keptPhotos(page: Page) {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const opening = indexedDB.open('label-photos');
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('photos');
        opening.onsuccess = () => {
          const keys = opening.result
            .transaction('photos')
            .objectStore('photos')
            .getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );
}
