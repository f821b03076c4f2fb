import { compact, uniq } from 'es-toolkit';

import type { WaypointMark } from '@/core/aviation/plan/detail-schemas';
import type { PlanDocument, Waypoint } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/core/aviation/time';
import { all, attribute, first } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf, minutesOf, nauticalMilesOf, secondsOf, kgOf } from '@/core/readers/files/xml-values';
import { placeCodeOf } from '@/core/readers/plan/airfields';
import { legEndingAt, readLegConditions, readRoutePoint } from '@/core/readers/plan/route-points';
import { estimatedTime, secondsAfter } from '@/core/readers/plan/times';

const MARKS = new Map<string, WaypointMark>([
  ['TopOfClimb', 'topOfClimb'],
  ['TopOfDescent', 'topOfDescent'],
  ['AirspaceBoundary', 'firBoundary'],
  ['OceanicAirspaceBoundary', 'firBoundary'],
  ['ETOPSEntry', 'etopsEntry'],
  ['EqualTimePoint', 'equalTimePoint'],
  ['ETOPSExit', 'etopsExit'],
]);

function statedMarks(point: XmlElement): WaypointMark[] {
  return all(point, 'Function').flatMap(({ text }) => MARKS.get(text.trim()) ?? []);
}

// The stated time, or else the time since takeoff, or else the leg's time after the point before.
function timesOver(points: XmlElement[], takeoffUtc: Instant | null): (Instant | null)[] {
  let previous = takeoffUtc;
  return points.map((point, index) => {
    previous =
      instantOf(estimatedTime(point, 'TimeOverWaypoint')) ??
      secondsAfter(takeoffUtc, secondsOf(estimatedTime(point, 'CumulatedFlightTime'))) ??
      secondsAfter(previous, index === 0 ? 0 : secondsOf(estimatedTime(point, 'TimeFromPreviousWaypoint')));
    return previous && cutToMinute(previous);
  });
}

export function firCodesOf(airspaces: XmlElement[]): string[] {
  const codes = uniq(airspaces.map((airspace) => attribute(airspace, 'airspaceICAOCode')));
  return compact(codes.map(placeCodeOf));
}

// Some producers list a point's airspaces. Others name a boundary point after the FIR that it enters.
function firsAt(point: XmlElement): string[] {
  const listed = firCodesOf(all(point, 'Airspace'));
  const isNamedAfterFir = listed.length === 0 && statedMarks(point).includes('firBoundary');
  return isNamedAfterFir ? (attribute(point, 'waypointName')?.match(/^[A-Z]{4}$/) ?? []) : listed;
}

// Where every point lists its airspaces, a boundary shows only as a code that the point before lacks.
function marksOf(
  point: XmlElement,
  firs: string[] = [],
  firsBefore: string[] = [],
): Pick<Waypoint, 'marks' | 'enteredFir'> {
  const marks = statedMarks(point);
  const newFir = firs.find((fir) => !firsBefore.includes(fir)) ?? null;
  if (marks.includes('firBoundary')) return { marks, enteredFir: newFir };
  if (newFir && firsBefore.length > 0) return { marks: [...marks, 'firBoundary'], enteredFir: newFir };
  return { marks, enteredFir: null };
}

export function readRoute(
  points: XmlElement[],
  takeoffUtc: Instant | null,
): Pick<PlanDocument, 'waypoints' | 'firs'> {
  const times = timesOver(points, takeoffUtc);
  const firs = points.map(firsAt);
  const passes = new Map<string, number>();
  const waypoints = points.map((point, index): Waypoint => {
    const routePoint = readRoutePoint(point, index);
    const occurrence = (passes.get(routePoint.ident) ?? 0) + 1;
    passes.set(routePoint.ident, occurrence);
    return {
      seq: index + 1,
      occurrence,
      etoUtc: times[index] ?? null,
      minimumFobKg: kgOf(first(point, 'MinimumFuelOnBoard/Value')) || null,
      distanceToGoNm: nauticalMilesOf(first(point, 'RemainingGroundDistance/Value')),
      minutesToGo: minutesOf(estimatedTime(point, 'RemainingFlightTime')),
      ...routePoint,
      ...readLegConditions(legEndingAt(point, index)),
      ...marksOf(point, firs[index], firs[index - 1]),
    };
  });
  return { waypoints, firs: uniq(firs.flat()) };
}

// The level at the top of climb, then each level that is held, in flying order.
export function cruiseLevelsOf(waypoints: Waypoint[]): number[] {
  const topOfClimb = waypoints.findIndex(({ marks }) => marks.includes('topOfClimb'));
  const topOfDescent = waypoints.findLastIndex(({ marks }) => marks.includes('topOfDescent'));
  const held = waypoints.flatMap(({ flightLevel }, index) => {
    const isInCruise = index >= topOfClimb && (topOfDescent < 0 || index <= topOfDescent);
    const isHeld =
      index === topOfClimb || index === topOfDescent || flightLevel === waypoints[index + 1]?.flightLevel;
    return flightLevel && isInCruise && isHeld ? [flightLevel] : [];
  });
  return held.filter((level, index) => level !== held[index - 1]);
}
