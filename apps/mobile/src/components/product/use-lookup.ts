import { useCallback, useEffect, useMemo, useState } from 'react';
import type { LookupControls } from '../../services/product-lookup';
import type { ListingLookup } from '../../store/listings';
import { useRetryOnReconnect } from './use-retry-on-reconnect';

type Progress<Found> =
  ListingLookup<Found> | { outcome: 'pending'; attempt: number };

const STARTED = { outcome: 'pending', attempt: 1 } as const;

/**
 * Runs a lookup for as long as the screen is open. A new `find` cancels the one before, whose
 * reply is then never shown. A failed lookup runs again when the connection returns.
 */
export function useLookup<Found>(
  find: (controls: LookupControls) => Promise<ListingLookup<Found>>,
) {
  const [round, setRound] = useState(0);
  const run = useMemo(() => ({ find, round }), [find, round]);
  const [latest, setLatest] = useState<{
    run: typeof run;
    progress: Progress<Found>;
  }>();
  const progress: Progress<Found> =
    latest?.run === run ? latest.progress : STARTED;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (progress: Progress<Found>) => {
      if (!signal.aborted) setLatest({ run, progress });
    };
    const onRetry = (attempt: number) => report({ ...STARTED, attempt });
    run
      .find({ signal, onRetry })
      .then(report, () => report({ outcome: 'failed' }));
    return () => controller.abort();
  }, [run]);

  const retry = useCallback(() => setRound((last) => last + 1), []);
  useRetryOnReconnect(progress.outcome === 'failed', retry);

  return { progress, retry };
}
