import { range } from 'es-toolkit';

import {
  distanceBetween,
  holds,
  overlap,
  pairsOf,
  pointAlong,
  squareAround,
  type Box,
  type Point,
  type Size,
} from '@/core/aviation/route/geometry';

type LabelKind = 'airfield' | 'mark' | 'waypoint';
export type NamedPoint = Point & { kind: LabelKind; text: string };
// The text is centred on `anchor`, which is on its baseline.
export type Label = Box & { kind: LabelKind; text: string; fontSize: number; anchor: Point };

const FONT_SIZES: Record<LabelKind, number> = { airfield: 13, mark: 11, waypoint: 11 };
const CLEARANCES: Record<LabelKind, number> = { airfield: 8, mark: 8, waypoint: 5 };
// Centres a line of capitals on its box. Baseline alignment differs between systems.
const BASELINE_DROP = 0.35;

// Labels are set in a monospaced face, so their width is known without measuring.
const CHARACTER_WIDTH = 0.6;
const PADDING = 2;

const TRACK_CLEARANCE = 2;
const MIN_WAYPOINT_SPACING = 40;
export const SYMBOL_RADIUS = 5;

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

function labelsAround({ x, y, kind, text }: NamedPoint): Label[] {
  const fontSize = FONT_SIZES[kind];
  const width = text.length * fontSize * CHARACTER_WIDTH + 2 * PADDING;
  const height = fontSize + 2 * PADDING;
  return SIDES.map(([right, down]) => {
    const gap = CLEARANCES[kind] / Math.hypot(right, down);
    const middle = { x: x + right * (width / 2 + gap), y: y + down * (height / 2 + gap) };
    const anchor = { x: middle.x, y: middle.y + fontSize * BASELINE_DROP };
    return { kind, text, fontSize, anchor, width, height, x: middle.x - width / 2, y: middle.y - height / 2 };
  });
}

// The track as a chain of small squares, which labels avoid as they do each other.
function squaresAlong(fixes: readonly Point[]): Box[] {
  return pairsOf(fixes).flatMap((leg) => {
    const count = Math.ceil(distanceBetween(...leg) / TRACK_CLEARANCE);
    return range(count).map((index) => squareAround(pointAlong(leg, index / count), TRACK_CLEARANCE));
  });
}

// The `places` are named first, in their order, and then as many waypoints as have room.
export function placeLabels(places: NamedPoint[], waypoints: NamedPoint[], size: Size): Label[] {
  const frame = { x: 0, y: 0, ...size };
  const isInSight = (point: Point): boolean => holds(frame, point);
  const named = places.filter(isInSight);
  const drawn = [
    ...squaresAlong(waypoints).filter(isInSight),
    ...named.map((place) => squareAround(place, SYMBOL_RADIUS)),
  ];
  const placed: Label[] = [];

  function placeOneOf(choices: Label[], obstacles: Box[]): boolean {
    const taken = [...placed, ...obstacles];
    const label = choices.find(
      (choice) =>
        isInSight(choice) &&
        isInSight({ x: choice.x + choice.width, y: choice.y + choice.height }) &&
        !taken.some((box) => overlap(box, choice)),
    );
    if (label) placed.push(label);
    return label !== undefined;
  }

  for (const place of named) {
    const choices = labelsAround(place);
    // A place is named even where the track winds all round it.
    if (!placeOneOf(choices, drawn)) placeOneOf(choices, []);
  }
  for (const waypoint of waypoints.filter(isInSight)) {
    const hasRoom = named.every((other) => distanceBetween(waypoint, other) >= MIN_WAYPOINT_SPACING);
    if (hasRoom && placeOneOf(labelsAround(waypoint), drawn)) named.push(waypoint);
  }
  return placed;
}
