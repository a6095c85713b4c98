import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/services';
import { refreshProduct, wantsRefresh } from '../../store/listings';
import { useProductRecords } from '../../store/product-records';
import { useRetryOnReconnect } from './use-retry-on-reconnect';

/** Looks a product up again behind its Result, and after a failure when the connection returns. */
export function useProductRefresh(id: string) {
  const { functions } = useServices();
  const isOpen = useProductRecords(({ opened }) => Boolean(opened.get(id)));
  const [state, setState] = useState<'idle' | 'refreshing' | 'failed'>('idle');
  const hasFailed = state === 'failed';

  const retry = useCallback(async () => {
    setState('refreshing');
    setState((await refreshProduct(functions, id)) ? 'idle' : 'failed');
  }, [functions, id]);

  useEffect(() => {
    if (isOpen && wantsRefresh(id)) void retry();
  }, [id, isOpen, retry]);

  useRetryOnReconnect(hasFailed, retry);

  return { isRefreshing: state === 'refreshing', hasFailed, retry };
}
