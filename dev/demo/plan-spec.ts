import { minutesAfter, type Instant } from '@/core/aviation/time';

import { airportOf, type Airport } from './airports';

export type WaypointSpec = {
  ident: string;
  // Since takeoff
  minutes: number;
  latitude?: number;
  longitude?: number;
  level?: number;
  airway?: string;
  // Left out, the trip fuel is burnt evenly.
  fobKg?: number;
  // The leg that ends here. Its track is true.
  leg?: { trackDeg: number; distanceNm: number; groundSpeedKt: number; safeAltitudeFt: number };
};

type Wind = { directionDeg: number; speedKt: number };

// What makes a plan as full as a planning system's
export type PlanDetails = {
  dryOperatingKg: number;
  costIndex: number;
  wind: Wind;
  extraFuelReason: string;
  runways: Partial<Record<string, string>>;
  defects: { kind: 'MEL' | 'CDL'; reference: string; title: string }[];
  // For a route with the points EEP, ETP1 and EXP
  etops?: { ruleMinutes: number; alternates: string[] };
};

export const ISA_DEVIATION_CELSIUS = -3;

// `minutes` and `kg` are the time and the fuel to fly there.
export type AlternateSpec = string | (Airport & { minutes?: number; kg?: number });

const DEFAULTS = {
  flightNumber: 'CK101',
  stdUtc: '2027-01-15T10:00:00.000Z',
  taxiOutMinutes: 15,
  taxiInMinutes: 5,
  ofpNumber: '1',
  registration: 'G-CHKA',
  aircraftType: 'A320',
  dep: 'EGPH' as string | Airport,
  dest: 'LPFR' as string | Airport,
  // The first is the fuelled one.
  alternates: ['LEZL'] as AlternateSpec[],
  takeoffAlternate: null as AlternateSpec | null,
  enroute: [] as (string | Airport)[],
  firs: ['EGPX', 'LPPC'],
  remarks: [] as string[],
  zfwKg: 60_000,
  mzfwKg: 62_500,
  mtowKg: 77_000,
  mlwKg: 66_000,
  taxiKg: 200,
  tripKg: 8000,
  contingencyKg: 400,
  alternateKg: 1100,
  finalReserveKg: 1000,
  etopsKg: 0,
  additionalKg: 0,
  extraKg: 1300,
  tankKg: 19_000,
  // The unit that the file is written in. The figures above are always kilograms.
  unit: 'kg' as 'kg' | 'lb',
  details: null as PlanDetails | null,
};

export type PlanSpec = typeof DEFAULTS & {
  offBlockUtc: Instant;
  computedUtc: Instant;
  // The whole route, with both airports
  waypoints: WaypointSpec[];
  distanceNm: number;
};

const NM_A_MINUTE = 6.6;

function defaultRoute(dep: Airport, dest: Airport): WaypointSpec[] {
  return [
    { ident: dep.icao, minutes: 0, latitude: dep.latitude, longitude: dep.longitude },
    { ident: 'ALDER', minutes: 45, latitude: 51.4, longitude: -3.6, level: 350, airway: 'N864' },
    { ident: 'BIRCH', minutes: 90, latitude: 46.3, longitude: -6.4, level: 350, airway: 'DCT' },
    { ident: 'CEDAR', minutes: 135, latitude: 41.2, longitude: -7.9, level: 350, airway: 'DCT' },
    { ident: dest.icao, minutes: 180, latitude: dest.latitude, longitude: dest.longitude, airway: 'DCT' },
  ];
}

export function planSpec(overrides: Partial<PlanSpec>): PlanSpec {
  const spec = { ...DEFAULTS, ...overrides };
  const waypoints = spec.waypoints ?? defaultRoute(airportOf(spec.dep), airportOf(spec.dest));
  return {
    ...spec,
    waypoints,
    offBlockUtc: spec.offBlockUtc ?? spec.stdUtc,
    computedUtc: spec.computedUtc ?? minutesAfter(spec.stdUtc, -180),
    distanceNm: spec.distanceNm ?? Math.round(airMinutesOf(waypoints) * NM_A_MINUTE),
    alternateKg: spec.alternates.length > 0 ? spec.alternateKg : 0,
  };
}

export function airMinutesOf(waypoints: WaypointSpec[]): number {
  return waypoints.at(-1)?.minutes ?? 0;
}

export function takeoffFuelOf(spec: PlanSpec): number {
  const { tripKg, contingencyKg, alternateKg, finalReserveKg, etopsKg, additionalKg, extraKg } = spec;
  return tripKg + contingencyKg + alternateKg + finalReserveKg + etopsKg + additionalKg + extraKg;
}

export function fuelOnBoardAt(waypoint: WaypointSpec, spec: PlanSpec): number {
  const shareFlown = waypoint.minutes / (airMinutesOf(spec.waypoints) || 1);
  return waypoint.fobKg ?? Math.round(takeoffFuelOf(spec) - spec.tripKg * shareFlown);
}

export function diversionTo(
  alternate: AlternateSpec,
  index: number,
  spec: PlanSpec,
): { minutes: number; kg: number } {
  const { minutes = 25 + index * 10, kg = spec.alternateKg + index * 400 } =
    typeof alternate === 'string' ? {} : alternate;
  return { minutes, kg };
}

export function tailwindKt({ directionDeg, speedKt }: Wind, trackDeg: number): number {
  return Math.round(-speedKt * Math.cos((directionDeg - trackDeg) * (Math.PI / 180)));
}

export function callSignOf({ flightNumber }: PlanSpec): string {
  return `CHK${flightNumber.slice(2)}`;
}

export function routeText(waypoints: WaypointSpec[]): string {
  return waypoints.map(({ airway, ident }) => (airway ? `${airway} ${ident}` : ident)).join(' ');
}
