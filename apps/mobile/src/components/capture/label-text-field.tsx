import { readLabel } from '@meercart/screening';
import { useCallback, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useDebounce } from 'use-debounce';
import { TextField } from '../ui/text-field';
import { ReadingNotes } from './reading-notes';
import { selectSpan } from './select-span';
import type { LabelForm } from './use-label-form';

/** Reading waits for a pause, so it neither slows a keystroke nor objects to half a word. */
const PAUSE_MS = 300;
const SHORT_LIST = 200;

interface LabelTextFieldProps {
  form: LabelForm;
  autoFocus: boolean;
}

export function LabelTextField({ form, autoFocus }: LabelTextFieldProps) {
  const { t } = useTranslation();
  const { control, getValues, changeText } = form;
  const { field, fieldState } = useController({
    control,
    name: 'ingredientsText',
  });
  const [settledText] = useDebounce(field.value, PAUSE_MS);
  const box = useRef<TextInput>(null);

  const select = useCallback(
    (words: string) => {
      // The words may have moved since the last pause.
      const { text, unread } = readLabel(getValues('ingredientsText'));
      const span = unread.find(
        ({ start, end }) => text.slice(start, end) === words,
      );
      if (box.current && span) selectSpan(box.current, span);
    },
    [getValues],
  );

  return (
    <View className="gap-2">
      <TextField
        ref={(input) => {
          box.current = input;
          field.ref(input);
        }}
        multiline
        label={t('capture.text.label')}
        placeholder={t('capture.text.placeholder')}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={(text) => changeText(() => text)}
        onBlur={field.onBlur}
        autoFocus={autoFocus}
        // It would turn a rare ingredient into a common word.
        autoCorrect={false}
        autoComplete="off"
        className={field.value.length > SHORT_LIST ? 'h-72' : 'h-48'}
      />
      <ReadingNotes text={settledText} onPickWords={select} />
    </View>
  );
}
