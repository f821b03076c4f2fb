import { isEqual } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { KnownParts } from '@/core/api/crew-calls';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { readPlan } from '@/core/readers/plan/read-plan';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import type { Entry } from '@/core/records/entries/entry-schema';
import { compareEntries } from '@/core/records/entries/merge';
import { newFlight, type Flight } from '@/core/records/flight/flight-record';
import { newRevision, withImport, withRevision } from '@/core/records/flight/revisions';
import type { ApiClient } from '@/services/types';

// The server in memory, for tests that need thousands of runs or an exact order of events.
// tests/contract holds it to the same behaviour as the emulators.
export function memoryGround() {
  const flights = new Map<string, Flight>();
  const plans = new Map<string, PlanRevision>();
  const uploads = new Map<string, Entry>();
  const files = new Map<string, Uint8Array>();
  // A part set to null fails.
  const parts = Object.fromEntries(PART_NAMES.map((name) => [name, []])) as Record<
    PartName,
    unknown[] | null
  >;
  let clock = Date.parse('2027-01-15T07:00:00.000Z');
  const tick = () => new Date(++clock).toISOString();

  function change(flightId: string, fields: Partial<Flight>) {
    flights.set(flightId, { ...flights.get(flightId), ...fields, lastUpdatedUtc: tick() });
    return flights.get(flightId);
  }

  function publish(flightId: string, file: PlanFile, crewIds: string[]) {
    const revisionId = `revision-${plans.size + 1}`;
    const summary = { revisionId, issuedUtc: tick(), onlyForId: null, header: file.document.header };
    const blank = { ...newFlight(flightId, null, summary), crewIds, everCrewIds: crewIds };
    plans.set(revisionId, newRevision(file, flightId, revisionId));
    change(flightId, withRevision(flights.get(flightId) ?? blank, summary));
  }

  function store(entry: Entry, userId: string) {
    const existing = uploads.get(entry.id);
    if (entry.ownerId !== userId || (existing && !isEqual(existing, entry)))
      throw new CallFailure('refused', 'Not yours');
    uploads.set(entry.id, entry);
  }

  function assigned(flightId: string, userId: string) {
    const flight = flights.get(flightId);
    if (!flight?.crewIds.includes(userId)) throw new CallFailure('refused', 'Not your flight');
    return flight;
  }

  function partAnswers(known: KnownParts) {
    const answer = (name: PartName) => {
      const versions = { items: JSON.stringify(parts[name]), coverage: 'none' };
      const items = known[name]?.items === versions.items ? null : parts[name];
      return parts[name] && { versions, items, coverage: [] };
    };
    return Object.fromEntries(PART_NAMES.map((name) => [name, answer(name)]));
  }

  const entriesOf = (flightId: string) =>
    [...uploads.values()].filter(
      (entry) =>
        entry.flightId === flightId &&
        isSharedKind(entry.kind) &&
        flights.get(flightId)?.everCrewIds.includes(entry.ownerId),
    );

  function crewEntries(flightId: string, known: string | null) {
    const entries = entriesOf(flightId);
    return { version: String(entries.length), entries: known === String(entries.length) ? null : entries };
  }

  function apiFor(userId: string): ApiClient {
    return {
      listFlights: async (since) =>
        [...flights.values()].filter(
          (flight) => flight.crewIds.includes(userId) && flight.lastUpdatedUtc >= (since ?? ''),
        ),
      getFlight: async (flightId) => assigned(flightId, userId),
      getPlan: async (flightId, revisionId) => assigned(flightId, userId) && plans.get(revisionId),
      async listOwnEntries(after) {
        const entries = [...uploads.values()]
          .filter((entry) => entry.ownerId === userId && (!after || compareEntries(entry, after) > 0))
          .sort(compareEntries);
        const last = entries.at(-1);
        return { entries, next: last ? { sequence: last.sequence, id: last.id } : null };
      },
      fetchTripData: async ({ flightId, known, knownEntries }) => ({
        flightUpdatedUtc: assigned(flightId, userId).lastUpdatedUtc,
        ...partAnswers(known),
        crewEntries: crewEntries(flightId, knownEntries),
      }),
      fetchCrewUpdates: async (request) => ({
        ...partAnswers(request.known),
        crewEntries: Object.fromEntries(
          request.flights
            .filter(({ flightId }) => flights.get(flightId)?.crewIds.includes(userId))
            .map(({ flightId, knownEntries }) => [flightId, crewEntries(flightId, knownEntries)]),
        ),
      }),
      async downloadChart(chart: ChartDoc) {
        if (!files.has(chart.version)) throw new CallFailure('unreachable', 'No such file');
        return files.get(chart.version);
      },
      sendEntry: async (entry) => store(entry, userId),
      async sendImport(entry, xml) {
        const { flightId, id: revisionId } = entry;
        store(entry, userId);
        plans.set(
          revisionId,
          plans.get(revisionId) ?? newRevision({ xml, document: readPlan(xml) }, flightId, revisionId),
        );
        return change(flightId, withImport(flights.get(flightId) ?? null, flightId, entry));
      },
      async sendClose(job, entries) {
        const flight = flights.get(job.flightId);
        if (!flight) throw new CallFailure('broken', 'Not registered yet');
        if (!flight.everCrewIds.includes(userId)) throw new CallFailure('refused', 'Not your flight');
        for (const entry of [...entries, job]) store(entry, userId);
        return flight.receivedUtc ?? change(flight.id, { receivedUtc: tick() }).receivedUtc;
      },
    };
  }

  return {
    flights,
    plans,
    uploads,
    files,
    parts,
    publish,
    change,
    entriesOf,
    apiFor,
    disabledIds: new Set<string>(),
  };
}

export type MemoryGround = ReturnType<typeof memoryGround>;
