import type { IconName } from '@/components/icon';
import type { Colour } from '@/core/aviation/weather/weather-schema';
import type { AttentionItem, Change } from '@/core/review/review-types';
import type { Tone } from '@/theme/tones';

type Level = (AttentionItem | Change)['level'];

// Each level has a shape and a spoken word as well as a colour.
export const LEVEL_LOOKS: Record<Level, { tone: Tone; icon: IconName; word: string }> = {
  warning: { tone: 'warning', icon: 'alert-octagon', word: 'Warning' },
  caution: { tone: 'caution', icon: 'alert-triangle', word: 'Caution' },
  unknown: { tone: 'quiet', icon: 'help-circle', word: 'Not known' },
  note: { tone: 'quiet', icon: 'info', word: 'Note' },
  info: { tone: 'quiet', icon: 'info', word: 'Information' },
};

export const COLOUR_TONES: Record<Colour, Tone> = {
  green: 'good',
  amber: 'caution',
  red: 'warning',
  none: 'quiet',
};
