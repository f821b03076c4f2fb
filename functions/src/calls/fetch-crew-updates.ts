import type { Firestore } from 'firebase-admin/firestore';

import {
  crewUpdatesRequestSchema,
  type CrewUpdates,
  type CrewUpdatesRequest,
  type FlightUpdate,
} from '@/core/api/crew-calls';

import { callableFor, readRequest, type Callable } from '../backend/access';
import { nullOnFailure, type Backend } from '../backend/backend';
import { answerPart, companyParts } from '../briefing/part-answer';
import { crewEntriesOf, ownEntriesOf } from '../entries/entry-pages';
import { readFlight, requireSeenBy } from '../flights/flight-store';

async function updateOf(
  db: Firestore,
  pilotId: string,
  { flightId, knownUpdatedUtc, knownEntries }: CrewUpdatesRequest['flights'][number],
): Promise<FlightUpdate> {
  const flight = requireSeenBy(await readFlight(db, flightId), pilotId);
  const isKnown = flight.id === flightId && flight.lastUpdatedUtc === knownUpdatedUtc;
  return {
    flight: isKnown ? null : flight,
    crewEntries: await crewEntriesOf(db, flight, pilotId, knownEntries),
  };
}

export function fetchCrewUpdates(backend: Backend): Callable {
  const { db } = backend;
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId): Promise<CrewUpdates> => {
    const { known, flights: asked, own } = readRequest(crewUpdatesRequestSchema, data);
    const [company, flights, ownEntries] = await Promise.all([
      companyParts(db, backend.now()),
      Promise.all(asked.map((flight) => nullOnFailure(updateOf(db, pilotId, flight)))),
      own && ownEntriesOf(db, pilotId, own.knownEntries),
    ]);
    return {
      opsNotices: await answerPart(backend, { known }, 'opsNotices', company.opsNotices),
      minima: await answerPart(backend, { known }, 'minima', company.minima),
      flights,
      ownEntries,
    };
  });
}
