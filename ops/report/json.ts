import { omit } from 'es-toolkit';

import { describeShortfalls } from '@/core/aviation/fuel/fuel-wording';
import { withWholeMasses } from '@/core/aviation/mass';
import { entryWords } from '@/core/records/entries/entry-wording';
import { reportInKg } from '@/core/records/report/flight-report';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeFlag } from '@/core/records/report/report-wording';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import { describeOrderError } from '@/core/records/trip/time-order';

export function waypointAsJson(reported: ReportedWaypoint): object {
  const { shortfalls, ...waypoint } = withWholeMasses(reported, 'kg');
  return { ...waypoint, shortfall: describeShortfalls(shortfalls, 'kg') };
}

// Scripts rely on these keys, and on whole kg.
export function reportAsJson(report: FlightReport): object {
  const { navLog, disagreements, timeOrderError, flags, ...figures } = reportInKg(report);
  return {
    ...omit(figures, ['wholeKgFuel']),
    massUnit: report.massUnit,
    navLog: navLog.map(waypointAsJson),
    disagreements: disagreements.map((entries) => ({
      subject: entryWords(entries[0], 'kg').subject,
      values: entries.map((entry) => ({
        pilotId: entry.ownerId,
        pilotName: entry.ownerName,
        text: entryWords(entry, 'kg').text,
      })),
    })),
    timeOrderFault: timeOrderError && describeOrderError(timeOrderError),
    flags: flags.map((flag) => ({ level: flag.level, kind: flag.kind, text: describeFlag(flag, 'kg') })),
  };
}
