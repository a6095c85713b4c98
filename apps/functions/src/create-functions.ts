import type { Dependencies } from './dependencies';
import { createDeleteAccount } from './modules/account/delete-account';
import { createSyncProfiles } from './modules/profiles/sync-profiles';
import { createVoteOnRoadmap } from './modules/roadmap/vote-on-roadmap';

export function createFunctions(dependencies: Dependencies) {
  return {
    syncProfiles: createSyncProfiles(dependencies),
    deleteAccount: createDeleteAccount(dependencies),
    voteOnRoadmap: createVoteOnRoadmap(dependencies),
  };
}
