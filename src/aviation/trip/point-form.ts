import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Entry, EntryBody } from '@/aviation/entries/entry-schema';
import { FUEL_FIELD_AT } from '@/aviation/entries/trip-bodies';
import { optionalTypedKgSchema } from '@/aviation/figures/typed-kg';
import { minutesAfter, type Instant } from '@/aviation/time/instant';
import { nextTimeOfDay, typedClockSchema } from '@/aviation/time/typed-time';
import type { OpenedPoint } from '@/aviation/trip/opened-point';
import { timeOrderFault } from '@/aviation/trip/time-order';
import type { TripPoint } from '@/aviation/trip/trip-points';

// `dayShift` is how many days the pilot has moved the date from the likely one.
export type TypedPoint = { time: string; dayShift: number; fuel: string };
export type PointActuals = Pick<TripPoint, 'actualUtc' | 'actualKg'>;

// The time that the field started with keeps its own date.
function likelyInstant(minutesIntoDay: number, { startingUtc, dayStartUtc }: OpenedPoint): Instant {
  const isUnchanged = startingUtc !== null && nextTimeOfDay(minutesIntoDay, startingUtc) === startingUtc;
  return isUnchanged ? startingUtc : nextTimeOfDay(minutesIntoDay, dayStartUtc);
}

export function pointFormSchema(opened: OpenedPoint): z.ZodType<PointActuals, TypedPoint> {
  return z
    .object({ time: typedClockSchema, dayShift: z.int(), fuel: optionalTypedKgSchema })
    .transform(({ time, dayShift, fuel }) => ({
      actualUtc: time === null ? null : minutesAfter(likelyInstant(time, opened), dayShift * minutesInDay),
      actualKg: fuel,
    }));
}

// Puts the reason under the time field when one of the log's four times is changed to run out of order.
export function inTimeOrder(
  opened: TripPoint,
  entries: readonly Entry[],
): (saved: PointActuals, context: z.RefinementCtx) => void {
  return ({ actualUtc }, context) => {
    if (typeof opened.place !== 'string' || actualUtc === opened.actualUtc) return;
    const message = timeOrderFault(entries, opened.place, actualUtc);
    if (message) context.addIssue({ code: 'custom', path: ['time'], message });
  };
}

export function timeBody({ place }: TripPoint, value: Instant | null, revisionId: string): EntryBody {
  if (typeof place === 'string') return { kind: 'time', field: place, value, revisionId };
  return { kind: 'waypointTime', ...place, value };
}

function fuelBody({ place }: TripPoint, value: number | null): EntryBody {
  if (typeof place === 'string') return { kind: 'fuel', field: FUEL_FIELD_AT[place], value };
  return { kind: 'waypointFuel', ...place, value };
}

// Only what the pilot changed is recorded, so a field left blank never hides the other pilot's figure.
export function pointChanges(opened: TripPoint, saved: PointActuals, revisionId: string): EntryBody[] {
  return [
    ...(saved.actualUtc === opened.actualUtc ? [] : [timeBody(opened, saved.actualUtc, revisionId)]),
    ...(saved.actualKg === opened.actualKg ? [] : [fuelBody(opened, saved.actualKg)]),
  ];
}
