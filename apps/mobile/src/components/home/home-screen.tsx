import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { RecentChecks } from '../product/recent-checks';
import { AppScreen } from '../ui/app-screen';
import { Deferred } from '../ui/deferred';
import { IconButton } from '../ui/icon-button';
import { ScreenHeader } from '../ui/screen-header';
import { ActiveStack } from './active-stack';
import { Greeting } from './greeting';
import { WaysToCheck } from './ways-to-check';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <AppScreen
      isTab
      header={
        <ScreenHeader isTab title={t('common.appName')}>
          <IconButton
            icon={Users}
            label={t('household.title')}
            onPress={() => router.navigate('/household')}
          />
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </ScreenHeader>
      }
    >
      <Greeting />
      <WaysToCheck />
      <ActiveStack />
      <Deferred>
        <RecentChecks />
      </Deferred>
    </AppScreen>
  );
}
