import type { ReserveLimit } from '@/core/aviation/fuel/fuel-check';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { navLogOf, type NavLogRow } from '@/core/records/trip/nav-log';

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
  shortOf: ReserveLimit | null;
};

export function reportedWaypoints(document: PlanDocument, entries: readonly Entry[]): ReportedWaypoint[] {
  return navLogOf(document, entries).map(({ fuelCheck, ...row }) => ({
    ident: row.label,
    status: row.status,
    etoUtc: row.plannedUtc,
    ataUtc: row.actualUtc,
    differenceMinutes: row.differenceMinutes,
    plannedFobKg: row.plannedKg,
    fobKg: row.actualKg,
    differenceKg: fuelCheck?.differenceKg ?? null,
    expectedLandingKg: fuelCheck?.expectedLandingKg ?? null,
    shortOf: fuelCheck?.shortOf ?? null,
  }));
}
