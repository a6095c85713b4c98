import { Pressable, type PressableProps, type Role } from 'react-native';
import { pressHandlers } from './press-handlers';

interface TappableProps extends PressableProps {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  onPress: () => void;
}

/** The base of everything that can be tapped: named, thumb-sized, and visibly pressed. */
export function Tappable({
  label,
  role = 'button',
  className = '',
  onPress,
  ...props
}: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...pressHandlers(onPress)}
      {...props}
    />
  );
}
