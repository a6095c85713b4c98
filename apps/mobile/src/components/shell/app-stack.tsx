import { Stack } from 'expo-router';
import { usePalette } from '../../theme/use-palette';
import { useMotion } from '../ui/use-motion';
import { CrashScreen } from './crash-screen';

export function AppStack() {
  const { canvas } = usePalette();
  const hasMotion = useMotion();
  return (
    <Stack
      // Each screen fails alone, so the tabs and any form behind it are still there.
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{
        headerShown: false,
        animation: hasMotion ? 'default' : 'none',
        contentStyle: { backgroundColor: canvas },
      }}
    />
  );
}
