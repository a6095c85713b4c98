import {
  button,
  expectSynced,
  field,
  newLogin,
  returnToApp,
  submitLogin,
  syncing,
} from './support/account-steps';
import { expect, test } from './support/fixtures';
import { givenPhone, member } from './support/phone';
import { checkBarcode } from './support/steps';

const SESAME_SPREAD = '899990008055';
const HOUSEHOLD = [
  member({ allergens: ['peanut'] }),
  member({ name: 'Sam', diet: 'vegan' }),
];

const memberRows = (page) => page.getByRole('button', { name: /^Edit / });
const loseSignal = (page) =>
  page.route('**/syncProfiles', (route) => route.abort());
const regainSignal = (page) => page.unroute('**/syncProfiles');

async function createAccountWithHousehold(page) {
  const login = newLogin();
  await givenPhone(page, { members: HOUSEHOLD });
  await submitLogin(page, 'Create account', login);
  await expectSynced(page);
  return login;
}

async function givenTwoPhonesOnHousehold(first, second) {
  const login = await createAccountWithHousehold(first);
  await givenPhone(second, {});
  await submitLogin(second, 'Sign in', login);
  await expectSynced(second);
  for (const page of [first, second]) {
    await syncing(page, 'Maya', () => page.goto('/household'));
  }
}

async function rename(page, from, to) {
  await button(page, `Edit ${from}`).click();
  await field(page, 'Name').fill(to);
  await button(page, 'Save').click();
  await expect(button(page, `Edit ${to}`)).toBeVisible();
}

async function remove(page, name) {
  await button(page, `Edit ${name}`).click();
  await button(page, 'Remove member').click();
  await syncing(page, '"removed"', () => button(page, 'Remove').click());
}

test('a profile arrives on a second phone, and a newer local edit survives', async ({
  page,
  secondPhone,
}) => {
  await givenTwoPhonesOnHousehold(page, secondPhone);
  await expect(memberRows(secondPhone)).toHaveText([
    /Maya.*Peanut/,
    /Sam.*Vegan/,
  ]);

  await loseSignal(secondPhone);
  await syncing(page, 'Older', () => rename(page, 'Sam', 'Older'));
  await rename(secondPhone, 'Sam', 'Newer');
  await regainSignal(secondPhone);

  for (const phone of [secondPhone, page]) {
    await returnToApp(phone);
    await expect(memberRows(phone)).toHaveText([/Maya/, /Newer/]);
  }
});

test('a deleted member stays deleted, once a phone that screens for them agrees', async ({
  page,
  secondPhone,
}) => {
  await givenTwoPhonesOnHousehold(page, secondPhone);

  await remove(page, 'Sam');
  await returnToApp(secondPhone);
  await expect(memberRows(secondPhone)).toHaveText([/Maya/]);

  await remove(page, 'Maya');
  await returnToApp(secondPhone);
  await expect(secondPhone.getByText('Keep checking for Maya?')).toBeVisible();
  await button(secondPhone, 'Remove member').click();

  for (const phone of [secondPhone, page]) {
    await syncing(phone, 'profiles', () => phone.reload());
    await expect(phone.getByText('Nobody here yet')).toBeVisible();
  }
});

test('when a stale phone renames the child, the phone that added sesame keeps screening and asks', async ({
  page,
  secondPhone,
}) => {
  await givenTwoPhonesOnHousehold(page, secondPhone);

  await button(page, 'Edit Maya').click();
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await syncing(page, 'sesame', () => button(page, 'Save').click());
  await syncing(secondPhone, 'Mimi', () => rename(secondPhone, 'Maya', 'Mimi'));

  const question = page.getByText('Keep checking Mimi for sesame?');
  await returnToApp(page);
  await expect(question).toBeVisible();

  await page.goto('/');
  await button(page, 'Decide later').click();
  await checkBarcode(page, SESAME_SPREAD);
  await expect(page.getByText(/Not for Mimi.*sesame/i)).toBeVisible();

  await syncing(page, 'Mimi', () => page.reload());
  await syncing(page, 'sesame', () => button(page, 'Keep checking').click());
  await expect(question).toBeHidden();
  await returnToApp(secondPhone);
  await expect(button(secondPhone, 'Edit Mimi')).toContainText('Sesame');
});

test('a second phone fresh from onboarding adds its new members and no duplicate', async ({
  page,
  secondPhone,
}) => {
  const login = await createAccountWithHousehold(page);
  await givenPhone(secondPhone, {
    members: [
      member({ id: 'again', allergens: ['peanut'] }),
      member({ name: 'Zoe', allergens: ['egg'] }),
    ],
  });
  await submitLogin(secondPhone, 'Sign in', login);

  await expect(
    secondPhone.getByRole('switch', { name: 'Maya' }),
  ).not.toBeChecked();
  await button(secondPhone, 'Add 1 member').click();
  await expectSynced(secondPhone);

  for (const phone of [secondPhone, page]) {
    await phone.goto('/household');
    await expect(memberRows(phone)).toHaveText([/Maya/, /Sam/, /Zoe/]);
  }
});

test('a different account is asked about first, and leaving members out names what is lost', async ({
  page,
}) => {
  await createAccountWithHousehold(page);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));

  await submitLogin(page, 'Create account', newLogin());
  await page.getByRole('switch', { name: 'Maya' }).click();
  await button(page, 'Add 1 member').click();
  await expect(page.getByRole('dialog')).toContainText('Maya: Peanut');
  await button(page, 'Cancel').click();
  await button(page, 'Cancel and sign out').click();

  await page.goto('/household');
  await expect(memberRows(page)).toHaveText([/Maya.*Peanut/, /Sam/]);
  expect(sent.join()).not.toContain('Maya');
});

test('Settings shows a failed sync, and Retry mends it', async ({ page }) => {
  await createAccountWithHousehold(page);
  await loseSignal(page);
  await page.goto('/settings');
  await expect(page.getByRole('alert')).toContainText('Couldn’t sync');

  await regainSignal(page);
  await syncing(page, 'Maya', () => button(page, 'Retry').click());
  await expectSynced(page);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Clear all data signs out and leaves the account’s copy alone', async ({
  page,
  secondPhone,
}) => {
  const login = await createAccountWithHousehold(page);
  await page.goto('/settings');
  await button(page, 'Clear all data').click();
  await button(page, 'Clear everything').click();
  await expect(page).toHaveURL(/onboarding/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    login.email,
  );

  await givenPhone(secondPhone, {});
  await submitLogin(secondPhone, 'Sign in', login);
  await expectSynced(secondPhone);
  await secondPhone.goto('/household');
  await expect(memberRows(secondPhone)).toHaveText([/Maya/, /Sam/]);
});
