import type { Dependencies } from './dependencies';
import { createDeleteAccount } from './modules/account/delete-account';
import { createLookupProduct } from './modules/lookup/lookup-product';
import { createSyncProfiles } from './modules/profiles/sync-profiles';
import { createVoteOnRoadmap } from './modules/roadmap/vote-on-roadmap';

export function createFunctions(dependencies: Dependencies) {
  return {
    lookupProduct: createLookupProduct(dependencies),
    syncProfiles: createSyncProfiles(dependencies),
    deleteAccount: createDeleteAccount(dependencies),
    voteOnRoadmap: createVoteOnRoadmap(dependencies),
  };
}
