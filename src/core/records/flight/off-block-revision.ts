import { compact, takeRightWhile, without } from 'es-toolkit';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { cutToMinute } from '@/core/aviation/time';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { fieldsOf } from '@/core/records/entries/merge';
import type { Flight, RevisionSummary } from '@/core/records/flight/flight-record';
import { revisionsFor } from '@/core/records/flight/revisions';

export type FlightHistory = { flight: Flight; revisions: readonly PlanRevision[]; entries: readonly Entry[] };

// The off-block time and each correction of it, the one that stands last. Clearing the time starts afresh.
export function offBlockRecords(entries: readonly Entry[]): EntryOf<'time'>[] {
  const field = fieldsOf(entries, 'time').get('offBlockUtc');
  if (!field?.standing.value) return [];
  const others = takeRightWhile(without(field.entries, field.standing), ({ value }) => value !== null);
  return [...others, field.standing];
}

type Candidate = RevisionSummary & { isReroute: boolean };

function currentAtOffBlock<Of extends Candidate>(
  flight: Flight,
  entries: readonly Entry[],
  candidates: Of[],
): Of | undefined {
  const records = offBlockRecords(entries);
  const offBlockUtc = records.at(-1)?.value;
  const issueOrder = flight.revisions.map(({ revisionId }) => revisionId);

  function wasCurrent({ revisionId, issuedUtc, isReroute }: Candidate): boolean {
    // Off-block can be typed hours later, when the phone holds a plan that was issued in flight.
    const cameLater = offBlockUtc && cutToMinute(issuedUtc) > offBlockUtc;
    // And a plan that ops issued in time may not have reached the phone.
    const nextRecord = records.find(({ madeUtc }) => madeUtc >= issuedUtc);
    const wasMissed =
      nextRecord && issueOrder.indexOf(nextRecord.revisionId) < issueOrder.indexOf(revisionId);
    return !cameLater && !wasMissed && !isReroute;
  }

  return (
    candidates.findLast(wasCurrent) ??
    candidates.find(({ revisionId }) => revisionId === records[0]?.revisionId) ??
    candidates[0]
  );
}

// The plan that the whole flight is compared with. Until off-block it is the pilot's newest.
export function offBlockRevision(
  { flight, revisions, entries }: FlightHistory,
  pilotId: string | null,
): PlanRevision {
  const candidates = revisionsFor(flight, pilotId).flatMap((summary) => {
    const revision = revisions.find(({ revisionId }) => revisionId === summary.revisionId);
    return revision ? { ...summary, revision, isReroute: revision.plan.isReroute } : [];
  });
  const chosen = currentAtOffBlock(flight, entries, candidates);
  if (!chosen) throw new Error(`Flight ${flight.id} has no plan`);
  return chosen.revision;
}

// All that a phone needs of a flight that ops may have revised thirty times. A format-1 revision can't be
// judged without its plan.
export function revisionsInUse(flight: Flight, entries: readonly Entry[]): RevisionSummary[] {
  const flown = flight.everCrewIds.flatMap((pilotId) => {
    const candidates = revisionsFor(flight, pilotId).map((summary) => ({
      ...summary,
      isReroute: summary.facts?.isReroute ?? false,
    }));
    // The plan before the newest shows a crew what changed.
    return [
      ...candidates.slice(flight.receivedUtc ? -1 : -2),
      currentAtOffBlock(flight, entries, candidates),
    ];
  });
  const usedIds = new Set(
    [...compact(flown), ...entries].map((user) => 'revisionId' in user && user.revisionId),
  );
  return flight.revisions.filter(({ revisionId, facts }) => !facts || usedIds.has(revisionId));
}
