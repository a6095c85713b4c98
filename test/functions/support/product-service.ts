import { randomUUID } from 'node:crypto';
import { createCatalogue } from '@meercart/functions/src/modules/catalogue/catalogue';
import { lookUp } from '@meercart/functions/src/modules/lookup/lookup';
import type { Limits } from '@meercart/functions/src/modules/upstream/limits';
import {
  checkDigitFor,
  lookupResultSchema,
  type LookupRequest,
} from '@meercart/shared';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished, vi } from 'vitest';
import {
  listingSchema,
  type Listing,
} from '../../../dev/food-databases/listing';
import { startFoodDatabases } from '../../../dev/food-databases/server';
import { settingsFor } from '../../../dev/functions/lookup-settings';

export function barcode(serial: number): string {
  const body = String(509_900_000_000 + serial);
  return `${body}${checkDigitFor(body)}`;
}

export function listing(
  serial: number,
  fields: Partial<Listing> = {},
): Listing {
  return listingSchema.parse({
    barcode: barcode(serial),
    name: 'Oat Bars',
    ingredientsText: 'Oats, sugar, salt.',
    ...fields,
  });
}

/** The lookup with an empty Firestore project and food databases of its own. */
export async function startService(listings: Listing[], limits: Limits = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  const databases = await startFoodDatabases({ listings });
  onTestFinished(databases.close);

  const settings = settingsFor(databases.urls, limits);
  const send = async (request: LookupRequest, address = 'home') =>
    lookupResultSchema.parse(
      await lookUp(request, address, firestore, settings),
    );

  return {
    projectId,
    firestore,
    databases,
    catalogue: createCatalogue(firestore),
    scan: (barcode: string, address?: string) =>
      send({ by: 'barcode', barcode }, address),
    type: (words: string) => send({ by: 'words', words, submitted: false }),
    submit: (words: string) => send({ by: 'words', words, submitted: true }),
    alternatives: (category: string) => send({ by: 'category', category }),
    calls: () => {
      const { off, usda, 'off-search': offSearch } = databases.report();
      return { off: off.calls + offSearch.calls, usda: usda.calls };
    },
  };
}

export function letTimePass(ms: number): void {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
