import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { usePalette } from '../../theme/use-palette';
import { useMotion } from '../ui/use-motion';

export function AppFrame({ children }: { children: ReactNode }) {
  const { canvas } = usePalette();
  const hasMotion = useMotion();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: canvas }}>
      <StatusBar style="auto" />
      {!hasMotion && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      {children}
    </GestureHandlerRootView>
  );
}
