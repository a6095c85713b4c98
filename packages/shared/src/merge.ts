import type { Profile } from './profile';
import { compareRecords, stampAfter } from './record-order';
import {
  isProfile,
  isRemoval,
  MAX_REMOVALS,
  type MemberRecord,
  type Removal,
  type SyncRequest,
} from './sync';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

export interface AccountCopy {
  profiles: Profile[];
  removals: Removal[];
  /** The time of the latest removal that was dropped to keep within `MAX_REMOVALS`. */
  forgottenUntil: string | null;
}

/** Merges a phone's records into the account's, member by member, and says what the phone lacks. */
export function mergeIntoAccount(
  account: AccountCopy,
  request: SyncRequest,
  now: number,
): { account: AccountCopy; updates: MemberRecord[] } {
  const sent = latestById([...request.profiles, ...request.removals]);
  const merged = latestById([...account.profiles, ...account.removals]);

  // A member that the account once held and has no trace of was removed long ago.
  const { forgottenUntil } = account;
  for (const id of request.syncedIds) {
    if (forgottenUntil !== null && !merged.has(id)) {
      merged.set(id, { id, removed: true, updatedAt: forgottenUntil });
    }
  }

  for (const [id, record] of sent) {
    const stored = merged.get(id);
    if (replaces(record, stored)) {
      merged.set(id, withCredibleTime(record, stored, now));
    }
  }

  const records = [...merged.values()];
  return {
    account: {
      profiles: records.filter(isProfile),
      ...latestRemovals(records.filter(isRemoval), forgottenUntil),
    },
    updates: records.filter((record) => {
      const own = sent.get(record.id);
      return own ? compareRecords(record, own) !== 0 : isProfile(record);
    }),
  };
}

function replaces(record: MemberRecord, other: MemberRecord | undefined) {
  return !other || compareRecords(record, other) > 0;
}

function latestById(records: MemberRecord[]): Map<string, MemberRecord> {
  const latest = new Map<string, MemberRecord>();
  for (const record of records) {
    if (replaces(record, latest.get(record.id))) latest.set(record.id, record);
  }
  return latest;
}

/** An edit from a phone whose clock is far out counts as made now, so it cannot outrank later ones. */
function withCredibleTime(
  record: MemberRecord,
  replaced: MemberRecord | undefined,
  now: number,
): MemberRecord {
  const claimed = Date.parse(record.updatedAt);
  return claimed >= 0 && claimed <= now + CLOCK_TOLERANCE_MS
    ? record
    : { ...record, updatedAt: stampAfter(replaced, now) };
}

function latestRemovals(removals: Removal[], forgottenUntil: string | null) {
  removals.sort((a, b) => compareRecords(b, a));
  const dropped = removals[MAX_REMOVALS]?.updatedAt;
  const isLater =
    dropped !== undefined &&
    (forgottenUntil === null ||
      Date.parse(dropped) > Date.parse(forgottenUntil));
  return {
    removals: removals.slice(0, MAX_REMOVALS),
    forgottenUntil: isLater ? dropped : forgottenUntil,
  };
}
