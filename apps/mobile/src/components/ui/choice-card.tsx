import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { AppIcon, type Icon } from './app-icon';
import { AppText } from './app-text';
import { Tappable } from './tappable';

interface ChoiceCardProps {
  title: string;
  detail: string;
  icon?: Icon;
  role: 'checkbox' | 'radio';
  isChosen: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  detail,
  icon,
  isChosen,
  ...props
}: ChoiceCardProps) {
  const tone = isChosen ? 'canvas' : 'ink';
  return (
    <Tappable
      label={title}
      accessibilityHint={detail}
      aria-checked={isChosen}
      className={`flex-row items-center gap-4 rounded-notice p-4 ${isChosen ? 'bg-ink' : 'bg-soft'}`}
      {...props}
    >
      {icon && <AppIcon icon={icon} tone={tone} size={24} />}
      <View className="flex-1 gap-1 py-0.5">
        <AppText variant="lead" tone={tone}>
          {title}
        </AppText>
        <AppText variant="detail" tone={isChosen ? 'canvas' : 'muted'}>
          {detail}
        </AppText>
      </View>
      <AppIcon icon={isChosen ? CircleCheck : Circle} tone={tone} />
    </Tappable>
  );
}
