import { MAX_LABEL_LENGTH, readLabel } from '@meercart/screening';
import { describe, expect, it } from 'vitest';
import { addReading, removeReading, textOfReadings } from './label-text';

const LIST = 'Ingredients: oats, sugar, salt.';
const WARNING = 'May contain peanuts.';

describe('addReading', () => {
  it('keeps an allergen statement whichever photo has it', () => {
    for (const readings of [
      [LIST, WARNING],
      [WARNING, LIST],
    ]) {
      expect(textOfReadings(readings)).toBe(readings.join('\n\n'));
    }
  });

  it('leaves the shopper’s edits as they are', () => {
    const edited = 'Ingredients: oats, honey, salt.';
    expect(addReading(edited, [LIST], WARNING)).toBe(`${edited}\n\n${WARNING}`);
  });

  it('does not bring back a text that the shopper cleared', () => {
    expect(addReading('', ['zq xv'], LIST)).toBe(LIST);
  });

  it.each([
    'Oats, sugar,',
    'Oats, coconut',
    'Oats, sugar. May contain nuts,',
    'Oats, sugar. Free from eggs,',
    'Oats, sugar. Store in a cool, dry place.',
  ])('keeps a photo’s ingredients as ingredients after “%s”', (typed) => {
    const joined = addReading(typed, [], 'milk, gelatine, zqxv.');
    const names = readLabel(joined).ingredients.map(({ text }) => text);
    expect(joined.startsWith(typed)).toBe(true);
    expect(names.slice(-3)).toEqual(['milk', 'gelatine', 'zqxv']);
  });

  it('cuts nothing from a text that grows too long', () => {
    const long = 'salt, '.repeat(MAX_LABEL_LENGTH / 6).trim();
    const joined = addReading(long, [], WARNING);
    expect(joined.startsWith(long) && joined.endsWith(WARNING)).toBe(true);
  });
});

describe('removeReading', () => {
  it('takes out a photo’s text', () => {
    const readings = [LIST, WARNING];
    expect(removeReading(textOfReadings(readings), readings, LIST)).toBe(
      WARNING,
    );
    expect(removeReading(`Rice.\n\n${WARNING}`, readings, WARNING)).toBe(
      'Rice.',
    );
  });

  it('leaves a text that the shopper has worked on', () => {
    expect(removeReading('Oats, honey.', [LIST], LIST)).toBe('Oats, honey.');
  });
});
