import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountStore } from '../../store/account-store';
import { Mascot } from '../mascot/mascot';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { Notice } from '../ui/notice';
import { PageTitle } from '../ui/page-title';
import { ScreenHeader } from '../ui/screen-header';
import { useIsCramped } from '../ui/use-is-cramped';
import { SyncFacts } from './sync-facts';

export function SignedOutScreen() {
  const { t } = useTranslation();
  const hasExpired = useAccountStore((account) => account.hasExpired);
  const isCramped = useIsCramped();
  return (
    <AppScreen
      header={<ScreenHeader title={t('account.title')} />}
      footer={
        <>
          <AppButton
            label={t('account.signIn')}
            onPress={() => router.navigate('/settings/account/sign-in')}
          />
          <AppButton
            variant="secondary"
            label={t('account.createAccount')}
            onPress={() => router.navigate('/settings/account/create')}
          />
        </>
      }
    >
      {hasExpired && (
        <Notice
          isNews
          icon={LogOut}
          title={t('account.intro.expiredTitle')}
          body={t('account.intro.expiredBody')}
        />
      )}
      <View className="flex-row items-center justify-between gap-4">
        <PageTitle
          title={t('account.intro.title')}
          detail={t('account.intro.body')}
        />
        {!isCramped && <Mascot pose="lookout" height={120} />}
      </View>
      <SyncFacts />
    </AppScreen>
  );
}
