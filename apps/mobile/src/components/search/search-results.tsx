import type { LookupRequest } from '@meercart/shared';
import Camera from 'lucide-react-native/icons/camera';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ListingList } from '../product/listing-list';
import { startCheckAt } from '../product/start-check';
import { useListings } from '../product/use-listings';
import { AppButton } from '../ui/app-button';
import { PageMessage } from '../ui/page-message';

export type SearchRequest = Extract<LookupRequest, { by: 'words' }>;

interface SearchResultsProps {
  request: SearchRequest;
  /** Typing leaves out Open Food Facts, so its results offer the full search. */
  onSubmit: () => void;
}

export function SearchResults({ request, onSubmit }: SearchResultsProps) {
  const { t } = useTranslation();
  const lookup = useListings(request);
  const emptyState = request.submitted ? 'empty' : 'noQuickMatch';
  return (
    <ListingList
      {...lookup}
      pendingLabel={t('search.searching')}
      caption={t('search.found', { count: lookup.listings.length })}
      footer={
        request.submitted ? null : (
          <AppButton
            variant="secondary"
            label={t('search.more')}
            onPress={onSubmit}
            className="mt-3"
          />
        )
      }
      empty={
        <PageMessage
          icon={SearchX}
          title={t(`search.${emptyState}.title`)}
          body={t(`search.${emptyState}.body`)}
        >
          {request.submitted ? (
            <AppButton
              icon={Camera}
              label={t('products.photograph')}
              onPress={() => startCheckAt('/capture')}
            />
          ) : (
            <AppButton label={t('search.more')} onPress={onSubmit} />
          )}
        </PageMessage>
      }
    />
  );
}
