import { compact } from 'es-toolkit';

import { PART_LABELS } from '@/core/aviation/briefing/parts';
import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { formatMass, type MassUnit } from '@/core/aviation/mass';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import type { Entry } from '@/core/records/entries/entry-schema';
import { describeEntry, entryWords } from '@/core/records/entries/entry-wording';
import type { ListedEntry } from '@/core/records/flight/counting';
import { STATE_LABELS } from '@/core/records/flight/flight-state';
import type { Disagreement } from '@/core/records/report/disagreements';
import type { FlightReport, ReportFlag } from '@/core/records/report/report-types';
import type { ReportedSignOff } from '@/core/records/report/sign-offs';
import {
  describeBurn,
  describeEvent,
  describeOldOrder,
  describeUpliftGap,
} from '@/core/records/report/trip-wording';
import type { ArrivalShortfall } from '@/core/records/trip/fuel-checks';
import { describeOrderError } from '@/core/records/trip/time-order';
import { describeUnlikelyTime } from '@/core/records/trip/unlikely-times';

export function describeSignOff(signOff: ReportedSignOff): string {
  return compact([
    `${signOff.accountName} (${signOff.crewRole}) ${formatDayAndTime(signOff.signedUtc)}`,
    signOff.name !== signOff.accountName && `who typed the name "${signOff.name}"`,
    !signOff.isForFlownPlan && `for another revision of the plan (${planName(signOff)})`,
    signOff.isAfterOffBlock && 'after off-block',
    ...signOff.staleParts.map((part) => `${PART_LABELS[part]} stale`),
    ...signOff.missingParts.map((part) => `${PART_LABELS[part]} missing`),
  ]).join(', ');
}

function versionsOf(entries: Entry[], unit: MassUnit): string[] {
  return entries.map((entry) => `${entryWords(entry, unit).text} (${entry.ownerName})`);
}

function describeDisagreement(entries: Disagreement, unit: MassUnit): string {
  return `${entryWords(entries[0], unit).subject} differs: ${versionsOf(entries, unit).join(' against ')}`;
}

// "Fuel at landing 900 kg: Below final reserve (1,100 kg)"
function describeArrivalShortfall({ label, kg, limit }: ArrivalShortfall, unit: MassUnit): string {
  return `${label} ${formatMass(kg, unit)}: ${describeShortfall(limit, unit)}`;
}

const LISTING_REASONS: Record<ListedEntry['reason'], string> = {
  afterClose: 'after the close',
  afterRemoval: 'who had been taken off the flight',
  formerCrew: 'who was later taken off the flight',
};

function describeListed({ entry, reason, isCounted }: ListedEntry, unit: MassUnit): string {
  return `${isCounted ? 'Added' : 'Not counted'}: ${describeEntry(entry, unit)} (${entry.ownerName}, ${LISTING_REASONS[reason]})`;
}

export function describeFlag(flag: ReportFlag, unit: MassUnit): string {
  switch (flag.kind) {
    case 'leftUnsigned':
      return 'Left unsigned';
    case 'closedUnsigned':
      return 'Closed without the commander’s signature';
    case 'oldFuelOrder':
      return describeOldOrder(flag.blockFuelKg, unit);
    case 'belowOrder':
      return `Off-block fuel is ${formatMass(flag.shortKg, unit)} less than was ordered`;
    case 'upliftGap':
      return describeUpliftGap(flag.gapKg, unit);
    case 'highBurn':
      return `Fuel check at ${flag.ident}: Overburn ${describeBurn(flag.burn, unit)}`;
    case 'event':
      return describeEvent(flag.event);
    case 'diverted':
      return `Diverted to ${flag.arrivalIcao}`;
    case 'unexplainedDelay':
      return `${flag.minutes} min late with no delay code`;
    case 'typedFuelUsed':
      return `Fuel used was typed, and the gauges give ${formatMass(flag.gaugeUsedKg, unit)}`;
    case 'timeOrder':
      return describeOrderError(flag.error);
    case 'lowFuel':
      return `Fuel check at ${flag.ident}: ${describeShortfall(flag.limit, unit)}`;
    case 'ownPlan':
      return `${flag.pilotName} imported their own plan${flag.ofpNumber ? `, ${planName(flag)}` : ''}`;
    case 'disagreement':
      return describeDisagreement(flag.entries, unit);
    case 'excessDelay':
      return `Delays add up to ${flag.minutes} min more than the flight was late`;
    case 'doubleDelay':
      return `Both count, and may be one delay: ${versionsOf(flag.entries, unit).join(' and ')}`;
    case 'unlikelyTime':
      return describeUnlikelyTime(flag.time);
    case 'lowArrivalFuel':
      return describeArrivalShortfall(flag.shortfall, unit);
    case 'listedEntry':
      return describeListed(flag.listed, unit);
    case 'reopened':
      return `Reopened ${formatDayAndTime(flag.reopening.reopenedUtc)} by ${flag.reopening.byEmail}: ${flag.reopening.reason}`;
    case 'separateCopies':
      return `Recorded as ${flag.count} separate flights, and counted once (${flag.countedId}). Publish it for its crew to join them`;
    case 'skippedEntry':
      return `Entry ${flag.entry.id ?? 'with no id'} was skipped: ${flag.entry.reason}`;
  }
}

export function describeState({ state, isCancelled }: Pick<FlightReport, 'state' | 'isCancelled'>): string {
  return isCancelled ? `Cancelled (${STATE_LABELS[state].toLowerCase()})` : STATE_LABELS[state];
}
