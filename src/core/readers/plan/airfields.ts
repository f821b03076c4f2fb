import { differenceBy, groupBy, isNull, omitBy, sortBy } from 'es-toolkit';

import { icaoSchema } from '@/core/aviation/codes';
import { airfieldSchema, type Airfield } from '@/core/aviation/plan/plan-schema';
import { attribute, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';

const TAKEOFF_ALTERNATES = ['DepartureAlternateAirport', 'TakeOffAlternate'];
const DESTINATION_ALTERNATES = [
  'PrimaryArrivalAlternateAirport',
  'SecondaryArrivalAlternateAirport',
  'ArrivalAlternateAirport',
  'ArrivalViaAlternateAirport',
];

// What an airfield has before the plan gives it a part in the flight
const UNPLANNED = {
  role: 'enroute',
  isTakeoffAlternate: false,
  isEtopsAlternate: false,
  latitude: null,
  longitude: null,
  plannedRunway: null,
  procedure: null,
  suitablePeriod: null,
  requiredVisibilityM: null,
  requiredCeilingFt: null,
  diversionMinutes: null,
  diversionFuelKg: null,
  diversionDistanceNm: null,
  diversionRoute: null,
  diversionPoints: [],
} satisfies Partial<Airfield>;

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
      ...UNPLANNED,
      icao,
      iata: textAt(airport, 'AirportIATACode')?.toUpperCase() ?? null,
      name: attribute(airport, 'airportName'),
      role: roleOf(airportFunction) ?? usualRole,
      isTakeoffAlternate: TAKEOFF_ALTERNATES.includes(airportFunction),
      isEtopsAlternate: airportFunction === 'ETOPSSuitableAirport',
    },
  ];
}

type Period = Airfield['suitablePeriod'];

function periodCovering(one: Period, other: Period): Period {
  if (!one || !other) return one ?? other;
  return {
    fromUtc: one.fromUtc < other.fromUtc ? one.fromUtc : other.fromUtc,
    toUtc: one.toUtc > other.toUtc ? one.toUtc : other.toUtc,
  };
}

// Each detail comes from the first mention that gives it.
function mergeMentions(known: Airfield, next: Airfield): Airfield {
  return {
    ...next,
    ...omitBy(known, isNull),
    isEtopsAlternate: known.isEtopsAlternate || next.isEtopsAlternate,
    suitablePeriod: periodCovering(known.suitablePeriod, next.suitablePeriod),
    diversionPoints: known.diversionPoints.length > 0 ? known.diversionPoints : next.diversionPoints,
  };
}

// One airfield for each code and role
export function mergeAirfields(mentions: Airfield[]): Airfield[] {
  const groups = groupBy(
    mentions,
    ({ role, isTakeoffAlternate, icao }) => `${role} ${isTakeoffAlternate} ${icao}`,
  );
  const airfields = Object.values(groups).map((group) => group.reduce(mergeMentions));
  return sortBy(airfields, [({ role }) => airfieldSchema.shape.role.options.indexOf(role)]);
}

// The plan alone gives roles, so an airfield that only other documents name is en route.
export function withFurtherAirfields(planned: Airfield[], named: Airfield[]): Airfield[] {
  const further = differenceBy(named, planned, ({ icao }) => icao).map((airfield): Airfield => ({
    ...airfield,
    ...UNPLANNED,
  }));
  return mergeAirfields([...planned, ...further]);
}
