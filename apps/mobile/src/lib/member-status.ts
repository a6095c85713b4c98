import type { Profile } from '@meercart/shared';
import type { Household } from './household';

export type MemberStatus = 'covered' | 'watched' | 'unchecked';

/** What a check really does for a member, whatever their stored switch says. */
export function statusOf(member: Profile, household: Household): MemberStatus {
  const isMember = ({ id }: Profile) => id === member.id;
  if (household.covered.some(isMember)) return 'covered';
  return household.watched.some(isMember) ? 'watched' : 'unchecked';
}
