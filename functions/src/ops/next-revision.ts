import { difference, differenceBy, isSubset, union } from 'es-toolkit';

import type { PlanOutcome } from '@/core/api/ops-answers';
import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { withFurtherAirfields } from '@/core/readers/plan/airfields';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import { opsFlightId } from '@/core/records/flight/flight-record';
import { newRevision, wasComputedBefore } from '@/core/records/flight/revisions';

import type { AddedPlaces, StoredRevision } from '../flights/plan-store';

function icaoOf(airfield: Airfield): string {
  return airfield.icao;
}

// Places added to one revision stay with the next, so a bare plan after a folder loses no NOTAMs.
function addedPlaces(
  document: PlanDocument,
  named: AddedPlaces,
  earlier: AddedPlaces | undefined,
): AddedPlaces {
  const airfields = withFurtherAirfields(document.airfields, [
    ...named.airfields,
    ...(earlier?.airfields ?? []),
  ]);
  return {
    airfields: differenceBy(airfields, document.airfields, icaoOf),
    firs: difference(union(named.firs, earlier?.firs ?? []), document.firs),
  };
}

export function placeCodesOf({ airfields, firs }: StoredRevision): string[] {
  return [...airfields.map(icaoOf), ...firs];
}

export function nextRevision(
  file: PlanFile,
  named: AddedPlaces,
  current: StoredRevision | undefined,
): StoredRevision {
  const { document } = file;
  const added = addedPlaces(document, named, current?.added);
  const revision = {
    ...newRevision(file, opsFlightId(document.header), ''),
    airfields: [...document.airfields, ...added.airfields],
    // A folder's list, which takes in the plan's, is the one in flying order.
    firs: union(isSubset(named.firs, document.firs) ? named.firs : document.firs, added.firs),
    added,
  };
  const isSamePlan = current?.fingerprint === revision.fingerprint;
  // The underscore keeps the id from any that a pilot's import may choose.
  return { ...revision, revisionId: isSamePlan ? current.revisionId : `plan_${revision.fingerprint}` };
}

// `earlier` are the flight's revisions, oldest first.
export function outcomeOf(revision: StoredRevision, earlier: StoredRevision[]): PlanOutcome {
  const current = earlier.at(-1);
  if (!current) return 'created';
  if (revision.fingerprint === current.fingerprint) return 'unchanged';
  const isOlder = wasComputedBefore(revision.plan.computedUtc, current.plan.computedUtc);
  const wasReplaced = earlier.some(({ fingerprint }) => fingerprint === revision.fingerprint);
  return isOlder || wasReplaced ? 'superseded' : 'revised';
}
