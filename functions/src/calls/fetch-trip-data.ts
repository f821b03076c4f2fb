import { union } from 'es-toolkit';

import { tripDataRequestSchema, type TripData, type TripDataRequest } from '@/core/api/crew-calls';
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
    gatherParts(db, revision, now),
    nullOnFailure(crewEntriesOf(db, flight, pilotId, knownEntries)),
  ]);
  // The pilot needs the briefing more than the ground needs its record.
  await nullOnFailure(
    recordPackage(db, { flightId: flight.id, pilotId, revisionId, gatheredUtc: now }, parts),
  );

  return {
    flightUpdatedUtc: flight.lastUpdatedUtc,
    weather: answerPart(parts.weather, known.weather),
    notices: answerPart(parts.notices, known.notices),
    area: answerPart(parts.area, known.area),
    sigmets: answerPart(parts.sigmets, known.sigmets),
    charts: answerPart(parts.charts, known.charts),
    opsNotices: answerPart(parts.opsNotices, known.opsNotices),
    minima: answerPart(parts.minima, known.minima),
    crewEntries,
  };
}

export function fetchTripData(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, (data, pilotId) =>
    tripDataFor(backend, pilotId, readRequest(tripDataRequestSchema, data)),
  );
}
