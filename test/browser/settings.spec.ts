import type { Page } from '@playwright/test';
import { BARCODES } from '../../dev/food-databases/barcodes';
import { button } from './support/account-steps';
import { breakStorage } from './support/faults';
import { expect, test } from './support/fixtures';
import {
  choice,
  heading,
  pick,
  storedMembers,
  tap,
} from './support/household-steps';
import {
  checkLabel,
  keptPhotos,
  labelBox,
  photographLabel,
} from './support/labels';
import { givenPhone, member } from './support/phone';
import { checkBarcode } from './support/steps';

const members = [
  member({ diet: 'vegan' }),
  member({ name: 'Sam', allergens: ['peanut'] }),
];
const FRAMES_WATCHED = 30;

function openRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` }).click();
}

/** In how many places the matching elements are drawn, from their first frame on. */
function placesOf(page: Page, selector: string) {
  return page.evaluate(
    async ([selector, count]) => {
      const frames: string[] = [];
      while (frames.length < count) {
        await new Promise(requestAnimationFrame);
        const boxes = [...document.querySelectorAll(selector)]
          .map((element) => element.getBoundingClientRect())
          .filter(({ top, height }) => height > 0 && top < innerHeight);
        if (boxes.length > 0) frames.push(JSON.stringify(boxes));
      }
      return new Set(frames).size;
    },
    [selector, FRAMES_WATCHED] as const,
  );
}

/** From Home, opens a Result and its Why sheet, and says which of them moved. */
async function motionOnResult(page: Page) {
  const [mascot] = await Promise.all([
    placesOf(page, '[aria-label="The meerkat shakes its head"] svg'),
    checkBarcode(page, BARCODES.milkChocolate),
  ]);
  const [sheet] = await Promise.all([
    placesOf(page, '[data-testid="sheet-handle"]'),
    tap(page, 'Why this verdict'),
  ]);
  return { mascot: mascot > 1, sheet: sheet > 1 };
}

test('Acceptance 11: Clear all data returns to Onboarding, and leaves no profile, record or photo', async ({
  page,
}) => {
  await givenPhone(page, {
    members,
    premium: true,
    records: { 'damaged:product:1': 'torn' },
  });
  await page.goto('/');
  await photographLabel(page, ['Ingredients: oats, sugar, salt.']);
  await labelBox(page).fill('Oats, sugar, salt.');
  await checkLabel(page, 'Market flapjack');
  await tap(page, 'Save', 'Back', 'Settings', 'Clear all data', 'Cancel');
  expect(await storedMembers(page)).toHaveLength(2);
  expect(await keptPhotos(page)).toHaveLength(1);

  await tap(page, 'Clear all data', 'Clear everything');
  await expect(heading(page, 'What should we look out for?')).toBeVisible();
  expect(await keptPhotos(page)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    'dev-store:entitlement',
    'meercart:entitlement:current',
  ]);

  await tap(page, 'Skip');
  await expect(heading(page, 'Nobody here yet')).toBeVisible();
  await tap(page, 'Finish');
  await expect(page.getByText('Unlimited checks')).toBeVisible();
  await expect(page.getByText('Market flapjack')).toHaveCount(0);
});

test('Clear all data says when the phone refuses, and Retry finishes the job', async ({
  page,
}) => {
  await givenPhone(page, { members });
  await page.goto('/settings');
  const mend = await page.evaluateHandle(breakStorage, 'removeItem' as const);
  await tap(page, 'Clear all data', 'Clear everything');
  await expect(heading(page, 'Not everything was cleared')).toBeVisible();

  await mend.evaluate((run) => run());
  await tap(page, 'Retry');
  await expect(heading(page, 'What should we look out for?')).toBeVisible();
  expect(await storedMembers(page)).toEqual([]);
});

test('Acceptance 12: with Animations off in Experimental, the mascot’s pose is static and nothing else moves', async ({
  page,
}) => {
  await givenPhone(page, { members });
  await page.goto('/');
  await tap(page, 'Settings');
  await openRow(page, 'Experimental');
  await pick(page, 'Animations');
  await tap(page, 'Back', 'Back');
  expect(await motionOnResult(page)).toEqual({ mascot: false, sheet: false });
});

test('the mascot reacts and the sheet slides by default', async ({ page }) => {
  await givenPhone(page, { members });
  await page.goto('/');
  expect(await motionOnResult(page)).toEqual({ mascot: true, sheet: true });
});

test('the mascot has a reaction to each other verdict too', async ({
  page,
}) => {
  await givenPhone(page, { members: [member({ faith: ['halal'] })] });
  await page.goto('/');
  const reactions = {
    cheers: BARCODES.halalGummies,
    waves: BARCODES.peanutButter,
    wonders: BARCODES.noList,
  };
  for (const [reaction, code] of Object.entries(reactions)) {
    const [places] = await Promise.all([
      placesOf(page, `[aria-label="The meerkat ${reaction}"] svg`),
      checkBarcode(page, code),
    ]);
    expect(places, reaction).toBeGreaterThan(1);
    await tap(page, 'Back');
  }
});

test('the system’s reduced motion stops them too, and Experimental says so', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await givenPhone(page, { members });
  await page.goto('/settings/experimental');
  await expect(
    page.getByText('Your phone asks for reduced motion'),
  ).toBeVisible();
  await tap(page, 'Back');
  expect(await motionOnResult(page)).toEqual({ mascot: false, sheet: false });
});

test('the default strictness is for new members, and for the others only when asked', async ({
  page,
}) => {
  await givenPhone(page, { members });
  await page.goto('/settings');
  await pick(page, 'Strict');
  await expect(
    page.getByText('It’s set differently for Maya and Sam.'),
  ).toBeVisible();
  expect(await storedMembers(page)).toEqual(members);
  await tap(page, 'Use it for everyone');
  await expect(button(page, 'Use it for everyone')).toBeHidden();

  for (const id of ['new', 'sam']) {
    await page.goto(`/household/${id}`);
    await expect(choice(page, 'Strict')).toBeChecked();
  }
});

test('About gives the version, the sources and the disclaimer, and says when rating is unavailable', async ({
  page,
}) => {
  await givenPhone(page, { members });
  await page.goto('/settings');
  await openRow(page, 'About');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(
    page.getByText('not a religious or medical ruling'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Open Food Facts.*ODbL/ }),
  ).toBeVisible();
  await tap(page, 'Rate Meercart');
  await expect(page.getByRole('alert')).toContainText(
    'Rating isn’t available here.',
  );
});
