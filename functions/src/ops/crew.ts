import { randomUUID } from 'node:crypto';

import { isEqual } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { FlightReceipt } from '@/core/api/ops-answers';
import { MAX_CREW, type OpsRequest } from '@/core/api/ops-requests';
import { Refusal } from '@/core/aviation/refusal';
import { countingClose } from '@/core/records/flight/counting';
import { canJoin, withCrew, withoutCrew } from '@/core/records/flight/flight-changes';
import type { Flight } from '@/core/records/flight/flight-record';

import { accountByEmail, accountOf, accountsById, isActiveCrew } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { closesOf } from '../entries/entry-store';
import { readFlight, refuseIfClosed, requireFlight } from '../flights/flight-store';
import { importsAmong, namesakesOf, saveWithCrew } from '../flights/join-imports';

export async function pilotIdsOf(auth: Auth, emails: string[]): Promise<string[]> {
  const accounts = await Promise.all(emails.map((email) => accountByEmail(auth, email)));
  const unfit = accounts.find((account) => !isActiveCrew(account));
  if (unfit) throw new HttpsError('failed-precondition', `${unfit.email} is not an active crew account.`);
  return accounts.map(({ id }) => id);
}

export async function receiptFor(auth: Auth, flight: Flight): Promise<FlightReceipt> {
  const accounts = await accountsById(auth, flight.crewIds);
  const crew = flight.crewIds.map((id) => accounts.get(id)?.email ?? id);
  return { flightId: flight.id, crew, isCancelled: flight.isCancelled };
}

// Saves nothing when nothing changed and no import is waiting to join.
export async function saveChange(
  backend: Backend,
  transaction: Transaction,
  existing: Flight | undefined,
  changed: Flight,
): Promise<Flight> {
  if (changed.everCrewIds.length > MAX_CREW)
    throw new Refusal(`A flight can have had at most ${MAX_CREW} pilots.`);
  const imports = importsAmong(await namesakesOf(backend.db, changed, transaction), changed);
  const isJoining = !changed.receivedUtc && imports.some((imported) => canJoin(changed, imported));
  if (isEqual(changed, existing) && !isJoining) return changed;
  return saveWithCrew(backend, transaction, changed, imports);
}

export function whileOpen(change: (flight: Flight) => Flight): (flight: Flight) => Flight {
  return (flight) => {
    const changed = change(flight);
    if (!isEqual(changed, flight)) refuseIfClosed(flight);
    return changed;
  };
}

type FlightChange = (flight: Flight, transaction: Transaction) => Flight | Promise<Flight>;

export function updateFlight(
  backend: Backend,
  flightId: string,
  change: FlightChange,
): Promise<{ before: Flight; after: Flight }> {
  const { db } = backend;
  return db.runTransaction(async (transaction) => {
    const before = requireFlight(await readFlight(db, flightId, transaction), flightId);
    return {
      before,
      after: await saveChange(backend, transaction, before, await change(before, transaction)),
    };
  });
}

async function changeFlight(
  backend: Backend,
  flightId: string,
  change: FlightChange,
): Promise<FlightReceipt> {
  return receiptFor(backend.auth, (await updateFlight(backend, flightId, change)).after);
}

// It works on a closed flight too, for a pilot who was taken off and really flew it.
export async function assign(
  backend: Backend,
  { flightId, crew }: OpsRequest<'assign'>,
): Promise<FlightReceipt> {
  const pilotIds = await pilotIdsOf(backend.auth, crew);
  return changeFlight(backend, flightId, (flight) => withCrew(flight, pilotIds));
}

export async function unassign(
  backend: Backend,
  { flightId, crew }: OpsRequest<'unassign'>,
): Promise<FlightReceipt> {
  const accounts = await Promise.all(crew.map((email) => accountByEmail(backend.auth, email)));
  const leavingIds = accounts.map(({ id }) => id);
  return changeFlight(
    backend,
    flightId,
    whileOpen((flight) => withoutCrew(flight, leavingIds, backend.now())),
  );
}

export function setCancelled(
  backend: Backend,
  { flightId, isCancelled }: OpsRequest<'setCancelled'>,
): Promise<FlightReceipt> {
  return changeFlight(
    backend,
    flightId,
    whileOpen((flight) => ({ ...flight, isCancelled })),
  );
}

export async function reopen(
  backend: Backend,
  { flightId, reason }: OpsRequest<'reopen'>,
  callerId: string,
): Promise<FlightReceipt> {
  const { email: byEmail } = accountOf(await backend.auth.getUser(callerId));
  const reopening = { id: randomUUID(), reason, byEmail, reopenedUtc: backend.now() };
  return changeFlight(backend, flightId, async (flight, transaction) => {
    if (!countingClose(flight, await closesOf(backend.db, transaction, flight)))
      throw new Refusal(`${flight.id} is not closed.`);
    return { ...flight, reopenings: [...flight.reopenings, reopening], receivedUtc: null };
  });
}
