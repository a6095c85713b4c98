import { extractLabelText, readLabel } from '@meercart/screening';
import { stitchReadings } from './stitch-readings';

const LIST_HEADING = 'Ingredients: ';

/** The list and its allergen statements, from all that was read off a pack's photos. */
export function textOfReadings(readings: readonly string[]): string {
  return readings
    .reduce(withReading, [])
    .map(passageOf)
    .reduce(withPassage, '');
}

/** Takes in one more photo. Text that the shopper has typed or changed is only ever added to. */
export function addReading(
  text: string,
  earlier: readonly string[],
  reading: string,
): string {
  return text === textOfReadings(earlier)
    ? textOfReadings([...earlier, reading])
    : withPassage(text, passageOf(reading));
}

/** Takes a photo's text out again, unless the shopper has worked on it since. */
export function removeReading(
  text: string,
  readings: readonly string[],
  reading: string,
): string {
  if (text === textOfReadings(readings)) {
    const removedAt = readings.lastIndexOf(reading);
    return textOfReadings(readings.filter((_, at) => at !== removedAt));
  }
  const added = `\n\n${passageOf(reading)}`;
  return text.endsWith(added) ? text.slice(0, -added.length) : text;
}

function withReading(sides: string[], reading: string): string[] {
  const stitched = stitchReadings(sides.at(-1) ?? '', reading);
  return stitched === null
    ? [...sides, reading]
    : [...sides.slice(0, -1), stitched];
}

function passageOf(reading: string): string {
  return extractLabelText(reading).trim();
}

/** An open "may contain" or "free from", or an address, must not swallow the ingredients that follow. */
function withPassage(text: string, passage: string): string {
  const before = text.trimEnd();
  if (!before) return passage;
  const closed = before.endsWith('.') ? before : `${before}.`;
  const expected = countIngredients(before) + countIngredients(passage);
  return (
    [`${before}\n\n${passage}`, `${closed}\n\n${passage}`].find(
      (joined) => countIngredients(joined) >= expected,
    ) ?? `${closed}\n\n${LIST_HEADING}${passage}`
  );
}

function countIngredients(text: string): number {
  return readLabel(text).ingredients.length;
}
