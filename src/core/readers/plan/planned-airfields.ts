import { sortBy } from 'es-toolkit';

import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import type { Airfield, FlightPlan, Waypoint } from '@/core/aviation/plan/plan-schema';
import { all, attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { feetOf, instantOf, metresOf, nauticalMilesOf, numberOf } from '@/core/readers/files/xml-values';
import { airfieldOf, mergeAirfields } from '@/core/readers/plan/airfields';
import { criticalAirportsOf } from '@/core/readers/plan/etops';
import { estimatedKg, lineMinutes } from '@/core/readers/plan/masses';
import { readPosition, readRoutePoint } from '@/core/readers/plan/route-points';

// No one list names every airport.
const OTHER_AIRPORT_PATHS = [
  'FuelHeader/ContingencyFuel/ContingencyPolicy/EnrouteAlternateAirport',
  'ETOPSSummary/AdequateAirports/AdequateAirport',
];

function mentionOf(
  airport: MaybeElement,
  details: Partial<Airfield>,
  usualRole?: Airfield['role'],
): Airfield[] {
  return airfieldOf(airport, usualRole).map((airfield) => ({ ...airfield, ...details }));
}

function fromFuelLine(line: XmlElement): Airfield[] {
  const details = {
    diversionMinutes: lineMinutes(line),
    diversionFuelKg: estimatedKg(line),
  };
  return mentionOf(first(line, 'Airport'), details, 'alt');
}

// On the way to an alternate that is out of reach, the planned fuel runs below zero.
function readDiversionPoint(element: XmlElement, index: number): RoutePoint {
  const point = readRoutePoint(element, index);
  return (point.plannedFobKg ?? 0) < 0 ? { ...point, plannedFobKg: 0 } : point;
}

function fromAlternateRoute(route: XmlElement): Airfield[] {
  const points = all(route, 'Waypoints/Waypoint');
  const details = {
    diversionRoute: textAt(route, 'RouteInformation/RouteDescription'),
    diversionDistanceNm: nauticalMilesOf(
      first(route, 'RouteInformation/GroundDistance/Value') ??
        first(points[0], 'RemainingGroundDistance/Value'),
    ),
    diversionPoints: points.map(readDiversionPoint),
  };
  return mentionOf(first(route, 'Airport'), details, 'alt');
}

// An alternate also lists the SID that leaves the destination, and "DCT" stands for no procedure.
function procedureOf(data: XmlElement): string | null {
  const isDeparture = attribute(first(data, 'Airport'), 'airportFunction') === 'DepartureAirport';
  const procedure = all(data, 'TerminalProcedure').find((candidate) => {
    const type = attribute(candidate, 'procedureType') ?? '';
    return type !== 'DCT' && (isDeparture || !type.endsWith('SID'));
  });
  return procedure?.text.trim() || null;
}

function fromAirportData(data: XmlElement): Airfield[] {
  const period = first(data, 'SuitablePeriod');
  const fromUtc = instantOf(attribute(period, 'from'));
  const toUtc = instantOf(attribute(period, 'until'));
  const minima = first(data, 'RequiredWeatherCondition');
  return mentionOf(first(data, 'Airport'), {
    plannedRunway: textAt(data, 'PlannedRunway'),
    procedure: procedureOf(data),
    suitablePeriod: fromUtc && toUtc ? { fromUtc, toUtc } : null,
    // Zero means that none is required.
    requiredVisibilityM: metresOf(first(minima, 'RequiredHorizontalVisibility')) || null,
    requiredCeilingFt: feetOf(first(minima, 'RequiredVerticalVisibility'), 'ft') || null,
    ...readPosition(first(data, 'AirportReferencePoint')),
  });
}

// Few plans state an airfield's position, but a route that starts or ends there does.
function withPositions(airfields: Airfield[], waypoints: Waypoint[]): Airfield[] {
  const routes = [waypoints, ...airfields.map(({ diversionPoints }) => diversionPoints)];
  const ends = routes.flatMap((route) => [...route.slice(0, 1), ...route.slice(-1)]);
  const places = [
    ...airfields,
    ...ends.map(({ ident, latitude, longitude }) => ({ icao: ident, latitude, longitude })),
  ];
  return airfields.map((airfield) => {
    const place = places.find(
      ({ icao, latitude, longitude }) => icao === airfield.icao && latitude !== null && longitude !== null,
    );
    return place ? { ...airfield, latitude: place.latitude, longitude: place.longitude } : airfield;
  });
}

// Alternates are in the order in which they are filed.
export function readAirfields(element: XmlElement, plan: FlightPlan, waypoints: Waypoint[]): Airfield[] {
  const flight = first(element, 'M633SupplementaryHeader/Flight');
  const fuelLines = sortBy(all(element, 'FuelHeader/AlternateFuels/AlternateFuel'), [
    (line) => numberOf(textAt(line, 'Sequence')) ?? Infinity,
  ]);
  const airfields = mergeAirfields([
    ...mentionOf(first(flight, 'DepartureAirport'), { role: 'dep' }),
    ...mentionOf(first(flight, 'ArrivalAirport'), { role: 'dest' }),
    ...fuelLines.flatMap(fromFuelLine),
    ...all(element, 'AlternateRoutes/AlternateRoute').flatMap(fromAlternateRoute),
    ...all(element, 'AirportDataList/AirportData').flatMap(fromAirportData),
    ...OTHER_AIRPORT_PATHS.flatMap((path) => all(element, path)).flatMap((airport) => airfieldOf(airport)),
    ...criticalAirportsOf(element).flatMap((airport) =>
      mentionOf(airport, { isEtopsAlternate: plan.isEtops }),
    ),
  ]);

  return withPositions(airfields, waypoints);
}
