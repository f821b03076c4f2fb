import { compact, round, uniq } from 'es-toolkit';

import type { Waypoint } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/core/aviation/time';
import { all, attribute, first, textAt } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { flightLevelOf, instantOf, numberOf, secondsOf, wholeOrNull } from '@/core/readers/files/xml-values';
import { placeCodeOf } from '@/core/readers/plan/airfields';
import { estimatedKg } from '@/core/readers/plan/masses';
import { estimatedTime, secondsAfter } from '@/core/readers/plan/times';

const ARC_SECONDS_IN_DEGREE = 3600;

function hasFunction(point: XmlElement, ending: string): boolean {
  return point.children.some(({ name, text }) => name === 'Function' && text.trim().endsWith(ending));
}

function degreesOf(arcSeconds: string | null, maxDegrees: number): number | null {
  const degrees = (numberOf(arcSeconds) ?? NaN) / ARC_SECONDS_IN_DEGREE;
  return Math.abs(degrees) <= maxDegrees ? round(degrees, 4) + 0 : null;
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

export function readWaypoints(points: XmlElement[], takeoffUtc: Instant | null): Waypoint[] {
  const times = timesOver(points, takeoffUtc);
  const passes = new Map<string, number>();
  return points.map((point, index) => {
    const name = attribute(point, 'waypointName');
    const ident = attribute(point, 'waypointId') ?? name ?? textAt(point, 'Function') ?? 'Unnamed';
    const occurrence = (passes.get(ident) ?? 0) + 1;
    passes.set(ident, occurrence);
    const coordinates = first(point, 'Coordinates');
    return {
      seq: index + 1,
      ident,
      occurrence,
      name,
      etoUtc: times[index] ?? null,
      plannedFobKg: wholeOrNull(estimatedKg(first(point, 'FuelOnBoard'))),
      latitude: degreesOf(attribute(coordinates, 'latitude'), 90),
      longitude: degreesOf(attribute(coordinates, 'longitude'), 180),
      flightLevel: flightLevelOf(first(point, 'Altitude/EstimatedAltitude/Value')),
      airway: textAt(point, 'Airway'),
    };
  });
}

export function firCodesOf(airspaces: XmlElement[]): string[] {
  const codes = uniq(airspaces.map((airspace) => attribute(airspace, 'airspaceICAOCode')));
  return compact(codes.map(placeCodeOf));
}

// Some producers list a point's airspaces. Others name a boundary point after the FIR that it enters.
export function readRouteFirs(points: XmlElement[]): string[] {
  const codes = points.flatMap((point) => {
    const listed = firCodesOf(all(point, 'Airspace'));
    const isNamedAfterFir = listed.length === 0 && hasFunction(point, 'AirspaceBoundary');
    return isNamedAfterFir ? (attribute(point, 'waypointName')?.match(/^[A-Z]{4}$/) ?? []) : listed;
  });
  return uniq(codes);
}

// The level at the top of climb, then each level that is held, in flying order.
export function cruiseLevelsOf(points: XmlElement[], waypoints: Waypoint[]): number[] {
  const topOfClimb = points.findIndex((point) => hasFunction(point, 'TopOfClimb'));
  const topOfDescent = points.findLastIndex((point) => hasFunction(point, 'TopOfDescent'));
  const held = waypoints.flatMap(({ flightLevel }, index) => {
    const isInCruise = index >= topOfClimb && (topOfDescent < 0 || index <= topOfDescent);
    const isHeld =
      index === topOfClimb || index === topOfDescent || flightLevel === waypoints[index + 1]?.flightLevel;
    return flightLevel && isInCruise && isHeld ? [flightLevel] : [];
  });
  return held.filter((level, index) => level !== held[index - 1]);
}
