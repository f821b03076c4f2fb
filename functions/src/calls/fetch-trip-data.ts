import { union } from 'es-toolkit';

import { tripDataRequestSchema, type TripData, type TripDataRequest } from '@/core/api/crew-calls';
import { PART_NAMES } from '@/core/aviation/briefing/parts';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';

import { callableFor, readRequest, type Callable } from '../backend/access';
import { nullOnFailure, type Backend } from '../backend/backend';
import { gatherParts } from '../briefing/gather-parts';
import { recordPackage } from '../briefing/package-record';
import { answerPart } from '../briefing/part-answer';
import { crewEntriesOf } from '../entries/entry-pages';
import { assignedFlight } from '../flights/flight-store';
import { readCurrentRevision } from '../flights/plan-store';

// A pilot who imported their own plan still gets the FIRs that ops or the flight folder added.
async function planToBrief(backend: Backend, flight: Flight, pilotId: string): Promise<PlanRevision> {
  const flown = await readCurrentRevision(backend, flight, pilotId);
  if (flown.revisionId === currentRevision(flight, null).revisionId) return flown;
  const { added } = await readCurrentRevision(backend, flight, null);
  return { ...flown, firs: union(flown.firs, added?.firs ?? []) };
}

export async function tripDataFor(
  backend: Backend,
  pilotId: string,
  request: TripDataRequest,
): Promise<TripData> {
  const { db } = backend;
  const { flightId, known, knownEntries } = request;
  const now = backend.now();
  const flight = await assignedFlight(db, flightId, pilotId);
  const revision = await planToBrief(backend, flight, pilotId);
  const { revisionId } = revision;

  const [parts, crewEntries] = await Promise.all([
    gatherParts(backend, revision, now),
    nullOnFailure(crewEntriesOf(db, flight, pilotId, knownEntries)),
  ]);
  // The pilot needs the briefing more than the ground needs its record.
  await nullOnFailure(
    recordPackage(db, { flightId: flight.id, pilotId, revisionId, gatheredUtc: now }, parts),
  );

  const answers = await Promise.all(
    PART_NAMES.map(async (name) => [
      name,
      await answerPart<unknown>(backend, { flightId: flight.id, known }, name, parts[name]),
    ]),
  );
  return { ...Object.fromEntries(answers), flightUpdatedUtc: flight.lastUpdatedUtc, crewEntries };
}

export function fetchTripData(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, (data, pilotId) =>
    tripDataFor(backend, pilotId, readRequest(tripDataRequestSchema, data)),
  );
}
