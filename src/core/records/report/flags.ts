import type { ReportFigures, ReportFlag } from '@/core/records/report/report-types';

export function flagsOf(report: ReportFigures): ReportFlag[] {
  const { journey, fuel, unexplainedMinutes, excessDelayMinutes, timeOrderError, arrivalShortfall } = report;
  const flags: ReportFlag[] = [];

  if (arrivalShortfall) flags.push({ level: 'warning', kind: 'lowArrivalFuel', shortfall: arrivalShortfall });
  if (report.leftUnsigned) flags.push({ level: 'caution', kind: 'leftUnsigned' });
  if (journey.isDiverted) flags.push({ level: 'info', kind: 'diverted', arrivalIcao: journey.arrivalIcao });
  if (unexplainedMinutes > 0)
    flags.push({ level: 'caution', kind: 'unexplainedDelay', minutes: unexplainedMinutes });
  if (excessDelayMinutes > 0)
    flags.push({ level: 'caution', kind: 'excessDelay', minutes: excessDelayMinutes });
  if (fuel.gaugeUsedKg !== null)
    flags.push({ level: 'caution', kind: 'typedFuelUsed', gaugeUsedKg: fuel.gaugeUsedKg });
  if (timeOrderError) flags.push({ level: 'caution', kind: 'timeOrder', error: timeOrderError });
  for (const time of report.unlikelyTimes) flags.push({ level: 'caution', kind: 'unlikelyTime', time });
  const enRoute = report.navLog
    .filter(({ isInLog }) => !isInLog)
    .flatMap(({ ident, shortfalls }) => shortfalls.map((limit) => ({ label: ident, limit })));
  for (const { label, limit } of [...report.departureShortfalls, ...enRoute])
    flags.push({ level: limit.level, kind: 'lowFuel', ident: label, limit });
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
