import { mapValues } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { TripData } from '@/core/api/crew-calls';
import { PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import { minimaInUse } from '@/core/records/entries/personal';
import type { Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { snapshotOf } from '@/core/review/snapshot';
import { statusAfter, type UpdateStatus } from '@/store/briefing-status';
import { acceptPart } from '@/store/part-store';
import type { PilotStores, UpdateProgress } from '@/store/pilot-stores';
import { ifStorageAllows } from '@/store/storage';
import { downloadCharts } from '@/sync/download-charts';
import { receiveCrewEntries, rereadFlight } from '@/sync/receive';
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
  throw new CallFailure('unreachable', 'The imported plan has not reached the ground yet.');
}

async function fetchTripData(context: SyncContext, flight: Flight): Promise<TripData> {
  const { briefings, company, cursors } = context.stores;
  const data = await context.api
    .fetchTripData({
      flightId: flight.id,
      known: { ...briefings.known(flight.id), ...company.known() },
      knownEntries: cursors.crewEntries.get(flight.id),
    })
    .catch(async (error: unknown) => {
      if (isRefused(error)) await rereadFlight(context, flight);
      throw error;
    });
  if (data.flightUpdatedUtc !== flight.lastUpdatedUtc) await rereadFlight(context, flight);
  return data;
}

// Changes that the pilot has not looked at add up, so a second update hides none of them.
function keepEarlierSnapshot(stores: PilotStores, flight: Flight, data: TripData): void {
  const { pilot, plans, briefings, company, entries } = stores;
  const revision = plans.get(flight.id, currentRevision(flight, pilot.id).revisionId);
  const bringsNews = PART_NAMES.some((name) => data[name]?.items);
  const isFirstUpdate = briefings.statusOf(flight.id).lastUpdatedUtc === null;
  if (!revision || !bringsNews || isFirstUpdate || briefings.earlier.get(flight.id)?.isSeen === false) return;
  const itemsJson = snapshotOf({
    briefing: briefings.briefingOf(revision),
    opsNotices: company.opsNotices(),
    minima: minimaInUse(company.minima(), entries.of(pilot.id)),
  });
  briefings.earlier.save(flight.id, { itemsJson, isSeen: false });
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

function storeParts(context: SyncContext, flightId: string, data: TripData): void {
  const { briefings, company } = context.stores;
  const { weather, notices, area, sigmets } = briefings.parts;
  company.accept(data, context.services.now());
  markParts(context, flightId, {
    weather: acceptPart(weather, flightId, data.weather),
    notices: acceptPart(notices, flightId, data.notices),
    area: acceptPart(area, flightId, data.area),
    sigmets: acceptPart(sigmets, flightId, data.sigmets),
  });
  if (data.crewEntries) receiveCrewEntries(context.stores, flightId, data.crewEntries);
}

function storeStatus({ stores, services }: SyncContext, flight: Flight, data: TripData): void {
  const { pilot, briefings } = stores;
  const { revisionId, header } = currentRevision(flight, pilot.id);
  const keyIcaos = [header.depIcao, header.destIcao, ...header.altIcaos];
  const reports = briefings.parts.weather.get(flight.id)?.items ?? [];
  const before = briefings.statusOf(flight.id);
  // The flight may have been revised since the ground gathered this answer.
  const isBriefed = PART_NAMES.every((name) => data[name]) && flight.lastUpdatedUtc === data.flightUpdatedUtc;
  briefings.changeStatus(flight.id, {
    lastUpdatedUtc: PART_NAMES.some((name) => data[name]) ? services.now() : before.lastUpdatedUtc,
    briefedRevisionId: isBriefed ? revisionId : before.briefedRevisionId,
    keyMetars: reports.filter(({ type, icao }) => type === 'METAR' && keyIcaos.includes(icao)),
  });
}

// Never rejects. Each part that fails keeps its copy and is marked stale.
export async function updateData(
  context: SyncContext,
  queue: UploadQueue,
  flightId: string,
  onProgress: (progress: UpdateProgress) => void,
): Promise<UpdateOutcome> {
  const { flights, briefings, company } = context.stores;
  try {
    requireConnection(context);
    const flight = await sendImport(context, queue, flightId);
    const data = await fetchTripData(context, flight);
    keepEarlierSnapshot(context.stores, flight, data);
    storeParts(context, flightId, data);
    storeStatus(context, flights.get(flightId) ?? flight, data);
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
      company.accept({ opsNotices: null, minima: null }, context.services.now());
    });
    return { failedParts: [...PART_NAMES], failure: failure.message };
  }
}
