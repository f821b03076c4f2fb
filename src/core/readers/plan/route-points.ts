import { round } from 'es-toolkit';

import type { LegConditions, RoutePoint } from '@/core/aviation/plan/detail-schemas';
import { all, attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import {
  celsiusOf,
  directionOf,
  feetOf,
  flightLevelOf,
  knotsOf,
  minutesOf,
  nauticalMilesOf,
  numberOf,
  kgOf,
} from '@/core/readers/files/xml-values';
import { estimatedTime } from '@/core/readers/plan/times';

const ARC_SECONDS_IN_DEGREE = 3600;

function degreesOf(arcSeconds: string | null, maxDegrees: number): number | null {
  const degrees = (numberOf(arcSeconds) ?? NaN) / ARC_SECONDS_IN_DEGREE;
  return Math.abs(degrees) <= maxDegrees ? round(degrees, 4) + 0 : null;
}

export function readPosition(place: MaybeElement): Pick<RoutePoint, 'latitude' | 'longitude'> {
  const coordinates = first(place, 'Coordinates');
  return {
    latitude: degreesOf(attribute(coordinates, 'latitude'), 90),
    longitude: degreesOf(attribute(coordinates, 'longitude'), 180),
  };
}

// No leg ends at the first point, so any figures that it has for one are placeholders.
export function legEndingAt(point: XmlElement, index: number): MaybeElement {
  return index === 0 ? undefined : point;
}

// A leg with no length has no track, which is written as zeros.
function tracksOf(leg: MaybeElement): XmlElement[] {
  const tracks = all(leg, 'Tracks/SegmentTrack/Value');
  const isPlaceholder =
    tracks.every(({ text }) => Number(text) === 0) && !nauticalMilesOf(first(leg, 'GroundDistance/Value'));
  return isPlaceholder ? [] : tracks;
}

export function readRoutePoint(point: XmlElement, index: number): RoutePoint {
  const name = attribute(point, 'waypointName');
  const leg = legEndingAt(point, index);
  const tracks = tracksOf(leg);
  const trackFrom = (north: string): number | null =>
    directionOf(tracks.find((track) => attribute(track, 'type')?.toLowerCase() === north));
  return {
    ident: attribute(point, 'waypointId') ?? name ?? textAt(point, 'Function') ?? 'Unnamed',
    name,
    flightLevel: flightLevelOf(first(point, 'Altitude/EstimatedAltitude/Value')),
    airway: textAt(point, 'Airway'),
    trackMagneticDeg: trackFrom('magnetic'),
    trackTrueDeg: trackFrom('true'),
    distanceNm: nauticalMilesOf(first(leg, 'GroundDistance/Value')),
    safeAltitudeFt: feetOf(first(leg, 'MinimumSafeAltitude/Value')) || null,
    elapsedMinutes: minutesOf(estimatedTime(point, 'CumulatedFlightTime')),
    plannedFobKg: kgOf(first(point, 'FuelOnBoard/EstimatedWeight/Value')),
    ...readPosition(point),
  };
}

export function readLegConditions(leg: MaybeElement): LegConditions {
  return {
    windDirectionDeg: directionOf(first(leg, 'SegmentWind/Direction/Value')),
    windSpeedKt: knotsOf(first(leg, 'SegmentWind/Speed/Value')),
    windComponentKt: knotsOf(first(leg, 'SegmentWindComponent/Value')),
    shearKt: knotsOf(first(leg, 'SegmentShearRate/SegmentVerticalWindChange/Value')),
    temperatureC: celsiusOf(first(leg, 'SegmentTemperature/Value')),
    isaDeviationC: celsiusOf(first(leg, 'SegmentISADeviation/Value')),
    tropopauseFt: feetOf(first(leg, 'Tropopause/Value')) || null,
    mach: numberOf(textAt(leg, 'MachNumber/EstimatedMachNumber/Value')) || null,
    trueAirspeedKt: knotsOf(first(leg, 'TrueAirSpeed/EstimatedSpeed/Value')) || null,
    groundSpeedKt: knotsOf(first(leg, 'GroundSpeed/EstimatedSpeed/Value')) || null,
  };
}
