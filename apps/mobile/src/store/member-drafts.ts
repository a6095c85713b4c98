import { blankMember, type MemberDraft } from '../lib/member-draft';
import { canCoverAnother } from '../lib/plan';
import { useEntitlementStore } from './entitlement-store';
import { newMemberId, useMemberStore } from './member-store';
import { useSettingsStore } from './settings-store';

export function hasRoomInVerdict(): boolean {
  return canCoverAnother(
    useMemberStore.getState().members,
    useEntitlementStore.getState().isPremium,
  );
}

/** Has the default strictness, and joins the verdict if the plan has room. */
export function draftNewMember(): MemberDraft {
  const { defaultStrictness } = useSettingsStore.getState();
  return {
    ...blankMember(newMemberId(), defaultStrictness),
    isActive: hasRoomInVerdict(),
  };
}
