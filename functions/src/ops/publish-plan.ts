import { isEqual } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { FlightReceipt, PlanReceipt } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { Airfield } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { readPlan } from '@/core/readers/plan/read-plan';
import { newFlight, opsFlightId, type Flight } from '@/core/records/flight/flight-record';
import { currentRevision, needsRereading, revisionsFor, withRevision } from '@/core/records/flight/revisions';

import type { Backend } from '../backend/backend';
import { faaCodeOf, placeReference } from '../briefing/place-store';
import { flightsIn, refuseIfClosed, requireFlight, saveFlight } from '../flights/flight-store';
import {
  readPlanXml,
  readRevisions,
  revisionKeysOf,
  saveRevision,
  type StoredRevision,
} from '../flights/plan-store';
import { pilotIdsOf, receiptFor, withCrew } from './crew';
import { nextRevision, outcomeOf } from './next-revision';

function flightWith(revision: StoredRevision, flight: Flight | undefined, now: Instant): Flight {
  const summary = {
    revisionId: revision.revisionId,
    issuedUtc: now,
    onlyForId: null,
    header: revision.header,
  };
  if (flight) {
    // Revisions are ordered by this time, and two servers' clocks can differ a little.
    const lastUtc = currentRevision(flight, null).issuedUtc;
    return withRevision(flight, { ...summary, issuedUtc: lastUtc > now ? lastUtc : now });
  }
  return newFlight(revision.flightId, null, summary);
}

// A complete set for PHOG must also withdraw what is filed under OGG.
function rememberFaaCodes(db: Firestore, transaction: Transaction, airfields: Airfield[]): void {
  for (const airfield of airfields) {
    const faaCode = faaCodeOf(airfield);
    if (faaCode) transaction.set(placeReference(db, airfield.icao), { faaCode }, { merge: true });
  }
}

async function importedCopiesOf({ db, auth }: Backend, flight: Flight): Promise<FlightReceipt[]> {
  const { docs } = await flightsIn(db)
    .where('flightNumber', '==', flight.flightNumber)
    .where('date', '==', flight.date)
    .get();
  const copies = docs
    .map((stored) => stored.data())
    .filter((other) => other.id !== flight.id && opsFlightId(other) === flight.id && !other.isCancelled);
  return Promise.all(copies.map((copy) => receiptFor(auth, copy)));
}

export async function publishPlan(
  backend: Backend,
  { xml, crew, ...named }: OpsRequest<'publishPlan'>,
): Promise<PlanReceipt> {
  const { db, auth } = backend;
  const document = readPlan(xml);
  const pilotIds = await pilotIdsOf(auth, crew);

  const { flight, outcome } = await db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(flightsIn(db).doc(opsFlightId(document.header)))).data();
    // A revision's XML never changes, so it needs no lock.
    const earlier = existing
      ? await readRevisions(backend, revisionKeysOf(existing, revisionsFor(existing, null)))
      : [];
    if (earlier.some(needsRereading))
      throw new HttpsError('unavailable', 'An earlier plan could not be read.');
    const revision = nextRevision({ xml, document }, named, earlier.at(-1));
    const outcome = outcomeOf(revision, earlier);
    const keepsPlan = existing !== undefined && outcome !== 'revised';
    const flight = withCrew(keepsPlan ? existing : flightWith(revision, existing, backend.now()), pilotIds);
    if (isEqual(flight, existing)) return { flight, outcome };

    refuseIfClosed(flight);
    if (!keepsPlan) {
      await saveRevision(backend, transaction, revision, xml);
      rememberFaaCodes(db, transaction, revision.airfields);
    }
    return { flight: saveFlight(backend, transaction, flight), outcome };
  });
  return {
    ...(await receiptFor(auth, flight)),
    outcome,
    revisionId: currentRevision(flight, null).revisionId,
    importedCopies: await importedCopiesOf(backend, flight),
  };
}

// A revision never changes, so more airfields or FIRs make a new one from the same XML.
export async function addPlaces(
  backend: Backend,
  { flightId, ...named }: OpsRequest<'addPlaces'>,
): Promise<PlanReceipt> {
  const stored = (await flightsIn(backend.db).doc(flightId).get()).data();
  // A flight that a pilot imported has no plan of ops' to add to.
  const flight = requireFlight(stored?.ownerId === null ? stored : undefined, flightId);
  const xml = await readPlanXml(backend, { flightId, revisionId: currentRevision(flight, null).revisionId });
  return publishPlan(backend, { ...named, xml, crew: [] });
}
