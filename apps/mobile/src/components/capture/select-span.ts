import type { Span } from '@meercart/screening';
import type { TextInput } from 'react-native';

export function selectSpan(input: TextInput, { start, end }: Span): void {
  input.focus();
  input.setSelection(start, end);
}
