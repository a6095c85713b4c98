import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type Icon } from './app-icon';
import { AppText } from './app-text';
import { Tappable } from './tappable';

const PILL = 'max-w-full flex-row items-center gap-1.5 rounded-full py-2';

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function Chip({ label, icon }: { label: string; icon: Icon }) {
  return (
    <View className={`${PILL} bg-soft px-3.5`}>
      <AppIcon icon={icon} size={14} />
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  accessibilityHint?: string | undefined;
  role: 'checkbox' | 'radio';
  isChosen: boolean;
  onPress: () => void;
}

export function ChoiceChip({ isChosen, ...props }: ChoiceChipProps) {
  return (
    <Tappable
      aria-checked={isChosen}
      // The tick takes its room from the padding, so that no chip moves under the next tap.
      className={`${PILL} justify-center ${isChosen ? 'bg-ink pl-2.5 pr-3.5' : 'bg-soft px-[22px]'}`}
      {...props}
    >
      {isChosen && <AppIcon icon={Check} tone="canvas" size={14} />}
      <AppText
        variant="label"
        tone={isChosen ? 'canvas' : 'ink'}
        className="shrink"
      >
        {props.label}
      </AppText>
    </Tappable>
  );
}
