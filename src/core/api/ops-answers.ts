import type { ArchiveAnswers } from '@/core/api/ops-archive-calls';
import type { DayAnswers, FlightProgress } from '@/core/api/ops-day-calls';
import type { FeedAnswers } from '@/core/api/ops-feed-calls';
import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { Role, User } from '@/core/aviation/user';
import type { Minima } from '@/core/aviation/weather/minima';
import type { FlightReport } from '@/core/records/report/report-types';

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
  // For a new revision, the pilots who had signed the one before it
  signedEarlier: string[];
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

export type UnreadableFlight = { flightId: string; failure: string };

export function isReadable<Read extends object>(read: Read): read is Exclude<Read, UnreadableFlight> {
  return !('failure' in read);
}

export type OpsAnswers = FeedAnswers &
  DayAnswers &
  ArchiveAnswers & {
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
