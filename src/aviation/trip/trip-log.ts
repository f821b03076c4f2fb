import type { Entry } from '@/aviation/entries/entry-schema';
import { entriesOfKind, latestEntries } from '@/aviation/entries/merge';
import type { FuelFieldName, TimeFieldName } from '@/aviation/entries/trip-bodies';
import type { Instant } from '@/aviation/time/instant';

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
  const times = latestEntries(entries, 'time', ({ field }) => field);
  const fuel = latestEntries(entries, 'fuel', ({ field }) => field);
  const remarks = latestEntries(entries, 'remark', ({ field }) => field);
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
    arrivalIcao: entriesOfKind(entries, 'arrival').at(-1)?.value ?? null,
    extraFuelReason: remarks.get('extraFuelReason')?.value ?? null,
    remarks: remarks.get('remarks')?.value ?? null,
  };
}

export function isDiverted({ arrivalIcao }: JourneyNotes, destIcao: string): boolean {
  return arrivalIcao !== null && arrivalIcao !== destIcao;
}
