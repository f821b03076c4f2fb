import { useId, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { isStrayTap } from '@/utils/double-tap';

const SPRING = { duration: 180, dampingRatio: 0.8 };
const HELD_SCALE = 0.97;

type TappableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  // Takes an equal share of its row. A flex class can't, because classes style the inner view.
  grows?: boolean;
  style?: ViewStyle;
  children: ReactNode;
};

export function Tappable({ grows = false, className = '', onPress, ...props }: TappableProps): ReactNode {
  const control = useId();
  const isHeld = useSharedValue(false);
  const spring = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isHeld.get() ? HELD_SCALE : 1, SPRING) }],
  }));

  return (
    <Animated.View style={[spring, grows && { flex: 1 }]}>
      <Pressable
        role="button"
        className={grows ? `grow ${className}` : className}
        onPressIn={() => isHeld.set(true)}
        onPressOut={() => isHeld.set(false)}
        onPress={(event) => {
          if (!isStrayTap(control, event)) onPress?.(event);
        }}
        {...props}
      />
    </Animated.View>
  );
}
