import type { Entry, EntryOf } from '@/aviation/entries/entry-schema';
import { entriesOfKind } from '@/aviation/entries/merge';
import type { PlanDocument, Waypoint } from '@/aviation/plan/plan-schema';

export function waypointRecords(entries: readonly Entry[]): EntryOf<'waypointTime' | 'waypointFuel'>[] {
  return [...entriesOfKind(entries, 'waypointTime'), ...entriesOfKind(entries, 'waypointFuel')];
}

// A reroute counts each ident from 1 again, although a turn back passes waypoints that are already recorded.
// Counting on from those keeps the fuel of the way out from being read as fuel on the way back.
export function waypointsAsFlown({ plan, waypoints }: PlanDocument, entries: readonly Entry[]): Waypoint[] {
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
