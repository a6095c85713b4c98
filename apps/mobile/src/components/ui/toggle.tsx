import { View } from 'react-native';
import { RowText, type RowTextProps } from './row-text';
import { Tappable } from './tappable';

interface ToggleState {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function switchProps({ isOn, onChange }: ToggleState) {
  return {
    role: 'switch',
    'aria-checked': isOn,
    onPress: () => onChange(!isOn),
  } as const;
}

export function Toggle({ label, ...state }: ToggleState & { label: string }) {
  return (
    <Tappable label={label} className="justify-center" {...switchProps(state)}>
      <Track isOn={state.isOn} />
    </Tappable>
  );
}

/** A switch whose whole row is its touch target. */
export function ToggleRow({
  isOn,
  onChange,
  ...text
}: ToggleState & RowTextProps) {
  return (
    <Tappable
      label={text.title}
      accessibilityHint={text.detail}
      className="flex-row items-center gap-3 py-3"
      {...switchProps({ isOn, onChange })}
    >
      <RowText {...text} />
      <Track isOn={isOn} />
    </Tappable>
  );
}

function Track({ isOn }: { isOn: boolean }) {
  return (
    <View
      className={`w-12 rounded-full p-1 ${isOn ? 'items-end bg-ink' : 'items-start bg-outline'}`}
    >
      <View className="h-5 w-5 rounded-full bg-canvas" />
    </View>
  );
}
