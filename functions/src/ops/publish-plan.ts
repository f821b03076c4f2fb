import { difference, isEqual, uniq, zip } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { PlanReceipt } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { Airfield } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import { readableEntries } from '@/core/records/entries/entry-schema';
import { countEntries } from '@/core/records/flight/counting';
import { withCrew } from '@/core/records/flight/flight-changes';
import { flightIdsOf, newFlight, opsFlightId, type Flight } from '@/core/records/flight/flight-record';
import {
  currentRevision,
  factsOf,
  needsRereading,
  revisionsFor,
  withRevision,
} from '@/core/records/flight/revisions';
import { crewSignOffs } from '@/core/records/flight/sign-off';

import type { Backend } from '../backend/backend';
import { dataOf, whereIn } from '../backend/queries';
import { faaCodeOf, placeReference } from '../briefing/place-store';
import { uploadsIn } from '../entries/entry-store';
import { flightsIn, readFlight, refuseIfClosed, requireFlight } from '../flights/flight-store';
import { importsAmong, namesakesOf } from '../flights/join-imports';
import {
  readPlanXml,
  readRevisions,
  revisionKeysOf,
  saveRevision,
  withFactsOf,
  withPlanFacts,
  type AddedPlaces,
  type StoredRevision,
} from '../flights/plan-store';
import { pilotIdsOf, receiptFor, saveChange } from './crew';
import { nextRevision, outcomeOf, placeCodesOf } from './next-revision';

function flightWith(revision: StoredRevision, flight: Flight | undefined, now: Instant): Flight {
  const summary = {
    revisionId: revision.revisionId,
    issuedUtc: now,
    onlyForId: null,
    header: revision.header,
    facts: factsOf(revision),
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

type Publishing = Pick<PlanReceipt, 'outcome' | 'addedPlaces'> & { flight: Flight; revision: StoredRevision };

// What the plan makes of the flight. It saves nothing.
async function applyPlan(
  backend: Backend,
  existing: Flight | undefined,
  file: PlanFile,
  named: AddedPlaces,
): Promise<Publishing> {
  const earlier = existing
    ? await readRevisions(backend, revisionKeysOf(existing, revisionsFor(existing, null)))
    : [];
  if (earlier.some(needsRereading)) throw new HttpsError('unavailable', 'An earlier plan could not be read.');
  const current = earlier.at(-1);
  const revision = nextRevision(file, named, current);
  const outcome = outcomeOf(revision, earlier);

  if (!existing || !current || outcome === 'revised') {
    const flight = flightWith(revision, existing && (await withPlanFacts(backend, existing)), backend.now());
    return { flight, revision, outcome, addedPlaces: [] };
  }
  const addedPlaces =
    outcome === 'unchanged' ? difference(placeCodesOf(revision), placeCodesOf(current)) : [];
  const revisions = addedPlaces.length > 0 ? withFactsOf(existing.revisions, revision) : existing.revisions;
  return { flight: { ...existing, revisions }, revision, outcome, addedPlaces };
}

async function signersOfLastPlan(db: Firestore, flight: Flight): Promise<string[]> {
  const uploads = await whereIn(
    uploadsIn(db).where('kind', '==', 'signOff'),
    'flightId',
    flightIdsOf(flight),
  );
  const { counted } = countEntries(flight, readableEntries(dataOf(uploads)));
  const signOffs = crewSignOffs(counted, revisionsFor(flight, null).at(-2)?.revisionId ?? '');
  return uniq(
    signOffs.filter(({ ownerId }) => flight.crewIds.includes(ownerId)).map(({ ownerName }) => ownerName),
  );
}

export async function publishPlan(
  backend: Backend,
  { xml, crew, ...named }: OpsRequest<'publishPlan'>,
): Promise<PlanReceipt> {
  const { db, auth } = backend;
  const document = readPlan(xml);
  const pilotIds = await pilotIdsOf(auth, crew);

  const { flight, outcome, addedPlaces } = await db.runTransaction(async (transaction) => {
    const existing = await readFlight(db, opsFlightId(document.header), transaction);
    const applied = await applyPlan(backend, existing, { xml, document }, named);
    const changesPlan = !isEqual(applied.flight, existing);
    if (changesPlan && existing) refuseIfClosed(existing);

    // A scheduled job that publishes with the same crew each time must not undo a crew change.
    const newIds = difference(pilotIds, applied.flight.everCrewIds);
    const saved = await saveChange(backend, transaction, existing, withCrew(applied.flight, newIds));
    if (changesPlan) {
      await saveRevision(backend, transaction, applied.revision, xml);
      rememberFaaCodes(db, transaction, applied.revision.airfields);
    }
    return { ...applied, flight: saved };
  });

  const namesakes = await namesakesOf(db, flight);
  const copies = importsAmong(namesakes, flight);
  const elsewhere = namesakes.filter(
    ({ depIcao, destIcao, receivedUtc }) =>
      depIcao === flight.depIcao && destIcao !== flight.destIcao && !receivedUtc,
  );
  return {
    ...(await receiptFor(auth, flight)),
    outcome,
    addedPlaces,
    revisionId: currentRevision(flight, null).revisionId,
    importedCopies: await Promise.all(copies.map((copy) => receiptFor(auth, copy))),
    signedEarlier: outcome === 'revised' ? await signersOfLastPlan(db, flight) : [],
    leftOff: zip(crew, pilotIds).flatMap(([email, id]) => (flight.crewIds.includes(id) ? [] : email)),
    otherDestinations: flight.isCancelled ? [] : elsewhere.map(({ id }) => id),
  };
}

// More airfields or FIRs are no new revision, so sign-offs stand.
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
