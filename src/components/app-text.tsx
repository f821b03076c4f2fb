import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_CLASSES, type TextTone } from '@/theme/tones';

const VARIANTS = {
  display: 'font-semibold text-display tracking-tight',
  title: 'font-semibold text-title tracking-tight',
  strong: 'font-semibold text-body',
  body: 'font-regular text-body',
  label: 'font-semibold text-small',
  small: 'font-regular text-small',
  caption: 'font-medium text-caption',
  figureTitle: 'font-figure text-title tracking-tight',
  figure: 'font-figure text-body',
  mono: 'font-mono text-small',
};
export type TextVariant = keyof typeof VARIANTS;

// Large type is legible already, so it follows the phone's text size only this far.
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  figureTitle: 1.4,
};

type AppTextProps = TextProps & { variant?: TextVariant; tone?: TextTone };

// `className` is for layout. Type and colour come from `variant` and `tone`, so classes never compete.
export function AppText({
  variant = 'body',
  tone = 'plain',
  className = '',
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
      className={`${VARIANTS[variant]} ${TEXT_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
