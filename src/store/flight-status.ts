import type { FlightHeader } from '@/core/aviation/plan/plan-schema';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import type { Entry } from '@/core/records/entries/entry-schema';
import { countEntries } from '@/core/records/flight/counting';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';
import { flightState, type FlightState } from '@/core/records/flight/flight-state';
import { currentRevision } from '@/core/records/flight/revisions';
import { signOffBy } from '@/core/records/flight/sign-off';
import type { UpdateStatus } from '@/store/briefing-status';
import { entriesIn, jobsFor } from '@/store/entries-store';
import type { SyncJob } from '@/store/outbox-store';
import type { PilotStores } from '@/store/pilot-stores';
import { rowIn, type Rows } from '@/store/saved-stores';

export type UploadStatus = SyncJob['status'] | 'sent';

// Where a flight stands for the pilot who is signed in.
export type FlightStatus = {
  flight: Flight;
  // Show this and not the flight's own fields, because the pilot may be flying a revision of their own.
  header: FlightHeader;
  revisionId: string;
  registration: string | null;
  state: FlightState;
  // Ops have taken the pilot off the flight.
  isReassigned: boolean;
  // Closed or reassigned: only notes can be changed.
  isReadOnly: boolean;
  upload: UploadStatus;
};

function uploadStatus(jobs: SyncJob[]): UploadStatus {
  if (jobs.some(({ status }) => status === 'failed')) return 'failed';
  // A note is no part of the record that the ground is waiting for.
  return jobs.some(({ entry }) => isSharedKind(entry.kind)) ? 'pending' : 'sent';
}

// The state of each store that a flight's status depends on
export type StatusInputs = {
  pilotId: string;
  entries: Rows<Entry[]>;
  updates: Rows<UpdateStatus>;
  jobs: SyncJob[];
};

function stateOf(
  flight: Flight,
  revisionId: string,
  { pilotId, entries: synced, updates, jobs }: StatusInputs,
): FlightState {
  // A flight that the ground has received needs no entries read, so history costs the list little.
  if (flight.receivedUtc) return 'closed';
  const entries = countEntries(flight, entriesIn(synced, jobs, flightIdsOf(flight))).counted;
  return flightState(entries, {
    isBriefed: rowIn(updates, flight.id)?.briefedRevisionId === revisionId,
    isSigned: signOffBy(entries, pilotId, revisionId) !== null,
  });
}

export function statusFrom(inputs: StatusInputs, flight: Flight): FlightStatus {
  const { header, revisionId, facts } = currentRevision(flight, inputs.pilotId);
  const state = stateOf(flight, revisionId, inputs);
  const isReassigned = !flight.crewIds.includes(inputs.pilotId);
  return {
    flight,
    header,
    revisionId,
    registration: facts?.registration ?? null,
    state,
    isReassigned,
    isReadOnly: isReassigned || state === 'closed',
    upload: uploadStatus(jobsFor(inputs.jobs, flightIdsOf(flight))),
  };
}

export function flightStatusOf(
  { pilot, entries, briefings, outbox }: PilotStores,
  flight: Flight,
): FlightStatus {
  const updates = briefings.updates.state.getState();
  return statusFrom(
    { pilotId: pilot.id, entries: entries.state.getState(), updates, jobs: outbox.jobs() },
    flight,
  );
}
