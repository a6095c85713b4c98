import { loadAccount } from './account-store';
import { loadEntitlement } from './entitlement-store';
import { loadHistory } from './history-store';
import { loadLooseProducts } from './loose-products';
import { loadMembers } from './member-store';
import { closeRecords } from './product-records';
import { loadQuota } from './quota-store';
import { loadRoadmap } from './roadmap-store';
import { loadSaved } from './saved-store';
import { loadSettings } from './settings-store';
import { loadDamagedRecords } from './storage/damaged-records';

/** Replaces every store's state with what the phone holds: at start-up, and after clearing all data. */
export async function loadStores(): Promise<void> {
  closeRecords();
  await Promise.all([
    loadDamagedRecords(),
    loadEntitlement(),
    loadHistory(),
    loadLooseProducts(),
    loadMembers(),
    loadAccount(),
    loadRoadmap(),
    loadQuota(),
    loadSaved(),
    loadSettings(),
  ]);
}
