import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { button } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { choice } from './support/household-steps';
import { whatDoesNotFit } from './support/layout';
import * as tours from './tours';
import { wordsInView } from './tours/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A dialog that is still fading in has too little contrast.
test.use({
  viewport: { width: 320, height: 640 },
  contextOptions: { reducedMotion: 'reduce' },
});

async function faultsIn(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The legacy mode opens no second page, which only frames would need.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (
    colorScheme === 'light'
      ? axe.withTags(WCAG_AA)
      : axe.withRules('color-contrast')
  )
    .exclude('[aria-label="Test store"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`),
  );
}

for (const [name, tour] of Object.entries(tours)) {
  test(`${name}: all fits a small phone, with no axe fault in light or dark`, ({
    page,
  }) =>
    tour(page, async (words) => {
      await expect(wordsInView(page, words)).toBeVisible();
      expect.soft(await page.evaluate(whatDoesNotFit), words).toEqual([]);
      expect.soft(await faultsIn(page, 'dark'), words).toEqual([]);
      expect.soft(await faultsIn(page, 'light'), words).toEqual([]);
    }));
}

test('the keyboard alone reaches a verdict, and opens and closes its reasons', async ({
  page,
}) => {
  async function tabTo(control: Locator, key: string) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 1 });
    }).toPass({ intervals: [0] });
    await expect(control).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press(key);
  }

  await page.goto('/');
  await tabTo(choice(page, 'Diet'), 'Space');
  await tabTo(button(page, 'Continue'), 'Space');
  await tabTo(choice(page, 'Vegan'), 'Enter');
  await tabTo(button(page, 'Continue'), 'Enter');
  await tabTo(button(page, 'Try a sample'), 'Enter');
  await tabTo(button(page, 'Why this verdict'), 'Enter');
  await expect(page.getByRole('dialog')).toContainText('milk – vegan');

  await page.keyboard.press('Escape');
  await expect(button(page, 'Why this verdict')).toBeFocused();
});
