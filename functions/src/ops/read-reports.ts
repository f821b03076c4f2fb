import { groupBy, pickBy, uniq } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { isReadable, type OpsAnswers, type UnreadableFlight } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { Refusal } from '@/core/aviation/refusal';
import { readableEntries } from '@/core/records/entries/entry-schema';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { flightReport } from '@/core/records/report/flight-report';
import type { FlightReport } from '@/core/records/report/report-types';

import { accountsById } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { dataOf, readEach, streamWhereIn } from '../backend/queries';
import { packageReference, type PackageRecord } from '../briefing/package-record';
import { uploadsIn, withoutSignedItems } from '../entries/entry-store';
import { flightsIn, requireFlight } from '../flights/flight-store';
import { readRevisions, revisionKeysOf } from '../flights/plan-store';

export type ReportedFlight = {
  flight: Flight;
  revisions: PlanRevision[];
  uploads: DocumentData[];
  packages: PackageRecord[];
  report: FlightReport;
};

export function byFlight<Data extends { flightId?: unknown }>(
  documents: Data[],
): (flightId: string) => Data[] {
  // Prefixed, because a pilot chooses an imported flight's id and could choose "constructor".
  const groups = groupBy(documents, ({ flightId }) => `:${flightId}`);
  return (flightId) => groups[`:${flightId}`] ?? [];
}

export function isForCurrentPlan(flight: Flight, { pilotId, revisionId }: PackageRecord): boolean {
  return currentRevision(flight, pilotId).revisionId === revisionId;
}

export function unreadable(flightId: string, error: unknown): UnreadableFlight {
  logError(error);
  return {
    flightId,
    failure: error instanceof Refusal ? error.message : 'Its record is damaged or past a limit.',
  };
}

// One bad flight fails alone.
function orUnreadable<Result>(flightId: string, read: () => Result): Result | UnreadableFlight {
  try {
    return read();
  } catch (error) {
    return unreadable(flightId, error);
  }
}

// All that a report needs of an upload. An invalid one is kept to be listed, without its long texts.
export function slimUpload(upload: DocumentData): DocumentData {
  const [entry] = readableEntries([upload]);
  return entry ? withoutSignedItems(entry) : pickBy(upload, (value) => JSON.stringify(value).length < 2000);
}

export async function readFlights(
  backend: Backend,
  flightIds: string[],
): Promise<(ReportedFlight | UnreadableFlight)[]> {
  const { db, auth } = backend;
  const stored = await readEach(
    db,
    flightIds.map((id) => flightsIn(db).doc(id)),
  );
  const found = stored.map((document) =>
    orUnreadable(document.id, () => requireFlight(document.data(), document.id)),
  );
  const flights = found.filter(isReadable);
  const packageReferences = flights.flatMap(({ id, crewIds }) =>
    crewIds.map((pilotId) => packageReference(db, id, pilotId)),
  );
  // Notes are private, and drawings are large, so they are not even read.
  const sharedUploads = uploadsIn(db).where('kind', '!=', 'note');

  const [revisionsOf, packagesOf, uploadsOf, accounts] = await Promise.all([
    readRevisions(
      backend,
      flights.flatMap((flight) => revisionKeysOf(flight)),
    ).then(byFlight),
    readEach(db, packageReferences).then(dataOf).then(byFlight),
    streamWhereIn(sharedUploads, 'flightId', flights.flatMap(flightIdsOf), slimUpload).then(byFlight),
    accountsById(auth, uniq(flights.flatMap(({ everCrewIds }) => everCrewIds))),
  ]);

  function reportOn(flight: (typeof flights)[number]): ReportedFlight {
    const packages = packagesOf(flight.id);
    const isBriefed = packages.some(
      (gathered) => isForCurrentPlan(flight, gathered) && !Object.values(gathered.parts).includes(null),
    );
    // The server vouches for the account that sent an entry, not for the name that its phone gave.
    const entries = flightIdsOf(flight)
      .flatMap(uploadsOf)
      .map((upload) => ({ ...upload, ownerName: accounts.get(upload.ownerId)?.name ?? upload.ownerName }));
    const report = flightReport({
      flight,
      revisions: revisionsOf(flight.id),
      entries,
      isBriefed,
      refusedEntries: flight.skippedAtClose,
    });
    return { flight, revisions: revisionsOf(flight.id), uploads: entries, packages, report };
  }

  return found.map((flight) =>
    isReadable(flight) ? orUnreadable(flight.id, () => reportOn(flight)) : flight,
  );
}

export async function readReports(
  backend: Backend,
  { flightIds }: OpsRequest<'readReports'>,
): Promise<OpsAnswers['readReports']> {
  return (await readFlights(backend, flightIds)).map((read) => (isReadable(read) ? read.report : read));
}
