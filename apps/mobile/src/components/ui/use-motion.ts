import { useReducedMotion } from 'react-native-reanimated';
import { useSettingsStore } from '../../store/settings-store';

/** Whether anything may move: Animations is on, and the system does not ask for reduced motion. */
export function useMotion(): boolean {
  const isReduced = useReducedMotion();
  return useSettingsStore((settings) => settings.animations) && !isReduced;
}
