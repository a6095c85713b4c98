import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountStore } from '../../store/account-store';
import { useSyncStore } from '../../store/sync-store';
import { LinkRow } from '../ui/link-row';
import { SyncFailureNotice } from './sync-failure-notice';
import { useSyncSummary } from './use-sync-summary';

/** For Settings: who is signed in, and the last sync or its failure. */
export function AccountRow() {
  const { t } = useTranslation();
  const { user, hasExpired } = useAccountStore();
  const hasFailed = useSyncStore(({ state }) => state === 'failed');
  const summary = useSyncSummary();
  const invitation = t(hasExpired ? 'account.rowExpired' : 'account.rowDetail');
  return (
    <View className={hasFailed ? 'pb-3.5' : ''}>
      <LinkRow
        icon={CircleUser}
        title={user?.email ?? t('account.signIn')}
        detail={user ? summary : invitation}
        onPress={() => router.navigate('/settings/account')}
      />
      <SyncFailureNotice />
    </View>
  );
}
