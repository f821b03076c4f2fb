import { geoContains, geoRotation } from 'd3-geo';
import { clamp } from 'es-toolkit';
import type { Position } from 'geojson';

import { pairsOf } from '@/core/aviation/route/geometry';

// Distances between lines on the globe, which d3 does not give. Vectors have no seam at 180° or at a pole.

// Longitude, then latitude
export type Coordinates = [number, number];
type Vector = { x: number; y: number; z: number };
// `pole` is square to the great circle. The two gates face each other from the arc's ends.
type Arc = { from: Vector; to: Vector; pole: Vector; fromGate: Vector; toGate: Vector };

export const EARTH_RADIUS_NM = 3440;
const RADIANS = Math.PI / 180;

function vectorOf([longitude = 0, latitude = 0]: Position): Vector {
  const radius = Math.cos(latitude * RADIANS);
  return {
    x: radius * Math.cos(longitude * RADIANS),
    y: radius * Math.sin(longitude * RADIANS),
    z: Math.sin(latitude * RADIANS),
  };
}

function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

// Of length 1, or 0 when the two are the same
function squareTo(a: Vector, b: Vector): Vector {
  const x = a.y * b.z - a.z * b.y;
  const y = a.z * b.x - a.x * b.z;
  const z = a.x * b.y - a.y * b.x;
  const length = Math.hypot(x, y, z);
  return length < 1e-9 ? { x: 0, y: 0, z: 0 } : { x: x / length, y: y / length, z: z / length };
}

function arcsOf(line: Position[]): Arc[] {
  return pairsOf(line.map(vectorOf)).map(([from, to]) => {
    const pole = squareTo(from, to);
    return { from, to, pole, fromGate: squareTo(pole, from), toGate: squareTo(to, pole) };
  });
}

function isAbeam(point: Vector, { fromGate, toGate }: Arc): boolean {
  return dot(point, fromGate) > 0 && dot(point, toGate) > 0;
}

function angleToArc(point: Vector, arc: Arc): number {
  if (isAbeam(point, arc)) return Math.asin(Math.min(Math.abs(dot(point, arc.pole)), 1));
  return Math.acos(clamp(Math.max(dot(point, arc.from), dot(point, arc.to)), -1, 1));
}

function angleBetween(one: Arc, other: Arc): number {
  const straddles = dot(one.from, other.pole) * dot(one.to, other.pole) < 0;
  const meetings = straddles ? [squareTo(one.pole, other.pole), squareTo(other.pole, one.pole)] : [];
  if (meetings.some((point) => isAbeam(point, one) && isAbeam(point, other))) return 0;
  return Math.min(
    angleToArc(one.from, other),
    angleToArc(one.to, other),
    angleToArc(other.from, one),
    angleToArc(other.to, one),
  );
}

// For each leg of a line, how many NM it is from the nearest of the areas. The rings are clockwise.
export function legDistances(line: Coordinates[], rings: Position[][]): number[] {
  const edges = rings.flatMap(arcsOf);
  const isInside = (point: Coordinates): boolean =>
    rings.some((ring) => geoContains({ type: 'Polygon', coordinates: [ring] }, point));
  const startsInside = line.map(isInside);
  return arcsOf(line).map((leg, index) =>
    startsInside[index] ? 0 : Math.min(...edges.map((edge) => angleBetween(leg, edge))) * EARTH_RADIUS_NM,
  );
}

// Close enough for the few hundred miles that weather drifts
export function moved(
  [longitude = 0, latitude = 0]: Position,
  towardsDeg: number,
  distanceNm: number,
): Coordinates {
  const degrees = distanceNm / EARTH_RADIUS_NM / RADIANS;
  return geoRotation([-longitude, -latitude]).invert([
    degrees * Math.sin(towardsDeg * RADIANS),
    degrees * Math.cos(towardsDeg * RADIANS),
  ]);
}
