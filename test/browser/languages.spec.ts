import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { heading, tap } from './support/household-steps';
import { checkLabel, labelBox, typeLabel } from './support/labels';
import { givenPhone, member } from './support/phone';

const LANGUAGES = 'English, French, German, Spanish, Italian or Dutch';

const words = (page: Page, text: string) =>
  page.getByText(text, { exact: true });

test.beforeEach(async ({ page }) => {
  const maya = member({ diet: 'vegan', avoidList: ['palm oil'] });
  await givenPhone(page, { premium: true, members: [maya] });
  await page.goto('/');
});

test('a German word is explained in English, on the Result and in Why', async ({
  page,
}) => {
  const translation = 'Magermilchpulver: skimmed milk powder';
  await typeLabel(page, 'Zutaten: Zucker, Kakaobutter, Magermilchpulver.');
  await checkLabel(page);
  await expect(words(page, translation)).toBeVisible();
  await tap(page, 'Why this verdict');
  await expect(words(page, `${translation} – vegan`)).toBeVisible();
});

test('an English avoid term finds its French name', async ({ page }) => {
  await typeLabel(page, 'Ingrédients : sucre, huile de palme, noisettes.');
  await checkLabel(page);
  await expect(heading(page, 'Concerns')).toBeVisible();
  await expect(words(page, 'Huile de palme: palm oil')).toBeVisible();
});

test('a bilingual label gives each reason once', async ({ page }) => {
  await typeLabel(
    page,
    'Ingredients: sugar, skim milk powder.\nIngrédients : sucre, lait écrémé en poudre.',
  );
  await checkLabel(page);
  await tap(page, 'Why this verdict');
  await expect(page.getByText(/– vegan$/)).toHaveText([
    'skim milk powder – vegan',
  ]);
});

for (const [language, list] of Object.entries({
  Polish: 'Składniki: mąka pszenna, cukier, olej palmowy, mleko w proszku.',
  Thai: 'ส่วนประกอบ: แป้งสาลี, น้ำมันปาล์ม, น้ำตาล, นมผง',
})) {
  test(`a ${language} label gets no pass, and says which languages can be read`, async ({
    page,
  }) => {
    await typeLabel(page, list);
    await expect(page.getByText(`a list in ${LANGUAGES}`)).toBeVisible();
    await checkLabel(page);
    await expect(heading(page, 'Insufficient Data')).toBeVisible();
    await expect(words(page, 'Language not supported')).toHaveCount(2);
    await expect(page.getByText(`only ${LANGUAGES}`)).toBeVisible();
    await tap(page, 'Photograph the label');
    await expect(labelBox(page)).toHaveValue(list);
  });
}
