import { mergeKeyOf } from '@/core/records/entries/entry-kinds';
import type { Entry, EntryKind, EntryOf } from '@/core/records/entries/entry-schema';

// Ids break ties, so every phone and the server put the same entries in the same order.
export function compareEntries(a: Entry, b: Entry): number {
  return a.sequence - b.sequence || Number(a.id > b.id) - Number(a.id < b.id);
}

// Oldest first
export function entriesOfKind<Kind extends EntryKind>(
  entries: readonly Entry[],
  kind: Kind,
): EntryOf<Kind>[] {
  return entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind).sort(compareEntries);
}

// The entry that counts for each field or record, in the order that each was first recorded.
export function latestEntries<Kind extends EntryKind>(
  entries: readonly Entry[],
  kind: Kind,
): Map<string, EntryOf<Kind>> {
  return new Map(entriesOfKind(entries, kind).map((entry) => [mergeKeyOf(entry), entry]));
}
