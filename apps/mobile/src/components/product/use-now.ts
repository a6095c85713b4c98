import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const MINUTE_MS = 60_000;

/** Keeps "2 min ago" true on a tab that stays mounted. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(Date.now());
      tick();
      const timer = setInterval(tick, MINUTE_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
