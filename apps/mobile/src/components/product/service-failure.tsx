import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { PageMessage } from '../ui/page-message';

export function ServiceFailure({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => void network.isOffline().then(setIsOffline), [network]);
  return (
    <PageMessage
      icon={CloudOff}
      title={t('products.failure.title')}
      body={t(`products.failure.${isOffline ? 'offline' : 'unreachable'}`)}
    >
      {children}
    </PageMessage>
  );
}
