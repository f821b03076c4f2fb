import { currentRevision } from '@/aviation/flight/revisions';
import { tripDataRequestSchema, type TripData, type TripDataRequest } from '@/aviation/protocol/crew-calls';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { gatherParts } from '../briefing/gather-parts';
import { recordPackage } from '../briefing/package-record';
import { answerPart, nullOnFailure } from '../briefing/part-answer';
import { crewEntriesOf } from '../entries/crew-entries';
import { assignedFlight } from '../flights/flight-store';
import { revisionReference } from '../flights/plan-store';

export async function tripDataFor(
  backend: Backend,
  pilotId: string,
  request: TripDataRequest,
): Promise<TripData> {
  const { db } = backend;
  const { flightId, known, knownEntries } = request;
  const now = backend.now();
  const flight = await assignedFlight(db, flightId, pilotId);
  const { revisionId } = currentRevision(flight, pilotId);
  const revision = (await revisionReference(db, flightId, revisionId).get()).data();
  if (!revision) throw new Error(`Plan ${revisionId} of ${flightId} is missing`);

  const [parts, crewEntries] = await Promise.all([
    gatherParts(db, revision, now),
    nullOnFailure(crewEntriesOf(db, flight, knownEntries)),
  ]);
  // The pilot needs the briefing more than the ground needs its record.
  await nullOnFailure(recordPackage(db, { flightId, pilotId, revisionId, gatheredUtc: now }, parts));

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
