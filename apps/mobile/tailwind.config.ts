import path from 'node:path';
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import {
  CONTENT_WIDTH,
  FONTS,
  PALETTES,
  RADII,
  SPACE_UNIT,
  TYPE_SCALE,
  type Palette,
} from './src/theme/tokens';

function mapValues<Value, Mapped>(
  record: Record<string, Value>,
  map: (value: Value, name: string) => Mapped,
) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, map(value, name)]),
  );
}

const px = (size: number) => `${size}px`;
// Only type is in rem, so a browser's text size scales what a phone's would.
const rem = (size: number) => `${size / 16}rem`;
const variables = (palette: Palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  );

export default {
  // Absolute, because the development project loads this file too.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [nativewind],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, name) => `var(--${name})`),
    },
    fontFamily: FONTS,
    // Each weight is a font file of its own.
    fontWeight: {},
    fontSize: mapValues(TYPE_SCALE, ({ size, line }): [string, string] => [
      rem(size),
      rem(line),
    ]),
    spacing: mapValues({ ...defaultTheme.spacing }, (size, step) =>
      step === 'px' ? size : px(Number(step) * SPACE_UNIT),
    ),
    extend: {
      borderRadius: mapValues(RADII, px),
      maxWidth: { content: px(CONTENT_WIDTH) },
    },
  },
  plugins: [
    plugin((tailwind) => {
      tailwind.addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(PALETTES.dark),
        },
      });
    }),
  ],
} satisfies Config;
