import { requirementsOf, type Profile } from '@meercart/shared';
import {
  screenedProfile,
  type LocalRecords,
  type RecordChanges,
} from './member-records';

/** This phone's members that the account does not hold. */
export function newcomersTo(
  accountProfiles: Profile[],
  members: Profile[],
): Profile[] {
  const accountIds = new Set(accountProfiles.map(({ id }) => id));
  return members.filter(({ id }) => !accountIds.has(id));
}

/** The same person entered again, as on a second phone: leaving them out loses no need. */
export function isDuplicate(
  member: Profile,
  accountProfiles: Profile[],
): boolean {
  return accountProfiles.some((other) => {
    if (comparable(other.name) !== comparable(member.name)) return false;
    const covered = new Set(needsOf(other));
    return needsOf(member).every((need) => covered.has(need));
  });
}

export function joinChanges(
  records: LocalRecords,
  accountProfiles: Profile[],
  leftOutIds: string[],
): { arriving: RecordChanges; leaving: RecordChanges } {
  const isScreened = (id: string) => {
    const record = records.get(id);
    return record && screenedProfile(record);
  };
  const arriving = new Map(
    accountProfiles
      .filter(({ id }) => !isScreened(id))
      .map((profile) => [profile.id, profile]),
  );
  // Removals that were waiting for another account mean nothing to this one.
  const staleIds = [...records.keys()].filter(
    (id) => !isScreened(id) && !arriving.has(id),
  );
  const leaving = new Map([...leftOutIds, ...staleIds].map((id) => [id, null]));
  return { arriving, leaving };
}

function needsOf(profile: Profile): string[] {
  return [
    ...requirementsOf(profile),
    ...profile.oas,
    ...profile.avoidList.map((term) => `avoid:${comparable(term)}`),
    ...(profile.certifiedOnly ? ['certifiedOnly'] : []),
    ...(profile.strictness === 'strict' ? ['strict'] : []),
  ];
}

function comparable(text: string): string {
  return text.normalize().trim().toLowerCase();
}
