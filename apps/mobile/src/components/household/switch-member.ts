import type { Profile } from '@meercart/shared';
import type { TFunction } from 'i18next';
import { handFreePlaceTo } from '../../lib/plan';
import { hasRoomInVerdict } from '../../store/member-drafts';
import { saveMember, useMemberStore } from '../../store/member-store';
import { withPremium } from '../paywall/gates';

/** Puts a member in the verdict or takes them out. A second one needs Premium, or the first one's place. */
export function switchMember(
  t: TFunction,
  { id, name }: Profile,
  isActive: boolean,
): void {
  const apply = () => saveEdits(id, (member) => [{ ...member, isActive }]);
  if (!isActive || hasRoomInVerdict()) return apply();
  withPremium('members', apply, {
    label: t('household.checkForInstead', { name }),
    action: () => saveEdits(id, handFreePlaceTo),
  });
}

/** Reads the members afresh, since a sync may have changed them while the paywall was open. */
function saveEdits(
  id: string,
  editsFor: (member: Profile, members: Profile[]) => Profile[],
): void {
  const { members } = useMemberStore.getState();
  const member = members.find((one) => one.id === id);
  if (!member) return;
  for (const edit of editsFor(member, members)) void saveMember(edit);
}
