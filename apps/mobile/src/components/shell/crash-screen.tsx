import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  function goHome() {
    router.replace('/');
    return retry();
  }

  return (
    <AppScreen>
      <PageMessage
        icon={TriangleAlert}
        title={t('shell.crash.title')}
        body={t('shell.crash.body')}
      >
        <AppButton label={t('common.goHome')} onPress={goHome} />
      </PageMessage>
    </AppScreen>
  );
}
