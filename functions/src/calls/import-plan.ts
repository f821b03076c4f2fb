import { gunzipSync } from 'node:zlib';

import { attempt } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';

import { importRequestSchema } from '@/core/api/crew-calls';
import { Refusal } from '@/core/aviation/refusal';
import { readPlan } from '@/core/readers/plan/read-plan';
import { canJoin } from '@/core/records/flight/flight-changes';
import { isReservedForOps, opsFlightId, type Flight } from '@/core/records/flight/flight-record';
import { factsOf, newRevision, withImport } from '@/core/records/flight/revisions';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { isJobStored, readJobEntry, uploadsIn, type JobEntry } from '../entries/entry-store';
import { notAssigned, readFlight, requireSeenBy, saveFlight } from '../flights/flight-store';
import { saveWithCrew } from '../flights/join-imports';
import { saveRevision, withPlanFacts } from '../flights/plan-store';

// Keeps room in the flight's document for ops' own revisions.
const MAX_IMPORTS_PER_PILOT = 20;

function checkImport(existing: Flight | undefined, { id, flightId, ownerId }: JobEntry<'import'>): void {
  if (existing ? !existing.everCrewIds.includes(ownerId) : isReservedForOps(flightId)) throw notAssigned();
  if (isReservedForOps(id))
    throw new HttpsError('invalid-argument', "An import's id can't hold an underscore.");
  const earlier = existing?.revisions.filter(
    ({ revisionId, onlyForId }) => revisionId !== id && (onlyForId ?? existing.ownerId) === ownerId,
  );
  if (earlier && earlier.length >= MAX_IMPORTS_PER_PILOT) {
    throw new Refusal(`A flight takes at most ${MAX_IMPORTS_PER_PILOT} plans from one pilot.`);
  }
}

function unpackXml(packedXml: string): string {
  // Room for a plan at the reader's own limit, in any script
  const [, bytes] = attempt(() =>
    gunzipSync(Buffer.from(packedXml, 'base64'), { maxOutputLength: 16 * 1024 * 1024 }),
  );
  if (!bytes) throw new Refusal('The plan is damaged or too large.');
  return bytes.toString();
}

function registerImport(backend: Backend, job: JobEntry<'import'>, xml: string): Promise<Flight> {
  const { db } = backend;
  const revision = newRevision({ xml, document: readPlan(xml) }, job.flightId, job.id);
  const checkedJob = { ...job, header: revision.header, facts: factsOf(revision) ?? undefined };

  return db.runTransaction(async (transaction) => {
    const existing = await readFlight(db, job.flightId, transaction);
    checkImport(existing, job);
    const isStored = await isJobStored(db, transaction, job);
    if (existing?.revisions.some(({ revisionId }) => revisionId === job.id)) return existing;

    const imported = existing
      ? withImport(await withPlanFacts(backend, existing), existing.id, checkedJob)
      : { ...withImport(null, job.flightId, checkedJob), lastUpdatedUtc: backend.now() };
    const published = await readFlight(db, opsFlightId(imported), transaction);
    const joined =
      published && canJoin(published, imported)
        ? await saveWithCrew(backend, transaction, published, [imported])
        : null;
    const flight = joined?.joinedIds.includes(imported.id)
      ? joined
      : saveFlight(backend, transaction, imported);

    await saveRevision(backend, transaction, { ...revision, flightId: flight.id }, xml);
    if (!isStored) transaction.create(uploadsIn(db).doc(job.id), job);
    return flight;
  });
}

export function importPlan(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId) => {
    const { entry, packedXml } = readRequest(importRequestSchema, data);
    const flight = await registerImport(
      backend,
      readJobEntry(entry, 'import', pilotId),
      unpackXml(packedXml),
    );
    return { flight: requireSeenBy(flight, pilotId) };
  });
}
