import type { Instant } from '@/core/aviation/time';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import type { Entry } from '@/core/records/entries/entry-schema';
import { compareEntries, entriesOfKind } from '@/core/records/entries/merge';
import type { Flight } from '@/core/records/flight/flight-record';

export const COMMANDER_ROLE = 'Captain';

export const CREW_ROLES = [COMMANDER_ROLE, 'First officer'];

// The role that the pilot signed this briefing in, or else the one that ops gave them
export function roleOn(flight: Flight, entries: readonly Entry[], pilotId: string): string | null {
  const signOff = entriesOfKind(entries, 'signOff').findLast(({ ownerId }) => ownerId === pilotId);
  return signOff?.crewRole ?? flight.crewRoles[pilotId] ?? null;
}

// Format 1 kept no name for a pilot who recorded nothing.
export type CrewMember = { pilotId: string; name: string | null; role: string | null };

export function crewOf(flight: Flight, entries: readonly Entry[]): CrewMember[] {
  return flight.crewIds.map((pilotId) => {
    const own = entries.filter(({ ownerId }) => ownerId === pilotId);
    const signedAs = own.some(({ kind }) => kind === 'logSignature') ? COMMANDER_ROLE : null;
    return {
      pilotId,
      name: own.at(-1)?.ownerName ?? flight.crewNames[pilotId] ?? null,
      role: roleOn(flight, entries, pilotId) ?? signedAs,
    };
  });
}

// `hasChangedSince` is set when another pilot has recorded something after it.
export type LogSignature = { pilotName: string; signedUtc: Instant; hasChangedSince: boolean };

export function logSignatureOf(entries: readonly Entry[]): LogSignature | null {
  const signature = entriesOfKind(entries, 'logSignature').at(-1);
  if (!signature) return null;
  const hasChangedSince = entries.some(
    (entry) =>
      entry.ownerId !== signature.ownerId &&
      entry.kind !== 'close' &&
      isSharedKind(entry.kind) &&
      compareEntries(entry, signature) > 0,
  );
  return { pilotName: signature.ownerName, signedUtc: signature.madeUtc, hasChangedSince };
}
