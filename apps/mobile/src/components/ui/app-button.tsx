import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import { AppIcon, type Icon } from './app-icon';
import { AppText, type Tone } from './app-text';
import { Tappable } from './tappable';
import { useMotion } from './use-motion';
import { useSingleFlight, type Action } from './use-single-flight';

const VARIANTS = {
  primary: { fill: 'bg-ink', tone: 'canvas' },
  secondary: { fill: 'bg-soft', tone: 'ink' },
  quiet: { fill: '', tone: 'ink' },
  danger: { fill: 'bg-alert', tone: 'white' },
  quietDanger: { fill: '', tone: 'conflict' },
  /** On a notice or another soft fill. */
  raised: { fill: 'bg-canvas', tone: 'ink' },
  /** On the camera or the allergen warning, which are the same in both themes. */
  light: { fill: 'bg-white', tone: 'black' },
} satisfies Record<string, { fill: string; tone: Tone }>;

const SIZES = {
  small: { box: 'px-4 py-2', text: 'label', icon: 16 },
  regular: { box: 'px-5 py-3.5', text: 'strong', icon: 18 },
  large: { box: 'px-6 py-5', text: 'lead', icon: 24 },
} as const;

interface AppButtonProps {
  label: string;
  /** While a promise that it returns is pending, the button is busy. */
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: Icon;
  disabled?: boolean;
  /** For an action that was started elsewhere, such as from the keyboard. */
  isBusy?: boolean;
  className?: string;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isBusy = false,
  className = '',
}: AppButtonProps) {
  const { run, isRunning } = useSingleFlight(onPress);
  const { fill, tone } = VARIANTS[variant];
  const { box, text, icon: iconSize } = SIZES[size];

  return (
    <Tappable
      label={label}
      aria-busy={isRunning || isBusy}
      disabled={disabled}
      onPress={run}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full ${box} ${fill} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isRunning || isBusy ? (
        <BusyMark tone={tone} />
      ) : (
        icon && <AppIcon icon={icon} tone={tone} size={iconSize} />
      )}
      <AppText variant={text} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}

function BusyMark({ tone }: { tone: Tone }) {
  const color = usePalette()[tone];
  if (!useMotion()) return <AppIcon icon={Ellipsis} tone={tone} size={20} />;
  return <ActivityIndicator aria-hidden color={color} />;
}
