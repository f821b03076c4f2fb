import { BLANK, formatFigure, orBlank } from '@/core/aviation/figures';
import { formatBareMass, type MassUnit } from '@/core/aviation/mass';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import { formatSafeAltitude, threeDigits } from '@/core/aviation/plan/leg-wording';
import { formatMinutes } from '@/core/aviation/time-format';

export type LogColumn<Point> = { title: string; textOf: (point: Point) => string };

// What every point has, on the route or on the way to an alternate
export const LOG_COLUMNS = {
  waypoint: { title: 'Waypoint', textOf: ({ ident }) => ident },
  airway: { title: 'Airway', textOf: ({ airway }) => airway ?? BLANK },
  track: { title: 'Track °M', textOf: ({ trackMagneticDeg }) => orBlank(trackMagneticDeg, threeDigits) },
  distance: { title: 'NM', textOf: ({ distanceNm }) => orBlank(distanceNm, formatFigure) },
  level: { title: 'FL', textOf: ({ flightLevel }) => orBlank(flightLevel || null, threeDigits) },
  safeAltitude: { title: 'MSA', textOf: ({ safeAltitudeFt }) => orBlank(safeAltitudeFt, formatSafeAltitude) },
  elapsed: { title: 'Elapsed', textOf: ({ elapsedMinutes }) => orBlank(elapsedMinutes, formatMinutes) },
} satisfies Record<string, LogColumn<RoutePoint>>;

export function fuelColumn(unit: MassUnit): LogColumn<RoutePoint> {
  return { title: `Fuel ${unit}`, textOf: ({ plannedFobKg }) => formatBareMass(plannedFobKg, unit) };
}
