import { BARCODES } from '../../dev/food-databases/barcodes';
import { expect, test } from './support/fixtures';
import {
  checkLabel,
  expectPhotoOnResult,
  keptPhotos,
  labelBox,
  labelPicture,
  photograph,
  photographLabel,
} from './support/labels';
import { givenPhone, member } from './support/phone';
import { checkBarcode, goBack } from './support/steps';

const OAT_BAR = [
  'Ingredients: oats, sugar, sunflower oil,',
  'whey powder, salt.',
  'Store in a cool, dry place.',
  'May contain peanuts.',
];

test.beforeEach(async ({ page }) => {
  await givenPhone(page, {
    members: [member({ diet: 'vegan', allergens: ['peanut'] })],
  });
  await page.goto('/');
});

test('a label picture is read to a verdict', async ({ page }) => {
  await photographLabel(page, OAT_BAR);
  await expect(labelBox(page)).toHaveValue(
    /whey powder, salt\.\s+May contain peanuts\.$/,
  );

  await page.getByRole('button', { name: 'See all that was read' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Store in a cool, dry place.',
  );
  await page.getByRole('button', { name: 'Close' }).click();

  await checkLabel(page, 'Oat bar');
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'Peanut can’t be ruled out',
  );
});

test('the two halves of a curved pack become one list', async ({ page }) => {
  await photographLabel(page, [
    'Ingredients: oats, sugar, sunfl',
    'raisins, cocoa butter, rice fl',
    'May contain pean',
  ]);
  await photograph(
    page,
    labelPicture([
      'ts, sugar, sunflower oil,',
      'oa butter, rice flour, salt.',
      'ontain peanuts.',
    ]),
  );
  await expect(labelBox(page)).toHaveValue(
    /oats, sugar, sunflower oil,\sraisins, cocoa butter, rice flour, salt\.\sMay contain peanuts\.$/,
  );
});

test('a second photo adds to the shopper’s edits', async ({ page }) => {
  await photographLabel(page, ['Ingredients: oats, sugar.']);
  await labelBox(page).fill('Ingredients: oats, brown sugar.');
  await photograph(page, labelPicture(['May contain peanuts.']));
  await expect(labelBox(page)).toHaveValue(
    'Ingredients: oats, brown sugar.\n\nMay contain peanuts.',
  );
});

test('after a failed reading, the list can be typed', async ({ page }) => {
  await photographLabel(page, []);
  await expect(page.getByText('We found no text.')).toBeVisible();
  await photograph(page, Buffer.from('not a picture'));
  await expect(page.getByText('We couldn’t read it.')).toBeVisible();

  await labelBox(page).fill('Oats, honey.');
  await checkLabel(page);
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
});

test('the photo survives a reload, and is never sent anywhere', async ({
  page,
  context,
  baseURL,
}) => {
  const sent: string[] = [];
  context.on('request', (request) => {
    const isOwnFile =
      request.method() === 'GET' && new URL(request.url()).origin === baseURL;
    if (!isOwnFile) sent.push(request.url());
  });
  await photographLabel(page, OAT_BAR);
  await checkLabel(page);
  await page.reload();
  await expectPhotoOnResult(page);
  expect(sent).toEqual([]);
});

test('an abandoned or replaced photo is not kept', async ({ page }) => {
  await photographLabel(page, OAT_BAR);
  await goBack(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await photographLabel(page, OAT_BAR);
  await checkLabel(page);
  const [first, ...others] = await keptPhotos(page);
  expect(others).toEqual([]);

  await page.getByRole('button', { name: 'Correct the label' }).click();
  await photograph(page, labelPicture(['Contains milk.']));
  await checkLabel(page);
  await expect.poll(() => keptPhotos(page)).toHaveLength(1);
  expect(await keptPhotos(page)).not.toContain(first);
  await expectPhotoOnResult(page);
});

test('a photo that cannot be kept is reported, and the check goes on', async ({
  page,
}) => {
  await photographLabel(page, OAT_BAR);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Check this label' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'The photo couldn’t be kept',
  );
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
});

test('a photo replaces a record’s text only when the shopper asks', async ({
  page,
}) => {
  await checkBarcode(page, BARCODES.noAllergenData);
  await page.getByRole('button', { name: 'Correct the label' }).click();
  const recordText = await labelBox(page).inputValue();
  await photograph(page, labelPicture(['Ingredients: rice, honey.']));
  expect(await labelBox(page).inputValue()).toContain(recordText);

  await page.getByRole('button', { name: 'Use only the photo’s text' }).click();
  await expect(labelBox(page)).toHaveValue('Ingredients: rice, honey.');
});
