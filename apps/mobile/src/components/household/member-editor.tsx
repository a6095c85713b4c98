import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MemberDraft } from '../../lib/member-draft';
import { removeMember, saveMember } from '../../store/member-store';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { ConfirmDialog } from '../ui/dialog';
import { ScreenHeader } from '../ui/screen-header';
import { useGoBack } from '../ui/use-go-back';
import { useLeaveGuard } from '../ui/use-leave-guard';
import { MemberFields } from './member-fields';
import { useMemberForm } from './use-member-form';

interface MemberEditorProps {
  member: MemberDraft;
  isNew: boolean;
}

export function MemberEditor({ member, isNew }: MemberEditorProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useMemberForm(member);
  const { question, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  // A failed write is kept for a retry and shown on every screen.
  function leaveAfter(write: Promise<void>) {
    setIsRemoving(false);
    allowLeaving();
    goBack();
    return write;
  }

  return (
    <AppScreen
      hasMultilineField
      header={
        <ScreenHeader title={t(isNew ? 'editor.newTitle' : 'editor.title')} />
      }
      footer={
        <AppButton
          label={t('common.save')}
          onPress={form.handleSubmit((edit) => leaveAfter(saveMember(edit)))}
        />
      }
    >
      <FormProvider {...form}>
        <MemberFields />
      </FormProvider>
      {!isNew && (
        <AppButton
          variant="quietDanger"
          icon={Trash}
          label={t('editor.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmDialog
          title={t('editor.removal.title', { name: member.name })}
          body={t('editor.removal.body')}
          confirmLabel={t('editor.removal.confirm')}
          onConfirm={() => leaveAfter(removeMember(member.id))}
          onCancel={() => setIsRemoving(false)}
        />
      )}
      {question}
    </AppScreen>
  );
}
