import { useTranslation } from 'react-i18next';
import { Mascot } from '../../components/mascot/mascot';
import { AppScreen } from '../../components/ui/app-screen';
import { ScreenHeader } from '../../components/ui/screen-header';

export default function HomeRoute() {
  const { t } = useTranslation();
  return (
    <AppScreen
      isTab
      header={<ScreenHeader isTab title={t('common.appName')} />}
    >
      <Mascot pose="lookout" height={120} />
    </AppScreen>
  );
}
