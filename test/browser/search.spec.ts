import { expect, test } from './support/fixtures';
import { givenPhone, member } from './support/phone';
import {
  editReplies,
  LOOKUPS,
  productRow,
  productRows,
  watchLookups,
} from './support/products';
import { goBack, openTab } from './support/steps';

const VEGAN = { members: [member({ diet: 'vegan' })] };

async function submitSearch(page, words) {
  await page.getByRole('searchbox').fill(words);
  await page.getByRole('searchbox').press('Enter');
}

test('a search waits for two letters and a pause, and its rows come with verdicts in one request', async ({
  page,
}) => {
  await givenPhone(page, VEGAN);
  await page.clock.install();
  await page.goto('/search');
  const lookups = watchLookups(page);
  const field = page.getByRole('searchbox');

  await field.fill('c');
  await page.clock.pauseAt(Date.now() + 60_000);
  await field.pressSequentially('ookies');
  await page.clock.runFor(299);
  await expect(page.getByText('Find a product by name')).toBeVisible();
  await page.clock.resume();

  await expect(
    productRow(page, 'Chocolate Chip Cookies, Concerns'),
  ).toContainText('Hearth & Hob');
  expect(lookups).toEqual([
    { by: 'words', words: 'cookies', submitted: false },
  ]);

  await productRow(page, 'Chocolate Chip Cookies').click();
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeVisible();
  await goBack(page);
  await openTab(page, 'Home');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
});

test('a late reply never replaces a newer one', async ({ page }) => {
  await givenPhone(page, VEGAN);
  await page.goto('/search');
  const held = [];
  await page.route(
    LOOKUPS,
    async (route) => {
      const response = await route.fetch();
      held.push(() => route.fulfill({ response }));
    },
    { times: 1 },
  );
  await page.getByRole('searchbox').fill('soup');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);

  await page.getByRole('searchbox').fill('ginger snaps');
  await expect(productRow(page, 'Ginger Snaps')).toBeVisible();
  await held[0]();
  await openTab(page, 'Home');
  await openTab(page, 'Search');
  await expect(productRows(page)).toHaveText([/Ginger Snaps/i]);
});

test('empty, failed and partly failed searches each say so', async ({
  page,
}) => {
  await givenPhone(page, VEGAN);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No quick matches')).toBeVisible();
  await page.getByRole('button', { name: 'Search more products' }).click();
  await expect(page.getByText('No products match')).toBeVisible();

  await page.route(LOOKUPS, (route) => route.abort());
  await submitSearch(page, 'shortbread');
  await expect(
    page.getByText('Couldn’t reach the product service'),
  ).toBeVisible();

  await editReplies(page, ({ failedSources }) => failedSources.push('usda'));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Some products may be missing')).toBeVisible();
  await expect(productRow(page, 'All Butter Shortbread')).toBeVisible();
});

test('a partial hit is never green for an allergy, and is looked up again when opened', async ({
  page,
}) => {
  await givenPhone(page, { members: [member({ allergens: ['peanut'] })] });
  await page.goto('/search');
  await editReplies(page, ({ products }) => {
    for (const product of products) product.isPartial = true;
  });
  await page.getByRole('searchbox').fill('ginger snaps');
  const row = productRow(page, 'Ginger Snaps, Insufficient Data');
  await expect(row).toBeVisible();

  await page.unroute(LOOKUPS);
  await row.click();
  await expect(page.getByRole('heading', { name: 'Likely OK' })).toBeVisible();
  await goBack(page);
  await expect(productRow(page, 'Ginger Snaps, Likely OK')).toBeVisible();
});

test('with no check left a search row opens the paywall, and allergens only stays out of History', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T12:00' });
  await givenPhone(page, {
    members: [member({ allergens: ['milk'] })],
    records: { 'quota:current': { date: '2027-03-10', count: 5 } },
  });
  await page.goto('/search');
  await submitSearch(page, 'shortbread');
  await productRow(page, 'All Butter Shortbread').click();

  await page.getByRole('button', { name: 'Check allergens only' }).click();
  await expect(page.getByText('Contains milk')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Concerns' })).toBeHidden();
  await goBack(page);
  await openTab(page, 'History');
  await expect(page.getByText('No checks yet')).toBeVisible();
});
