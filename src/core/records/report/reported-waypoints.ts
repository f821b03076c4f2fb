import type { FuelLimit } from '@/core/aviation/fuel/fuel-check';
import type { Instant } from '@/core/aviation/time';
import type { Burn } from '@/core/records/trip/burn';
import type { NavLogRow } from '@/core/records/trip/nav-log';
import { hasActual, isLogPoint } from '@/core/records/trip/trip-points';

export type ReportedWaypoint = {
  // "NILUG", or "NILUG (2)" the second time
  ident: string;
  status: NavLogRow['status'];
  leftBy: NavLogRow['leftBy'];
  isDirectTo: boolean;
  etoUtc: Instant | null;
  ataUtc: Instant | null;
  differenceMinutes: number | null;
  plannedFobKg: number | null;
  fobKg: number | null;
  differenceKg: number | null;
  expectedLandingKg: number | null;
  shortfalls: FuelLimit[];
  burns: Burn[];
  // As flown
  flightLevel: number | null;
  // The row is one of the Log's own four points.
  isInLog: boolean;
};

// The way to an alternate is seldom flown as planned, so of that only what was logged is listed.
export function reportedWaypoints(rows: NavLogRow[]): ReportedWaypoint[] {
  const listed = rows.filter((row) => !row.isOnDiversion || (hasActual(row) && !isLogPoint(row)));
  return listed.map(({ fuelCheck, ...row }) => ({
    ident: row.label,
    status: row.status,
    leftBy: row.leftBy,
    isDirectTo: row.directFrom !== null,
    etoUtc: row.plannedUtc,
    ataUtc: row.actualUtc,
    differenceMinutes: row.differenceMinutes,
    plannedFobKg: row.plannedKg,
    fobKg: row.actualKg,
    differenceKg: fuelCheck?.differenceKg ?? null,
    expectedLandingKg: fuelCheck?.expectedLandingKg ?? null,
    shortfalls: fuelCheck?.shortfalls ?? [],
    burns: row.burns,
    flightLevel: row.actualLevel,
    isInLog: isLogPoint(row),
  }));
}
