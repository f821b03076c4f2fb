import { compact } from 'es-toolkit';

import { PART_LABELS } from '@/core/aviation/briefing/parts';
import { formatKg } from '@/core/aviation/mass';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import type { FlightReport } from '@/core/records/report/flight-report';
import type { ReportedSignOff } from '@/core/records/report/sign-offs';
import type { Delay } from '@/core/records/trip/delays';

export function describeDelay({ code, minutes, remark }: Delay): string {
  return compact([`code ${code}`, `${minutes} min`, remark]).join(', ');
}

export function describeSignOff(signOff: ReportedSignOff): string {
  return compact([
    `${signOff.name} (${signOff.crewRole}) ${formatDayAndTime(signOff.signedUtc)}`,
    !signOff.isForFlownPlan && 'for another revision of the plan',
    signOff.isAfterOffBlock && 'after off-block',
    ...signOff.staleParts.map((part) => `${PART_LABELS[part]} stale`),
    ...signOff.missingParts.map((part) => `${PART_LABELS[part]} missing`),
  ]).join(', ');
}

// Whatever about a flight ground staff should look into
export function flagsOf(report: FlightReport): string[] {
  const { journey, fuel, unexplainedMinutes } = report;
  return compact([
    report.leftUnsigned && 'Left unsigned',
    journey.isDiverted && `Diverted to ${journey.arrivalIcao}`,
    unexplainedMinutes > 0 && `${unexplainedMinutes} min late with no delay code`,
    fuel.gaugeUsedKg !== null && `Fuel used was typed, and the gauges give ${formatKg(fuel.gaugeUsedKg)}`,
    report.timeOrderError,
    ...report.navLog.map(({ ident, shortfall }) => shortfall && `Fuel check at ${ident}: ${shortfall}`),
    ...report.ownRevisions.map(
      ({ pilotName, ofpNumber }) =>
        `${pilotName} imported their own plan${ofpNumber ? `, ${planName({ ofpNumber })}` : ''}`,
    ),
    ...report.disagreements.map(({ subject, values }) => {
      const versions = values.map(({ pilotName, text }) => `${text} (${pilotName})`);
      return `${subject} differs: ${versions.join(' against ')}`;
    }),
    ...report.skippedEntries.map(({ id, reason }) => `Entry ${id ?? 'with no id'} was skipped: ${reason}`),
  ]);
}
