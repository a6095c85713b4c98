import { MAX_MEMBERS } from '@meercart/shared';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberStore } from '../../store/member-store';
import { draftNewMember } from '../../store/member-drafts';
import { MissingScreen } from '../shell/missing-screen';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';
import { MemberEditor } from './member-editor';

export function MemberScreen({ id }: { id: string }) {
  const current = useMemberStore(({ members }) =>
    members.find((member) => member.id === id),
  );
  // Stays on screen while the editor of a removed member slides away.
  const [opened] = useState(current);
  const member = current ?? opened;
  if (!member) return <MissingScreen />;
  return <MemberEditor member={member} isNew={false} />;
}

export function NewMemberScreen() {
  const { t } = useTranslation();
  const [draft] = useState(draftNewMember);
  const isFull = useMemberStore(
    ({ members }) =>
      members.filter(({ id }) => id !== draft.id).length >= MAX_MEMBERS,
  );
  if (!isFull) return <MemberEditor member={draft} isNew />;
  return (
    <AppScreen header={<ScreenHeader />}>
      <PageMessage
        icon={Users}
        title={t('household.full.title')}
        body={t('household.full.body', { most: MAX_MEMBERS })}
      />
    </AppScreen>
  );
}
