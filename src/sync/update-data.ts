import { mapValues } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { PartAnswer, TripData } from '@/core/api/crew-calls';
import { pagedPartSchema } from '@/core/api/part-pages';
import { PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import type { Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { cardPlanOf } from '@/core/review/flight-card';
import { statusAfter, type UpdateStatus } from '@/store/briefing-status';
import { acceptPart, type PartTable } from '@/store/part-store';
import { heldVersions, type UpdateProgress } from '@/store/pilot-stores';
import { ifStorageAllows } from '@/store/storage';
import { downloadCharts } from '@/sync/download-charts';
import { keepEarlierSnapshot, receiveCompanyParts } from '@/sync/earlier-snapshot';
import { fetchItems } from '@/sync/fetch-items';
import { fetchFlights, receiveEntries, receiveFlight } from '@/sync/receive';
import { restoreSignedSnapshot } from '@/sync/signed-snapshot';
import { handleFailure, isRefused, requireConnection, type SyncContext } from '@/sync/sync-context';
import type { UploadQueue } from '@/sync/upload-queue';

export type UpdateOutcome = {
  failedParts: PartName[];
  // Why the update as a whole failed
  failure: string | null;
};

type FlightPartName = keyof UpdateStatus['parts'];

// The ground gathers for the plan that it knows, so an import has to get there first.
async function sendImport({ stores }: SyncContext, queue: UploadQueue, flightId: string): Promise<Flight> {
  const shown = stores.flights.get(flightId);
  // An import's job has the id of the revision that it makes.
  const revisionId = shown ? currentRevision(shown, stores.pilot.id).revisionId : '';
  const isUnsent = (): boolean => stores.outbox.jobs().some(({ id }) => id === revisionId);
  if (isUnsent()) await queue.retry([revisionId]);
  const flight = stores.flights.groundCopy(flightId);
  if (flight && !isUnsent()) return flight;
  throw new CallFailure('broken', 'The imported plan has not reached the ground yet.');
}

async function fetchTripData(context: SyncContext, flight: Flight): Promise<TripData> {
  const { briefings, company, cursors } = context.stores;
  const data = await context.api
    .fetchTripData({
      flightId: flight.id,
      known: { ...briefings.known(flight.id), ...company.known() },
      knownEntries: cursors.entries.get(flight.id),
    })
    .catch(async (error: unknown) => {
      if (isRefused(error)) await fetchFlights(context, [flight.id]);
      throw error;
    });
  if (data.crewEntries) receiveEntries(context.stores, flight.id, data.crewEntries);
  if (data.flightUpdatedUtc === flight.lastUpdatedUtc && !data.crewEntries?.hasMore)
    await receiveFlight(context, flight);
  else await fetchFlights(context, [flight.id]);
  return data;
}

function markParts(
  { stores, services }: SyncContext,
  flightId: string,
  fetched: Partial<Record<FlightPartName, boolean>>,
): void {
  const parts = mapValues(stores.briefings.statusOf(flightId).parts, (status, name) =>
    fetched[name] === undefined ? status : statusAfter(status, fetched[name], services.now()),
  );
  stores.briefings.changeStatus(flightId, { parts });
}

// Each part is stored as soon as it is whole, so weather does not wait for thousands of NOTAMs. Tells whether all came.
async function storeParts(context: SyncContext, flightId: string, data: TripData): Promise<boolean> {
  const tableOf = (name: FlightPartName): PartTable<unknown> =>
    context.stores.briefings.parts[name] as PartTable<unknown>;

  function store(name: FlightPartName, answer: PartAnswer<unknown>): boolean {
    const isStored = acceptPart(tableOf(name), flightId, answer);
    markParts(context, flightId, { [name]: isStored });
    return isStored;
  }

  receiveCompanyParts(context, data);
  const lacking = new Set(pagedPartSchema.options.filter((name) => !store(name, data[name])));
  for (const name of lacking) {
    const answer = data[name];
    if (!answer || !context.canCall()) continue;
    const items = await fetchItems(
      context,
      flightId,
      name,
      answer.versions.items,
      tableOf(name).get(flightId),
    ).catch((error: unknown) => void handleFailure(context, 'A part was not fetched', error));
    if (items && store(name, { ...answer, items })) lacking.delete(name);
  }
  return lacking.size === 0;
}

function storeStatus(
  { stores, services }: SyncContext,
  flight: Flight,
  data: TripData,
  hasAllPages: boolean,
): void {
  const { pilot, plans, briefings } = stores;
  const { revisionId, header } = currentRevision(flight, pilot.id);
  const revision = plans.get(flight.id, revisionId);
  const cardPlan = revision && cardPlanOf(revision);
  const keyIcaos = cardPlan?.uses.map(({ icao }) => icao) ?? [
    header.depIcao,
    header.destIcao,
    ...header.altIcaos,
  ];
  const reports = (briefings.parts.weather.get(flight.id)?.items ?? []).filter(({ icao }) =>
    keyIcaos.includes(icao),
  );
  const before = briefings.statusOf(flight.id);
  // The flight may have been revised since the ground gathered this answer.
  const isBriefed =
    hasAllPages && PART_NAMES.every((name) => data[name]) && flight.lastUpdatedUtc === data.flightUpdatedUtc;
  briefings.changeStatus(flight.id, {
    lastUpdatedUtc: PART_NAMES.some((name) => data[name]) ? services.now() : before.lastUpdatedUtc,
    briefedRevisionId: isBriefed ? revisionId : before.briefedRevisionId,
    keyMetars: reports.filter(({ type }) => type === 'METAR'),
    keyTafs: reports.filter(({ type }) => type === 'TAF'),
    cardPlan,
  });
}

// Never rejects. Each part that fails keeps its copy and is marked stale.
export async function updateData(
  context: SyncContext,
  queue: UploadQueue,
  askedId: string,
  onProgress: (progress: UpdateProgress) => void,
): Promise<UpdateOutcome> {
  const { flights, briefings, company } = context.stores;
  let flightId = askedId;
  try {
    requireConnection(context);
    const flight = await sendImport(context, queue, flightId);
    const data = await fetchTripData(context, flight);
    // The answer can bring the news that an import has joined a flight of ops'.
    flightId = flights.get(askedId)?.id ?? askedId;
    const known = heldVersions(context.stores, flightId);
    if (PART_NAMES.some((name) => data[name] && data[name].versions.items !== known[name]))
      keepEarlierSnapshot(context.stores, flight);
    const hasAllPages = await storeParts(context, flightId, data);
    storeStatus(context, flights.get(flightId) ?? flight, data, hasAllPages);
    await restoreSignedSnapshot(context, flights.get(flightId) ?? flight);
    // They count as stale until their files are here.
    if (data.charts?.items?.some((chart) => !context.services.chartFiles.has(chart)))
      markParts(context, flightId, { charts: false });
    const charts = await downloadCharts(context, flightId, data.charts, (done, total) =>
      onProgress({ done: done + 1, total: total + 1 }),
    );
    markParts(context, flightId, { charts });
    const parts = { ...briefings.statusOf(flightId).parts, ...company.status.get() };
    const failedParts = PART_NAMES.filter((name) => parts[name].isStale);
    if (failedParts.length > 0) context.services.log.write(`An update lacked ${failedParts.join(', ')}`);
    return { failedParts, failure: null };
  } catch (error) {
    const failure = handleFailure(context, 'An update failed', error);
    // Storage may be the very thing that failed.
    ifStorageAllows(() => {
      markParts(
        context,
        flightId,
        mapValues(briefings.parts, () => false),
      );
      // These two are every flight's, so one flight's own failure leaves them alone.
      if (failure.kind === 'unreachable')
        company.accept({ opsNotices: null, minima: null }, context.services.now());
    });
    return { failedParts: [...PART_NAMES], failure: failure.message };
  }
}
