import type { Point } from '@/core/aviation/route/geometry';

// On the sheet. A resting finger trembles by less than the first, and a thumb rolls by less than the second.
const MIN_STEP = 3;
const MIN_STROKE = 25;
// A finger that stays down longer without moving is resting, not making a dot.
const MAX_DOT_MS = 500;

type Finger = Point & { id: number };

// The way that one finger has gone since it touched the sheet: x, y, x, y…
export type Track = { id: number; downMs: number; points: number[]; hasMoved: boolean };

export function startTrack({ id, x, y }: Finger, nowMs: number): Track {
  'worklet';
  return { id, downMs: nowMs, points: [x, y], hasMoved: false };
}

export function extendTrack(track: Track, { x, y }: Point, maxPoints: number): Track {
  'worklet';
  const { points } = track;
  const [firstX = x, firstY = y] = points;
  const [lastX = x, lastY = y] = points.slice(-2);
  if (Math.hypot(x - lastX, y - lastY) < MIN_STEP || points.length >= 2 * maxPoints) return track;
  const hasMoved = track.hasMoved || Math.hypot(x - firstX, y - firstY) >= MIN_STROKE;
  return { ...track, points: points.concat(x, y), hasMoved };
}

// The finger that is drawing: one that has moved, or else the last to touch.
export function penTrack(tracks: Track[]): Track | undefined {
  'worklet';
  return tracks.findLast(({ hasMoved }) => hasMoved) ?? tracks.at(-1);
}

// A thumb that only held the phone leaves no ink.
export function leavesInk({ hasMoved, downMs }: Track, nowMs: number): boolean {
  'worklet';
  return hasMoved || nowMs - downMs <= MAX_DOT_MS;
}
