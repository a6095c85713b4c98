import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';

/** For an unknown address, and for any route opened with an unknown id. */
export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <AppScreen header={<ScreenHeader />}>
      <PageMessage
        icon={Signpost}
        title={t('shell.notFound.title')}
        body={t('shell.notFound.body')}
      >
        <AppButton
          label={t('common.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </PageMessage>
    </AppScreen>
  );
}
