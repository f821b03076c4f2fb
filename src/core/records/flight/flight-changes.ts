import { difference, differenceBy, intersection, pick, sortBy, union } from 'es-toolkit';

import type { Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { countingClose } from '@/core/records/flight/counting';
import { opsFlightId, type Flight } from '@/core/records/flight/flight-record';
import { currentRevision, revisionsFor, withRevision } from '@/core/records/flight/revisions';

export function withCrew(flight: Flight, pilotIds: string[]): Flight {
  return {
    ...flight,
    crewIds: union(flight.crewIds, pilotIds),
    everCrewIds: union(flight.everCrewIds, pilotIds),
    removals: flight.removals.filter(({ pilotId }) => !pilotIds.includes(pilotId)),
  };
}

export function withoutCrew(flight: Flight, pilotIds: string[], removedUtc: Instant): Flight {
  const removals = intersection(flight.crewIds, pilotIds).map((pilotId) => ({ pilotId, removedUtc }));
  return {
    ...flight,
    crewIds: difference(flight.crewIds, pilotIds),
    removals: [...flight.removals, ...removals],
  };
}

// Having the file gives nobody access, so only an import by the flight's own crew joins it.
export function canJoin(flight: Flight, imported: Flight): boolean {
  const { ownerId, joinedToId, isCancelled } = imported;
  if (ownerId === null || joinedToId !== null || isCancelled) return false;
  return opsFlightId(imported) === flight.id && flight.crewIds.includes(ownerId);
}

export function withJoined(flight: Flight, imported: Flight, now: Instant): Flight {
  // Anyone else whom ops put on the import becomes former crew.
  const otherIds = difference(imported.everCrewIds, flight.everCrewIds);
  const joined = {
    ...withoutCrew(withCrew(flight, otherIds), otherIds, now),
    joinedIds: union(flight.joinedIds, [imported.id]),
    crewRoles: { ...imported.crewRoles, ...flight.crewRoles },
    opsNotices: [
      ...flight.opsNotices,
      ...differenceBy(imported.opsNotices, flight.opsNotices, ({ id }) => id),
    ],
    reopenings: sortBy([...flight.reopenings, ...imported.reopenings], ['reopenedUtc']),
    beganInFormat1: flight.beganInFormat1 || imported.beganInFormat1,
    receivedUtc: flight.receivedUtc ?? imported.receivedUtc,
  };
  return imported.revisions
    .map((summary) => ({ ...summary, onlyForId: summary.onlyForId ?? imported.ownerId }))
    .reduce(withRevision, joined);
}

// Which close counts depends on the crew and the reopenings, so this follows every change to either.
export function withCloses(flight: Flight, closes: readonly Entry[], now: Instant): Flight {
  return { ...flight, receivedUtc: countingClose(flight, closes) ? (flight.receivedUtc ?? now) : null };
}

// Former crew get only the header and the plans that they had. Null for anyone who was never on the flight.
export function flightSeenBy(flight: Flight, pilotId: string): Flight | null {
  if (flight.crewIds.includes(pilotId)) return flight;
  const removal = flight.removals.find((removed) => removed.pilotId === pilotId);
  if (!removal) return null;

  const [first] = revisionsFor(flight, null);
  const revisions = flight.revisions.filter(
    (summary) =>
      summary === first ||
      summary.onlyForId === pilotId ||
      (summary.onlyForId === null && summary.issuedUtc <= removal.removedUtc),
  );
  const seen = {
    ...flight,
    revisions,
    crewIds: [],
    everCrewIds: [pilotId],
    crewRoles: pick(flight.crewRoles, [pilotId]),
    crewNames: {},
    removals: [removal],
    reopenings: [],
    opsNotices: [],
    isCancelled: false,
    receivedUtc: null,
  };
  return { ...seen, ...currentRevision(seen, null).header };
}
