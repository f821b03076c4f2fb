import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureStateManager,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { fitInside, type Point, type Size } from '@/core/aviation/route/geometry';
import { SHEET_WIDTH, type Drawing, type Stroke, type Tool } from '@/scratch-pad/drawing';
import { Ink, useNib } from '@/scratch-pad/ink';
import { extendTrack, leavesInk, penTrack, startTrack, type Track } from '@/scratch-pad/pen';
import { strokePath } from '@/scratch-pad/stroke-path';

const AnimatedPath = Animated.createAnimatedComponent(Path);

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
  const tracks = useSharedValue<Track[]>([]);
  const liveLine = useAnimatedProps(() => ({ d: strokePath(livePoints.get()) }));

  const onSheet = ({ id, x, y }: TouchData): Point & { id: number } => {
    'worklet';
    return { id, x: ontoSheet(x * toSheet, SHEET_WIDTH), y: ontoSheet(y * toSheet, sheetHeight) };
  };

  const follow = (fingers: Track[]): void => {
    'worklet';
    tracks.set(fingers);
    const drawn = penTrack(fingers);
    if (drawn && maxPoints > 0) livePoints.set(drawn.points);
  };

  const lift = ({ changedTouches }: GestureTouchEvent, gesture: GestureStateManager): void => {
    'worklet';
    const lifted = tracks.get().filter(({ id }) => changedTouches.some((touch) => touch.id === id));
    const inked = lifted.filter((track) => maxPoints > 0 && leavesInk(track, Date.now()));
    for (const { points } of inked) scheduleOnRN(onStroke, { tool, points });
    if (inked.length === 0) livePoints.set([]);
    follow(tracks.get().filter((track) => !lifted.includes(track)));
    // A manual gesture never ends by itself.
    if (tracks.get().length === 0) gesture.end();
  };

  // Each finger is followed by itself, so a thumb that rests on the sheet does not stop the pen.
  const pen = Gesture.Manual()
    .withTestId('pen')
    .onTouchesDown(({ changedTouches }) => {
      'worklet';
      follow([...tracks.get(), ...changedTouches.map((touch) => startTrack(onSheet(touch), Date.now()))]);
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      follow(
        tracks.get().map((track) => {
          const touch = changedTouches.find(({ id }) => id === track.id);
          return touch ? extendTrack(track, onSheet(touch), maxPoints) : track;
        }),
      );
    })
    .onTouchesUp(lift)
    .onTouchesCancelled(lift);

  // The live line stays until React has drawn the kept one under it, so nothing blinks.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (tracks.get().length === 0) livePoints.set([]);
    });
  }, [strokes, tracks, livePoints]);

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
