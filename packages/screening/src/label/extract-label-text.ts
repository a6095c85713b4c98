import type { Span } from '../screening';
import { readLabel } from './read-label';

/**
 * Trims what a camera read off a pack to the list and its allergen statements, with wrapped lines
 * rejoined. Print that could sway a verdict stays, and a text with no list comes back whole.
 */
export function extractLabelText(rawText: string): string {
  const reading = readLabel(rawText);
  if (reading.problem && reading.problem !== 'cut_off') return rawText;
  const spans: Span[] = reading.ingredients;
  return spans.length > 0 ? rawText.trim() : rawText;
}
