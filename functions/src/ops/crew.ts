import { difference, isEqual, union } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import type { FlightReceipt } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { Flight } from '@/core/records/flight/flight-record';

import { accountByEmail, accountsById, isActiveCrew } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { flightsIn, refuseIfClosed, requireFlight, saveFlight } from '../flights/flight-store';

export async function pilotIdsOf(auth: Auth, emails: string[]): Promise<string[]> {
  const accounts = await Promise.all(emails.map((email) => accountByEmail(auth, email)));
  const unfit = accounts.find((account) => !isActiveCrew(account));
  if (unfit) throw new HttpsError('failed-precondition', `${unfit.email} is not an active crew account.`);
  return accounts.map(({ id }) => id);
}

export function withCrew(flight: Flight, pilotIds: string[]): Flight {
  return {
    ...flight,
    crewIds: union(flight.crewIds, pilotIds),
    everCrewIds: union(flight.everCrewIds, pilotIds),
  };
}

export async function receiptFor(auth: Auth, flight: Flight): Promise<FlightReceipt> {
  const accounts = await accountsById(auth, flight.crewIds);
  const crew = flight.crewIds.map((id) => accounts.get(id)?.email ?? id);
  return { flightId: flight.id, crew, isCancelled: flight.isCancelled };
}

async function changeFlight(
  backend: Backend,
  flightId: string,
  change: (flight: Flight) => Flight,
): Promise<FlightReceipt> {
  const flight = await backend.db.runTransaction(async (transaction) => {
    const existing = requireFlight(
      (await transaction.get(flightsIn(backend.db).doc(flightId))).data(),
      flightId,
    );
    const changed = change(existing);
    if (isEqual(changed, existing)) return existing;
    refuseIfClosed(existing);
    return saveFlight(backend, transaction, changed);
  });
  return receiptFor(backend.auth, flight);
}

export async function assign(
  backend: Backend,
  { flightId, crew }: OpsRequest<'assign'>,
): Promise<FlightReceipt> {
  const pilotIds = await pilotIdsOf(backend.auth, crew);
  return changeFlight(backend, flightId, (flight) => withCrew(flight, pilotIds));
}

// They stay in everCrewIds, so what they have recorded, or are still to send, counts.
export async function unassign(
  backend: Backend,
  { flightId, crew }: OpsRequest<'unassign'>,
): Promise<FlightReceipt> {
  const accounts = await Promise.all(crew.map((email) => accountByEmail(backend.auth, email)));
  const leavingIds = accounts.map(({ id }) => id);
  return changeFlight(backend, flightId, (flight) => ({
    ...flight,
    crewIds: difference(flight.crewIds, leavingIds),
  }));
}

export function setCancelled(
  backend: Backend,
  { flightId, isCancelled }: OpsRequest<'setCancelled'>,
): Promise<FlightReceipt> {
  return changeFlight(backend, flightId, (flight) => ({ ...flight, isCancelled }));
}
