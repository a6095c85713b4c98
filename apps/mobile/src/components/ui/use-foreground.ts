import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs a stable callback now, and each time the app returns to the foreground. */
export function useForeground(callback: () => void): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
