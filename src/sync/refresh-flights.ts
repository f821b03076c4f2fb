import { minutesInDay } from 'date-fns/constants';
import { chunk, uniq } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { FlightListPage, FlightListRequest } from '@/core/api/crew-calls';
import { formatCount } from '@/core/aviation/figures';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import { fetchFlights, fetchOwnEntries } from '@/sync/receive';
import { requireConnection, type SyncContext } from '@/sync/sync-context';

// What a new phone gets. Older flights come when asked for.
const HISTORY_MINUTES = 30 * minutesInDay;
// Other phones' entries are asked for from a day before a flight to a week after. Otherwise, when it is opened.
const RECENT_MINUTES = 7 * minutesInDay;
// A change is timed a moment before it is stored, so the last list may have missed one.
const OVERLAP_MINUTES = 2;
// Small enough that a new phone's first refresh answers each call well inside the time limit.
const FLIGHTS_PER_CALL = 10;

async function listAll(
  { api }: SyncContext,
  by: FlightListRequest['by'],
  from: Instant,
): Promise<FlightListPage> {
  const first = await api.listFlights({ by, from, after: null });
  const flightIds = [...first.flightIds];
  for (let after = first.next; after;) {
    const page = await api.listFlights({ by, from, after });
    flightIds.push(...page.flightIds);
    after = page.next;
  }
  return { ...first, flightIds };
}

// Each flight fails alone, and the failure is thrown once the rest have come.
async function fetchInBatches(context: SyncContext, flightIds: string[]): Promise<void> {
  let failures = 0;
  for (const batch of chunk(uniq(flightIds), FLIGHTS_PER_CALL))
    failures += await fetchFlights(context, batch);
  if (failures > 0)
    throw new CallFailure('broken', `${formatCount(failures, 'flight')} could not be fetched.`);
}

// Brings the flight list up to date. What arrives before a failure is kept.
export async function refreshFlights(context: SyncContext): Promise<void> {
  const { flights, cursors } = context.stores;
  requireConnection(context);
  await context.confirmSession();
  cursors.forgetIfDamaged();
  await fetchOwnEntries(context);

  const now = context.services.now();
  const historyUtc = minutesAfter(now, -HISTORY_MINUTES);
  const before = cursors.flights.get();
  const changed = await listAll(
    context,
    'lastUpdatedUtc',
    before ? minutesAfter(before.readUtc, -OVERLAP_MINUTES) : historyUtc,
  );
  const departing = before ? [] : (await listAll(context, 'etdUtc', historyUtc)).flightIds;

  const recentUtc = minutesAfter(changed.readUtc, -RECENT_MINUTES);
  const soonUtc = minutesAfter(changed.readUtc, minutesInDay);
  const recent = flights
    .all()
    .filter(
      ({ id, etdUtc, lastUpdatedUtc }) =>
        etdUtc < soonUtc && (etdUtc > recentUtc || lastUpdatedUtc > recentUtc) && flights.groundCopy(id),
    );

  await fetchInBatches(context, [...changed.flightIds, ...departing, ...recent.map(({ id }) => id)]);
  cursors.flights.save({
    older: { time: historyUtc, id: '' },
    ...cursors.flights.get(),
    readUtc: changed.readUtc,
  });
}

// The next page of the pilot's history
export async function fetchOlderFlights(context: SyncContext): Promise<void> {
  const listed = context.stores.cursors.flights.get();
  if (!listed?.older) return;
  requireConnection(context);
  const page = await context.api.listFlights({ by: 'etdUtc', from: null, after: listed.older });
  await fetchInBatches(context, page.flightIds);
  context.stores.cursors.flights.save({ ...listed, older: page.next });
}
