import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProduct, type FoundProduct } from '../../store/product-store';
import { MissingScreen } from '../shell/missing-screen';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageMessage } from '../ui/page-message';
import { ScreenHeader } from '../ui/screen-header';
import { ProductSkeleton } from './product-skeleton';

interface WithProductProps {
  id: string;
  children: (found: FoundProduct) => ReactNode;
}

/** Opens the product that a route names, with a whole screen for each way that can go. */
export function WithProduct({ id, children }: WithProductProps) {
  const { t } = useTranslation();
  const stored = useProduct(id);
  if (stored.state === 'found') return children(stored);
  if (stored.state === 'missing') return <MissingScreen />;
  return (
    <AppScreen header={<ScreenHeader />}>
      {stored.state === 'loading' ? (
        <ProductSkeleton />
      ) : (
        <PageMessage
          icon={HardDrive}
          title={t('shell.storage.unavailableTitle')}
          body={t('shell.storage.unavailableBody')}
        >
          <AppButton label={t('common.retry')} onPress={stored.retry} />
        </PageMessage>
      )}
    </AppScreen>
  );
}
