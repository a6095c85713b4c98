import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/tokens';

const VARIANTS = {
  title: 'font-bold text-title tracking-tight',
  verdict: 'font-bold text-verdict',
  heading: 'font-bold text-heading',
  lead: 'font-semibold text-lead',
  strong: 'font-semibold text-body',
  body: 'font-regular text-body',
  label: 'font-semibold text-label',
  detail: 'font-regular text-label',
  caption: 'font-medium text-caption',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  canvas: 'text-canvas',
  white: 'text-white',
  black: 'text-black',
  pass: 'text-pass',
  doubt: 'text-doubt',
  conflict: 'text-conflict',
  alert: 'text-alert',
  likelyInk: 'text-likelyInk',
  insufficientInk: 'text-insufficientInk',
} satisfies Partial<Record<ColorName, string>>;

export type Tone = keyof typeof TONES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      // A long word pushes nothing out of its row, and a right-to-left name stays in line.
      className={`min-w-0 text-left  ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
