import { loadEntitlement } from './entitlement-store';
import { loadMembers } from './member-store';
import { loadQuota } from './quota-store';
import { loadSettings } from './settings-store';
import { loadDamagedRecords } from './storage/damaged-records';

/** Replaces every store's state with what the phone holds: at start-up, and after clearing all data. */
export async function loadStores(): Promise<void> {
  // First, because the others add to it.
  await loadDamagedRecords();
  await Promise.all([
    loadEntitlement(),
    loadMembers(),
    loadQuota(),
    loadSettings(),
  ]);
}
