import { expect, test } from 'vitest';
import { startService } from './support/product-service';

test('a catalogue stored by version 1 answers', async () => {
  const { firestore, scan, type, alternatives } = await startService([]);
  const facts = {
    name: 'Oat Bars',
    brand: 'Mill Lane',
    ingredientsText: 'Oats, honey',
    allergenTags: ['gluten'],
    traceTags: ['peanut'],
    certificationTags: ['kosher'],
    certifiers: { kosher: 'Star-K' },
    photoUri: null,
    sourceUpdatedAt: '2026-03-01T00:00:00.000Z',
  };
  const code = '0071234567898';
  const page = { lines: { [code]: '12 mill lane oat bars' }, size: 1 };
  await firestore.doc('openIndex/word:oa').set(page);
  await firestore.doc('openIndex/category:en-cereal-bars').set(page);
  await firestore.doc(`openProducts/${code}`).set({
    record: {
      ...facts,
      code,
      categories: ['en:cereal-bars'],
      popularity: 12,
      isDiscontinued: false,
    },
    fetchedAt: new Date(),
  });

  const products = [{ ...facts, id: code, source: 'open' }];
  expect(await scan(code)).toMatchObject({ products });
  expect(await type('oa')).toMatchObject({ products });
  expect(await alternatives('en:cereal-bars')).toMatchObject({ products });
});
