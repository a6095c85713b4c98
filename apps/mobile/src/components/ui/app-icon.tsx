import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import type { Tone } from './app-text';

export type Icon = LucideIcon;

interface AppIconProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const AppIcon = memo(function AppIcon({
  icon: Glyph,
  tone = 'ink',
  size = 22,
}: AppIconProps) {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[tone]} size={size} strokeWidth={2.2} />
    </View>
  );
});
