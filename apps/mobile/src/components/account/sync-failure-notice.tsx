import { MAX_MEMBERS } from '@meercart/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { syncNow, useSyncStore } from '../../store/sync-store';
import { Notice } from '../ui/notice';

export function SyncFailureNotice() {
  const { t } = useTranslation();
  const services = useServices();
  const sync = useSyncStore();
  if (sync.state !== 'failed') return null;
  return (
    <Notice
      isError
      icon={CloudOff}
      title={t('account.sync.failed')}
      body={t(`account.sync.failures.${sync.failure}`, { most: MAX_MEMBERS })}
      onRetry={() => syncNow(services)}
    />
  );
}
