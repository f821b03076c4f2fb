import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { fitInside, type Point, type Size } from '@/core/aviation/route/geometry';
import { SHEET_WIDTH, type Drawing, type Stroke, type Tool } from '@/scratch-pad/drawing';
import { Ink, useNib } from '@/scratch-pad/ink';
import { strokePath } from '@/scratch-pad/stroke-path';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// On the sheet. A resting finger trembles by less than this.
const MIN_STEP = 3;

function ontoSheet(position: number, length: number): number {
  'worklet';
  return Math.min(Math.max(Math.round(position), 0), length);
}

type DrawingCanvasProps = {
  drawing: Drawing;
  space: Size;
  tool: Tool;
  // The pen stops here, so all that is seen can be saved.
  maxPoints: number;
  onStroke: (stroke: Stroke) => void;
};

// The stroke under the finger lives on the UI thread. React hears of it once, when the finger lifts.
export function DrawingCanvas({ drawing, space, tool, maxPoints, onStroke }: DrawingCanvasProps): ReactNode {
  const { height: sheetHeight, strokes } = drawing;
  const size = fitInside({ width: SHEET_WIDTH, height: sheetHeight }, space);
  const toSheet = SHEET_WIDTH / size.width;
  const viewBox = `0 0 ${SHEET_WIDTH} ${sheetHeight}`;
  const nib = useNib(tool);

  const livePoints = useSharedValue<number[]>([]);
  const isFingerDown = useSharedValue(false);
  const liveLine = useAnimatedProps(() => ({ d: strokePath(livePoints.get()) }));

  const extendTo = (finger: Point): void => {
    'worklet';
    const points = livePoints.get();
    const x = ontoSheet(finger.x * toSheet, SHEET_WIDTH);
    const y = ontoSheet(finger.y * toSheet, sheetHeight);
    const [lastX = Infinity, lastY = Infinity] = points.slice(-2);
    const hasMoved = Math.hypot(x - lastX, y - lastY) >= MIN_STEP;
    if (hasMoved && points.length < 2 * maxPoints) livePoints.set(points.concat(x, y));
  };

  // Begin and finalize also come for a finger that never moves, which is how a tap makes a dot.
  const pen = Gesture.Pan()
    .withTestId('pen')
    .minDistance(0)
    .maxPointers(1)
    .onBegin((finger) => {
      'worklet';
      isFingerDown.set(true);
      livePoints.set([]);
      extendTo(finger);
    })
    .onUpdate(extendTo)
    .onFinalize(() => {
      'worklet';
      const points = livePoints.get();
      if (isFingerDown.get() && points.length > 0) scheduleOnRN(onStroke, { tool, points });
      isFingerDown.set(false);
    });

  // The live line stays until React has drawn the kept one under it, so nothing blinks.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isFingerDown.get()) livePoints.set([]);
    });
  }, [strokes, isFingerDown, livePoints]);

  return (
    <GestureDetector gesture={pen}>
      <View collapsable={false} className="overflow-hidden rounded-card bg-card" style={size}>
        <Svg {...size} viewBox={viewBox}>
          <Ink strokes={strokes} />
        </Svg>
        {/* A picture of its own, because a change to one path redraws all the paths beside it. */}
        <Svg {...size} viewBox={viewBox} style={StyleSheet.absoluteFill}>
          <AnimatedPath {...nib} animatedProps={liveLine} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
