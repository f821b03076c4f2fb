import { use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { MaxTextScale } from '@/components/pinned';
import { TEXT_CLASSES, type TextTone } from '@/theme/tones';

const VARIANTS = {
  display: { type: 'font-semibold text-display tracking-tight', leading: 'leading-display' },
  title: { type: 'font-semibold text-title tracking-tight', leading: 'leading-title' },
  strong: { type: 'font-semibold text-body', leading: 'leading-body' },
  body: { type: 'font-regular text-body', leading: 'leading-body' },
  label: { type: 'font-semibold text-small', leading: 'leading-small' },
  small: { type: 'font-regular text-small', leading: 'leading-small' },
  caption: { type: 'font-medium text-caption', leading: 'leading-caption' },
  figureTitle: { type: 'font-figure text-title tracking-tight', leading: 'leading-title' },
  figure: { type: 'font-figure text-body', leading: 'leading-body' },
  mono: { type: 'font-mono text-small', leading: 'leading-small' },
};
type TextVariant = keyof typeof VARIANTS;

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
  maxFontSizeMultiplier,
  ...props
}: AppTextProps): ReactNode {
  const { type, leading } = VARIANTS[variant];
  const maxScale = Math.min(use(MaxTextScale), maxFontSizeMultiplier ?? MAX_SCALES[variant] ?? Infinity);
  // With a set line height, iOS can shrink text that already fits down to a speck.
  const lineHeight = props.adjustsFontSizeToFit ? '' : leading;

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      className={`${type} ${lineHeight} ${TEXT_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
