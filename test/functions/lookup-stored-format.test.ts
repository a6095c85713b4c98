import { expect, test } from 'vitest';
import v1 from './fixtures/firestore-v1.json';
import { startService } from './support/product-service';

const { code, categories, popularity, isDiscontinued, ...facts } =
  v1.catalogueRecord;

test.each(['open', 'usda', 'reviewed'])(
  'the %s catalogue as stored by version 1 answers',
  async (source) => {
    const { firestore, scan, type, alternatives } = await startService([]);
    for (const [key, page] of Object.entries(v1.indexPages)) {
      await firestore.doc(`${source}Index/${key}`).set(page);
    }
    await firestore
      .doc(`${source}Products/${code}`)
      .set({ record: v1.catalogueRecord, fetchedAt: new Date() });

    const products = [{ ...facts, id: code, source }];
    expect(await scan(code)).toMatchObject({ products });
    expect(await type('oa')).toMatchObject({ products });
    expect(await alternatives('en:cereal-bars')).toMatchObject({ products });
  },
);

test('a "not found" stored by version 1 answers with no source asked', async () => {
  const { firestore, scan, calls } = await startService([]);
  const miss = { record: null, fetchedAt: new Date(), expiresAt: new Date() };
  await firestore.doc(`openProducts/${code}`).set(miss);
  await firestore.doc(`usdaProducts/${code}`).set(miss);

  await expect(scan(code)).rejects.toMatchObject({ code: 'not_found' });
  expect(calls()).toEqual({ off: 0, usda: 0 });
});
