import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  hero: ['text-3xl', 'bold'],
  title: ['text-2xl', 'bold'],
  heading: ['text-lg leading-6', 'bold'],
  row: ['text-base', 'semibold'],
  body: ['text-sm', 'regular'],
  caption: ['text-xs', 'regular'],
  label: ['text-xs uppercase tracking-wide', 'semibold'],
} as const;

const WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  primary: 'text-primary',
  danger: 'text-danger',
  caution: 'text-caution',
  page: 'text-page',
  'on-quiet': 'text-on-quiet',
  'on-primary': 'text-on-primary',
  'on-selected': 'text-on-selected',
  'on-good': 'text-on-good',
  'on-warning': 'text-on-warning',
};

type Tone = keyof typeof TONES;

export const typeface = StyleSheet.create({
  words: { fontFamily: 'Inter' },
  figures: { fontFamily: 'Inter', fontVariant: ['tabular-nums'] },
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  /** Tabular figures, for quantities and money. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  figures,
  className = '',
  style,
  ...rest
}: Props) {
  const [size, usualWeight] = VARIANTS[variant];
  const colour = TONES[tone ?? (variant === 'label' ? 'soft' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${size} ${WEIGHTS[weight ?? usualWeight]} ${colour} ${className}`}
      style={[figures ? typeface.figures : typeface.words, style]}
      {...rest}
    />
  );
}
