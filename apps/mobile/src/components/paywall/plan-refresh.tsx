import { useCallback, useEffect } from 'react';
import { useServices } from '../../services/services';
import { refreshEntitlement } from '../../store/entitlement-store';
import { refreshQuota } from '../../store/quota-store';
import { useForeground } from '../ui/use-foreground';

const MINUTE_MS = 60_000;

/** Keeps Premium in step with the app store, and the free checks with the clock. */
export function PlanRefresh() {
  const { billing } = useServices();

  useForeground(
    useCallback(() => {
      refreshQuota();
      if (billing) void refreshEntitlement(billing);
    }, [billing]),
  );

  // On each minute, since a timer set for midnight would miss a change of clock or time zone.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      refreshQuota();
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    tick();
    return () => clearTimeout(timer);
  }, []);

  return null;
}
