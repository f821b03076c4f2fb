import { isEqual, memoize, orderBy, uniq } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { KnownParts } from '@/core/api/crew-calls';
import { pagedPartSchema, piecesOf } from '@/core/api/part-pages';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import { textHash } from '@/core/aviation/message-text';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import type { Entry } from '@/core/records/entries/entry-schema';
import {
  canJoin,
  flightSeenBy,
  withCloses,
  withCrew,
  withJoined,
  withoutCrew,
} from '@/core/records/flight/flight-changes';
import { flightIdsOf, newFlight, opsFlightId, type Flight } from '@/core/records/flight/flight-record';
import { factsOf, newRevision, withImport, withRevision } from '@/core/records/flight/revisions';
import { flightReport } from '@/core/records/report/flight-report';
import type { ApiClient } from '@/services/types';

import { OPS } from './people';

// Few, so that most tests cross a page's end
const PER_PAGE = 5;

const readOnce = memoize((xml: string) => newRevision({ xml, document: readPlan(xml) }, '', ''));

// The server in memory, for tests that need thousands of runs or an exact order of events.
// tests/contract holds it to the same behaviour as the emulators.
export function memoryGround() {
  const flights = new Map<string, Flight>();
  const plans = new Map<string, PlanRevision>();
  const uploads = new Map<string, Entry>();
  const files = new Map<string, Uint8Array>();
  const served = new Map<string, unknown[]>();
  // A part set to null fails.
  const parts = Object.fromEntries(PART_NAMES.map((name) => [name, []])) as Record<
    PartName,
    unknown[] | null
  >;
  let clock = Date.parse('2027-01-15T07:00:00.000Z');
  const tick = () => new Date(++clock).toISOString();

  function read(flightId: string) {
    const flight = flights.get(flightId);
    return flight?.joinedToId ? read(flight.joinedToId) : flight;
  }

  function uploadsFor(flight: Flight) {
    return [...uploads.values()].filter(
      ({ flightId, ownerId }) =>
        flightIdsOf(flight).includes(flightId) && flight.everCrewIds.includes(ownerId),
    );
  }

  function save(changed: Flight) {
    let flight = changed;
    for (const imported of [...flights.values()].filter((other) => canJoin(changed, other))) {
      flight = withJoined(flight, imported, tick());
      flights.set(imported.id, { ...imported, joinedToId: flight.id, lastUpdatedUtc: tick() });
    }
    flights.set(flight.id, { ...withCloses(flight, uploadsFor(flight), tick()), lastUpdatedUtc: tick() });
  }

  function publish(flightId: string, file: PlanFile, crewIds: string[] = []) {
    const revision = newRevision(file, flightId, `revision-${plans.size + 1}`);
    const { revisionId, header } = revision;
    const summary = { revisionId, issuedUtc: tick(), onlyForId: null, header, facts: factsOf(revision) };
    plans.set(revisionId, revision);
    save(withCrew(withRevision(read(flightId) ?? newFlight(flightId, null, summary), summary), crewIds));
  }

  function reopen(flightId: string) {
    const flight = read(flightId);
    const reopening = {
      id: `reopening-${clock}`,
      reason: 'Wrong time',
      byEmail: OPS.email,
      reopenedUtc: tick(),
    };
    save({ ...flight, reopenings: [...flight.reopenings, reopening] });
  }

  function store(entry: Entry, userId: string) {
    const existing = uploads.get(entry.id);
    if (entry.ownerId !== userId || (existing && !isEqual(existing, entry)))
      throw new CallFailure('refused', 'Not yours');
    uploads.set(entry.id, entry);
  }

  function seenBy(flightId: string, userId: string, crew: 'crewIds' | 'everCrewIds' = 'everCrewIds') {
    if (!read(flightId)?.[crew].includes(userId)) throw new CallFailure('refused', 'Not your flight');
    return flightSeenBy(read(flightId), userId);
  }

  function partAnswers(known: KnownParts) {
    const answer = (name: PartName) => {
      const versions = { items: textHash(JSON.stringify(parts[name])), coverage: 'none' };
      const isPaged = pagedPartSchema.options.includes(name) && parts[name]?.length > PER_PAGE;
      const items = known[name]?.items === versions.items || isPaged ? null : parts[name];
      served.set(versions.items, parts[name]);
      return (
        parts[name] && { versions, items, coverage: known[name]?.coverage === versions.coverage ? null : [] }
      );
    };
    return Object.fromEntries(PART_NAMES.map((name) => [name, answer(name)]));
  }

  function pageOf(entries: Entry[], scope: unknown, known: string | null) {
    const [knownScope, knownCount] = JSON.parse(known ?? '[]');
    const from = isEqual(knownScope, scope) ? knownCount : 0;
    const to = Math.min(from + PER_PAGE, entries.length);
    return {
      entries: entries.slice(from, to),
      cursor: JSON.stringify([scope, to]),
      hasMore: to < entries.length,
    };
  }

  function apiFor(userId: string): ApiClient {
    function crewEntries(flight: Flight, known: string | null) {
      const entries = uploadsFor(flight).filter(
        ({ ownerId, kind }) => ownerId === userId || isSharedKind(kind),
      );
      return pageOf(entries, [flightIdsOf(flight), flight.everCrewIds], known);
    }

    function updateOf({ flightId, knownUpdatedUtc, knownEntries }) {
      const flight = read(flightId) && flightSeenBy(read(flightId), userId);
      if (!flight) return null;
      const isKnown = flight.id === flightId && flight.lastUpdatedUtc === knownUpdatedUtc;
      return { flight: isKnown ? null : flight, crewEntries: crewEntries(flight, knownEntries) };
    }

    const ownEntries = () =>
      [...uploads.values()].filter(({ flightId, ownerId }) => !flightId && ownerId === userId);

    return {
      async listFlights({ by, from, after }) {
        const listed = [...flights.values()].filter(
          (flight) =>
            flight.everCrewIds.includes(userId) &&
            flight[by] >= (from ?? '') &&
            (!after || flight[by] + flight.id < after.time + after.id),
        );
        const page = orderBy(listed, [by, 'id'], ['desc', 'desc']).slice(0, PER_PAGE);
        const last = page[PER_PAGE - 1];
        return {
          flightIds: uniq(page.map(({ id }) => read(id).id)),
          next: last ? { time: last[by], id: last.id } : null,
          readUtc: tick(),
        };
      },
      getPlan: async (flightId, revisionId) => ({
        ...plans.get(revisionId),
        flightId: seenBy(flightId, userId).id,
      }),
      async fetchTripData({ flightId, known, knownEntries }) {
        const flight = seenBy(flightId, userId, 'crewIds');
        return {
          flightUpdatedUtc: flight.lastUpdatedUtc,
          ...partAnswers(known),
          crewEntries: crewEntries(flight, knownEntries),
        };
      },
      async fetchPartPage({ version, baseVersion, offset }) {
        const rest = piecesOf(served.get(version), served.get(baseVersion) ?? []).slice(offset);
        return { pieces: rest.slice(0, PER_PAGE), baseVersion, hasMore: rest.length > PER_PAGE };
      },
      fetchCrewUpdates: async ({ known, own, ...request }) => ({
        ...partAnswers(known),
        flights: request.flights.map(updateOf),
        ownEntries: own && pageOf(ownEntries(), userId, own.knownEntries),
      }),
      async downloadChart(chart: ChartDoc) {
        if (!files.has(chart.version)) throw new CallFailure('unreachable', 'No such file');
        return files.get(chart.version);
      },
      sendEntry: async (entry) => store(entry, userId),
      async sendImport(entry, xml) {
        const { flightId, id: revisionId } = entry;
        store(entry, userId);
        if (!plans.has(revisionId)) plans.set(revisionId, { ...readOnce(xml), flightId, revisionId });
        save(withImport(read(flightId) ?? null, flightId, entry));
        const published = read(opsFlightId(entry.header));
        if (published && canJoin(published, read(flightId))) save(published);
        return seenBy(flightId, userId);
      },
      async sendClose(job, entries) {
        if (!read(job.flightId)) throw new CallFailure('broken', 'Not registered yet');
        const before = seenBy(job.flightId, userId);
        if (uploads.has(job.id)) return before;
        for (const entry of [...entries, job]) store(entry, userId);
        save(read(job.flightId));
        return seenBy(job.flightId, userId);
      },
    };
  }

  return {
    flights,
    plans,
    uploads,
    files,
    parts,
    apiFor,
    publish,
    reopen,
    disabledIds: new Set<string>(),
    assign: (flightId: string, pilotId: string) => save(withCrew(read(flightId), [pilotId])),
    unassign: (flightId: string, pilotId: string, removedUtc = tick()) =>
      save(withoutCrew(read(flightId), [pilotId], removedUtc)),
    setCancelled: (flightId: string, isCancelled: boolean) => save({ ...read(flightId), isCancelled }),
    report: (flightId: string, pilotId?: string) =>
      flightReport({
        pilotId,
        flight: read(flightId),
        revisions: [...plans.values()],
        entries: uploadsFor(read(flightId)),
      }),
  };
}

export type MemoryGround = ReturnType<typeof memoryGround>;
