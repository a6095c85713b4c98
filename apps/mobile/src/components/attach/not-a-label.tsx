import Barcode from 'lucide-react-native/icons/barcode';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';

export function NotALabel() {
  const { t } = useTranslation();
  return (
    <AppScreen header={<ScreenHeader />}>
      <PageMessage
        icon={Barcode}
        title={t('attach.notALabel.title')}
        body={t('attach.notALabel.body')}
      />
    </AppScreen>
  );
}
