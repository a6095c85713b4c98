import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { PageMessage } from '../ui/page-message';

/** Fills a page that could not be shown without reading the phone's storage. */
export function StorageUnavailable({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <PageMessage
      icon={HardDrive}
      title={t('shell.storage.unavailableTitle')}
      body={t('shell.storage.unavailableBody')}
    >
      <AppButton label={t('common.retry')} onPress={onRetry} />
    </PageMessage>
  );
}
