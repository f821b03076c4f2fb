import { sortBy } from 'es-toolkit';

import type { EntryOf } from '@/aviation/entries/entry-schema';
import type { Flight, RevisionStamp } from '@/aviation/flight/flight-record';

// The revisions that this pilot flies, oldest first. With null, those of the flight's owner.
export function revisionsFor(flight: Flight, pilotId: string | null): RevisionStamp[] {
  return flight.revisions.filter(({ onlyForId }) => onlyForId === null || onlyForId === pilotId);
}

export function currentRevision(flight: Flight, pilotId: string | null): RevisionStamp {
  const newest = revisionsFor(flight, pilotId).at(-1);
  if (!newest) throw new Error(`Flight ${flight.id} has no plan`);
  return newest;
}

export function withRevision(flight: Flight, stamp: RevisionStamp): Flight {
  if (flight.revisions.some(({ revisionId }) => revisionId === stamp.revisionId)) return flight;
  const revised = { ...flight, revisions: sortBy([...flight.revisions, stamp], ['issuedUtc']) };
  return { ...revised, ...currentRevision(revised, null).header };
}

// The phone shows an import with this before it is sent, and the server stores the same result.
export function withImport(flight: Flight | null, flightId: string, entry: EntryOf<'import'>): Flight {
  const { id: revisionId, ownerId, issuedUtc, header } = entry;
  if (flight) {
    const onlyForId = flight.ownerId === ownerId ? null : ownerId;
    return withRevision(flight, { revisionId, issuedUtc, onlyForId, header });
  }
  return {
    ...header,
    id: flightId,
    ownerId,
    crewIds: [ownerId],
    everCrewIds: [ownerId],
    revisions: [{ revisionId, issuedUtc, onlyForId: null, header }],
    isCancelled: false,
    receivedUtc: null,
    lastUpdatedUtc: issuedUtc,
  };
}
