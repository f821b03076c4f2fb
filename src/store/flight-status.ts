import type { FlightHeader } from '@/core/aviation/plan/plan-schema';
import { currentRevision, type Flight } from '@/core/records/flight/flight-record';
import { flightState, type FlightState } from '@/core/records/flight/flight-state';
import type { SyncJob } from '@/store/outbox-store';
import type { PilotStores } from '@/store/pilot-stores';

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

export function flightStatusOf(stores: PilotStores, flight: Flight): FlightStatus {
  const { pilot, entries, briefings, outbox } = stores;
  const { header, revisionId } = currentRevision(flight, pilot.id);
  // A flight that the ground has received needs no entries read, so history costs the list little.
  const state = flight.receivedUtc
    ? 'closed'
    : flightState(entries.of(flight.id), {
        pilotId: pilot.id,
        revisionId,
        isBriefed: briefings.statusOf(flight.id).briefedRevisionId === revisionId,
      });
  return {
    flight,
    header,
    revisionId,
    state,
    isReassigned: !flight.crewIds.includes(pilot.id),
    upload: uploadStatus(outbox.jobs().filter(({ entityId }) => entityId === flight.id)),
  };
}
