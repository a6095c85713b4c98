import type { Page } from '@playwright/test';
import { button } from './account-steps';
import { storedRecords } from './phone';

export function heading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** A checkbox, a radio button or a switch. */
export function choice(page: Page, name: string) {
  const named = { name, exact: true };
  return page
    .getByRole('checkbox', named)
    .or(page.getByRole('radio', named))
    .or(page.getByRole('switch', named));
}

export async function tap(page: Page, ...buttons: string[]) {
  for (const name of buttons) await button(page, name).click();
}

export async function pick(page: Page, ...choices: string[]) {
  for (const name of choices) await choice(page, name).click();
}

export async function storedMembers(page: Page) {
  const records = await storedRecords(page);
  return Object.keys(records)
    .filter((key) => key.startsWith('member:'))
    .sort()
    .map((key) => records[key]);
}

/** Records for `givenPhone`, with the page's clock set to noon on their day. */
export async function noChecksLeft(page: Page) {
  await page.clock.install({ time: '2027-03-10T12:00' });
  return { 'quota:current': { date: '2027-03-10', count: 5 } };
}
