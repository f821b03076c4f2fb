import { uniqBy, zip } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { tripUploadRequestSchema } from '@/core/api/crew-calls';
import { idSchema } from '@/core/aviation/codes';
import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import { withCloses } from '@/core/records/flight/flight-changes';
import type { Flight } from '@/core/records/flight/flight-record';
import type { SkippedEntry } from '@/core/records/report/uploaded-entries';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { readEach } from '../backend/queries';
import { holdsOtherEntry, isJobStored, readJobEntry, uploadsIn, type JobEntry } from '../entries/entry-store';
import { notAssigned, readFlight, requireSeenBy, saveFlight } from '../flights/flight-store';

// Keeps the flight's document small whatever a close carries.
const MAX_SKIPPED_LISTED = 100;

const labelSchema = z.object({ id: idSchema });

type Receipt = { flight: Flight; skipped: SkippedEntry[] };

function skip(job: JobEntry<'close'>, data: unknown, reason: string): SkippedEntry {
  return { id: labelSchema.safeParse(data).data?.id ?? null, pilotId: job.ownerId, reason };
}

function sortCarried(
  job: JobEntry<'close'>,
  carried: unknown[],
): { entries: Entry[]; invalid: SkippedEntry[] } {
  const entries: Entry[] = [];
  const invalid: SkippedEntry[] = [];
  for (const data of carried) {
    const entry = entrySchema.safeParse(data).data;
    if (entry?.ownerId !== job.ownerId || entry.flightId !== job.flightId) {
      invalid.push(
        skip(job, data, 'Sent with the close, but not a valid entry by this pilot for this flight'),
      );
    } else if (entry.id !== job.id) {
      entries.push(entry);
    }
  }
  return { entries: uniqBy(entries, ({ id }) => id), invalid };
}

function storeClose(backend: Backend, job: JobEntry<'close'>, carried: unknown[]): Promise<Receipt> {
  const { db } = backend;
  const { entries, invalid } = sortCarried(job, carried);
  const references = entries.map(({ id }) => uploadsIn(db).doc(id));

  return db.runTransaction(async (transaction) => {
    const flight = await readFlight(db, job.flightId, transaction);
    if (!flight) throw new HttpsError('unavailable', "The ground has not received this flight's plan yet.");
    if (!flight.everCrewIds.includes(job.ownerId)) throw notAssigned();
    const [isStored, uploads] = await Promise.all([
      isJobStored(db, transaction, job),
      readEach(transaction, references),
    ]);

    const skipped = [...invalid];
    for (const [upload, entry] of zip(uploads, entries)) {
      if (holdsOtherEntry(upload, entry)) skipped.push(skip(job, entry, 'Another entry has the same id'));
      if (!upload.exists) transaction.create(upload.ref, entry);
    }
    if (!isStored) transaction.create(uploadsIn(db).doc(job.id), job);

    let saved: Flight = flight.receivedUtc ? flight : withCloses(flight, [job], backend.now());
    if (!isStored || saved.receivedUtc !== flight.receivedUtc) {
      const skippedAtClose = [...(flight.skippedAtClose ?? []), ...skipped].slice(0, MAX_SKIPPED_LISTED);
      saved = saveFlight(backend, transaction, { ...saved, skippedAtClose });
    }
    return { flight: requireSeenBy(saved, job.ownerId), skipped };
  });
}

export function ingestTripUpload(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, (data, pilotId) => {
    const { job, entries } = readRequest(tripUploadRequestSchema, data);
    return storeClose(backend, readJobEntry(job, 'close', pilotId), entries);
  });
}
