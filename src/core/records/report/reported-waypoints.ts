import type { FuelLimit } from '@/core/aviation/fuel/fuel-check';
import type { Instant } from '@/core/aviation/time';
import type { NavLogRow } from '@/core/records/trip/nav-log';
import { isLogPoint } from '@/core/records/trip/trip-points';

export type ReportedWaypoint = {
  // "NILUG", or "NILUG (2)" the second time
  ident: string;
  status: NavLogRow['status'];
  etoUtc: Instant | null;
  ataUtc: Instant | null;
  differenceMinutes: number | null;
  plannedFobKg: number | null;
  fobKg: number | null;
  differenceKg: number | null;
  expectedLandingKg: number | null;
  shortfalls: FuelLimit[];
  // The row is one of the Log's own four points.
  isInLog: boolean;
};

export function reportedWaypoints(rows: NavLogRow[]): ReportedWaypoint[] {
  return rows.map(({ fuelCheck, ...row }) => ({
    ident: row.label,
    status: row.status,
    etoUtc: row.plannedUtc,
    ataUtc: row.actualUtc,
    differenceMinutes: row.differenceMinutes,
    plannedFobKg: row.plannedKg,
    fobKg: row.actualKg,
    differenceKg: fuelCheck?.differenceKg ?? null,
    expectedLandingKg: fuelCheck?.expectedLandingKg ?? null,
    shortfalls: fuelCheck?.shortfalls ?? [],
    isInLog: isLogPoint(row),
  }));
}
