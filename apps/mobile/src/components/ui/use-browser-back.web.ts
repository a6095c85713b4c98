import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Holds the browser's Back button, which the router follows without asking the screen. */
export function useBrowserBack(isHeld: boolean, onPress: () => void): void {
  const isFocused = useIsFocused();
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    const isBack = event.navigationType === 'traverse' && event.userInitiated;
    if (!isHeld || !isFocused || !isBack || !event.cancelable) return;
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    window.navigation?.addEventListener('navigate', onNavigate);
    return () => window.navigation?.removeEventListener('navigate', onNavigate);
  }, []);
}
