import { sortBy, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { OpsRequest } from '@/core/api/ops-requests';
import { minutesAfter, type Instant } from '@/core/aviation/time';

import type { Backend } from '../backend/backend';
import { flightsIn, idAfterJoining } from '../flights/flight-store';

const [FIRST_DATE, LAST_DATE] = ['0000', '9999'];

export function daysAfter(instant: Instant, days: number): Instant {
  return minutesAfter(instant, days * 24 * 60);
}

function dated(flights: Query, from: string = FIRST_DATE, to: string = LAST_DATE): Query {
  return flights.where('date', '>=', from).where('date', '<=', to);
}

function queriesFor(backend: Backend, { flight, from, to }: OpsRequest<'findFlights'>): Query[] {
  const flights = flightsIn(backend.db);
  if (flight) {
    const flightNumber = flight.replace(/\s/g, '').toUpperCase();
    return [
      flights.where('id', 'in', uniq([flight, flight.toUpperCase()])),
      dated(flights.where('flightNumber', '==', flightNumber), from, to),
    ];
  }
  if (from || to) return [dated(flights, from, to)];

  // The second finds a close that arrived days after its flight.
  const now = backend.now();
  return [
    dated(flights, daysAfter(now, -1).slice(0, 10), daysAfter(now, 1).slice(0, 10)),
    flights.where('lastUpdatedUtc', '>=', daysAfter(now, -2)),
  ];
}

export async function findFlights(backend: Backend, request: OpsRequest<'findFlights'>): Promise<string[]> {
  const answers = await Promise.all(
    queriesFor(backend, request).map((query) => query.select('date', 'etdUtc', 'joinedToId').get()),
  );
  const { from = FIRST_DATE, to = LAST_DATE } = request;
  // A flight that is found by its id must fit the dates too.
  const flights = answers
    .flatMap(({ docs }) => docs)
    .filter((flight) => flight.get('date') >= from && flight.get('date') <= to);
  return uniq(sortBy(flights, [(flight) => flight.get('etdUtc'), 'id']).map(idAfterJoining));
}
