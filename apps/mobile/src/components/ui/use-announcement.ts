import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const TURNS = {
  /** Nothing can cut it short, not even the arrival of its own screen. */
  first: { priority: 'high' },
  next: { queue: true },
} as const;

const IS_BROWSER = Platform.OS === 'web';

/** A browser has no announcements, so the view that holds the words takes these props. */
export const LIVE_REGION = IS_BROWSER
  ? ({ 'aria-live': 'polite' } as const)
  : {};

/** Has a phone's screen reader say the words when they come into view, and when they change. */
export function useAnnouncement(
  words: string,
  turn: keyof typeof TURNS = 'next',
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (IS_BROWSER || !isFocused || words === '') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(words, TURNS[turn]);
  }, [isFocused, words, turn]);
}
