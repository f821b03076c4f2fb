import type { FuelLimit } from '@/core/aviation/fuel/fuel-check';
import type { TripPoint } from '@/core/records/trip/trip-points';

// Both run from 0 to 1: along the route, and from empty to the most fuel shown.
export type PlotPoint = { along: number; level: number };

export type FuelProfile = {
  planned: PlotPoint[];
  actual: PlotPoint[];
  limits: { tone: FuelLimit['level']; level: number }[];
};

// The route is measured in planned burn. The plan is then a straight line, and any drift from it shows.
export function fuelProfile(points: readonly TripPoint[], limits: readonly FuelLimit[]): FuelProfile {
  const plannedKgs = points.flatMap(({ plannedKg }) => plannedKg ?? []);
  const readings = points.flatMap(({ plannedKg, actualKg }) =>
    plannedKg === null || actualKg === null ? [] : { plannedKg, actualKg },
  );
  const startKg = Math.max(...plannedKgs, 1);
  const endKg = Math.min(...plannedKgs, startKg - 1);
  const topKg = Math.max(startKg, ...readings.map(({ actualKg }) => actualKg));

  function plotted(plannedKg: number, kg: number): PlotPoint {
    return { along: (startKg - plannedKg) / (startKg - endKg), level: kg / topKg };
  }

  return {
    planned: [plotted(startKg, startKg), plotted(endKg, endKg)],
    actual: readings.map(({ plannedKg, actualKg }) => plotted(plannedKg, actualKg)),
    limits: limits.map(({ level, kg }) => ({ tone: level, level: kg / topKg })),
  };
}
