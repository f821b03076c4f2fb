import { compact } from 'es-toolkit';

import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import type { Airfield, PlanDocument, Waypoint } from '@/core/aviation/plan/plan-schema';
import type { Coordinates } from '@/core/aviation/route/sphere';

type Positioned = Pick<RoutePoint, 'latitude' | 'longitude'>;
type PlacedWaypoint = Waypoint & { coordinates: Coordinates };

// Everywhere that the plan may take the flight
export type Tracks = {
  route: PlacedWaypoint[];
  // To each alternate, and from each ETOPS position to its airfields
  diversions: { icao: string; line: Coordinates[] }[];
  // False when the plan leaves out a position
  isWhole: boolean;
};

export function coordinatesOf(place: Positioned | undefined): Coordinates | null {
  return !place || place.latitude === null || place.longitude === null
    ? null
    : [place.longitude, place.latitude];
}

export function tracksOf({ header, plan, waypoints, airfields }: PlanDocument): Tracks {
  const airfieldAt = (code: string | null): Airfield | undefined =>
    airfields.find(({ icao }) => icao === code);
  const [departure, destination] = [airfieldAt(header.depIcao), airfieldAt(header.destIcao)];
  const toAlternates = airfields
    .filter(({ role }) => role === 'alt')
    .map((alternate) => ({
      icao: alternate.icao,
      places: [
        alternate.isTakeoffAlternate ? departure : destination,
        ...alternate.diversionPoints,
        alternate,
      ],
    }));
  const etopsPositions = plan.isEtops ? plan.criticalPoints : [];
  const fromEtopsPositions = etopsPositions.flatMap((position) =>
    position.diversions.map(({ icao }) => ({ icao: icao ?? '', places: [position, airfieldAt(icao)] })),
  );
  const diversions: { icao: string; places: (Positioned | undefined)[] }[] = [
    ...toAlternates,
    ...fromEtopsPositions,
  ];
  const places = [
    ...(plan.isReroute ? [] : [departure]),
    ...waypoints,
    destination,
    ...diversions.flatMap((diversion) => diversion.places),
  ];

  return {
    route: waypoints.flatMap((waypoint) => {
      const coordinates = coordinatesOf(waypoint);
      return coordinates ? { ...waypoint, coordinates } : [];
    }),
    diversions: diversions.map((diversion) => ({
      icao: diversion.icao,
      line: compact(diversion.places.map(coordinatesOf)),
    })),
    isWhole: places.every(coordinatesOf) && (!plan.isEtops || fromEtopsPositions.length > 0),
  };
}
