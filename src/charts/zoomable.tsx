import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { afterDoubleTap, panBy, zoomBy, type Stage } from '@/charts/zoom';
import { WHOLE_PICTURE, type Point, type Zoom } from '@/core/aviation/route/geometry';

const DOUBLE_TAP_MS = 240;
const MAX_TAP_TRAVEL = 24;

type ZoomableProps = {
  stage: Stage;
  // For a drawing that is made again, sharp, when the fingers lift: the zoom that it was last made for
  drawnAt?: Zoom;
  onSettle?: (zoom: Zoom) => void;
  onTap?: (finger: Point) => void;
  children: ReactNode;
};

export function Zoomable({
  stage,
  drawnAt = WHOLE_PICTURE,
  onSettle,
  onTap,
  children,
}: ZoomableProps): ReactNode {
  const zoom = useSharedValue(drawnAt);
  const settle = (): void => {
    'worklet';
    if (onSettle) scheduleOnRN(onSettle, zoom.get());
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      'worklet';
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      zoom.set(zoomBy(zoom.get(), scaleChange, { x: focalX, y: focalY }, stage));
    })
    .onEnd(settle);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, stage));
    })
    .onEnd(settle);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_TRAVEL)
    .onStart(({ x, y }) => {
      'worklet';
      zoom.set(withTiming(afterDoubleTap(zoom.get(), { x, y }, stage), { duration: DOUBLE_TAP_MS }, settle));
    });

  const tap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .maxDistance(MAX_TAP_TRAVEL)
    .onStart(({ x, y }) => {
      'worklet';
      if (onTap) scheduleOnRN(onTap, { x, y });
    });

  const placement = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    const growth = scale / drawnAt.scale;
    return {
      transform: [
        { translateX: x - drawnAt.x * growth },
        { translateY: y - drawnAt.y * growth },
        { scale: growth },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, tap))}>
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
