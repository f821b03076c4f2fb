import { chunk, pick, sumBy, uniq } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { DayAnswers } from '@/core/api/ops-day-calls';
import type { OpsRequest } from '@/core/api/ops-requests';
import { idSchema } from '@/core/aviation/codes';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import { minimaInUse } from '@/core/records/entries/personal';

import { accountsById } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { jsonDigest } from '../backend/digest';
import { companyReference, minimaFrom, opsNoticesFrom } from '../briefing/company-store';
import type { PackageRecord } from '../briefing/package-record';
import { uploadsIn } from '../entries/entry-store';
import { flightsIn } from '../flights/flight-store';
import { daysAfter } from './find-flights';

// One count for this many flights says that none of them has a new entry.
const FLIGHTS_PER_COUNT = 10;
const IDS_PER_FILTER = 30;
// A briefing has the time at which its call began, and is stored a little later.
const LONGEST_CALL_MINUTES = 1;

async function entryCountOf(db: Firestore, flights: QueryDocumentSnapshot[]): Promise<number> {
  const ids: string[] = flights.flatMap((flight) => [flight.id, ...(flight.get('joinedIds') ?? [])]);
  const counts = chunk(ids, IDS_PER_FILTER).map((group) =>
    uploadsIn(db).where('flightId', 'in', group).count().get(),
  );
  return sumBy(await Promise.all(counts), (answer) => answer.data().count);
}

async function fetchesSince(
  db: Firestore,
  lastReadUtc: Instant,
): Promise<DayAnswers['findChanges']['fetches']> {
  const { docs } = await db
    .collectionGroup('packages')
    .where('gatheredUtc', '>=', minutesAfter(lastReadUtc, -LONGEST_CALL_MINUTES))
    .get();
  return docs.map((stored) => pick(stored.data() as PackageRecord, ['flightId', 'pilotId', 'gatheredUtc']));
}

// With nothing changed, it costs little more than one read a flight.
export async function findChanges(
  { db, auth, now }: Backend,
  { known, lastReadUtc }: OpsRequest<'findChanges'>,
): Promise<DayAnswers['findChanges']> {
  const readUtc = now();
  const { docs } = await flightsIn(db)
    .where('etdUtc', '>=', daysAfter(readUtc, -1))
    .where('etdUtc', '<=', daysAfter(readUtc, 1))
    .select('lastUpdatedUtc', 'crewIds', 'joinedIds', 'joinedToId')
    .get();
  const flights = docs.filter((flight) => !flight.get('joinedToId'));
  const crewIdsOf = (flight: QueryDocumentSnapshot): string[] =>
    z.array(idSchema).catch([]).parse(flight.get('crewIds'));
  const accounts = await accountsById(auth, uniq(flights.flatMap(crewIdsOf)));
  const knownCounts = new Map(known.map(({ flightId, entryCount }) => [flightId, entryCount]));
  const knownCount = ({ id }: QueryDocumentSnapshot): number => knownCounts.get(id) ?? 0;

  const stamps = chunk(flights, FLIGHTS_PER_COUNT).map(async (group) => {
    // Entries are only ever added, so the same total means the same entries.
    const hasNewEntries = (await entryCountOf(db, group)) !== sumBy(group, knownCount);
    return Promise.all(
      group.map(async (flight) => ({
        flightId: flight.id,
        version: jsonDigest([flight.get('lastUpdatedUtc'), crewIdsOf(flight).map((id) => accounts.get(id))]),
        entryCount: hasNewEntries ? await entryCountOf(db, [flight]) : knownCount(flight),
      })),
    );
  });
  return {
    readUtc,
    flights: (await Promise.all(stamps)).flat(),
    fetches: lastReadUtc ? await fetchesSince(db, lastReadUtc) : [],
  };
}

export async function readCompany({ db, now }: Backend): Promise<DayAnswers['readCompany']> {
  const readUtc = now();
  const company = await companyReference(db).get();
  return {
    readUtc,
    minima: minimaInUse(minimaFrom(company), []),
    opsNotices: await opsNoticesFrom(company, readUtc),
  };
}
