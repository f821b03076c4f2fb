import type { ReactNode } from 'react';

import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/tones';

// Each colour has a shape of its own, for pilots who can't tell them apart and for red cockpit light.
const LOOKS = {
  green: { tone: 'good', icon: 'check', word: 'Green' },
  amber: { tone: 'caution', icon: 'alert-triangle', word: 'Amber' },
  red: { tone: 'warning', icon: 'x-octagon', word: 'Red' },
  none: { tone: 'quiet', icon: 'help-circle', word: 'Grey' },
} satisfies Record<string, { tone: Tone; icon: IconName; word: string }>;

type WeatherChipProps = { colour: keyof typeof LOOKS; label: string };

export function WeatherChip({ colour, label }: WeatherChipProps): ReactNode {
  const { tone, icon, word } = LOOKS[colour];
  return (
    <Pill
      label={label}
      tone={tone}
      icon={icon}
      spokenLabel={label.includes(word) ? label : `${label}, ${word}`}
    />
  );
}
