import type { Profile } from '@meercart/shared';
import { profile } from '@meercart/shared/testing';
import type { Page } from '@playwright/test';

export function member(needs: Partial<Profile> = {}): Profile {
  const name = needs.name ?? 'Maya';
  return profile({ id: name.toLowerCase(), ...needs });
}

interface PhoneState {
  /** The app orders members by id, which is the name in lower case unless given. */
  members?: Profile[];
  premium?: boolean;
  settings?: Record<string, unknown>;
  /** Any other records, by `subject:id`. */
  records?: Record<string, unknown>;
}

/** Starts the app as on a phone that has been through onboarding. Call it before the first page load. */
export function givenPhone(
  page: Page,
  { members = [], premium = false, settings, records }: PhoneState,
) {
  const all = {
    'settings:current': {
      animations: true,
      onboarded: true,
      votedRoadmapIds: [],
      ...settings,
    },
    ...Object.fromEntries(members.map((one) => [`member:${one.id}`, one])),
    ...(premium && { 'entitlement:current': PREMIUM }),
    ...records,
  };
  return givenStoredTexts(page, {
    ...Object.fromEntries(
      Object.entries(all).map(([key, data]) => [
        `meercart:${key}`,
        JSON.stringify({ version: 1, data }),
      ]),
    ),
    ...(premium && { 'dev-store:entitlement': JSON.stringify(PREMIUM) }),
  });
}

const PREMIUM = { premium: true, checkedAt: '2027-01-01T00:00:00.000Z' };

/** Fills the phone's storage once, so that a reload keeps what the app has made of it. */
export async function givenStoredTexts(
  page: Page,
  texts: Record<string, string>,
) {
  await page.addInitScript((entries) => {
    if (sessionStorage.getItem('filled')) return;
    sessionStorage.setItem('filled', 'yes');
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, Object.entries(texts));
}

/** The app's records, by `subject:id`. */
export async function storedRecords(page: Page) {
  const entries = await page.evaluate(() =>
    Object.entries<string>(localStorage),
  );
  return Object.fromEntries(
    entries
      .filter(([key]) => /^meercart:(?!damaged|dismissed)/.test(key))
      .map(([key, text]) => [
        key.replace('meercart:', ''),
        JSON.parse(text).data,
      ]),
  );
}
