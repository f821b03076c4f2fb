import { range } from 'es-toolkit';

import {
  holds,
  pointAlong,
  pairsOf,
  type Point,
  type Segment,
  type Size,
} from '@/core/aviation/route/geometry';
import {
  cosine,
  RADIANS_PER_DEGREE,
  sine,
  type Coordinates,
  type Projection,
} from '@/core/aviation/route/projection';

export type GridLine = {
  name: string;
  segments: Segment[];
  // Where the name belongs: by the left edge for a parallel, by the bottom edge for a meridian
  namePoint: Point | null;
};

const STEPS = [0.25, 0.5, 1, 2, 5, 10, 20, 30];
const WIDEST_STEP = 45;
const MIN_SPACING = 48;
const SEGMENTS_PER_LINE = 72;
const NAME_INSET = { x: 22, y: 11 };

function stepFor(pointsPerDegree: number): number {
  return STEPS.find((step) => step * pointsPerDegree >= MIN_SPACING) ?? WIDEST_STEP;
}

function multiplesBetween(from: number, to: number, step: number): number[] {
  return range(Math.floor(from / step) + 1, Math.ceil(to / step)).map((count) => count * step);
}

function samplesBetween(from: number, to: number): number[] {
  return range(SEGMENTS_PER_LINE + 1).map((index) => from + ((to - from) * index) / SEGMENTS_PER_LINE);
}

// (-20, 'E', 'W') -> "20°W", (190, 'E', 'W') -> "170°W"
function nameOf(degrees: number, positive: string, negative: string): string {
  const wrapped = ((degrees + 540) % 360) - 180;
  const side = wrapped > 0 ? positive : negative;
  return `${Math.abs(wrapped)}°${wrapped % 180 === 0 ? '' : side}`;
}

function crossingOf(segments: Segment[], axis: keyof Point, at: number): Point | null {
  const segment = segments.find(([from, to]) => from[axis] < at !== to[axis] < at);
  if (!segment) return null;
  const [from, to] = segment;
  return pointAlong(segment, (at - from[axis]) / (to[axis] - from[axis]));
}

// With a pole in sight, so is every meridian.
function longitudeReach({ centre, reachDegrees }: Projection): number {
  if (Math.abs(centre.latitude) + reachDegrees >= 90) return 180;
  return Math.asin(sine(reachDegrees) / cosine(centre.latitude)) / RADIANS_PER_DEGREE;
}

export function graticuleOf(projection: Projection, size: Size): GridLine[] {
  const { centre, reachDegrees, pointsPerDegree, pointOf } = projection;
  const south = Math.max(centre.latitude - reachDegrees, -90);
  const north = Math.min(centre.latitude + reachDegrees, 90);
  const west = centre.longitude - longitudeReach(projection);
  const east = centre.longitude + longitudeReach(projection);

  function visibleSegments(places: Coordinates[]): Segment[] {
    const frame = { x: 0, y: 0, ...size };
    return pairsOf(places.map(pointOf)).filter((ends) => ends.some((end) => holds(frame, end)));
  }

  function parallel(latitude: number): GridLine {
    const segments = visibleSegments(
      samplesBetween(west, east).map((longitude) => ({ latitude, longitude })),
    );
    return { name: nameOf(latitude, 'N', 'S'), segments, namePoint: crossingOf(segments, 'x', NAME_INSET.x) };
  }

  function meridian(longitude: number): GridLine {
    const segments = visibleSegments(
      samplesBetween(south, north).map((latitude) => ({ latitude, longitude })),
    );
    const namePoint = crossingOf(segments, 'y', size.height - NAME_INSET.y);
    return { name: nameOf(longitude, 'E', 'W'), segments, namePoint };
  }

  return [
    ...multiplesBetween(south, north, stepFor(pointsPerDegree)).map(parallel),
    ...multiplesBetween(west, east, stepFor(pointsPerDegree * cosine(centre.latitude))).map(meridian),
  ].filter(({ segments }) => segments.length > 0);
}
