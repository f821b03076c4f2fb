import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { planDocumentId } from '@/core/api/crew-calls';
import type { PlanDocument, PlanRevision } from '@/core/aviation/plan/plan-schema';
import { currentRevision, type Flight } from '@/core/records/flight/flight-record';

import type { Backend } from '../backend/backend';

// The places that ops or a flight folder added to those in the plan itself
export type AddedPlaces = Pick<PlanDocument, 'airfields' | 'firs'>;

export type StoredRevision = PlanRevision & { added?: AddedPlaces };

export function revisionReference(
  db: Firestore,
  flightId: string,
  revisionId: string,
): DocumentReference<StoredRevision> {
  return db
    .collection('plans')
    .doc(planDocumentId(flightId, revisionId)) as DocumentReference<StoredRevision>;
}

// The revision that this pilot flies, or with null the owner's.
export async function readCurrentRevision(
  db: Firestore,
  flight: Flight,
  pilotId: string | null,
): Promise<StoredRevision> {
  const { revisionId } = currentRevision(flight, pilotId);
  const revision = (await revisionReference(db, flight.id, revisionId).get()).data();
  if (!revision) throw new Error(`Plan ${revisionId} of ${flight.id} is missing`);
  return revision;
}

export function planXmlPath(flightId: string, revisionId: string): string {
  return `plans/${flightId}/${revisionId}.xml`;
}

// The file goes first, so no revision is ever without its XML.
export async function saveRevision(
  backend: Backend,
  transaction: Transaction,
  revision: StoredRevision,
  xml: string,
): Promise<void> {
  const { flightId, revisionId } = revision;
  await backend.files.save(planXmlPath(flightId, revisionId), Buffer.from(xml));
  transaction.create(revisionReference(backend.db, flightId, revisionId), revision);
}
