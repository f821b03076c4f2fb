import { difference, isEqual, partition, pick, pickBy, uniq, uniqBy } from 'es-toolkit';

import { mergeKeyOf, whenUnaware } from '@/core/records/entries/entry-kinds';
import {
  isFormat1,
  MAX_REPLACED,
  type Entry,
  type EntryBody,
  type EntryKind,
  type EntryOf,
} from '@/core/records/entries/entry-schema';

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

export function isClear(body: EntryBody): boolean {
  return 'value' in body && body.value === null;
}

export function entryValue(body: EntryBody): unknown {
  if (body.kind === 'recalc') return body.extra && pick(body, ['zfwKg', 'blockFuelKg', 'taxiFuelKg']);
  return 'value' in body ? body.value : undefined;
}

// One field or record, with every entry that has set it
type Field<Of extends Entry = Entry> = {
  // Oldest first
  entries: Of[];
  standing: Of;
  // Other values that nobody has corrected or cleared
  rivals: Of[];
};

// Newest first. A format-1 entry names nothing that it replaces, so of those each pilot's last word is left.
function unreplaced<Of extends Entry>(entries: Of[], replacedIds: Set<string>): Of[] {
  const lastWords = uniqBy([...entries].reverse(), (entry) =>
    isFormat1(entry) ? `by ${entry.ownerId}` : entry.id,
  );
  return lastWords.filter(({ id }) => !replacedIds.has(id));
}

// Each part of a record takes the latest edit of that part. They are rivals only if two edited the same part.
function mergeEdits<Of extends Entry>(entries: Of[], latest: Of, others: Of[]): Field<Of> {
  const edits = [latest, ...others];
  const shared = entries.filter(({ id }) => edits.every(({ replaces }) => replaces?.includes(id)));
  const [original] = unreplaced(shared, replacedIdsIn(shared));
  const before: Record<string, unknown> = { ...(original && (entryValue(original) as object)) };
  const changesIn = (edit: Of): object =>
    pickBy(entryValue(edit) as typeof before, (value, part) => value !== before[part]);

  const value = Object.assign({}, before, ...edits.map(changesIn).reverse());
  const rivals = others.filter((edit) => !isEqual(value, { ...value, ...changesIn(edit) }));
  return { entries, standing: { ...latest, value }, rivals };
}

export function replacedIdsIn(entries: Entry[]): Set<string> {
  return new Set(entries.flatMap(({ replaces = [] }) => replaces));
}

function fieldOf<Of extends Entry>(entries: Of[], replacedIds: Set<string>): Field<Of> | null {
  // A clear removes only what it names, so it never beats a value. In format 1 the highest sequence did.
  const [clears, values] = partition(
    unreplaced(entries, replacedIds),
    (entry) => isClear(entry) && !isFormat1(entry),
  );
  const [standing = clears[0], ...others] = values;
  if (!standing) return null;
  if (others.length > 0 && whenUnaware(standing.kind) === 'mergeEdits' && !values.some(isFormat1)) {
    return mergeEdits(entries, standing, others);
  }
  return {
    entries,
    standing,
    rivals: others.filter((other) => !isEqual(entryValue(other), entryValue(standing))),
  };
}

// By merge key, in the order that each was first recorded
export function fieldsOf<Kind extends EntryKind>(
  entries: readonly Entry[],
  kind: Kind,
): Map<string, Field<EntryOf<Kind>>> {
  const ofKind = entriesOfKind(entries, kind);
  const byKey = new Map<string, EntryOf<Kind>[]>();
  for (const entry of ofKind) {
    const key = mergeKeyOf<EntryKind>(entry) ?? entry.id;
    byKey.set(key, [...(byKey.get(key) ?? []), entry]);
  }

  const replacedIds = replacedIdsIn(ofKind);
  const fields = new Map<string, Field<EntryOf<Kind>>>();
  for (const [key, ofKey] of byKey) {
    const field = fieldOf(ofKey, replacedIds);
    if (!field) continue;
    const setApart = whenUnaware(kind) === 'keepBoth' ? field.rivals : [];
    fields.set(key, {
      ...field,
      entries: difference(ofKey, setApart),
      rivals: difference(field.rivals, setApart),
    });
    for (const rival of setApart) fields.set(rival.id, { entries: [rival], standing: rival, rivals: [] });
  }
  return fields;
}

export function allFields(entries: readonly Entry[]): Field[] {
  return uniq(entries.map(({ kind }) => kind)).flatMap((kind) => [...fieldsOf(entries, kind).values()]);
}

// The entry that shows for each field or record
export function standingEntries<Kind extends EntryKind>(
  entries: readonly Entry[],
  kind: Kind,
): Map<string, EntryOf<Kind>> {
  return new Map([...fieldsOf(entries, kind)].map(([key, { standing }]) => [key, standing]));
}

export function fieldSetBy(body: EntryBody, entries: readonly Entry[]): Field | null {
  const key = mergeKeyOf(body);
  return key === null ? null : (fieldsOf(entries, body.kind).get(key) ?? null);
}

// What a new entry replaces among those that its pilot has seen. A clear takes only the value that shows.
export function idsReplacedBy(body: EntryBody, seen: readonly Entry[]): string[] {
  const field = fieldSetBy(body, seen);
  if (!field) return [];
  const { entries, standing, rivals } = field;
  const earlier = difference(entries, rivals).reverse();
  const replaced = [standing, ...(isClear(body) ? [] : rivals), ...earlier];
  // Earlier ones too, since an entry between may arrive late or may not count.
  return uniq([...replaced.map(({ id }) => id), ...(standing.replaces ?? [])]).slice(0, MAX_REPLACED);
}
