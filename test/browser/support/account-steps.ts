import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

interface Login {
  email: string;
  password: string;
}

export function newLogin(): Login {
  return {
    email: `${randomUUID().slice(0, 13)}@example.com`,
    password: 'a long password',
  };
}

export function button(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function submitLogin(
  page: Page,
  action: 'Sign in' | 'Create account',
  { email, password }: Login,
) {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Sign in,/ }).click();
  await button(page, action).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

export async function expectSynced(page: Page) {
  await expect(
    page.getByText(/^Last sync/).filter({ visible: true }),
  ).toBeVisible();
}

/** Runs the steps, and waits for the server to answer the sync that carries `change`. */
export async function syncing(
  page: Page,
  change: string,
  steps: () => Promise<unknown>,
) {
  const answered = page.waitForResponse(
    (response) =>
      response.url().endsWith('/syncProfiles') &&
      response.ok() &&
      Boolean(response.request().postData()?.includes(change)),
  );
  await steps();
  await answered;
}

export function returnToApp(page: Page) {
  return syncing(page, 'profiles', () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  );
}
