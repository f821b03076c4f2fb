import { uniq } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';

import type { Account } from '@/core/api/ops-answers';
import type { BadRow, RosterRow } from '@/core/api/ops-requests';
import { Refusal } from '@/core/aviation/refusal';
import type { Flight } from '@/core/records/flight/flight-record';

import { findAccounts, isActiveCrew } from '../backend/accounts';

export type Duty = RosterRow & { flightId: string; pilotId: string };

// "ck 0101" -> "CK101"
function plainNumber(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/^([A-Z]{3}|\w\w)0+(?=\d)/, '$1');
}

export function namesFlight(text: string, flight: Flight): boolean {
  return (
    text.toUpperCase() === flight.id.toUpperCase() || plainNumber(text) === plainNumber(flight.flightNumber)
  );
}

function flightOf(row: RosterRow, flights: Flight[]): Flight {
  const named = flights.filter((flight) => flight.date === row.date && namesFlight(row.flight, flight));
  const preferences = [
    ({ depIcao }: Flight) => depIcao === row.from.toUpperCase(),
    ({ ownerId }: Flight) => ownerId === null,
    ({ isCancelled }: Flight) => !isCancelled,
  ];
  const fitting = preferences.reduce((left, fits) => (left.some(fits) ? left.filter(fits) : left), named);
  const [flight] = fitting;
  // Another leg must not stand in for one that has not been published yet.
  const isOtherLeg = /^[A-Z]{4}$/i.test(row.from) && flight?.depIcao !== row.from.toUpperCase();
  if (!flight || isOtherLeg) {
    throw new Refusal(
      `There is no flight ${row.flight}${isOtherLeg ? ` from ${row.from}` : ''} on ${row.date}.`,
    );
  }
  if (fitting.length > 1) {
    const ids = fitting.map(({ id }) => id).join(' or ');
    throw new Refusal(
      `${row.flight} could be ${ids}. Give its id, or its ICAO departure in a column headed From.`,
    );
  }
  return flight;
}

function pilotIdOf({ email }: RosterRow, accounts: Account[]): string {
  const account = accounts.find((candidate) => candidate.email === email);
  if (!account) throw new Refusal(`There is no account for ${email}.`);
  if (!isActiveCrew(account)) throw new Refusal(`${email} is not an active crew account.`);
  return account.id;
}

// Finds each row's flight among `flights`, and its pilot's account.
export async function matchRows(
  auth: Auth,
  rows: RosterRow[],
  flights: Flight[],
): Promise<{ duties: Duty[]; badRows: BadRow[] }> {
  const emails = uniq(rows.map(({ email }) => email)).map((email) => ({ email }));
  const accounts = await findAccounts(auth, emails);

  const duties = new Map<string, Duty>();
  const badRows: BadRow[] = [];
  for (const row of rows) {
    try {
      const duty = { ...row, flightId: flightOf(row, flights).id, pilotId: pilotIdOf(row, accounts) };
      const key = `${duty.flightId} ${duty.pilotId}`;
      const first = duties.get(key) ?? duty;
      if (first.role !== duty.role)
        throw new Refusal(`Line ${first.line} gives ${row.email} another role on this flight.`);
      duties.set(key, first);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      badRows.push({ ...row, cause: error.message });
    }
  }
  return { duties: [...duties.values()], badRows };
}
