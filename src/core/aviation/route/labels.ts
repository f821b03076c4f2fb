import { range, uniqBy } from 'es-toolkit';

import {
  distanceBetween,
  overlap,
  pointAlong,
  pairsOf,
  squareAround,
  type Box,
  type Point,
  type Size,
} from '@/core/aviation/route/geometry';
import type { GridLine } from '@/core/aviation/route/graticule';

export type Fix = Point & { ident: string };

type LabelKind = 'end' | 'waypoint' | 'grid';
export type Label = Box & { kind: LabelKind; text: string; fontSize: number };

const FONT_SIZES: Record<LabelKind, number> = { end: 14, waypoint: 11, grid: 10 };

// Labels are set in a monospaced face, so their width is known without measuring.
const CHARACTER_WIDTH = 0.6;
const PADDING = 2;

const END_CLEARANCE = 8;
const WAYPOINT_CLEARANCE = 5;
const TRACK_CLEARANCE = 2;
const MIN_WAYPOINT_SPACING = 52;

// Above, below, beside, then the corners
const SIDES = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;

function labelOn({ x, y }: Point, text: string, kind: LabelKind): Label {
  const fontSize = FONT_SIZES[kind];
  const width = text.length * fontSize * CHARACTER_WIDTH + 2 * PADDING;
  const height = fontSize + 2 * PADDING;
  return { kind, text, fontSize, width, height, x: x - width / 2, y: y - height / 2 };
}

function labelsAround(fix: Fix, kind: LabelKind, clearance: number): Label[] {
  const label = labelOn(fix, fix.ident, kind);
  return SIDES.map(([right, down]) => {
    const gap = clearance / Math.hypot(right, down);
    return {
      ...label,
      x: label.x + right * (label.width / 2 + gap),
      y: label.y + down * (label.height / 2 + gap),
    };
  });
}

// The track as a chain of small squares, which labels avoid as they do each other.
function squaresAlong(fixes: readonly Fix[]): Box[] {
  return pairsOf(fixes).flatMap((leg) => {
    const count = Math.ceil(distanceBetween(...leg) / TRACK_CLEARANCE);
    return range(count).map((index) => squareAround(pointAlong(leg, index / count), TRACK_CLEARANCE));
  });
}

// The ends are named first, then the grid, then as many waypoints as have room.
export function placeLabels(fixes: readonly Fix[], ends: Fix[], grid: GridLine[], size: Size): Label[] {
  const track = squaresAlong(fixes);
  const placed: Label[] = [];

  function isInFrame({ x, y, width, height }: Box): boolean {
    return x >= 0 && y >= 0 && x + width <= size.width && y + height <= size.height;
  }

  function placeOneOf(choices: Label[], obstacles: Box[]): boolean {
    const taken = [...placed, ...obstacles];
    const label = choices.find((choice) => isInFrame(choice) && !taken.some((box) => overlap(box, choice)));
    if (label) placed.push(label);
    return label !== undefined;
  }

  for (const end of uniqBy(ends, ({ ident }) => ident)) {
    const choices = labelsAround(end, 'end', END_CLEARANCE);
    // An end is named even where the track winds all round it.
    if (!placeOneOf(choices, track)) placeOneOf(choices, []);
  }

  for (const { name, namePoint } of grid) {
    if (namePoint) placeOneOf([labelOn(namePoint, name, 'grid')], track);
  }

  const named = [...ends];
  for (const fix of fixes) {
    const hasRoom = named.every((other) => distanceBetween(fix, other) >= MIN_WAYPOINT_SPACING);
    if (hasRoom && placeOneOf(labelsAround(fix, 'waypoint', WAYPOINT_CLEARANCE), track)) named.push(fix);
  }
  return placed;
}
