import type { Alert } from '@/core/aviation/alert';
import type { FuelLimit } from '@/core/aviation/fuel/fuel-check';
import type { MassUnit } from '@/core/aviation/mass';
import type { Instant } from '@/core/aviation/time';
import type { Volume } from '@/core/records/entries/trip-bodies';
import type { ListedEntry } from '@/core/records/flight/counting';
import type { CrewMember, LogSignature } from '@/core/records/flight/crew';
import type { Reopening } from '@/core/records/flight/flight-record';
import type { FlightState } from '@/core/records/flight/flight-state';
import type { FuelOrder } from '@/core/records/flight/recalculations';
import type { Disagreement } from '@/core/records/report/disagreements';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import type { SignOffReport } from '@/core/records/report/sign-offs';
import type { SkippedEntry } from '@/core/records/report/uploaded-entries';
import type { Burn } from '@/core/records/trip/burn';
import type { Delay } from '@/core/records/trip/delays';
import type { FlightEvent } from '@/core/records/trip/events';
import type { ArrivalShortfall, FuelShortfall } from '@/core/records/trip/fuel-checks';
import type { OrderError } from '@/core/records/trip/time-order';
import type { TripComparison } from '@/core/records/trip/trip-comparison';
import type { JourneyNotes } from '@/core/records/trip/trip-log';
import type { UnlikelyTime } from '@/core/records/trip/unlikely-times';

// A plan that a pilot imported in place of the owner's
export type OwnRevision = {
  revisionId: string;
  ofpNumber: string | null;
  pilotId: string;
  pilotName: string;
};

export type ReportFigures = TripComparison &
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
    // What its masses are shown in
    massUnit: MassUnit;
    // For CSV, JSON and totals
    wholeKgFuel: TripComparison['fuel'];
    state: FlightState;
    isCancelled: boolean;
    // The plan that the flight is compared with: the one current at off-block
    revisionId: string;
    ofpNumber: string | null;
    // A plan that came after off-block, which the rest of the NavLog follows
    laterPlan: { revisionId: string; ofpNumber: string | null } | null;
    ownRevisions: OwnRevision[];
    // Against the schedule, and negative when early. A diverted flight has no arrival figure.
    departureLateMinutes: number | null;
    arrivalLateMinutes: number | null;
    delays: Delay[];
    unexplainedMinutes: number;
    excessDelayMinutes: number;
    possibleDoubleDelays: Disagreement[];
    fuelOrder: FuelOrder | null;
    // `gapKg` is set when off-block fuel is well away from the fuel before plus the uplift.
    refuelling: {
      beforeKg: number | null;
      volume: Volume | null;
      receipt: string | null;
      gapKg: number | null;
    };
    departureShortfalls: FuelShortfall[];
    arrivalShortfall: ArrivalShortfall | null;
    unlikelyTimes: UnlikelyTime[];
    navLog: ReportedWaypoint[];
    journey: JourneyNotes & { isDiverted: boolean };
    crew: CrewMember[];
    events: FlightEvent[];
    logSignature: LogSignature | null;
    // A format-1 close is never unsigned, since there was no signature to give.
    closedUnsigned: boolean;
    // The first close, when both pilots closed
    closed: { pilotName: string; closedUtc: Instant } | null;
    receivedUtc: Instant | null;
    reopenings: Reopening[];
    listedEntries: ListedEntry[];
    disagreements: Disagreement[];
    // Set when two pilots' times are out of order together
    timeOrderError: OrderError | null;
    skippedEntries: SkippedEntry[];
  };

type FlagSubject =
  | { kind: 'leftUnsigned' }
  | { kind: 'closedUnsigned' }
  | { kind: 'oldFuelOrder'; blockFuelKg: number }
  | { kind: 'belowOrder'; shortKg: number }
  | { kind: 'upliftGap'; gapKg: number }
  | { kind: 'highBurn'; ident: string; burn: Burn }
  | { kind: 'event'; event: FlightEvent }
  | { kind: 'diverted'; arrivalIcao: string | null }
  | { kind: 'unexplainedDelay'; minutes: number }
  | { kind: 'typedFuelUsed'; gaugeUsedKg: number }
  | { kind: 'timeOrder'; error: OrderError }
  | { kind: 'lowFuel'; ident: string; limit: FuelLimit }
  | { kind: 'ownPlan'; pilotName: string; ofpNumber: string | null }
  | { kind: 'disagreement'; entries: Disagreement }
  | { kind: 'excessDelay'; minutes: number }
  | { kind: 'doubleDelay'; entries: Disagreement }
  | { kind: 'unlikelyTime'; time: UnlikelyTime }
  | { kind: 'lowArrivalFuel'; shortfall: ArrivalShortfall }
  | { kind: 'listedEntry'; listed: ListedEntry }
  | { kind: 'reopened'; reopening: Reopening }
  | { kind: 'separateCopies'; count: number; countedId: string }
  | { kind: 'skippedEntry'; entry: SkippedEntry };

// Something about a flight that needs a look
export type ReportFlag = FlagSubject & { level: Alert | 'info' };

// Summary, the journey log and the command line all show this.
export type FlightReport = ReportFigures & { flags: ReportFlag[] };
