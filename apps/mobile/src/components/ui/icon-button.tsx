import { AppIcon, type Icon } from './app-icon';
import type { Tone } from './app-text';
import { Tappable } from './tappable';
import { useSingleFlight, type Action } from './use-single-flight';

const VARIANTS = {
  soft: { fill: 'bg-soft', tone: 'ink' },
  solid: { fill: 'bg-ink', tone: 'canvas' },
  plain: { fill: '', tone: 'muted' },
  /** Over the camera or a photo. */
  overlay: { fill: 'bg-scrim', tone: 'white' },
  light: { fill: 'bg-white', tone: 'black' },
} satisfies Record<string, { fill: string; tone: Tone }>;

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
}: IconButtonProps) {
  const { run } = useSingleFlight(onPress);
  const { fill, tone } = VARIANTS[variant];
  return (
    <Tappable
      label={label}
      onPress={run}
      className={`h-11 w-11 items-center justify-center rounded-full ${fill}`}
    >
      <AppIcon icon={icon} tone={tone} size={20} />
    </Tappable>
  );
}
