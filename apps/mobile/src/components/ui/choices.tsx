import { View } from 'react-native';
import type { Icon } from './app-icon';
import { ChipGroup, ChoiceChip } from './chip';
import { ChoiceCard } from './choice-card';

export interface Choice {
  label: string;
  /** A card shows these two. A chip gives only the detail, to a screen reader. */
  detail?: string;
  icon?: Icon;
  isChosen: boolean;
  onPress: () => void;
}

export interface ChoicesProps {
  label: string;
  role: 'checkbox' | 'radio';
  look?: 'chips' | 'cards';
  choices: Choice[];
}

/** A named group of options. */
export function Choices({ label, role, look, choices }: ChoicesProps) {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="gap-2.5"
    >
      {look === 'cards' ? (
        choices.map(({ label: title, detail = '', ...choice }) => (
          <ChoiceCard
            key={title}
            role={role}
            title={title}
            detail={detail}
            {...choice}
          />
        ))
      ) : (
        <ChipGroup>
          {choices.map(({ detail, icon, ...choice }) => (
            <ChoiceChip
              key={choice.label}
              role={role}
              accessibilityHint={detail}
              {...choice}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
