import { authUrl, PROJECT_ID } from '../../dev/addresses';
import { BARCODES } from '../../dev/food-databases/barcodes';
import {
  button,
  expectSynced,
  field,
  newLogin,
  submitLogin,
} from './support/account-steps';
import { expect, test } from './support/fixtures';
import { givenPhone, member, storedRecords } from './support/phone';
import { checkBarcode } from './support/steps';

const MAYA = member({ allergens: ['peanut'] });
const FIREBASE = `${authUrl()}/**`;

test.beforeEach(({ page }) => givenPhone(page, { members: [MAYA] }));

async function createAccount(page) {
  const login = newLogin();
  await submitLogin(page, 'Create account', login);
  await expectSynced(page);
  return login;
}

async function expectSignedOutWithMaya(page) {
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: /^Sign in,/ })).toBeVisible();
  expect((await storedRecords(page))['member:maya']).toEqual(MAYA);
}

test('a form’s errors stand beside their fields', async ({ page }) => {
  await submitLogin(page, 'Create account', {
    email: 'maya@',
    password: 'short',
  });
  await expect(page.getByRole('alert')).toHaveText([
    /Enter an email address/,
    'Use at least 8 characters.',
  ]);
});

test('a refused or unreachable sign-in says so, and leaves the phone as it was', async ({
  page,
}) => {
  await submitLogin(page, 'Sign in', newLogin());
  await expect(page.getByRole('alert')).toContainText('don’t match an account');

  await page.route(FIREBASE, (route) => route.abort());
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach');
  await expectSignedOutWithMaya(page);
});

test('a slow sign-in gives up, and stays signed out when the answer comes after all', async ({
  page,
}) => {
  const held = [];
  await page.route(FIREBASE, (route) => held.push(route), { times: 1 });
  await submitLogin(page, 'Create account', newLogin());
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach');

  const answered = page.waitForResponse(/accounts:lookup/);
  await held[0].continue();
  await (await answered).finished();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('authUser');
  await expectSignedOutWithMaya(page);
});

test('the session outlasts a restart, and a check does not wait for Firebase', async ({
  page,
}) => {
  const { email } = await createAccount(page);
  await page.route(FIREBASE, () => {});

  await page.goto('/');
  await checkBarcode(page, BARCODES.peanutButter);
  await expect(page.getByText(/Not for Maya/)).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('a forgotten password is reset by an emailed link', async ({
  page,
  request,
}) => {
  const { email } = await createAccount(page);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await button(page, 'Sign in').click();
  await button(page, 'Forgot password?').click();
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await button(page, 'Send reset link').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  const outbox = await request.get(
    `${authUrl()}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobLink } = (await outbox.json()).oobCodes.find(
    (mail) => mail.email === email,
  );
  await request.get(`${oobLink}&newPassword=another-password`);

  await button(page, 'Back to sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('another-password');
  await field(page, 'Password').press('Enter');
  await expectSynced(page);
});

test('deleting the account takes its password, and signs every phone out with its data', async ({
  page,
  secondPhone,
}) => {
  const login = await createAccount(page);
  await givenPhone(secondPhone, {});
  await submitLogin(secondPhone, 'Sign in', login);
  await expectSynced(secondPhone);

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('not the password');
  await button(page, 'Delete account for good').click();
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await field(page, 'Password').fill(login.password);
  await button(page, 'Delete account for good').dblclick();
  await expect(page.getByText('Account deleted')).toBeVisible();
  await expectSignedOutWithMaya(page);

  await expectSignedOutWithMaya(secondPhone);
  await expect(secondPhone.getByText('You were signed out')).toBeVisible();
  await submitLogin(secondPhone, 'Sign in', login);
  await expect(secondPhone.getByRole('alert')).toContainText('don’t match');
});
