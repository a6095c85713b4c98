import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import Milestone from 'lucide-react-native/icons/milestone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useEntitlementStore } from '../../store/entitlement-store';
import { AccountRow } from '../account/account-row';
import { AppScreen } from '../ui/app-screen';
import { LinkRow } from '../ui/link-row';
import { Rows } from '../ui/rows';
import { ScreenHeader } from '../ui/screen-header';
import { ClearDataRow } from './clear-data-row';
import { DefaultStrictness } from './default-strictness';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { isPremium } = useEntitlementStore();
  return (
    <AppScreen header={<ScreenHeader title={t('settings.title')} />}>
      <Rows>
        <AccountRow />
        <LinkRow
          icon={Sparkles}
          title={t('paywall.name')}
          detail={t(
            isPremium ? 'settings.premiumActive' : 'settings.premiumOffer',
          )}
          onPress={() => router.navigate('/paywall')}
        />
      </Rows>
      <DefaultStrictness />
      <Rows>
        <LinkRow
          icon={FlaskConical}
          title={t('settings.experimental.title')}
          detail={t('settings.experimental.animations')}
          onPress={() => router.navigate('/settings/experimental')}
        />
        <LinkRow
          icon={Milestone}
          title={t('settings.roadmap')}
          detail={t('settings.roadmapDetail')}
          onPress={() => router.navigate('/settings/roadmap')}
        />
        <LinkRow
          icon={Info}
          title={t('about.title')}
          detail={t('about.detail')}
          onPress={() => router.navigate('/settings/about')}
        />
        <ClearDataRow />
      </Rows>
    </AppScreen>
  );
}
