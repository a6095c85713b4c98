import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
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
      {/* Most visits never type, so start-up does not load the keyboard. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
