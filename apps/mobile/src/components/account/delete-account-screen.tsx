import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { deleteAccount, useAccountStore } from '../../store/account-store';
import { MissingScreen } from '../shell/missing-screen';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { AppText } from '../ui/app-text';
import { Notice } from '../ui/notice';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';
import { AuthFailureNotice } from './auth-failure-notice';
import { PasswordField } from './password-field';
import { useCredentialsForm } from './use-credentials-form';

export function DeleteAccountScreen() {
  // Read once, because deleting the account signs out under this screen.
  const [email] = useState(() => useAccountStore.getState().user?.email);
  const [isDeleted, setIsDeleted] = useState(false);
  if (email === undefined) return <MissingScreen />;
  if (isDeleted) return <AccountDeleted />;
  return <DeletionForm email={email} onDeleted={() => setIsDeleted(true)} />;
}

function DeletionForm({
  email,
  onDeleted,
}: {
  email: string;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useCredentialsForm({
    email,
    password: 'current',
    async onSubmit(credentials) {
      const failure = await deleteAccount(services, credentials);
      if (!failure) onDeleted();
      return failure;
    },
  });
  return (
    <AppScreen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      failure={<AuthFailureNotice failure={form.failure} />}
      footer={
        <AppButton
          variant="danger"
          label={t('account.deletion.confirm')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <AppText>{t('account.deletion.body', { email })}</AppText>
      <PasswordField
        control={form.control}
        hint={t('account.deletion.passwordHint')}
      />
      <Notice
        icon={Smartphone}
        title={t('account.deletion.keptTitle')}
        body={t('account.deletion.keptBody')}
      />
    </AppScreen>
  );
}

function AccountDeleted() {
  const { t } = useTranslation();
  return (
    <AppScreen
      footer={
        <AppButton
          label={t('account.deletion.done')}
          onPress={() => router.dismissTo('/settings')}
        />
      }
    >
      <PageMessage
        icon={CircleCheck}
        title={t('account.deletion.doneTitle')}
        body={t('account.deletion.doneBody')}
      />
    </AppScreen>
  );
}
