import { checkDigitFor, type LookupResult } from '@meercart/shared';
import type { Locator, Page } from '@playwright/test';

export const LOOKUPS = '**/lookupProduct';
const HISTORY_CHUNK_SIZE = 20;

/** A list's row, which reads "name, verdict, brand". */
export function productRow(page: Page, start: string): Locator {
  return page.getByRole('button', { name: `${start},` });
}

export function productRows(page: Page): Locator {
  return page.getByRole('button', {
    name: /, (Certified|Likely OK|Concerns|Insufficient Data)/,
  });
}

/** Fills with the body of each request that the app sends to the product service. */
export function watchLookups(page: Page): unknown[] {
  const requests: unknown[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/lookupProduct')) {
      requests.push(request.postDataJSON());
    }
  });
  return requests;
}

/** Lets the real function answer, and changes its answer on the way back. */
export async function editReplies(
  page: Page,
  edit: (result: LookupResult) => void,
) {
  await page.route(LOOKUPS, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    edit(json.data);
    await route.fulfill({ response, json });
  });
}

/** Records for `givenPhone`: "Oat Bar 1" and on, checked an hour apart, the last ones saved. */
export function pastChecks(count: number, { saved = 0 } = {}) {
  const records: Record<string, unknown> = {};
  const chunks: Record<string, unknown[]> = {};
  for (let at = 0; at < count; at += 1) {
    const digits = String(500_000_000_000 + at);
    const id = digits + checkDigitFor(digits);
    const checkedAt = new Date(
      Date.now() - (count - at) * 3_600_000,
    ).toISOString();
    records[`product:${id}`] = {
      wasChecked: true,
      product: {
        id,
        barcode: id,
        name: `Oat Bar ${at + 1}`,
        brand: 'Fieldstone',
        ingredientsText: 'Oats, sugar, sesame seeds, salt.',
        allergenTags: ['gluten', 'sesame'],
        certificationTags: [],
        category: null,
        photoUri: null,
        source: 'open',
        isSaved: false,
        fetchedAt: checkedAt,
      },
    };
    const chunk = `history:${Math.floor(at / HISTORY_CHUNK_SIZE)}`;
    const entry = {
      id: `${at}`,
      productId: id,
      overall: 'likely_ok',
      checkedAt,
    };
    (chunks[chunk] ??= []).unshift(entry);
    if (at >= count - saved) records[`saved:${at}:${id}`] = true;
  }
  return { ...records, ...chunks };
}
