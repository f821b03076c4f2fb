import { compact, sortBy, uniqBy } from 'es-toolkit';

import { formatCount } from '@/core/aviation/figures';
import type { WaypointMark } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import type { MapScene } from '@/core/aviation/route/route-map';
import { coordinatesOf, tracksOf, type Tracks } from '@/core/aviation/route/tracks';
import { formatTime } from '@/core/aviation/time-format';
import type { Entry } from '@/core/records/entries/entry-schema';
import { waypointKey } from '@/core/records/entries/trip-bodies';
import { isArrival, tripPoints } from '@/core/records/trip/trip-points';
import { isKeyAirfield } from '@/core/review/airfield-use';
import { coverageState } from '@/core/review/coverage';
import { alertOfReviewedSigmet, LEVEL_ORDER } from '@/core/review/levels';
import type { Review } from '@/core/review/review-types';

const ETOPS_NAMES: Partial<Record<WaypointMark, string>> = {
  etopsEntry: 'EEP',
  equalTimePoint: 'ETP',
  etopsExit: 'EXP',
};

export const NO_MAP = 'The plan gives too few positions to draw the route.';

// `leftOut` says what the map lacks, so that an empty sky is not taken for a clear one.
type DescribedScene = MapScene & { leftOut: string | null };

// Null when there is no leg to draw
export function mapSceneOf(
  revision: PlanDocument,
  review: Review,
  entries: readonly Entry[],
): DescribedScene | null {
  const tracks = tracksOf(revision);
  if (tracks.route.length < 2) return null;
  const airfields = uniqBy(review.airfields, ({ airfield }) => airfield.icao);
  // One message may be listed under two FIRs.
  const sigmets = uniqBy(
    review.firs.flatMap((fir) => fir.sigmets),
    ({ sigmet }) => sigmet.text,
  );
  const drawnSigmets = sigmets.flatMap((reviewed) =>
    reviewed.area
      ? { sigmet: reviewed.sigmet, area: reviewed.area, level: alertOfReviewedSigmet(reviewed) }
      : [],
  );

  const withoutArea = sigmets.length - drawnSigmets.length;
  const withoutPosition = revision.waypoints.length - tracks.route.length;
  const leftOut = compact([
    withoutArea && `${formatCount(withoutArea, 'SIGMET')} with no readable area`,
    withoutPosition && `${formatCount(withoutPosition, 'waypoint')} with no position`,
    ...airfields.filter(isKeyAirfield).map(({ airfield }) => !coordinatesOf(airfield) && airfield.icao),
    review.firs.length === 0 ||
    review.firs.some(({ coverage }) => coverageState(coverage.SIGMET) === 'notReceived')
      ? 'SIGMETs that were not received'
      : null,
  ]);

  return {
    tracks,
    airfields: airfields.flatMap(({ airfield }) => {
      const coordinates = coordinatesOf(airfield);
      return coordinates
        ? { name: airfield.icao, coordinates, isRouteEnd: ['dep', 'dest'].includes(airfield.role) }
        : [];
    }),
    etopsPoints: revision.plan.isEtops ? etopsPointsOf(revision.plan, tracks) : [],
    sigmets: sortBy(drawnSigmets, [({ level }) => LEVEL_ORDER.indexOf(level ?? 'note')]),
    lastPosition: lastPositionOf(revision, tracks, entries),
    leftOut: leftOut.length > 0 ? `Not drawn: ${leftOut.join(', ')}` : null,
  };
}

// The positions of one equal time point are minutes apart, so the first stands for them all.
function etopsPointsOf({ criticalPoints }: FlightPlan, { route }: Tracks): MapScene['etopsPoints'] {
  const critical = uniqBy(criticalPoints, ({ name }) => name).flatMap((point) => {
    const coordinates = coordinatesOf(point);
    return coordinates ? { name: point.name ?? 'ETP', coordinates } : [];
  });
  const marked = route.flatMap(({ marks, coordinates }) =>
    compact(marks.map((mark) => ETOPS_NAMES[mark])).map((name) => ({ name, coordinates })),
  );
  return [
    ...critical,
    ...marked.filter(({ name }) => name !== ETOPS_NAMES.equalTimePoint || critical.length === 0),
  ];
}

function lastPositionOf(
  revision: PlanDocument,
  { route }: Tracks,
  entries: readonly Entry[],
): MapScene['lastPosition'] {
  const logged = tripPoints(revision, entries).filter(({ actualUtc }) => actualUtc);
  if (logged.some(isArrival)) return null;
  const positions = logged.flatMap(({ key, actualUtc }) => {
    const waypoint = route.find((candidate) => waypointKey(candidate) === key);
    return waypoint && actualUtc
      ? { name: `${waypoint.ident} ${formatTime(actualUtc)}`, coordinates: waypoint.coordinates }
      : [];
  });
  return positions.at(-1) ?? null;
}
