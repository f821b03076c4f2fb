import { packXml, tripDataSchema } from '@/core/api/crew-calls';
import { pagedPartSchema } from '@/core/api/part-pages';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { Entry, EntryBody } from '@/core/records/entries/entry-schema';
import { fetchItems } from '@/sync/fetch-items';

import { callAs, storedDocuments } from './ground-direct';
import { CAPTAIN } from './people';

// Two hours before the default plan's departure
export const NOW = '2027-01-15T08:00:00.000Z';

let sequence = 0;

export function entryBy(
  pilot: { id: string; name: string },
  flightId: string | null,
  body: EntryBody,
): Entry {
  sequence += 1;
  return {
    id: `entry-${sequence}`,
    ownerId: pilot.id,
    ownerName: pilot.name,
    flightId,
    madeUtc: NOW,
    sequence,
    ...body,
  };
}

export function importRequest(
  pilot: { id: string; name: string },
  flightId: string,
  xml: string,
  madeUtc = NOW,
) {
  const body = { kind: 'import', header: readPlan(xml).header, issuedUtc: madeUtc } as const;
  return { entry: { ...entryBy(pilot, flightId, body), madeUtc }, xml, packedXml: packXml(xml) };
}

export function closeRequest(pilot: { id: string; name: string }, flightId: string, ...bodies: EntryBody[]) {
  const entries = bodies.map((body) => entryBy(pilot, flightId, body));
  return { entries, job: entryBy(pilot, flightId, { kind: 'close' }) };
}

export function closeAs(pilot: typeof CAPTAIN, flightId: string, ...bodies: EntryBody[]) {
  return callAs(pilot, 'ingestTripUpload', closeRequest(pilot, flightId, ...bodies));
}

export async function storedFlight(flightId: string) {
  return (await storedDocuments('flights')).find(({ id }) => id === flightId)!;
}

// Read as the phone does it, so a part that it could not read comes out as failed, and a long one comes in pages.
export async function tripData(flightId: string, request = {}) {
  const data = tripDataSchema.parse(await callAs(CAPTAIN, 'fetchTripData', { flightId, ...request }));
  const api = { fetchPartPage: (page) => callAs(CAPTAIN, 'fetchPartPage', page) };
  for (const name of pagedPartSchema.options.filter((part) => data[part] && !request.known)) {
    data[name].items ??= await fetchItems({ api }, flightId, name, data[name].versions.items, null);
  }
  return data;
}

export function notam({
  number = 'A0100/27',
  action = 'NOTAMN',
  at = 'EGPH',
  fir = 'EGPX',
  scope = 'A',
  end = '2701201200',
  text = 'RWY 06/24 CLSD',
} = {}) {
  return [
    `${number} ${action}`,
    `Q) ${fir}/QMRLC/IV/NBO/${scope}/000/999/5557N00322W005`,
    `A) ${at} B) 2701010600 C) ${end}`,
    `E) ${text}`,
  ].join('\n');
}

export const SIGMET = `EGPX SIGMET 02 VALID 150700/151100 EGRR-
EGPX SCOTTISH FIR SEV TURB FCST N OF N56 FL250/380 STNR NC=`;
