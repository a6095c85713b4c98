import type { LookupRequest, LookupResult } from '@meercart/shared';
import type { Firestore } from 'firebase-admin/firestore';
import { createCatalogue } from '../catalogue/catalogue';
import {
  createOpenFoodFacts,
  type OpenFoodFactsSettings,
} from '../open-food-facts/client';
import type { Limits } from '../upstream/limits';
import { askFor } from '../upstream/upstream';
import { createUsda, type UsdaSettings } from '../usda/client';
import { lookupByBarcode } from './by-barcode';
import { lookupByCategory } from './by-category';
import { lookupByWords } from './by-words';
import { createSources } from './sources';

export interface LookupSettings {
  openFoodFacts: OpenFoodFactsSettings;
  usda: UsdaSettings;
  limits: Limits;
}

export function lookUp(
  request: LookupRequest,
  address: string,
  firestore: Firestore,
  { openFoodFacts, usda, limits }: LookupSettings,
): Promise<LookupResult> {
  const catalogue = createCatalogue(firestore);
  const sources = createSources(
    { open: createOpenFoodFacts(openFoodFacts), usda: createUsda(usda) },
    catalogue,
    askFor(address, firestore, limits),
  );
  const context = { catalogue, sources };

  switch (request.by) {
    case 'barcode':
      return lookupByBarcode(request.barcode, context);
    case 'words':
      return lookupByWords(request.words, request.submitted, context);
    case 'category':
      return lookupByCategory(request.category, context);
  }
}
