import {
  alertCodesOf,
  compareRecords,
  isProfile,
  isRemoval,
  MAX_MEMBERS,
  MAX_REMOVALS,
  profileSchema,
  removalSchema,
  stampAfter,
  type AlertCode,
  type MemberRecord,
  type Profile,
  type SyncRequest,
} from '@meercart/shared';
import { z } from 'zod';

/**
 * `held` is the member as this phone knew them before a sync took an allergy away. It is part of
 * the record that replaced it, so that one write stores both or neither.
 */
const hold = { held: profileSchema.optional() };
export const localRecordSchema = z.union([
  profileSchema.extend(hold),
  removalSchema.extend(hold),
]);
export type LocalRecord = z.infer<typeof localRecordSchema>;

export type LocalRecords = ReadonlyMap<string, LocalRecord>;
/** By member id; null leaves no record at all. */
export type RecordChanges = ReadonlyMap<string, LocalRecord | null>;

export function withChanges(
  records: LocalRecords,
  changes: RecordChanges,
): LocalRecords {
  const next = new Map(records);
  for (const [id, record] of changes) {
    if (record) next.set(id, record);
    else next.delete(id);
  }
  return next;
}

/** Whom this phone screens for, with the allergies that it holds. */
export function screenedProfile(record: LocalRecord): Profile | undefined {
  const { held } = record;
  if (isRemoval(record)) return held;
  if (!held) return record;
  return {
    ...withoutHold(record),
    allergens: [...new Set([...record.allergens, ...held.allergens])],
    glutenCeliac: record.glutenCeliac || held.glutenCeliac,
  };
}

export function heldAlerts(record: LocalRecord): AlertCode[] {
  if (!record.held) return [];
  const remaining = isProfile(record) ? alertCodesOf(record) : [];
  return alertCodesOf(record.held).filter((code) => !remaining.includes(code));
}

/** What is left once the shopper accepts the change that was held. */
export function released(record: LocalRecord): LocalRecord | null {
  return isProfile(record) ? withoutHold(record) : null;
}

/** Removals wait here for a sync, and past a limit only those of members that the account holds. */
export function removalOf(
  id: string,
  records: LocalRecords,
  syncedIds: string[],
  now: number,
): LocalRecord | null {
  const { removals } = syncRequestFor(records, syncedIds);
  const hasRoom = removals.length < MAX_REMOVALS - MAX_MEMBERS;
  return hasRoom || syncedIds.includes(id)
    ? { id, removed: true, updatedAt: stampAfter(records.get(id), now) }
    : null;
}

/** A member who is merely missing, as a damaged one is, is not mentioned, and so comes back. */
export function syncRequestFor(
  records: LocalRecords,
  syncedIds: string[],
): SyncRequest {
  const all = [...records.values()];
  return {
    profiles: all.filter(isProfile).map(withoutHold),
    // A held removal came from the account.
    removals: all.filter((record) => !record.held).filter(isRemoval),
    syncedIds,
  };
}

/** `sent` is what the phone held when the sync began, and `current` what it holds now. */
export function settleSync(
  sent: LocalRecords,
  current: LocalRecords,
  updates: MemberRecord[],
  now: number,
): { changes: RecordChanges; syncedIds: string[] } {
  const changes = new Map<string, LocalRecord | null>();
  const isEditedSince = (record: LocalRecord) => {
    const before = sent.get(record.id);
    return !before || compareRecords(record, before) !== 0;
  };

  for (const record of current.values()) {
    const isDelivered = isRemoval(record) && !isEditedSince(record);
    if (isDelivered && !record.held) changes.set(record.id, null);
  }
  for (const update of updates) {
    const local = current.get(update.id);
    if (!local || !isEditedSince(local)) {
      changes.set(update.id, received(update, local));
    } else if (compareRecords(update, local) > 0) {
      changes.set(local.id, { ...local, updatedAt: stampAfter(update, now) });
    }
  }

  const account = withChanges(sent, new Map(updates.map((u) => [u.id, u])));
  const syncedIds = [...account.values()].filter(isProfile).map(({ id }) => id);
  return { changes, syncedIds };
}

function received(
  update: MemberRecord,
  local: LocalRecord | undefined,
): LocalRecord | null {
  const holding = { ...update, held: local && screenedProfile(local) };
  return heldAlerts(holding).length > 0 ? holding : released(update);
}

function withoutHold({
  held,
  ...profile
}: Profile & Pick<LocalRecord, 'held'>): Profile {
  return profile;
}
