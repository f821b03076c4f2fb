import { HttpsError } from 'firebase-functions/https';

import { importRequestSchema } from '@/core/api/crew-calls';
import { readPlan } from '@/core/readers/plan/read-plan';
import { isReservedForOps, type Flight } from '@/core/records/flight/flight-record';
import { newRevision, withImport } from '@/core/records/flight/revisions';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { isJobStored, readJobEntry, uploadsIn, type JobEntry } from '../entries/entry-store';
import { flightsIn, notAssigned, saveFlight } from '../flights/flight-store';
import { saveRevision } from '../flights/plan-store';

// A phone that was offline may not have known of the close. The flight's own plan then stays
// as it was, and the import is kept as that pilot's revision, since their entries refer to it.
function revisedByImport(flight: Flight, job: JobEntry<'import'>): Flight {
  const isAfterClose = flight.receivedUtc !== null && job.madeUtc > flight.receivedUtc;
  const revised = withImport(isAfterClose ? { ...flight, ownerId: null } : flight, flight.id, job);
  return { ...revised, ownerId: flight.ownerId };
}

function registerImport(backend: Backend, job: JobEntry<'import'>, xml: string): Promise<Flight> {
  const { db } = backend;
  const { id: revisionId, flightId } = job;
  const document = readPlan(xml);
  const checkedJob = { ...job, header: document.header };

  return db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(flightsIn(db).doc(flightId))).data();
    if (existing ? !existing.everCrewIds.includes(job.ownerId) : isReservedForOps(flightId))
      throw notAssigned();
    if (isReservedForOps(revisionId)) {
      throw new HttpsError('invalid-argument', "An import's id can't hold an underscore.");
    }
    const isStored = await isJobStored(db, transaction, job);
    if (existing?.revisions.some((summary) => summary.revisionId === revisionId)) return existing;

    await saveRevision(backend, transaction, newRevision({ xml, document }, flightId, revisionId), xml);
    if (!isStored) transaction.create(uploadsIn(db).doc(job.id), job);
    const flight = existing
      ? revisedByImport(existing, checkedJob)
      : { ...withImport(null, flightId, checkedJob), lastUpdatedUtc: backend.now() };
    return saveFlight(backend, transaction, flight);
  });
}

export function importPlan(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId) => {
    const { entry, xml } = readRequest(importRequestSchema, data);
    return { flight: await registerImport(backend, readJobEntry(entry, 'import', pilotId), xml) };
  });
}
