import { compact } from 'es-toolkit';

import { PART_LABELS } from '@/core/aviation/briefing/parts';
import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { formatMass } from '@/core/aviation/mass';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { entryWords } from '@/core/records/entries/entry-wording';
import { STATE_LABELS } from '@/core/records/flight/flight-state';
import type { Disagreement } from '@/core/records/report/disagreements';
import type { FlightReport, ReportFlag } from '@/core/records/report/report-types';
import type { ReportedSignOff } from '@/core/records/report/sign-offs';
import { describeOrderError } from '@/core/records/trip/time-order';

export function describeSignOff(signOff: ReportedSignOff): string {
  return compact([
    `${signOff.name} (${signOff.crewRole}) ${formatDayAndTime(signOff.signedUtc)}`,
    !signOff.isForFlownPlan && 'for another revision of the plan',
    signOff.isAfterOffBlock && 'after off-block',
    ...signOff.staleParts.map((part) => `${PART_LABELS[part]} stale`),
    ...signOff.missingParts.map((part) => `${PART_LABELS[part]} missing`),
  ]).join(', ');
}

function describeDisagreement(entries: Disagreement): string {
  const versions = entries.map((entry) => `${entryWords(entry).text} (${entry.ownerName})`);
  return `${entryWords(entries[0]).subject} differs: ${versions.join(' against ')}`;
}

export function describeFlag(flag: ReportFlag): string {
  switch (flag.kind) {
    case 'leftUnsigned':
      return 'Left unsigned';
    case 'diverted':
      return `Diverted to ${flag.arrivalIcao}`;
    case 'unexplainedDelay':
      return `${flag.minutes} min late with no delay code`;
    case 'typedFuelUsed':
      return `Fuel used was typed, and the gauges give ${formatMass(flag.gaugeUsedKg)}`;
    case 'timeOrder':
      return describeOrderError(flag.error);
    case 'lowFuel':
      return `Fuel check at ${flag.ident}: ${describeShortfall(flag.limit)}`;
    case 'ownPlan':
      return `${flag.pilotName} imported their own plan${flag.ofpNumber ? `, ${planName(flag)}` : ''}`;
    case 'disagreement':
      return describeDisagreement(flag.entries);
    case 'skippedEntry':
      return `Entry ${flag.entry.id ?? 'with no id'} was skipped: ${flag.entry.reason}`;
  }
}

export function describeState({ state, isCancelled }: Pick<FlightReport, 'state' | 'isCancelled'>): string {
  return isCancelled ? `Cancelled (${STATE_LABELS[state].toLowerCase()})` : STATE_LABELS[state];
}
