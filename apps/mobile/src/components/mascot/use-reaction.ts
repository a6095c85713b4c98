import { useEffect } from 'react';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useMotion } from '../ui/use-motion';
import type { PoseName } from './poses';

export type MovingPart = 'figure' | 'head' | 'arm';

interface Reaction {
  part: MovingPart;
  motion: 'lift' | 'slide' | 'turn';
  /** Evenly spaced, from rest to rest. */
  keyframes: number[];
}

/** A hop, a wave, a shake of the head and a tilt. */
const REACTIONS: Partial<Record<PoseName, Reaction>> = {
  certified: { part: 'figure', motion: 'lift', keyframes: [0, -12, 0, -6, 0] },
  likely_ok: { part: 'arm', motion: 'turn', keyframes: [0, 24, -8, 24, 0] },
  concerns: { part: 'head', motion: 'slide', keyframes: [0, -4, 4, -4, 4, 0] },
  insufficient: { part: 'head', motion: 'turn', keyframes: [0, 20, 20, -4, 0] },
};
const DURATION_MS = 1100;

/** Plays the pose's one short reaction, and gives the style for whichever part makes it. */
export function useReaction(pose: PoseName) {
  const reaction = useMotion() ? REACTIONS[pose] : undefined;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    if (reaction) progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress, reaction]);

  const style = useAnimatedStyle(() => {
    if (!reaction) return {};
    const { motion, keyframes } = reaction;
    const times = keyframes.map((_, at) => at / (keyframes.length - 1));
    const value = interpolate(progress.get(), times, keyframes);
    if (motion === 'lift') return { transform: [{ translateY: value }] };
    if (motion === 'slide') return { transform: [{ translateX: value }] };
    return { transform: [{ rotate: `${value}deg` }] };
  });

  return (part: MovingPart) => (part === reaction?.part ? style : undefined);
}
