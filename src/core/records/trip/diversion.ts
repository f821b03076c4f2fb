import { minus } from '@/core/aviation/figures';
import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import { waypointSchema, type PlanDocument, type Waypoint } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';
import { plannedLog } from '@/core/records/trip/trip-log';

export type Diversion = {
  icao: string;
  // These follow the planned route to the destination and on from there. An airfield that is no alternate has none.
  landingUtc: Instant | null;
  landingKg: number | null;
  waypoints: Waypoint[];
};

function timeAfter(startUtc: Instant | null, minutes: number | null): Instant | null {
  return startUtc === null || minutes === null ? null : minutesAfter(startUtc, minutes);
}

// Producers start an alternate's log from different fuel, so only its burn is used.
function onwardWaypoints(document: PlanDocument, [start, ...points]: RoutePoint[]): Waypoint[] {
  const { landingUtc, fobLandingKg } = plannedLog(document);
  const route = [...document.waypoints];
  for (const point of points) {
    // The plan stops counting at zero.
    const leftKg = minus(fobLandingKg, minus(start?.plannedFobKg ?? null, point.plannedFobKg || null));
    route.push(
      waypointSchema.parse({
        ...point,
        seq: route.length + 1,
        occurrence: (route.findLast(({ ident }) => ident === point.ident)?.occurrence ?? 0) + 1,
        etoUtc: timeAfter(landingUtc, point.elapsedMinutes),
        plannedFobKg: leftKg !== null && leftKg > 0 ? leftKg : null,
      }),
    );
  }
  return route.slice(document.waypoints.length);
}

// Null while the flight is bound for the plan's destination.
export function diversionOf(document: PlanDocument, entries: readonly Entry[]): Diversion | null {
  const icao = standingEntries(entries, 'arrival').get('arrivalIcao')?.value;
  if (!icao || icao === document.header.destIcao) return null;

  const { landingUtc, fobLandingKg } = plannedLog(document);
  // A crew that diverts to one too far from the destination is not going by way of it.
  const alternate = document.airfields
    .filter(isDestinationAlternate)
    .find(
      (airfield) => airfield.icao === icao && (airfield.diversionFuelKg ?? 0) <= (fobLandingKg ?? Infinity),
    );
  return {
    icao,
    landingUtc: timeAfter(landingUtc, alternate?.diversionMinutes ?? null),
    landingKg: minus(fobLandingKg, alternate?.diversionFuelKg ?? null),
    waypoints: onwardWaypoints(document, alternate?.diversionPoints ?? []),
  };
}
