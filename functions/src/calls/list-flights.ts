import { uniq } from 'es-toolkit';

import { flightListRequestSchema, type FlightListPage } from '@/core/api/crew-calls';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { flightsIn, idAfterJoining } from '../flights/flight-store';

const FLIGHTS_PER_PAGE = 50;

// A function and not a direct read, since the rules show a flight only to its present crew.
export function listFlights(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId): Promise<FlightListPage> => {
    const { by, from, after } = readRequest(flightListRequestSchema, data);
    const readUtc = backend.now();
    const query = flightsIn(backend.db)
      .where('everCrewIds', 'array-contains', pilotId)
      .where(by, '>=', from ?? '')
      .orderBy(by, 'desc')
      .orderBy('id', 'desc')
      .limit(FLIGHTS_PER_PAGE)
      .select(by, 'joinedToId');

    const { docs } = await (after ? query.startAfter(after.time, after.id) : query).get();
    const last = docs[FLIGHTS_PER_PAGE - 1];
    return {
      flightIds: uniq(docs.map(idAfterJoining)),
      next: last ? { time: last.get(by), id: last.id } : null,
      readUtc,
    };
  });
}
