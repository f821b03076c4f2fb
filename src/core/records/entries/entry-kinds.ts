import type { Entry, EntryKind, EntryOf } from '@/core/records/entries/entry-schema';
import { waypointKey } from '@/core/records/entries/trip-bodies';

type KindRules<Kind extends EntryKind> = {
  // Goes to the rest of the crew and into the report
  isShared: boolean;
  // Names the field or record that an entry sets. Of the entries with one key, one counts.
  mergeKey: (entry: EntryOf<Kind>) => string;
};

function eachCounts({ id }: Entry): string {
  return id;
}

// A new kind does not compile until it has a row here, in entry-wording.ts and in entry-checks.ts.
const KINDS: { [Kind in EntryKind]: KindRules<Kind> } = {
  import: { isShared: true, mergeKey: eachCounts },
  readMark: { isShared: false, mergeKey: ({ noticeId, version }) => `${noticeId}/${version}` },
  minima: { isShared: false, mergeKey: ({ icao }) => icao },
  recalc: { isShared: true, mergeKey: eachCounts },
  signOff: { isShared: true, mergeKey: eachCounts },
  time: { isShared: true, mergeKey: ({ field }) => field },
  fuel: { isShared: true, mergeKey: ({ field }) => field },
  waypointTime: { isShared: true, mergeKey: waypointKey },
  waypointFuel: { isShared: true, mergeKey: waypointKey },
  delay: { isShared: true, mergeKey: ({ delayId }) => delayId },
  arrival: { isShared: true, mergeKey: () => 'arrivalIcao' },
  remark: { isShared: true, mergeKey: ({ field }) => field },
  close: { isShared: true, mergeKey: eachCounts },
  note: { isShared: false, mergeKey: ({ noteId }) => noteId },
};

// A kind that this version does not know may be private, so it is not shared.
export function isSharedKind(kind: unknown): boolean {
  return Object.entries(KINDS).some(([name, { isShared }]) => name === kind && isShared);
}

export function mergeKeyOf<Kind extends EntryKind>(entry: EntryOf<Kind> & { kind: Kind }): string {
  return KINDS[entry.kind as Kind].mergeKey(entry);
}
