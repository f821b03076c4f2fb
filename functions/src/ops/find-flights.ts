import { sortBy, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { OpsRequest } from '@/core/api/ops-requests';
import { minutesAfter, type Instant } from '@/core/aviation/time';

import type { Backend } from '../backend/backend';
import { flightsIn, idAfterJoining } from '../flights/flight-store';

function daysAfter(instant: Instant, days: number): Instant {
  return minutesAfter(instant, days * 24 * 60);
}

function dated(flights: Query, from: string = '0000', to: string = '9999'): Query {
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
    queriesFor(backend, request).map((query) => query.select('etdUtc', 'joinedToId').get()),
  );
  const flights = answers.flatMap(({ docs }) => docs);
  return uniq(sortBy(flights, [(flight) => flight.get('etdUtc'), 'id']).map(idAfterJoining));
}
