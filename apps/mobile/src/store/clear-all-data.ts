import { removePickedPhotos } from '../services/picked-photos';
import type { Services } from '../services/services';
import { signOut } from './account-store';
import { loadStores } from './load-stores';
import { eraseStorageExcept } from './storage/device-storage';

/** Leaves Premium and the account's own copy. Rejects if anything could not be removed. */
export async function clearAllData({
  auth,
  mediaStore,
}: Pick<Services, 'auth' | 'mediaStore'>): Promise<void> {
  // First, so that no sync brings the members back or empties the account.
  await signOut(auth);
  // Before the records, so that a failure leaves the app in a state to try again.
  await mediaStore?.removeAll();
  removePickedPhotos();
  // The installation's id is what keeps the roadmap to one vote a phone.
  await eraseStorageExcept('entitlement', 'installation');
  await loadStores();
}
