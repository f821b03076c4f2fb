import { difference, intersection, isEqual, sortBy, union, unionBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { CrewChange, RosteredPilot, RosterReceipt } from '@/core/api/ops-answers';
import type { BadRow, OpsRequest, RosterRow } from '@/core/api/ops-requests';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { withCrew, withoutCrew } from '@/core/records/flight/flight-changes';
import type { Flight } from '@/core/records/flight/flight-record';

import { accountsById } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { whereIn } from '../backend/queries';
import { flightsIn, readableFlights } from '../flights/flight-store';
import { updateFlight } from './crew';
import { daysAfter } from './find-flights';
import { matchRows, namesFlight, type Duty } from './roster-rows';

type Rostered = { before: Flight; after: Flight; duties: Duty[] };
type EmailOf = (pilotId: string) => string;

// With the days either side, whose flights can overlap these across midnight
async function flightsAround(db: Firestore, rows: RosterRow[]): Promise<Flight[]> {
  const dates = uniq(rows.map(({ date }) => date)).flatMap((date) =>
    [-1, 0, 1].map((days) => daysAfter(`${date}T00:00:00.000Z`, days).slice(0, 10)),
  );
  return sortBy(readableFlights(await whereIn(flightsIn(db), 'date', dates)), ['etdUtc', 'id']);
}

// Why a pilot whom the roster leaves out is not taken off, or null when they are
function reasonToKeep(flight: Flight, email: string, badRows: BadRow[], now: Instant): string | null {
  if (flight.receivedUtc) return 'it is closed';
  if (flight.etdUtc <= now) return 'it is past its departure time';
  const row = badRows.find((bad) => namesFlight(bad.flight, flight) || bad.email.toLowerCase() === email);
  return row ? `line ${row.line} failed` : null;
}

function crewChange({ before, after }: Rostered, emailOf: EmailOf): CrewChange {
  const pilot = (id: string): RosteredPilot => ({ email: emailOf(id), role: after.crewRoles[id] ?? null });
  const stayingIds = intersection(after.crewIds, before.crewIds);
  return {
    flightId: after.id,
    added: difference(after.crewIds, before.crewIds).map(pilot),
    removed: difference(before.crewIds, after.crewIds).map(pilot),
    newRoles: stayingIds.filter((id) => before.crewRoles[id] !== after.crewRoles[id]).map(pilot),
  };
}

// `flights` are in the order of their departure.
function overlapsOf(pilotId: string, flights: Flight[]): [Flight, Flight][] {
  const own = flights.filter(({ crewIds, isCancelled }) => crewIds.includes(pilotId) && !isCancelled);
  return own.flatMap((first, index) =>
    own
      .slice(index + 1)
      .filter(({ etdUtc }) => etdUtc === first.etdUtc || etdUtc < (first.staUtc ?? first.etdUtc))
      .map((second): [Flight, Flight] => [first, second]),
  );
}

function overlapWarnings(rostered: Flight[], all: Flight[], emailOf: EmailOf): string[] {
  // An import that has just joined one of them is no second flight.
  const joinedIds = rostered.flatMap((flight) => flight.joinedIds);
  const flights = sortBy(
    unionBy(rostered, all, ({ id }) => id).filter(({ id }) => !joinedIds.includes(id)),
    ['etdUtc', 'id'],
  );
  return uniq(rostered.flatMap(({ crewIds }) => crewIds)).flatMap((pilotId) =>
    overlapsOf(pilotId, flights)
      .filter((pair) => pair.some((flight) => rostered.includes(flight)))
      .map(
        ([first, second]) => `${emailOf(pilotId)} is on both ${first.id} and ${second.id}, which overlap.`,
      ),
  );
}

export async function setRoster(backend: Backend, request: OpsRequest<'setRoster'>): Promise<RosterReceipt> {
  const { db, auth } = backend;
  const now = backend.now();
  const flights = await flightsAround(db, request.rows);
  const matched = await matchRows(auth, request.rows, flights);
  const badRows = [...request.badRows, ...matched.badRows];
  const pilotIds = union(
    flights.flatMap(({ crewIds }) => crewIds),
    matched.duties.map(({ pilotId }) => pilotId),
  );
  const accounts = await accountsById(auth, pilotIds);
  const emailOf: EmailOf = (id) => accounts.get(id)?.email ?? id;
  const leftOut = (flight: Flight, duties: Duty[]): string[] =>
    difference(
      flight.crewIds,
      duties.map(({ pilotId }) => pilotId),
    );

  function withDuties(flight: Flight, duties: Duty[]): Flight {
    const leavingIds = leftOut(flight, duties).filter(
      (id) => !reasonToKeep(flight, emailOf(id), badRows, now),
    );
    const roles = Object.fromEntries(
      duties.filter(({ role }) => role).map(({ pilotId, role }) => [pilotId, role]),
    );
    return {
      ...withCrew(
        withoutCrew(flight, leavingIds, now),
        duties.map(({ pilotId }) => pilotId),
      ),
      crewRoles: { ...flight.crewRoles, ...roles },
    };
  }

  const refusedRows: BadRow[] = [];
  const rostered: Rostered[] = [];
  // One at a time, since each transaction also queries the flights, and they would wait on each other's locks.
  for (const flight of flights) {
    const duties = matched.duties.filter(({ flightId }) => flightId === flight.id);
    if (duties.length === 0) continue;
    try {
      const change = isEqual(withDuties(flight, duties), flight)
        ? { before: flight, after: flight }
        : await updateFlight(backend, flight.id, (stored) => withDuties(stored, duties));
      rostered.push({ ...change, duties });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusedRows.push(...duties.map((duty) => ({ ...duty, cause: error.message })));
    }
  }

  const changes = rostered
    .map((flight) => crewChange(flight, emailOf))
    .filter(({ added, removed, newRoles }) => added.length + removed.length + newRoles.length > 0);
  const kept = rostered.flatMap(({ after, duties }) =>
    leftOut(after, duties)
      .map(emailOf)
      .map(
        (email) =>
          `${email} stays on ${after.id}, since ${reasonToKeep(after, email, badRows, now)}.` +
          (after.receivedUtc ? '' : ` To take them off: unassign ${after.id} ${email}`),
      ),
  );
  return {
    changes,
    unchangedCount: rostered.length - changes.length,
    warnings: [
      ...kept,
      ...overlapWarnings(
        rostered.map(({ after }) => after),
        flights,
        emailOf,
      ),
    ],
    failures: sortBy([...badRows, ...refusedRows], ['line']).map(
      ({ line, cause }) => `Line ${line}: ${cause}`,
    ),
  };
}
