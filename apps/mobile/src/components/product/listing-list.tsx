import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { currentProduct, type ProductRecord } from '../../lib/product-record';
import { StorageUnavailable } from '../shell/storage-unavailable';
import { AppButton } from '../ui/app-button';
import { LiveText } from '../ui/live-text';
import { Notice } from '../ui/notice';
import { NoRows, RowList } from '../ui/row-list';
import { Skeleton } from '../ui/skeleton';
import { LookupStatus } from './lookup-status';
import { ProductRow, ProductRowBones } from './product-row';
import { ServiceFailure } from './service-failure';
import { checkListing } from './start-check';
import type { useListings } from './use-listings';

const SKELETON_ROWS = 6;

interface ListingListProps extends ReturnType<typeof useListings> {
  pendingLabel: string;
  /** Stands above the rows. */
  caption: string;
  footer?: ReactElement | null;
  empty: ReactElement;
}

/** Products from the databases: loading, failed, partly failed, empty or listed. */
export function ListingList({
  listings,
  attempt,
  hasFailure,
  hasStorageFailure,
  retry,
  pendingLabel,
  caption,
  footer,
  empty,
}: ListingListProps) {
  const { t } = useTranslation();

  if (attempt !== null) {
    return (
      <NoRows>
        <LookupStatus attempt={attempt} label={pendingLabel} />
        <Skeleton>
          <View>
            {Array.from({ length: SKELETON_ROWS }, (_, row) => (
              <ProductRowBones key={row} />
            ))}
          </View>
        </Skeleton>
      </NoRows>
    );
  }
  if (hasStorageFailure) {
    return (
      <NoRows>
        <StorageUnavailable onRetry={retry} />
      </NoRows>
    );
  }
  if (listings.length === 0) {
    const failure = (
      <ServiceFailure>
        <AppButton label={t('common.retry')} onPress={retry} />
      </ServiceFailure>
    );
    return <NoRows>{hasFailure ? failure : empty}</NoRows>;
  }
  return (
    <RowList
      data={listings}
      keyExtractor={({ product }) => product.id}
      renderItem={({ item }) => <ListingRow record={item} />}
      ListHeaderComponent={
        <View className="gap-3">
          {hasFailure && <PartlyFailedNotice onRetry={retry} />}
          <LiveText variant="label" tone="muted" numberOfLines={2}>
            {caption}
          </LiveText>
        </View>
      }
      ListFooterComponent={footer}
    />
  );
}

const ListingRow = memo(function ListingRow({
  record,
}: {
  record: ProductRecord;
}) {
  const product = useMemo(() => currentProduct(record), [record]);
  return <ProductRow product={product} onPress={() => checkListing(record)} />;
});

function PartlyFailedNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      isNews
      icon={CloudOff}
      title={t('products.partlyFailed.title')}
      body={t('products.partlyFailed.body')}
      onRetry={onRetry}
    />
  );
}
