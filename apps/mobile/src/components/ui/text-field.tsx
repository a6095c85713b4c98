import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import { AppText } from './app-text';
import { LiveText } from './live-text';

/** The border shows the focus, and Tailwind's base styles would grey an empty field's caret. */
const BROWSER_RESET = 'web:outline-none web:placeholder-shown:text-ink';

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
  const errorLine = error !== undefined && (
    <LiveText role="alert" variant="detail" tone="conflict">
      {error}
    </LiveText>
  );
  return (
    <View className="gap-2">
      <AppText aria-hidden variant="label" tone="muted">
        {label}
      </AppText>
      {/* Below a tall box it would be off the screen. */}
      {input.multiline && errorLine}
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={usePalette().muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-control border-2 bg-soft px-4 py-3 font-regular text-body text-ink ${BROWSER_RESET} ${border} ${className}`}
          {...input}
        />
        {trailing}
      </View>
      {!input.multiline && errorLine}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
