import { isProfile, type MemberRecord, type Profile } from '@meercart/shared';
import { create } from 'zustand';
import { joinChanges, newcomersTo } from '../lib/account-join';
import {
  settleSync,
  syncRequestFor,
  type LocalRecords,
} from '../lib/member-records';
import { coalesced } from '../lib/coalesced';
import { syncProfiles } from '../services/sync-profiles';
import {
  changeAccount,
  expireSession,
  useAccountStore,
  type AccountServices,
} from './account-store';
import { changeRecords, useMemberStore } from './member-store';

type SyncState =
  | { state: 'idle' | 'syncing' }
  | { state: 'failed'; failure: 'unreachable' | 'tooLarge' | 'storage' }
  /** Nothing is sent until the shopper says which of this phone's members join the account. */
  | { state: 'asking'; accountProfiles: Profile[] };

export const useSyncStore = create<SyncState>(() => ({ state: 'idle' }));

const show = (state: SyncState) => useSyncStore.setState(state, true);

let session = new AbortController();

useAccountStore.subscribe(({ user }, before) => {
  if (user?.uid === before.user?.uid) return;
  session.abort();
  session = new AbortController();
  show({ state: 'idle' });
});

/** Does nothing while signed out. */
export const syncNow = coalesced(syncOnce);

/** The shopper's answer: the members that are left out are taken off this phone. */
export async function joinAccount(
  services: AccountServices,
  leftOutIds: string[],
): Promise<void> {
  const sync = useSyncStore.getState();
  const { user } = useAccountStore.getState();
  if (!user || sync.state !== 'asking') return;
  if (await linkTo(user.uid, sync.accountProfiles, leftOutIds)) {
    await syncNow(services);
  }
}

async function syncOnce(services: AccountServices): Promise<void> {
  const { user, link } = useAccountStore.getState();
  if (!user) return;
  const { signal } = session;
  const isLinked = link?.uid === user.uid;
  if (!isLinked && useSyncStore.getState().state === 'asking') return;

  show({ state: 'syncing' });
  const sent: LocalRecords = isLinked
    ? useMemberStore.getState().records
    : new Map();
  const request = syncRequestFor(sent, isLinked ? link.syncedIds : []);
  const reply = await syncProfiles(services, user.uid, request, signal);
  if (signal.aborted) return;

  if (reply.outcome === 'expired') await expireSession(services.auth);
  else if (reply.outcome !== 'merged')
    show({ state: 'failed', failure: reply.outcome });
  else if (isLinked) await settle(user.uid, sent, reply.updates);
  else await meet(services, user.uid, reply.updates.filter(isProfile));
}

async function settle(
  uid: string,
  sent: LocalRecords,
  updates: MemberRecord[],
): Promise<void> {
  const { records } = useMemberStore.getState();
  const { changes, syncedIds } = settleSync(sent, records, updates, Date.now());
  const syncedAt = new Date().toISOString();
  show({ state: 'idle' });
  // Begun together, so that none begins after a sign-out. Each write stands without the others.
  await Promise.all([
    changeRecords(changes),
    changeAccount({ link: { uid, syncedIds, syncedAt } }),
  ]);
}

/** A phone's first account takes its members unasked, if it has none of its own. */
async function meet(
  services: AccountServices,
  uid: string,
  accountProfiles: Profile[],
): Promise<void> {
  const { members } = useMemberStore.getState();
  const isFresh = !useAccountStore.getState().link && !accountProfiles.length;
  if (!isFresh && newcomersTo(accountProfiles, members).length > 0) {
    show({ state: 'asking', accountProfiles });
  } else if (await linkTo(uid, accountProfiles, [])) {
    await syncOnce(services);
  }
}

async function linkTo(
  uid: string,
  accountProfiles: Profile[],
  leftOutIds: string[],
): Promise<boolean> {
  const { signal } = session;
  const { records } = useMemberStore.getState();
  const { arriving, leaving } = joinChanges(
    records,
    accountProfiles,
    leftOutIds,
  );
  // Nobody leaves the phone before the account's members are stored on it.
  for (const changes of [arriving, leaving]) {
    const isStored = await changeRecords(changes);
    if (signal.aborted) return false;
    if (!isStored) {
      show({ state: 'failed', failure: 'storage' });
      return false;
    }
  }
  await changeAccount({ link: { uid, syncedIds: [], syncedAt: null } });
  return true;
}
