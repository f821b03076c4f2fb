import { zipObject } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';
import {
  FUEL_FIELDS,
  TEXT_FIELDS,
  TIME_FIELDS,
  type FuelFieldName,
  type TextFieldName,
  type TimeFieldName,
  type Volume,
} from '@/core/records/entries/trip-bodies';

export type LogTimes = Record<TimeFieldName, Instant | null>;
export type LogFuel = Record<FuelFieldName, number | null>;

export type JourneyNotes = Record<Exclude<TextFieldName, 'upliftReceipt'>, string | null> & {
  // Where the flight landed or is diverting to, when a pilot has said so
  arrivalIcao: string | null;
  personsOnBoard: number | null;
};

// In the order that they are shown
export const JOURNEY_FIELDS = [
  'arrivalIcao',
  'takeoffBy',
  'landingBy',
  'personsOnBoard',
  'nature',
  'otherCrew',
  'extraFuelReason',
  'remarks',
] as const;

export type UpliftDetails = { upliftVolume: Volume | null; upliftReceipt: string | null };

export type TripLog = LogTimes & LogFuel & UpliftDetails & JourneyNotes;

function valuesOf<Name extends string, Value>(
  names: readonly Name[],
  standing: Map<string, { value: Value | null }>,
): Record<Name, Value | null> {
  return zipObject(
    [...names],
    names.map((name) => standing.get(name)?.value ?? null),
  );
}

// What the crew has recorded so far. A field that is blank or cleared is null.
export function tripLogOf(entries: readonly Entry[]): TripLog {
  const fuel = standingEntries(entries, 'fuel');
  return {
    ...valuesOf(TIME_FIELDS, standingEntries(entries, 'time')),
    ...valuesOf(FUEL_FIELDS, fuel),
    ...valuesOf(TEXT_FIELDS, standingEntries(entries, 'remark')),
    ...valuesOf(['arrivalIcao'], standingEntries(entries, 'arrival')),
    ...valuesOf(['personsOnBoard'], standingEntries(entries, 'persons')),
    upliftVolume: fuel.get('upliftKg')?.volume ?? null,
  };
}

export function isOnStand(times: LogTimes): boolean {
  return TIME_FIELDS.every((field) => times[field] === null);
}

export function hasLanded({ landingUtc, onBlockUtc }: LogTimes): boolean {
  return landingUtc !== null || onBlockUtc !== null;
}

export function isDiverted({ arrivalIcao }: JourneyNotes, destIcao: string): boolean {
  return arrivalIcao !== null && arrivalIcao !== destIcao;
}

// A reroute gives the point where it starts as its off-block and takeoff, which they are not.
const UNKNOWN_TO_A_REROUTE = {
  offBlockUtc: null,
  takeoffUtc: null,
  fobOffBlockKg: null,
  fobTakeoffKg: null,
  fuelUsedKg: null,
};

function toMinute(instant: Instant | null | undefined): Instant | null {
  return instant ? cutToMinute(instant) : null;
}

// The log as it would read if the flight went exactly to plan. A plan has no figure for taxi-in or uplift.
export function plannedLog({ header, plan, waypoints }: PlanDocument): LogTimes & LogFuel {
  const fobTakeoffKg = minus(plan.blockFuelKg, plan.taxiFuelKg);
  const fobLandingKg = minus(fobTakeoffKg, plan.tripFuelKg) ?? waypoints.at(-1)?.plannedFobKg ?? null;
  const planned = {
    offBlockUtc: toMinute(plan.estimated.offBlockUtc ?? header.etdUtc),
    takeoffUtc: toMinute(plan.estimated.takeoffUtc ?? waypoints[0]?.etoUtc),
    landingUtc: toMinute(plan.estimated.landingUtc ?? waypoints.at(-1)?.etoUtc),
    onBlockUtc: toMinute(plan.estimated.onBlockUtc),
    fobOffBlockKg: plan.blockFuelKg,
    fobTakeoffKg,
    fobLandingKg,
    fobOnBlockKg: null,
    fobBeforeUpliftKg: null,
    upliftKg: null,
    fuelUsedKg: minus(plan.blockFuelKg, fobLandingKg),
  };
  return plan.isReroute ? { ...planned, ...UNKNOWN_TO_A_REROUTE } : planned;
}
