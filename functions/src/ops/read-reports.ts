import { groupBy } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { OpsRequest } from '@/core/api/ops-requests';
import { currentRevision, type Flight } from '@/core/records/flight/flight-record';
import { flightReport, type FlightReport } from '@/core/records/report/flight-report';

import type { Backend } from '../backend/backend';
import { readEach, whereIn } from '../backend/queries';
import { packageReference, type PackageRecord } from '../briefing/package-record';
import { sharedUploadsIn } from '../entries/entry-store';
import { flightsIn, requireFlight } from '../flights/flight-store';
import { revisionReference } from '../flights/plan-store';

export type ReportedFlight = { flight: Flight; packages: PackageRecord[]; report: FlightReport };

function byFlight<Data>(documents: DocumentSnapshot<Data>[]): (flightId: string) => Data[] {
  // Prefixed, because a pilot chooses an imported flight's id and could choose "constructor".
  const groups = groupBy(documents, (document) => `:${document.get('flightId')}`);
  return (flightId) => (groups[`:${flightId}`] ?? []).flatMap((document) => document.data() ?? []);
}

export function isForCurrentPlan(flight: Flight, { pilotId, revisionId }: PackageRecord): boolean {
  return currentRevision(flight, pilotId).revisionId === revisionId;
}

export async function readFlights(db: Firestore, flightIds: string[]): Promise<ReportedFlight[]> {
  const stored = await readEach(
    db,
    flightIds.map((id) => flightsIn(db).doc(id)),
  );
  const flights = stored.map((document) => requireFlight(document.data(), document.id));
  const planReferences = flights.flatMap(({ id, revisions }) =>
    revisions.map(({ revisionId }) => revisionReference(db, id, revisionId)),
  );
  const packageReferences = flights.flatMap(({ id, crewIds }) =>
    crewIds.map((pilotId) => packageReference(db, id, pilotId)),
  );
  const [revisionsOf, packagesOf, uploadsOf] = await Promise.all([
    readEach(db, planReferences).then(byFlight),
    readEach(db, packageReferences).then(byFlight),
    whereIn(sharedUploadsIn(db), 'flightId', flightIds).then(byFlight),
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
    });
    const skippedEntries = [...report.skippedEntries, ...(flight.skippedAtClose ?? [])];
    return { flight, packages, report: { ...report, skippedEntries } };
  });
}

export async function readReports(
  { db }: Backend,
  { flightIds }: OpsRequest<'readReports'>,
): Promise<FlightReport[]> {
  return (await readFlights(db, flightIds)).map(({ report }) => report);
}
