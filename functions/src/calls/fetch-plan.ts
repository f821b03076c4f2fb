import { HttpsError } from 'firebase-functions/https';

import { planRequestSchema } from '@/core/api/crew-calls';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { readFlight, requireSeenBy } from '../flights/flight-store';
import { readRevisions, revisionKeysOf } from '../flights/plan-store';

// A function and not a direct read, so that a plan from an older reader is first read again.
export function fetchPlan(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId) => {
    const { flightId, revisionId } = readRequest(planRequestSchema, data);
    const flight = requireSeenBy(await readFlight(backend.db, flightId), pilotId);
    const summaries = flight.revisions.filter((summary) => summary.revisionId === revisionId);
    const [revision] = await readRevisions(backend, revisionKeysOf(flight, summaries));
    if (!revision) throw new HttpsError('not-found', 'This flight has no such plan.');
    return revision;
  });
}
