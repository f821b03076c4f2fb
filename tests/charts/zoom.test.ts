import { afterDoubleTap, panBy, zoomBy } from '@/charts/zoom';
import { WHOLE_PICTURE } from '@/core/aviation/route/geometry';

const STAGE = { frame: { width: 400, height: 600 }, picture: { width: 400, height: 300 } };
const MIDDLE = { x: 200, y: 300 };

test('a pinch keeps what is under the fingers in place', () => {
  const { x, scale } = zoomBy(WHOLE_PICTURE, 2, { x: 300, y: 300 }, STAGE);

  expect(MIDDLE.x + x + 100 * scale).toBe(300);
});

test('a pinch never makes the picture smaller than the frame allows', () => {
  expect(zoomBy(WHOLE_PICTURE, 0.2, MIDDLE, STAGE).scale).toBe(1);
});

test('a pinch stops at ten times', () => {
  expect(zoomBy(WHOLE_PICTURE, 50, MIDDLE, STAGE).scale).toBe(10);
});

test('a pan stops at the picture’s edges', () => {
  expect(panBy({ scale: 3, x: 0, y: 0 }, { x: 9000, y: -9000 }, STAGE)).toEqual({
    scale: 3,
    x: 400,
    y: -150,
  });
});

test('a double tap zooms in on the finger', () => {
  expect(afterDoubleTap(WHOLE_PICTURE, { x: 100, y: 300 }, STAGE)).toEqual({ scale: 3, x: 200, y: 0 });
});

test('a double tap on a zoomed picture shows all of it again', () => {
  expect(afterDoubleTap({ scale: 1.5, x: 40, y: 0 }, MIDDLE, STAGE)).toEqual(WHOLE_PICTURE);
});
