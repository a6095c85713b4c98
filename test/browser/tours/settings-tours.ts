import { field, newLogin } from '../support/account-steps';
import { breakInitialOf, breakStorage } from '../support/faults';
import { pick, tap } from '../support/household-steps';
import { givenPhone, member } from '../support/phone';
import { openRow } from '../support/steps';
import {
  ARABIC_NAME,
  crowdedHistory,
  LARGE_HOUSEHOLD,
  LONG_NAME,
} from './crowded-phone';
import type { Tour } from './tour';

const members = LARGE_HOUSEHOLD.slice(0, 4);

export const settings: Tour = async (page, look) => {
  const held = member({ name: LONG_NAME, allergens: ['sesame'] });
  await givenPhone(page, {
    members,
    premium: true,
    settings: { defaultStrictness: 'strict' },
    records: { [`member:${held.id}`]: { ...held, allergens: [], held } },
  });
  await page.goto('/settings');
  await look('Decide later');
  await tap(page, 'Decide later');
  await look('Use it for everyone');
  await page.route('**/voteOnRoadmap', (route) => route.fulfill());
  for (const [row, words] of Object.entries({
    'Meercart Premium': 'You have Premium',
    Experimental: 'The meerkat’s reactions',
    Roadmap: 'Couldn’t update the votes',
    About: 'Data sources and licences',
  })) {
    await openRow(page, row);
    await look(words);
    await tap(page, 'Back');
  }
  await tap(page, 'Clear all data');
  await look('Clear all data?');
};

export const account: Tour = async (page, look) => {
  const link = { uid: 'earlier', syncedIds: [], syncedAt: null };
  const { email, password } = newLogin();
  await givenPhone(page, {
    members,
    records: { 'account:current': { user: null, hasExpired: true, link } },
  });
  await page.goto('/settings/account');
  await look('You were signed out');
  await tap(page, 'Sign in', 'Forgot password?');
  await look('We’ll email you');
  await field(page, 'Email').fill(email);
  await tap(page, 'Send reset link');
  await look('Check your email');
  await tap(page, 'Back to sign in', 'Sign in');
  await look('Enter your password.');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
  await look('don’t match an account');

  await tap(page, 'Back', 'Create account');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await look('Use at least 8 characters.');
  await tap(page, 'Create account');
  await pick(page, ARABIC_NAME);
  await look('Add this phone’s members?');
  await tap(page, 'Add 3 members');
  await look('Remove from this phone');
  await tap(page, 'Remove from this phone');
  await look('Last sync');
  await tap(page, 'Delete account');
  await look('This phone keeps its data');
  await field(page, 'Password').fill(password);
  await tap(page, 'Delete account for good');
  await look('Account deleted');
};

export const faults: Tour = async (page, look) => {
  await givenPhone(page, {
    members,
    records: {
      ...crowdedHistory(),
      'member:damaged': {},
      'product:5000000000111': {},
    },
  });
  await page.goto('/nowhere');
  await look('This page isn’t here');
  await tap(page, 'Go to Home');
  await look('This product couldn’t be opened');
  await page.evaluate(breakStorage, 'setItem' as const);
  await tap(page, 'Dismiss');
  await look('Your last changes aren’t saved');
  await page.evaluate(breakInitialOf, LONG_NAME);
  await tap(page, 'Household');
  await look('Something went wrong');

  await page.addInitScript(breakStorage, 'key' as const);
  await page.reload();
  await look('Couldn’t open your data');
};
