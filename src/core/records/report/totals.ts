import { groupBy, orderBy, sumBy } from 'es-toolkit';

import { totalOf } from '@/core/aviation/figures';
import { isUncountedCopy } from '@/core/records/report/copies';
import type { FlightReport } from '@/core/records/report/report-types';
import { delayCodeMeaning } from '@/core/records/trip/delay-codes';
import type { Compared } from '@/core/records/trip/trip-comparison';

// The usual measure of punctuality
export const ON_TIME_WITHIN_MINUTES = 15;

// Only flights that have the time are counted. The percentage is null when none has.
type Punctuality = { flights: number; onTime: number; onTimePercent: number | null };

// Only flights that have both figures are counted, so a blank never reads as fuel saved.
type FuelTotal = { flights: number; plannedKg: number; actualKg: number; differenceKg: number };

type DelayTotal = { code: string; meaning: string | null; count: number; minutes: number };

export type ReportTotals = {
  flights: number;
  closed: number;
  cancelled: number;
  diverted: number;
  leftUnsigned: number;
  blockMinutes: number | null;
  airMinutes: number | null;
  departures: Punctuality;
  arrivals: Punctuality;
  // Most minutes first
  delaysByCode: DelayTotal[];
  unexplainedMinutes: number;
  fuelUsed: FuelTotal;
  tripFuel: FuelTotal;
  upliftKg: number | null;
};

function punctuality(lateMinutes: (number | null)[]): Punctuality {
  const known = lateMinutes.filter((minutes) => minutes !== null);
  const onTime = known.filter((minutes) => minutes <= ON_TIME_WITHIN_MINUTES).length;
  const onTimePercent = known.length === 0 ? null : Math.round((100 * onTime) / known.length);
  return { flights: known.length, onTime, onTimePercent };
}

function fuelTotal(figures: Compared<number>[]): FuelTotal {
  const known = figures.filter(({ difference }) => difference !== null);
  const plannedKg = sumBy(known, ({ planned }) => planned ?? 0);
  const actualKg = sumBy(known, ({ actual }) => actual ?? 0);
  return { flights: known.length, plannedKg, actualKg, differenceKg: actualKg - plannedKg };
}

function delaysByCode(reports: readonly FlightReport[]): DelayTotal[] {
  const delays = reports.flatMap((report) => report.delays);
  const totals = Object.entries(groupBy(delays, ({ code }) => code)).map(([code, group]) => ({
    code,
    meaning: delayCodeMeaning(code),
    count: group.length,
    minutes: sumBy(group, ({ minutes }) => minutes),
  }));
  return orderBy(totals, ['minutes', 'code'], ['desc', 'asc']);
}

export function reportTotals(all: readonly FlightReport[]): ReportTotals {
  const reports = all.filter((report) => !isUncountedCopy(report));
  // An air return saves no fuel: it flew another route than the plan's.
  const asPlanned = reports.filter(({ journey }) => !journey.isDiverted);
  return {
    flights: reports.length,
    closed: reports.filter(({ state }) => state === 'closed').length,
    cancelled: reports.filter(({ isCancelled }) => isCancelled).length,
    diverted: reports.filter(({ journey }) => journey.isDiverted).length,
    leftUnsigned: reports.filter(({ leftUnsigned }) => leftUnsigned).length,
    blockMinutes: totalOf(reports.map(({ blockMinutes }) => blockMinutes.actual)),
    airMinutes: totalOf(reports.map(({ airMinutes }) => airMinutes.actual)),
    departures: punctuality(reports.map(({ departureLateMinutes }) => departureLateMinutes)),
    arrivals: punctuality(reports.map(({ arrivalLateMinutes }) => arrivalLateMinutes)),
    delaysByCode: delaysByCode(reports),
    unexplainedMinutes: sumBy(reports, ({ unexplainedMinutes }) => unexplainedMinutes),
    fuelUsed: fuelTotal(asPlanned.map(({ wholeKgFuel }) => wholeKgFuel.usedKg)),
    tripFuel: fuelTotal(asPlanned.map(({ wholeKgFuel }) => wholeKgFuel.tripKg)),
    upliftKg: totalOf(reports.map(({ wholeKgFuel }) => wholeKgFuel.upliftKg)),
  };
}
