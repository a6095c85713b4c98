import { View } from 'react-native';
import { AppIcon, type Icon } from './app-icon';
import { AppText, type Tone } from './app-text';

export interface RowTextProps {
  title: string;
  detail?: string | undefined;
  icon?: Icon | undefined;
  tone?: Tone;
}

/** A row's icon, title and second line, taking the width that its control leaves. */
export function RowText({ title, detail, icon, tone = 'ink' }: RowTextProps) {
  return (
    <>
      {icon && <AppIcon icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}
