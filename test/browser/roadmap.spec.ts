import { button } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { givenPhone, storedRecords } from './support/phone';

const VOTES = /^(No votes yet|\d+ votes?)$/;

test.beforeEach(({ page }) => givenPhone(page, {}));

// Counts are shared, so each test has an item of its own.
async function votesFor(page, name) {
  const text = await page
    .getByRole('group', { name })
    .getByText(VOTES)
    .innerText();
  return parseInt(text) || 0;
}

test('a vote reaches other phones, and Clear all data buys no second one', async ({
  page,
  secondPhone,
}) => {
  await page.goto('/settings/roadmap');
  const before = await votesFor(page, 'Restaurant menus');
  await button(page, 'Vote for Restaurant menus').dblclick();
  await expect.poll(() => votesFor(page, 'Restaurant menus')).toBe(before + 1);

  await page.goto('/settings');
  await button(page, 'Clear all data').click();
  await button(page, 'Clear everything').click();
  await expect(page).toHaveURL(/onboarding/);
  await page.goto('/settings/roadmap');
  await expect(button(page, 'Voted for Restaurant menus')).toBeDisabled();

  await givenPhone(secondPhone, {});
  await secondPhone.goto('/settings/roadmap');
  expect(await votesFor(secondPhone, 'Restaurant menus')).toBe(before + 1);
});

test('a vote made offline is sent when the app next starts', async ({
  page,
}) => {
  const item = page.getByRole('group', { name: 'Scanning with no signal' });
  await page.route('**/voteOnRoadmap', (route) => route.abort());
  await page.goto('/settings/roadmap');
  await item.getByRole('button').click();
  await expect(item).toContainText('waiting to be sent');
  await expect(page.getByText(VOTES)).toHaveCount(0);

  await page.unroute('**/voteOnRoadmap');
  await page.goto('/');
  await expect
    .poll(async () => (await storedRecords(page))['roadmap:current'])
    .toMatchObject({ countedIds: ['offline_catalogue'] });
});
