import { describe, expect, it } from 'vitest';
import { capturedLabel, householdOf, listing } from '../test/product-fixtures';
import { checkForHousehold } from './household-check';
import {
  currentProduct,
  isCorrected,
  newRecord,
  withConfirmation,
  withCorrection,
  withListing,
} from './product-record';

const LATER = '2027-02-01T00:00:00.000Z';
const PEANUT = { allergens: ['peanut'] };
const OWN_TEXT = 'Oats, water, salt.';

const verdictOf = (record, needs) =>
  checkForHousehold(currentProduct(record), householdOf(needs)).overall;
const refreshed = (record, fields, isWhole = true) =>
  withListing(record, listing({ fetchedAt: LATER, ...fields }), { isWhole });
const corrected = (fields, labelConfirmed = true) =>
  withCorrection(newRecord(listing(fields)), {
    ingredientsText: OWN_TEXT,
    labelConfirmed,
  });

describe('a refresh', () => {
  const kept = newRecord(listing());

  it('replaces the record when every database answered', () => {
    const warned = newRecord(listing({ traceTags: ['peanut'] }));
    expect(currentProduct(refreshed(warned, { name: 'Oat Square' }))).toEqual(
      listing({ name: 'Oat Square', fetchedAt: LATER }),
    );
  });

  it('does not let an old record’s tags count as allergen data for a new list', () => {
    const old = newRecord(listing({ allergenTags: ['none'] }));
    const hit = { ingredientsText: OWN_TEXT, allergenTags: [] };
    expect(verdictOf(refreshed(old, hit, false), PEANUT)).toBe('insufficient');
  });

  it.each([
    ['a partial record', { source: 'usda', isPartial: true }],
    ['a record with no list', { ingredientsText: null }],
    ['another source while one is down', { source: 'usda' }],
    ['an older search hit', { fetchedAt: '2026-01-01T00:00:00.000Z' }],
  ])('never puts %s in the place of a full one', (_, fields) => {
    const next = refreshed(kept, { ...fields, name: 'OAT BAR' }, false);
    expect(next).toEqual(kept);
  });

  it.each([
    [{ allergenTags: ['peanut'] }, 'concerns'],
    [{ traceTags: ['peanut'] }, 'insufficient'],
    [{ ingredientsText: 'OATS, SUGAR, PEANUTS.' }, 'concerns'],
    [{ ingredientsText: 'OATS, SUGAR. MAY CONTAIN PEANUTS.' }, 'insufficient'],
  ])('shows the warning in a partial answer: %j', (fields, verdict) => {
    const next = refreshed(kept, { ...fields, isPartial: true }, false);
    expect(verdictOf(kept, PEANUT)).toBe('likely_ok');
    expect(verdictOf(next, PEANUT)).toBe(verdict);
  });

  it('drops a warning only when every database answered', () => {
    const warned = newRecord(listing({ traceTags: ['peanut'] }));
    expect(verdictOf(refreshed(warned, {}, false), PEANUT)).toBe(
      'insufficient',
    );
    expect(verdictOf(refreshed(warned, {}), PEANUT)).toBe('likely_ok');
  });

  it('keeps a warning in the old text while its source is down', () => {
    const usda = listing({
      source: 'usda',
      isPartial: true,
      ingredientsText: 'OATS, SUGAR, PEANUTS.',
    });
    expect(verdictOf(refreshed(newRecord(usda), {}, false), PEANUT)).toBe(
      'concerns',
    );
  });

  it('completes a partial record', () => {
    const partial = newRecord(listing({ source: 'usda', isPartial: true }));
    expect(verdictOf(partial, PEANUT)).toBe('insufficient');
    expect(verdictOf(refreshed(partial, {}), PEANUT)).toBe('likely_ok');
  });
});

describe('a confirmation', () => {
  const untagged = { source: 'usda', allergenTags: [] };
  const confirmed = withConfirmation(newRecord(listing(untagged)));

  it('holds while the text stays the same', () => {
    expect(verdictOf(refreshed(confirmed, untagged), PEANUT)).toBe('likely_ok');
  });

  it('ends when the text changes', () => {
    const next = refreshed(confirmed, {
      ...untagged,
      ingredientsText: OWN_TEXT,
    });
    expect(verdictOf(next, PEANUT)).toBe('insufficient');
  });

  it('cannot be given to a product with no list', () => {
    const record = newRecord(listing({ ingredientsText: null }));
    expect(currentProduct(withConfirmation(record)).labelConfirmed).toBe(false);
  });
});

describe('a correction', () => {
  it('outlives a refresh, with its name, photo and confirmation', () => {
    const own = {
      ingredientsText: OWN_TEXT,
      labelConfirmed: true,
      name: 'Lunchbox bar',
      photoUri: 'media:bar.jpg',
    };
    const next = refreshed(withCorrection(newRecord(listing()), own), {
      ingredientsText: 'Oats, sugar.',
      brand: 'Fieldstone Mills',
    });
    expect(currentProduct(next)).toMatchObject({
      ...own,
      brand: 'Fieldstone Mills',
    });
    expect(isCorrected(next)).toBe(true);
  });

  it.each([
    [{ allergenTags: ['peanut'] }, PEANUT, 'concerns'],
    [{ traceTags: ['peanut'] }, PEANUT, 'insufficient'],
    [{ ingredientsText: 'Oats, peanut butter.' }, PEANUT, 'concerns'],
    [{ ingredientsText: 'Oats. May contain peanuts.' }, PEANUT, 'insufficient'],
    [{ ingredientsText: 'Oats, honey.' }, { diet: 'vegan' }, 'concerns'],
    [{ ingredientsText: 'Oats, lard.' }, { faith: ['halal'] }, 'concerns'],
  ])('shows the source’s new warning %j', (fields, needs, verdict) => {
    expect(verdictOf(corrected(), needs)).toBe('likely_ok');
    expect(verdictOf(refreshed(corrected(), fields), needs)).toBe(verdict);
  });

  it('keeps that warning through a second correction and refresh', () => {
    const recipe = { ingredientsText: 'Oats, peanuts.' };
    const again = withCorrection(refreshed(corrected(), recipe), {
      ingredientsText: 'Oats, sugar, salt.',
      labelConfirmed: true,
    });
    expect(verdictOf(again, PEANUT)).toBe('concerns');
    expect(verdictOf(refreshed(again, recipe), PEANUT)).toBe('concerns');
  });

  it('does not bring back wording that the shopper took out', () => {
    const wrong = { ingredientsText: 'Oats, honey.' };
    const next = refreshed(corrected(wrong), wrong);
    expect(verdictOf(next, { diet: 'vegan' })).toBe('likely_ok');
  });

  it('does not let a new warning of one allergen clear another', () => {
    const untagged = { source: 'usda', allergenTags: [] };
    const next = refreshed(corrected(untagged, false), {
      ...untagged,
      ingredientsText: 'Oats, milk.',
    });
    expect(verdictOf(next, { allergens: ['milk'] })).toBe('concerns');
    expect(verdictOf(next, PEANUT)).toBe('insufficient');
  });

  it('goes on following the source when the text was left as it was', () => {
    const record = withCorrection(newRecord(listing()), listing());
    const next = refreshed(record, { ingredientsText: OWN_TEXT });
    expect(isCorrected(next)).toBe(false);
    expect(currentProduct(next).ingredientsText).toBe(OWN_TEXT);
  });
});

describe('a captured label whose barcode a database comes to know', () => {
  const label = capturedLabel({ labelConfirmed: true });
  const next = refreshed(newRecord(label), {
    traceTags: ['peanut'],
    certificationTags: ['halal'],
  });

  it('stays the shopper’s own, and gains the brand, category and warnings', () => {
    expect(currentProduct(next)).toEqual({
      ...label,
      brand: 'Fieldstone',
      category: 'en:cereal-bars',
      alsoFrom: ['open'],
      allergenTags: expect.any(Array),
      traceTags: ['peanut'],
    });
    expect(verdictOf(next, PEANUT)).toBe('insufficient');
  });
});

describe('a partial record', () => {
  const partial = { source: 'usda', isPartial: true, allergenTags: [] };

  it('clears no allergen, even when its text is confirmed', () => {
    const confirmed = withConfirmation(newRecord(listing(partial)));
    expect(verdictOf(confirmed, PEANUT)).toBe('insufficient');
  });

  it('gives way to the shopper’s own label, once they say that it is whole', () => {
    expect(verdictOf(corrected(partial, false), PEANUT)).toBe('insufficient');
    expect(verdictOf(corrected(partial), PEANUT)).toBe('likely_ok');
  });
});
