import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services';
import { signOut } from '../../store/account-store';
import { syncNow } from '../../store/sync-store';
import { AppButton } from '../ui/app-button';
import { AppIcon } from '../ui/app-icon';
import { AppScreen } from '../ui/app-screen';
import { LinkRow } from '../ui/link-row';
import { RowText } from '../ui/row-text';
import { Rows } from '../ui/rows';
import { ScreenHeader } from '../ui/screen-header';
import { Section } from '../ui/section';
import { LIVE_REGION, useAnnouncement } from '../ui/use-announcement';
import { SyncFacts } from './sync-facts';
import { SyncFailureNotice } from './sync-failure-notice';
import { useSyncSummary } from './use-sync-summary';

export function SignedInScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const summary = useSyncSummary();
  useAnnouncement(summary);
  return (
    <AppScreen
      header={<ScreenHeader title={t('account.title')} />}
      footer={
        <AppButton
          icon={RefreshCw}
          label={t('account.sync.now')}
          onPress={() => syncNow(services)}
        />
      }
    >
      <View {...LIVE_REGION} className="flex-row items-center gap-3">
        <View className="rounded-full bg-soft p-4">
          <AppIcon icon={User} size={24} />
        </View>
        <RowText title={email} detail={summary} />
      </View>
      <SyncFailureNotice />
      <Section title={t('account.howItWorks')}>
        <SyncFacts />
      </Section>
      <Section title={t('account.manage')}>
        <Rows>
          <LinkRow
            icon={LogOut}
            title={t('account.signOut')}
            detail={t('account.signOutDetail')}
            onPress={() => signOut(services.auth)}
          />
          <LinkRow
            icon={Trash}
            tone="conflict"
            title={t('account.deletion.title')}
            onPress={() => router.navigate('/settings/account/delete')}
          />
        </Rows>
      </Section>
    </AppScreen>
  );
}
