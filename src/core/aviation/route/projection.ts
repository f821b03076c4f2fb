import { sumBy } from 'es-toolkit';

import type { Point, Size } from '@/core/aviation/route/geometry';

// Degrees, north and east positive
export type Coordinates = { latitude: number; longitude: number };

export type Projection = {
  pointOf: (place: Coordinates) => Point;
  centre: Coordinates;
  // The length of a degree of latitude at the centre
  pointsPerDegree: number;
  // Nothing on the sketch is more degrees than this from the centre.
  reachDegrees: number;
};

export const RADIANS_PER_DEGREE = Math.PI / 180;

// Room around the route for the names of its ends
const MARGIN = 44;

// Keeps a circuit from being blown up without limit.
const MIN_SPAN = 0.25 * RADIANS_PER_DEGREE;

export function sine(degrees: number): number {
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}

export function cosine(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

// Averaged as directions from the earth's centre, so 179°E and 179°W give 180° and not 0°.
function centreOf(places: readonly Coordinates[]): Coordinates {
  const x = sumBy(places, ({ latitude, longitude }) => cosine(latitude) * cosine(longitude));
  const y = sumBy(places, ({ latitude, longitude }) => cosine(latitude) * sine(longitude));
  const z = sumBy(places, ({ latitude }) => sine(latitude));
  return {
    latitude: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    longitude: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

// In earth radii, with north up at the centre. It keeps angles true, and has no seam at 180° or a pole.
function stereographic(centre: Coordinates, { latitude, longitude }: Coordinates): Point {
  const east = cosine(latitude) * sine(longitude - centre.longitude);
  const forward = cosine(latitude) * cosine(longitude - centre.longitude);
  const north = cosine(centre.latitude) * sine(latitude) - sine(centre.latitude) * forward;
  const up = sine(centre.latitude) * sine(latitude) + cosine(centre.latitude) * forward;
  const stretch = 2 / (1 + up);
  return { x: stretch * east, y: -stretch * north };
}

function extentOf(values: number[]): { middle: number; span: number } {
  const low = Math.min(...values);
  const high = Math.max(...values);
  return { middle: (low + high) / 2, span: Math.max(high - low, MIN_SPAN) };
}

export function fitProjection(places: readonly Coordinates[], { width, height }: Size): Projection {
  const centre = centreOf(places);
  const points = places.map((place) => stereographic(centre, place));
  const across = extentOf(points.map(({ x }) => x));
  const down = extentOf(points.map(({ y }) => y));
  const scale = Math.min((width - 2 * MARGIN) / across.span, (height - 2 * MARGIN) / down.span);
  const toFarthestCorner = Math.hypot(across.middle, down.middle) + Math.hypot(width, height) / 2 / scale;

  return {
    centre,
    pointsPerDegree: scale * RADIANS_PER_DEGREE,
    reachDegrees: (2 * Math.atan(toFarthestCorner / 2)) / RADIANS_PER_DEGREE,
    pointOf(place) {
      const { x, y } = stereographic(centre, place);
      return { x: width / 2 + (x - across.middle) * scale, y: height / 2 + (y - down.middle) * scale };
    },
  };
}
