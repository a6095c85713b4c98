import { Stack } from 'expo-router';
import { usePalette } from '../../theme/use-palette';
import { useMotion } from '../ui/use-motion';

export function AppStack() {
  const { canvas } = usePalette();
  const hasMotion = useMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: hasMotion ? 'default' : 'none',
        contentStyle: { backgroundColor: canvas },
      }}
    />
  );
}
