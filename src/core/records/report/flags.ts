import type { ReportFigures, ReportFlag } from '@/core/records/report/report-types';
import { EVENT_ALERTS } from '@/core/records/trip/events';
import { offBlockGap } from '@/core/records/trip/uplift';

function fuellingFlags({ fuelOrder, refuelling, fuel }: ReportFigures): ReportFlag[] {
  const flags: ReportFlag[] = [];
  if (fuelOrder) {
    const { blockFuelKg, isForCurrentPlan } = fuelOrder;
    const overOrderKg = offBlockGap(fuel.offBlockKg.actual, blockFuelKg) ?? 0;
    if (!isForCurrentPlan) flags.push({ level: 'caution', kind: 'oldFuelOrder', blockFuelKg });
    else if (overOrderKg < 0) flags.push({ level: 'caution', kind: 'belowOrder', shortKg: -overOrderKg });
  }
  if (refuelling.gapKg !== null) flags.push({ level: 'caution', kind: 'upliftGap', gapKg: refuelling.gapKg });
  return flags;
}

function fuelCheckFlags({ departureShortfalls, navLog }: ReportFigures): ReportFlag[] {
  const flags: ReportFlag[] = [];
  for (const { label, limit } of departureShortfalls)
    flags.push({ level: limit.level, kind: 'lowFuel', ident: label, limit });
  for (const { ident, shortfalls, burns } of navLog.filter(({ isInLog }) => !isInLog)) {
    for (const limit of shortfalls) flags.push({ level: limit.level, kind: 'lowFuel', ident, limit });
    const burn = burns.findLast(({ isHigh }) => isHigh);
    if (burn) flags.push({ level: 'caution', kind: 'highBurn', ident, burn });
  }
  return flags;
}

export function flagsOf(report: ReportFigures): ReportFlag[] {
  const { journey, fuel, unexplainedMinutes, excessDelayMinutes, timeOrderError, arrivalShortfall } = report;
  const flags: ReportFlag[] = [];

  if (arrivalShortfall) flags.push({ level: 'warning', kind: 'lowArrivalFuel', shortfall: arrivalShortfall });
  for (const event of report.events) {
    const level = EVENT_ALERTS[event.type];
    if (level) flags.push({ level, kind: 'event', event });
  }
  if (report.leftUnsigned) flags.push({ level: 'caution', kind: 'leftUnsigned' });
  if (report.closedUnsigned) flags.push({ level: 'caution', kind: 'closedUnsigned' });
  if (journey.isDiverted) flags.push({ level: 'info', kind: 'diverted', arrivalIcao: journey.arrivalIcao });
  if (unexplainedMinutes > 0)
    flags.push({ level: 'caution', kind: 'unexplainedDelay', minutes: unexplainedMinutes });
  if (excessDelayMinutes > 0)
    flags.push({ level: 'caution', kind: 'excessDelay', minutes: excessDelayMinutes });
  if (fuel.gaugeUsedKg !== null)
    flags.push({ level: 'caution', kind: 'typedFuelUsed', gaugeUsedKg: fuel.gaugeUsedKg });
  if (timeOrderError) flags.push({ level: 'caution', kind: 'timeOrder', error: timeOrderError });
  for (const time of report.unlikelyTimes) flags.push({ level: 'caution', kind: 'unlikelyTime', time });
  flags.push(...fuellingFlags(report), ...fuelCheckFlags(report));
  for (const { pilotName, ofpNumber } of report.ownRevisions) {
    flags.push({ level: 'info', kind: 'ownPlan', pilotName, ofpNumber });
  }
  for (const entries of report.disagreements) flags.push({ level: 'caution', kind: 'disagreement', entries });
  for (const entries of report.possibleDoubleDelays)
    flags.push({ level: 'caution', kind: 'doubleDelay', entries });
  for (const listed of report.listedEntries)
    flags.push({ level: listed.isCounted ? 'info' : 'caution', kind: 'listedEntry', listed });
  for (const reopening of report.reopenings) flags.push({ level: 'info', kind: 'reopened', reopening });
  for (const entry of report.skippedEntries) flags.push({ level: 'caution', kind: 'skippedEntry', entry });
  return flags;
}
