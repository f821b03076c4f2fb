import { HttpsError } from 'firebase-functions/https';

import { planRequestSchema } from '@/core/api/crew-calls';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { assignedFlight } from '../flights/flight-store';
import { readRevisions } from '../flights/plan-store';

// A function and not a direct read, so that a plan from an older reader is first read again.
export function fetchPlan(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId) => {
    const key = readRequest(planRequestSchema, data);
    await assignedFlight(backend.db, key.flightId, pilotId);
    const [revision] = await readRevisions(backend, [key]);
    if (revision?.flightId !== key.flightId)
      throw new HttpsError('not-found', 'This flight has no such plan.');
    return revision;
  });
}
