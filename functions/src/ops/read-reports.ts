import { groupBy } from 'es-toolkit';

import type { OpsRequest } from '@/core/api/ops-requests';
import type { Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { flightReport } from '@/core/records/report/flight-report';
import type { FlightReport } from '@/core/records/report/report-types';

import type { Backend } from '../backend/backend';
import { dataOf, readEach, whereIn } from '../backend/queries';
import { packageReference, type PackageRecord } from '../briefing/package-record';
import { sharedUploadsIn } from '../entries/entry-store';
import { flightsIn, requireFlight } from '../flights/flight-store';
import { readRevisions, revisionKeysOf } from '../flights/plan-store';

export type ReportedFlight = { flight: Flight; packages: PackageRecord[]; report: FlightReport };

function byFlight<Data extends { flightId?: unknown }>(documents: Data[]): (flightId: string) => Data[] {
  // Prefixed, because a pilot chooses an imported flight's id and could choose "constructor".
  const groups = groupBy(documents, ({ flightId }) => `:${flightId}`);
  return (flightId) => groups[`:${flightId}`] ?? [];
}

export function isForCurrentPlan(flight: Flight, { pilotId, revisionId }: PackageRecord): boolean {
  return currentRevision(flight, pilotId).revisionId === revisionId;
}

export async function readFlights(backend: Backend, flightIds: string[]): Promise<ReportedFlight[]> {
  const { db } = backend;
  const stored = await readEach(
    db,
    flightIds.map((id) => flightsIn(db).doc(id)),
  );
  const flights = stored.map((document) => requireFlight(document.data(), document.id));
  const revisionKeys = flights.flatMap((flight) => revisionKeysOf(flight));
  const packageReferences = flights.flatMap(({ id, crewIds }) =>
    crewIds.map((pilotId) => packageReference(db, id, pilotId)),
  );
  const [revisionsOf, packagesOf, uploadsOf] = await Promise.all([
    readRevisions(backend, revisionKeys).then(byFlight),
    readEach(db, packageReferences).then(dataOf).then(byFlight),
    whereIn(sharedUploadsIn(db), 'flightId', flightIds).then(dataOf).then(byFlight),
  ]);

  return flights.map((flight) => {
    const packages = packagesOf(flight.id);
    const isBriefed = packages.some(
      (gathered) => isForCurrentPlan(flight, gathered) && !Object.values(gathered.parts).includes(null),
    );
    const report = flightReport({
      flight,
      revisions: revisionsOf(flight.id),
      entries: uploadsOf(flight.id),
      isBriefed,
      refusedEntries: flight.skippedAtClose,
    });
    return { flight, packages, report };
  });
}

export async function readReports(
  backend: Backend,
  { flightIds }: OpsRequest<'readReports'>,
): Promise<FlightReport[]> {
  return (await readFlights(backend, flightIds)).map(({ report }) => report);
}
