import { WHOLE_PICTURE, type Point, type Size, type Zoom } from '@/core/aviation/route/geometry';

// The picture's size is the one it has at a scale of 1.
export type Stage = { frame: Size; picture: Size };

const MAX_SCALE = 10;
const DOUBLE_TAP_SCALE = 3;

function limitShift(shift: number, pictureLength: number, frameLength: number): number {
  'worklet';
  const overhang = Math.max(pictureLength - frameLength, 0) / 2;
  return Math.min(Math.max(shift, -overhang), overhang);
}

// Stops where an edge of the picture meets the frame, so the picture can't be lost off screen.
export function panBy(zoom: Zoom, change: Point, { frame, picture }: Stage): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: limitShift(zoom.x + change.x, picture.width * zoom.scale, frame.width),
    y: limitShift(zoom.y + change.y, picture.height * zoom.scale, frame.height),
  };
}

// Keeps what is under the fingers where it is.
export function zoomBy(zoom: Zoom, factor: number, fingers: Point, stage: Stage): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (stage.frame.width / 2 + zoom.x - fingers.x) * growth,
    y: (stage.frame.height / 2 + zoom.y - fingers.y) * growth,
  };
  return panBy({ scale, x: zoom.x, y: zoom.y }, change, stage);
}

export function afterDoubleTap(zoom: Zoom, finger: Point, stage: Stage): Zoom {
  'worklet';
  return zoom.scale > 1 ? WHOLE_PICTURE : zoomBy(zoom, DOUBLE_TAP_SCALE, finger, stage);
}
