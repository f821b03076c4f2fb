import { render } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Profiler } from 'react';

import { DrawingCanvas } from '@/scratch-pad/drawing-canvas';

import { drawStroke, finger } from '../support/gestures';

function showCanvas(space = { width: 500, height: 750 }) {
  const onStroke = jest.fn();
  const onRender = jest.fn();
  render(
    <Profiler id="canvas" onRender={onRender}>
      <DrawingCanvas
        drawing={{ height: 1500, strokes: [] }}
        space={space}
        tool="pen"
        maxPoints={1000}
        onStroke={onStroke}
      />
    </Profiler>,
  );
  return { onStroke, onRender, points: () => onStroke.mock.lastCall[0].points };
}

test('a finger move causes no React render', async () => {
  const { onStroke, onRender } = showCanvas();
  await finger.down([0, 0]);
  onRender.mockClear();

  for (let step = 1; step <= 100; step += 1) await finger.move([step * 4, step * 4]);
  expect(onRender).not.toHaveBeenCalled();
  expect(onStroke).not.toHaveBeenCalled();
});

test('every move of the finger is in the stroke once it lifts', async () => {
  const { points } = showCanvas();

  await drawStroke(...range(101).map((step) => [step * 4, step * 4]));

  expect(points()).toHaveLength(2 * 101);
});

test('a tap makes a dot', async () => {
  const { points } = showCanvas();

  await finger.down([50, 60]);
  await finger.up();

  expect(points()).toEqual([100, 120]);
});

test.each([
  [{ width: 300, height: 900 }, [150, 225]],
  [{ width: 800, height: 600 }, [200, 300]],
])('the middle of the sheet is the same place in a space of %j', async (space, middle) => {
  const { points } = showCanvas(space);

  await drawStroke(middle);

  expect(points()).toEqual([500, 750]);
});

test('a finger that leaves the sheet draws no further than its edge', async () => {
  const { points } = showCanvas();

  await drawStroke([10, 10], [-40, 900]);

  expect(points()).toEqual([20, 20, 0, 1500]);
});

test('a resting finger adds no points', async () => {
  const { points } = showCanvas();

  await drawStroke([10, 10], [10.5, 10], [10, 10.5]);

  expect(points()).toEqual([20, 20]);
});

test('a thumb that rests on the sheet does not stop the pen', async () => {
  const { points } = showCanvas();
  await finger.down([480, 700], 1);
  await drawStroke([10, 10], [60, 60]);
  expect(points()).toEqual([20, 20, 120, 120]);
});
