import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  function goHome() {
    router.dismissTo('/');
    return retry();
  }

  return (
    <AppScreen header={<ScreenHeader />}>
      <PageMessage
        icon={TriangleAlert}
        title={t('shell.crash.title')}
        body={t('shell.crash.body')}
      >
        <AppButton label={t('common.goHome')} onPress={goHome} />
        <AppButton variant="quiet" label={t('common.retry')} onPress={retry} />
      </PageMessage>
    </AppScreen>
  );
}
