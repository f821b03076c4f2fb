import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { typedMassSchema, type MassUnit } from '@/core/aviation/mass';
import type { PlanRevision, Waypoint } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, minutesAfter, type Instant } from '@/core/aviation/time';
import { blankOr, typedFigureSchema } from '@/core/aviation/typed-figure';
import type { Entry, EntryBody } from '@/core/records/entries/entry-schema';
import { FUEL_FIELD_AT, MAX_FLIGHT_LEVEL } from '@/core/records/entries/trip-bodies';
import { navLogOf } from '@/core/records/trip/nav-log';
import { describeOrderError, timeOrderError } from '@/core/records/trip/time-order';
import { isLogPoint, tripPoints, type TripPoint } from '@/core/records/trip/trip-points';
import {
  likelyDayStart,
  nextTimeOfDay,
  redatingsFor,
  typedClockSchema,
  type Redating,
} from '@/trip/forms/typed-time';

export type OpenedPoint = {
  point: TripPoint;
  // What the time field starts with
  startingUtc: Instant | null;
  dayStartUtc: Instant;
  // The plan that the point is recorded on
  revisionId: string;
  unit: MassUnit;
  // The plan's figures for the NavLog row that was tapped
  waypoint: Waypoint | null;
};

type Trip = {
  offBlockPlan: PlanRevision;
  revision: PlanRevision;
  revisions: PlanRevision[];
  entries: readonly Entry[];
};

// A point as its form opens: a waypoint as the NavLog shows it, or else one of the log's four, as an airport's row is.
export function openPoint(
  { offBlockPlan, revision, revisions, entries }: Trip,
  pointKey: string,
  now: Instant,
): OpenedPoint | null {
  const row = navLogOf(revision, entries, revisions).find(({ key }) => key === pointKey);
  const waypoint = row && !isLogPoint(row) ? row : undefined;
  const document = waypoint ? revision : offBlockPlan;
  const points = tripPoints(document, entries);
  const point = waypoint ?? points.find(({ id }) => id === (row?.id ?? pointKey));
  if (!point) return null;

  // The log's own times are never filled in, or typing the fuel would record off-block early.
  const isOverhead = waypoint?.status === 'next' || waypoint?.status === 'ahead';
  return {
    point,
    unit: revision.plan.massUnit,
    waypoint: row?.waypoint ?? null,
    revisionId: waypoint?.revisionId ?? revision.revisionId,
    startingUtc: isOverhead ? cutToMinute(now) : point.actualUtc,
    dayStartUtc: likelyDayStart(points, point, document.header.etdUtc),
  };
}

// `dayShift` is how many days the pilot has moved the date from the likely one.
export type TypedPoint = { time: string; dayShift: number; fuel: string; level?: string };
export type PointActuals = Pick<TripPoint, 'actualUtc' | 'actualKg' | 'actualLevel'>;

// The time that the field started with keeps its own date.
function likelyInstant(minutesIntoDay: number, { startingUtc, dayStartUtc }: OpenedPoint): Instant {
  const isUnchanged = startingUtc !== null && nextTimeOfDay(minutesIntoDay, startingUtc) === startingUtc;
  return isUnchanged ? startingUtc : nextTimeOfDay(minutesIntoDay, dayStartUtc);
}

export function pointFormSchema(opened: OpenedPoint): z.ZodType<PointActuals, TypedPoint> {
  return z
    .object({
      time: typedClockSchema,
      dayShift: z.int(),
      fuel: blankOr(typedMassSchema(opened.unit, opened.point.actualKg)),
      level: blankOr(typedFigureSchema('levels', MAX_FLIGHT_LEVEL)).prefault(''),
    })
    .transform(({ time, dayShift, fuel, level }) => ({
      actualUtc: time === null ? null : minutesAfter(likelyInstant(time, opened), dayShift * minutesInDay),
      actualKg: fuel,
      actualLevel: level,
    }));
}

export function redatingsOnSave(
  opened: TripPoint,
  { actualUtc }: PointActuals,
  points: readonly TripPoint[],
): Redating[] {
  return actualUtc === null || actualUtc === opened.actualUtc
    ? []
    : redatingsFor(points, opened.key, actualUtc);
}

// Puts the reason under the time field when one of the log's four times is changed to run out of order.
export function inTimeOrder(
  opened: TripPoint,
  points: readonly TripPoint[],
  entries: readonly Entry[],
): (saved: PointActuals, context: z.RefinementCtx) => void {
  return (saved, context) => {
    if (typeof opened.id !== 'string' || saved.actualUtc === opened.actualUtc) return;
    // Times that change date together are checked together, as they are saved.
    if (redatingsOnSave(opened, saved, points).length > 0) return;
    const error = timeOrderError(entries, opened.id, saved.actualUtc);
    if (error) context.addIssue({ code: 'custom', path: ['time'], message: describeOrderError(error) });
  };
}

export function timeBody({ id }: TripPoint, value: Instant | null, revisionId: string): EntryBody {
  if (typeof id === 'string') return { kind: 'time', field: id, value, revisionId };
  return { kind: 'waypointTime', ...id, value, revisionId };
}

export function redatingBodies(redatings: readonly Redating[], revisionId: string): EntryBody[] {
  return redatings.map(({ point, toUtc }) =>
    timeBody(point, toUtc, point.timeEntry?.revisionId ?? revisionId),
  );
}

function fuelBody({ id }: TripPoint, value: number | null, revisionId: string): EntryBody {
  if (typeof id === 'string') return { kind: 'fuel', field: FUEL_FIELD_AT[id], value };
  return { kind: 'waypointFuel', ...id, value, revisionId };
}

// Only what the pilot changed is recorded, so a field left blank never hides the other pilot's figure.
export function pointChanges(opened: TripPoint, saved: PointActuals, revisionId: string): EntryBody[] {
  const { id } = opened;
  return [
    ...(saved.actualUtc === opened.actualUtc ? [] : [timeBody(opened, saved.actualUtc, revisionId)]),
    ...(saved.actualKg === opened.actualKg ? [] : [fuelBody(opened, saved.actualKg, revisionId)]),
    ...(saved.actualLevel === opened.actualLevel || typeof id === 'string'
      ? []
      : [{ kind: 'waypointLevel' as const, ...id, value: saved.actualLevel }]),
  ];
}
