import type { Profile } from '@meercart/shared';

const FREE_ACTIVE_MEMBERS = 1;

/** The members that a verdict covers, as it covers them, whatever the stored profiles say. */
export function coveredMembers(
  members: readonly Profile[],
  isPremium: boolean,
): Profile[] {
  const active = members.filter((member) => member.isActive);
  if (isPremium) return active;
  return active
    .slice(0, FREE_ACTIVE_MEMBERS)
    .map((member) => ({ ...member, avoidList: [] }));
}
