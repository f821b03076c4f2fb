import { differenceBy, groupBy, sortBy } from 'es-toolkit';

import { icaoSchema } from '@/core/aviation/codes';
import { airfieldSchema, type Airfield } from '@/core/aviation/plan/plan-schema';
import { all, attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { minutesOf, numberOf } from '@/core/readers/files/xml-values';

const TAKEOFF_ALTERNATES = ['DepartureAlternateAirport', 'TakeOffAlternate'];
const DESTINATION_ALTERNATES = [
  'PrimaryArrivalAlternateAirport',
  'SecondaryArrivalAlternateAirport',
  'ArrivalAlternateAirport',
  'ArrivalViaAlternateAirport',
];

// No one list names every airport.
const OTHER_AIRPORT_PATHS = [
  'AirportDataList/AirportData/Airport',
  'FuelHeader/ContingencyFuel/ContingencyPolicy/EnrouteAlternateAirport',
  'ETOPSSummary/AdequateAirports/AdequateAirport',
  'ETOPSSummary/CriticalPositions/CriticalPosition/SuitableAirport/Airport',
  'ETOPSSummary/CriticalPositions/CriticalPosition/AdequateAirport/Airport',
];

export function placeCodeOf(text: string | null): string | null {
  return text === null ? null : (icaoSchema.safeParse(text.toUpperCase()).data ?? null);
}

export function icaoOf(airport: MaybeElement): string | null {
  return placeCodeOf(textAt(airport, 'AirportICAOCode'));
}

function roleOf(airportFunction: string): Airfield['role'] | null {
  if (airportFunction === 'DepartureAirport') return 'dep';
  if (airportFunction === 'ArrivalAirport') return 'dest';
  if ([...DESTINATION_ALTERNATES, ...TAKEOFF_ALTERNATES].includes(airportFunction)) return 'alt';
  return /EnRoute|ETOPS|Escape|ContingencySaving/i.test(airportFunction) ? 'enroute' : null;
}

// Empty when the element has no ICAO code. `usualRole` is for a function that is missing or not known.
export function airfieldOf(airport: MaybeElement, usualRole: Airfield['role'] = 'enroute'): Airfield[] {
  const icao = icaoOf(airport);
  if (!icao) return [];
  const airportFunction = attribute(airport, 'airportFunction') ?? '';
  return [
    {
      icao,
      iata: textAt(airport, 'AirportIATACode')?.toUpperCase() ?? null,
      name: attribute(airport, 'airportName'),
      role: roleOf(airportFunction) ?? usualRole,
      isTakeoffAlternate: TAKEOFF_ALTERNATES.includes(airportFunction),
      diversionMinutes: null,
    },
  ];
}

export function isDestinationAlternate({ role, isTakeoffAlternate }: Airfield): boolean {
  return role === 'alt' && !isTakeoffAlternate;
}

// One airfield for each code and role, with each detail from the first mention that gives it.
export function mergeAirfields(mentions: Airfield[]): Airfield[] {
  const groups = groupBy(
    mentions,
    ({ role, isTakeoffAlternate, icao }) => `${role} ${isTakeoffAlternate} ${icao}`,
  );
  const airfields = Object.values(groups).map((group) =>
    group.reduce((known, next) => ({
      ...known,
      iata: known.iata ?? next.iata,
      name: known.name ?? next.name,
    })),
  );
  return sortBy(airfields, [({ role }) => airfieldSchema.shape.role.options.indexOf(role)]);
}

// The plan alone gives roles, so an airfield that only other documents name is en route.
export function withFurtherAirfields(planned: Airfield[], named: Airfield[]): Airfield[] {
  const further = differenceBy(named, planned, ({ icao }) => icao).map((airfield): Airfield => ({
    ...airfield,
    role: 'enroute',
    isTakeoffAlternate: false,
    diversionMinutes: null,
  }));
  return mergeAirfields([...planned, ...further]);
}

// In the order in which they are filed.
function alternatesOf(plan: XmlElement): Airfield[] {
  const lines = all(plan, 'FuelHeader/AlternateFuels/AlternateFuel');
  const fuelled = sortBy(lines, [(line) => numberOf(textAt(line, 'Sequence')) ?? Infinity]).flatMap((line) =>
    airfieldOf(first(line, 'Airport'), 'alt').map((airfield) => ({
      ...airfield,
      diversionMinutes: minutesOf(textAt(line, 'Duration/Value')),
    })),
  );
  const routed = all(plan, 'AlternateRoutes/AlternateRoute/Airport');
  return [...fuelled, ...routed.flatMap((airport) => airfieldOf(airport, 'alt'))];
}

export function readAirfields(plan: XmlElement): Airfield[] {
  const flight = first(plan, 'M633SupplementaryHeader/Flight');
  const ends: Airfield[] = [
    ...airfieldOf(first(flight, 'DepartureAirport')).map((airfield) => ({
      ...airfield,
      role: 'dep' as const,
    })),
    ...airfieldOf(first(flight, 'ArrivalAirport')).map((airfield) => ({
      ...airfield,
      role: 'dest' as const,
    })),
  ];
  const others = OTHER_AIRPORT_PATHS.flatMap((path) => all(plan, path)).flatMap((airport) =>
    airfieldOf(airport),
  );
  return mergeAirfields([...ends, ...alternatesOf(plan), ...others]);
}
