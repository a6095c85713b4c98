import { useEffect } from 'react';
import { useServices } from '../../services/services';

/** Tries again by itself when the connection returns, if being offline is why something failed. */
export function useRetryOnReconnect(
  hasFailed: boolean,
  retry: () => unknown,
): void {
  const { network } = useServices();
  useEffect(() => {
    if (!hasFailed) return;
    // Phones also announce a connection they never lost, which would retry without end.
    let wasOffline = false;
    void network.isOffline().then((isOffline) => (wasOffline = isOffline));
    return network.onReconnect(() => {
      if (wasOffline) retry();
    });
  }, [network, hasFailed, retry]);
}
