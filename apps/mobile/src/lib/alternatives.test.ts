import { describe, expect, it } from 'vitest';
import { householdOf, listing } from '../test/product-fixtures';
import { alternativesTo } from './alternatives';
import { newRecord } from './product-record';

const SHELF = [
  { id: 'itself' },
  { id: 'sesame', ingredientsText: 'Oats, sesame seeds.' },
  { id: 'plain' },
  { id: 'lard', ingredientsText: 'Oats, lard.' },
  { id: 'traces', traceTags: ['peanut'] },
  { id: 'partial', isPartial: true },
  { id: 'no list', ingredientsText: null },
  { id: 'halal', certificationTags: ['halal'] },
].map((fields) => newRecord(listing(fields)));

const idsFor = (...members) =>
  alternativesTo('itself', SHELF, householdOf(...members)).map(
    ({ product }) => product.id,
  );

describe('alternativesTo', () => {
  const parent = { faith: ['halal'], allergens: ['peanut'] };

  it('gives only the other products that pass, certified ones first', () => {
    expect(idsFor(parent)).toEqual(['halal', 'sesame', 'plain']);
  });

  it('puts last what raises an alert for a member outside the verdict', () => {
    const child = { isActive: false, allergens: ['sesame'] };
    expect(idsFor(parent, child)).toEqual(['halal', 'plain', 'sesame']);
  });

  it('gives none when there is nothing to check for', () => {
    expect(idsFor()).toEqual([]);
  });
});
