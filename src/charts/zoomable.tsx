import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { afterDoubleTap, panBy, WHOLE_PICTURE, zoomBy, type Stage } from '@/charts/zoom';

const DOUBLE_TAP_MS = 240;
const MAX_TAP_TRAVEL = 24;

export function Zoomable({ stage, children }: { stage: Stage; children: ReactNode }): ReactNode {
  const zoom = useSharedValue(WHOLE_PICTURE);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
    'worklet';
    // As one finger lifts, the focus jumps to the other.
    if (numberOfPointers < 2) return;
    zoom.set(zoomBy(zoom.get(), scaleChange, { x: focalX, y: focalY }, stage));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, stage));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_TRAVEL)
    .onStart(({ x, y }) => {
      'worklet';
      zoom.set(withTiming(afterDoubleTap(zoom.get(), { x, y }, stage), { duration: DOUBLE_TAP_MS }));
    });

  const placement = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      {/* Fingers are tracked on the frame, which stays still, and not on the picture that they move. */}
      <View collapsable={false} style={{ ...stage.frame, overflow: 'hidden' }}>
        <Animated.View
          style={[
            { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
            placement,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
