import type { Colour } from '@/aviation/weather/weather-schema';
import type { Tone } from '@/theme/tones';

export const COLOUR_TONES: Record<Colour, Tone> = {
  green: 'good',
  amber: 'caution',
  red: 'warning',
  none: 'quiet',
};
