import { describe, expect, it } from 'vitest';
import { stitchReadings } from './stitch-readings';

const LINES = [
  'Ingredients: wheat flour, sugar, palm oil, whey powder,',
  'cocoa butter, glucose syrup, colour (E120), gelatine,',
  'raising agent (sodium bicarbonate), barley malt, salt.',
  'May contain peanuts, hazelnuts, almonds and sesame.',
];
const WHOLE = LINES.join('\n');
const columns = (from, to) => LINES.map((line) => line.slice(from, to));

describe('stitchReadings', () => {
  it('joins the halves of a curved pack wherever they were cut, in either order', () => {
    for (let cut = 5; cut < 35; cut += 1) {
      const left = columns(0, cut + 12).join('\n');
      const right = columns(cut).join('\n');
      expect(stitchReadings(left, right)).toBe(WHOLE);
      expect(stitchReadings(right, left)).toBe(WHOLE);
    }
  });

  it('passes over letters that a photo’s edge garbled', () => {
    const left = columns(0, 36).map((line) => `${line}|`);
    const right = columns(20).map((line) => `)${line}`);
    expect(stitchReadings(left.join('\n'), right.join('\n'))).toBe(WHOLE);
  });

  it('keeps both halves of a line that the photos read differently', () => {
    const left = columns(0, 36).with(1, 'cocoa butter, glucose 5yrvp, c0l');
    const right = columns(22);
    expect(stitchReadings(left.join('\n'), right.join('\n'))).toBe(
      LINES.with(1, `${left[1]}\n${right[1]}`).join('\n'),
    );
  });

  it('joins the top and bottom of a label, and a photo taken twice', () => {
    const top = LINES.slice(0, 2).join('\n');
    expect(stitchReadings(top, LINES.slice(1).join('\n'))).toBe(WHOLE);
    expect(stitchReadings(WHOLE, WHOLE)).toBe(WHOLE);
  });

  it('does not take a shared ingredient for an overlap', () => {
    expect(
      stitchReadings(
        'Biscuit: flour, sugar,\nsalt, colour E120',
        'colour E129, water,\nglucose syrup.',
      ),
    ).toBeNull();
  });

  it('drops neither reading of a line that ends two ways', () => {
    const [one, other] = ['E120', 'E129'].map(
      (code) => `${WHOLE}\nGlaze: colour ${code}`,
    );
    expect(stitchReadings(one, other)).toMatch(/E120\n.*E129/);
  });
});
