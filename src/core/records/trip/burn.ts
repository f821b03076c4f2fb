import { compact, uniq } from 'es-toolkit';

import { isArrival, nameInSentence, type TripPoint } from '@/core/records/trip/trip-points';

// Past both of these, a level or a wind no longer explains it.
const HIGH_SHARE = 0.1;
const HIGH_KG = 200;

// Fuel burnt since an earlier reading, less the plan's burn. Extra fuel on board can't hide it.
export type Burn = { since: string; overPlanKg: number; isHigh: boolean };

type Reading = TripPoint & { plannedKg: number; actualKg: number };

function isReading(point: TripPoint): point is Reading {
  return point.plannedKg !== null && point.actualKg !== null;
}

function burnBetween(from: Reading, to: Reading): Burn {
  const plannedKg = from.plannedKg - to.plannedKg;
  const overPlanKg = from.actualKg - to.actualKg - plannedKg;
  // A long taxi, a hold or vectors to land say nothing of a leak.
  const isEnRoute = from.id !== 'offBlockUtc' && !isArrival(to);
  return {
    since: nameInSentence(from),
    overPlanKg,
    isHigh: isEnRoute && overPlanKg > Math.max(HIGH_KG, plannedKg * HIGH_SHARE),
  };
}

// By point: since takeoff, or else the first reading, and then since the reading before where that is another.
export function burnsAlong(points: readonly TripPoint[]): Map<string, Burn[]> {
  const all = points.filter(isReading);
  const readings = all.slice(
    Math.max(
      all.findIndex(({ id }) => id === 'takeoffUtc'),
      0,
    ),
  );
  return new Map(
    readings
      .slice(1)
      .map((reading, before) => [
        reading.key,
        uniq(compact([readings[0], readings[before]])).map((from) => burnBetween(from, reading)),
      ]),
  );
}
