import { parseBarcode } from '@meercart/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { capturedLabel, OAT_BAR } from '../test/product-fixtures';
import {
  afterEachWriteOf,
  check,
  checkMany,
  FULL_CHECK,
  historyProducts,
  isOnDisk,
  newPhone,
  restart,
  savedProducts,
} from '../test/shopper';
import { settleClash } from './barcode-clash';
import { finishCheck } from './checks';
import { findProductByBarcode } from './product-store';
import { setSaved } from './saved-store';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../test/memory-storage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const label = capturedLabel();

describe.each([
  { keptId: label.id, droppedId: OAT_BAR, removedPhotos: [] },
  { keptId: OAT_BAR, droppedId: label.id, removedPhotos: [label.photoUri] },
])('settling a clash for $keptId', ({ keptId, droppedId, removedPhotos }) => {
  const clash = { barcode: OAT_BAR, keptId, droppedId };

  beforeEach(async () => {
    await newPhone({ premium: true });
    check(OAT_BAR);
    await finishCheck(label, FULL_CHECK);
    setSaved(droppedId, true);
    await checkMany(100);
    await restart();
  });

  it('gives it the barcode, and the other’s History and saved status', async () => {
    const remove = vi.fn();
    await settleClash(clash, { remove });
    await restart();

    expect(await findProductByBarcode(parseBarcode(OAT_BAR))).toMatchObject({
      id: keptId,
      isSaved: true,
    });
    expect((await historyProducts()).slice(100)).toEqual([keptId, keptId]);
    expect(savedProducts()).toEqual([keptId]);
    expect(isOnDisk(droppedId)).toBe(false);
    expect(remove.mock.calls.flat()).toEqual(removedPhotos);
  });

  it('loses nothing, wherever the app is closed', async () => {
    expect.hasAssertions();
    await afterEachWriteOf(
      () => settleClash(clash, null),
      async () => {
        expect((await historyProducts()).filter(isOnDisk)).toHaveLength(102);
        expect(savedProducts()).not.toEqual([]);
        expect(savedProducts().filter((id) => !isOnDisk(id))).toEqual([]);
        expect(await findProductByBarcode(parseBarcode(OAT_BAR))).toBeDefined();
      },
    );
  });
});
