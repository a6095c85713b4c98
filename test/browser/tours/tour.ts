import type { Page } from '@playwright/test';

/** Waits until these words are on the screen, and then inspects it. */
export type Look = (words: string) => Promise<void>;

/** A walk through part of the app, which stops at each screen, sheet and dialog. */
export type Tour = (page: Page, look: Look) => Promise<void>;

/** Leaves out the screens that lie behind this one. */
export function wordsInView(page: Page, words: string) {
  return page
    .getByText(words)
    .and(page.locator(':visible:not([aria-hidden=true] *)'))
    .first();
}
