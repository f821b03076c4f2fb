import { groupBy, isEqual, partition } from 'es-toolkit';

import type { Instant } from '@/core/aviation/time';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import { isFormat1, type BodyOf, type Entry, type EntryOf } from '@/core/records/entries/entry-schema';
import { compareEntries, entriesOfKind, entryValue, fieldSetBy, isClear } from '@/core/records/entries/merge';
import { MAX_SEEN_IDS } from '@/core/records/entries/trip-bodies';
import type { Flight } from '@/core/records/flight/flight-record';
import { mainRevisionId } from '@/core/records/flight/revisions';
import { delaysOf } from '@/core/records/trip/delays';
import { logFigures } from '@/core/records/trip/trip-comparison';
import { tripLogOf } from '@/core/records/trip/trip-log';

// An entry that is kept and listed, although it came after the close or from former crew
export type ListedEntry = {
  entry: Entry;
  reason: 'afterClose' | 'afterRemoval' | 'formerCrew';
  isCounted: boolean;
};

// The log, the state and the report all follow from `counted`.
type CountedEntries = { counted: Entry[]; listed: ListedEntry[] };

function isExempt(flight: Flight, entry: Entry): boolean {
  return !isSharedKind(entry.kind) || (flight.beganInFormat1 && isFormat1(entry));
}

// When the entry's pilot was taken off the flight
function removalOf(flight: Flight, entry: Entry): Instant | null {
  const removal = flight.removals.find(({ pilotId }) => pilotId === entry.ownerId);
  return removal && !isExempt(flight, entry) ? removal.removedUtc : null;
}

// The earliest close by the present crew that names the current reopening
export function countingClose(flight: Flight, entries: readonly Entry[]): EntryOf<'close'> | null {
  const current = flight.reopenings.at(-1)?.id ?? null;
  const closes = entriesOfKind(entries, 'close').filter(
    (close) => flight.everCrewIds.includes(close.ownerId) && !removalOf(flight, close),
  );
  return closes.find(({ reopeningId = null }) => reopeningId === current) ?? null;
}

export function closeBody(flight: Flight, seen: readonly Entry[], now: Instant): BodyOf<'close'> {
  const ahead = seen.filter(({ kind, madeUtc }) => madeUtc > now && isSharedKind(kind));
  return {
    kind: 'close',
    reopeningId: flight.reopenings.at(-1)?.id ?? null,
    seenIds: ahead.map(({ id }) => id).slice(-MAX_SEEN_IDS),
  };
}

function isFilled(entry: Entry, others: Entry[]): boolean {
  const field = fieldSetBy(entry, others);
  return field !== null && !isClear(field.standing);
}

// The delay total and the fuel used are closed figures too, although no one entry gives them.
function changesClosedFigure(entry: Entry, closed: Entry[]): boolean {
  if (entry.kind === 'delay') return delaysOf(closed).length > 0;
  if (entry.kind === 'fuel' && entry.field === 'fuelUsedKg')
    return logFigures(tripLogOf(closed)).usedKg !== null;
  return isFilled(entry, closed);
}

// False once the present crew have recorded the same, or anyone has corrected it.
function stillDiffers(entry: Entry, present: Entry[], all: Entry[]): boolean {
  const standing = fieldSetBy(entry, present)?.standing;
  if (isClear(entry) || (standing && isEqual(entryValue(standing), entryValue(entry)))) return false;
  return !all.some(({ replaces }) => replaces?.includes(entry.id));
}

function onMainRevision(flight: Flight, entry: Entry): Entry {
  if (!('revisionId' in entry) || !entry.revisionId) return entry;
  const revisionId = mainRevisionId(flight, entry.revisionId);
  return revisionId === entry.revisionId ? entry : { ...entry, revisionId };
}

// Any pilot can upload an entry that names any flight, so only those by its own crew are looked at.
export function countEntries(flight: Flight, entries: readonly Entry[]): CountedEntries {
  const byCrew = entries
    .filter(({ ownerId }) => flight.everCrewIds.includes(ownerId))
    .map((entry) => onMainRevision(flight, entry))
    .sort(compareEntries);
  const close = countingClose(flight, byCrew);

  function groupOf(entry: Entry): 'present' | 'formerCrew' | 'afterClose' | 'afterRemoval' | 'otherClose' {
    const removedUtc = removalOf(flight, entry);
    if (removedUtc && (entry.madeUtc > removedUtc || entry.kind === 'close')) return 'afterRemoval';
    if (entry.kind === 'close' && entry !== close) return 'otherClose';
    const isAfterClose = close && entry.madeUtc > close.madeUtc && !close.seenIds?.includes(entry.id);
    if (isAfterClose && !isExempt(flight, entry)) return 'afterClose';
    return removedUtc ? 'formerCrew' : 'present';
  }

  const { present = [], formerCrew = [], afterClose = [], afterRemoval = [] } = groupBy(byCrew, groupOf);
  const [overruled, filling] = partition(formerCrew, (entry) => isFilled(entry, present));
  const closed = [...present, ...filling];
  const lateFilling = afterClose.filter((entry) => !changesClosedFigure(entry, closed));

  return {
    counted: [...closed, ...lateFilling],
    listed: [
      ...overruled
        .filter((entry) => stillDiffers(entry, present, byCrew))
        .map((entry): ListedEntry => ({ entry, reason: 'formerCrew', isCounted: false })),
      ...afterRemoval.map((entry): ListedEntry => ({ entry, reason: 'afterRemoval', isCounted: false })),
      ...afterClose.map((entry): ListedEntry => ({
        entry,
        reason: 'afterClose',
        isCounted: lateFilling.includes(entry),
      })),
    ],
  };
}
