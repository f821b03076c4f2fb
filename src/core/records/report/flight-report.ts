import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { minutesLate, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { currentRevision, type Flight } from '@/core/records/flight/flight-record';
import { hasClose, hasGoneOffBlock, type FlightState } from '@/core/records/flight/flight-state';
import {
  offBlockRecords,
  offBlockRevision,
  type FlightHistory,
} from '@/core/records/flight/off-block-revision';
import { countedEntries, type SkippedEntry } from '@/core/records/report/counted-entries';
import { disagreementsIn, type Disagreement } from '@/core/records/report/disagreements';
import { reportedWaypoints, type ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import { signOffReport, type ReportedSignOff, type SignOffReport } from '@/core/records/report/sign-offs';
import { delayAccount, delaysOf, type Delay } from '@/core/records/trip/delays';
import { mergedOrderError } from '@/core/records/trip/time-order';
import { compareTrip, type TripComparison } from '@/core/records/trip/trip-comparison';
import { isDiverted, tripLogOf, type JourneyNotes } from '@/core/records/trip/trip-log';

// A plan that a pilot imported in place of the owner's
type OwnRevision = { revisionId: string; ofpNumber: string | null; pilotId: string; pilotName: string };

export type FlightReport = TripComparison &
  SignOffReport & {
    flightId: string;
    flightNumber: string;
    date: string;
    depIcao: string;
    destIcao: string;
    etdUtc: Instant;
    staUtc: Instant | null;
    registration: string | null;
    aircraftType: string | null;
    state: FlightState;
    isCancelled: boolean;
    // The plan that the flight is compared with: the one current at off-block
    revisionId: string;
    ofpNumber: string | null;
    ownRevisions: OwnRevision[];
    // Against the schedule, and negative when early. A diverted flight has no arrival figure.
    departureLateMinutes: number | null;
    arrivalLateMinutes: number | null;
    delays: Delay[];
    unexplainedMinutes: number;
    navLog: ReportedWaypoint[];
    journey: JourneyNotes & { isDiverted: boolean };
    // The first close, when both pilots closed
    closed: { pilotName: string; closedUtc: Instant } | null;
    receivedUtc: Instant | null;
    disagreements: Disagreement[];
    // Set when two pilots' times are out of order together
    timeOrderError: string | null;
    skippedEntries: SkippedEntry[];
  };

type ReportSource = {
  flight: Flight;
  revisions: readonly PlanRevision[];
  // As they were uploaded: each is checked here.
  entries: readonly unknown[];
  // A pilot has fetched the briefing, which no entry records.
  isBriefed?: boolean;
};

// The state of whichever pilot has come furthest
function crewState(entries: readonly Entry[], signOffs: ReportedSignOff[], isBriefed: boolean): FlightState {
  if (hasClose(entries)) return 'closed';
  if (hasGoneOffBlock(entries)) return 'inProgress';
  if (signOffs.some(({ isForFlownPlan }) => isForFlownPlan)) return 'signedOff';
  return isBriefed ? 'briefed' : 'assigned';
}

function ownRevisionsIn({ flight, revisions, entries }: FlightHistory): OwnRevision[] {
  return flight.revisions.flatMap(({ revisionId, onlyForId: pilotId }) => {
    if (pilotId === null) return [];
    const ofpNumber =
      revisions.find((revision) => revision.revisionId === revisionId)?.plan.ofpNumber ?? null;
    const pilotName = entries.find(({ ownerId }) => ownerId === pilotId)?.ownerName ?? pilotId;
    return { revisionId, ofpNumber, pilotId, pilotName };
  });
}

// Worked out afresh from the entries, so one that arrives after the close still counts.
export function flightReport(source: ReportSource): FlightReport {
  const { flight, revisions, isBriefed = false } = source;
  const { entries, skipped } = countedEntries(flight, source.entries);
  const history = { flight, revisions, entries };

  // Where the pilots hold different plans, the report follows the one who recorded off-block.
  const loggerId = offBlockRecords(entries).at(-1)?.ownerId ?? null;
  const flown = offBlockRevision(history, loggerId);
  const newestId = currentRevision(flight, loggerId).revisionId;
  const newest = revisions.find(({ revisionId }) => revisionId === newestId) ?? flown;

  const { flightNumber, date, depIcao, destIcao, etdUtc, staUtc } = flown.flight;
  const log = tripLogOf(entries);
  const { arrivalIcao, extraFuelReason, remarks } = log;
  const journey = { arrivalIcao, extraFuelReason, remarks, isDiverted: isDiverted(log, destIcao) };
  const delays = delaysOf(entries);
  const { lateMinutes, unexplainedMinutes } = delayAccount(delays, etdUtc, log.offBlockUtc);
  const signing = signOffReport(history);
  const [close] = entriesOfKind(entries, 'close');

  return {
    flightId: flight.id,
    flightNumber,
    date,
    depIcao,
    destIcao,
    etdUtc,
    staUtc,
    registration: flown.plan.registration,
    aircraftType: flown.plan.aircraftType,
    state: crewState(entries, signing.signOffs, isBriefed),
    isCancelled: flight.isCancelled,
    revisionId: flown.revisionId,
    ofpNumber: flown.plan.ofpNumber,
    ownRevisions: ownRevisionsIn(history),
    ...compareTrip(flown, log),
    departureLateMinutes: lateMinutes,
    arrivalLateMinutes: journey.isDiverted ? null : minutesLate(staUtc, log.onBlockUtc),
    delays,
    unexplainedMinutes,
    ...signing,
    navLog: reportedWaypoints(newest, entries),
    journey,
    closed: close ? { pilotName: close.ownerName, closedUtc: close.madeUtc } : null,
    receivedUtc: flight.receivedUtc,
    disagreements: disagreementsIn(entries),
    timeOrderError: mergedOrderError(log),
    skippedEntries: skipped,
  };
}
