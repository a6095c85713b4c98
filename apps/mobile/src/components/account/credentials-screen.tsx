import { router, useFocusEffect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services';
import {
  createAccount,
  signIn,
  useAccountStore,
} from '../../store/account-store';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { Notice } from '../ui/notice';
import { ScreenHeader } from '../ui/screen-header';
import { AuthFailureNotice } from './auth-failure-notice';
import { EmailField } from './email-field';
import { PasswordField } from './password-field';
import {
  MIN_PASSWORD_LENGTH,
  useCredentialsForm,
} from './use-credentials-form';

export function CredentialsScreen({
  purpose,
}: {
  purpose: 'signIn' | 'createAccount';
}) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const isNew = purpose === 'createAccount';
  const form = useCredentialsForm({
    password: isNew ? 'new' : 'current',
    onSubmit: (credentials) =>
      (isNew ? createAccount : signIn)(auth, credentials),
  });

  const isSignedIn = useAccountStore(({ user }) => user !== null);
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.dismissTo('/settings/account');
    }, [isSignedIn]),
  );

  const title = t(`account.${purpose}`);
  const rule = t('account.form.passwordRule', { count: MIN_PASSWORD_LENGTH });
  return (
    <AppScreen
      header={<ScreenHeader title={title} />}
      failure={<AuthFailureNotice failure={form.failure} />}
      footer={
        <AppButton
          label={title}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <View className="gap-4">
        <EmailField
          control={form.control}
          returnKeyType="next"
          onSubmit={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          isNew={isNew}
          hint={isNew ? rule : undefined}
          onSubmit={form.submit}
        />
        {!isNew && (
          <AppButton
            size="small"
            variant="quiet"
            className="-my-2 -ml-4 self-start"
            label={t('account.reset.link')}
            onPress={() => router.navigate('/settings/account/reset')}
          />
        )}
      </View>
      <Notice
        icon={RefreshCw}
        title={t('account.syncs.title')}
        body={t('account.form.consent')}
      />
    </AppScreen>
  );
}
