import { compact, isNotNil, partition } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { endsOf } from '@/core/aviation/notices/runway-names';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import type { Runway } from '@/core/aviation/weather/wind';
import { windowOfUse } from '@/core/review/flight-times';
import type { AirfieldReview, FlightTimes } from '@/core/review/review-types';

const ROLE_LABELS: Record<Airfield['role'], string> = {
  dep: 'Departure',
  dest: 'Destination',
  alt: 'Alternate',
  enroute: 'En-route',
};

// One role of an airfield: when the flight would use it, and what the plan expects of it
export type AirfieldUse = Pick<AirfieldReview, 'airfield' | 'roleLabel' | 'ranksAs' | 'window' | 'limits'>;

export function airfieldUses(revision: PlanDocument, times: FlightTimes): AirfieldUse[] {
  const uses = revision.airfields.map((airfield): AirfieldUse => {
    const { requiredVisibilityM, requiredCeilingFt } = airfield;
    return {
      airfield,
      ...roleOf(airfield),
      window: windowOfUse(airfield, revision, times),
      limits: { requiredVisibilityM, requiredCeilingFt, runway: plannedRunwayOf(airfield, revision) },
    };
  });
  return partition(uses, isKeyAirfield).flat();
}

// The departure, the destination or an alternate of any kind
export function isKeyAirfield({ ranksAs }: AirfieldUse): boolean {
  return ranksAs !== 'enroute';
}

function roleOf({
  role,
  isTakeoffAlternate,
  isEtopsAlternate,
}: Airfield): Pick<AirfieldUse, 'roleLabel' | 'ranksAs'> {
  if (role === 'enroute' && isEtopsAlternate) return { roleLabel: 'ETOPS alternate', ranksAs: 'alt' };
  return { roleLabel: isTakeoffAlternate ? 'Takeoff alternate' : ROLE_LABELS[role], ranksAs: role };
}

function plannedRunwayOf({ icao, plannedRunway }: Airfield, revision: PlanDocument): Runway | null {
  const [, end] = /^\D*((?:0?[1-9]|[12]\d|3[0-6])[LCR]?)$/.exec(plannedRunway?.toUpperCase() ?? '') ?? [];
  const [name] = end ? endsOf(end) : [];
  return name ? { name, variationDeg: variationAt(icao, revision) } : null;
}

// True less magnetic track, on a leg that starts or ends at the airfield
function variationAt(icao: string, { waypoints, airfields }: PlanDocument): number | null {
  const routes: RoutePoint[][] = [waypoints, ...airfields.map(({ diversionPoints }) => diversionPoints)];
  const legs = routes.flatMap((route) => [
    route[0]?.ident === icao && route[1],
    route.at(-1)?.ident === icao && route.at(-1),
  ]);
  const variation = compact(legs)
    .map((leg) => minus(leg.trackTrueDeg, leg.trackMagneticDeg))
    .find(isNotNil);
  return variation === undefined ? null : ((variation + 540) % 360) - 180;
}
