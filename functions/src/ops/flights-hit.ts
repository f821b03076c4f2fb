import { pick } from 'es-toolkit';

import type { FlightHit } from '@/core/api/ops-day-calls';
import { filingOf } from '@/core/api/ops-messages';
import { briefingFrom, holdPlaces, type BriefedPlace, type PlaceMessages } from '@/core/api/ops-places';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { readableEntries, type Entry } from '@/core/records/entries/entry-schema';
import { countEntries } from '@/core/records/flight/counting';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { crewSignOffs } from '@/core/records/flight/sign-off';
import { hasLanded, isOnStand, tripLogOf } from '@/core/records/trip/trip-log';
import { warningsAfterUpdate } from '@/core/review/judge-flight';

import type { Backend } from '../backend/backend';
import { streamWhereIn } from '../backend/queries';
import { uploadsIn } from '../entries/entry-store';
import { flightsIn, readableFlights } from '../flights/flight-store';
import { readRevisions, revisionKeysOf } from '../flights/plan-store';
import { readCompany } from './find-changes';
import { daysAfter } from './find-flights';
import { briefedPlaces, readHeldPlaces } from './held-places';
import { byFlight, slimUpload } from './read-reports';

type OpenFlight = { flight: Flight; revision: PlanRevision; entries: Entry[]; places: BriefedPlace[] };

// A feed runs every few minutes, so this reads only each flight's current plan, its times and its sign-offs.
async function openFlights(backend: Backend): Promise<OpenFlight[]> {
  const { db } = backend;
  const { docs } = await flightsIn(db)
    .where('receivedUtc', '==', null)
    .where('etdUtc', '>=', daysAfter(backend.now(), -1))
    .get();
  const flights = readableFlights(docs).filter(({ isCancelled }) => !isCancelled);
  const [revisions, ...uploads] = await Promise.all([
    readRevisions(
      backend,
      flights.flatMap((flight) => revisionKeysOf(flight, [currentRevision(flight, null)])),
    ),
    ...['time', 'signOff'].map((kind) =>
      streamWhereIn(
        uploadsIn(db).where('kind', '==', kind),
        'flightId',
        flights.flatMap(flightIdsOf),
        slimUpload,
      ),
    ),
  ]);
  const [revisionsOf, uploadsOf] = [byFlight(revisions), byFlight(uploads.flat())];
  return flights.flatMap((flight) => {
    const [revision] = revisionsOf(flight.id);
    const entries = countEntries(flight, readableEntries(flightIdsOf(flight).flatMap(uploadsOf))).counted;
    return revision && !hasLanded(tripLogOf(entries))
      ? { flight, revision, entries, places: briefedPlaces(revision) }
      : [];
  });
}

export async function findFlightsHit(
  backend: Backend,
  { messageIds }: OpsRequest<'findFlightsHit'>,
): Promise<FlightHit[]> {
  const [flights, { minima, readUtc }] = await Promise.all([openFlights(backend), readCompany(backend)]);
  const ids = new Set(messageIds);
  const onlyNamed = ({ weather, notices, sigmets, firs }: PlaceMessages): PlaceMessages => ({
    weather: weather.filter((item) => ids.has(filingOf({ kind: 'weather', item }).id)),
    notices: notices.filter(({ id }) => ids.has(id)),
    sigmets: sigmets.filter(({ id }) => ids.has(id)),
    firs,
  });
  const held = await holdPlaces(
    flights.flatMap(({ places }) => places),
    async (places) =>
      (await readHeldPlaces(backend, { places })).map((place) =>
        place?.messages ? { ...place, messages: onlyNamed(place.messages) } : null,
      ),
  );

  return flights.flatMap(({ flight, revision, entries, places }) => {
    const briefing = briefingFrom(revision, places, held, readUtc);
    const { warnings } = warningsAfterUpdate({ revision, entries, briefing, minima }, readUtc);
    // A warning with no place is about the load.
    return warnings
      .filter(({ link }) => link.place)
      .map(({ title }) => ({
        ...pick(flight, ['flightNumber', 'date', 'depIcao', 'destIcao', 'etdUtc']),
        flightId: flight.id,
        warning: title,
        hasLeft: !isOnStand(tripLogOf(entries)),
        isSigned: crewSignOffs(entries, revision.revisionId).length > 0,
      }));
  });
}
