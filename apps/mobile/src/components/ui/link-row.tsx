import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AppIcon, type Icon } from './app-icon';
import { RowText, type RowTextProps } from './row-text';
import { Tappable } from './tappable';
import { useSingleFlight, type Action } from './use-single-flight';

interface LinkRowProps extends RowTextProps {
  onPress: Action;
  trailingIcon?: Icon;
}

export function LinkRow({
  onPress,
  trailingIcon = ChevronRight,
  ...text
}: LinkRowProps) {
  const { run } = useSingleFlight(onPress);
  return (
    <Tappable
      label={[text.title, text.detail].filter(Boolean).join(', ')}
      onPress={run}
      className="flex-row items-center gap-3 py-3.5"
    >
      <RowText {...text} />
      <AppIcon icon={trailingIcon} tone="muted" size={18} />
    </Tappable>
  );
}
