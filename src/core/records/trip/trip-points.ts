import { compact, differenceBy, uniqBy } from 'es-toolkit';

import type { PlanDocument, Waypoint } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { compareEntries, entriesOfKind, standingEntries } from '@/core/records/entries/merge';
import {
  FUEL_FIELD_AT,
  TIME_FIELDS,
  TIME_LABELS,
  waypointKey,
  waypointLabel,
  type TimeFieldName,
  type WaypointId,
} from '@/core/records/entries/trip-bodies';
import { diversionOf } from '@/core/records/trip/diversion';
import { hasLanded, plannedLog, tripLogOf } from '@/core/records/trip/trip-log';

// A place where the crew records a time and the fuel on board: one of the log's four, or a waypoint.
export type TripPoint = {
  key: string;
  label: string;
  id: TimeFieldName | WaypointId;
  plannedUtc: Instant | null;
  plannedKg: number | null;
  minimumKg: number | null;
  // Null for the log's four, and for a waypoint that the plan no longer has
  waypoint: Waypoint | null;
  // On the way from the destination to the alternate
  isOnDiversion: boolean;
  actualUtc: Instant | null;
  actualKg: number | null;
  actualLevel: number | null;
  // The first waypoint that a direct to this one bypassed
  directFrom: WaypointId | null;
  // The entries that the actuals come from
  timeEntry: EntryOf<'time' | 'waypointTime'> | null;
  fuelEntry: EntryOf<'fuel' | 'waypointFuel'> | null;
};

type Actuals = Pick<TripPoint, 'actualUtc' | 'actualKg' | 'timeEntry' | 'fuelEntry'>;

export function isLogPoint({ id }: Pick<TripPoint, 'id'>): boolean {
  return typeof id === 'string';
}

// "takeoff", "NILUG"
export function nameInSentence(point: Pick<TripPoint, 'id' | 'label'>): string {
  return isLogPoint(point) ? point.label.toLowerCase() : point.label;
}

export function isArrival({ id }: TripPoint): boolean {
  return id === 'landingUtc' || id === 'onBlockUtc';
}

export function hasActual({ actualUtc, actualKg, actualLevel }: TripPoint): boolean {
  return actualUtc !== null || actualKg !== null || actualLevel !== null;
}

function actualsFrom(time: Actuals['timeEntry'] = null, fuel: Actuals['fuelEntry'] = null): Actuals {
  const actualUtc = time?.value ?? null;
  const actualKg = fuel?.value ?? null;
  return {
    actualUtc,
    actualKg,
    timeEntry: actualUtc === null ? null : time,
    fuelEntry: actualKg === null ? null : fuel,
  };
}

// Off-block, takeoff, landing and on-block
export function logPoints(document: PlanDocument, entries: readonly Entry[]): TripPoint[] {
  const planned = plannedLog(document);
  const times = standingEntries(entries, 'time');
  const fuel = standingEntries(entries, 'fuel');
  return TIME_FIELDS.map((field) => ({
    key: field,
    label: TIME_LABELS[field],
    id: field,
    plannedUtc: planned[field],
    plannedKg: planned[FUEL_FIELD_AT[field]],
    minimumKg: null,
    waypoint: null,
    isOnDiversion: false,
    actualLevel: null,
    directFrom: null,
    ...actualsFrom(times.get(field), fuel.get(FUEL_FIELD_AT[field])),
  }));
}

function waypointPoints(places: readonly (Waypoint | WaypointId)[], entries: readonly Entry[]): TripPoint[] {
  const times = standingEntries(entries, 'waypointTime');
  const fuel = standingEntries(entries, 'waypointFuel');
  const levels = standingEntries(entries, 'waypointLevel');
  const directs = standingEntries(entries, 'directTo');
  return places.map((place) => {
    const id = { ident: place.ident, occurrence: place.occurrence };
    const key = waypointKey(id);
    const waypoint = 'etoUtc' in place ? place : null;
    return {
      key,
      label: waypointLabel(id),
      id,
      plannedUtc: waypoint?.etoUtc ?? null,
      plannedKg: waypoint?.plannedFobKg ?? null,
      minimumKg: waypoint?.minimumFobKg ?? null,
      waypoint,
      isOnDiversion: false,
      actualLevel: levels.get(key)?.value ?? null,
      directFrom: directs.get(key)?.value ?? null,
      ...actualsFrom(times.get(key), fuel.get(key)),
    };
  });
}

function isPlannedBefore(first: TripPoint | undefined, second: TripPoint | undefined): boolean {
  return Boolean(first?.plannedUtc && second?.plannedUtc && first.plannedUtc < second.plannedUtc);
}

// Every point in flying order. Some plans start and end at the gate, outside takeoff and landing.
export function tripPoints(document: PlanDocument, entries: readonly Entry[]): TripPoint[] {
  const [offBlock, takeoff, landing, onBlock] = logPoints(document, entries);
  const waypoints = waypointsAsFlown(document, entries);
  const route = waypointPoints(waypoints, entries);
  const taxiOut = route.slice(0, 1).filter((point) => isPlannedBefore(point, takeoff));
  const taxiIn = route.slice(-1).filter((point) => isPlannedBefore(landing, point));
  const airborne = route.slice(taxiOut.length, route.length - taxiIn.length);

  const diversion = diversionOf({ ...document, waypoints }, entries);
  const onward = waypointPoints(diversion?.waypoints ?? [], entries).map((point) => ({
    ...point,
    isOnDiversion: true,
  }));
  const arrival =
    landing && diversion
      ? { ...landing, plannedUtc: diversion.landingUtc, plannedKg: diversion.landingKg }
      : landing;
  // A plan has no time for the stand at an alternate.
  const stand = onBlock && diversion ? { ...onBlock, plannedUtc: null } : onBlock;
  return compact([offBlock, ...taxiOut, takeoff, ...airborne, ...onward, arrival, ...taxiIn, stand]);
}

// Waypoints with an actual that the plan no longer has, in the order that they were recorded
export function unmatchedPoints(document: PlanDocument, entries: readonly Entry[]): TripPoint[] {
  const records = [...waypointRecords(entries), ...entriesOfKind(entries, 'waypointLevel')].sort(
    compareEntries,
  );
  const recorded = waypointPoints(uniqBy(records, waypointKey), entries).filter(hasActual);
  return differenceBy(recorded, tripPoints(document, entries), ({ key }) => key);
}

function waypointRecords(entries: readonly Entry[]): EntryOf<'waypointTime' | 'waypointFuel'>[] {
  return [...entriesOfKind(entries, 'waypointTime'), ...entriesOfKind(entries, 'waypointFuel')];
}

// A reroute counts each ident from 1 again, although a turn back passes waypoints that are already recorded.
// Counting on from those keeps the fuel of the way out from being read as fuel on the way back.
function waypointsAsFlown({ plan, waypoints }: PlanDocument, entries: readonly Entry[]): Waypoint[] {
  const [start] = waypoints;
  const startUtc = start?.etoUtc;
  if (!plan.isReroute || !startUtc) return waypoints;

  const earlier = waypointRecords(entries).filter(
    ({ madeUtc, ident }) =>
      madeUtc < startUtc && madeUtc < (plan.computedUtc ?? startUtc) && ident !== start.ident,
  );
  return waypoints.map((waypoint) => {
    const passes = earlier
      .filter(({ ident }) => ident === waypoint.ident)
      .map(({ occurrence }) => occurrence);
    return { ...waypoint, occurrence: waypoint.occurrence + Math.max(0, ...passes) };
  });
}

// A waypoint's actual shows it too, since the takeoff time may be filled in later.
export function isAirborne(entries: readonly Entry[]): boolean {
  const log = tripLogOf(entries);
  return (
    !hasLanded(log) &&
    (log.takeoffUtc !== null || waypointPoints(waypointRecords(entries), entries).some(hasActual))
  );
}
