import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import { AppText } from './app-text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | undefined;
  hint?: string | undefined;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  className = '',
  ...input
}: TextFieldProps) {
  const border = error ? 'border-conflict' : 'border-soft focus:border-ink';
  const note = error ?? hint;
  return (
    <View className="gap-2">
      <AppText aria-hidden variant="label" tone="muted">
        {label}
      </AppText>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={usePalette().muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-control border-2 bg-soft px-4 py-3 font-regular text-body text-ink web:outline-none ${border} ${className}`}
          {...input}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="detail"
          tone={error ? 'conflict' : 'muted'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}
