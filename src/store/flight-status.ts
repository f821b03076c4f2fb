import type { FlightHeader } from '@/core/aviation/plan/plan-schema';
import type { Entry } from '@/core/records/entries/entry-schema';
import type { Flight } from '@/core/records/flight/flight-record';
import { flightState, type FlightState } from '@/core/records/flight/flight-state';
import { currentRevision } from '@/core/records/flight/revisions';
import { signOffBy } from '@/core/records/flight/sign-off';
import type { UpdateStatus } from '@/store/briefing-status';
import { joinEntries, unsentEntries } from '@/store/entries-store';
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
  state: FlightState;
  // Ops have taken the pilot off the flight.
  isReassigned: boolean;
  upload: UploadStatus;
};

function uploadStatus(jobs: SyncJob[]): UploadStatus {
  if (jobs.length === 0) return 'sent';
  return jobs.some(({ status }) => status === 'failed') ? 'failed' : 'pending';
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
  const entries = joinEntries(rowIn(synced, flight.id), unsentEntries(jobs, flight.id));
  return flightState(entries, {
    isBriefed: rowIn(updates, flight.id)?.briefedRevisionId === revisionId,
    isSigned: signOffBy(entries, pilotId, revisionId) !== null,
  });
}

export function statusFrom(inputs: StatusInputs, flight: Flight): FlightStatus {
  const { header, revisionId } = currentRevision(flight, inputs.pilotId);
  return {
    flight,
    header,
    revisionId,
    state: stateOf(flight, revisionId, inputs),
    isReassigned: !flight.crewIds.includes(inputs.pilotId),
    upload: uploadStatus(inputs.jobs.filter(({ entityId }) => entityId === flight.id)),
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
