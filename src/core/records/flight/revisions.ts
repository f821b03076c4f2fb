import { sortBy } from 'es-toolkit';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { fingerprintOf } from '@/core/readers/plan/fingerprint';
import { READER_VERSION } from '@/core/readers/plan/read-plan';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import type { EntryOf } from '@/core/records/entries/entry-schema';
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

// The revisions that this pilot flies, oldest first. With null, those of the flight's owner.
export function revisionsFor(flight: Flight, pilotId: string | null): RevisionSummary[] {
  return flight.revisions.filter(({ onlyForId }) => onlyForId === null || onlyForId === pilotId);
}

export function currentRevision(flight: Flight, pilotId: string | null): RevisionSummary {
  const newest = revisionsFor(flight, pilotId).at(-1);
  if (!newest) throw new Error(`Flight ${flight.id} has no plan`);
  return newest;
}

export function withRevision(flight: Flight, summary: RevisionSummary): Flight {
  if (flight.revisions.some(({ revisionId }) => revisionId === summary.revisionId)) return flight;
  const revised = { ...flight, revisions: sortBy([...flight.revisions, summary], ['issuedUtc']) };
  return { ...revised, ...currentRevision(revised, null).header };
}

// The phone shows an import with this before it is sent, and the server stores the same result.
export function withImport(flight: Flight | null, flightId: string, entry: EntryOf<'import'>): Flight {
  const { id: revisionId, ownerId, issuedUtc, header } = entry;
  if (flight) {
    const onlyForId = flight.ownerId === ownerId ? null : ownerId;
    return withRevision(flight, { revisionId, issuedUtc, onlyForId, header });
  }
  return newFlight(flightId, ownerId, { revisionId, issuedUtc, onlyForId: null, header });
}
