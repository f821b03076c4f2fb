import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { fingerprintOf } from '@/core/readers/plan/fingerprint';
import { READER_VERSION } from '@/core/readers/plan/read-plan';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import { isFormat1, type EntryOf, type PlanFacts } from '@/core/records/entries/entry-schema';
import { newFlight, type Flight, type RevisionSummary } from '@/core/records/flight/flight-record';
import { FORMAT } from '@/core/records/flight/migrations';

export function newRevision({ xml, document }: PlanFile, flightId: string, revisionId: string): PlanRevision {
  return {
    ...document,
    flightId,
    revisionId,
    format: FORMAT,
    readerVersion: READER_VERSION,
    fingerprint: fingerprintOf(xml),
  };
}

export function needsRereading({ readerVersion }: PlanRevision): boolean {
  return readerVersion < READER_VERSION;
}

export function factsOf({ fingerprint, plan, airfields, firs }: PlanRevision): PlanFacts | null {
  if (!fingerprint) return null;
  return {
    fingerprint,
    computedUtc: plan.computedUtc,
    isReroute: plan.isReroute,
    registration: plan.registration,
    placeCount: airfields.length + firs.length,
  };
}

// One plan can come twice, as when ops publish what a pilot imported. It then goes by the owner's id.
export function mainRevisionId({ revisions }: Flight, revisionId: string): string {
  const named = revisions.find((summary) => summary.revisionId === revisionId);
  if (!named?.facts) return revisionId;
  const same = revisions.filter(({ facts }) => facts?.fingerprint === named.facts?.fingerprint);
  const main =
    same.findLast(({ onlyForId }) => onlyForId === null) ??
    same.find(({ onlyForId }) => onlyForId === named.onlyForId);
  return main?.revisionId ?? revisionId;
}

export function distinctRevisions(flight: Flight): RevisionSummary[] {
  return flight.revisions.filter(({ revisionId }) => mainRevisionId(flight, revisionId) === revisionId);
}

// The revisions that this pilot flies, oldest first. With null, those of the flight's owner.
export function revisionsFor(flight: Flight, pilotId: string | null): RevisionSummary[] {
  return distinctRevisions(flight).filter(({ onlyForId }) => onlyForId === null || onlyForId === pilotId);
}

export function currentRevision(flight: Flight, pilotId: string | null): RevisionSummary {
  const newest = revisionsFor(flight, pilotId).at(-1);
  if (!newest) throw new Error(`Flight ${flight.id} has no plan`);
  return newest;
}

export function wasComputedBefore(
  first: Instant | null | undefined,
  second: Instant | null | undefined,
): boolean {
  return Boolean(first && second && first < second);
}

// By when they were computed, and then by when they were issued
function comesAfter(summary: RevisionSummary, other: RevisionSummary): boolean {
  if (wasComputedBefore(summary.facts?.computedUtc, other.facts?.computedUtc)) return false;
  return (
    wasComputedBefore(other.facts?.computedUtc, summary.facts?.computedUtc) ||
    summary.issuedUtc >= other.issuedUtc
  );
}

export function withRevision(flight: Flight, summary: RevisionSummary): Flight {
  const { revisions } = flight;
  if (revisions.some(({ revisionId }) => revisionId === summary.revisionId)) return flight;
  const position = revisions.findLastIndex((other) => comesAfter(summary, other)) + 1;
  const revised = {
    ...flight,
    revisions: [...revisions.slice(0, position), summary, ...revisions.slice(position)],
  };
  return { ...revised, ...currentRevision(revised, null).header };
}

// The phone shows an import with this before it is sent, and the server stores the same result.
export function withImport(flight: Flight | null, flightId: string, entry: EntryOf<'import'>): Flight {
  const { id: revisionId, ownerId, issuedUtc, header, facts = null } = entry;
  const summary = { revisionId, issuedUtc, onlyForId: null, header, facts };
  if (!flight) return { ...newFlight(flightId, ownerId, summary), beganInFormat1: isFormat1(entry) };
  // A phone that was offline may not have known of the close. The flight's own plan then stays as it was.
  const isAfterClose = flight.receivedUtc !== null && entry.madeUtc > flight.receivedUtc;
  return withRevision(flight, {
    ...summary,
    onlyForId: flight.ownerId === ownerId && !isAfterClose ? null : ownerId,
  });
}
