import type { LookupRequest, LookupResult } from '@meercart/shared';
import { useCallback } from 'react';
import type { LookupControls } from '../../services/product-lookup';
import { useServices } from '../../services/services';
import { findListings, useListedRecords } from '../../store/listings';
import { useLookup } from './use-lookup';

const NOTHING: LookupResult = { products: [], failedSources: [] };

/** The databases' products for a search or a category. Each new `request` is one call. */
export function useListings(request: LookupRequest) {
  const { functions } = useServices();
  const { progress, retry } = useLookup(
    useCallback(
      (controls: LookupControls) => findListings(functions, request, controls),
      [functions, request],
    ),
  );
  const { products, failedSources } =
    progress.outcome === 'found' ? progress : NOTHING;
  return {
    listings: useListedRecords(products),
    /** Null once the lookup has ended. */
    attempt: progress.outcome === 'pending' ? progress.attempt : null,
    /** The service or one of its databases gave no answer, so an empty list proves nothing. */
    hasFailure: progress.outcome === 'failed' || failedSources.length > 0,
    hasStorageFailure: progress.outcome === 'storage_failed',
    retry,
  };
}
