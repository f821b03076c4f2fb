import { groupBy, isNotNil, sortBy } from 'es-toolkit';

import { opsFlightId } from '@/core/records/flight/flight-record';
import type { FlightState } from '@/core/records/flight/flight-state';
import type { FlightReport, ReportFlag } from '@/core/records/report/report-types';

const BEST_STATE_FIRST: FlightState[] = ['closed', 'inProgress', 'signedOff', 'briefed', 'assigned'];

// Pilots who each import one flight have a record each, until ops publish it for them. Totals take the fullest.
export function flagCopies(reports: FlightReport[]): FlightReport[] {
  const live = reports.filter(({ isCancelled }) => !isCancelled);
  const fullestFirst = sortBy(live, [
    ({ state }) => BEST_STATE_FIRST.indexOf(state),
    (report) => -recordedCount(report),
    'flightId',
  ]);
  const copies = groupBy(fullestFirst, opsFlightId);

  return reports.map((report) => {
    const [counted, ...others] = copies[opsFlightId(report)] ?? [];
    if (report.isCancelled || !counted || others.length === 0) return report;
    const flag: ReportFlag = {
      level: 'caution',
      kind: 'separateCopies',
      count: others.length + 1,
      countedId: counted.flightId,
    };
    return { ...report, flags: [...report.flags, flag] };
  });
}

function recordedCount({ times, fuel }: FlightReport): number {
  const figures = [...Object.values(times), fuel.offBlockKg, fuel.takeoffKg, fuel.landingKg, fuel.onBlockKg];
  return [...figures.map(({ actual }) => actual), fuel.upliftKg].filter(isNotNil).length;
}

export function isUncountedCopy({ flightId, flags }: FlightReport): boolean {
  return flags.some((flag) => flag.kind === 'separateCopies' && flag.countedId !== flightId);
}
