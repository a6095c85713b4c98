import type { Profile } from '@meercart/shared';
import type { Quota } from './quota';

export const FREE_CHECKS_A_DAY = 5;
export const FREE_HISTORY_ROWS = 10;
const FREE_ACTIVE_MEMBERS = 1;

/** What Premium adds. Allergen alerts are not here: they are never gated. */
export const PREMIUM_FEATURES = [
  'checks',
  'members',
  'alternatives',
  'history',
  'avoidList',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export function freeChecksLeft(quota: Quota): number {
  return Math.max(0, FREE_CHECKS_A_DAY - quota.count);
}

/** What a check takes from today's quota. Before a scan or a photo, the product is not known yet. */
export function costOfCheck(
  quota: Quota,
  isPremium: boolean,
  productId?: string,
): 'nothing' | 'one' | 'unaffordable' {
  const isRepeat = quota.productIds.some((id) => id === productId);
  if (isPremium || isRepeat) return 'nothing';
  return freeChecksLeft(quota) > 0 ? 'one' : 'unaffordable';
}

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

export function canCoverAnother(
  members: readonly Profile[],
  isPremium: boolean,
): boolean {
  return (
    isPremium || coveredMembers(members, false).length < FREE_ACTIVE_MEMBERS
  );
}

/** The edits that give this member the one free place. Theirs is first, so a cut-off write leaves someone covered. */
export function handFreePlaceTo(
  member: Profile,
  members: readonly Profile[],
): Profile[] {
  const others = members
    .filter(({ id, isActive }) => isActive && id !== member.id)
    .map((other) => ({ ...other, isActive: false }));
  return [{ ...member, isActive: true }, ...others];
}
