import { productSchema } from '@meercart/shared';
import { profile } from '@meercart/shared/testing';
import { arrangeHousehold } from '../lib/household';

export const OAT_BAR = '0071234567898';

/** A product as `lookupProduct` gives it. As it stands, it passes for a vegan or a nut allergy. */
export function listing(fields = {}) {
  const { barcode = OAT_BAR } = fields;
  return productSchema.parse({
    id: barcode,
    barcode,
    name: 'Oat Bar',
    brand: 'Fieldstone',
    ingredientsText: 'Oats, sugar, sunflower oil, salt.',
    allergenTags: ['gluten'],
    certificationTags: [],
    category: 'en:cereal-bars',
    photoUri: null,
    source: 'open',
    isSaved: false,
    fetchedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  });
}

export function capturedLabel(fields = {}) {
  return listing({
    id: 'label-1',
    barcode: null,
    name: 'Market flapjack',
    brand: null,
    ingredientsText: 'Oats, sugar, salt.',
    allergenTags: [],
    category: null,
    photoUri: 'media:flapjack.jpg',
    source: 'label',
    ...fields,
  });
}

export function householdOf(...members) {
  const profiles = members.map((needs, at) =>
    profile({ id: `member-${at}`, ...needs }),
  );
  return arrangeHousehold(profiles, true, false);
}
