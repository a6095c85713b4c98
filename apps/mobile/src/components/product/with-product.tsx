import type { ReactNode } from 'react';
import { useProduct, type FoundProduct } from '../../store/product-store';
import { MissingScreen } from '../shell/missing-screen';
import { StorageUnavailable } from '../shell/storage-unavailable';
import { AppScreen } from '../ui/app-screen';
import { ScreenHeader } from '../ui/screen-header';
import { ProductSkeleton } from './product-skeleton';

interface WithProductProps {
  id: string;
  children: (found: FoundProduct) => ReactNode;
}

/** Opens the product that a route names, with a whole screen for each way that can go. */
export function WithProduct({ id, children }: WithProductProps) {
  const stored = useProduct(id);
  if (stored.state === 'found') return children(stored);
  if (stored.state === 'missing') return <MissingScreen />;
  return (
    <AppScreen header={<ScreenHeader />}>
      {stored.state === 'loading' ? (
        <ProductSkeleton />
      ) : (
        <StorageUnavailable onRetry={stored.retry} />
      )}
    </AppScreen>
  );
}
