import type { ReportFigures, ReportFlag } from '@/core/records/report/report-types';

export function flagsOf(report: ReportFigures): ReportFlag[] {
  const { journey, fuel, unexplainedMinutes, timeOrderError } = report;
  const flags: ReportFlag[] = [];

  if (report.leftUnsigned) flags.push({ level: 'caution', kind: 'leftUnsigned' });
  if (journey.isDiverted) flags.push({ level: 'info', kind: 'diverted', arrivalIcao: journey.arrivalIcao });
  if (unexplainedMinutes > 0)
    flags.push({ level: 'caution', kind: 'unexplainedDelay', minutes: unexplainedMinutes });
  if (fuel.gaugeUsedKg !== null)
    flags.push({ level: 'caution', kind: 'typedFuelUsed', gaugeUsedKg: fuel.gaugeUsedKg });
  if (timeOrderError) flags.push({ level: 'caution', kind: 'timeOrder', error: timeOrderError });
  for (const { ident, shortOf: limit } of report.navLog) {
    if (limit) flags.push({ level: limit.level, kind: 'lowFuel', ident, limit });
  }
  for (const { pilotName, ofpNumber } of report.ownRevisions) {
    flags.push({ level: 'info', kind: 'ownPlan', pilotName, ofpNumber });
  }
  for (const entries of report.disagreements) flags.push({ level: 'caution', kind: 'disagreement', entries });
  for (const entry of report.skippedEntries) flags.push({ level: 'caution', kind: 'skippedEntry', entry });
  return flags;
}
