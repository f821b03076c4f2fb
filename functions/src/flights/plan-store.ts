import { compact, union } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { planDocumentId } from '@/core/api/crew-calls';
import { planDocumentSchema, planRevisionSchema, type PlanRevision } from '@/core/aviation/plan/plan-schema';
import { withFurtherAirfields } from '@/core/readers/plan/airfields';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { Flight, RevisionSummary } from '@/core/records/flight/flight-record';
import { migrate } from '@/core/records/flight/migrations';
import { currentRevision, factsOf, needsRereading, newRevision } from '@/core/records/flight/revisions';

import { nullOnFailure, type Backend } from '../backend/backend';
import { collectionOf, readEach } from '../backend/queries';

// The places that ops or a flight folder added to those in the plan itself
const addedPlacesSchema = planDocumentSchema.pick({ airfields: true, firs: true });
export type AddedPlaces = z.infer<typeof addedPlacesSchema>;

const documentSchema = z.preprocess(
  (stored) => migrate('plan', stored),
  planRevisionSchema.extend({ added: addedPlacesSchema.optional() }),
);
export type StoredRevision = z.infer<typeof documentSchema>;

type RevisionKey = Pick<PlanRevision, 'flightId' | 'revisionId'>;

function revisionReference(
  db: Firestore,
  { flightId, revisionId }: RevisionKey,
): DocumentReference<StoredRevision> {
  return collectionOf(db, 'plans', documentSchema).doc(planDocumentId(flightId, revisionId));
}

function xmlPath({ flightId, revisionId }: RevisionKey): string {
  return `plans/${flightId}/${revisionId}.xml`;
}

export async function readPlanXml({ files }: Backend, key: RevisionKey): Promise<string> {
  return (await files.read(xmlPath(key))).toString();
}

// It keeps its id, and so its sign-offs.
async function reread(backend: Backend, stored: StoredRevision): Promise<StoredRevision> {
  const xml = await readPlanXml(backend, stored);
  const document = readPlan(xml);
  const revision = {
    ...stored,
    ...newRevision({ xml, document }, stored.flightId, stored.revisionId),
    airfields: withFurtherAirfields(document.airfields, stored.added?.airfields ?? []),
    firs: union(stored.firs, document.firs),
  };
  await revisionReference(backend.db, stored).set(revision);
  return revision;
}

// As today's reader gives them. One that can't be read again still opens as it was stored.
export async function readRevisions(backend: Backend, keys: RevisionKey[]): Promise<StoredRevision[]> {
  const documents = await readEach(
    backend.db,
    keys.map((key) => revisionReference(backend.db, key)),
  );

  const revisions = documents.map(async (document) => {
    const revision = document.data();
    if (!revision || !needsRereading(revision)) return revision;
    return (await nullOnFailure(reread(backend, revision))) ?? revision;
  });
  return compact(await Promise.all(revisions.map(nullOnFailure)));
}

export function revisionKeysOf(
  flight: Flight,
  summaries: RevisionSummary[] = flight.revisions,
): RevisionKey[] {
  return summaries.map(({ revisionId }) => ({ flightId: flight.id, revisionId }));
}

// The revision that this pilot flies, or with null the owner's.
export async function readCurrentRevision(
  backend: Backend,
  flight: Flight,
  pilotId: string | null,
): Promise<StoredRevision> {
  const [revision] = await readRevisions(backend, revisionKeysOf(flight, [currentRevision(flight, pilotId)]));
  if (!revision) throw new Error(`The current plan of ${flight.id} is missing`);
  return revision;
}

// The file goes first, so no revision is ever without its XML.
export async function saveRevision(
  backend: Backend,
  transaction: Transaction,
  revision: StoredRevision,
  xml: string,
): Promise<void> {
  await backend.files.save(xmlPath(revision), Buffer.from(xml));
  transaction.set(revisionReference(backend.db, revision), revision);
}

// Format 1 did not list these with a flight. A closed flight is left as it was, with its report.
export async function withPlanFacts(backend: Backend, flight: Flight): Promise<Flight> {
  if (flight.receivedUtc) return flight;
  const plans = await readRevisions(
    backend,
    revisionKeysOf(
      flight,
      flight.revisions.filter(({ facts }) => !facts),
    ),
  );
  return { ...flight, revisions: plans.reduce(withFactsOf, flight.revisions) };
}

export function withFactsOf(summaries: RevisionSummary[], revision: PlanRevision): RevisionSummary[] {
  return summaries.map((summary) =>
    summary.revisionId === revision.revisionId ? { ...summary, facts: factsOf(revision) } : summary,
  );
}
