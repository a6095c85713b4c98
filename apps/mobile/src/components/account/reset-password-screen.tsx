import { router } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { AppText } from '../ui/app-text';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';
import { AuthFailureNotice } from './auth-failure-notice';
import { EmailField } from './email-field';
import { useCredentialsForm } from './use-credentials-form';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useCredentialsForm({
    password: 'none',
    async onSubmit({ email }) {
      const result = await auth.sendPasswordReset(email);
      if (!result.ok) return result.failure;
      setSentTo(email);
      return null;
    },
  });
  const header = <ScreenHeader title={t('account.reset.title')} />;

  if (sentTo !== null) {
    return (
      <AppScreen
        header={header}
        footer={
          <AppButton
            label={t('account.reset.back')}
            onPress={() => router.dismissTo('/settings/account/sign-in')}
          />
        }
      >
        <PageMessage
          icon={MailCheck}
          title={t('account.reset.sentTitle')}
          body={t('account.reset.sentBody', { email: sentTo })}
        />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      header={header}
      footer={
        <AppButton
          label={t('account.reset.send')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
      failure={<AuthFailureNotice failure={form.failure} />}
    >
      <AppText tone="muted">{t('account.reset.body')}</AppText>
      <EmailField
        control={form.control}
        returnKeyType="send"
        onSubmit={form.submit}
      />
    </AppScreen>
  );
}
