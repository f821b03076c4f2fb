import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const STAGGER_MS = 45;
const LONGEST_WAIT_MS = 270;

export function RowEntrance({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const wait = Math.min(index * STAGGER_MS, LONGEST_WAIT_MS);
  return <Animated.View entering={FadeIn.duration(260).delay(wait)}>{children}</Animated.View>;
}
