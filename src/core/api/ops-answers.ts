import type { FeedAnswers } from '@/core/api/ops-feed-calls';
import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { PartName } from '@/core/aviation/briefing/parts';
import type { MassUnit } from '@/core/aviation/mass';
import type { Instant } from '@/core/aviation/time';
import type { Role, User } from '@/core/aviation/user';
import type { Minima } from '@/core/aviation/weather/minima';
import type { TimeFieldName } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/report-types';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';

export type Account = Omit<User, 'role'> & { role: Role | null; isDisabled: boolean };

// `crew` holds e-mail addresses.
export type FlightReceipt = { flightId: string; crew: string[]; isCancelled: boolean };

// superseded: the flight already has a newer plan, which stays.
export type PlanOutcome = 'created' | 'revised' | 'unchanged' | 'superseded';
export type PlanReceipt = FlightReceipt & {
  outcome: PlanOutcome;
  revisionId: string;
  // Airfields and FIRs that were added to an unchanged plan
  addedPlaces: string[];
  // The same flight as pilots who are not on its crew imported it, unless cancelled
  importedCopies: FlightReceipt[];
  // Those of the pilots asked for who had been taken off the flight, and stay off
  leftOff: string[];
  // The ids of live flights that differ from this one only in their destination
  otherDestinations: string[];
};

export type RosteredPilot = { email: string; role: string | null };
export type CrewChange = { flightId: string } & Record<'added' | 'removed' | 'newRoles', RosteredPilot[]>;
export type RosterReceipt = {
  changes: CrewChange[];
  unchangedCount: number;
  warnings: string[];
  failures: string[];
};

export type PilotProgress = Pick<User, 'id' | 'email' | 'name'> & {
  // False once the account is disabled or is no longer crew
  canSignIn: boolean;
  // The last Update data, and what it could not give
  briefing: { gatheredUtc: Instant; isForCurrentPlan: boolean; failedParts: PartName[] } | null;
  unreadNotices: Pick<OpsNotice, 'id' | 'title'>[];
  signedUtc: Instant | null;
};

export type FlightProgress = Pick<FlightReport, 'flightId' | 'etdUtc' | 'state' | 'isCancelled'> &
  Pick<FlightReport, 'flightNumber' | 'date' | 'depIcao' | 'destIcao' | 'ofpNumber'> & {
    crew: PilotProgress[];
    times: Record<TimeFieldName, Instant | null>;
    lastWaypoint: ReportedWaypoint | null;
    massUnit: MassUnit;
    // Pilots who recorded on the flight after they were taken off it, and so may really have flown it
    uncountedPilots: string[];
  };

export type UnreadableFlight = { flightId: string; failure: string };

export function isReadable<Read extends object>(read: Read): read is Exclude<Read, UnreadableFlight> {
  return !('failure' in read);
}

export type OpsAnswers = FeedAnswers & {
  publishPlan: PlanReceipt;
  addPlaces: PlanReceipt;
  publishOpsNotice: OpsNotice;
  expireOpsNotice: OpsNotice;
  listOpsNotices: OpsNotice[];
  setMinima: Minima[];
  listMinima: Minima[];
  assign: FlightReceipt;
  unassign: FlightReceipt;
  setRoster: RosterReceipt;
  setCancelled: FlightReceipt;
  reopen: FlightReceipt;
  addUser: Account;
  changeUser: Account;
  listUsers: Account[];
  // Flight ids, by scheduled departure
  findFlights: string[];
  readStatuses: (FlightProgress | UnreadableFlight)[];
  readReports: (FlightReport | UnreadableFlight)[];
};
