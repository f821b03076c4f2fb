import type { BodyOf, EntryKind } from '@/core/records/entries/entry-schema';
import { waypointKey } from '@/core/records/entries/trip-bodies';

type KindRules<Kind extends EntryKind> = {
  // Goes to the rest of the crew and into the report
  isShared: boolean;
  // Names the field or record that an entry sets. Null for a kind whose entries each stand alone.
  mergeKey: ((body: BodyOf<Kind>) => string) | null;
  // For two entries made unaware of each other. Left out, the later shows and the other is a difference.
  whenUnaware?: 'mergeEdits' | 'keepBoth';
};

// A new kind does not compile until it has a row here, in entry-wording.ts and in entry-checks.ts.
const KINDS: { [Kind in EntryKind]: KindRules<Kind> } = {
  import: { isShared: true, mergeKey: null },
  readMark: { isShared: false, mergeKey: ({ noticeId, version }) => `${noticeId}/${version}` },
  minima: { isShared: false, mergeKey: ({ icao }) => icao },
  recalc: { isShared: true, mergeKey: ({ revisionId }) => revisionId },
  signOff: { isShared: true, mergeKey: null },
  time: { isShared: true, mergeKey: ({ field }) => field },
  fuel: { isShared: true, mergeKey: ({ field }) => field },
  waypointTime: { isShared: true, mergeKey: waypointKey },
  waypointFuel: { isShared: true, mergeKey: waypointKey },
  waypointLevel: { isShared: true, mergeKey: waypointKey },
  directTo: { isShared: true, mergeKey: waypointKey },
  event: { isShared: true, mergeKey: ({ eventId }) => eventId, whenUnaware: 'mergeEdits' },
  delay: { isShared: true, mergeKey: ({ delayId }) => delayId, whenUnaware: 'mergeEdits' },
  arrival: { isShared: true, mergeKey: () => 'arrivalIcao' },
  remark: { isShared: true, mergeKey: ({ field }) => field },
  persons: { isShared: true, mergeKey: () => 'personsOnBoard' },
  logSignature: { isShared: true, mergeKey: null },
  close: { isShared: true, mergeKey: null },
  note: { isShared: false, mergeKey: ({ noteId }) => noteId, whenUnaware: 'keepBoth' },
};

// A kind that this version does not know may be private, so it is not shared.
export function isSharedKind(kind: unknown): boolean {
  return Object.entries(KINDS).some(([name, { isShared }]) => name === kind && isShared);
}

export function mergeKeyOf<Kind extends EntryKind>(body: BodyOf<Kind> & { kind: Kind }): string | null {
  return KINDS[body.kind as Kind].mergeKey?.(body) ?? null;
}

export function whenUnaware(kind: EntryKind): KindRules<EntryKind>['whenUnaware'] {
  return KINDS[kind].whenUnaware;
}
