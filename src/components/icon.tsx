import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';

import { useColours } from '@/theme/scheme';
import type { TextTone } from '@/theme/tones';

export type IconName = ComponentProps<typeof Feather>['name'];

type IconProps = { name: IconName; tone?: TextTone; size?: number };

// Screen readers skip it: the words beside it, or its control's label, say what it means.
export function Icon({ name, tone = 'plain', size = 20 }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
