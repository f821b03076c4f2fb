import { takeRightWhile } from 'es-toolkit';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { cutToMinute } from '@/core/aviation/time';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import type { Flight } from '@/core/records/flight/flight-record';
import { revisionsFor } from '@/core/records/flight/revisions';

export type FlightHistory = { flight: Flight; revisions: readonly PlanRevision[]; entries: readonly Entry[] };

// The off-block time and each correction of it, oldest first. Clearing the time starts afresh.
export function offBlockRecords(entries: readonly Entry[]): EntryOf<'time'>[] {
  const records = entriesOfKind(entries, 'time').filter(({ field }) => field === 'offBlockUtc');
  return takeRightWhile(records, ({ value }) => value !== null);
}

// The plan that the whole flight is compared with. Until off-block it is the pilot's newest.
export function offBlockRevision(history: FlightHistory, pilotId: string | null): PlanRevision {
  const { flight, revisions, entries } = history;
  const records = offBlockRecords(entries);
  const offBlockUtc = records.at(-1)?.value;
  const issueOrder = flight.revisions.map(({ revisionId }) => revisionId);

  const candidates = revisionsFor(flight, pilotId).flatMap(({ revisionId, issuedUtc }) => {
    const revision = revisions.find((candidate) => candidate.revisionId === revisionId);
    if (!revision) return [];
    // Off-block can be typed hours later, when the phone holds a plan that was issued in flight.
    const cameLater = Boolean(offBlockUtc && cutToMinute(issuedUtc) > offBlockUtc);
    // And a plan that ops issued in time may not have reached the phone.
    const nextRecord = records.find(({ madeUtc }) => madeUtc >= issuedUtc);
    const wasMissed =
      nextRecord && issueOrder.indexOf(nextRecord.revisionId) < issueOrder.indexOf(revisionId);
    return { revision, wasCurrent: !cameLater && !wasMissed && !revision.plan.isReroute };
  });

  const chosen =
    candidates.findLast(({ wasCurrent }) => wasCurrent) ??
    candidates.find(({ revision }) => revision.revisionId === records[0]?.revisionId) ??
    candidates[0];
  if (!chosen) throw new Error(`Flight ${flight.id} has no plan`);
  return chosen.revision;
}
