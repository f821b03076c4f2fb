// On the screen, x runs right and y runs down.
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;
type Segment = [Point, Point];

// How large a picture is drawn, and where its middle is from the middle of the frame
export type Zoom = Point & { scale: number };
export const WHOLE_PICTURE: Zoom = { scale: 1, x: 0, y: 0 };

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

// A share of 0 is the segment's start, and 1 its end.
export function pointAlong([from, to]: Segment, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

// Each point with the next
export function pairsOf<Item>(points: readonly Item[]): [Item, Item][] {
  return points.flatMap((from, index): [Item, Item][] => {
    const to = points[index + 1];
    return to ? [[from, to]] : [];
  });
}

export function holds(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function squareAround({ x, y }: Point, radius: number): Box {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

// The largest size of this shape that the frame holds
export function fitInside(shape: Size, frame: Size): Size {
  const scale = Math.min(frame.width / shape.width, frame.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}
