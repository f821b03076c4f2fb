import { sum } from 'es-toolkit';

import { airportOf, type Airport } from './airports';
import type { PlanSpec, WaypointSpec } from './plan-spec';

// The names are invented.
type Fix = [ident: string, latitude: number, longitude: number, level?: number, airway?: string];
type Route = Pick<PlanSpec, 'waypoints' | 'distanceNm' | 'firs'> & { dep: string; dest: string };

const NM_IN_DEGREE = 60;
const CRUISE_LEVEL = 300;
const CRUISE_KNOTS = 445;
const CLIMB_AND_DESCENT_KNOTS = 280;

function airportFix(icao: string, airway?: string): Fix {
  const { latitude = 0, longitude = 0 } = airportOf(icao);
  return [icao, latitude, longitude, undefined, airway];
}

type Place = Pick<Airport, 'latitude' | 'longitude'>;

// The legs are short enough to be taken as flat.
export function courseBetween(
  from: Place,
  { latitude = 0, longitude = 0 }: Place,
): { trackDeg: number; distanceNm: number } {
  const { latitude: fromLatitude = latitude, longitude: fromLongitude = longitude } = from;
  const north = latitude - fromLatitude;
  const east = (longitude - fromLongitude) * Math.cos(((latitude + fromLatitude) / 2) * (Math.PI / 180));
  return {
    trackDeg: Math.atan2(east, north) * (180 / Math.PI),
    distanceNm: Math.round(Math.hypot(north, east) * NM_IN_DEGREE),
  };
}

export function distanceOf(waypoints: WaypointSpec[]): number {
  return sum(waypoints.map(({ leg }) => leg?.distanceNm ?? 0));
}

// `safeAltitudes` has one for each leg, in hundreds of feet.
function routeOf(dep: string, dest: string, firs: string[], between: Fix[], safeAltitudes: number[]): Route {
  const fixes = [airportFix(dep), ...between, airportFix(dest, 'DCT')].map(
    ([ident, latitude, longitude, level, airway]) => ({ ident, latitude, longitude, level, airway }),
  );
  let minutes = 0;
  const waypoints = fixes.map((fix, index) => {
    const course = courseBetween(fixes[index - 1] ?? fix, fix);
    const groundSpeedKt = (fix.level ?? 0) >= CRUISE_LEVEL ? CRUISE_KNOTS : CLIMB_AND_DESCENT_KNOTS;
    minutes += Math.round((course.distanceNm / groundSpeedKt) * 60);
    return {
      ...fix,
      minutes,
      leg: { ...course, groundSpeedKt, safeAltitudeFt: (safeAltitudes[index - 1] ?? 0) * 100 },
    };
  });
  return { dep, dest, firs, waypoints, distanceNm: distanceOf(waypoints) };
}

export function directRoute(from: Airport, to: Airport): Route {
  const halfway = (name: keyof Place): number => ((from[name] ?? 0) + (to[name] ?? 0)) / 2;
  return routeOf(
    from.icao,
    to.icao,
    [],
    [['TOD', halfway('latitude'), halfway('longitude'), 120, 'DCT']],
    [42, 36],
  );
}

export const TO_OSLO = routeOf(
  'EGPH',
  'ENGM',
  ['EGPX', 'ENOR'],
  [
    ['FIFAN', 56.28, -2.5, 120, 'FIFAN2C'],
    ['BELRO', 56.7, -1.1, 270, 'P62'],
    ['TOC', 57.02, 0.1, 370, 'P62'],
    ['SKUAS', 57.62, 2.4, 370, 'P62'],
    ['NORVI', 58.2, 4.7, 370, 'DCT'],
    ['LYSEB', 58.85, 6.9, 370, 'DCT'],
    ['TOD', 59.25, 8.2, 370, 'DCT'],
    ['KONGO', 59.66, 9.6, 190, 'KONGO4L'],
    ['HOLSA', 59.95, 10.55, 70, 'KONGO4L'],
  ],
  [32, 21, 15, 15, 15, 58, 62, 54, 41, 38],
);

export const FROM_OSLO = routeOf(
  'ENGM',
  'EGPH',
  ['ENOR', 'EGPX'],
  [
    ['TYRIF', 60.05, 10.0, 110, 'TYRIF3A'],
    ['TOC', 59.55, 7.6, 360, 'DCT'],
    ['UTSIR', 58.95, 4.6, 360, 'DCT'],
    ['FULMA', 58.1, 1.7, 360, 'P63'],
    ['TOD', 57.2, -0.9, 360, 'P63'],
    ['ARBRO', 56.55, -2.3, 170, 'ARBRO1E'],
    ['INCHK', 56.1, -2.95, 50, 'ARBRO1E'],
  ],
  [42, 82, 76, 15, 15, 28, 26, 32],
);

export const TO_COPENHAGEN = routeOf(
  'EGPH',
  'EKCH',
  ['EGPX', 'EKDK'],
  [
    ['BASRO', 56.05, -2.4, 120, 'BASRO1C'],
    ['TOC', 56.15, 0.3, 350, 'L74'],
    ['DOGAN', 56.25, 3.2, 350, 'L74'],
    ['VESTA', 56.2, 6.6, 350, 'DCT'],
    ['TOD', 56.0, 9.5, 350, 'DCT'],
    ['SAMSO', 55.85, 11.1, 170, 'SAMSO2B'],
    ['ROSKI', 55.65, 12.1, 50, 'SAMSO2B'],
  ],
  [32, 19, 15, 15, 21, 21, 22, 21],
);

export const TO_NEW_YORK = routeOf(
  'EGPH',
  'KJFK',
  ['EGPX', 'BIRD', 'CZQX', 'CZUL', 'KZBW', 'KZNY'],
  [
    ['LOMON', 56.35, -4.5, 140, 'LOMON4D'],
    ['TOC', 57.7, -6.6, 360, 'DCT'],
    ['RONAY', 59.6, -10, 360, 'DCT'],
    ['BIRD', 61, -15.8, 360, 'DCT'],
    ['6220N', 62, -20, 360, 'DCT'],
    ['6230N', 62, -30, 360, 'DCT'],
    ['EEP', 61.3, -37, 360, 'DCT'],
    ['6140N', 61, -40, 380, 'DCT'],
    ['ETP1', 60.05, -44.75, 380, 'DCT'],
    ['5950N', 59, -50, 380, 'DCT'],
    ['EXP', 58.45, -51.5, 380, 'DCT'],
    ['TORNA', 56.2, -57.5, 380, 'DCT'],
    ['MEALY', 53.2, -62.4, 380, 'N518A'],
    ['MOISI', 50.2, -66.2, 400, 'N518A'],
    ['KATAD', 46, -69.2, 400, 'DCT'],
    ['TOD', 42.4, -71.6, 400, 'DCT'],
    ['PECON', 41.1, -72.4, 160, 'PECON3'],
    ['FIREY', 40.6, -73.2, 50, 'PECON3'],
  ],
  [49, 58, 41, 15, 15, 15, 15, 15, 15, 104, 98, 15, 15, 46, 51, 73, 62, 27, 20, 25],
);
