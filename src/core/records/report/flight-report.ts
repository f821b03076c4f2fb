import { pick } from 'es-toolkit';

import { withWholeMasses } from '@/core/aviation/mass';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { planInUnit } from '@/core/aviation/plan/rounding';
import { minutesLate } from '@/core/aviation/time';
import { isFormat1 } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { countEntries } from '@/core/records/flight/counting';
import { crewOf, logSignatureOf } from '@/core/records/flight/crew';
import type { Flight } from '@/core/records/flight/flight-record';
import { flightState } from '@/core/records/flight/flight-state';
import {
  offBlockRecords,
  offBlockRevision,
  type FlightHistory,
} from '@/core/records/flight/off-block-revision';
import { fuelOrderOf } from '@/core/records/flight/recalculations';
import { currentRevision, distinctRevisions } from '@/core/records/flight/revisions';
import { disagreementsIn } from '@/core/records/report/disagreements';
import { flagsOf } from '@/core/records/report/flags';
import type { FlightReport, OwnRevision, ReportFigures } from '@/core/records/report/report-types';
import { reportedWaypoints } from '@/core/records/report/reported-waypoints';
import { signOffReport } from '@/core/records/report/sign-offs';
import { readUploads, type SkippedEntry } from '@/core/records/report/uploaded-entries';
import { delayAccount, delaysOf, possibleDoubles } from '@/core/records/trip/delays';
import { eventsOf } from '@/core/records/trip/events';
import { arrivalShortfall, departureShortfalls } from '@/core/records/trip/fuel-checks';
import { navLogOf } from '@/core/records/trip/nav-log';
import { mergedOrderError } from '@/core/records/trip/time-order';
import { compareTrip } from '@/core/records/trip/trip-comparison';
import { isDiverted, JOURNEY_FIELDS, tripLogOf, type TripLog } from '@/core/records/trip/trip-log';
import { tripPoints } from '@/core/records/trip/trip-points';
import { pointTimes, unlikelyTimes } from '@/core/records/trip/unlikely-times';
import { upliftGap } from '@/core/records/trip/uplift';

type ReportSource = {
  flight: Flight;
  revisions: readonly PlanRevision[];
  // As they were uploaded: each is checked here.
  entries: readonly unknown[];
  // A pilot has fetched the briefing, which no entry records.
  isBriefed?: boolean;
  // Entries that the ground could not store
  refusedEntries?: SkippedEntry[];
  // Whose plans to follow, where the pilots hold different ones. Left out, it is whoever recorded off-block.
  pilotId?: string;
};

function ownRevisionsIn({ flight, revisions, entries }: FlightHistory): OwnRevision[] {
  return distinctRevisions(flight).flatMap(({ revisionId, onlyForId: pilotId }) => {
    if (pilotId === null) return [];
    const ofpNumber =
      revisions.find((revision) => revision.revisionId === revisionId)?.plan.ofpNumber ?? null;
    const pilotName = entries.find(({ ownerId }) => ownerId === pilotId)?.ownerName ?? pilotId;
    return { revisionId, ofpNumber, pilotId, pilotName };
  });
}

// Rounded before they are compared, so that the differences add up.
function wholeKgFuel(flown: PlanRevision, log: TripLog): ReportFigures['fuel'] {
  const plan = flown.plan.massUnit === 'kg' ? flown : planInUnit(flown, 'kg');
  return compareTrip(plan, withWholeMasses(log, 'kg')).fuel;
}

// For what other programs read
export function reportInKg(report: FlightReport): FlightReport {
  return { ...withWholeMasses(report, 'kg'), fuel: report.wholeKgFuel, massUnit: 'kg' };
}

// Worked out afresh from the entries, so one made before the close counts whenever it arrives.
export function flightReport(source: ReportSource): FlightReport {
  const { flight, revisions, isBriefed = false, refusedEntries = [] } = source;
  const { entries: uploaded, skipped } = readUploads(flight, source.entries);
  const { counted: entries, listed } = countEntries(flight, uploaded);
  const history = { flight, revisions, entries };

  const pilotId = source.pilotId ?? offBlockRecords(entries).at(-1)?.ownerId ?? null;
  const flown = offBlockRevision(history, pilotId);
  const newestId = currentRevision(flight, pilotId).revisionId;
  const newest = revisions.find(({ revisionId }) => revisionId === newestId) ?? flown;

  const { flightNumber, date, depIcao, destIcao, etdUtc, staUtc } = flown.header;
  const log = tripLogOf(entries);
  const journey = { ...pick(log, JOURNEY_FIELDS), isDiverted: isDiverted(log, destIcao) };
  const delays = delaysOf(entries);
  const { lateMinutes, unexplainedMinutes, excessMinutes } = delayAccount(delays, etdUtc, log.offBlockUtc);
  const signing = signOffReport(history);
  const [close] = entriesOfKind(entries, 'close');

  const logSignature = logSignatureOf(entries);
  const isSigned = signing.signOffs.some(({ isForFlownPlan }) => isForFlownPlan);

  const figures: ReportFigures = {
    flightId: flight.id,
    flightNumber,
    date,
    depIcao,
    destIcao,
    etdUtc,
    staUtc,
    registration: flown.plan.registration,
    aircraftType: flown.plan.aircraftType,
    state: flightState(entries, { isBriefed, isSigned }),
    isCancelled: flight.isCancelled,
    revisionId: flown.revisionId,
    ofpNumber: flown.plan.ofpNumber,
    laterPlan: newest === flown ? null : { revisionId: newest.revisionId, ofpNumber: newest.plan.ofpNumber },
    ownRevisions: ownRevisionsIn({ ...history, entries: uploaded }),
    ...compareTrip(flown, log),
    massUnit: newest.plan.massUnit,
    wholeKgFuel: wholeKgFuel(flown, log),
    departureLateMinutes: lateMinutes,
    arrivalLateMinutes: journey.isDiverted ? null : minutesLate(staUtc, log.onBlockUtc),
    delays,
    unexplainedMinutes,
    excessDelayMinutes: excessMinutes,
    possibleDoubleDelays: possibleDoubles(entries),
    fuelOrder: fuelOrderOf(history, pilotId),
    refuelling: {
      beforeKg: log.fobBeforeUpliftKg,
      volume: log.upliftVolume,
      receipt: log.upliftReceipt,
      gapKg: upliftGap(log),
    },
    departureShortfalls: departureShortfalls(flown, entries),
    arrivalShortfall: arrivalShortfall(newest, entries),
    unlikelyTimes: unlikelyTimes(pointTimes(tripPoints(newest, entries))),
    ...signing,
    navLog: reportedWaypoints(navLogOf(newest, entries, revisions)),
    journey,
    crew: crewOf(flight, entries),
    events: eventsOf(entries),
    logSignature,
    closedUnsigned: close !== undefined && !isFormat1(close) && !logSignature,
    closed: close ? { pilotName: close.ownerName, closedUtc: close.madeUtc } : null,
    receivedUtc: flight.receivedUtc,
    reopenings: flight.reopenings,
    listedEntries: listed,
    disagreements: disagreementsIn(entries),
    timeOrderError: mergedOrderError(log),
    skippedEntries: [...skipped, ...refusedEntries],
  };
  return { ...figures, flags: flagsOf(figures) };
}
