import { minus } from '@/core/aviation/figures';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';
import type { FuelFieldName, TimeFieldName } from '@/core/records/entries/trip-bodies';

export type LogTimes = Record<TimeFieldName, Instant | null>;
export type LogFuel = Record<FuelFieldName, number | null>;

export type JourneyNotes = {
  // Where the flight landed, when a pilot has said so
  arrivalIcao: string | null;
  extraFuelReason: string | null;
  remarks: string | null;
};

export type TripLog = LogTimes & LogFuel & JourneyNotes;

// What the crew has recorded so far. A field that is blank or cleared is null.
export function tripLogOf(entries: readonly Entry[]): TripLog {
  const times = standingEntries(entries, 'time');
  const fuel = standingEntries(entries, 'fuel');
  const remarks = standingEntries(entries, 'remark');
  return {
    offBlockUtc: times.get('offBlockUtc')?.value ?? null,
    takeoffUtc: times.get('takeoffUtc')?.value ?? null,
    landingUtc: times.get('landingUtc')?.value ?? null,
    onBlockUtc: times.get('onBlockUtc')?.value ?? null,
    fobOffBlockKg: fuel.get('fobOffBlockKg')?.value ?? null,
    fobTakeoffKg: fuel.get('fobTakeoffKg')?.value ?? null,
    fobLandingKg: fuel.get('fobLandingKg')?.value ?? null,
    fobOnBlockKg: fuel.get('fobOnBlockKg')?.value ?? null,
    upliftKg: fuel.get('upliftKg')?.value ?? null,
    fuelUsedKg: fuel.get('fuelUsedKg')?.value ?? null,
    arrivalIcao: standingEntries(entries, 'arrival').get('arrivalIcao')?.value ?? null,
    extraFuelReason: remarks.get('extraFuelReason')?.value ?? null,
    remarks: remarks.get('remarks')?.value ?? null,
  };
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
    upliftKg: null,
    fuelUsedKg: minus(plan.blockFuelKg, fobLandingKg),
  };
  return plan.isReroute ? { ...planned, ...UNKNOWN_TO_A_REROUTE } : planned;
}
