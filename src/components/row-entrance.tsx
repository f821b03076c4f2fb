import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const STAGGER_MS = 45;
// Later rows are drawn as they scroll into view, where a fade would show as a gap.
const FADED_ROWS = 8;

export function RowEntrance({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const fade = index < FADED_ROWS ? FadeIn.duration(260).delay(index * STAGGER_MS) : undefined;
  return <Animated.View entering={fade}>{children}</Animated.View>;
}
