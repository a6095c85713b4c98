import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** The system theme's colours, for whatever a class name cannot style. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
