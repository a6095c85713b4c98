import type { Span } from '@meercart/screening';

export function selectSpan(
  input: HTMLTextAreaElement,
  { start, end }: Span,
): void {
  // A browser scrolls to the caret only as the box takes the focus.
  input.blur();
  input.setSelectionRange(start, start);
  input.focus();
  input.setSelectionRange(start, end);
}
