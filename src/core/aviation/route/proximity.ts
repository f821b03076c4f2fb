import { geoDistance } from 'd3-geo';
import { range } from 'es-toolkit';
import type { Position } from 'geojson';

import { woundClockwise, type Drift, type SigmetExtent } from '@/core/aviation/notices/sigmet-extent';
import type { Waypoint } from '@/core/aviation/plan/plan-schema';
import { pairsOf } from '@/core/aviation/route/geometry';
import { EARTH_RADIUS_NM, legDistances, moved, type Coordinates } from '@/core/aviation/route/sphere';
import type { Tracks } from '@/core/aviation/route/tracks';

export const CLEAR_BEYOND_NM = 50;
const DRIFT_STEP_NM = 20;
// A compass point is up to 11° from the real track, which is a fifth of the way gone.
const DRIFT_SPREAD = 0.2;
const CHART_STEP_DEG = 5;

export type RelativeLevel = 'at' | 'below' | 'above' | 'unknown';
export type WhyNotClear = 'near' | 'approaching' | 'movementUnknown' | 'positionMissing';

// Where a SIGMET is, seen from the flight
export type Proximity =
  | { kind: 'areaUnknown' | 'routeUnknown' }
  // From the start of the first leg that it touches to the end of the last
  | { kind: 'onRoute'; from: Waypoint; to: Waypoint; level: RelativeLevel }
  | { kind: 'onDiversion'; icao: string }
  // `icao` is set when the way to that airfield is nearer than the route.
  | { kind: 'away'; distanceNm: number; icao: string | null; whyNotClear: WhyNotClear | null };

export function isClearOfRoute(proximity: Proximity): boolean {
  return proximity.kind === 'away' && proximity.whyNotClear === null;
}

export function proximityOf(extent: SigmetExtent, tracks: Tracks): Proximity {
  if (!extent.area) return { kind: 'areaUnknown' };
  const { route, diversions } = tracks;
  if (route.length < 2) return { kind: 'routeUnknown' };
  const rings = extent.area.coordinates.flat().flatMap(bothReadings);
  const routeLine = route.map(({ coordinates }) => coordinates);

  const legsNm = legDistances(routeLine, rings).map(Math.floor);
  const touched = route.slice(legsNm.indexOf(0), legsNm.lastIndexOf(0) + 2);
  const [from, to] = [touched[0], touched.at(-1)];
  if (legsNm.includes(0) && from && to)
    return { kind: 'onRoute', from, to, level: relativeLevel(extent, touched) };

  const distances = [
    { icao: null, distanceNm: Math.min(...legsNm) },
    ...diversions.map(({ icao, line }) => ({ icao, distanceNm: Math.floor(distanceNm([line], rings)) })),
  ];
  const nearest = distances.reduce((best, next) => (next.distanceNm < best.distanceNm ? next : best));
  if (nearest.icao && nearest.distanceNm === 0) return { kind: 'onDiversion', icao: nearest.icao };

  function whyNotClear(): WhyNotClear | null {
    const spareNm = nearest.distanceNm - CLEAR_BEYOND_NM;
    if (spareNm <= 0) return 'near';
    if (extent.movement === 'unknown') return 'movementUnknown';
    const lines = [routeLine, ...diversions.map(({ line }) => line)];
    const comesNear =
      extent.movement === 'toForecast'
        ? spanNm(rings) / 2 >= spareNm
        : extent.movement.some((drift) => driftsNear(drift, rings, lines, spareNm));
    if (comesNear) return 'approaching';
    return tracks.isWhole ? null : 'positionMissing';
  }
  return { kind: 'away', ...nearest, whyNotClear: whyNotClear() };
}

function distanceNm(lines: Coordinates[][], rings: Position[][]): number {
  return Math.min(...lines.flatMap((line) => legDistances(line, rings)));
}

// A SIGMET does not say whether its edges are great circles or straight on a chart. Long ones differ by many miles.
function bothReadings(ring: Position[]): Position[][] {
  const onChart = pairsOf(ring).flatMap(([[fromEast = 0, fromNorth = 0], [toEast = 0, toNorth = 0]]) => {
    const eastwards = ((toEast - fromEast + 540) % 360) - 180;
    const count = Math.ceil(Math.abs(eastwards) / CHART_STEP_DEG) || 1;
    return range(count).map((step) => [
      fromEast + (eastwards * step) / count,
      fromNorth + ((toNorth - fromNorth) * step) / count,
    ]);
  });
  return onChart.length < ring.length ? [ring] : [ring, woundClockwise([...onChart, ...ring.slice(0, 1)])];
}

// On its way from one area to another, nothing is further than half of this from both.
function spanNm(rings: Position[][]): number {
  const corners = rings.flat().map(([longitude = 0, latitude = 0]): Coordinates => [longitude, latitude]);
  return (
    Math.max(...corners.map((one) => Math.max(...corners.map((other) => geoDistance(one, other))))) *
    EARTH_RADIUS_NM
  );
}

function driftsNear(
  { towardsDeg, fromNm, toNm }: Drift,
  rings: Position[][],
  lines: Coordinates[][],
  spareNm: number,
): boolean {
  const steps = range(Math.floor(Math.min(fromNm, 0) / DRIFT_STEP_NM), Math.ceil(toNm / DRIFT_STEP_NM));
  return steps.some((step) => {
    // Each step is judged at its middle, with room for its two ends.
    const goneNm = (step + 0.5) * DRIFT_STEP_NM;
    const allowanceNm = DRIFT_STEP_NM / 2 + Math.abs(goneNm) * DRIFT_SPREAD;
    if (Math.abs(goneNm) + allowanceNm < spareNm) return false;
    const there = rings.map((ring) =>
      woundClockwise(ring.map((corner) => moved(corner, towardsDeg, goneNm))),
    );
    return distanceNm(lines, there) - allowanceNm <= CLEAR_BEYOND_NM;
  });
}

// Plans give no level in parts of the climb and the descent, so there we may be at any.
function relativeLevel({ baseFt, topFt }: SigmetExtent, waypoints: Waypoint[]): RelativeLevel {
  if (baseFt === null || topFt === null) return 'unknown';
  const levels = waypoints.map(({ flightLevel }) => flightLevel);
  if (levels.every((level) => level !== null && level * 100 > topFt)) return 'below';
  return levels.every((level) => level !== null && level * 100 < baseFt) ? 'above' : 'at';
}
